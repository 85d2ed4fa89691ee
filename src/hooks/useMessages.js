import { useAppStore } from './useAppStore';

/** Returns the messages of `messageTable` (`{ en, ko }`) in the device's language. */
export function useMessages(messageTable) {
  return messageTable[useAppStore((store) => store.renderOptions.language)];
}
