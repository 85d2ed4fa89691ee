import { Pressable, StyleSheet } from 'react-native';

import { usePressTracker } from '../hooks/usePressTracker';

/**
 * A `Pressable` that shows its pressed and disabled states. Set `ignoresDoubleTap` on a control
 * that changes the checklist: the first tap of a double tap may have moved it under the finger.
 */
export default function AppPressable({
  role = 'button',
  disabled,
  ignoresDoubleTap,
  onPress,
  style,
  ...pressableProps
}) {
  const pressTracker = usePressTracker();

  function forwardPress(event) {
    const { isDoubleTap } = pressTracker.recordPress(event);
    if (!(isDoubleTap && ignoresDoubleTap)) onPress?.();
  }

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={forwardPress}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
