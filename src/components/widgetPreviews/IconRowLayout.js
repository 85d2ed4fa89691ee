import { StyleSheet, View } from 'react-native';

import WidgetSlot from './WidgetSlot';

export default function IconRowLayout({ model: { items, buttons } }) {
  return (
    <View style={styles.row}>
      {items.map((item) => (
        <WidgetSlot key={item.command.itemId} element={item} iconSize={27} />
      ))}
      <WidgetSlot element={buttons.page} isNarrow />
      <WidgetSlot element={buttons.add} isNarrow />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', paddingLeft: 4 },
});
