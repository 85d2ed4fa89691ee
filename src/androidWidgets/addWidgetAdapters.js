import { createSelectionStorage } from './createSelectionStorage';
import { createWidgetRenderer } from './createWidgetRenderer';

/** Returns `adapters` with those that are built on its `widgetHost` and `keyValueStorage`. */
export function addWidgetAdapters(adapters) {
  const selectionStorage = createSelectionStorage(adapters.keyValueStorage);
  const widgetRenderer = createWidgetRenderer(adapters, selectionStorage);
  return {
    ...adapters,
    selectionStorage,
    widgetRenderer,
    reloadWidgets: widgetRenderer.drawAllWidgets,
  };
}
