import type { ReactNode, Ref } from 'react';
import type { ScrollView, ScrollViewProps, ViewProps } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { KeyboardProvider } from 'react-native-keyboard-controller/src/animated';
import KeyboardAvoidingView from 'react-native-keyboard-controller/src/components/KeyboardAvoidingView';
import KeyboardAwareScrollView from 'react-native-keyboard-controller/src/components/KeyboardAwareScrollView';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export type FormScrollProps = ScrollViewProps & { ref?: Ref<ScrollView> };

/** Room under the caret for a field's error, its suggestions and the sheet's footer. */
const CLEARANCE = 150;

/** A scroll view that keeps the caret above the keyboard, in long texts too. */
export function FormScroll({ ref, ...props }: FormScrollProps) {
  return (
    <KeyboardAwareScrollView
      {...props}
      ref={ref as Ref<KeyboardAwareScrollViewRef>}
      bottomOffset={CLEARANCE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}

/** A full-screen view whose content ends above the keyboard. The keyboard takes the place of the home bar's margin. */
export function AboveKeyboard(props: ViewProps) {
  return <KeyboardAvoidingView {...props} behavior="padding" keyboardVerticalOffset={-useSafeAreaInsets().bottom} />;
}

export function KeyboardWatcher({ children }: { children: ReactNode }) {
  return <KeyboardProvider>{children}</KeyboardProvider>;
}
