import { createSteppedProcess } from './createSteppedProcess';
import { createFakeAdapters } from '../fakes/createFakeAdapters';
import { buildAddCommand, buildDate } from '../support/builders';
import { commitFromExtension, waitUntilIdle } from '../support/storage';

/** Drives the app and the widgets over `state`, and tracks which taps reached the snapshot. */
export function createWriterSimulation(state, recordEvent) {
  const adapters = createFakeAdapters({ state });
  const committedTaps = new Set();
  const widgetReplies = [];
  let appTaps;
  let appProcess;

  function launchApp() {
    appTaps = [];
    appProcess = createSteppedProcess(adapters, (methodName, result, pendingCommands) => {
      if (methodName !== 'replaceSnapshot') return;
      if (result) pendingCommands.forEach(({ command }) => committedTaps.add(command));
      else recordEvent('conflict');
    });
    appProcess.store.getState().loadSnapshot();
  }

  function createTap({ type, itemId }) {
    return type === 'addItem'
      ? buildAddCommand(adapters.createId())
      : { type, itemId, counterId: 'water' };
  }

  const getState = () => appProcess.store.getState();
  const actions = {
    advanceCall: (step) => appProcess.advanceCall(step),
    load: () => getState().loadSnapshot(),
    kill() {
      const isUnacknowledged = ({ command }) => committedTaps.has(command);
      if (getState().pendingCommands.length > 0) {
        recordEvent(
          getState().pendingCommands.some(isUnacknowledged) ? 'killAfterWrite' : 'killBeforeWrite',
        );
      }
      launchApp();
    },
    // More than an hour after the first taps, and before their checks expire.
    suspend() {
      adapters.clock.now = buildDate('10:00');
    },
    tapInApp(step) {
      if (getState().visibleState === null) return;
      const tap = createTap(step);
      appTaps.push(tap);
      getState().submitCommand(tap);
    },
    async tapAndroidWidget(step) {
      const tap = createTap(step);
      widgetReplies.push({ tap, ...(await getState().runWidgetCommand(tap)) });
    },
    tapIosWidget(step) {
      const tap = createTap(step);
      commitFromExtension(adapters, tap);
      committedTaps.add(tap);
    },
  };

  async function runStep(step) {
    actions[step.action](step);
    await waitUntilIdle();
  }

  async function finishCalls() {
    while (appProcess.isBusy()) await runStep({ action: 'advanceCall', shouldFail: false });
  }

  // A repeated check needs no write of its own.
  function isSaved(tap) {
    const isSameCheck = ({ type, itemId }) => type === 'checkItem' && itemId === tap.itemId;
    return tap.type === 'checkItem' ? [...committedTaps].some(isSameCheck) : committedTaps.has(tap);
  }

  function hasDroppedAppTap() {
    const pendingTaps = getState().pendingCommands.map(({ command }) => command);
    return appTaps.some((tap) => !isSaved(tap) && !pendingTaps.includes(tap));
  }

  launchApp();
  return {
    adapters,
    committedTaps,
    widgetReplies,
    getState,
    isSaved,
    hasDroppedAppTap,
    runStep,
    finishCalls,
  };
}
