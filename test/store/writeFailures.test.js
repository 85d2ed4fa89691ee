import { buildDate } from '../support/builders';
import { listCheckedNames } from '../support/selectors';
import {
  commitFromExtension,
  launchWithState,
  readSnapshotState,
  readStoredKind,
  submitAndWait,
} from '../support/storage';
import { CHECK_DOOR, CHECK_GAS, INCREMENT_WATER, STORED_STATE } from '../support/storeFixtures';

let store;
let adapters;

beforeEach(async () => {
  ({ store, adapters } = await launchWithState(STORED_STATE));
});

async function readLogReasons() {
  const entries = await store.getState().errorLog.readEntries();
  return entries.map(({ reason }) => reason);
}

describe('a failed snapshot write', () => {
  beforeEach(async () => {
    adapters.sharedStore.shouldFailWrites = true;
    await submitAndWait(store, CHECK_DOOR);
    adapters.sharedStore.shouldFailWrites = false;
  });

  test('keeps the command on screen', () => {
    expect(listCheckedNames(store.getState().visibleState)).toEqual(['Door']);
  });

  test('is reported', () => {
    expect(store.getState()).toMatchObject({ hasSaveFailed: true, loadStatus: 'ready' });
  });

  test('does not reach AsyncStorage', () => {
    expect(readStoredKind(adapters, 'items')).toEqual(STORED_STATE.items);
  });

  test('is retried by a load, with the time of the tap', async () => {
    adapters.clock.now = buildDate('10:00');
    await store.getState().loadSnapshot();

    expect(readSnapshotState(adapters).items[0].checkedAt).toBe('2027-01-08T13:12:00.000Z');
  });

  test('is retried by the next command', async () => {
    await submitAndWait(store, CHECK_GAS);

    expect(listCheckedNames(readSnapshotState(adapters))).toEqual(['Door', 'Gas']);
  });

  test('is no longer reported after a successful retry', async () => {
    await store.getState().loadSnapshot();

    expect(store.getState()).toMatchObject({ hasSaveFailed: false, notices: [] });
  });

  test('is discarded after a widget has written, while a newer command is committed', async () => {
    commitFromExtension(adapters, CHECK_GAS);
    await submitAndWait(store, { type: 'checkItem', itemId: 'light' });

    expect(listCheckedNames(readSnapshotState(adapters))).toEqual(['Gas', 'Light']);
  });

  test('is reported as discarded after a widget has written', async () => {
    commitFromExtension(adapters, CHECK_GAS);
    await store.getState().loadSnapshot();

    expect(store.getState()).toMatchObject({
      hasSaveFailed: false,
      notices: [{ code: 'commandsDiscarded' }],
    });
  });
});

test('reports a failed save when the read before the write fails', async () => {
  adapters.sharedStore.shouldFailReads = true;
  await submitAndWait(store, CHECK_DOOR);

  expect(store.getState().hasSaveFailed).toBe(true);
});

test('reports a failed save when every write conflicts', async () => {
  adapters.sharedStore.replaceSnapshot = async () => false;
  await submitAndWait(store, CHECK_DOOR);

  expect(store.getState().hasSaveFailed).toBe(true);
});

describe('a failed AsyncStorage write', () => {
  beforeEach(async () => {
    adapters.keyValueStorage.shouldFailWrites = true;
    await submitAndWait(store, INCREMENT_WATER);
    adapters.keyValueStorage.shouldFailWrites = false;
  });

  test('leaves the command committed', () => {
    expect(store.getState()).toMatchObject({
      hasSaveFailed: false,
      committedState: { counters: [{ value: 8 }] },
    });
  });

  test('is logged', async () => {
    expect(await readLogReasons()).toContain(
      'saveRecords failed: Simulated key-value write failure',
    );
  });

  test.each([
    ['load', () => store.getState().loadSnapshot()],
    ['commit', () => submitAndWait(store, CHECK_DOOR)],
  ])('is repeated by the next %s', async (_, runOperation) => {
    await runOperation();

    expect(readStoredKind(adapters, 'counters')).toMatchObject([{ value: 8 }]);
  });
});

describe('a failed widget reload', () => {
  beforeEach(async () => {
    adapters.reloadWidgets.mockRejectedValueOnce(new Error('Simulated reload failure'));
    await submitAndWait(store, CHECK_DOOR);
    adapters.reloadWidgets.mockClear();
  });

  test('is logged', async () => {
    expect(await readLogReasons()).toEqual(['reloadWidgets failed: Simulated reload failure']);
  });

  test('is repeated by the next load', async () => {
    await store.getState().loadSnapshot();

    expect(adapters.reloadWidgets).toHaveBeenCalledTimes(1);
  });
});
