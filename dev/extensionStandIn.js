import { applyWidgetCommand } from '../src/core/commands';
import { parseSnapshot, serializeSnapshot } from '../src/core/snapshot';

/** Commits `command` as the iOS extension does, outside the app's store. Resolves to `errorCode`. */
export async function runExtensionCommand({ adapters, notifyApp }, command) {
  const text = await adapters.sharedStore.readSnapshot();
  const { state, errorCode } = applyWidgetCommand(
    parseSnapshot(text).state,
    command,
    adapters.clock.getNow(),
  );
  await adapters.sharedStore.replaceSnapshot(text, serializeSnapshot(state));
  notifyApp();
  return errorCode;
}

export async function replaceDeviceState({ adapters: { sharedStore }, notifyApp }, state) {
  await sharedStore.replaceSnapshot(await sharedStore.readSnapshot(), serializeSnapshot(state));
  notifyApp();
}
