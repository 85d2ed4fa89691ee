import { useRef, useState } from 'react';

import { useAdapters } from './useAdapters';
import { useAppStore } from './useAppStore';

/**
 * `saveSelection({ itemId } | { counterId })` configures the widget `widgetId`, redraws it and then
 * calls `onSaved` once. `failedSelection` is the selection of a failed save, or null.
 */
export function useWidgetSelection(widgetId, onSaved) {
  const { selectionStorage } = useAdapters();
  const errorLog = useAppStore((store) => store.errorLog);
  const reloadWidgets = useAppStore((store) => store.reloadWidgets);
  const hasSubmittedRef = useRef(false);
  const [failedSelection, setFailedSelection] = useState(null);

  async function saveSelection(selection) {
    if (hasSubmittedRef.current) return;
    hasSubmittedRef.current = true;
    setFailedSelection(null);
    try {
      await selectionStorage.saveSelection(widgetId, selection);
      await reloadWidgets();
      onSaved();
    } catch (error) {
      hasSubmittedRef.current = false;
      setFailedSelection(selection);
      await errorLog.logFailure('saveSelection', error);
    }
  }

  return { saveSelection, failedSelection };
}
