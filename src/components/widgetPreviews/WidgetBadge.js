import { StyleSheet, View } from 'react-native';

import { useWidgetPreview } from './useWidgetPreview';
import WidgetText from './WidgetText';
import { RADII } from '../../theme/metrics';

export default function WidgetBadge({ children }) {
  const { colors } = useWidgetPreview();
  if (!children) return null;
  return (
    <View style={[styles.badge, { backgroundColor: colors.accentFill }]}>
      <WidgetText size={12} isBold color="accent">
        {children}
      </WidgetText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 8, paddingVertical: 3, borderRadius: RADII.badge },
});
