import { useCallback, useRef } from 'react';

const DOUBLE_TAP_TIMEOUT_MS = 300;
const DOUBLE_TAP_DISTANCE = 32;

/**
 * Returns `acceptPress(event)`, which is false for the second press of a double tap. It would
 * retract the check, or land on whatever the first press moved under the finger.
 */
export function useDoubleTapGuard() {
  const lastPressRef = useRef(null);

  return useCallback(({ nativeEvent, timeStamp }) => {
    // The time of the touch itself: a busy JavaScript thread delays only its delivery.
    const press = {
      x: nativeEvent.pageX,
      y: nativeEvent.pageY,
      time: nativeEvent.timestamp ?? timeStamp,
    };
    const lastPress = lastPressRef.current;
    const isDoubleTap =
      lastPress !== null &&
      press.time - lastPress.time < DOUBLE_TAP_TIMEOUT_MS &&
      Math.hypot(press.x - lastPress.x, press.y - lastPress.y) < DOUBLE_TAP_DISTANCE;
    if (!isDoubleTap) lastPressRef.current = press;
    return !isDoubleTap;
  }, []);
}
