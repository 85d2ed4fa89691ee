import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { isChecked } from '../../core/checklist';
import { useMessages } from '../../hooks/useMessages';
import { usePalette } from '../../hooks/usePalette';
import { COMMON_MESSAGES } from '../../locales/commonMessages';
import { RADII } from '../../theme/metrics';
import AppText from '../AppText';
import Badge from '../Badge';
import Card from '../Card';
import CheckCircle from '../CheckCircle';
import ItemIcon from '../ItemIcon';

/** Below this window width, smaller sizes keep "last checked yesterday 8:05 AM" on one line. */
const REGULAR_MIN_WIDTH = 385;

/** The look of one item, without interaction. `caption` is the line under the name, or null. */
export default function ItemCard({ item, caption, style }) {
  const palette = usePalette();
  const messages = useMessages(COMMON_MESSAGES);
  const isDone = isChecked(item);
  const isNarrow = useWindowDimensions().width < REGULAR_MIN_WIDTH;
  const captionVariant = isNarrow ? 'caption' : 'label';
  return (
    <Card style={[styles.card, isNarrow && styles.narrowCard, style]}>
      <View style={styles.stripeMask}>
        <View
          style={[
            styles.stripe,
            { backgroundColor: isDone ? palette.checkedFill : palette.remainingStripe },
          ]}
        />
      </View>
      <ItemIcon item={item} size={isNarrow ? 38 : 46} />
      <View style={styles.texts}>
        <View style={styles.nameRow}>
          <AppText variant={isNarrow ? 'bodyBold' : 'heading'} style={styles.name}>
            {item.name}
          </AppText>
          {item.repeat && <Badge iconName="repeat" label={messages.repeat} />}
        </View>
        {caption && (
          <AppText
            variant={isDone ? `${captionVariant}Bold` : captionVariant}
            color={isDone ? 'successText' : 'secondaryText'}
            isTabular
          >
            {caption}
          </AppText>
        )}
      </View>
      <CheckCircle isChecked={isDone} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 12,
    paddingLeft: 20,
  },
  narrowCard: { gap: 8, paddingLeft: 14, paddingRight: 10 },
  stripeMask: { position: 'absolute', inset: 0, borderRadius: RADII.card, overflow: 'hidden' },
  stripe: { flex: 1, width: 6 },
  texts: { flex: 1, gap: 2 },
  nameRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    rowGap: 2,
  },
  name: { flexShrink: 1, maxWidth: '100%' },
});
