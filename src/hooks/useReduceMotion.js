import { createContext, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

export const ReduceMotionContext = createContext(false);

/** Subscribes to the system setting. Only the provider calls this, so rows add no listeners. */
export function useSystemReduceMotion() {
  const [shouldReduceMotion, setShouldReduceMotion] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setShouldReduceMotion);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setShouldReduceMotion,
    );
    return () => subscription.remove();
  }, []);
  return shouldReduceMotion;
}

export function useReduceMotion() {
  return useContext(ReduceMotionContext);
}
