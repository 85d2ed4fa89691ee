/** The return and expiry rules, restated without the core or date-fns. Times are epoch ms. */

const MINUTE_MS = 60 * 1000;
const QUARTER_HOUR_MS = 15 * MINUTE_MS;
const DELAY_MINUTES = { now: 0, '5m': 5, '30m': 30, '1h': 60 };

// Every UTC offset is a multiple of 15 minutes, so a scan finds the first instant of the next day.
export function findNextDayStart(time) {
  const dayOfMonth = new Date(time).getDate();
  let candidateTime = time - (time % QUARTER_HOUR_MS);
  while (new Date(candidateTime).getDate() === dayOfMonth) candidateTime += QUARTER_HOUR_MS;
  return candidateTime;
}

/** Returns the time from which the checked `item` must show as unchecked. */
export function getCheckDeadline(item, { cycle, settings: { returnDelay } }) {
  if (cycle.returnAt !== null) {
    const allDoneTime = Date.parse(cycle.allDoneAt);
    return returnDelay === 'nextDay'
      ? findNextDayStart(allDoneTime)
      : allDoneTime + DELAY_MINUTES[returnDelay] * MINUTE_MS;
  }
  if (!item.repeat) return Infinity;

  const checkTime = Date.parse(item.checkedAt);
  const expiryTime = checkTime + 360 * MINUTE_MS;
  return returnDelay === 'nextDay' ? Math.max(expiryTime, findNextDayStart(checkTime)) : expiryTime;
}
