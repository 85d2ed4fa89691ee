import { useCallback } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useAdapters } from './useAdapters';
import { useAppStore } from './useAppStore';
import { useMessages } from './useMessages';
import { CHECKLIST_MESSAGES } from '../locales/checklistMessages';
import { STATUS_MESSAGES } from '../locales/statusMessages';
import { joinLabels } from '../utils/joinLabels';

/**
 * Returns `submitItemCommand(type, itemId)` for 'checkItem', 'uncheckItem' and 'deleteItem'. It
 * plays the haptic, announces the result and returns that of `submitUndoableCommand`.
 */
export function useItemCommand() {
  const { haptics } = useAdapters();
  const messages = useMessages(CHECKLIST_MESSAGES);
  const { allChecked } = useMessages(STATUS_MESSAGES);
  const submitUndoableCommand = useAppStore((store) => store.submitUndoableCommand);

  return useCallback(
    (type, itemId) => {
      const result = submitUndoableCommand({ type, itemId });
      if (!result) return null;

      if (result.hasCompletedCycle) haptics.playSuccess();
      else haptics.playTap();
      const progress = result.hasCompletedCycle ? allChecked : messages.left(result.remainingCount);
      AccessibilityInfo.announceForAccessibility(
        joinLabels(messages.results[type](result.itemName), progress),
      );
      return result;
    },
    [allChecked, haptics, messages, submitUndoableCommand],
  );
}
