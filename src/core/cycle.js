import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { max } from 'date-fns/max';
import { startOfDay } from 'date-fns/startOfDay';

import { isChecked } from './checklist';
import { FIRST_WIDGET_PAGE } from './state';

const RETURN_DELAY_MINUTES = { now: 0, '5m': 5, '30m': 30, '1h': 60 };
const CLOCK_CORRECTION_THRESHOLD_HOURS = 1;

export const CHECK_EXPIRY_HOURS = 6;

/** Returns the start of the local day after `date`: 01:00 where daylight saving skips midnight. */
export function getNextMidnight(date) {
  return startOfDay(addDays(startOfDay(date), 1));
}

export function getReturnDate(allDoneAt, returnDelay) {
  return returnDelay === 'nextDay'
    ? getNextMidnight(allDoneAt)
    : addMinutes(allDoneAt, RETURN_DELAY_MINUTES[returnDelay]);
}

/**
 * Returns when the check of `item` expires, or null when it does not. Without an expiry, the items
 * of an unfinished cycle would still count as checked the next time the user leaves.
 */
export function getCheckExpiryDate(item, { cycle, settings }) {
  if (cycle.returnAt || !item.repeat || !isChecked(item)) return null;
  const expiryDate = addHours(item.checkedAt, CHECK_EXPIRY_HOURS);
  return settings.returnDelay === 'nextDay'
    ? max([expiryDate, getNextMidnight(item.checkedAt)])
    : expiryDate;
}

function scheduleReturn(state, allDoneAt) {
  const returnAt = getReturnDate(allDoneAt, state.settings.returnDelay).toISOString();
  return { ...state, cycle: { allDoneAt, returnAt } };
}

/** Recomputes a pending `returnAt` from the current delay setting. */
export function rescheduleReturn(state) {
  return state.cycle.returnAt ? scheduleReturn(state, state.cycle.allDoneAt) : state;
}

export function completeCycleIfAllChecked(state, now) {
  if (state.items.length === 0 || !state.items.every(isChecked)) return state;
  const repeatingItems = state.items.filter((item) => item.repeat);
  return scheduleReturn({ ...state, items: repeatingItems }, now.toISOString());
}

function clearChecks(state, shouldClear) {
  return {
    ...state,
    items: state.items.map((item) => (shouldClear(item) ? { ...item, checkedAt: null } : item)),
    widgetPage: FIRST_WIDGET_PAGE,
  };
}

export function restartCycle(state) {
  return { ...clearChecks(state, isChecked), cycle: { ...state.cycle, returnAt: null } };
}

/** A check or a completion far in the future means that the clock was set back since. */
function wasClockCorrected({ items, cycle }, now) {
  const thresholdTime = addHours(now, CLOCK_CORRECTION_THRESHOLD_HOURS).getTime();
  const isInFuture = (timestamp) => Date.parse(timestamp) > thresholdTime;
  return (
    items.some((item) => isChecked(item) && isInFuture(item.checkedAt)) ||
    (cycle.returnAt !== null && isInFuture(cycle.allDoneAt))
  );
}

/** Returns `state` at `now`, with a due return and expired checks applied; itself when none is. */
export function applyReturn(state, now) {
  const isReturnDue = state.cycle.returnAt !== null && new Date(state.cycle.returnAt) <= now;
  if (isReturnDue || wasClockCorrected(state, now)) return restartCycle(state);

  const isExpired = (item) => {
    const expiryDate = getCheckExpiryDate(item, state);
    return expiryDate !== null && expiryDate <= now;
  };
  return state.items.some(isExpired) ? clearChecks(state, isExpired) : state;
}
