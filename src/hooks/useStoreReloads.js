import { useContext, useEffect } from 'react';
import { AppState } from 'react-native';

import { useAdapters } from './useAdapters';
import { StoreContext } from './useAppStore';
import { getNextChangeDate } from '../core/changeDates';

/**
 * Loads `store` at launch, on foreground, after a write by another process, and at the next
 * instant that changes the screen. Reloads the widgets when the app leaves the foreground.
 */
export function useStoreReloads() {
  const store = useContext(StoreContext);
  const { sharedStore, clock } = useAdapters();
  const { loadSnapshot, reloadWidgets } = store.getState();

  useEffect(() => {
    loadSnapshot();
    return sharedStore.subscribeToChanges(loadSnapshot);
  }, [loadSnapshot, sharedStore]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') loadSnapshot();
      if (appState === 'background') reloadWidgets();
    });
    return () => subscription.remove();
  }, [loadSnapshot, reloadWidgets]);

  useEffect(() => {
    let timeoutId;
    function scheduleNextLoad({ visibleState, renderOptions }, previous) {
      // Each load replaces `renderOptions`, so a timeout that has fired is always set again.
      if (visibleState === previous.visibleState && renderOptions === previous.renderOptions) {
        return;
      }
      clearTimeout(timeoutId);
      if (!visibleState) return;
      const now = clock.getNow();
      timeoutId = setTimeout(loadSnapshot, getNextChangeDate(visibleState, now) - now);
    }
    const unsubscribe = store.subscribe(scheduleNextLoad);
    return () => {
      unsubscribe();
      clearTimeout(timeoutId);
    };
  }, [clock, loadSnapshot, store]);
}
