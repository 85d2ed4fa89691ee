import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useContentPadding } from '../../hooks/useContentPadding';
import { usePalette } from '../../hooks/usePalette';
import { RADII } from '../../theme/metrics';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

/** The gradient at the top of a screen. It extends under the status bar; `children` stay clear. */
export default function HeaderGradient({ style, children }) {
  const palette = usePalette();
  const { top } = useSafeAreaInsets();
  const { paddingLeft, paddingRight } = useContentPadding();
  return (
    <LinearGradient
      colors={[palette.headerStart, palette.headerEnd]}
      start={TOP_LEFT}
      end={BOTTOM_RIGHT}
      style={[styles.gradient, { paddingTop: top + 12, paddingLeft, paddingRight }, style]}
    >
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  gradient: {
    paddingBottom: 14,
    borderBottomLeftRadius: RADII.header,
    borderBottomRightRadius: RADII.header,
    overflow: 'hidden',
  },
});
