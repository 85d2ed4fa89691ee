import { FlexWidget } from 'react-native-android-widget';

import Label from './Label';
import { FILL_PARENT, FLEX_HEIGHT } from './layoutStyles';
import Tile from './Tile';

const TALL_CARD_HEIGHT = 182;

export default function ItemCardLayout({ model: { body }, theme }) {
  const isTall = theme.height >= TALL_CARD_HEIGHT;
  const tileSize = body.overline ? 40 : 54;
  return (
    <FlexWidget style={{ ...FILL_PARENT, padding: 14 * theme.scale }}>
      <FlexWidget style={{ ...FLEX_HEIGHT, flexDirection: 'row', justifyContent: 'space-between' }}>
        <Tile theme={theme} icon={body.icon} size={tileSize} />
        {body.statusIcon && <Tile theme={theme} icon={body.statusIcon} size={28} isRound />}
      </FlexWidget>
      {body.overline && (
        <Label theme={theme} text={body.overline} size={11} color="secondaryText" lineCount={2} />
      )}
      <Label theme={theme} text={body.title} size={18} lineCount={isTall ? 2 : 1} isBold />
      <Label
        theme={theme}
        text={body.caption}
        size={13}
        color="secondaryText"
        lineCount={2}
        isBold={Boolean(body.statusIcon)}
      />
    </FlexWidget>
  );
}
