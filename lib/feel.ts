import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { Platform } from 'react-native';

// A phone without a haptic engine rejects these calls, which is nothing that its user needs to hear about.
const unfelt = (): void => undefined;

export function feelTap(): void {
  if (Platform.OS !== 'web') impactAsync(ImpactFeedbackStyle.Light).catch(unfelt);
}

export function feelSaved(): void {
  if (Platform.OS !== 'web') notificationAsync(NotificationFeedbackType.Success).catch(unfelt);
}
