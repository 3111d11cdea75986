import { AccessibilityInfo, Platform } from 'react-native';

const ANNOUNCE_METHOD =
  Platform.OS === 'ios' ? 'announceForAccessibilityWithOptions' : 'announceForAccessibility';

/** Returns a list that receives every later screen reader announcement. */
export function recordAnnouncements() {
  const messages: string[] = [];
  jest.mocked(AccessibilityInfo[ANNOUNCE_METHOD]).mockImplementation((message: string) => {
    messages.push(message);
  });
  return messages;
}
