import { useEffect, useRef, useState } from 'react';
import { Animated, Easing } from 'react-native';

import { useReduceMotion } from './useReduceMotion';

const DURATION_MS = 220;

/**
 * Returns an `Animated.Value` that follows `targetValue`, starting from `initialValue`.
 * With Reduce Motion it takes each value at once.
 */
export function useAnimatedNumber(targetValue, initialValue = targetValue) {
  const shouldReduceMotion = useReduceMotion();
  const [animatedValue] = useState(() => new Animated.Value(initialValue));
  const lastTargetRef = useRef(initialValue);

  useEffect(() => {
    if (lastTargetRef.current === targetValue) return;
    lastTargetRef.current = targetValue;
    if (shouldReduceMotion) {
      animatedValue.setValue(targetValue);
      return;
    }
    Animated.timing(animatedValue, {
      toValue: targetValue,
      duration: DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    }).start();
  }, [animatedValue, shouldReduceMotion, targetValue]);

  return animatedValue;
}
