import { loadState } from './loadState';
import { replayCommands } from './replayCommands';
import { serializeSnapshot } from '../core/snapshot';

const MAX_COMMIT_ATTEMPTS = 100;

/**
 * Keeps the store and the shared snapshot in step. The caller runs `readSnapshot` and
 * `commitPendingCommands` on one queue, so they never overlap.
 */
export function createSynchronizer({ adapters, errorLog, getState, updateState }) {
  const { sharedStore, keyValueStorage, clock } = adapters;

  /** The text that `committedState` came from: null for no snapshot, undefined before a read. */
  let committedText;

  /** The pending commands whose commit on top of `committedText` failed. */
  let failedCommands = [];

  function excludePendingCommands(excludedCommands) {
    return getState().pendingCommands.filter((pending) => !excludedCommands.includes(pending));
  }

  /** Takes over what other writers committed. Rejects when the snapshot cannot be read. */
  async function readSnapshot() {
    const text = await sharedStore.readSnapshot();
    if (text === committedText) return;

    const { state, invalidRecords, noticeCode } = await loadState(text, keyValueStorage);
    if (invalidRecords.length > 0) await errorLog.logInvalidRecords(invalidRecords);

    // Failed commands are older than the write just read, so a replay would be out of order.
    const noticeCodes = [noticeCode, failedCommands.length > 0 && 'commandsDiscarded'];
    updateState({
      committedState: state,
      pendingCommands: excludePendingCommands(failedCommands),
      notices: [...getState().notices, ...noticeCodes.filter(Boolean).map((code) => ({ code }))],
    });
    committedText = text;
    failedCommands = [];
  }

  function finishCommit(text, state, results) {
    const refusalNotices = [...results]
      .filter(([{ isFromWidget }, errorCode]) => errorCode && !isFromWidget)
      .map(([{ command }, errorCode]) => ({ code: 'commandRefused', command, errorCode }));
    committedText = text;
    failedCommands = [];
    updateState({
      committedState: state,
      pendingCommands: excludePendingCommands([...results.keys()]),
      hasSaveFailed: false,
      notices: [...getState().notices, ...refusalNotices],
    });
  }

  /**
   * Writes the pending commands and any due return on top of the last read, and reads again after
   * a conflict. Resolves to `hasWritten` and `results`, the `errorCode` of each pending command.
   */
  async function commitPendingCommands() {
    for (let attempt = 0; attempt < MAX_COMMIT_ATTEMPTS; attempt += 1) {
      const { committedState, pendingCommands } = getState();
      const { state, errorCodes } = replayCommands(committedState, pendingCommands, clock.getNow());
      const text = serializeSnapshot(state);
      const hasChanges = text !== committedText;

      if (!hasChanges || (await sharedStore.replaceSnapshot(committedText, text))) {
        const results = new Map(
          pendingCommands.map((pending, index) => [pending, errorCodes[index]]),
        );
        finishCommit(text, state, results);
        return { hasWritten: hasChanges, results };
      }
      await readSnapshot();
    }
    throw new Error(`replaceSnapshot conflicted ${MAX_COMMIT_ATTEMPTS} times`);
  }

  /** Keeps the app's pending commands for a retry that is valid until another writer commits. */
  function markPendingCommandsAsFailed() {
    failedCommands = getState().pendingCommands.filter(({ isFromWidget }) => !isFromWidget);
  }

  return { readSnapshot, commitPendingCommands, markPendingCommandsAsFailed };
}
