import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** A browser reads out whatever has the role `alert`. A phone's screen reader must be told. */
export function useAnnouncement(text: string | null | undefined): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
