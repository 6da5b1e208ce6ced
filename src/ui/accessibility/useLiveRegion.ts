import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/**
 * Returns the props of the view that shows `message`, so that a screen reader reads each change.
 * iOS has no live regions and gets an announcement instead.
 */
export function useLiveRegion(message: string | null): { 'aria-live': 'polite' } {
  useEffect(() => {
    if (Platform.OS !== 'ios' || message === null) return;
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return { 'aria-live': 'polite' };
}
