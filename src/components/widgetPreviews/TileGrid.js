import { StyleSheet, View } from 'react-native';

import WidgetIcon from './WidgetIcon';
import WidgetTarget from './WidgetTarget';
import WidgetText from './WidgetText';
import { useAppColorScheme } from '../../hooks/usePalette';
import { RADII } from '../../theme/metrics';

/** The items of the large widget, as tinted tiles that grow to fill it. */
export default function TileGrid({ items }) {
  const colorScheme = useAppColorScheme();
  const columnCount = items.length <= 3 ? 1 : 2;
  const rowCount = Math.ceil(items.length / columnCount);
  const cellSize = { width: `${100 / columnCount}%`, height: `${100 / rowCount}%` };
  const isTall = rowCount <= 2;

  return (
    <View style={styles.grid}>
      {items.map((item) => (
        <WidgetTarget key={item.command.itemId} element={item} style={[styles.cell, cellSize]}>
          <View
            style={[
              styles.tile,
              isTall ? styles.tallTile : styles.shortTile,
              { backgroundColor: item.icon.fillColor[colorScheme] },
            ]}
          >
            <WidgetIcon icon={item.icon} size={isTall ? 52 : 30} isTinted />
            <WidgetText
              size={isTall ? 17 : 14}
              isBold
              isCentered={isTall}
              lineCount={2}
              style={styles.caption}
            >
              {item.caption}
            </WidgetText>
          </View>
        </WidgetTarget>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
  cell: { flexGrow: 1, padding: 4 },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 12,
    borderRadius: RADII.summaryCard,
  },
  tallTile: { justifyContent: 'center' },
  shortTile: { flexDirection: 'row' },
  caption: { flexShrink: 1, maxWidth: '100%' },
});
