import { useRef, useState } from 'react';

import { MAX_COUNTER_NAME_LENGTH } from '../../core/limits';
import { useFormCommand } from '../../hooks/useFormCommand';
import { useMessages } from '../../hooks/useMessages';
import { COMMON_MESSAGES } from '../../locales/commonMessages';
import { COUNTER_MESSAGES } from '../../locales/counterMessages';
import Dialog from '../dialogs/Dialog';
import NameField from '../NameField';

/** Asks for a name and submits it as the `name` of `command`. */
export default function CounterNameDialog({
  title,
  command,
  initialName = '',
  onDismiss,
  children,
}) {
  const messages = useMessages(COMMON_MESSAGES);
  const { namePlaceholder } = useMessages(COUNTER_MESSAGES);
  const submitFormCommand = useFormCommand();
  const inputRef = useRef(null);
  const [draft, setDraft] = useState({ name: initialName, errorMessage: null });

  function handleSave() {
    const errorMessage = submitFormCommand({ ...command, name: draft.name });
    if (errorMessage) setDraft({ ...draft, errorMessage });
    else onDismiss();
  }

  const actions = [
    { label: messages.cancel, variant: 'tonal', onPress: onDismiss },
    { label: messages.save, onPress: handleSave },
  ];

  // Android shows no keyboard for `autoFocus`, which runs before the dialog's window is attached.
  return (
    <Dialog
      title={title}
      actions={actions}
      onDismiss={onDismiss}
      onShow={() => inputRef.current?.focus()}
    >
      <NameField
        inputRef={inputRef}
        value={draft.name}
        placeholder={namePlaceholder}
        lengthLimit={MAX_COUNTER_NAME_LENGTH}
        errorMessage={draft.errorMessage}
        onChangeText={(name) => setDraft({ name, errorMessage: null })}
        onSubmitEditing={handleSave}
      />
      {children}
    </Dialog>
  );
}
