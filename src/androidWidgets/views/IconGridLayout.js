import { FlexWidget } from 'react-native-android-widget';

import Badge from './Badge';
import CornerButtonOverlay, { getCornerButtonSizeDp } from './CornerButtonOverlay';
import Label from './Label';
import { CENTERED, FILL_PARENT, FLEX_HEIGHT, FLEX_WIDTH, ROW } from './layoutStyles';
import TapTarget from './TapTarget';
import Tile from './Tile';

const TWO_LINE_CAPTION_MIN_HEIGHT = 160;
const CAPTION_LINE_HEIGHT = 17;

function MediumCell({ theme, item }) {
  const { height, scale } = theme;
  const lineCount = height >= TWO_LINE_CAPTION_MIN_HEIGHT ? 2 : 1;
  return (
    <TapTarget element={item} style={{ ...FLEX_WIDTH, ...CENTERED, paddingHorizontal: 2 * scale }}>
      <Tile theme={theme} icon={item.icon} size={58} />
      <FlexWidget style={{ height: lineCount * CAPTION_LINE_HEIGHT * scale, marginTop: 5 * scale }}>
        <Label
          theme={theme}
          text={item.caption}
          size={12}
          lineCount={lineCount}
          isBold
          isCentered
        />
      </FlexWidget>
    </TapTarget>
  );
}

function LargeCell({ theme, item }) {
  const { scale } = theme;
  return (
    <TapTarget element={item} style={{ ...FLEX_WIDTH, ...ROW, paddingLeft: 8 * scale }}>
      <Tile theme={theme} icon={item.icon} size={48} />
      <FlexWidget style={{ flex: 1, width: 0, paddingLeft: 8 * scale }}>
        <Label theme={theme} text={item.caption} size={13} lineCount={3} isBold />
      </FlexWidget>
    </TapTarget>
  );
}

const GRIDS_BY_SIZE = {
  medium: { Cell: MediumCell, indexRows: [[0, 1, 2, 3]] },
  large: {
    Cell: LargeCell,
    indexRows: [
      [0, 1],
      [2, 3],
      [4, 5],
      [6, 7],
    ],
  },
};

function Header({ theme, body }) {
  const sizeDp = getCornerButtonSizeDp(theme);
  const padding = { paddingLeft: 8 * theme.scale, paddingRight: sizeDp };
  return (
    <FlexWidget style={{ ...ROW, ...padding, width: 'match_parent', height: sizeDp }}>
      <FlexWidget style={{ flex: 1, width: 0 }}>
        <Label theme={theme} text={body.title} size={16} isBold />
      </FlexWidget>
      {body.badge && <Badge theme={theme} text={body.badge} />}
    </FlexWidget>
  );
}

export default function IconGridLayout({ model: { size, body, items, buttons }, theme }) {
  const { Cell, indexRows } = GRIDS_BY_SIZE[size];

  function renderGridSlot(itemIndex) {
    if (itemIndex >= items.length) return <FlexWidget key={itemIndex} style={FLEX_WIDTH} />;
    return <Cell key={itemIndex} theme={theme} item={items[itemIndex]} />;
  }

  return (
    <CornerButtonOverlay theme={theme} button={buttons.add}>
      <FlexWidget style={{ ...FILL_PARENT, padding: 8 * theme.scale, paddingTop: 0 }}>
        <Header theme={theme} body={body} />
        {indexRows.map((itemIndexes, rowIndex) => (
          <FlexWidget key={rowIndex} style={{ ...FLEX_HEIGHT, ...ROW }}>
            {itemIndexes.map(renderGridSlot)}
          </FlexWidget>
        ))}
      </FlexWidget>
    </CornerButtonOverlay>
  );
}
