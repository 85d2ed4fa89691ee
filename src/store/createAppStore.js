import { isSameDay } from 'date-fns/isSameDay';
import { createStore } from 'zustand/vanilla';

import { createSynchronizer } from './createSynchronizer';
import { createTaskQueue } from './createTaskQueue';
import { createUndoSlice } from './createUndoSlice';
import { createErrorLog } from './errorLog';
import { readRenderOptions } from './readRenderOptions';
import { replayCommands } from './replayCommands';
import { assertWidgetCommand } from '../core/commands';

/**
 * Creates the one store of a JavaScript runtime. Screens show `visibleState`: `pendingCommands`
 * applied to `committedState`. Both states are null until the first successful load.
 * No action rejects; a failure is logged and shows in `loadStatus` or `hasSaveFailed`.
 */
export function createAppStore(adapters) {
  const { clock } = adapters;
  const enqueueTask = createTaskQueue();
  const errorLog = createErrorLog(adapters);

  return createStore((setState, getState) => {
    function updateState(changes) {
      const { committedState, pendingCommands, renderOptions } = { ...getState(), ...changes };
      const now = clock.getNow();
      setState({
        ...changes,
        visibleState: committedState && replayCommands(committedState, pendingCommands, now).state,
        // Rows use `now` only for its day; a stable identity keeps unchanged ones from rendering.
        renderOptions: isSameDay(now, renderOptions.now)
          ? renderOptions
          : { ...renderOptions, now },
      });
    }

    const synchronizer = createSynchronizer({ adapters, errorLog, getState, updateState });

    async function readSnapshot() {
      const hasRead = await synchronizer.tryRead();
      if (hasRead) setState({ loadStatus: 'ready' });
      return hasRead;
    }

    function reportSaveFailure() {
      for (const pendingCommand of getState().pendingCommands) pendingCommand.hasFailed = true;
      setState({ hasSaveFailed: true });
    }

    async function runLoadTask() {
      if (!(await readSnapshot())) setState({ loadStatus: 'failed' });
      else if (!(await synchronizer.tryCommit())) reportSaveFailure();
    }

    async function runCommandTask(pendingCommand) {
      // An earlier task commits every command that is pending by then.
      const isPending = () => getState().pendingCommands.includes(pendingCommand);
      if (isPending() && (await readSnapshot())) await synchronizer.tryCommit();

      if (isPending() && pendingCommand.isFromWidget) {
        // A widget cannot show a pending command, so its user taps again; a retry would count twice.
        const { pendingCommands } = getState();
        updateState({
          pendingCommands: pendingCommands.filter((other) => other !== pendingCommand),
        });
      } else if (isPending()) {
        reportSaveFailure();
      }
      return pendingCommand.result;
    }

    /** A failed commit sets `hasFailed`, and a successful one replaces `result`. */
    function createPendingCommand(command, { isFromWidget }) {
      const result = { isCommitted: false, errorCode: null };
      return { command, issuedAt: clock.getNow(), isFromWidget, hasFailed: false, result };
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

      reloadWidgets: () => enqueueTask(synchronizer.reloadWidgets),

      dismissNotice: () => setState({ notices: getState().notices.slice(1) }),
    };
  });
}
