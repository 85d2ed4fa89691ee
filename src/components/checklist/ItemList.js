import { FlashList } from '@shopify/flash-list';
import { useCallback } from 'react';

import { useContentPadding } from '../../hooks/useContentPadding';
import { useMessages } from '../../hooks/useMessages';
import { useRowHandlers } from '../../hooks/useRowHandlers';
import { useRowOrder } from '../../hooks/useRowOrder';
import { CHECKLIST_MESSAGES } from '../../locales/checklistMessages';
import SectionTitle from '../SectionTitle';
import { BOTTOM_BAR_HEIGHT } from './BottomBar';
import ChecklistRow from './ChecklistRow';

// By default FlashList keeps the first visible row in view, and would follow it down to Done.
const SCROLL_ANCHORING = { disabled: true };

/** About two rows beyond the viewport. */
const DRAW_DISTANCE = 160;

const getEntryType = (entry) => (entry.titleKey ? 'section' : 'item');
const getEntryKey = (entry) => (entry.titleKey ? `section:${entry.titleKey}` : entry);

export default function ItemList({ header, footer }) {
  const messages = useMessages(CHECKLIST_MESSAGES);
  const contentPadding = useContentPadding(BOTTOM_BAR_HEIGHT);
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
    <FlashList
      data={entries}
      renderItem={renderEntry}
      keyExtractor={getEntryKey}
      getItemType={getEntryType}
      drawDistance={DRAW_DISTANCE}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      contentContainerStyle={contentPadding}
    />
  );
}
