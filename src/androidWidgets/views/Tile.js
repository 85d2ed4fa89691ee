import { FlexWidget } from 'react-native-android-widget';

import Glyph from './Glyph';
import { CENTERED } from './layoutStyles';

/** Draws a model `icon` on its own fill: a rounded square, or a circle with `isRound`. */
export default function Tile({ theme, icon, size, isRound }) {
  const sizeDp = size * theme.scale;
  return (
    <FlexWidget
      style={{
        ...CENTERED,
        width: sizeDp,
        height: sizeDp,
        borderRadius: sizeDp * (isRound ? 0.5 : 0.29),
        backgroundColor: icon.fillColor[theme.colorScheme],
      }}
    >
      <Glyph theme={theme} icon={icon} size={size * (isRound ? 0.64 : 0.58)} />
    </FlexWidget>
  );
}
