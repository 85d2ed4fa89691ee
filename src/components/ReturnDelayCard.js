import { StyleSheet } from 'react-native';

import AppText from './AppText';
import Card from './Card';
import ChipGroup from './ChipGroup';
import { CHECK_EXPIRY_HOURS, getReturnDate } from '../core/cycle';
import { RETURN_DELAYS } from '../core/state';
import { useRecords, useRenderOptions, useSubmitCommand } from '../hooks/useAppStore';
import { useMessages } from '../hooks/useMessages';
import { SETTINGS_MESSAGES } from '../locales/settingsMessages';
import { formatTimePhrase } from '../utils/formatTime';

export default function ReturnDelayCard() {
  const messages = useMessages(SETTINGS_MESSAGES);
  const renderOptions = useRenderOptions();
  const submitCommand = useSubmitCommand();
  const { returnDelay } = useRecords('settings');

  const finishPhrase = formatTimePhrase(renderOptions.now, renderOptions);
  const returnPhrase = formatTimePhrase(
    getReturnDate(renderOptions.now, returnDelay),
    renderOptions,
  );
  const exampleText =
    returnDelay === 'now'
      ? messages.immediateExample
      : messages.delayExample(finishPhrase, returnPhrase);
  const describeExpiry = returnDelay === 'nextDay' ? messages.nextDayExpiry : messages.expiry;

  return (
    <Card style={styles.card}>
      <ChipGroup
        groupLabel={messages.returnDelay}
        values={RETURN_DELAYS}
        labels={messages.returnDelays}
        selectedValue={returnDelay}
        onSelect={(value) =>
          submitCommand({ type: 'updateSettings', changes: { returnDelay: value } })
        }
      />
      <AppText variant="label" color="secondaryText">
        {`${exampleText} ${describeExpiry(CHECK_EXPIRY_HOURS)}`}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
});
