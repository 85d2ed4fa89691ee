import { sortItems } from '../../src/core/checklist';
import { applyCommand } from '../../src/core/commands';
import {
  applyCommands,
  buildAddCommand,
  buildChecklistState,
  buildDate,
  buildNumberedNames,
  buildState,
  checkItems,
  NOW,
} from '../support/builders';
import { listCheckedNames, listNames } from '../support/selectors';

const STATE = buildChecklistState(['Door', 'Gas', 'Light']);
const WAITING_STATE = checkItems(STATE, ['door', 'gas', 'light']);
const DELETE_DOOR = { type: 'deleteItem', itemId: 'door' };

describe('addItem', () => {
  test('stores an unchecked item with a trimmed name and an automatic icon', () => {
    const command = buildAddCommand(' 가스 ', { itemId: 'new', repeat: false });

    expect(applyCommands(buildState(), [command]).items).toEqual([
      {
        id: 'new',
        name: '가스',
        repeat: false,
        iconKey: 'flame',
        iconMode: 'auto',
        order: 0,
        checkedAt: null,
        lastCheckedAt: null,
        previousCheckedAt: null,
        createdAt: '2027-01-08T13:12:00.000Z',
      },
    ]);
  });

  test('orders the item last, also after a deletion', () => {
    const state = applyCommands(STATE, [DELETE_DOOR, buildAddCommand('Keys')]);

    expect(state.items.map(({ order }) => order)).toEqual([1, 2, 3]);
  });

  test('allows a duplicate name', () => {
    const state = applyCommands(STATE, [buildAddCommand('Door', { itemId: 'new' })]);

    expect(listNames(state.items)).toEqual(['Door', 'Gas', 'Light', 'Door']);
  });

  test('changes nothing for an existing id', () => {
    expect(applyCommands(STATE, [buildAddCommand('Keys', { itemId: 'door' })])).toBe(STATE);
  });

  test.each([
    ['nameEmpty', '  '],
    ['nameTooLong', 'a'.repeat(31)],
  ])('is refused with %s', (errorCode, name) => {
    expect(applyCommand(STATE, buildAddCommand(name), NOW)).toEqual({ state: STATE, errorCode });
  });

  test('accepts item 50', () => {
    const state = buildChecklistState(buildNumberedNames('Item', 49));

    expect(applyCommands(state, [buildAddCommand('Keys')]).items).toHaveLength(50);
  });

  test('refuses item 51', () => {
    const state = buildChecklistState(buildNumberedNames('Item', 50));

    expect(applyCommand(state, buildAddCommand('Keys'), NOW)).toEqual({
      state,
      errorCode: 'itemLimitReached',
    });
  });

  test('does not refuse a repeated add of item 50', () => {
    const state = buildChecklistState(buildNumberedNames('Item', 50));

    expect(applyCommand(state, buildAddCommand('Item 50'), NOW).errorCode).toBeNull();
  });
});

describe('addItem during the wait', () => {
  const state = applyCommands(WAITING_STATE, [buildAddCommand('Keys')]);

  test('leaves only the new item unchecked', () => {
    expect(listCheckedNames(state)).toEqual(['Door', 'Gas', 'Light']);
  });

  test('cancels the return', () => {
    expect(state.cycle.returnAt).toBeNull();
  });

  test('schedules a new return once the item is checked', () => {
    expect(checkItems(state, ['keys'], buildDate('10:00')).cycle.returnAt).toBe(
      '2027-01-08T16:00:00.000Z',
    );
  });
});

describe('updateItem', () => {
  function buildUpdateCommand(name, overrides) {
    return buildAddCommand(name, { type: 'updateItem', itemId: 'door', ...overrides });
  }

  test('picks the icon again on a rename in the auto mode', () => {
    expect(applyCommands(STATE, [buildUpdateCommand('Gas')]).items[0]).toMatchObject({
      name: 'Gas',
      iconKey: 'flame',
    });
  });

  test('keeps a manual icon on a rename', () => {
    const command = buildUpdateCommand('Gas', { manualIconKey: 'window' });

    expect(applyCommands(STATE, [command]).items[0]).toMatchObject({
      iconKey: 'window',
      iconMode: 'manual',
    });
  });

  test('returns to the automatic icon when manualIconKey is null', () => {
    const state = buildChecklistState([{ name: 'Door', iconKey: 'star', iconMode: 'manual' }]);

    expect(applyCommands(state, [buildUpdateCommand('Door')]).items[0]).toMatchObject({
      iconKey: 'door',
      iconMode: 'auto',
    });
  });

  test('keeps the check when repeat changes', () => {
    const [door] = applyCommands(WAITING_STATE, [
      buildUpdateCommand('Door', { repeat: false }),
    ]).items;

    expect(door).toMatchObject({ repeat: false, checkedAt: '2027-01-08T13:12:00.000Z' });
  });

  test('refuses an empty name', () => {
    expect(applyCommand(STATE, buildUpdateCommand(''), NOW)).toEqual({
      state: STATE,
      errorCode: 'nameEmpty',
    });
  });
});

describe('deleteItem', () => {
  test('removes the item', () => {
    expect(listNames(applyCommands(STATE, [DELETE_DOOR]).items)).toEqual(['Gas', 'Light']);
  });

  test('completes the cycle when it removes the last unchecked item', () => {
    const state = applyCommands(
      checkItems(STATE, ['gas', 'light']),
      [DELETE_DOOR],
      buildDate('08:30'),
    );

    expect(state.cycle.allDoneAt).toBe('2027-01-08T13:30:00.000Z');
  });

  test('does not complete the cycle when no checked item is left', () => {
    expect(applyCommands(buildChecklistState(['Door']), [DELETE_DOOR]).cycle.allDoneAt).toBeNull();
  });

  test('does not move the return during the wait', () => {
    expect(applyCommands(WAITING_STATE, [DELETE_DOOR], buildDate('08:30')).cycle).toBe(
      WAITING_STATE.cycle,
    );
  });
});

describe('moveItem', () => {
  test.each([
    ['gas', -1, ['Gas', 'Door', 'Light']],
    ['gas', 1, ['Door', 'Light', 'Gas']],
    ['door', -1, ['Door', 'Gas', 'Light']],
    ['light', 1, ['Door', 'Gas', 'Light']],
  ])('moving %s by %i gives %j', (itemId, offset, expectedNames) => {
    const { items } = applyCommands(STATE, [{ type: 'moveItem', itemId, offset }]);

    expect(listNames(sortItems(items))).toEqual(expectedNames);
  });

  test('moves past an item with the same order', () => {
    const state = buildChecklistState(['Door', { name: 'Gas', order: 0 }]);
    const { items } = applyCommands(state, [{ type: 'moveItem', itemId: 'gas', offset: -1 }]);

    expect(listNames(sortItems(items))).toEqual(['Gas', 'Door']);
  });
});
