import { createInitialState } from '../../src/core/state';
import { createFakeAdapters } from '../fakes/createFakeAdapters';
import { buildDate, checkItems } from '../support/builders';
import { listCheckedNames } from '../support/selectors';
import {
  commitFromExtension,
  launchStore,
  launchWithState,
  readSnapshotState,
  readStoredKind,
  submitAndWait,
} from '../support/storage';
import { CHECK_GAS, INCREMENT_WATER, STORED_STATE } from '../support/storeFixtures';

test('starts a fresh install from the initial state, without a notice', async () => {
  const store = await launchStore(createFakeAdapters());

  expect(store.getState()).toMatchObject({
    loadStatus: 'ready',
    visibleState: createInitialState(),
    notices: [],
  });
});

test('creates the snapshot at the first launch', async () => {
  const adapters = createFakeAdapters();
  await launchStore(adapters);

  expect(readSnapshotState(adapters)).toEqual(createInitialState());
});

test('shows a widget tap', async () => {
  const { store, adapters } = await launchWithState(STORED_STATE);
  commitFromExtension(adapters, CHECK_GAS);
  await store.getState().loadSnapshot();

  expect(listCheckedNames(store.getState().visibleState)).toEqual(['Gas']);
});

test('copies a widget tap to AsyncStorage', async () => {
  const adapters = createFakeAdapters({ state: STORED_STATE });
  commitFromExtension(adapters, INCREMENT_WATER);
  await launchStore(adapters);

  expect(readStoredKind(adapters, 'counters')).toMatchObject([{ value: 8 }]);
});

test('applies a due return', async () => {
  const { store } = await launchWithState(
    checkItems(STORED_STATE, ['door', 'gas', 'light'], buildDate('07:12')),
  );

  expect(listCheckedNames(store.getState().visibleState)).toEqual([]);
});

test('reloads the widgets after it creates the snapshot', async () => {
  const adapters = createFakeAdapters();
  await launchStore(adapters);

  expect(adapters.reloadWidgets).toHaveBeenCalledTimes(1);
});

test('does not reload the widgets when nothing has changed', async () => {
  const { store, adapters } = await launchWithState(STORED_STATE);
  adapters.reloadWidgets.mockClear();
  await store.getState().loadSnapshot();

  expect(adapters.reloadWidgets).not.toHaveBeenCalled();
});

describe('renderOptions', () => {
  test('follows the device locale at each load', async () => {
    const { store, adapters } = await launchWithState(STORED_STATE);
    adapters.getDeviceLocale = () => ({ languageTag: 'ko-KR', uses24HourClock: true });
    await store.getState().loadSnapshot();

    expect(store.getState().renderOptions).toMatchObject({ language: 'ko', uses24HourClock: true });
  });

  test.each(['fr-FR', 'kok-IN'])('uses English on a %s device', async (languageTag) => {
    const store = await launchStore(createFakeAdapters({ languageTag }));

    expect(store.getState().renderOptions.language).toBe('en');
  });

  test.each([
    ['keeps now within a day', buildDate('23:59'), buildDate('08:12')],
    ['updates now after midnight', buildDate('00:00', 1), buildDate('00:00', 1)],
  ])('%s on a command', async (_, commandDate, expectedNow) => {
    const { store, adapters } = await launchWithState(STORED_STATE);
    adapters.clock.now = commandDate;
    await submitAndWait(store, CHECK_GAS);

    expect(store.getState().renderOptions.now).toEqual(expectedNow);
  });
});

describe.each([
  ['a failed snapshot read', { shouldFailReads: true }, {}],
  ['a newer schemaVersion', { text: '{"schemaVersion":2}' }, {}],
  ['a missing snapshot with unreadable AsyncStorage', { text: null }, { shouldFailReads: true }],
  ['an invalid kind with unreadable AsyncStorage', { text: '{}' }, { shouldFailReads: true }],
])('%s', (_, sharedStoreFault, keyValueFault) => {
  async function launchWithFault() {
    const adapters = createFakeAdapters({ state: STORED_STATE });
    const validText = adapters.sharedStore.text;
    Object.assign(adapters.sharedStore, sharedStoreFault);
    Object.assign(adapters.keyValueStorage, keyValueFault);
    jest.spyOn(adapters.sharedStore, 'replaceSnapshot');
    return { adapters, validText, store: await launchStore(adapters) };
  }

  test('fails the load', async () => {
    const { store } = await launchWithFault();

    expect(store.getState()).toMatchObject({ loadStatus: 'failed', visibleState: null });
  });

  test('writes no record', async () => {
    const { adapters } = await launchWithFault();

    expect(adapters.sharedStore.replaceSnapshot).not.toHaveBeenCalled();
    expect(readStoredKind(adapters, 'items')).toEqual(STORED_STATE.items);
  });

  test('loads on Retry once the fault is gone', async () => {
    const { store, adapters, validText } = await launchWithFault();
    Object.assign(adapters.sharedStore, { text: validText, shouldFailReads: false });
    await store.getState().loadSnapshot();

    expect(store.getState()).toMatchObject({ loadStatus: 'ready', visibleState: STORED_STATE });
  });
});
