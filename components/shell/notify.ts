import Toast from 'react-native-toast-message';
import { WAITS } from '@/constants/limits';
import { announce } from '@/lib/device/announce';
import { reasonOf } from '@/lib/rules/text/plain';

export type ToastAction = { label: string; run: () => void };

export function notify(message: string, action?: ToastAction): void {
  Toast.show({ text1: message, props: { action }, visibilityTime: action ? WAITS.undo : WAITS.toast });
  announce(message);
}

/** A `catch` handler that tells the user what failed and why. */
export function notifyFailure(what: string): (error: unknown) => void {
  return (error) => {
    Toast.show({ text1: what, text2: reasonOf(error), props: {}, visibilityTime: WAITS.undo });
    announce(`${what}. ${reasonOf(error)}`);
  };
}
