import { StyleSheet, View } from 'react-native';

import AppPressable from '../AppPressable';
import { useWidgetPreview } from './useWidgetPreview';

/** The area of one model `element`: a button when it has a `command` or a `url`. */
export default function WidgetTarget({ element, isCentered, style, children }) {
  const { onCommand, onOpenUrl } = useWidgetPreview();
  const { accessibilityLabel, command, url } = element;
  const viewProps = {
    'aria-label': accessibilityLabel,
    style: [isCentered && styles.centered, style],
    children,
  };

  if (command) return <AppPressable {...viewProps} onPress={() => onCommand(command)} />;
  if (url) return <AppPressable {...viewProps} onPress={() => onOpenUrl(url)} />;
  return <View {...viewProps} accessible role="img" />;
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
});
