import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useContext } from 'react';
import { AppState } from 'react-native';

import { useAdapters } from './useAdapters';
import { StoreContext } from './useAppStore';

/**
 * Restarts the app for a new time zone when it returns to the foreground on the calling screen.
 * That screen must hold no draft, and a pending command prevents the restart, so nothing is lost.
 */
export function useTimeZoneRestart() {
  const store = useContext(StoreContext);
  const { restartIfTimeZoneChanged } = useAdapters();

  useFocusEffect(
    useCallback(() => {
      const subscription = AppState.addEventListener('change', (appState) => {
        const hasPendingCommands = store.getState().pendingCommands.length > 0;
        if (appState === 'active' && !hasPendingCommands) restartIfTimeZoneChanged();
      });
      return () => subscription.remove();
    }, [restartIfTimeZoneChanged, store]),
  );
}
