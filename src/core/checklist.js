import { max } from 'date-fns/max';
import { min } from 'date-fns/min';

/** Checks further apart than this do not belong to one departure. */
const MAX_DEPARTURE_DURATION_MS = 30 * 60 * 1000;

export function isChecked(item) {
  return item.checkedAt !== null;
}

export function sortItems(items) {
  return [...items].sort((first, second) => first.order - second.order);
}

export function getRemainingItems(items) {
  return sortItems(items.filter((item) => !isChecked(item)));
}

/**
 * Returns what every view of the checklist needs: `remainingItems` and `doneItems` in display
 * order, `status` ('active', 'allChecked' or 'empty'), and `completedAt` for 'allChecked'.
 */
export function summarizeChecklist({ items, cycle }) {
  const remainingItems = getRemainingItems(items);
  const doneItems = sortItems(items.filter(isChecked));
  const lists = { remainingItems, doneItems };

  if (remainingItems.length > 0) return { ...lists, status: 'active', completedAt: null };
  if (cycle.returnAt) return { ...lists, status: 'allChecked', completedAt: cycle.allDoneAt };
  if (doneItems.length === 0) return { ...lists, status: 'empty', completedAt: null };

  // Reached when the last unchecked record was skipped as invalid. A read never completes a
  // cycle, so `allDoneAt` belongs to an earlier one.
  const completedAt = max(doneItems.map((item) => item.checkedAt)).toISOString();
  return { ...lists, status: 'allChecked', completedAt };
}

/**
 * Returns the time of the oldest check in an 'allChecked' summary when it is so much older than
 * `completedAt` that showing `completedAt` alone would overstate it. Otherwise returns null.
 */
export function getEarlyCheckDate({ doneItems, completedAt }) {
  const oldestDate = min([completedAt, ...doneItems.map((item) => item.checkedAt)]);
  return new Date(completedAt) - oldestDate > MAX_DEPARTURE_DURATION_MS ? oldestDate : null;
}
