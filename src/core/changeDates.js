import { getCheckExpiryDate, getNextMidnight } from './cycle';

const EXPIRY_GROUP_WINDOW_MS = 5 * 60 * 1000;

function sortDates(dates) {
  const uniqueTimes = new Set(dates.map((date) => date.getTime()));
  return [...uniqueTimes].sort((first, second) => first - second).map((time) => new Date(time));
}

function listExpiryDates(state) {
  return sortDates(state.items.map((item) => getCheckExpiryDate(item, state)).filter(Boolean));
}

/** Returns the last date of each group, at which every check of that group has expired. */
function groupExpiryDates(sortedDates) {
  const groups = [];
  for (const date of sortedDates) {
    const currentGroup = groups[groups.length - 1];
    if (currentGroup && date - currentGroup.firstDate <= EXPIRY_GROUP_WINDOW_MS) {
      currentGroup.lastDate = date;
    } else {
      groups.push({ firstDate: date, lastDate: date });
    }
  }
  return groups.map((group) => group.lastDate);
}

// At the first midnight "8:12 AM" becomes "yesterday 8:12 AM", and at the second it gets a date.
function listChangeDates(state, now, expiryDates) {
  const firstMidnight = getNextMidnight(now);
  const returnDates = state.cycle.returnAt ? [new Date(state.cycle.returnAt)] : [];
  return sortDates([...returnDates, ...expiryDates, firstMidnight, getNextMidnight(firstMidnight)]);
}

/** Returns the next instant at which a screen changes. `state` has the return applied at `now`. */
export function getNextChangeDate(state, now) {
  return listChangeDates(state, now, listExpiryDates(state))[0];
}

/** Returns the later instants at which a widget changes. `state` has the return applied at `now`. */
export function listTimelineDates(state, now) {
  return listChangeDates(state, now, groupExpiryDates(listExpiryDates(state)));
}
