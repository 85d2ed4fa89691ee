import { FlexWidget } from 'react-native-android-widget';

import Label from './Label';
import { RADII } from '../../theme/metrics';

export default function Badge({ theme, text }) {
  const { colors, scale } = theme;
  return (
    <FlexWidget
      style={{
        paddingHorizontal: 8 * scale,
        paddingVertical: 2 * scale,
        borderRadius: RADII.badge * scale,
        backgroundColor: colors.accentFill,
      }}
    >
      <Label theme={theme} text={text} size={12} color="accent" isBold />
    </FlexWidget>
  );
}
