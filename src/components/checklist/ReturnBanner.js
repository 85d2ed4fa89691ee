import { useRecords, useRenderOptions, useSubmitCommand } from '../../hooks/useAppStore';
import { useMessages } from '../../hooks/useMessages';
import { CHECKLIST_MESSAGES } from '../../locales/checklistMessages';
import { formatTimePhrase } from '../../utils/formatTime';
import AppText from '../AppText';
import Banner from '../Banner';

/** Shown when no item remains. */
export default function ReturnBanner() {
  const messages = useMessages(CHECKLIST_MESSAGES);
  const renderOptions = useRenderOptions();
  const submitCommand = useSubmitCommand();
  const { returnAt } = useRecords('cycle');

  return (
    <Banner
      variant="success"
      iconName="clock-outline"
      actionLabel={messages.checkAgain}
      onAction={() => submitCommand({ type: 'restartCycle' })}
    >
      <AppText variant="label">{returnAt ? messages.returnSubject : messages.leavingAgain}</AppText>
      {returnAt && (
        <AppText variant="labelBold">
          {messages.returnTime(formatTimePhrase(returnAt, renderOptions))}
        </AppText>
      )}
    </Banner>
  );
}
