import { StyleSheet, View } from 'react-native';

import WidgetPreview from './WidgetPreview';
import { WIDGET_SIZES_BY_KIND } from '../../core/widgets/widgetModel';
import { useMessages } from '../../hooks/useMessages';
import WIDGET_GALLERY_MESSAGES from '../../locales/widgetGalleryMessages.json';
import { RADII } from '../../theme/metrics';
import AppText from '../AppText';
import Wallpaper from '../illustrations/Wallpaper';

/** Draws all six widgets in each of their sizes. `buildModel` takes `(kind, size)`. */
export default function WidgetGallery({ buildModel, onCommand, onOpenUrl }) {
  const messages = useMessages(WIDGET_GALLERY_MESSAGES);
  return (
    <Wallpaper style={styles.gallery}>
      {Object.entries(WIDGET_SIZES_BY_KIND).map(([kind, sizes]) => (
        <View key={kind} role="group" aria-label={messages[kind].name} style={styles.group}>
          <AppText variant="bodyBold" color="onHeader">
            {messages[kind].name}
          </AppText>
          <AppText variant="label" color="onHeader">
            {messages[kind].description}
          </AppText>
          <View style={styles.previews}>
            {sizes.map((size) => (
              <WidgetPreview
                key={size}
                model={buildModel(kind, size)}
                onCommand={onCommand}
                onOpenUrl={onOpenUrl}
              />
            ))}
          </View>
        </View>
      ))}
    </Wallpaper>
  );
}

const styles = StyleSheet.create({
  gallery: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 24,
    paddingHorizontal: 12,
    paddingVertical: 16,
    borderRadius: RADII.card,
  },
  group: { maxWidth: '100%' },
  previews: { flexDirection: 'row', flexWrap: 'wrap', gap: 12, paddingTop: 10 },
});
