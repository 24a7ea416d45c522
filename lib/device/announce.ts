import { AccessibilityInfo, Platform } from 'react-native';

/** iOS has no live regions, so messages are spoken there. Elsewhere their live region does it. */
export function announce(message: string): void {
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
}
