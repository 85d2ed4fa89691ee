import { FlexWidget } from 'react-native-android-widget';

import CornerButtonOverlay from './CornerButtonOverlay';
import Glyph from './Glyph';
import Label from './Label';
import { FILL_PARENT, FLEX_HEIGHT, ROW } from './layoutStyles';

export default function NextCardLayout({ model: { body, buttons }, theme }) {
  return (
    <CornerButtonOverlay theme={theme} button={buttons.skip}>
      <FlexWidget style={{ ...FILL_PARENT, padding: 15 * theme.scale }}>
        <Label theme={theme} text={body.overline} size={13} />
        <FlexWidget style={{ ...FLEX_HEIGHT, ...ROW }}>
          <Glyph theme={theme} icon={body.icon} size={56} color={theme.colors.text} />
        </FlexWidget>
        <Label theme={theme} text={body.title} size={18} lineCount={2} isBold />
      </FlexWidget>
    </CornerButtonOverlay>
  );
}
