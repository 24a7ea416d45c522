import { type ReactElement, type RefObject, useRef, useState } from 'react';
import type { TextInput, TextInputChangeEvent, TextInputProps } from 'react-native';
import { ChipRow } from '@/components/kit/Chip';
import { HeadingIcon, ListIcon, SquareCheck } from '@/components/kit/icons';
import { RoundButton } from '@/components/kit/RoundButton';
import { continueList, type EditedText, type LineKind, markLines, type Selection } from '@/lib/rules/notes/editing';

const BUTTONS = [
  { kind: 'heading', label: 'Heading', icon: HeadingIcon },
  { kind: 'list', label: 'List', icon: ListIcon },
  { kind: 'box', label: 'Checkbox', icon: SquareCheck },
] as const;

/** Phones send the selection with a change, though React Native's types leave it out. A browser has it on the element. */
function caretAfter({ nativeEvent }: TextInputChangeEvent): number {
  const { selection, target } = nativeEvent as unknown as { selection?: Selection; target: HTMLTextAreaElement };
  return selection?.end ?? target.selectionEnd;
}

type Editing = { input: TextInputProps & { ref: RefObject<TextInput | null> }; buttons: ReactElement };

/** The props of a text box in which Enter continues a list, and the buttons that mark its selected lines. */
export function useTextEditing(text: string, onChange: (text: string) => void, autoFocus = false): Editing {
  const atEnd = { start: text.length, end: text.length };
  const box = useRef<TextInput>(null);
  const selected = useRef<Selection>(undefined);
  // The selection is set only for the moment after the app has changed the text, and is otherwise the user's.
  const [placed, setPlaced] = useState(autoFocus ? atEnd : undefined);

  const apply = (edited: EditedText): void => {
    onChange(edited.text);
    selected.current = edited.selection;
    setPlaced(edited.selection);
  };
  const mark = (kind: LineKind): void => {
    const selection = selected.current && selected.current.end <= text.length ? selected.current : atEnd;
    box.current?.focus();
    apply(markLines({ text, selection }, kind));
  };

  return {
    input: {
      ref: box,
      multiline: true,
      autoFocus,
      value: text,
      selection: placed,
      onChange: (event) => (selected.current = { start: caretAfter(event), end: caretAfter(event) }),
      onChangeText(typed) {
        const continued = continueList(text, typed, selected.current?.end ?? typed.length);
        if (continued) return apply(continued);
        setPlaced(undefined);
        onChange(typed);
      },
      onSelectionChange({ nativeEvent }) {
        selected.current = nativeEvent.selection;
        setPlaced(undefined);
      },
    },
    buttons: (
      <ChipRow>
        {BUTTONS.map(({ kind, label, icon }) => (
          <RoundButton key={kind} steady icon={icon} label={label} onPress={() => mark(kind)} />
        ))}
      </ChipRow>
    ),
  };
}
