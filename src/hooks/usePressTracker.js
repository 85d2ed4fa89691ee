import { createContext, useContext } from 'react';

const DOUBLE_TAP_TIMEOUT_MS = 300;
const DOUBLE_TAP_DISTANCE = 32;

export const PressTrackerContext = createContext(null);

/** Records the presses of one React root, whichever control or screen they land on. */
export function createPressTracker() {
  let lastPress = null;
  return {
    /** Returns `isDoubleTap`, which is true for a press right after another at its position. */
    recordPress({ nativeEvent, timeStamp }) {
      // The time of the touch itself: a busy JavaScript thread delays only its delivery.
      const press = {
        x: nativeEvent.pageX,
        y: nativeEvent.pageY,
        time: nativeEvent.timestamp ?? timeStamp,
      };
      const isDoubleTap =
        lastPress !== null &&
        Math.abs(press.time - lastPress.time) < DOUBLE_TAP_TIMEOUT_MS &&
        Math.hypot(press.x - lastPress.x, press.y - lastPress.y) < DOUBLE_TAP_DISTANCE;
      lastPress = press;
      return { isDoubleTap };
    },
  };
}

export function usePressTracker() {
  return useContext(PressTrackerContext);
}
