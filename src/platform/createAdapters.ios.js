import { requireNativeModule } from 'expo';
import { getLinkingURL } from 'expo-linking';

import { commonAdapters } from './commonAdapters';

export function createAdapters() {
  const nativeSharedStore = requireNativeModule('SharedStore');
  return {
    ...commonAdapters,
    sharedStore: {
      readSnapshot: () => nativeSharedStore.readSnapshot(),
      replaceSnapshot: (expectedText, nextText) =>
        nativeSharedStore.replaceSnapshot(expectedText, nextText),
      subscribeToChanges(listener) {
        const subscription = nativeSharedStore.addListener('onChange', listener);
        return () => subscription.remove();
      },
    },
    reloadWidgets: () => nativeSharedStore.reloadWidgets(),
    // Unlike getInitialURL, this retains a link that arrives between launch and the first render.
    getInitialUrl: getLinkingURL,
  };
}
