import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import ItemIcon from './ItemIcon';
import { useRenderOptions } from '../hooks/useAppStore';
import { usePalette } from '../hooks/usePalette';
import { RADII } from '../theme/metrics';
import { formatClockTime } from '../utils/formatTime';

/** One history entry. The rows of a day join into one card. */
export default function HistoryRow({ entry, isFirst, isLast }) {
  const palette = usePalette();
  const renderOptions = useRenderOptions();
  const colors = { backgroundColor: palette.card, borderColor: palette.border };
  return (
    <View
      accessible
      style={[styles.cardSlice, isFirst && styles.first, isLast && styles.last, colors]}
    >
      <View style={[styles.row, !isFirst && styles.separated, colors]}>
        <ItemIcon item={entry} size={34} />
        <View style={styles.texts}>
          <AppText style={styles.name}>{entry.name}</AppText>
          <AppText variant="bodyBold" color="successText" isTabular>
            {formatClockTime(entry.checkedAt, renderOptions)}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cardSlice: { paddingHorizontal: 16, borderLeftWidth: 1, borderRightWidth: 1 },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 9 },
  separated: { borderTopWidth: 1 },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    alignItems: 'baseline',
    columnGap: 12,
  },
  name: { maxWidth: '100%' },
});
