import { buildChecklistState } from '../support/builders';
import { listCheckedNames } from '../support/selectors';
import {
  commitFromExtension,
  launchWithState,
  readSnapshotState,
  submitAndWait,
  waitUntilIdle,
} from '../support/storage';
import { CHECK_DOOR, CHECK_GAS, STORED_STATE } from '../support/storeFixtures';

async function launchWithOffer(command, state = STORED_STATE) {
  const { store, adapters } = await launchWithState(state);
  const undoOffer = store.getState().submitUndoableCommand(command);
  await waitUntilIdle();
  return { store, adapters, undoOffer };
}

test('names the item and counts the remaining ones', async () => {
  const { undoOffer } = await launchWithOffer(CHECK_DOOR);

  expect(undoOffer).toMatchObject({
    commandType: 'checkItem',
    itemName: 'Door',
    remainingCount: 2,
    hasCompletedCycle: false,
  });
});

test('reports a completion although the delay now refills the list', async () => {
  const { undoOffer } = await launchWithOffer(CHECK_DOOR, buildChecklistState(['Door'], 'now'));

  expect(undoOffer.hasCompletedCycle).toBe(true);
});

test.each(['checkItem', 'deleteItem'])('reverts a committed %s', async (type) => {
  const { store, adapters, undoOffer } = await launchWithOffer({ type, itemId: 'door' });
  await submitAndWait(store, undoOffer.undoCommand);

  expect(readSnapshotState(adapters)).toEqual(STORED_STATE);
});

test('does not erase a widget tap that the app has not read yet', async () => {
  const { store, adapters, undoOffer } = await launchWithOffer(CHECK_DOOR);
  commitFromExtension(adapters, CHECK_GAS);
  await submitAndWait(store, undoOffer.undoCommand);

  expect(listCheckedNames(readSnapshotState(adapters))).toEqual(['Door', 'Gas']);
});

test('still reverts a check after the same check is submitted again', async () => {
  const { store, adapters } = await launchWithOffer(CHECK_DOOR);
  store.getState().submitUndoableCommand(CHECK_DOOR);
  await submitAndWait(store, store.getState().undoOffer.undoCommand);

  expect(listCheckedNames(readSnapshotState(adapters))).toEqual([]);
});

test('makes no offer for an unknown item', async () => {
  const { undoOffer } = await launchWithOffer({ type: 'checkItem', itemId: 'unknown' });

  expect(undoOffer).toBeNull();
});

test('clears the offer on dismissUndoOffer', async () => {
  const { store } = await launchWithOffer(CHECK_DOOR);
  store.getState().dismissUndoOffer();

  expect(store.getState().undoOffer).toBeNull();
});
