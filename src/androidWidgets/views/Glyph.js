import { TextWidget } from 'react-native-android-widget';

import { FONT_FAMILIES } from '../../theme/typography';

const LETTER_SCALE = 0.78;

/** Draws a model `icon`. The library's IconWidget would grow with the system font scale. */
export default function Glyph({ theme, icon, size, color = icon.color[theme.colorScheme] }) {
  const font = icon.isSymbol
    ? { fontFamily: FONT_FAMILIES.icons, fontSize: size * theme.scale }
    : { fontFamily: FONT_FAMILIES.bold, fontSize: size * theme.scale * LETTER_SCALE };
  return <TextWidget text={icon.text} allowFontScaling={false} style={{ ...font, color }} />;
}
