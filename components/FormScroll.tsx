import type { ReactNode, Ref } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { KeyboardProvider } from 'react-native-keyboard-controller/src/animated';
import KeyboardAwareScrollView from 'react-native-keyboard-controller/src/components/KeyboardAwareScrollView';

export type FormScrollProps = ScrollViewProps & { ref?: Ref<ScrollView> };

/** Room under the caret for a field's error and suggestions. */
const CLEARANCE = 96;

/** A scroll view that keeps the caret above the keyboard, in long texts too. */
export function FormScroll({ ref, ...props }: FormScrollProps) {
  return (
    <KeyboardAwareScrollView
      {...props}
      ref={ref as Ref<KeyboardAwareScrollViewRef>}
      bottomOffset={CLEARANCE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
    />
  );
}

export function KeyboardWatcher({ children }: { children: ReactNode }) {
  return <KeyboardProvider>{children}</KeyboardProvider>;
}
