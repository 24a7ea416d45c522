import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { inputSurface } from '@/components/kit/Field';
import { color, space } from '@/constants/theme';
import { type } from '@/constants/typeScale';

/** A text box that fills its sheet and scrolls by itself, so the system keeps the caret in view. */
export function PageInput(props: TextInputProps & { ref?: Ref<TextInput> }) {
  return (
    <TextInput
      aria-label="Text"
      multiline
      autoComplete="off"
      placeholderTextColor={color.muted}
      {...props}
      style={[type.reading, inputSurface, styles.page]}
    />
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, marginHorizontal: space.lg, marginBottom: space.sm, textAlignVertical: 'top' },
});
