import { getRemainingItems } from './checklist';

const LOCK_PAGE_SIZE = 3;

function wrapIndex(index, length) {
  return index < length ? index : 0;
}

/** Returns the page of `remainingItems` that the lock checklist shows. */
export function getLockPage(remainingItems, { lockPage }) {
  const pageCount = Math.ceil(remainingItems.length / LOCK_PAGE_SIZE);
  const pageIndex = wrapIndex(lockPage, pageCount);
  const startIndex = pageIndex * LOCK_PAGE_SIZE;
  const pageItems = remainingItems.slice(startIndex, startIndex + LOCK_PAGE_SIZE);
  return { pageItems, pageIndex, pageCount };
}

/** Returns the index in `remainingItems` of the item that the Next check widget shows. */
export function getNextItemIndex(remainingItems, { nextIndex }) {
  return wrapIndex(nextIndex, remainingItems.length);
}

export function advanceLockPage(state) {
  const { pageIndex, pageCount } = getLockPage(getRemainingItems(state.items), state.widgetPage);
  const lockPage = wrapIndex(pageIndex + 1, pageCount);
  return { ...state, widgetPage: { ...state.widgetPage, lockPage } };
}

export function advanceNextIndex(state) {
  const remainingItems = getRemainingItems(state.items);
  const currentIndex = getNextItemIndex(remainingItems, state.widgetPage);
  const nextIndex = wrapIndex(currentIndex + 1, remainingItems.length);
  return { ...state, widgetPage: { ...state.widgetPage, nextIndex } };
}
