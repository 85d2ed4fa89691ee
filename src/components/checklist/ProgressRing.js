import { Animated, StyleSheet, View } from 'react-native';

import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { usePalette } from '../../hooks/usePalette';

const SIZE = 58;
const RADIUS = SIZE / 2;
const STROKE_WIDTH = 6;

function createRotation(animatedProgress, inputRange, outputRange) {
  const rotate = animatedProgress.interpolate({ inputRange, outputRange, extrapolate: 'clamp' });
  return { transform: [{ rotate }] };
}

/**
 * Draws `progress` (0 to 1) as an arc. Each half of the ring clips a semicircle that rotates into
 * it, so the native driver can animate the arc with transforms alone.
 */
export default function ProgressRing({ progress, children }) {
  const palette = usePalette();
  const animatedProgress = useAnimatedNumber(progress);
  const semicircle = (
    <View style={styles.half}>
      <View style={[styles.ring, { borderColor: palette.headerAccent }]} />
    </View>
  );
  const cap = progress > 0 && (
    <View style={[styles.cap, { backgroundColor: palette.headerAccent }]} />
  );

  return (
    <View style={styles.container}>
      <View style={[styles.layer, styles.ring, { borderColor: palette.headerOutline }]} />
      <View style={[styles.half, styles.rightHalf]}>
        <Animated.View
          style={[
            styles.layer,
            styles.rightLayer,
            createRotation(animatedProgress, [0, 0.5], ['0deg', '180deg']),
          ]}
        >
          {progress > 0 && semicircle}
        </Animated.View>
      </View>
      <View style={styles.half}>
        <Animated.View
          style={[styles.layer, createRotation(animatedProgress, [0.5, 1], ['180deg', '360deg'])]}
        >
          {progress > 0.5 && semicircle}
        </Animated.View>
      </View>
      {cap}
      <Animated.View
        style={[styles.layer, createRotation(animatedProgress, [0, 1], ['0deg', '360deg'])]}
      >
        {cap}
      </Animated.View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  layer: { position: 'absolute', top: 0, left: 0, width: SIZE, height: SIZE },
  rightLayer: { left: -RADIUS },
  half: { position: 'absolute', top: 0, left: 0, width: RADIUS, height: SIZE, overflow: 'hidden' },
  rightHalf: { left: RADIUS },
  ring: { width: SIZE, height: SIZE, borderRadius: RADIUS, borderWidth: STROKE_WIDTH },
  cap: {
    position: 'absolute',
    top: 0,
    left: RADIUS - STROKE_WIDTH / 2,
    width: STROKE_WIDTH,
    height: STROKE_WIDTH,
    borderRadius: STROKE_WIDTH / 2,
  },
});
