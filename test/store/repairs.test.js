import { serializeSnapshot } from '../../src/core/snapshot';
import { createInitialState } from '../../src/core/state';
import { createFakeAdapters } from '../fakes/createFakeAdapters';
import { launchStore } from '../support/storage';
import { STORED_STATE } from '../support/storeFixtures';

async function launchWithSnapshot(snapshotText, backupState) {
  const adapters = createFakeAdapters({ state: backupState });
  adapters.sharedStore.text = snapshotText;
  return { adapters, store: await launchStore(adapters) };
}

function buildSnapshotText(changes) {
  return serializeSnapshot({ ...STORED_STATE, ...changes });
}

describe.each([
  ['a missing snapshot', null, { reason: 'snapshot: snapshot is missing' }],
  ['an unparsable snapshot', '{ite', { rawJson: '"{ite"' }],
  [
    'a mistyped kind',
    buildSnapshotText({ items: 42 }),
    { reason: 'items: items must be an array', rawJson: '42' },
  ],
  [
    'an invalid record',
    buildSnapshotText({ counters: [{ id: 'water' }] }),
    { rawJson: '{"id":"water"}' },
  ],
])('%s', (_, snapshotText, expectedLogEntry) => {
  test('is restored from AsyncStorage', async () => {
    const { adapters } = await launchWithSnapshot(snapshotText, STORED_STATE);

    expect(adapters.sharedStore.text).toBe(serializeSnapshot(STORED_STATE));
  });

  test('is reported once', async () => {
    const { store } = await launchWithSnapshot(snapshotText, STORED_STATE);
    await store.getState().loadSnapshot();

    expect(store.getState().notices).toEqual([{ code: 'recordsRestored' }]);
  });

  test('is logged', async () => {
    const { store } = await launchWithSnapshot(snapshotText, STORED_STATE);

    expect(await store.getState().errorLog.readEntries()).toMatchObject([expectedLogEntry]);
  });
});

test('reports the loss when the snapshot is unparsable and AsyncStorage is empty', async () => {
  const { store } = await launchWithSnapshot('{ite');

  expect(store.getState()).toMatchObject({
    visibleState: createInitialState(),
    notices: [{ code: 'recordsSkipped' }],
  });
});

test('restores the other kinds when one AsyncStorage value is unparsable', async () => {
  const adapters = createFakeAdapters({ state: STORED_STATE });
  adapters.sharedStore.text = null;
  adapters.keyValueStorage.values.set('counters', '[{"id');
  const store = await launchStore(adapters);

  expect(store.getState()).toMatchObject({
    visibleState: { ...STORED_STATE, counters: [] },
    notices: [{ code: 'recordsSkipped' }],
  });
});

test('logs an invalid AsyncStorage record that the repair of its kind skips', async () => {
  const backupState = { ...STORED_STATE, counters: [{ id: 'water', value: 7 }] };
  const { store } = await launchWithSnapshot(buildSnapshotText({ counters: 42 }), backupState);

  expect(await store.getState().errorLog.readEntries()).toMatchObject([
    { rawJson: '42' },
    { rawJson: '{"id":"water","value":7}' },
  ]);
});
