import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a phone's screen reader speak a message as it appears. Browsers go by `role` instead. */
export default function useAnnouncement(message) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibilityWithOptions?.(message, { queue: true });
  }, [message]);
}
