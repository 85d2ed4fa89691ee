import { useCallback, useEffect, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useAppStore } from './useAppStore';
import { summarizeChecklist } from '../core/checklist';

const REORDER_DELAY_MS = 900;
const TO_CHECK_SECTION = { titleKey: 'toCheck' };
const DONE_SECTION = { titleKey: 'done' };

function listSectionEntries(section, items) {
  return items.length > 0 ? [section, ...items.map((item) => item.id)] : [];
}

function selectEntries({ visibleState }) {
  const { remainingItems, doneItems } = summarizeChecklist(visibleState);
  return [
    ...listSectionEntries(TO_CHECK_SECTION, remainingItems),
    ...listSectionEntries(DONE_SECTION, doneItems),
  ];
}

/**
 * Returns the checklist's `entries`, each a section (`{ titleKey }`) or an item id.
 * `freezeOrder` keeps them as they are until the taps pause. If a tapped row moved at once, a quick
 * tap aimed at the next row would check the one after it.
 */
export function useRowOrder() {
  const currentEntries = useAppStore(useShallow(selectEntries));
  const [entries, setEntries] = useState(currentEntries);
  const [frozenTapCount, setFrozenTapCount] = useState(0);
  const freezeOrder = useCallback(() => setFrozenTapCount((count) => count + 1), []);
  const unfreezeOrder = useCallback(() => setFrozenTapCount(0), []);

  if (frozenTapCount === 0 && entries !== currentEntries) setEntries(currentEntries);

  useEffect(() => {
    if (frozenTapCount === 0) return undefined;
    const timeoutId = setTimeout(unfreezeOrder, REORDER_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [frozenTapCount, unfreezeOrder]);

  return { entries, freezeOrder, unfreezeOrder };
}
