import { applyWidgetCommand } from '../../src/core/commands';
import {
  applyCommands,
  buildChecklistState,
  buildDate,
  checkItems,
  NOW,
} from '../support/builders';
import { listCheckedNames, listNames } from '../support/selectors';

const STATE = buildChecklistState([
  { name: 'Door', lastCheckedAt: '2027-01-07T13:05:00.000Z' },
  'Gas',
]);

function uncheckItem(state, itemId) {
  return applyCommands(state, [{ type: 'uncheckItem', itemId }]);
}

describe('checkItem', () => {
  test('sets checkedAt and lastCheckedAt to now', () => {
    expect(checkItems(STATE, ['door']).items[0]).toMatchObject({
      checkedAt: '2027-01-08T13:12:00.000Z',
      lastCheckedAt: '2027-01-08T13:12:00.000Z',
    });
  });

  test('changes nothing for a checked item', () => {
    const state = checkItems(STATE, ['door']);

    expect(checkItems(state, ['door'], buildDate('08:30'))).toBe(state);
  });

  test('keeps the identity of the other items', () => {
    expect(checkItems(STATE, ['door']).items[1]).toBe(STATE.items[1]);
  });
});

describe('uncheckItem', () => {
  const completedState = checkItems(STATE, ['door', 'gas']);

  test('unchecks only that item', () => {
    expect(listCheckedNames(uncheckItem(completedState, 'door'))).toEqual(['Gas']);
  });

  test('reverts lastCheckedAt to the previous check', () => {
    expect(uncheckItem(completedState, 'door').items[0].lastCheckedAt).toBe(
      '2027-01-07T13:05:00.000Z',
    );
  });

  test('reverts to the same check after a second check and uncheck', () => {
    const state = checkItems(uncheckItem(completedState, 'door'), ['door']);

    expect(uncheckItem(state, 'door').items[0].lastCheckedAt).toBe('2027-01-07T13:05:00.000Z');
  });

  test('clears lastCheckedAt when it retracts the first check', () => {
    expect(uncheckItem(completedState, 'gas').items[1].lastCheckedAt).toBeNull();
  });

  test('removes the history entry', () => {
    expect(listNames(uncheckItem(completedState, 'door').history)).toEqual(['Gas']);
  });

  test('keeps the history entry of an earlier cycle', () => {
    const state = checkItems(checkItems(STATE, ['door'], buildDate('09:00', -1)), ['door']);

    expect(uncheckItem(state, 'door').history).toMatchObject([
      { checkedAt: '2027-01-07T14:00:00.000Z' },
    ]);
  });

  test('clears returnAt and allDoneAt', () => {
    expect(uncheckItem(completedState, 'door').cycle).toEqual({ allDoneAt: null, returnAt: null });
  });

  test('changes nothing for an unchecked item', () => {
    expect(uncheckItem(STATE, 'door')).toBe(STATE);
  });
});

describe('a check after a completion with the delay now', () => {
  const refilledState = checkItems(buildChecklistState(['Door', 'Gas'], 'now'), ['door', 'gas']);

  function checkGasFromWidget(state, elapsedMs) {
    const now = new Date(NOW.getTime() + elapsedMs);
    return applyWidgetCommand(state, { type: 'checkItem', itemId: 'gas' }, now).state;
  }

  test.each([0, 150, 2000])('is ignored from a widget after %i ms', (elapsedMs) => {
    expect(checkGasFromWidget(refilledState, elapsedMs)).toBe(refilledState);
  });

  test.each([2001, -60000])('counts from a widget after %i ms', (elapsedMs) => {
    expect(listCheckedNames(checkGasFromWidget(refilledState, elapsedMs))).toEqual(['Gas']);
  });

  test('counts at once from the app', () => {
    expect(listCheckedNames(checkItems(refilledState, ['gas']))).toEqual(['Gas']);
  });

  test('counts at once from a widget after the delay changes', () => {
    const state = { ...refilledState, settings: STATE.settings };

    expect(listCheckedNames(checkGasFromWidget(state, 150))).toEqual(['Gas']);
  });
});
