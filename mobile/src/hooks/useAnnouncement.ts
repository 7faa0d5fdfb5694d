import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useIsScreenFocused } from './useIsScreenFocused';

/** Has a screen reader say `message` when it comes into view. A role alone announces nothing on a phone. */
export function useAnnouncement(message: string | undefined): void {
  const isFocused = useIsScreenFocused();
  useEffect(() => {
    if (message && isFocused) AccessibilityInfo.announceForAccessibility(message);
  }, [message, isFocused]);
}
