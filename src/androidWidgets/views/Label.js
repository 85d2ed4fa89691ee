import { TextWidget } from 'react-native-android-widget';

import { FONT_FAMILIES } from '../../theme/typography';

/** `color` names one of the model's colors. A widget cannot scroll, so the font scale is ignored. */
export default function Label({
  theme,
  text,
  size,
  color = 'text',
  lineCount = 1,
  isBold,
  isCentered,
}) {
  return (
    <TextWidget
      text={text}
      maxLines={lineCount}
      truncate="END"
      allowFontScaling={false}
      style={{
        color: theme.colors[color],
        fontFamily: isBold ? FONT_FAMILIES.bold : FONT_FAMILIES.medium,
        fontSize: size * theme.scale,
        textAlign: isCentered ? 'center' : 'left',
      }}
    />
  );
}
