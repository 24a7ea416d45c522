import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { Platform } from 'react-native';

// A phone without a haptic engine rejects these calls, which is nothing that its user needs to hear about.
const ignoreFailure = (): void => undefined;

export function vibrateOnTap(): void {
  if (Platform.OS !== 'web') impactAsync(ImpactFeedbackStyle.Light).catch(ignoreFailure);
}

export function vibrateOnSave(): void {
  if (Platform.OS !== 'web') notificationAsync(NotificationFeedbackType.Success).catch(ignoreFailure);
}
