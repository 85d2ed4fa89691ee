import Label from './Label';

const MAX_DIGIT_WIDTH_EM = 0.68;

/** A count or a floor. It shrinks to fit `maxWidth`, because a truncated number is a wrong one. */
export default function ValueLabel({ theme, text, maxSize, maxWidth }) {
  const size = Math.min(maxSize, maxWidth / (text.length * MAX_DIGIT_WIDTH_EM));
  return <Label theme={theme} text={text} size={size} color="accent" isBold />;
}
