import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Reads out each new `message`. On iOS and Android, `role="alert"` announces nothing. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
