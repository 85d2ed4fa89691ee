import { StyleSheet, View } from 'react-native';

import { usePalette } from '../../hooks/usePalette';
import { RADII } from '../../theme/metrics';
import AppText from '../AppText';
import Icon from '../Icon';

/** A piece of system UI on an illustrated phone. `isHighlighted` marks the one to look at. */
export default function Bubble({ iconName, text, isHighlighted, style }) {
  const palette = usePalette();
  const color = isHighlighted ? 'onCheckedFill' : 'onHeader';
  const backgroundColor = isHighlighted ? palette.headerAccent : palette.lockWidgetFill;
  return (
    <View style={[styles.bubble, { backgroundColor }, style]}>
      <Icon name={iconName} size={20} color={color} />
      {text && (
        <AppText variant="labelBold" color={color} style={styles.text}>
          {text}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    padding: 12,
    borderRadius: RADII.summaryCard,
  },
  text: { flexShrink: 1 },
});
