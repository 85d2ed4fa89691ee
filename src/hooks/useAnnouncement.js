import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Announces `message` to a screen reader each time it changes to a text. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
