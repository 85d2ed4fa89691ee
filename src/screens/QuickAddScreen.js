import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '../components/AppText';
import Button from '../components/Button';
import ConfirmDialog from '../components/dialogs/ConfirmDialog';
import DraftItemIcon from '../components/DraftItemIcon';
import FormScreen from '../components/layout/FormScreen';
import ScreenHeader from '../components/layout/ScreenHeader';
import ScreenScrollView from '../components/layout/ScreenScrollView';
import NameField from '../components/NameField';
import { MAX_ITEM_NAME_LENGTH } from '../core/limits';
import { useFieldVisibility } from '../hooks/useFieldVisibility';
import { useHardwareBack } from '../hooks/useHardwareBack';
import { useMessages } from '../hooks/useMessages';
import { useQuickAddForm } from '../hooks/useQuickAddForm';
import { COMMON_MESSAGES } from '../locales/commonMessages';
import { ITEM_FORM_MESSAGES } from '../locales/itemFormMessages';
import { QUICK_ADD_MESSAGES } from '../locales/quickAddMessages';
import { STATUS_MESSAGES } from '../locales/statusMessages';

/** Shows over the lock screen, so it reads no record. */
export default function QuickAddScreen({ onClose }) {
  const messages = useMessages(QUICK_ADD_MESSAGES);
  const { save } = useMessages(COMMON_MESSAGES);
  const { addItem } = useMessages(STATUS_MESSAGES);
  const { discardDialog } = useMessages(ITEM_FORM_MESSAGES);
  const { scrollViewRef, inputRef, onScrollViewLayout, onFieldLayout } = useFieldVisibility();
  const { name, errorMessage, changeName, saveItem } = useQuickAddForm(onClose);
  const [isDiscardPending, setIsDiscardPending] = useState(false);

  function requestClose() {
    if (name.trim() === '') onClose();
    else setIsDiscardPending(true);
  }

  useHardwareBack(requestClose);
  useEffect(() => {
    if (errorMessage) inputRef.current.focus();
  }, [errorMessage, inputRef]);

  return (
    <FormScreen
      header={<ScreenHeader title={addItem} onClose={requestClose} />}
      footer={<Button label={save} onPress={saveItem} />}
    >
      <ScreenScrollView
        ref={scrollViewRef}
        onLayout={onScrollViewLayout}
        contentContainerStyle={styles.fields}
      >
        <View style={styles.icon}>
          <DraftItemIcon name={name} size={84} />
        </View>
        <NameField
          inputRef={inputRef}
          autoFocus
          value={name}
          placeholder={messages.namePlaceholder}
          lengthLimit={MAX_ITEM_NAME_LENGTH}
          errorMessage={errorMessage}
          // The menu would paste the owner's clipboard, and open other apps, on a locked phone.
          contextMenuHidden
          onChangeText={changeName}
          onSubmitEditing={saveItem}
          onLayout={onFieldLayout}
        />
        <AppText variant="label" color="secondaryText" style={styles.hint}>
          {messages.hint}
        </AppText>
      </ScreenScrollView>
      {isDiscardPending && (
        <ConfirmDialog
          {...discardDialog}
          onConfirm={onClose}
          onDismiss={() => setIsDiscardPending(false)}
        />
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 12, paddingTop: 24, paddingBottom: 12 },
  icon: { alignItems: 'center' },
  hint: { paddingHorizontal: 4 },
});
