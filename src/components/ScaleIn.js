import { Animated } from 'react-native';

import { useAnimatedNumber } from '../hooks/useAnimatedNumber';

const START_SCALE = 0.4;

/** Scales `children` up each time `isVisible` becomes true. */
export default function ScaleIn({ isVisible, children }) {
  const scale = useAnimatedNumber(isVisible ? 1 : START_SCALE);
  return <Animated.View style={{ transform: [{ scale }] }}>{isVisible && children}</Animated.View>;
}
