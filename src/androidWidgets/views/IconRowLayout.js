import { FlexWidget } from 'react-native-android-widget';

import Label from './Label';
import { CENTERED, FILL_PARENT, FLEX_WIDTH, ROW } from './layoutStyles';
import TapTarget from './TapTarget';
import Tile from './Tile';

const SLOT_COUNT = 5;
const MAX_TILE_SIZE = 48;
const BUTTON_SIZE = 34;
const CAPTION_HEIGHT = 16;
const MARGIN = 5;

function Slot({ theme, element, hasCaptionLine, isButton }) {
  const freeHeight = theme.height - 2 * MARGIN - (hasCaptionLine ? CAPTION_HEIGHT : 0);
  const tileSize = Math.min(MAX_TILE_SIZE, freeHeight);
  return (
    <TapTarget element={element} style={{ ...FLEX_WIDTH, ...CENTERED }}>
      <FlexWidget style={{ ...CENTERED, height: tileSize * theme.scale }}>
        <Tile
          theme={theme}
          icon={element.icon}
          size={isButton ? BUTTON_SIZE : tileSize}
          isRound={isButton}
        />
      </FlexWidget>
      {hasCaptionLine && <Label theme={theme} text={element.caption ?? ''} size={11} isBold />}
    </TapTarget>
  );
}

/** The buttons keep their slots on every page, so that a repeated tap on › never checks an item. */
export default function IconRowLayout({ model: { items, buttons }, theme }) {
  const slotProps = { theme, hasCaptionLine: items.some((item) => item.caption) };
  const emptySlotCount = SLOT_COUNT - items.length - (buttons.page ? 2 : 1);
  return (
    <FlexWidget style={{ ...FILL_PARENT, ...ROW, paddingHorizontal: MARGIN * theme.scale }}>
      {items.map((item) => (
        <Slot key={item.command.itemId} {...slotProps} element={item} />
      ))}
      <FlexWidget style={{ ...FLEX_WIDTH, flex: emptySlotCount }} />
      {buttons.page && <Slot {...slotProps} element={buttons.page} isButton />}
      <Slot {...slotProps} element={buttons.add} isButton />
    </FlexWidget>
  );
}
