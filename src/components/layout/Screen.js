import { StyleSheet, View } from 'react-native';

import SaveErrorBanner from './SaveErrorBanner';
import { usePalette } from '../../hooks/usePalette';

export default function Screen({ header, children }) {
  const palette = usePalette();
  return (
    <View style={[styles.screen, { backgroundColor: palette.background }]}>
      {header}
      <SaveErrorBanner />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
