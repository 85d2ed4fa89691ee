import { StyleSheet } from 'react-native';

import AppPressable from './AppPressable';
import AppText from './AppText';
import { usePalette } from '../hooks/usePalette';
import { MIN_TOUCH_SIZE, RADII } from '../theme/metrics';

export default function Chip({ label, icon, isSelected, ...pressableProps }) {
  const palette = usePalette();
  const colors = isSelected
    ? { backgroundColor: palette.primary, borderColor: palette.primary }
    : { backgroundColor: palette.card, borderColor: palette.border };
  return (
    <AppPressable style={[styles.chip, icon && styles.withIcon, colors]} {...pressableProps}>
      {icon}
      <AppText variant="labelBold" color={isSelected ? 'onPrimary' : 'text'} style={styles.label}>
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 4,
    borderWidth: 1,
    borderRadius: RADII.pill,
  },
  withIcon: { paddingLeft: 8 },
  label: { flexShrink: 1 },
});
