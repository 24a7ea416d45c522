import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { Chip, ChipRow } from '@/components/Chip';
import { useField } from '@/components/editor/useField';
import { Field, Input } from '@/components/Field';
import { HeadingIcon, SquareCheck } from '@/components/icons';
import { LIMITS } from '@/constants/limits';
import { insertMarker, MARKERS } from '@/lib/rules/notes/notes';
import { countCharacters } from '@/lib/rules/text/plain';
import { overLimit } from '@/lib/rules/trips/schema';

/** Counts once the limit is near, and flags text over it at once. Text is never cut. */
function useLimitedText(name: 'title' | 'description' | 'notes', label: string) {
  const { value, onChange, error, anchor } = useField(name);
  const limit = LIMITS[name];
  const shownError = error ?? overLimit(name === 'title' ? value.trim() : value, limit);
  const aside = value.length > limit * 0.8 ? `${countCharacters(value)} / ${limit}` : undefined;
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
  const box = useRef<TextInput>(null);
  const caret = useRef<number>(undefined);
  // The caret is set only for the moment after a button, and is otherwise the user's.
  const [placed, setPlaced] = useState<{ start: number; end: number }>();
  const mark = (marker: string): void => {
    const next = insertMarker(input.value, Math.min(caret.current ?? Infinity, input.value.length), marker);
    box.current?.focus();
    input.onChangeText(next.notes);
    caret.current = next.caret;
    setPlaced({ start: next.caret, end: next.caret });
  };
  return (
    <Field {...field}>
      <Input
        {...input}
        ref={box}
        multiline
        placeholder="Plans, bookings, things to remember"
        selection={placed}
        onChangeText={(text) => {
          setPlaced(undefined);
          input.onChangeText(text);
        }}
        onSelectionChange={({ nativeEvent }) => {
          caret.current = nativeEvent.selection.end;
          setPlaced(undefined);
        }}
      />
      <ChipRow>
        <Chip steady icon={HeadingIcon} label="Heading" onPress={() => mark(MARKERS.heading)} />
        <Chip steady icon={SquareCheck} label="Checkbox" onPress={() => mark(MARKERS.check)} />
      </ChipRow>
    </Field>
  );
}
