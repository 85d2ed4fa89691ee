import { StyleSheet } from 'react-native';

import AppPressable from './AppPressable';
import AppText from './AppText';
import Icon from './Icon';
import { usePalette } from '../hooks/usePalette';
import { MIN_TOUCH_SIZE, RADII } from '../theme/metrics';

const VARIANT_COLORS = {
  primary: { fill: 'primary', border: 'primary', content: 'onPrimary' },
  tonal: { fill: 'tonalFill', border: 'tonalFill', content: 'primary' },
  outlined: { fill: 'card', border: 'border', content: 'secondaryText' },
  success: { fill: 'card', border: 'card', content: 'successText' },
  danger: { fill: 'danger', border: 'danger', content: 'onDanger' },
  tonalDanger: { fill: 'dangerFill', border: 'dangerFill', content: 'danger' },
};

/** A button without `label` needs an `aria-label`. */
export default function Button({
  label,
  iconName,
  variant = 'primary',
  isCompact,
  style,
  ...pressableProps
}) {
  const palette = usePalette();
  const { fill, border, content } = VARIANT_COLORS[variant];
  return (
    <AppPressable
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: palette[fill], borderColor: palette[border] },
        style,
      ]}
      {...pressableProps}
    >
      {iconName && <Icon name={iconName} size={label ? 20 : 24} color={content} />}
      {label && (
        <AppText
          variant={isCompact ? 'labelBold' : 'bodyBold'}
          color={content}
          isCentered
          style={styles.label}
        >
          {label}
        </AppText>
      )}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderWidth: 1,
    borderRadius: RADII.card,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 14 },
  label: { flexShrink: 1 },
});
