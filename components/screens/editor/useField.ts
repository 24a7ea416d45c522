import { createContext, type RefCallback, useContext } from 'react';
import { type Control, useController } from 'react-hook-form';
import type { View } from 'react-native';
import type { TripForm } from '@/lib/rules/trips/form';
import type { TripFields } from '@/lib/rules/trips/schema';

export type EditorContext = {
  control: Control<TripForm, unknown, TripFields>;
  /** Each field's view, so that a blocked save can scroll to its first error. */
  anchors: Map<keyof TripForm, View | null>;
  /** The form as it is now, for work that outlasts a render. */
  values: () => TripForm;
  /** Shows a field's error, if it has one. */
  check: (name: keyof TripForm) => void;
  scrollTo: (name: keyof TripForm) => void;
  /** Makes Save wait for work that will still change the form, and stop if it fails. */
  saveAfter: (work: Promise<void>) => void;
};

export const Editor = createContext<EditorContext>(null as never);

type FormField<Value> = { value: Value; onChange: (value: Value) => void; error?: string; anchor: RefCallback<View> };

/** One field of the Editor. Only the component that calls this renders again when the field changes. */
export function useField<Name extends keyof TripForm>(name: Name): FormField<TripForm[Name]> {
  const { control, anchors } = useContext(Editor);
  const { field, fieldState } = useController({ control, name });
  return {
    value: field.value as TripForm[Name],
    onChange: field.onChange,
    error: fieldState.error?.message,
    anchor: (view) => void anchors.set(name, view),
  };
}
