import { StyleSheet } from 'react-native';

import WidgetIcon from './WidgetIcon';
import WidgetTarget from './WidgetTarget';

/** The small round button in the top right corner of a home-screen widget. */
export default function WidgetCornerButton({ element }) {
  if (!element) return null;
  return (
    <WidgetTarget element={element} isCentered style={styles.button}>
      <WidgetIcon icon={element.icon} size={18} tileSize={24} isRound />
    </WidgetTarget>
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', top: 2, right: 4, width: 44, height: 44 },
});
