import isEqual from 'fast-deep-equal';
import { LIMITS, TOO_MANY_DAYS } from '@/constants/limits';
import { readDaysOn, readWrittenDates, writeDays } from '@/lib/db/dayRows';
import { touchTrip, writeTrip } from '@/lib/db/tripRows';
import { type Filing, refileVersions } from '@/lib/db/versionRows';
import { timestamp } from '@/lib/device/clock';
import { useRegion } from '@/lib/device/region';
import type { Change, Inverse } from '@/lib/journal/commit';
import { type DayDraft, dayDrafts, movedDrafts, replaceDayDrafts } from '@/lib/journal/draftChanges';
import { requireTrip } from '@/lib/journal/requireTrip';
import { storable } from '@/lib/journal/storable';
import { keepReplacedTexts } from '@/lib/journal/versions';
import type { Day } from '@/lib/rules/dates/day';
import { type DayMove, reversed } from '@/lib/rules/days/moves';
import { someOf } from '@/lib/rules/text/plain';
import { revert, type TripState } from '@/lib/rules/trips/revert';
import type { Trip, TripDay } from '@/lib/rules/trips/schema';

export type TripEdit = {
  fields?: Partial<Trip>;
  /** The days to rewrite, those that become blank included. */
  days?: TripDay[];
  /** How those days' texts changed places, so that their drafts and earlier versions can follow. */
  move?: DayMove;
  /** Text went from one place to another, so taking back only half could lose it. A `move` always counts as such. */
  indivisible?: boolean;
};

/** `filings` and `drafts` are where the earlier versions and the drafts of the trip's days had been. */
type Applied = { before: TripState; after: TripState; filings: Filing[]; drafts: DayDraft[] };

const sizeOf = (state: TripState): number => JSON.stringify(state).length;

async function apply(change: Change, trip: Trip, { fields, days = [], move }: TripEdit): Promise<Applied> {
  const { sql } = change;
  const dates = days.map((day) => day.date);
  const before = { trip, days: await readDaysOn(sql, trip.id, dates) };
  const after = { trip: storable({ ...trip, updatedAt: timestamp(), ...fields }, days), days };

  change.kind = 'edit';
  change.written += Math.max(0, sizeOf(after) - sizeOf(before));
  if (days.length > 0) {
    await writeDays(sql, trip.id, days);
    if ((await readWrittenDates(sql, trip.id)).length > LIMITS.days) throw new Error(TOO_MANY_DAYS);
  }
  // A trip's row in the list shows its fields and its stops, and none of its days' texts.
  if (fields || days.some((day, index) => !isEqual(day.stops, before.days[index].stops))) {
    change.rows.set(trip.id, await writeTrip(sql, after.trip));
  } else {
    change.rows.set(trip.id, undefined);
    await touchTrip(sql, after.trip);
  }
  return {
    before,
    after,
    drafts: dayDrafts(change, trip.id),
    filings: await keepReplacedTexts(sql, before, after, move),
  };
}

/** Drafts that were joined can be parted again only while none has been touched. */
function takeDraftsBack(change: Change, tripId: string, before: DayDraft[], move: DayMove): void {
  const [now, asLeft, back] = [dayDrafts(change, tripId), movedDrafts(before, move), reversed(move)];
  const untouched = now.length === asLeft.length && now.every((draft) => asLeft.some((other) => isEqual(draft, other)));
  if (back) replaceDayDrafts(change, tripId, untouched ? before : movedDrafts(now, back));
}

async function takeBack(
  change: Change,
  edit: TripEdit,
  { before, after, filings, drafts }: Applied,
): Promise<string[]> {
  const { sql } = change;
  const trip = await requireTrip(sql, after.trip.id);
  const dates = after.days.map((day) => day.date);
  const now = { trip, days: await readDaysOn(sql, trip.id, dates) };
  const { fields, days, editedSince } = revert(before, after, now, useRegion.getState().locale);
  const from = edit.move?.kind === 'shift' ? (edit.move.from ?? '') : undefined;
  const isWrittenSince = (date: Day): boolean => from !== undefined && date >= from && !dates.includes(date);
  if ((await readWrittenDates(sql, trip.id)).some(isWrittenSince)) editedSince.push('Days');
  if (editedSince.length > 0 && (edit.indivisible || edit.move))
    throw new Error(`Edited since: ${someOf(editedSince)}`);

  const untouched = editedSince.length === 0 && trip.updatedAt === after.trip.updatedAt;
  const stamp = untouched && { updatedAt: before.trip.updatedAt };
  await apply(change, trip, { fields: { ...fields, ...stamp }, days, move: reversed(edit.move) });
  await refileVersions(sql, filings);
  if (edit.move) takeDraftsBack(change, trip.id, drafts, edit.move);
  return editedSince;
}

/** Every edit of a trip that is in the journal. Text that it replaces is kept as an earlier version. */
export async function editTrip(change: Change, trip: Trip, edit: TripEdit): Promise<Inverse> {
  const applied = await apply(change, trip, edit);
  if (edit.move) replaceDayDrafts(change, trip.id, movedDrafts(applied.drafts, edit.move));
  return (undoing) => takeBack(undoing, edit, applied);
}
