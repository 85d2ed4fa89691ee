import { StyleSheet, View } from 'react-native';

import AppPressable from './AppPressable';
import AppText from './AppText';
import Card from './Card';
import Icon from './Icon';
import { usePalette } from '../hooks/usePalette';

/** A card of navigation rows. `entries` is a list of `{ iconName, label, value?, onPress }`. */
export default function MenuCard({ entries }) {
  const palette = usePalette();
  return (
    <Card style={styles.card}>
      {entries.map(({ iconName, label, value, onPress }, index) => (
        <AppPressable
          key={label}
          onPress={onPress}
          style={[styles.row, index > 0 && styles.separated, { borderColor: palette.border }]}
        >
          <Icon name={iconName} size={22} color="primary" />
          <View style={styles.texts}>
            <AppText style={styles.label}>{label}</AppText>
            {value && (
              <AppText variant="label" color="secondaryText">
                {value}
              </AppText>
            )}
          </View>
          <Icon name="chevron-right" size={20} color="secondaryText" />
        </AppPressable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
  row: { minHeight: 50, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 8 },
  separated: { borderTopWidth: 1 },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  label: { flexShrink: 1 },
});
