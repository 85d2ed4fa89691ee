import { useRef } from 'react';

const FIELD_BOTTOM_MARGIN = 8;

/**
 * Scrolls a focused text field back into view when the keyboard shrinks its ScrollView or an error
 * grows the field. The field must be a direct child of that ScrollView.
 */
export function useFieldVisibility() {
  const scrollViewRef = useRef(null);
  const inputRef = useRef(null);
  const layoutRef = useRef({ viewportHeight: Infinity, fieldBottom: 0 });

  function updateLayout(changes) {
    layoutRef.current = { ...layoutRef.current, ...changes };
    const { viewportHeight, fieldBottom } = layoutRef.current;
    const hiddenHeight = fieldBottom + FIELD_BOTTOM_MARGIN - viewportHeight;
    if (hiddenHeight > 0 && inputRef.current?.isFocused()) {
      scrollViewRef.current.scrollTo({ y: hiddenHeight, animated: false });
    }
  }

  return {
    scrollViewRef,
    inputRef,
    onScrollViewLayout: ({ nativeEvent: { layout } }) =>
      updateLayout({ viewportHeight: layout.height }),
    onFieldLayout: ({ nativeEvent: { layout } }) =>
      updateLayout({ fieldBottom: layout.y + layout.height }),
  };
}
