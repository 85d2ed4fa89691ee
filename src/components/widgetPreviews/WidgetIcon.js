import { StyleSheet, Text, View } from 'react-native';

import { useWidgetPreview } from './useWidgetPreview';
import { useAppColorScheme } from '../../hooks/usePalette';
import { FONT_FAMILIES } from '../../theme/typography';

const LETTER_SCALE = 0.8;

/**
 * Draws `icon` at the glyph `size`. With `tileSize` it sits on its own fill. Unless `isTinted`, it
 * has the widget's text color. Draws nothing for an absent icon.
 */
export default function WidgetIcon({
  icon,
  size,
  tileSize,
  isRound,
  isTinted = Boolean(tileSize),
}) {
  const { colors } = useWidgetPreview();
  const colorScheme = useAppColorScheme();
  if (!icon) return null;

  const glyphStyle = {
    color: isTinted ? icon.color[colorScheme] : colors.text,
    fontFamily: icon.isSymbol ? FONT_FAMILIES.icons : FONT_FAMILIES.bold,
    fontSize: icon.isSymbol ? size : size * LETTER_SCALE,
    lineHeight: size,
  };
  const tileStyle = tileSize && {
    width: tileSize,
    height: tileSize,
    borderRadius: tileSize * (isRound ? 0.5 : 0.29),
    backgroundColor: icon.fillColor[colorScheme],
  };
  return (
    <View aria-hidden style={[styles.container, { minWidth: size }, tileStyle]}>
      <Text allowFontScaling={false} style={glyphStyle}>
        {icon.text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
});
