import { applyReturn } from '../../src/core/cycle';
import {
  applyCommands,
  buildAddCommand,
  buildChecklistState,
  buildDate,
  checkItems,
  NOW,
} from '../support/builders';
import { listCheckedNames, listNames } from '../support/selectors';

const PARCEL = { name: 'Parcel', repeat: false };
const LATER_PAGE = { lockPage: 1, nextIndex: 2 };

function buildCheckedState(itemIds, returnDelay, now) {
  return checkItems(buildChecklistState(['Door', 'Gas', PARCEL], returnDelay), itemIds, now);
}

function buildCompletedState(returnDelay, now) {
  return buildCheckedState(['door', 'gas', 'parcel'], returnDelay, now);
}

describe('completion', () => {
  test('does not run while an item is unchecked', () => {
    expect(buildCheckedState(['door', 'parcel']).cycle).toEqual({
      allDoneAt: null,
      returnAt: null,
    });
  });

  test('records the time of the last check', () => {
    const state = checkItems(buildCheckedState(['door', 'parcel']), ['gas'], buildDate('08:20'));

    expect(state.cycle.allDoneAt).toBe('2027-01-08T13:20:00.000Z');
  });

  test('deletes one-time items', () => {
    expect(listNames(buildCompletedState().items)).toEqual(['Door', 'Gas']);
  });

  test.each([
    ['5m', '2027-01-08T13:17:00.000Z'],
    ['30m', '2027-01-08T13:42:00.000Z'],
    ['1h', '2027-01-08T14:12:00.000Z'],
    ['nextDay', '2027-01-09T05:00:00.000Z'],
  ])('schedules the return after the delay %s', (returnDelay, expectedReturnAt) => {
    expect(buildCompletedState(returnDelay).cycle.returnAt).toBe(expectedReturnAt);
  });

  test('at midnight waits a whole day with the delay nextDay', () => {
    expect(buildCompletedState('nextDay', buildDate('00:00')).cycle.returnAt).toBe(
      '2027-01-09T05:00:00.000Z',
    );
  });

  test('refills the list at once with the delay now', () => {
    expect(buildCompletedState('now')).toMatchObject({
      items: [{ checkedAt: null }, { checkedAt: null }],
      cycle: { allDoneAt: '2027-01-08T13:12:00.000Z', returnAt: null },
    });
  });

  test('does not run on a read', () => {
    const state = buildChecklistState([{ ...PARCEL, checkedAt: NOW.toISOString() }]);

    expect(applyReturn(state, NOW)).toBe(state);
  });
});

describe('return', () => {
  test('changes nothing one second before returnAt', () => {
    const state = buildCompletedState('5m');

    expect(applyReturn(state, buildDate('08:16:59'))).toBe(state);
  });

  test('unchecks the items at returnAt and keeps lastCheckedAt', () => {
    const expectedItem = { checkedAt: null, lastCheckedAt: '2027-01-08T13:12:00.000Z' };

    expect(applyReturn(buildCompletedState('5m'), buildDate('08:17')).items).toMatchObject([
      expectedItem,
      expectedItem,
    ]);
  });

  test('clears returnAt and keeps allDoneAt', () => {
    expect(applyReturn(buildCompletedState('5m'), buildDate('08:17')).cycle).toEqual({
      allDoneAt: '2027-01-08T13:12:00.000Z',
      returnAt: null,
    });
  });

  test('resets the page indexes', () => {
    const state = { ...buildCompletedState('5m'), widgetPage: LATER_PAGE };

    expect(applyReturn(state, buildDate('08:17')).widgetPage).toEqual({
      lockPage: 0,
      nextIndex: 0,
    });
  });

  test('is idempotent', () => {
    const state = applyReturn(buildCompletedState('5m'), buildDate('08:17'));

    expect(applyReturn(state, buildDate('08:17'))).toBe(state);
  });

  test('unchecks an item that became one-time during the wait', () => {
    const command = buildAddCommand('Door', { type: 'updateItem', repeat: false });
    const state = applyCommands(buildCompletedState('5m'), [command]);

    expect(listCheckedNames(applyReturn(state, buildDate('08:17')))).toEqual([]);
  });

  test('applies at once on restartCycle', () => {
    expect(applyCommands(buildCompletedState('nextDay'), [{ type: 'restartCycle' }])).toMatchObject(
      {
        items: [{ checkedAt: null }, { checkedAt: null }],
        cycle: { returnAt: null },
      },
    );
  });
});

describe('clock correction', () => {
  test('keeps a check that is exactly one hour in the future', () => {
    expect(listCheckedNames(applyReturn(buildCheckedState(['door']), buildDate('07:12')))).toEqual([
      'Door',
    ]);
  });

  test('unchecks every item when a check is more than one hour in the future', () => {
    const state = buildCheckedState(['door', 'parcel']);

    expect(listCheckedNames(applyReturn(state, buildDate('07:11:59')))).toEqual([]);
  });

  test('clears the future return of a list that completion emptied', () => {
    const state = checkItems(buildChecklistState([PARCEL]), ['parcel'], buildDate('08:12', 30));

    expect(applyReturn(state, NOW).cycle.returnAt).toBeNull();
  });
});

describe('unfinished cycle', () => {
  describe.each([
    ['6 hours later', '5m', '08:12', buildDate('14:12')],
    ['at midnight', 'nextDay', '08:12', buildDate('00:00', 1)],
    ['6 hours later', 'nextDay', '23:00', buildDate('05:00', 1)],
  ])('expiry %s with the delay %s and a check at %s', (_, returnDelay, checkTime, expiryDate) => {
    const state = buildCheckedState(['door'], returnDelay, buildDate(checkTime));

    test('keeps the check until that instant', () => {
      expect(listCheckedNames(applyReturn(state, new Date(expiryDate - 1)))).toEqual(['Door']);
    });

    test('clears the check at that instant', () => {
      expect(listCheckedNames(applyReturn(state, expiryDate))).toEqual([]);
    });
  });

  test('expires each check by its own time', () => {
    const state = checkItems(buildCheckedState(['door']), ['gas'], buildDate('10:00'));

    expect(listCheckedNames(applyReturn(state, buildDate('14:12')))).toEqual(['Gas']);
  });

  test('keeps lastCheckedAt after an expiry', () => {
    const [door] = applyReturn(buildCheckedState(['door']), buildDate('14:12')).items;

    expect(door.lastCheckedAt).toBe('2027-01-08T13:12:00.000Z');
  });

  test('resets the page indexes at an expiry', () => {
    const state = { ...buildCheckedState(['door']), widgetPage: LATER_PAGE };

    expect(applyReturn(state, buildDate('14:12')).widgetPage).toEqual({
      lockPage: 0,
      nextIndex: 0,
    });
  });

  test('never expires the check of a one-time item', () => {
    expect(
      listCheckedNames(applyReturn(buildCheckedState(['parcel']), buildDate('08:12', 9))),
    ).toEqual(['Parcel']);
  });

  test('does not count an expired check towards completion', () => {
    const state = checkItems(buildCheckedState(['door']), ['gas', 'parcel'], buildDate('15:00'));

    expect(state.cycle.allDoneAt).toBeNull();
  });

  test('expires the checks of a cycle that an add reopened', () => {
    const state = applyCommands(buildCompletedState(), [buildAddCommand('Umbrella')]);

    expect(listCheckedNames(applyReturn(state, buildDate('14:12')))).toEqual([]);
  });
});
