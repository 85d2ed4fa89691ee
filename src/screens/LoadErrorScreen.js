import Button from '../components/Button';
import IconTile from '../components/IconTile';
import AppHeader from '../components/layout/AppHeader';
import Screen from '../components/layout/Screen';
import ScreenScrollView from '../components/layout/ScreenScrollView';
import StatusMessage from '../components/StatusMessage';
import { useAppStore } from '../hooks/useAppStore';
import { useMessages } from '../hooks/useMessages';
import { STORAGE_MESSAGES } from '../locales/storageMessages';

export default function LoadErrorScreen() {
  const messages = useMessages(STORAGE_MESSAGES);
  const loadSnapshot = useAppStore((store) => store.loadSnapshot);
  return (
    <Screen header={<AppHeader />}>
      <ScreenScrollView>
        <StatusMessage
          illustration={<IconTile glyphName="alert-circle-outline" tintName="rose" size={92} />}
          title={messages.loadErrorTitle}
          description={messages.loadErrorDescription}
        >
          <Button label={messages.retry} onPress={loadSnapshot} />
        </StatusMessage>
      </ScreenScrollView>
    </Screen>
  );
}
