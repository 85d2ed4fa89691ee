import { StyleSheet, View } from 'react-native';

import { useMessages } from '../../hooks/useMessages';
import { ITEM_FORM_MESSAGES } from '../../locales/itemFormMessages';
import Button from '../Button';
import OptionCard from '../OptionCard';

export default function OrderControls({ index, itemCount, onIndexChange }) {
  const messages = useMessages(ITEM_FORM_MESSAGES);
  return (
    <OptionCard title={messages.order} description={messages.position(index + 1, itemCount)}>
      <View style={styles.buttons}>
        <Button
          variant="tonal"
          isCompact
          iconName="arrow-up"
          aria-label={messages.moveUp}
          disabled={index <= 0}
          onPress={() => onIndexChange(index - 1)}
        />
        <Button
          variant="tonal"
          isCompact
          iconName="arrow-down"
          aria-label={messages.moveDown}
          disabled={index >= itemCount - 1}
          onPress={() => onIndexChange(index + 1)}
        />
      </View>
    </OptionCard>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: 8 },
});
