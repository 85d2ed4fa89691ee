import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import { usePalette } from '../hooks/usePalette';
import { RADII } from '../theme/metrics';

export default function Badge({ iconName, label }) {
  const palette = usePalette();
  return (
    <View style={[styles.badge, { backgroundColor: palette.tonalFill }]}>
      <Icon name={iconName} size={12} color="primary" />
      <AppText variant="captionBold" color="primary">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: RADII.badge,
  },
});
