import { loadState } from './loadState';
import { saveRecords } from './recordStorage';
import { replayCommands } from './replayCommands';
import { serializeSnapshot } from '../core/snapshot';

const MAX_COMMIT_ATTEMPTS = 100;

// A commit takes milliseconds, so an older pending command means that the app was suspended.
const MAX_REPLAY_AGE_MS = 60 * 1000;

/**
 * Does the I/O of the store. The caller runs the returned functions on one queue, so they never
 * overlap. None of them rejects; a failure is logged.
 */
export function createSynchronizer({ adapters, errorLog, getState, updateState }) {
  const { sharedStore, keyValueStorage, clock } = adapters;

  /** The text that `committedState` came from: null for no snapshot, undefined before a read. */
  let committedText;
  let hasWidgetReloadFailed = false;

  async function tryOperation(operationName, operation) {
    try {
      await operation();
      return true;
    } catch (error) {
      await errorLog.logFailure(operationName, error);
      return false;
    }
  }

  /** One update, so that a screen never shows a command both as committed and as pending. */
  function adoptSnapshot(text, state, settledCommands, newNotices) {
    const { pendingCommands, notices } = getState();
    updateState({
      committedState: state,
      pendingCommands: pendingCommands.filter((pending) => !settledCommands.includes(pending)),
      notices: [...notices, ...newNotices],
    });
    committedText = text;
  }

  /** Replayed after the write of another process, such a command could erase a later tap. */
  function isOutOfOrder({ hasFailed, issuedAt }) {
    return hasFailed || clock.getNow() - issuedAt > MAX_REPLAY_AGE_MS;
  }

  async function readSnapshot() {
    const text = await sharedStore.readSnapshot();
    if (text === committedText) return;

    const { state, invalidRecords, noticeCode } = await loadState(text, keyValueStorage);
    if (invalidRecords.length > 0) await errorLog.logInvalidRecords(invalidRecords);

    const discardedCommands = getState().pendingCommands.filter(isOutOfOrder);
    const notices = noticeCode ? [{ code: noticeCode }] : [];
    if (discardedCommands.some(({ isFromWidget }) => !isFromWidget)) {
      notices.push({ code: 'commandsDiscarded' });
    }
    adoptSnapshot(text, state, discardedCommands, notices);
  }

  /** Stores the `result` of each command, and returns the notices for those refused in the app. */
  function recordResults(pendingCommands, errorCodes) {
    const notices = [];
    pendingCommands.forEach((pending, index) => {
      const errorCode = errorCodes[index];
      pending.result = { isCommitted: errorCode === null, errorCode };
      if (errorCode && !pending.isFromWidget) {
        notices.push({ code: 'commandRefused', command: pending.command, errorCode });
      }
    });
    return notices;
  }

  async function reloadWidgets() {
    const { committedState } = getState();
    if (!committedState) return;
    const hasReloaded = await tryOperation('reloadWidgets', () =>
      adapters.reloadWidgets(committedState),
    );
    hasWidgetReloadFailed = !hasReloaded;
  }

  async function commitPendingCommands() {
    for (let attempt = 0; attempt < MAX_COMMIT_ATTEMPTS; attempt += 1) {
      const { committedState, pendingCommands } = getState();
      const { state, errorCodes } = replayCommands(committedState, pendingCommands, clock.getNow());
      const text = serializeSnapshot(state);
      const hasChanges = text !== committedText;

      if (hasChanges && !(await sharedStore.replaceSnapshot(committedText, text))) {
        await readSnapshot();
        continue;
      }
      adoptSnapshot(text, state, pendingCommands, recordResults(pendingCommands, errorCodes));
      if (getState().hasSaveFailed) updateState({ hasSaveFailed: false });

      await tryOperation('saveRecords', () => saveRecords(keyValueStorage, state));
      // A command that changes nothing can come from a widget that shows an outdated state.
      if (hasChanges || pendingCommands.length > 0 || hasWidgetReloadFailed) await reloadWidgets();
      return;
    }
    throw new Error(`replaceSnapshot conflicted ${MAX_COMMIT_ATTEMPTS} times`);
  }

  return {
    /** Adopts what other writers committed. Resolves to whether it succeeded. */
    tryRead: () => tryOperation('readSnapshot', readSnapshot),
    /** Writes the pending commands and any due return. Resolves to whether it succeeded. */
    tryCommit: () => tryOperation('commit', commitPendingCommands),
    reloadWidgets,
  };
}
