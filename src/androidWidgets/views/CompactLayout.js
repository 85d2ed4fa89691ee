import { FlexWidget } from 'react-native-android-widget';

import Label from './Label';
import { CENTERED, FILL_PARENT, ROW } from './layoutStyles';
import Tile from './Tile';
import ValueLabel from './ValueLabel';

const PADDING = 3;
const TALL_CELL_HEIGHT = 84;

export default function CompactLayout({ model: { body }, theme }) {
  const { scale, width, height } = theme;
  const isTall = height >= TALL_CELL_HEIGHT;
  const tileSize = isTall ? 42 : 36;
  return (
    <FlexWidget style={{ ...FILL_PARENT, ...CENTERED, paddingHorizontal: PADDING * scale }}>
      {body.icon && (
        <FlexWidget style={{ ...ROW, flexGap: 3 * scale, marginBottom: (isTall ? 4 : 1) * scale }}>
          <Tile theme={theme} icon={body.icon} size={body.statusIcon ? 22 : tileSize} />
          {body.statusIcon && <Tile theme={theme} icon={body.statusIcon} size={20} isRound />}
        </FlexWidget>
      )}
      {body.value && (
        <ValueLabel theme={theme} text={body.value} maxSize={28} maxWidth={width - 2 * PADDING} />
      )}
      {body.title && (
        <Label
          theme={theme}
          text={body.title}
          size={8.5}
          lineCount={isTall ? 2 : 1}
          isBold
          isCentered
        />
      )}
      <Label
        theme={theme}
        text={body.caption}
        size={body.statusIcon ? 10 : 11}
        color="secondaryText"
        lineCount={isTall || body.statusIcon ? 2 : 1}
        isBold
        isCentered
      />
    </FlexWidget>
  );
}
