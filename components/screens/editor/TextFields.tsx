import { Field, Input } from '@/components/kit/Field';
import { useTextEditing } from '@/components/parts/text/useTextEditing';
import { useField } from '@/components/screens/editor/useField';
import { LIMITS } from '@/constants/limits';
import { countNearLimit, overLimit } from '@/lib/rules/text/plain';

/** Counts once the limit is near, and flags text over it at once. Text is never cut. */
function useLimitedText(name: 'title' | 'description' | 'notes', label: string) {
  const { value, onChange, error, anchor } = useField(name);
  const limit = LIMITS[name];
  const shownError = error ?? overLimit(name === 'title' ? value.trim() : value, limit);
  const aside = countNearLimit(value, limit);
  return {
    field: { label, aside, error: shownError, ref: anchor },
    input: { label, value, onChangeText: onChange, invalid: Boolean(shownError) },
  };
}

export function TitleField({ autoFocus }: { autoFocus: boolean }) {
  const { field, input } = useLimitedText('title', 'Title');
  return (
    <Field {...field}>
      <Input {...input} autoFocus={autoFocus} placeholder="Where to, or what for" />
    </Field>
  );
}

export function DescriptionField() {
  const { field, input } = useLimitedText('description', 'Description');
  return (
    <Field {...field}>
      <Input {...input} multiline placeholder="The trip in a line or two" />
    </Field>
  );
}

export function NotesField() {
  const { field, input } = useLimitedText('notes', 'Notes');
  const editing = useTextEditing(input.value, input.onChangeText);
  return (
    <Field {...field}>
      <Input {...input} {...editing.input} placeholder="Bookings, packing, things to remember" />
      {editing.buttons}
    </Field>
  );
}
