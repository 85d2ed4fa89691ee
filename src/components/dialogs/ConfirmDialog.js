import Dialog from './Dialog';
import { useMessages } from '../../hooks/useMessages';
import { COMMON_MESSAGES } from '../../locales/commonMessages';

/** Asks before a destructive action. `onDismiss` runs after either answer. */
export default function ConfirmDialog({
  title,
  description,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onDismiss,
}) {
  const messages = useMessages(COMMON_MESSAGES);

  function handleConfirm() {
    onDismiss();
    onConfirm();
  }

  const actions = [
    { label: cancelLabel ?? messages.cancel, variant: 'tonal', onPress: onDismiss },
    { label: confirmLabel, variant: 'danger', onPress: handleConfirm },
  ];
  return <Dialog title={title} description={description} actions={actions} onDismiss={onDismiss} />;
}
