import { StyleSheet, View } from 'react-native';

import Wallpaper from './Wallpaper';
import { usePalette } from '../../hooks/usePalette';

export default function PhoneFrame({ children }) {
  const palette = usePalette();
  return (
    <View style={[styles.frame, { backgroundColor: palette.phoneFrame }]}>
      <Wallpaper style={styles.display}>{children}</Wallpaper>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: 232, height: 340, padding: 6, borderRadius: 38 },
  display: {
    flex: 1,
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 22,
    borderRadius: 32,
  },
});
