import { StyleSheet, View } from 'react-native';

import TileGrid from './TileGrid';
import WidgetBadge from './WidgetBadge';
import WidgetCornerButton from './WidgetCornerButton';
import WidgetIcon from './WidgetIcon';
import WidgetTarget from './WidgetTarget';
import WidgetText from './WidgetText';

export default function IconGridLayout({ model: { size, body, items, buttons } }) {
  return (
    <>
      <View style={styles.header}>
        <WidgetText size={16} isBold>
          {body.title}
        </WidgetText>
        <WidgetBadge>{body.badge}</WidgetBadge>
      </View>
      {size === 'large' ? (
        <TileGrid items={items} />
      ) : (
        <View style={styles.itemRow}>
          {items.map((item) => (
            <WidgetTarget key={item.command.itemId} element={item} isCentered style={styles.cell}>
              <WidgetIcon icon={item.icon} size={32} tileSize={56} />
              <WidgetText size={12} isBold>
                {item.caption}
              </WidgetText>
            </WidgetTarget>
          ))}
        </View>
      )}
      <WidgetCornerButton element={buttons.add} />
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    height: 24,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: 8,
    paddingLeft: 4,
    paddingRight: 34,
  },
  itemRow: { flex: 1, flexDirection: 'row' },
  cell: { flex: 1, gap: 6 },
});
