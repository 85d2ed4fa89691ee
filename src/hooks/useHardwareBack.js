import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/**
 * Handles Android Back in a root without a navigator. `BackHandler` is shared by all activities,
 * so the navigator of the app in the background would otherwise consume the event.
 */
export function useHardwareBack(onBack) {
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
