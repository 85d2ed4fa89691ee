import { addMinutes } from 'date-fns/addMinutes';
import { subDays } from 'date-fns/subDays';

import { applyCommand } from '../src/core/commands';
import { MAX_COUNTER_COUNT, MAX_ITEM_COUNT } from '../src/core/limits';
import { createInitialState } from '../src/core/state';

const SAMPLE_NAMES = {
  en: {
    repeatingItems: ['Front door', 'Gas', 'Lights', 'Windows', 'Aircon', 'Bike'],
    oneTimeItems: ['Parcel', 'Umbrella'],
    counters: ['Water', 'Push-ups'],
  },
  ko: {
    repeatingItems: ['현관문', '가스', '전등', '창문', '에어컨', '자전거'],
    oneTimeItems: ['택배', '우산'],
    counters: ['물', '팔굽혀펴기'],
  },
};

function createStateFromNames({ repeatingItems, oneTimeItems, counters }, now, pastDayCount) {
  let state = createInitialState();
  function runCommand(command, date) {
    state = applyCommand(state, command, date).state;
  }
  function addItems(names, repeat, date) {
    for (const name of names) {
      const itemId = `item-${state.items.length}`;
      runCommand({ type: 'addItem', itemId, name, repeat, manualIconKey: null }, date);
    }
  }
  function checkItems(items, endDate) {
    items.forEach(({ id: itemId }, index) => {
      runCommand({ type: 'checkItem', itemId }, addMinutes(endDate, index - items.length));
    });
  }

  runCommand({ type: 'updateSettings', changes: { onboarded: true } }, now);
  addItems(repeatingItems, true, subDays(now, pastDayCount + 1));
  for (let daysAgo = pastDayCount; daysAgo > 0; daysAgo -= 1) {
    checkItems(state.items, addMinutes(subDays(now, daysAgo), -7 * daysAgo));
  }
  addItems(oneTimeItems, false, addMinutes(now, -60));
  checkItems(state.items.slice(1, 1 + Math.floor(state.items.length / 4)), now);

  const updatedAt = addMinutes(now, -45).toISOString();
  return {
    ...state,
    parking: { floor: -3, updatedAt },
    counters: counters.map((name, index) => ({
      id: `counter-${index}`,
      name,
      value: 7 + 1233 * index,
      updatedAt,
    })),
  };
}

function createNumberedNames(names, count) {
  return Array.from({ length: count }, (_, index) => `${names[index % names.length]} ${index + 1}`);
}

/** Returns 8 items (`item-0`, …) of which two are checked, two counters and three days of history. */
export function createSampleState({ now, language }) {
  return createStateFromNames(SAMPLE_NAMES[language], now, 2);
}

/** Returns a state at every limit: 50 items (12 checked), 50 counters and 200 history entries. */
export function createLargeState({ now, language }) {
  const { repeatingItems, oneTimeItems, counters } = SAMPLE_NAMES[language];
  const names = {
    repeatingItems: createNumberedNames(repeatingItems, MAX_ITEM_COUNT - oneTimeItems.length),
    oneTimeItems,
    counters: createNumberedNames(counters, MAX_COUNTER_COUNT),
  };
  return createStateFromNames(names, now, 5);
}
