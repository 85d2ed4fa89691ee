import { applyWidgetCommand } from '../../src/core/commands';
import { parseSnapshot, serializeSnapshot } from '../../src/core/snapshot';
import { createAppStore } from '../../src/store/createAppStore';
import { createFakeAdapters } from '../fakes/createFakeAdapters';

export function readSnapshotState({ sharedStore }) {
  return parseSnapshot(sharedStore.text).state;
}

/** Commits `command` as the iOS extension does: from another process, bypassing the app's store. */
export function commitFromExtension(adapters, command) {
  const { state } = applyWidgetCommand(
    readSnapshotState(adapters),
    command,
    adapters.clock.getNow(),
  );
  adapters.sharedStore.text = serializeSnapshot(state);
}

/** Returns the unvalidated value that AsyncStorage holds for `kind`. */
export function readStoredKind({ keyValueStorage }, kind) {
  return JSON.parse(keyValueStorage.values.get(kind));
}

/** Resolves to a new store over `adapters` after its first load, as at a launch of the app. */
export async function launchStore(adapters) {
  const store = createAppStore(adapters);
  await store.getState().loadSnapshot();
  return store;
}

/** Resolves to `{ store, adapters }` after a launch with `state` in both stores. */
export async function launchWithState(state) {
  const adapters = createFakeAdapters({ state });
  return { adapters, store: await launchStore(adapters) };
}

/** The fakes settle in microtasks, so the queue of a store is empty at the next macrotask. */
export function waitUntilIdle() {
  return new Promise((resolve) => setImmediate(resolve));
}

export function submitAndWait(store, ...commands) {
  commands.forEach((command) => store.getState().submitCommand(command));
  return waitUntilIdle();
}
