import { useEffect, useState } from 'react';

import BottomBar from '../components/checklist/BottomBar';
import ChecklistHeader from '../components/checklist/ChecklistHeader';
import EmptyChecklist from '../components/checklist/EmptyChecklist';
import FloatingAddButton from '../components/checklist/FloatingAddButton';
import ItemList from '../components/checklist/ItemList';
import ReturnBanner from '../components/checklist/ReturnBanner';
import StarterItems from '../components/checklist/StarterItems';
import Screen from '../components/layout/Screen';
import { isChecked } from '../core/checklist';
import { useAppStore } from '../hooks/useAppStore';
import { useMessages } from '../hooks/useMessages';
import { useTimeZoneRestart } from '../hooks/useTimeZoneRestart';
import { CHECKLIST_MESSAGES } from '../locales/checklistMessages';

export default function ChecklistScreen({ navigation }) {
  const messages = useMessages(CHECKLIST_MESSAGES);
  const hasItems = useAppStore(({ visibleState }) => visibleState.items.length > 0);
  const isAllChecked = useAppStore(({ visibleState }) => visibleState.items.every(isChecked));
  useTimeZoneRestart();

  // The other starter items stay offered until the user leaves this screen.
  const [hasAddedStarter, setHasAddedStarter] = useState(false);
  useEffect(() => navigation.addListener('blur', () => setHasAddedStarter(false)), [navigation]);

  function openAddScreen() {
    navigation.navigate('AddItem', { repeat: true });
  }

  function renderStarterItems(title) {
    return <StarterItems title={title} onItemAdded={() => setHasAddedStarter(true)} />;
  }

  return (
    <Screen header={<ChecklistHeader />}>
      {hasItems ? (
        <ItemList
          header={isAllChecked ? <ReturnBanner /> : null}
          footer={hasAddedStarter ? renderStarterItems(messages.addMore) : null}
        />
      ) : (
        <EmptyChecklist onAdd={openAddScreen} footer={renderStarterItems(messages.orStartWith)} />
      )}
      <BottomBar>{hasItems && <FloatingAddButton onPress={openAddScreen} />}</BottomBar>
    </Screen>
  );
}
