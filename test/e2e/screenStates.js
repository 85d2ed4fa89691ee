import { createLargeState, createSampleState } from '../../dev/sampleData';
import {
  applyCommands,
  buildCounter,
  buildDate,
  buildItems,
  buildState,
  checkItems,
  NOW,
} from '../support/builders';

// The stored data of the scenarios. Each function takes the language of the device.

const LONG_NAMES = {
  en: ['Upstairs bathroom window latch', 'WWWWWWWWWWWWWWWWWWWWWWWWWWWWWW', '👨‍👩‍👧 reunion'],
  ko: ['안방 화장실 창문이랑 베란다 창문까지 전부 잠갔는지', '가'.repeat(30), '👨‍👩‍👧 모임'],
};

export function buildSampleState(language) {
  return createSampleState({ now: NOW, language });
}

export function buildLargeState(language) {
  return createLargeState({ now: NOW, language });
}

export function buildEmptyState() {
  return buildState();
}

export function buildCompletedState(language) {
  const state = buildSampleState(language);
  return checkItems(
    state,
    state.items.map((item) => item.id),
  );
}

/** Completed before midnight and not yet returned at 00:10, so every time has a day in it. */
export function buildOvernightState(language) {
  const lateEvening = buildDate('23:48', -1);
  const state = createSampleState({ now: lateEvening, language });
  return checkItems(
    state,
    state.items.map((item) => item.id),
    lateEvening,
  );
}

export function buildOneItemState(language) {
  return buildState({ items: buildItems(buildSampleState(language).items[0].name) });
}

export function buildLongNameState(language) {
  const items = buildItems(...LONG_NAMES[language]);
  const counters = [buildCounter({ name: LONG_NAMES[language][0].slice(0, 20), value: 999999 })];
  const parking = { floor: 99, updatedAt: buildDate('22:48', -4).toISOString() };
  const state = checkItems(
    buildState({ items, counters, parking }),
    items.map((item) => item.id),
    buildDate('22:48', -1),
  );
  return applyCommands(state, [{ type: 'checkItem', itemId: items[1].id }]);
}

export function buildDamagedState(language) {
  const state = buildSampleState(language);
  return { ...state, items: [{ ...state.items[0], name: 42 }, ...state.items.slice(1)] };
}

export function buildNewerVersionState() {
  return { schemaVersion: 2 };
}
