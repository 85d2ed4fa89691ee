/**
 * Installed phones hold this format, so every later release must open it. Never edit the fixture;
 * add one for each new schemaVersion. It gives every field a value other than its default.
 */
import { createFakeAdapters } from '../fakes/createFakeAdapters';
import snapshotVersion1 from '../fixtures/snapshot-v1.json';
import { launchStore } from '../support/storage';

const { schemaVersion, ...RECORDS_BY_KEY } = snapshotVersion1;

test('opens a version 1 snapshot whole', async () => {
  const adapters = createFakeAdapters();
  adapters.sharedStore.text = JSON.stringify(snapshotVersion1);
  const store = await launchStore(adapters);

  expect(store.getState()).toMatchObject({ visibleState: RECORDS_BY_KEY, notices: [] });
});

test('opens the version 1 AsyncStorage keys whole', async () => {
  const adapters = createFakeAdapters({ state: RECORDS_BY_KEY });
  adapters.sharedStore.text = null;
  const store = await launchStore(adapters);

  expect(store.getState()).toMatchObject({
    visibleState: RECORDS_BY_KEY,
    notices: [{ code: 'recordsRestored' }],
  });
});
