import Toast from 'react-native-toast-message';
import { WAITS } from '@/constants/limits';
import { announce } from '@/lib/device/announce';
import { reasonOf } from '@/lib/rules/text/reason';

/** A message with a `detail` stays for longer. */
export function notify(message: string, detail?: string): void {
  Toast.show({ text1: message, text2: detail, visibilityTime: detail ? WAITS.undo : WAITS.toast });
  announce(detail ? `${message}. ${detail}` : message);
}

/** A `catch` handler that tells the user what failed and why. */
export function notifyFailure(what: string): (error: unknown) => void {
  return (error) => notify(what, reasonOf(error));
}
