import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';

import AppText from '../components/AppText';
import Button from '../components/Button';
import CounterCard from '../components/counters/CounterCard';
import CounterDialog from '../components/counters/CounterDialog';
import ParkingCard from '../components/counters/ParkingCard';
import ConfirmDialog from '../components/dialogs/ConfirmDialog';
import Screen from '../components/layout/Screen';
import ScreenHeader from '../components/layout/ScreenHeader';
import ScreenList from '../components/layout/ScreenList';
import SectionTitle from '../components/SectionTitle';
import { useRecords, useSubmitCommand } from '../hooks/useAppStore';
import { useMessages } from '../hooks/useMessages';
import { COMMON_MESSAGES } from '../locales/commonMessages';
import { COUNTER_MESSAGES } from '../locales/counterMessages';
import { STATUS_MESSAGES } from '../locales/statusMessages';
import { formatCount } from '../utils/formatCount';

export default function CountersScreen({ navigation }) {
  const messages = useMessages(COUNTER_MESSAGES);
  const { parking } = useMessages(STATUS_MESSAGES);
  const { screenTitles } = useMessages(COMMON_MESSAGES);
  const submitCommand = useSubmitCommand();
  const counters = useRecords('counters');
  const [dialog, setDialog] = useState(null);
  const dismissDialog = () => setDialog(null);

  const renderCounter = useCallback(
    ({ item }) => <CounterCard counter={item} onOpenDialog={setDialog} />,
    [],
  );

  const listHeader = (
    <>
      <SectionTitle>{parking}</SectionTitle>
      <ParkingCard />
      <SectionTitle>{messages.counters}</SectionTitle>
      {counters.length === 0 && (
        <AppText variant="label" color="secondaryText" style={styles.emptyText}>
          {messages.emptyDescription}
        </AppText>
      )}
    </>
  );

  return (
    <Screen header={<ScreenHeader title={screenTitles.Counters} onBack={navigation.goBack} />}>
      <ScreenList
        data={counters}
        renderItem={renderCounter}
        keyExtractor={(counter) => counter.id}
        ListHeaderComponent={listHeader}
        ListFooterComponent={
          <Button
            variant="tonal"
            iconName="plus"
            label={messages.addCounter}
            onPress={() => setDialog({ type: 'edit' })}
          />
        }
      />
      {dialog?.type === 'edit' && (
        <CounterDialog counter={dialog.counter} onDismiss={dismissDialog} />
      )}
      {dialog?.type === 'reset' && (
        <ConfirmDialog
          title={messages.resetTitle(dialog.counter.name)}
          description={messages.resetDescription(formatCount(dialog.counter.value))}
          confirmLabel={messages.reset}
          onConfirm={() => submitCommand({ type: 'resetCounter', counterId: dialog.counter.id })}
          onDismiss={dismissDialog}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  emptyText: { paddingHorizontal: 4, paddingBottom: 12 },
});
