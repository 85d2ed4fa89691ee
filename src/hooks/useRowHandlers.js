import { useNavigation } from '@react-navigation/native';
import { useMemo, useRef } from 'react';

import { useItemCommand } from './useItemCommand';
import { isChecked } from '../core/checklist';

/** Returns the callback props of every `ChecklistRow`. They are stable, so rows stay memoized. */
export function useRowHandlers({ freezeOrder, unfreezeOrder, hasJustReordered }) {
  const navigation = useNavigation();
  const submitItemCommand = useItemCommand();
  const lastSwipedRowRef = useRef(null);

  return useMemo(
    () => ({
      onToggle(item) {
        if (hasJustReordered()) return;
        freezeOrder();
        const result = submitItemCommand(isChecked(item) ? 'uncheckItem' : 'checkItem', item.id);
        if (result?.hasCompletedCycle) unfreezeOrder();
      },
      onEdit(itemId) {
        navigation.navigate('EditItem', { itemId });
      },
      onDelete(itemId) {
        unfreezeOrder();
        submitItemCommand('deleteItem', itemId);
      },
      /** Closes the previously swiped row, so that at most one Delete button shows. */
      onSwipeStart(swipeableRef) {
        const previousSwipeableRef = lastSwipedRowRef.current;
        if (previousSwipeableRef !== swipeableRef) previousSwipeableRef?.current?.close();
        lastSwipedRowRef.current = swipeableRef;
      },
    }),
    [freezeOrder, hasJustReordered, navigation, submitItemCommand, unfreezeOrder],
  );
}
