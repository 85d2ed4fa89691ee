import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const StoreContext = createContext(null);

export function useAppStore(selector) {
  return useStore(useContext(StoreContext), selector);
}

/** Returns the visible value of one record kind, such as 'items'. Requires a loaded store. */
export function useRecords(kind) {
  return useAppStore((store) => store.visibleState[kind]);
}

export function useSubmitCommand() {
  return useAppStore((store) => store.submitCommand);
}

export function useRenderOptions() {
  return useAppStore((store) => store.renderOptions);
}
