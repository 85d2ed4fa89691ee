import { StyleSheet } from 'react-native';

import WidgetIcon from './WidgetIcon';
import WidgetTarget from './WidgetTarget';
import WidgetText from './WidgetText';

/** One full-height column of a rectangular lock-screen widget. */
export default function WidgetSlot({ element, iconSize = 22, isNarrow }) {
  if (!element) return null;
  return (
    <WidgetTarget element={element} isCentered style={isNarrow ? styles.narrowSlot : styles.slot}>
      <WidgetIcon icon={element.icon} size={iconSize} />
      <WidgetText size={9}>{element.caption}</WidgetText>
    </WidgetTarget>
  );
}

const styles = StyleSheet.create({
  narrowSlot: { width: 33 },
  slot: { flex: 1, gap: 2 },
});
