import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has the screen reader say `message`. Unless queued, it would interrupt VoiceOver's last one. */
export function announceMessage(message: string): void {
  if (Platform.OS === 'ios') {
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  } else {
    AccessibilityInfo.announceForAccessibility(message);
  }
}

/** Announces `message` whenever it changes on the focused screen. iOS has no live regions. */
export function useAnnouncement(message: string | null | undefined): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (message && isFocused) announceMessage(message);
  }, [message, isFocused]);
}
