import { StyleSheet, View } from 'react-native';

import Button from './Button';
import Icon from './Icon';
import { usePalette } from '../hooks/usePalette';
import { RADII } from '../theme/metrics';

const VARIANT_COLORS = {
  success: { fill: 'successFill', icon: 'successText' },
  danger: { fill: 'dangerFill', icon: 'danger' },
};

/** A message (`children`) with one action, which wraps to its own line when the text is large. */
export default function Banner({ variant, iconName, actionLabel, onAction, children }) {
  const palette = usePalette();
  const { fill, icon } = VARIANT_COLORS[variant];
  return (
    <View style={[styles.banner, { backgroundColor: palette[fill] }]}>
      <View style={styles.message}>
        <Icon name={iconName} color={icon} />
        <View accessible style={styles.texts}>
          {children}
        </View>
      </View>
      <Button variant={variant} isCompact ignoresDoubleTap label={actionLabel} onPress={onAction} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 8,
    marginTop: 16,
    padding: 12,
    borderRadius: RADII.card,
  },
  message: {
    flexGrow: 1,
    flexBasis: 140,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 2,
  },
  texts: { flex: 1 },
});
