import { StyleSheet, View } from 'react-native';

import Chip from './Chip';

/** A single choice among `values`. `labels` maps each value to its text. */
export default function ChipGroup({ groupLabel, values, labels, selectedValue, onSelect }) {
  return (
    <View role="radiogroup" aria-label={groupLabel} style={styles.group}>
      {values.map((value) => (
        <Chip
          key={value}
          role="radio"
          aria-checked={value === selectedValue}
          isSelected={value === selectedValue}
          label={labels[value]}
          onPress={() => onSelect(value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
