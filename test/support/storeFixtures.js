import { buildCounter, buildItems, buildState } from './builders';

export const STORED_STATE = buildState({
  items: buildItems('Door', 'Gas', 'Light'),
  counters: [buildCounter({ value: 7 })],
});

export const CHECK_DOOR = { type: 'checkItem', itemId: 'door' };
export const CHECK_GAS = { type: 'checkItem', itemId: 'gas' };
export const INCREMENT_WATER = { type: 'incrementCounter', counterId: 'water' };
