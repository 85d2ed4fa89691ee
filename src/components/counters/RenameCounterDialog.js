import { useState } from 'react';

import CounterNameDialog from './CounterNameDialog';
import { useSubmitCommand } from '../../hooks/useAppStore';
import { useMessages } from '../../hooks/useMessages';
import { COMMON_MESSAGES } from '../../locales/commonMessages';
import { COUNTER_MESSAGES } from '../../locales/counterMessages';
import { formatCount } from '../../utils/formatCount';
import Button from '../Button';
import ConfirmDialog from '../dialogs/ConfirmDialog';

export default function RenameCounterDialog({ counter, onDismiss }) {
  const messages = useMessages(COUNTER_MESSAGES);
  const commonMessages = useMessages(COMMON_MESSAGES);
  const submitCommand = useSubmitCommand();
  const [isDeletePending, setIsDeletePending] = useState(false);

  function deleteCounter() {
    submitCommand({ type: 'deleteCounter', counterId: counter.id });
    onDismiss();
  }

  return (
    <CounterNameDialog
      title={messages.renameTitle}
      command={{ type: 'renameCounter', counterId: counter.id }}
      initialName={counter.name}
      onDismiss={onDismiss}
    >
      <Button
        variant="tonalDanger"
        isCompact
        iconName="trash-can-outline"
        label={messages.deleteCounter}
        onPress={() => setIsDeletePending(true)}
      />
      {isDeletePending && (
        <ConfirmDialog
          title={messages.deleteTitle(counter.name)}
          description={messages.deleteDescription(formatCount(counter.value))}
          confirmLabel={commonMessages.delete}
          onConfirm={deleteCounter}
          onDismiss={() => setIsDeletePending(false)}
        />
      )}
    </CounterNameDialog>
  );
}
