import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

// A phone without a haptic engine rejects these calls, which is nothing that its user needs to hear about.
const ignoreFailure = (): void => undefined;

// On Android an "impact" is a 50 ms buzz. Its own feedback is a click, and follows the user's setting.
export function vibrateOnTap(): void {
  if (Platform.OS === 'ios') impactAsync(ImpactFeedbackStyle.Light).catch(ignoreFailure);
  if (Platform.OS === 'android') performAndroidHapticsAsync(AndroidHaptics.Virtual_Key).catch(ignoreFailure);
}

export function vibrateOnSave(): void {
  if (Platform.OS === 'ios') notificationAsync(NotificationFeedbackType.Success).catch(ignoreFailure);
  if (Platform.OS === 'android') performAndroidHapticsAsync(AndroidHaptics.Confirm).catch(ignoreFailure);
}
