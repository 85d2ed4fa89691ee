import { applyCommand, applyWidgetCommand } from '../../src/core/commands';
import { buildAddCommand, buildCounter, buildItems, buildState, NOW } from '../support/builders';

const STATE = buildState({
  items: buildItems('Door', 'Gas', 'Light', 'Window'),
  counters: [buildCounter()],
});

test('throws for an unknown command type', () => {
  expect(() => applyCommand(STATE, { type: 'toString' }, NOW)).toThrow('Unknown command.type');
});

test.each([
  'updateItem',
  'checkItem',
  'uncheckItem',
  'deleteItem',
  'moveItem',
  'renameCounter',
  'incrementCounter',
  'decrementCounter',
  'resetCounter',
  'deleteCounter',
])('%s changes nothing for an unknown id', (type) => {
  const command = { type, itemId: 'unknown', counterId: 'unknown', name: 'Keys', offset: 1 };

  expect(applyCommand(STATE, command, NOW)).toEqual({ state: STATE, errorCode: null });
});

test.each([
  buildAddCommand('Keys'),
  { type: 'checkItem', itemId: 'door' },
  { type: 'advanceLockPage' },
  { type: 'advanceNextIndex' },
  { type: 'stepParkingFloor', direction: 1 },
  { type: 'incrementCounter', counterId: 'water' },
])('applies $type from a widget as from the app', (command) => {
  expect(applyWidgetCommand(STATE, command, NOW)).toEqual(applyCommand(STATE, command, NOW));
});

test.each([
  'updateItem',
  'uncheckItem',
  'deleteItem',
  'moveItem',
  'restartCycle',
  'clearHistory',
  'clearParkingFloor',
  'restoreChecklist',
  'updateSettings',
  'addCounter',
  'renameCounter',
  'decrementCounter',
  'resetCounter',
  'deleteCounter',
])('throws for %s from a widget', (type) => {
  expect(() => applyWidgetCommand(STATE, { type }, NOW)).toThrow('not allowed from a widget');
});
