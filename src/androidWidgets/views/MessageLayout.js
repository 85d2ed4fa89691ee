import { FlexWidget } from 'react-native-android-widget';

import CornerButtonOverlay from './CornerButtonOverlay';
import Label from './Label';
import { CENTERED, FILL_PARENT, FLEX_WIDTH, ROW } from './layoutStyles';
import TapTarget from './TapTarget';
import Tile from './Tile';

const METRICS_BY_SIZE = {
  circular: { tileSize: 22, titleSize: 8.5, captionSize: 9, spacing: 2 },
  rectangular: { tileSize: 40, titleSize: 16, captionSize: 12, spacing: 10, isRow: true },
  small: { tileSize: 52, titleSize: 16, captionSize: 13, spacing: 10 },
  medium: { tileSize: 68, titleSize: 20, captionSize: 14, spacing: 16, isRow: true },
  large: { tileSize: 96, titleSize: 22, captionSize: 14, spacing: 16 },
};

function Message({ theme, body, metrics, style }) {
  const { tileSize, titleSize, captionSize, spacing, isRow } = metrics;
  const spacingDp = spacing * theme.scale;
  const labelProps = { theme, lineCount: 2, isCentered: !isRow };
  const textsStyle = isRow
    ? { flex: 1, width: 0, paddingLeft: spacingDp }
    : { alignItems: 'center', paddingTop: spacingDp };
  return (
    <FlexWidget
      style={{ ...style, ...(isRow ? ROW : CENTERED), paddingHorizontal: 1.4 * spacingDp }}
    >
      <Tile theme={theme} icon={body.icon} size={tileSize} isRound />
      <FlexWidget style={textsStyle}>
        <Label {...labelProps} text={body.title} size={titleSize} isBold />
        {body.caption && (
          <Label {...labelProps} text={body.caption} size={captionSize} color="secondaryText" />
        )}
      </FlexWidget>
    </FlexWidget>
  );
}

export default function MessageLayout({ model: { size, body, buttons }, theme }) {
  const messageProps = { theme, body, metrics: METRICS_BY_SIZE[size] };

  if (size === 'rectangular' && buttons.add) {
    return (
      <FlexWidget style={{ ...FILL_PARENT, ...ROW }}>
        <Message {...messageProps} style={FLEX_WIDTH} />
        <TapTarget
          element={buttons.add}
          style={{ ...CENTERED, width: 68 * theme.scale, height: 'match_parent' }}
        >
          <Tile theme={theme} icon={buttons.add.icon} size={34} isRound />
        </TapTarget>
      </FlexWidget>
    );
  }
  return (
    <CornerButtonOverlay theme={theme} button={buttons.add}>
      <Message {...messageProps} style={FILL_PARENT} />
    </CornerButtonOverlay>
  );
}
