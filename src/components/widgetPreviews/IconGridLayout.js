import { StyleSheet, View } from 'react-native';

import WidgetBadge from './WidgetBadge';
import WidgetCornerButton from './WidgetCornerButton';
import WidgetIcon from './WidgetIcon';
import WidgetTarget from './WidgetTarget';
import WidgetText from './WidgetText';

export default function IconGridLayout({ model: { size, body, items, buttons } }) {
  const isLarge = size === 'large';
  return (
    <>
      <View style={styles.header}>
        <WidgetText size={16} isBold>
          {body.title}
        </WidgetText>
        <WidgetBadge>{body.badge}</WidgetBadge>
      </View>
      <View style={styles.grid}>
        {items.map((item) => (
          <WidgetTarget
            key={item.command.itemId}
            element={item}
            style={isLarge ? styles.largeCell : styles.mediumCell}
          >
            <WidgetIcon icon={item.icon} size={32} tileSize={56} />
            <WidgetText
              size={isLarge ? 15 : 12}
              isBold
              lineCount={isLarge ? 2 : 1}
              style={styles.caption}
            >
              {item.caption}
            </WidgetText>
          </WidgetTarget>
        ))}
      </View>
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
    paddingLeft: 4,
    paddingRight: 34,
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingTop: 10 },
  mediumCell: {
    width: '25%',
    alignItems: 'center',
    gap: 6,
    paddingVertical: 8,
    paddingHorizontal: 2,
  },
  largeCell: {
    width: '50%',
    height: 70,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 4,
  },
  caption: { flexShrink: 1 },
});
