import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_ITEM_NAME_LENGTH } from '../../core/limits';
import { useFieldVisibility } from '../../hooks/useFieldVisibility';
import { useFormExit } from '../../hooks/useFormExit';
import { useMessages } from '../../hooks/useMessages';
import { COMMON_MESSAGES } from '../../locales/commonMessages';
import { ITEM_FORM_MESSAGES } from '../../locales/itemFormMessages';
import Button from '../Button';
import ConfirmDialog from '../dialogs/ConfirmDialog';
import DraftItemIcon from '../DraftItemIcon';
import FormScreen from '../layout/FormScreen';
import ScreenHeader from '../layout/ScreenHeader';
import ScreenScrollView from '../layout/ScreenScrollView';
import NameField from '../NameField';
import RepeatSwitch from './RepeatSwitch';

/**
 * The form of Add and Edit. `initialValues` is `{ name, repeat, manualIconKey }`.
 * `onSave(values)` returns an error message, or null after saving. `children` are further fields,
 * and `hasOtherChanges` tells whether they were edited.
 */
export default function ItemForm({
  title,
  initialValues,
  hasOtherChanges = false,
  onSave,
  onDelete,
  children,
}) {
  const navigation = useNavigation();
  const route = useRoute();
  const messages = useMessages(ITEM_FORM_MESSAGES);
  const commonMessages = useMessages(COMMON_MESSAGES);
  const { scrollViewRef, inputRef, onScrollViewLayout, onFieldLayout } = useFieldVisibility();

  const [name, setName] = useState(initialValues.name);
  const [repeat, setRepeat] = useState(initialValues.repeat);
  const [errorMessage, setErrorMessage] = useState(null);
  // The icon picker returns its choice as a route parameter; null means Auto.
  const { manualIconKey = initialValues.manualIconKey } = route.params ?? {};

  const values = { name, repeat, manualIconKey };
  const hasChanges = Object.keys(values).some((key) => values[key] !== initialValues[key]);
  const formExit = useFormExit(hasChanges || hasOtherChanges);

  function handleNameChange(text) {
    setName(text);
    setErrorMessage(null);
  }

  function submitDraft() {
    formExit.submitAndExit(() => {
      const saveErrorMessage = onSave(values);
      setErrorMessage(saveErrorMessage);
      if (saveErrorMessage) inputRef.current.focus();
      return saveErrorMessage === null;
    });
  }

  function submitDeletion() {
    formExit.submitAndExit(() => {
      onDelete();
      return true;
    });
  }

  function openIconPicker() {
    navigation.navigate('IconPicker', { returnRouteName: route.name, name, manualIconKey });
  }

  return (
    <FormScreen
      header={<ScreenHeader title={title} onClose={navigation.goBack} />}
      footer={<Button label={commonMessages.save} onPress={submitDraft} />}
    >
      <ScreenScrollView
        ref={scrollViewRef}
        onLayout={onScrollViewLayout}
        contentContainerStyle={styles.fields}
      >
        <View style={styles.iconField}>
          <DraftItemIcon name={name} manualIconKey={manualIconKey} size={84} />
          <Button variant="tonal" isCompact label={messages.chooseIcon} onPress={openIconPicker} />
        </View>
        <NameField
          inputRef={inputRef}
          autoFocus={initialValues.name === ''}
          value={name}
          placeholder={messages.namePlaceholder}
          lengthLimit={MAX_ITEM_NAME_LENGTH}
          errorMessage={errorMessage}
          onChangeText={handleNameChange}
          onSubmitEditing={submitDraft}
          onLayout={onFieldLayout}
        />
        <RepeatSwitch value={repeat} onChange={setRepeat} />
        {children}
        {onDelete && (
          <Button
            variant="tonalDanger"
            iconName="trash-can-outline"
            label={commonMessages.delete}
            onPress={submitDeletion}
          />
        )}
      </ScreenScrollView>
      {formExit.isDiscardPending && (
        <ConfirmDialog
          {...messages.discardDialog}
          onConfirm={formExit.confirmDiscard}
          onDismiss={formExit.dismissDiscard}
        />
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 12, paddingTop: 20, paddingBottom: 12 },
  iconField: { alignItems: 'center', gap: 10 },
});
