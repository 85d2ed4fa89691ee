import { StyleSheet } from 'react-native';

import { usePalette } from '../../hooks/usePalette';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import AppPressable from '../AppPressable';
import Icon from '../Icon';

export default function HeaderButton({ iconName, label, onPress }) {
  const palette = usePalette();
  return (
    <AppPressable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, { backgroundColor: palette.headerButtonFill }]}
    >
      <Icon name={iconName} size={22} color="onHeader" />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: MIN_TOUCH_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
