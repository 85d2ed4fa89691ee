import { StyleSheet, View } from 'react-native';

import SaveErrorBanner from './SaveErrorBanner';
import { usePalette } from '../../hooks/usePalette';

/** The save error is below the content, so that it moves no row under the user's finger. */
export default function Screen({ header, children }) {
  const palette = usePalette();
  return (
    <View style={[styles.fill, { backgroundColor: palette.background }]}>
      {header}
      <View style={styles.fill}>{children}</View>
      <SaveErrorBanner />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
