import { LIMITS } from '@/constants/limits';
import { readDaysOn } from '@/lib/db/dayRows';
import { type Change, commit, type Inverse, type Undo, undoAll } from '@/lib/journal/commit';
import { findDraft } from '@/lib/journal/drafts';
import { editTrip } from '@/lib/journal/editTrip';
import { readSavedText, requireTrip } from '@/lib/journal/requireTrip';
import { journalDatabase } from '@/lib/journal/store';
import type { Day } from '@/lib/rules/dates/day';
import type { TextTarget } from '@/lib/rules/days/days';
import { sendTo } from '@/lib/rules/days/moves';
import { toggleCheck } from '@/lib/rules/notes/boxes';
import { bothReworded, keepBoth } from '@/lib/rules/text/keepBoth';
import { storableText } from '@/lib/rules/text/plain';
import type { Trip } from '@/lib/rules/trips/schema';

async function rewrite(
  change: Change,
  target: TextTarget,
  edit: (saved: string) => string,
  to?: Day,
): Promise<Inverse> {
  const trip = await requireTrip(change.sql, target.tripId);
  if (target.kind === 'note') return editTrip(change, trip, { fields: { notes: edit(trip.notes) } });

  const { kind, date } = target;
  const [day, other] = await readDaysOn(change.sql, trip.id, [date, to ?? date]);
  const edited = { ...day, [kind]: edit(day[kind]) };
  return editTrip(change, trip, other.date === date ? { days: [edited] } : sendTo(kind, edited, other));
}

export function tickLine(target: TextTarget, line: number): Promise<Undo> {
  return commit((change) => rewrite(change, target, (saved) => toggleCheck(saved, line)));
}

/** A text in the Writer. `base` is what was saved when it opened, and `to` the day that "Change day" chose. */
export type Writing = { base: string; text: string; to?: Day };

function saveText(change: Change, target: TextTarget, { base, text, to }: Writing): Promise<Inverse> {
  const typed = text.trim() ? storableText(text) : '';
  return rewrite(change, target, (saved) => keepBoth(base, saved, typed), to);
}

/**
 * Saves a text, together with whatever was saved there since it began, and clears its draft. `readAgain` gives the text
 * once more, so that a key or a correction that arrived during the save is saved too.
 */
export async function saveWriting(target: TextTarget, writing: Writing, readAgain = () => writing.text): Promise<Undo> {
  const undo = await commit((change) => {
    change.drafts.removed.push(target);
    return saveText(change, target, writing);
  });
  const late = { base: writing.text, text: readAgain() };
  if (late.text === late.base) return undo;
  const landed = target.kind !== 'note' && writing.to ? { ...target, date: writing.to } : target;
  return undoAll([undo, await commit((change) => saveText(change, landed, late))]);
}

/** `doubled` is set when a draft and the saved text reworded the same line, so the text holds both. */
export type WriterSession = Writing & { trip: Trip; resumed: boolean; doubled?: boolean };

/** Opens a text or its draft. Notes open on a new line, ready to be added to. */
export function openWriting(target: TextTarget): Promise<WriterSession> {
  return journalDatabase().read(async (sql) => {
    const trip = await requireTrip(sql, target.tripId);
    const base = await readSavedText(sql, trip, target);
    const draft = findDraft(target);
    if (draft) {
      const [text, doubled] = [keepBoth(draft.base, base, draft.text), bothReworded(draft.base, base, draft.text)];
      return { trip, base, text, doubled, to: draft.to, resumed: true };
    }
    const hasRoom = target.kind === 'note' && /[^\n]$/.test(base) && base.length < LIMITS.notes;
    return { trip, base, text: hasRoom ? `${base}\n` : base, resumed: false };
  });
}
