import { applyWidgetCommand } from '../../src/core/commands';
import { parseSnapshot, serializeSnapshot } from '../../src/core/snapshot';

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
