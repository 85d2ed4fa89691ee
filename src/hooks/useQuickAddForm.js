import { useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useAdapters } from './useAdapters';
import { useAppStore, useRenderOptions } from './useAppStore';
import { useMessages } from './useMessages';
import { describeRefusal } from '../core/describeRefusal';
import { createQuickAddCommand } from '../core/quickAdd';
import { QUICK_ADD_MESSAGES } from '../locales/quickAddMessages';

/** Holds the draft of quick add. `saveItem` calls `onSaved` after the commit, and saves only once. */
export function useQuickAddForm(onSaved) {
  const { createId, haptics } = useAdapters();
  const { language } = useRenderOptions();
  const messages = useMessages(QUICK_ADD_MESSAGES);
  const runWidgetCommand = useAppStore((store) => store.runWidgetCommand);
  const hasSubmittedRef = useRef(false);
  const [name, setName] = useState('');
  const [errorMessage, setErrorMessage] = useState(null);

  function changeName(text) {
    setName(text);
    setErrorMessage(null);
  }

  async function saveItem() {
    if (hasSubmittedRef.current) return;
    hasSubmittedRef.current = true;
    setErrorMessage(null);

    const command = createQuickAddCommand(createId(), name);
    const { isCommitted, errorCode } = await runWidgetCommand(command);
    if (isCommitted) {
      haptics.playSuccess();
      AccessibilityInfo.announceForAccessibility(messages.added);
      onSaved();
    } else {
      hasSubmittedRef.current = false;
      setErrorMessage(
        errorCode ? describeRefusal(errorCode, command, language) : messages.saveError,
      );
    }
  }

  return { name, errorMessage, changeName, saveItem };
}
