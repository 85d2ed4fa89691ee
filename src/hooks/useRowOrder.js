import { useCallback, useEffect, useRef, useState } from 'react';
import { shallow, useShallow } from 'zustand/shallow';

import { useAdapters } from './useAdapters';
import { useAppStore } from './useAppStore';
import { summarizeChecklist } from '../core/checklist';

const REORDER_DELAY_MS = 1700;

/** A tap this soon after the rows moved was aimed at their previous positions. */
const REACTION_TIME_MS = 250;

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
  const { clock } = useAdapters();
  const reorderedAtRef = useRef(-Infinity);
  const currentEntries = useAppStore(useShallow(selectEntries));
  const [entries, setEntries] = useState(currentEntries);
  const [frozenTapCount, setFrozenTapCount] = useState(0);
  const freezeOrder = useCallback(() => setFrozenTapCount((count) => count + 1), []);
  const unfreezeOrder = useCallback(() => setFrozenTapCount(0), []);
  const hasJustReordered = useCallback(
    () => Math.abs(clock.getNow() - reorderedAtRef.current) < REACTION_TIME_MS,
    [clock],
  );

  if (frozenTapCount === 0 && entries !== currentEntries) setEntries(currentEntries);

  useEffect(() => {
    if (frozenTapCount === 0) return undefined;
    const timeoutId = setTimeout(() => {
      if (!shallow(entries, currentEntries)) reorderedAtRef.current = clock.getNow();
      unfreezeOrder();
    }, REORDER_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [clock, currentEntries, entries, frozenTapCount, unfreezeOrder]);

  return { entries, freezeOrder, unfreezeOrder, hasJustReordered };
}
