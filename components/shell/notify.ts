import Toast from 'react-native-toast-message';
import { WAITS } from '@/constants/limits';
import { announce } from '@/lib/device/announce';
import { reasonOf } from '@/lib/rules/text/reason';

export function notify(message: string): void {
  Toast.show({ text1: message, visibilityTime: WAITS.toast });
  announce(message);
}

/** A `catch` handler that tells the user what failed and why. */
export function notifyFailure(what: string): (error: unknown) => void {
  return (error) => {
    Toast.show({ text1: what, text2: reasonOf(error), visibilityTime: WAITS.undo });
    announce(`${what}. ${reasonOf(error)}`);
  };
}
