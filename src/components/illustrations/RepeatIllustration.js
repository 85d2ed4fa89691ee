import { StyleSheet, View } from 'react-native';

import Bubble from './Bubble';
import { createGalleryState } from '../../core/widgets/galleryState';
import { useRenderOptions } from '../../hooks/useAppStore';
import { useMessages } from '../../hooks/useMessages';
import { usePalette } from '../../hooks/usePalette';
import { ITEM_FORM_MESSAGES } from '../../locales/itemFormMessages';
import ItemCard from '../checklist/ItemCard';

export default function RepeatIllustration() {
  const messages = useMessages(ITEM_FORM_MESSAGES);
  const { items } = createGalleryState(useRenderOptions());
  const cardStyle = [styles.card, { borderColor: usePalette().card }];
  return (
    <View aria-hidden style={styles.examples}>
      <View style={styles.repeatingExample}>
        <ItemCard item={items[1]} style={cardStyle} />
        <Bubble iconName="repeat" text={messages.repeatOn} isHighlighted style={styles.bubble} />
      </View>
      <View style={styles.oneTimeExample}>
        <ItemCard item={items.find((item) => !item.repeat)} style={cardStyle} />
        <Bubble
          iconName="check-bold"
          text={messages.repeatOff}
          isHighlighted
          style={styles.bubble}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  examples: { alignSelf: 'stretch', gap: 40 },
  repeatingExample: { transform: [{ rotate: '-2deg' }] },
  oneTimeExample: { transform: [{ rotate: '2deg' }] },
  card: { borderWidth: 2 },
  bubble: { alignSelf: 'center', marginTop: -8, paddingVertical: 8 },
});
