import { FlexWidget } from 'react-native-android-widget';

import Badge from './Badge';
import Label from './Label';
import { FILL_PARENT, FLEX_HEIGHT, ROW } from './layoutStyles';
import ValueLabel from './ValueLabel';

const PADDING = 14;

export default function CounterCardLayout({ model: { body }, theme }) {
  return (
    <FlexWidget style={{ ...FILL_PARENT, padding: PADDING * theme.scale }}>
      <Label theme={theme} text={body.title} size={15} isBold />
      <FlexWidget style={{ ...FLEX_HEIGHT, ...ROW }}>
        <ValueLabel
          theme={theme}
          text={body.value}
          maxSize={54}
          maxWidth={theme.width - 2 * PADDING}
        />
      </FlexWidget>
      <FlexWidget style={{ ...ROW, width: 'match_parent' }}>
        <FlexWidget style={{ flex: 1, width: 0 }}>
          <Label theme={theme} text={body.caption} size={13} color="secondaryText" lineCount={2} />
        </FlexWidget>
        <Badge theme={theme} text={body.badge} />
      </FlexWidget>
    </FlexWidget>
  );
}
