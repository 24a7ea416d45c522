import { LIMITS } from '@/constants/limits';
import type { Sql } from '@/lib/db/sql';
import { touchTrip } from '@/lib/db/tripRows';
import { timestamp } from '@/lib/device/clock';
import { type Changed, changeTrip, requireTrip, storeTrip } from '@/lib/journal/change';
import { findDraft } from '@/lib/journal/drafts';
import { journalDatabase } from '@/lib/journal/store';
import { daysOn, storeDays, withinLimit } from '@/lib/journal/storeDays';
import type { Day } from '@/lib/rules/dates/day';
import { addedAfter, type TextTarget } from '@/lib/rules/days/days';
import { toggleCheck } from '@/lib/rules/notes/boxes';
import { keepBoth } from '@/lib/rules/text/keepBoth';
import { storableText } from '@/lib/rules/text/plain';
import type { Trip } from '@/lib/rules/trips/schema';

/** Rewrites one text. Sent `to` another day, a plan swaps with that day's and a diary follows that day's. */
async function rewrite(sql: Sql, target: TextTarget, edit: (saved: string) => string, to?: Day): Promise<Changed> {
  const trip = { ...(await requireTrip(sql, target.tripId)), updatedAt: timestamp() };
  if (target.kind === 'note')
    return storeTrip(sql, { ...trip, notes: withinLimit('The notes', edit(trip.notes), LIMITS.notes) });

  const { kind, date } = target;
  await touchTrip(sql, trip);
  const [day, other] = await daysOn(sql, trip.id, [date, to ?? date]);
  const text = edit(day[kind]);
  if (other.date === date) return { trip, days: await storeDays(sql, trip.id, [{ ...day, [kind]: text }]) };
  const [left, arrived] = kind === 'plan' ? [other.plan, text] : ['', addedAfter(other.diary, text)];
  return {
    trip,
    days: await storeDays(sql, trip.id, [
      { ...day, [kind]: left },
      { ...other, [kind]: arrived },
    ]),
    moved: (from, part) => (kind === 'plan' && part === 'plan' && from === other.date ? date : from),
  };
}

export async function tickLine(target: TextTarget, line: number): Promise<void> {
  await changeTrip(target.tripId, (sql) => rewrite(sql, target, (saved) => toggleCheck(saved, line)));
}

/** A text in the Writer. `base` is what was saved when it opened. */
export type Writing = { base: string; text: string; to?: Day };

/** Saves a text, together with whatever was saved there since it began. */
export async function saveWriting(target: TextTarget, { base, text, to }: Writing): Promise<void> {
  const typed = text.trim() ? storableText(text) : '';
  await changeTrip(
    target.tripId,
    async (sql) => ({
      ...(await rewrite(sql, target, (saved) => keepBoth(base, saved, typed), to)),
      written: typed.length - base.length,
    }),
    target,
  );
}

export type WriterSession = Writing & { trip: Trip; resumed: boolean };

/** Opens a text or its draft. Notes open on a new line, ready to be added to. */
export function openWriting(target: TextTarget): Promise<WriterSession> {
  return journalDatabase().read(async (sql) => {
    const trip = await requireTrip(sql, target.tripId);
    const base = target.kind === 'note' ? trip.notes : (await daysOn(sql, trip.id, [target.date]))[0][target.kind];
    const draft = findDraft(target);
    if (draft) return { trip, base, text: keepBoth(draft.base, base, draft.text), to: draft.to, resumed: true };
    const hasRoom = target.kind === 'note' && /[^\n]$/.test(base) && base.length < LIMITS.notes;
    return { trip, base, text: hasRoom ? `${base}\n` : base, resumed: false };
  });
}
