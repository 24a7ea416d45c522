import { readDays } from '@/lib/db/dayRows';
import type { Sql } from '@/lib/db/sql';
import { readTrip, readWholeTrip } from '@/lib/db/tripRows';
import { timestamp } from '@/lib/device/clock';
import type { DraftKey } from '@/lib/formats/draft';
import { type Changed, changeTrip, requireTrip, storeTrip } from '@/lib/journal/change';
import { useJournal } from '@/lib/journal/store';
import { storeShifted } from '@/lib/journal/storeDays';
import { daysBetween, shiftDays } from '@/lib/rules/dates/day';
import { untickAll } from '@/lib/rules/notes/boxes';
import { BLANK_FIELDS } from '@/lib/rules/trips/blank';
import { type FieldName, mergeEdit } from '@/lib/rules/trips/merge';
import type { Trip, TripFields } from '@/lib/rules/trips/schema';

/** A save found that fields which it would change have been changed since its edit began. */
export class FieldClash extends Error {
  constructor(
    readonly names: FieldName[],
    readonly saved: Trip,
  ) {
    super('This trip has changed');
  }
}

/** A save would move the start of a trip that has days, by `shift` days, and was not told what becomes of them. */
export class DaysUndecided extends Error {
  constructor(readonly shift: number) {
    super('This trip has written days');
  }
}

export type Save = {
  id: string;
  fields: TripFields;
  /** The trip as the edit found it, or null for a new one. */
  base: TripFields | null;
  draft?: DraftKey;
  moveDays?: boolean;
  /** The trip whose plans a new one takes, by day number. */
  plansFrom?: string | null;
};

async function followStart(sql: Sql, { id, moveDays }: Save, shift: number): Promise<Partial<Changed>> {
  if (shift === 0 || moveDays === false) return {};
  const days = await readDays(sql, id);
  if (days.length === 0 && !useJournal.getState().drafts.some(({ tripId, date }) => tripId === id && date)) return {};
  if (!moveDays) throw new DaysUndecided(shift);
  return { days: await storeShifted(sql, id, days, shift), moved: (date) => shiftDays(date, shift) };
}

async function copyPlans(sql: Sql, { id, fields, plansFrom }: Save): Promise<Partial<Changed>> {
  const source = plansFrom && (await readWholeTrip(sql, plansFrom));
  if (!source) return {};
  const plans = source.days.map(({ date, plan }) => ({ date, plan: untickAll(plan), diary: '' }));
  return { days: await storeShifted(sql, id, plans, daysBetween(source.startDate, fields.startDate)) };
}

/** Writes the fields that an edit changed onto the trip as it is now. */
export async function saveTrip(save: Save): Promise<void> {
  const { id, fields, base, draft } = save;
  const work = async (sql: Sql): Promise<Changed> => {
    const found = await (base ? requireTrip : readTrip)(sql, id);
    const saved = found ?? { ...BLANK_FIELDS, id, createdAt: timestamp(), updatedAt: '' };
    const { merged, clash } = mergeEdit({ base: base ?? BLANK_FIELDS, fields }, saved);
    if (clash.length > 0) throw new FieldClash(clash, saved);
    return {
      isNew: !found,
      written: JSON.stringify(merged).length - JSON.stringify(found).length,
      ...(await storeTrip(sql, { ...saved, ...merged })),
      ...(await (found
        ? followStart(sql, save, daysBetween(found.startDate, merged.startDate))
        : copyPlans(sql, save))),
    };
  };
  await changeTrip(id, work, draft);
}
