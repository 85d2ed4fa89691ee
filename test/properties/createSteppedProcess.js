import { createAppStore } from '../../src/store/createAppStore';

/**
 * Returns an app `store` over `adapters` whose native calls advance only through `advanceCall`.
 * A call takes two steps, its effect and then its reply, so that another writer or a kill can come
 * between them. To kill the process, stop advancing it.
 *
 * `onEffect(methodName, result, pendingCommands)` receives the commands that were pending when the
 * call was made.
 */
export function createSteppedProcess(adapters, onEffect) {
  const waitingSteps = [];
  const waitForStep = () => new Promise((resolve) => waitingSteps.push(resolve));

  function wrapMethods(target, methodNames) {
    const wrapMethod =
      (methodName) =>
      async (...parameters) => {
        const { pendingCommands } = store.getState();
        const { shouldFail } = await waitForStep();
        if (shouldFail) throw new Error(`Simulated ${methodName} failure`);
        const result = await target[methodName](...parameters);
        onEffect(methodName, result, pendingCommands);
        await waitForStep();
        return result;
      };
    return Object.fromEntries(methodNames.map((name) => [name, wrapMethod(name)]));
  }

  const store = createAppStore({
    ...adapters,
    ...wrapMethods(adapters, ['reloadWidgets']),
    sharedStore: wrapMethods(adapters.sharedStore, ['readSnapshot', 'replaceSnapshot']),
    keyValueStorage: {
      ...adapters.keyValueStorage,
      ...wrapMethods(adapters.keyValueStorage, ['multiGet', 'multiSet']),
    },
  });

  return {
    store,
    isBusy: () => waitingSteps.length > 0,
    advanceCall: ({ shouldFail }) => waitingSteps.shift()?.({ shouldFail }),
  };
}
