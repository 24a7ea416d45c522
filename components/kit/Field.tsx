import { createContext, type ReactNode, type Ref, useContext } from 'react';
import { Platform, StyleSheet, Text, TextInput, type TextInputProps, type TextStyle, View } from 'react-native';
import { color, corner, size, space } from '@/constants/theme';
import { type } from '@/constants/typeScale';

type FieldProps = {
  label: string;
  /** Shown beside the label: the day that was understood, or a count. */
  aside?: string;
  error?: string;
  ref?: Ref<View>;
  children: ReactNode;
};

/** A form's label, control and error, in that order. */
export function Field({ label, aside, error, ref, children }: FieldProps) {
  return (
    <View ref={ref} collapsable={false} testID={`field-${label}`} style={styles.field}>
      <View style={styles.heading}>
        <Text style={type.label}>{label}</Text>
        {Boolean(aside) && <Text style={type.meta}>{aside}</Text>}
      </View>
      {children}
      {error && (
        <Text role="alert" accessibilityLiveRegion="polite" style={[type.caption, styles.error]}>
          {error}
        </Text>
      )}
    </View>
  );
}

/** True while a form is being saved, when its inputs take no typing. */
export const Saving = createContext(false);

type InputProps = TextInputProps & { label: string; invalid?: boolean; ref?: Ref<TextInput> };

export function Input({ label, invalid, style, ...props }: InputProps) {
  return (
    <TextInput
      aria-label={label}
      aria-invalid={invalid}
      placeholderTextColor={color.muted}
      autoComplete="off"
      readOnly={useContext(Saving)}
      {...props}
      style={[type.body, inputSurface, props.multiline && styles.long, invalid && styles.invalid, style]}
    />
  );
}

/** The look of an input, also for controls that open something in place of taking text. */
export const inputSurface = {
  minHeight: size.input,
  paddingHorizontal: 14,
  paddingVertical: space.md,
  borderRadius: corner.lg,
  borderWidth: 1,
  borderColor: color.outline,
  backgroundColor: color.well,
} as const;

/** Phones grow a text box with its text. Browsers have to be told to. */
const growing = (Platform.OS === 'web' ? { fieldSizing: 'content' } : {}) as TextStyle;

const styles = StyleSheet.create({
  field: { gap: space.sm },
  heading: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.sm },
  error: { color: color.danger },
  long: { minHeight: 92, textAlignVertical: 'top', ...growing },
  invalid: { borderColor: color.danger },
});
