import { FlexWidget, OverlapWidget } from 'react-native-android-widget';

import { CENTERED, FILL_PARENT } from './layoutStyles';
import TapTarget from './TapTarget';
import Tile from './Tile';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';

export function getCornerButtonSizeDp({ scale }) {
  return Math.max(48 * scale, MIN_TOUCH_SIZE);
}

/** Draws `children`, and the optional model element `button` over their top right corner. */
export default function CornerButtonOverlay({ theme, button, children }) {
  if (!button) return children;

  const sizeDp = getCornerButtonSizeDp(theme);
  return (
    <OverlapWidget style={FILL_PARENT}>
      {children}
      <FlexWidget style={{ ...FILL_PARENT, alignItems: 'flex-end' }}>
        <TapTarget
          element={button}
          style={{ ...CENTERED, width: sizeDp, height: sizeDp, borderRadius: sizeDp / 2 }}
        >
          <Tile theme={theme} icon={button.icon} size={26} isRound />
        </TapTarget>
      </FlexWidget>
    </OverlapWidget>
  );
}
