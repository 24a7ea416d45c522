import { readLastDiaryDate } from '@/lib/db/dayRows';
import type { Sql } from '@/lib/db/sql';
import { commit, type Undo } from '@/lib/journal/commit';
import { findDraft } from '@/lib/journal/drafts';
import { editTrip } from '@/lib/journal/editTrip';
import { requireTrip, withDays } from '@/lib/journal/requireTrip';
import { journalDatabase } from '@/lib/journal/store';
import type { Day } from '@/lib/rules/dates/day';
import { choicesOn, type DayChoices, withDayAfter, withoutDay } from '@/lib/rules/days/resize';
import type { Trip } from '@/lib/rules/trips/schema';

async function readChoices(sql: Sql, trip: Trip, date: Day): Promise<DayChoices> {
  const { insert, remove } = choicesOn(trip, date, await readLastDiaryDate(sql, trip.id));
  // A diary that has been begun would end up on another day too.
  return { insert, remove: remove && !findDraft({ tripId: trip.id, kind: 'diary', date }) };
}

/** Whether a day can be inserted after this one, and whether this one can be removed. */
export function loadDayChoices(tripId: string, date: Day): Promise<DayChoices> {
  return journalDatabase().read(async (sql) => readChoices(sql, await requireTrip(sql, tripId), date));
}

/** Inserts a day after this one, or removes this one. */
export function resizeTrip(tripId: string, date: Day, how: keyof DayChoices): Promise<Undo> {
  return commit(async (change) => {
    const trip = await requireTrip(change.sql, tripId);
    if (!(await readChoices(change.sql, trip, date))[how])
      throw new Error('The trip has changed, and no longer allows this');
    return editTrip(
      change,
      trip,
      (how === 'insert' ? withDayAfter : withoutDay)(await withDays(change.sql, trip), date),
    );
  });
}
