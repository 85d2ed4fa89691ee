import { StyleSheet, View } from 'react-native';

import { FontScalingContext } from '../../hooks/useFontScaling';

const CANVAS_WIDTH = 300;
const CANVAS_HEIGHT = 340;

/** Scales `children`, which are laid out on a 300 × 340 canvas, down to fit `height`. */
export default function IllustrationCanvas({ height, children }) {
  const scale = Math.min(1, height / CANVAS_HEIGHT);
  return (
    <View style={[styles.centered, { height }]}>
      <View style={[styles.centered, styles.canvas, { transform: [{ scale }] }]}>
        <FontScalingContext value={false}>{children}</FontScalingContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  canvas: { width: CANVAS_WIDTH, height: CANVAS_HEIGHT },
});
