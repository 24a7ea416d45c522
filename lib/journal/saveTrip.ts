import { readDays, readWrittenDates } from '@/lib/db/dayRows';
import type { Sql } from '@/lib/db/sql';
import { readTrip, readWholeTrips } from '@/lib/db/tripRows';
import { timestamp } from '@/lib/device/clock';
import { type DraftKey, withDraftedDates } from '@/lib/formats/draft';
import { insertNewTrips } from '@/lib/journal/addTrips';
import { type Change, commit, type Inverse, type Undo } from '@/lib/journal/commit';
import { draftsAfter } from '@/lib/journal/draftChanges';
import { draftsOf } from '@/lib/journal/drafts';
import { editTrip } from '@/lib/journal/editTrip';
import { requireTrip } from '@/lib/journal/requireTrip';
import { storable } from '@/lib/journal/storable';
import { daysBetween } from '@/lib/rules/dates/day';
import { type MovedDays, plansAgain, shiftAll } from '@/lib/rules/days/moves';
import { BLANK_FIELDS } from '@/lib/rules/trips/blank';
import { type FieldName, mergeEdit } from '@/lib/rules/trips/merge';
import { checkedFields, type Trip, type TripFields } from '@/lib/rules/trips/schema';
import { covers } from '@/lib/rules/trips/status';

/** A save found that fields which it would change have been changed since its edit began. */
export class FieldClash extends Error {
  constructor(
    readonly names: FieldName[],
    readonly saved: Trip,
  ) {
    super('This trip has changed');
  }
}

/** What an edit added and what the saved trip has gained since are past a limit together. */
export class TooLongTogether extends Error {
  message = 'This trip has changed, and the two are too long together';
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

async function followStart(sql: Sql, { id, moveDays }: Save, shift: number): Promise<MovedDays | undefined> {
  if (shift === 0 || moveDays === false) return undefined;
  const days = await readDays(sql, id);
  const hasDays = days.length > 0 || draftsOf(id).some((draft) => draft.date);
  if (hasDays && !moveDays) throw new DaysUndecided(shift);
  return shiftAll(days, shift);
}

async function createTrip(change: Change, { id, fields, plansFrom }: Save): Promise<Inverse> {
  const [source] = plansFrom ? await readWholeTrips(change.sql, [plansFrom]) : [];
  const [days, now] = [source ? plansAgain(source, fields) : [], timestamp()];
  change.written = JSON.stringify(fields).length;
  return insertNewTrips(change, [storable({ ...fields, id, createdAt: now, updatedAt: now, days }, days)]);
}

async function updateTrip(change: Change, save: Save, saved: Trip): Promise<Inverse> {
  const { merged, clash } = mergeEdit({ base: save.base ?? BLANK_FIELDS, fields: save.fields }, saved);
  if (clash.length > 0) throw new FieldClash(clash, saved);
  if (!checkedFields.safeParse(merged).success) throw new TooLongTogether();
  const moved = await followStart(change.sql, save, daysBetween(saved.startDate, merged.startDate));
  return editTrip(change, saved, { fields: { ...merged, updatedAt: timestamp() }, ...moved });
}

async function countDaysOutside(change: Change, trip: Trip | null): Promise<number> {
  if (!trip) return 0;
  const dates = withDraftedDates(await readWrittenDates(change.sql, trip.id), draftsAfter(change, trip.id));
  return dates.filter((date) => !covers(trip, date)).length;
}

/** `daysOutside` counts the written days outside the trip's dates, if the save has made them more. */
export type Saved = { undo: Undo; daysOutside: number };

/** Adds a trip, or writes the fields that an edit changed onto the trip as it is now. */
export async function saveTrip(save: Save): Promise<Saved> {
  let daysOutside = 0;
  const undo = await commit(async (change) => {
    const { sql } = change;
    if (save.draft) change.drafts.removed.push(save.draft);
    const saved = await (save.base ? requireTrip : readTrip)(sql, save.id);
    const outsideBefore = await countDaysOutside(change, saved);
    const inverse = await (saved ? updateTrip(change, save, saved) : createTrip(change, save));
    const outside = await countDaysOutside(change, await readTrip(sql, save.id));
    if (outside > outsideBefore) daysOutside = outside;
    return inverse;
  });
  return { undo, daysOutside };
}
