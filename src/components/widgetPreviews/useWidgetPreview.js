import { createContext, useContext } from 'react';

/** `{ colors, isLockScreen, onCommand, onOpenUrl }` of the enclosing `WidgetPreview`. */
export const WidgetPreviewContext = createContext(null);

export function useWidgetPreview() {
  return useContext(WidgetPreviewContext);
}
