import { FlashList } from '@shopify/flash-list';

import { useContentPadding } from '../../hooks/useContentPadding';

/** About two rows beyond the viewport, which keeps the first render of a screen short. */
const DRAW_DISTANCE = 160;

/** A `FlashList` inside the safe area, with `bottomMargin` under its last row. */
export default function ScreenList({ bottomMargin, ...listProps }) {
  const contentPadding = useContentPadding(bottomMargin);
  return (
    <FlashList drawDistance={DRAW_DISTANCE} contentContainerStyle={contentPadding} {...listProps} />
  );
}
