import { useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN } from '../theme/metrics';

/** Returns the side and bottom padding that keeps content inside the safe area. */
export function useContentPadding(bottomMargin = SCREEN_MARGIN) {
  const { left, right, bottom } = useSafeAreaInsets();
  return useMemo(
    () => ({
      paddingLeft: left + SCREEN_MARGIN,
      paddingRight: right + SCREEN_MARGIN,
      paddingBottom: bottom + bottomMargin,
    }),
    [bottom, bottomMargin, left, right],
  );
}
