import { StyleSheet } from 'react-native';

import WidgetIcon from './WidgetIcon';
import WidgetTarget from './WidgetTarget';
import WidgetText from './WidgetText';

/** One full-height column of a rectangular lock-screen widget. */
export default function WidgetSlot({ element, iconSize = 22 }) {
  if (!element) return null;
  return (
    <WidgetTarget element={element} isCentered style={styles.slot}>
      <WidgetIcon icon={element.icon} size={iconSize} />
      <WidgetText size={9}>{element.caption}</WidgetText>
    </WidgetTarget>
  );
}

const styles = StyleSheet.create({
  slot: { flex: 1, gap: 2 },
});
