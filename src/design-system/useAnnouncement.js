import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a phone's screen reader speak a message. Browsers go by an element's `role` instead. */
export function announce(message) {
  AccessibilityInfo.announceForAccessibilityWithOptions?.(message, { queue: true });
}

export default function useAnnouncement(message) {
  useEffect(() => announce(message), [message]);
}
