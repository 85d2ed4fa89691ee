import { useCallback } from 'react';

import { BOTTOM_BAR_HEIGHT } from './BottomBar';
import ChecklistRow from './ChecklistRow';
import { useMessages } from '../../hooks/useMessages';
import { useRowHandlers } from '../../hooks/useRowHandlers';
import { useRowOrder } from '../../hooks/useRowOrder';
import { CHECKLIST_MESSAGES } from '../../locales/checklistMessages';
import ScreenList from '../layout/ScreenList';
import SectionTitle from '../SectionTitle';

// By default FlashList keeps the first visible row in view, and would follow it down to Done.
const SCROLL_ANCHORING = { disabled: true };

const getEntryType = (entry) => (entry.titleKey ? 'section' : 'item');
const getEntryKey = (entry) => (entry.titleKey ? `section:${entry.titleKey}` : entry);

export default function ItemList({ header, footer }) {
  const messages = useMessages(CHECKLIST_MESSAGES);
  const { entries, ...orderControls } = useRowOrder();
  const rowHandlers = useRowHandlers(orderControls);

  // The key remounts a recycled row, which would otherwise keep another item's open Delete button.
  const renderEntry = useCallback(
    ({ item: entry }) =>
      entry.titleKey ? (
        <SectionTitle>{messages[entry.titleKey]}</SectionTitle>
      ) : (
        <ChecklistRow key={entry} itemId={entry} {...rowHandlers} />
      ),
    [messages, rowHandlers],
  );

  return (
    <ScreenList
      data={entries}
      renderItem={renderEntry}
      keyExtractor={getEntryKey}
      getItemType={getEntryType}
      bottomMargin={BOTTOM_BAR_HEIGHT}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
    />
  );
}
