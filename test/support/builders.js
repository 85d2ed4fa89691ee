import { applyCommand } from '../../src/core/commands';
import { pickIconKey } from '../../src/core/icons/pickIconKey';
import { createInitialState } from '../../src/core/state';

/** Friday, January 8, 2027, 8:12 AM in the local time zone. */
export const NOW = new Date(2027, 0, 8, 8, 12);

const CREATED_AT = new Date(2027, 0, 1, 12, 0).toISOString();

/** Returns the local `time` ("22:00" or "22:00:01") on the day `dayOffset` days after `NOW`. */
export function buildDate(time, dayOffset = 0) {
  return new Date(2027, 0, 8 + dayOffset, ...time.split(':').map(Number));
}

/** The id defaults to the name in lower case. */
export function buildItem({ name = 'Door', ...overrides } = {}) {
  return {
    id: name.toLowerCase(),
    name,
    repeat: true,
    iconKey: pickIconKey(name),
    iconMode: 'auto',
    order: 0,
    checkedAt: null,
    lastCheckedAt: overrides.checkedAt ?? null,
    previousCheckedAt: null,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

/** Each of `definitions` is a name or the overrides of `buildItem`; `order` follows the list. */
export function buildItems(...definitions) {
  return definitions.map((definition, order) =>
    buildItem(
      typeof definition === 'string' ? { name: definition, order } : { order, ...definition },
    ),
  );
}

/** Returns ["Item 1", "Item 2", …] for the `prefix` "Item". */
export function buildNumberedNames(prefix, count) {
  return Array.from({ length: count }, (_, index) => `${prefix} ${index + 1}`);
}

export function buildCounter({ name = 'Water', ...overrides } = {}) {
  return { id: name.toLowerCase(), name, value: 0, updatedAt: CREATED_AT, ...overrides };
}

/** Returns the state of an onboarded user. `settings` is merged into the defaults. */
export function buildState({ settings, ...overrides } = {}) {
  const state = createInitialState();
  return { ...state, settings: { ...state.settings, onboarded: true, ...settings }, ...overrides };
}

export function buildRenderOptions(overrides) {
  return { now: NOW, language: 'en', uses24HourClock: false, ...overrides };
}

export function applyCommands(state, commands, now = NOW) {
  return commands.reduce((current, command) => applyCommand(current, command, now).state, state);
}

export function checkItems(state, itemIds, now = NOW) {
  return applyCommands(
    state,
    itemIds.map((itemId) => ({ type: 'checkItem', itemId })),
    now,
  );
}

/** Returns the state of an onboarded user with the items of `buildItems(...definitions)`. */
export function buildChecklistState(definitions, returnDelay = '1h') {
  return buildState({ items: buildItems(...definitions), settings: { returnDelay } });
}

/** Adds a repeating item with an automatic icon. The id defaults to the name in lower case. */
export function buildAddCommand(name, overrides) {
  const itemId = name.toLowerCase();
  return { type: 'addItem', itemId, name, repeat: true, manualIconKey: null, ...overrides };
}
