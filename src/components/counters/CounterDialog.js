import { useRef, useState } from 'react';

import { MAX_COUNTER_NAME_LENGTH } from '../../core/limits';
import { useAdapters } from '../../hooks/useAdapters';
import { useFormCommand } from '../../hooks/useFormCommand';
import { useMessages } from '../../hooks/useMessages';
import { COMMON_MESSAGES } from '../../locales/commonMessages';
import { COUNTER_MESSAGES } from '../../locales/counterMessages';
import { formatCount } from '../../utils/formatCount';
import Button from '../Button';
import Dialog from '../dialogs/Dialog';
import NameField from '../NameField';

/** Renames or deletes `counter`. Without `counter`, it adds one. */
export default function CounterDialog({ counter, onDismiss }) {
  const { createId } = useAdapters();
  const messages = useMessages(COUNTER_MESSAGES);
  const commonMessages = useMessages(COMMON_MESSAGES);
  const submitFormCommand = useFormCommand();
  const inputRef = useRef(null);

  // One id for the dialog's lifetime, so that a double tap on Save adds one counter.
  const [counterId] = useState(() => counter?.id ?? createId());
  const [draft, setDraft] = useState({ name: counter?.name ?? '', errorMessage: null });
  const [isDeletePending, setIsDeletePending] = useState(false);

  function saveCounter() {
    const type = counter ? 'renameCounter' : 'addCounter';
    const errorMessage = submitFormCommand({ type, counterId, name: draft.name });
    if (errorMessage) setDraft({ ...draft, errorMessage });
    else onDismiss();
  }

  function deleteCounter() {
    submitFormCommand({ type: 'deleteCounter', counterId });
    onDismiss();
  }

  // Both steps return the same Dialog: iOS cannot present one modal while it dismisses another.
  if (isDeletePending) {
    const cancelDelete = () => setIsDeletePending(false);
    return (
      <Dialog
        title={messages.deleteTitle(counter.name)}
        description={messages.deleteDescription(formatCount(counter.value))}
        actions={[
          { label: commonMessages.cancel, variant: 'tonal', onPress: cancelDelete },
          { label: commonMessages.delete, variant: 'danger', onPress: deleteCounter },
        ]}
        onDismiss={cancelDelete}
      />
    );
  }

  // Android shows no keyboard for `autoFocus`, which runs before the dialog's window is attached.
  return (
    <Dialog
      title={counter ? messages.renameTitle : messages.addCounter}
      actions={[
        { label: commonMessages.cancel, variant: 'tonal', onPress: onDismiss },
        { label: commonMessages.save, onPress: saveCounter },
      ]}
      onDismiss={onDismiss}
      onShow={() => inputRef.current?.focus()}
    >
      <NameField
        inputRef={inputRef}
        value={draft.name}
        placeholder={messages.namePlaceholder}
        lengthLimit={MAX_COUNTER_NAME_LENGTH}
        errorMessage={draft.errorMessage}
        onChangeText={(name) => setDraft({ name, errorMessage: null })}
        onSubmitEditing={saveCounter}
      />
      {counter && (
        <Button
          variant="tonalDanger"
          isCompact
          iconName="trash-can-outline"
          label={messages.deleteCounter}
          onPress={() => setIsDeletePending(true)}
        />
      )}
    </Dialog>
  );
}
