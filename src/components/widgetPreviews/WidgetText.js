import AppText from '../AppText';
import { useWidgetPreview } from './useWidgetPreview';

/** `color` names one of the model's colors. Draws nothing for an absent text. */
export default function WidgetText({
  size,
  isBold,
  color = 'text',
  lineCount = 1,
  isCentered,
  style,
  children,
}) {
  const { colors } = useWidgetPreview();
  if (!children) return null;
  return (
    <AppText
      variant={isBold ? 'bodyBold' : 'body'}
      isCentered={isCentered}
      allowFontScaling={false}
      numberOfLines={lineCount}
      style={[{ color: colors[color], fontSize: size, lineHeight: Math.round(size * 1.22) }, style]}
    >
      {children}
    </AppText>
  );
}
