import { useMemo, useState } from 'react';

import ConfirmDialog from '../components/dialogs/ConfirmDialog';
import HistoryRow from '../components/HistoryRow';
import IconTile from '../components/IconTile';
import HeaderButton from '../components/layout/HeaderButton';
import Screen from '../components/layout/Screen';
import ScreenHeader from '../components/layout/ScreenHeader';
import ScreenList from '../components/layout/ScreenList';
import ScreenScrollView from '../components/layout/ScreenScrollView';
import SectionTitle from '../components/SectionTitle';
import StatusMessage from '../components/StatusMessage';
import { groupHistoryByDay } from '../core/history';
import { HISTORY_RETENTION_DAYS } from '../core/limits';
import { useRecords, useRenderOptions, useSubmitCommand } from '../hooks/useAppStore';
import { useMessages } from '../hooks/useMessages';
import { COMMON_MESSAGES } from '../locales/commonMessages';
import { HISTORY_MESSAGES } from '../locales/historyMessages';
import { formatDayHeading } from '../utils/formatTime';

function buildRows(history, renderOptions) {
  return groupHistoryByDay(history, renderOptions.now).flatMap(({ day, entries }) => [
    { heading: formatDayHeading(day, renderOptions) },
    ...entries.map((entry, index) => ({
      entry,
      isFirst: index === 0,
      isLast: index === entries.length - 1,
    })),
  ]);
}

function renderHistoryRow({ item: row }) {
  return row.heading ? <SectionTitle>{row.heading}</SectionTitle> : <HistoryRow {...row} />;
}

export default function HistoryScreen({ navigation }) {
  const messages = useMessages(HISTORY_MESSAGES);
  const { screenTitles } = useMessages(COMMON_MESSAGES);
  const submitCommand = useSubmitCommand();
  const renderOptions = useRenderOptions();
  const history = useRecords('history');
  const rows = useMemo(() => buildRows(history, renderOptions), [history, renderOptions]);
  const [isClearPending, setIsClearPending] = useState(false);

  const header = (
    <ScreenHeader title={screenTitles.History} onBack={navigation.goBack}>
      {rows.length > 0 && (
        <HeaderButton
          iconName="trash-can-outline"
          label={messages.clearHistory}
          onPress={() => setIsClearPending(true)}
        />
      )}
    </ScreenHeader>
  );

  return (
    <Screen header={header}>
      {rows.length > 0 ? (
        <ScreenList
          data={rows}
          renderItem={renderHistoryRow}
          getItemType={(row) => (row.heading ? 'heading' : 'entry')}
          tabIndex={0}
        />
      ) : (
        <ScreenScrollView>
          <StatusMessage
            illustration={<IconTile glyphName="history" tintName="blue" size={92} />}
            title={messages.emptyTitle}
            description={messages.emptyDescription(HISTORY_RETENTION_DAYS)}
          />
        </ScreenScrollView>
      )}
      {isClearPending && (
        <ConfirmDialog
          {...messages.clearDialog}
          onConfirm={() => submitCommand({ type: 'clearHistory' })}
          onDismiss={() => setIsClearPending(false)}
        />
      )}
    </Screen>
  );
}
