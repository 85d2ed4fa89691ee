import { Animated, StyleSheet, View } from 'react-native';

import Icon from './Icon';
import { useAnimatedNumber } from '../hooks/useAnimatedNumber';
import { usePalette } from '../hooks/usePalette';

const SIZE = 28;
const START_SCALE = 0.5;

export default function CheckCircle({ isChecked }) {
  const palette = usePalette();
  const scale = useAnimatedNumber(isChecked ? 1 : START_SCALE);

  if (!isChecked)
    return <View style={[styles.circle, styles.unchecked, { borderColor: palette.outline }]} />;
  return (
    <Animated.View
      style={[styles.circle, { backgroundColor: palette.checkedFill, transform: [{ scale }] }]}
    >
      <Icon name="check-bold" size={17} color="onCheckedFill" />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: SIZE,
    height: SIZE,
    borderRadius: SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  unchecked: { borderWidth: 2 },
});
