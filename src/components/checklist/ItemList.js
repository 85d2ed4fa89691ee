import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo } from 'react';

import { useChecklist } from '../../hooks/useChecklist';
import { useContentPadding } from '../../hooks/useContentPadding';
import { useMessages } from '../../hooks/useMessages';
import { useRowHandlers } from '../../hooks/useRowHandlers';
import { CHECKLIST_MESSAGES } from '../../locales/checklistMessages';
import SectionTitle from '../SectionTitle';
import { BOTTOM_BAR_HEIGHT } from './BottomBar';
import ChecklistRow from './ChecklistRow';

// By default FlashList keeps the first visible row in view, and would follow it down to Done.
const SCROLL_ANCHORING = { disabled: true };

// A list entry is either a section title (a string) or an item.
const getEntryType = (entry) => (typeof entry === 'string' ? 'title' : 'item');
const getEntryKey = (entry) => (typeof entry === 'string' ? `title:${entry}` : entry.id);

function createSection(title, items) {
  return items.length > 0 ? [title, ...items] : [];
}

export default function ItemList({ acceptPress, header, footer }) {
  const messages = useMessages(CHECKLIST_MESSAGES);
  const contentPadding = useContentPadding(BOTTOM_BAR_HEIGHT);
  const rowHandlers = useRowHandlers(acceptPress);
  const { remainingItems, doneItems } = useChecklist();

  const entries = useMemo(
    () => [
      ...createSection(messages.toCheck, remainingItems),
      ...createSection(messages.done, doneItems),
    ],
    [doneItems, messages, remainingItems],
  );

  // The key remounts a recycled row, which would otherwise keep another item's open Delete button.
  const renderEntry = useCallback(
    ({ item: entry }) =>
      getEntryType(entry) === 'title' ? (
        <SectionTitle>{entry}</SectionTitle>
      ) : (
        <ChecklistRow key={entry.id} item={entry} {...rowHandlers} />
      ),
    [rowHandlers],
  );

  return (
    <FlashList
      data={entries}
      renderItem={renderEntry}
      keyExtractor={getEntryKey}
      getItemType={getEntryType}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      contentContainerStyle={contentPadding}
    />
  );
}
