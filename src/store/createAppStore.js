import { isSameDay } from 'date-fns/isSameDay';
import { createStore } from 'zustand/vanilla';

import { createSynchronizer } from './createSynchronizer';
import { createTaskQueue } from './createTaskQueue';
import { createUndoSlice } from './createUndoSlice';
import { createErrorLog } from './errorLog';
import { readRenderOptions } from './readRenderOptions';
import { saveRecords } from './recordStorage';
import { replayCommands } from './replayCommands';
import { assertWidgetCommand } from '../core/commands';

/**
 * Creates the one store of a JavaScript runtime. Screens show `visibleState`: `pendingCommands`
 * applied to `committedState`. Both states are null until the first successful load.
 * No action rejects; a failure is logged and shows in `loadStatus` or `hasSaveFailed`.
 */
export function createAppStore(adapters) {
  const { clock, keyValueStorage } = adapters;
  const enqueueTask = createTaskQueue();
  const errorLog = createErrorLog(adapters);
  const errorCodeByCommittedCommand = new WeakMap();

  return createStore((setState, getState) => {
    function updateState(changes) {
      const { committedState, pendingCommands, renderOptions } = { ...getState(), ...changes };
      const now = clock.getNow();
      setState({
        ...changes,
        visibleState: committedState && replayCommands(committedState, pendingCommands, now).state,
        // Screens use `now` only for its day; a stable identity keeps unchanged rows from rendering.
        renderOptions: isSameDay(now, renderOptions.now)
          ? renderOptions
          : { ...renderOptions, now },
      });
    }

    const synchronizer = createSynchronizer({ adapters, errorLog, getState, updateState });

    /** Resolves to whether `operation` succeeded, and logs its error otherwise. */
    async function tryOperation(operationName, operation) {
      try {
        await operation();
        return true;
      } catch (error) {
        await errorLog.logFailure(operationName, error);
        return false;
      }
    }

    async function reloadWidgets() {
      const { committedState } = getState();
      if (!committedState) return;
      await tryOperation('reloadWidgets', () => adapters.reloadWidgets(committedState));
    }

    async function readSnapshot() {
      const hasRead = await tryOperation('readSnapshot', synchronizer.readSnapshot);
      if (hasRead) setState({ loadStatus: 'ready' });
      return hasRead;
    }

    async function commitPendingCommands() {
      const { hasWritten, results } = await synchronizer.commitPendingCommands();
      results.forEach((errorCode, pending) => errorCodeByCommittedCommand.set(pending, errorCode));
      await tryOperation('saveRecords', () =>
        saveRecords(keyValueStorage, getState().committedState),
      );
      if (hasWritten || results.size > 0) await reloadWidgets();
    }

    function reportSaveFailure() {
      synchronizer.markPendingCommandsAsFailed();
      setState({ hasSaveFailed: true });
    }

    async function runLoadTask() {
      if (!(await readSnapshot())) {
        setState({ loadStatus: 'failed' });
      } else if (!(await tryOperation('commit', commitPendingCommands))) {
        reportSaveFailure();
      }
    }

    async function runCommandTask(pendingCommand) {
      const isPending = () => getState().pendingCommands.includes(pendingCommand);
      if (isPending() && (await readSnapshot()))
        await tryOperation('commit', commitPendingCommands);

      if (isPending() && pendingCommand.isFromWidget) {
        // A widget cannot show a pending command, so its user taps again; a retry would count twice.
        const { pendingCommands } = getState();
        updateState({
          pendingCommands: pendingCommands.filter((other) => other !== pendingCommand),
        });
      } else if (isPending()) {
        reportSaveFailure();
      }
      const errorCode = errorCodeByCommittedCommand.get(pendingCommand);
      return { isCommitted: errorCode === null, errorCode: errorCode ?? null };
    }

    function createPendingCommand(command, { isFromWidget }) {
      return { command, issuedAt: clock.getNow(), isFromWidget };
    }

    function enqueueCommand(pendingCommand) {
      updateState({ pendingCommands: [...getState().pendingCommands, pendingCommand] });
      return enqueueTask(() => runCommandTask(pendingCommand));
    }

    return {
      loadStatus: 'loading',
      committedState: null,
      pendingCommands: [],
      visibleState: null,
      renderOptions: readRenderOptions(adapters),
      hasSaveFailed: false,
      /** What the user has yet to be told, oldest first: `{ code, command?, errorCode? }`. */
      notices: [],
      errorLog,
      ...createUndoSlice(setState, getState),

      /** Reads the snapshot, applies a due return and retries the pending commands. */
      loadSnapshot() {
        updateState({ renderOptions: readRenderOptions(adapters) });
        return enqueueTask(runLoadTask);
      },

      /**
       * For screens, after a load. Shows `command` at once and commits it in the background.
       * Returns the `errorCode` of a refusal, or null.
       */
      submitCommand(command) {
        const pendingCommand = createPendingCommand(command, { isFromWidget: false });
        const { errorCodes } = replayCommands(
          getState().visibleState,
          [pendingCommand],
          pendingCommand.issuedAt,
        );
        if (errorCodes[0] === null) enqueueCommand(pendingCommand);
        return errorCodes[0];
      },

      /**
       * For widget tasks and quick add; needs no earlier load. Resolves to
       * `{ isCommitted, errorCode }` once the widgets are reloaded.
       */
      runWidgetCommand(command) {
        assertWidgetCommand(command);
        return enqueueCommand(createPendingCommand(command, { isFromWidget: true }));
      },

      reloadWidgets: () => enqueueTask(reloadWidgets),

      dismissNotice: () => setState({ notices: getState().notices.slice(1) }),
    };
  });
}
