import { StyleSheet, View } from 'react-native';

import { checkItem } from '../../core/checks';
import { describeCheckTime } from '../../core/describeCheckTime';
import { createGalleryState } from '../../core/widgets/galleryState';
import { useRenderOptions } from '../../hooks/useAppStore';
import { usePalette } from '../../hooks/usePalette';
import ItemCard from '../checklist/ItemCard';

const CARD_ROTATIONS = ['-3deg', '2deg', '-1.5deg'];

export default function ChecklistIllustration() {
  const palette = usePalette();
  const renderOptions = useRenderOptions();
  const galleryState = createGalleryState(renderOptions);
  const { items } = checkItem(
    galleryState,
    { itemId: galleryState.items[0].id },
    renderOptions.now,
  );
  return (
    <View aria-hidden style={styles.cards}>
      {CARD_ROTATIONS.map((rotate, index) => (
        <ItemCard
          key={rotate}
          item={{ ...items[index], repeat: false }}
          caption={describeCheckTime(items[index], renderOptions)}
          style={[styles.card, { borderColor: palette.card, transform: [{ rotate }] }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 2 },
  cards: { alignSelf: 'stretch', gap: 20 },
});
