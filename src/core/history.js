import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';

import { HISTORY_RETENTION_DAYS, MAX_HISTORY_ENTRY_COUNT } from './limits';

/**
 * Drops entries beyond the retention limits. The iOS extension passes unvalidated entries, so a
 * malformed one is kept for the app to repair.
 */
function pruneHistory(history, now) {
  const cutoffTime = subDays(now, HISTORY_RETENTION_DAYS).getTime();
  const isExpired = (entry) => Date.parse(entry?.checkedAt) < cutoffTime;
  return history.filter((entry) => !isExpired(entry)).slice(-MAX_HISTORY_ENTRY_COUNT);
}

export function appendHistoryEntry(history, item, now) {
  const { id: itemId, name, iconKey } = item;
  return pruneHistory([...history, { itemId, name, iconKey, checkedAt: now.toISOString() }], now);
}

/** Removes the entry of the current check of `item`. */
export function removeHistoryEntry(history, item) {
  return history.filter((entry) => entry.itemId !== item.id || entry.checkedAt !== item.checkedAt);
}

export function clearHistory(state) {
  return { ...state, history: [] };
}

/** Returns `[{ day, entries }]` with the newest day and the newest entry first. */
export function groupHistoryByDay(history, now) {
  const newestFirst = pruneHistory(history, now)
    .reverse()
    .sort((first, second) => Date.parse(second.checkedAt) - Date.parse(first.checkedAt));

  const groupsByTime = new Map();
  for (const entry of newestFirst) {
    const day = startOfDay(entry.checkedAt);
    if (!groupsByTime.has(day.getTime())) groupsByTime.set(day.getTime(), { day, entries: [] });
    groupsByTime.get(day.getTime()).entries.push(entry);
  }
  return [...groupsByTime.values()];
}
