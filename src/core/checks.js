import { isChecked } from './checklist';
import { completeCycleIfAllChecked } from './cycle';
import { appendHistoryEntry, removeHistoryEntry } from './history';
import { findById, updateById } from '../utils/records';

const WIDGET_DOUBLE_TAP_WINDOW_MS = 2000;

export function checkItem(state, { itemId }, now) {
  const item = findById(state.items, itemId);
  if (!item || isChecked(item)) return state;

  const checkedAt = now.toISOString();
  const items = updateById(state.items, itemId, {
    checkedAt,
    lastCheckedAt: checkedAt,
    previousCheckedAt: item.lastCheckedAt,
  });
  const history = appendHistoryEntry(state.history, item, now);
  return completeCycleIfAllChecked({ ...state, items, history }, now);
}

/** Retracts a check, so that no record claims it afterwards. */
export function uncheckItem(state, { itemId }) {
  const item = findById(state.items, itemId);
  if (!item || !isChecked(item)) return state;

  return {
    ...state,
    items: updateById(state.items, itemId, {
      checkedAt: null,
      lastCheckedAt: item.previousCheckedAt,
      previousCheckedAt: null,
    }),
    cycle: { allDoneAt: null, returnAt: null },
    history: removeHistoryEntry(state.history, item),
  };
}

/**
 * With the delay 'now' the list refills at once, so the second tap of a double tap on a widget
 * would check an item of the next cycle.
 */
export function isInWidgetDoubleTapWindow({ cycle, settings }, now) {
  if (settings.returnDelay !== 'now' || cycle.allDoneAt === null) return false;
  const elapsedMs = now - new Date(cycle.allDoneAt);
  return elapsedMs >= 0 && elapsedMs <= WIDGET_DOUBLE_TAP_WINDOW_MS;
}
