import { StyleSheet } from 'react-native';

import { useMessages } from '../../hooks/useMessages';
import { usePalette } from '../../hooks/usePalette';
import { STATUS_MESSAGES } from '../../locales/statusMessages';
import AppPressable from '../AppPressable';
import Icon from '../Icon';

export default function FloatingAddButton({ onPress }) {
  const palette = usePalette();
  const { addItem } = useMessages(STATUS_MESSAGES);
  const colors = {
    backgroundColor: palette.primary,
    boxShadow: `0 6px 14px ${palette.floatingShadow}`,
  };
  return (
    <AppPressable aria-label={addItem} onPress={onPress} style={[styles.button, colors]}>
      <Icon name="plus" size={30} color="onPrimary" />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: 60,
    height: 60,
    borderRadius: 30,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
