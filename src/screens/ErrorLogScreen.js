import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import AppText from '../components/AppText';
import Card from '../components/Card';
import IconTile from '../components/IconTile';
import Screen from '../components/layout/Screen';
import ScreenHeader from '../components/layout/ScreenHeader';
import ScreenScrollView from '../components/layout/ScreenScrollView';
import StatusMessage from '../components/StatusMessage';
import { useAppStore, useRenderOptions } from '../hooks/useAppStore';
import { useMessages } from '../hooks/useMessages';
import { ABOUT_MESSAGES } from '../locales/aboutMessages';
import { COMMON_MESSAGES } from '../locales/commonMessages';
import { formatStandaloneTime } from '../utils/formatTime';

export default function ErrorLogScreen({ navigation }) {
  const messages = useMessages(ABOUT_MESSAGES);
  const { screenTitles } = useMessages(COMMON_MESSAGES);
  const renderOptions = useRenderOptions();
  const errorLog = useAppStore((store) => store.errorLog);
  const [{ entries, readError }, setReadResult] = useState({});

  useEffect(() => {
    errorLog.readEntries().then(
      (oldestFirst) => setReadResult({ entries: oldestFirst.reverse() }),
      (error) => setReadResult({ readError: error }),
    );
  }, [errorLog]);

  return (
    <Screen header={<ScreenHeader title={screenTitles.ErrorLog} onBack={navigation.goBack} />}>
      <ScreenScrollView tabIndex={0} contentContainerStyle={styles.content}>
        {readError && (
          <StatusMessage
            illustration={<IconTile glyphName="alert-circle-outline" tintName="rose" size={92} />}
            {...messages.unreadableLog}
          />
        )}
        {entries?.length === 0 && (
          <StatusMessage
            illustration={<IconTile glyphName="check-bold" tintName="green" size={92} />}
            {...messages.emptyLog}
          />
        )}
        {entries?.map(({ loggedAt, reason, rawJson }, index) => (
          <Card key={index} style={styles.entry}>
            <AppText variant="labelBold" color="danger">
              {formatStandaloneTime(loggedAt, renderOptions)}
            </AppText>
            <AppText variant="label" selectable>
              {reason}
            </AppText>
            {Boolean(rawJson) && (
              <AppText variant="caption" color="secondaryText" selectable>
                {rawJson}
              </AppText>
            )}
          </Card>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 10, paddingTop: 16 },
  entry: { gap: 4 },
});
