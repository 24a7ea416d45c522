import { useState } from 'react';
import { Button } from '@/components/Button';
import { Field, Input } from '@/components/Field';
import { NotebookPen } from '@/components/icons';
import { confirmDiscard } from '@/components/shell/dialogs';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useOneAtATime } from '@/hooks/useOneAtATime';
import { useClock } from '@/lib/device/clock';
import { vibrateOnSave } from '@/lib/device/haptics';
import { addNote } from '@/lib/journal/actions';
import { dropDraft, findDraft, keepDraft } from '@/lib/journal/drafts';
import { formatDay } from '@/lib/rules/dates/format';
import { reasonOf } from '@/lib/rules/text/plain';
import type { Trip } from '@/lib/rules/trips/schema';

type Props = { trip: Trip };

/** "Add note": a few lines under today's date, kept as a draft until they are saved or discarded. */
export function QuickNote({ trip: { id, title } }: Props) {
  const heading = useClock(({ today, locale }) => formatDay(today, locale, 'full'));
  const [text, setText] = useState(() => findDraft({ kind: 'note', tripId: id })?.text ?? null);
  const [error, setError] = useState<string>();
  const once = useOneAtATime();
  useAnnouncement(error);
  if (text === null) return <Button kind="tinted" icon={NotebookPen} label="Add note" onPress={() => setText('')} />;

  const change = (next: string | null): void => {
    setText(next);
    setError(undefined);
    if (next?.trim()) keepDraft({ kind: 'note', tripId: id, title, base: '', text: next });
    else dropDraft({ kind: 'note', tripId: id });
  };
  const save = async (): Promise<void> => {
    if (!text.trim()) return setError('Write a note first');
    try {
      await addNote(id, heading, text);
      vibrateOnSave();
      change(null);
    } catch (failure) {
      setError(reasonOf(failure));
    }
  };
  const cancel = async (): Promise<void> => {
    if (!text.trim() || (await confirmDiscard('Discard this note?'))) change(null);
  };
  return (
    <>
      <Field label="Note" aside={heading} error={error}>
        <Input label="Note" multiline autoFocus value={text} onChangeText={change} invalid={Boolean(error)} />
      </Field>
      <Button kind="primary" label="Save note" onPress={() => once(save)} />
      <Button label="Cancel" onPress={cancel} />
    </>
  );
}
