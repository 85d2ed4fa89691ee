import { StyleSheet, View } from 'react-native';

import { useAdapters } from '../../hooks/useAdapters';
import { useRecords, useSubmitCommand } from '../../hooks/useAppStore';
import { useMessages } from '../../hooks/useMessages';
import { CHECKLIST_MESSAGES } from '../../locales/checklistMessages';
import { STARTER_MESSAGES } from '../../locales/starterMessages';
import AppText from '../AppText';
import Chip from '../Chip';
import DraftItemIcon from '../DraftItemIcon';

/** One-tap suggestions for the starter items that the checklist does not have yet. */
export default function StarterItems({ title, onItemAdded }) {
  const { createId, haptics } = useAdapters();
  const messages = useMessages(CHECKLIST_MESSAGES);
  const { itemNames } = useMessages(STARTER_MESSAGES);
  const items = useRecords('items');
  const submitCommand = useSubmitCommand();
  const offeredNames = itemNames.filter((name) => !items.some((item) => item.name === name));

  function addStarterItem(name) {
    submitCommand({ type: 'addItem', itemId: createId(), name, repeat: true, manualIconKey: null });
    haptics.playTap();
    onItemAdded();
  }

  if (offeredNames.length === 0) return null;
  return (
    <View style={styles.container}>
      <AppText role="heading" variant="labelBold" color="secondaryText" isCentered>
        {title}
      </AppText>
      <View style={styles.chips}>
        {offeredNames.map((name) => (
          <Chip
            key={name}
            label={name}
            aria-label={messages.addStarterLabel(name)}
            icon={<DraftItemIcon name={name} size={28} />}
            ignoresDoubleTap
            onPress={() => addStarterItem(name)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 8, paddingTop: 16 },
  chips: {
    maxWidth: 320,
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 8,
  },
});
