import { createAppStore } from '../../src/store/createAppStore';
import { createFakeAdapters } from '../fakes/createFakeAdapters';
import { buildAddCommand, buildChecklistState, buildDate } from '../support/builders';
import { commitFromExtension, readSnapshotState } from '../support/storage';
import { CHECK_DOOR, INCREMENT_WATER, STORED_STATE } from '../support/storeFixtures';

function createUnloadedStore(state = STORED_STATE) {
  const adapters = createFakeAdapters({ state });
  const store = createAppStore(adapters);
  return { adapters, store, runWidgetCommand: store.getState().runWidgetCommand };
}

test('commits without an earlier load', async () => {
  const { adapters, runWidgetCommand } = createUnloadedStore();
  await runWidgetCommand(INCREMENT_WATER);

  expect(readSnapshotState(adapters).counters[0].value).toBe(8);
});

test('resolves after the widgets are reloaded', async () => {
  const { adapters, runWidgetCommand } = createUnloadedStore();
  await runWidgetCommand(INCREMENT_WATER);

  expect(adapters.reloadWidgets.mock.calls).toMatchObject([[{ counters: [{ value: 8 }] }]]);
});

test('reloads an outdated widget whose tap changes nothing', async () => {
  const { adapters, runWidgetCommand } = createUnloadedStore();
  await runWidgetCommand(CHECK_DOOR);
  await runWidgetCommand(CHECK_DOOR);

  expect(adapters.reloadWidgets).toHaveBeenCalledTimes(2);
});

test('gives each command of one commit its own result', async () => {
  const { runWidgetCommand } = createUnloadedStore();
  const results = await Promise.all([
    runWidgetCommand(buildAddCommand(' ')),
    runWidgetCommand(CHECK_DOOR),
  ]);

  expect(results).toEqual([
    { isCommitted: false, errorCode: 'nameEmpty' },
    { isCommitted: true, errorCode: null },
  ]);
});

test('shows no notice in the app for a refusal', async () => {
  const { store, runWidgetCommand } = createUnloadedStore();
  await runWidgetCommand(buildAddCommand(' '));

  expect(store.getState().notices).toEqual([]);
});

test('ignores the second tap of a double tap that completes the cycle', async () => {
  const { adapters, runWidgetCommand } = createUnloadedStore(buildChecklistState(['Door'], 'now'));
  await Promise.all([runWidgetCommand(CHECK_DOOR), runWidgetCommand(CHECK_DOOR)]);

  expect(readSnapshotState(adapters).history).toHaveLength(1);
});

test('does not commit a command that was suspended until after another write', async () => {
  const { adapters, runWidgetCommand } = createUnloadedStore();
  const resultPromise = runWidgetCommand(INCREMENT_WATER);
  adapters.clock.now = buildDate('10:00');
  commitFromExtension(adapters, CHECK_DOOR);

  expect(await resultPromise).toEqual({ isCommitted: false, errorCode: null });
});

test('throws for a command that only the app may send', () => {
  const { runWidgetCommand } = createUnloadedStore();

  expect(() => runWidgetCommand({ type: 'resetCounter' })).toThrow('not allowed from a widget');
});

describe.each(['shouldFailReads', 'shouldFailWrites'])('with sharedStore.%s', (faultName) => {
  test('does not confirm the command', async () => {
    const { adapters, runWidgetCommand } = createUnloadedStore();
    adapters.sharedStore[faultName] = true;

    expect(await runWidgetCommand(CHECK_DOOR)).toEqual({ isCommitted: false, errorCode: null });
  });

  test('counts once when the user taps again', async () => {
    const { adapters, runWidgetCommand } = createUnloadedStore();
    adapters.sharedStore[faultName] = true;
    await runWidgetCommand(INCREMENT_WATER);
    adapters.sharedStore[faultName] = false;
    await runWidgetCommand(INCREMENT_WATER);

    expect(readSnapshotState(adapters).counters[0].value).toBe(8);
  });
});
