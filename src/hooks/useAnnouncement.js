import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader say text when the component mounts and whenever text changes. */
export default function useAnnouncement(text) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
