import {
  buildAddCommand,
  buildChecklistState,
  buildDate,
  buildNumberedNames,
} from '../support/builders';
import { listCheckedNames } from '../support/selectors';
import {
  commitFromExtension,
  launchWithState,
  readSnapshotState,
  readStoredKind,
  submitAndWait,
  waitUntilIdle,
} from '../support/storage';
import { CHECK_DOOR, CHECK_GAS, INCREMENT_WATER, STORED_STATE } from '../support/storeFixtures';

let store;
let adapters;

beforeEach(async () => {
  ({ store, adapters } = await launchWithState(STORED_STATE));
});

test('shows a command before it is committed', () => {
  store.getState().submitCommand(INCREMENT_WATER);

  expect(store.getState()).toMatchObject({
    visibleState: { counters: [{ value: 8 }] },
    committedState: { counters: [{ value: 7 }] },
  });
});

test('commits a command with the time at which it was submitted', async () => {
  store.getState().submitCommand(CHECK_DOOR);
  adapters.clock.now = buildDate('08:15');
  await waitUntilIdle();

  expect(readSnapshotState(adapters).items[0].checkedAt).toBe('2027-01-08T13:12:00.000Z');
});

test('copies the committed records to AsyncStorage', async () => {
  await submitAndWait(store, INCREMENT_WATER);

  expect(readStoredKind(adapters, 'counters')).toMatchObject([{ value: 8 }]);
});

test('saves all kinds with one multiSet', async () => {
  const multiSet = jest.spyOn(adapters.keyValueStorage, 'multiSet');
  await submitAndWait(store, CHECK_DOOR);

  expect(multiSet.mock.calls.map(([pairs]) => pairs.map(([key]) => key))).toEqual([
    ['items', 'cycle', 'settings', 'parking', 'counters', 'widgetPage', 'history'],
  ]);
});

test('reloads the widgets with the committed state', async () => {
  await submitAndWait(store, CHECK_DOOR);

  expect(adapters.reloadWidgets).toHaveBeenLastCalledWith(readSnapshotState(adapters));
});

test('returns the errorCode of a refused command', () => {
  expect(store.getState().submitCommand(buildAddCommand(' '))).toBe('nameEmpty');
});

test('does not queue a refused command', () => {
  store.getState().submitCommand(buildAddCommand(' '));

  expect(store.getState().pendingCommands).toEqual([]);
});

test('applies the command again to the new snapshot after a conflict', async () => {
  jest.spyOn(adapters.sharedStore, 'replaceSnapshot').mockImplementationOnce(async () => {
    commitFromExtension(adapters, CHECK_GAS);
    return false;
  });
  await submitAndWait(store, CHECK_DOOR);

  expect(listCheckedNames(readSnapshotState(adapters))).toEqual(['Door', 'Gas']);
});

test('never shows an increment twice when loads overlap its commit', async () => {
  const shownValues = new Set();
  store.getState().loadSnapshot();
  store.subscribe(({ visibleState }) => shownValues.add(visibleState.counters[0].value));
  store.getState().submitCommand(INCREMENT_WATER);
  await store.getState().loadSnapshot();

  expect([...shownValues]).toEqual([8]);
});

test('keeps the identity of unchanged records, since it does not parse an unchanged snapshot', async () => {
  const [, gas] = store.getState().visibleState.items;
  await submitAndWait(store, CHECK_DOOR);
  await submitAndWait(store, INCREMENT_WATER);

  expect(store.getState().visibleState.items[1]).toBe(gas);
});

test('keeps the identity of visibleState across the commit', async () => {
  store.getState().submitCommand(CHECK_DOOR);
  const { visibleState } = store.getState();
  await waitUntilIdle();

  expect(store.getState().visibleState).toBe(visibleState);
});

describe('a command that is refused on replay', () => {
  const command = buildAddCommand('Keys');

  beforeEach(async () => {
    ({ store, adapters } = await launchWithState(
      buildChecklistState(buildNumberedNames('Item', 49)),
    ));
    commitFromExtension(adapters, buildAddCommand('Umbrella'));
    await submitAndWait(store, command);
  });

  test('is reported', () => {
    expect(store.getState().notices).toEqual([
      { code: 'commandRefused', command, errorCode: 'itemLimitReached' },
    ]);
  });

  test('is no longer reported after dismissNotice', () => {
    store.getState().dismissNotice();

    expect(store.getState().notices).toEqual([]);
  });
});

describe('a command whose process is suspended until after a widget tap', () => {
  beforeEach(async () => {
    store.getState().submitCommand(CHECK_DOOR);
    adapters.clock.now = buildDate('10:00');
    commitFromExtension(adapters, CHECK_GAS);
    await waitUntilIdle();
  });

  test('does not erase the later check', () => {
    expect(listCheckedNames(readSnapshotState(adapters))).toEqual(['Gas']);
  });

  test('is reported as discarded', () => {
    expect(store.getState().notices).toEqual([{ code: 'commandsDiscarded' }]);
  });
});
