import { StyleSheet, Text } from 'react-native';

import { useFontScaling } from '../hooks/useFontScaling';
import { usePalette } from '../hooks/usePalette';
import { TEXT_VARIANTS } from '../theme/typography';

/** `variant` is a key of `TEXT_VARIANTS`, and `color` names a palette token. */
export default function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  isTabular,
  style,
  ...textProps
}) {
  const palette = usePalette();
  const allowFontScaling = useFontScaling();
  return (
    <Text
      allowFontScaling={allowFontScaling}
      lineBreakStrategyIOS="hangul-word"
      style={[
        styles[variant],
        { color: palette[color] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  ...TEXT_VARIANTS,
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
