import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

// Long enough that a screen reader is not cut off by each keystroke.
const SETTLE_MS = 700;

/** Has a screen reader say the text once it stops changing. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text) {
      const timer = setTimeout(
        () => AccessibilityInfo.announceForAccessibility(text),
        SETTLE_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [text]);
}
