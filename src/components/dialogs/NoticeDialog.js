import Dialog from './Dialog';
import { describeRefusal } from '../../core/describeRefusal';
import { useAppStore, useRenderOptions } from '../../hooks/useAppStore';
import { useMessages } from '../../hooks/useMessages';
import { STORAGE_MESSAGES } from '../../locales/storageMessages';

/** Tells the user about repaired data and about changes that could not be applied. */
export default function NoticeDialog() {
  const messages = useMessages(STORAGE_MESSAGES);
  const { language } = useRenderOptions();
  const notice = useAppStore((store) => store.notices[0]);
  const dismissNotice = useAppStore((store) => store.dismissNotice);

  if (!notice) return null;
  const texts =
    notice.code === 'commandRefused'
      ? {
          title: messages.refusedTitle(notice.command.name),
          description: describeRefusal(notice.errorCode, notice.command, language),
        }
      : messages.notices[notice.code];
  return (
    <Dialog
      {...texts}
      actions={[{ label: messages.ok, onPress: dismissNotice }]}
      onDismiss={dismissNotice}
    />
  );
}
