import { readDays, readDaysOn, readLastDiaryDate } from '@/lib/db/dayRows';
import type { Sql } from '@/lib/db/sql';
import { useRegion } from '@/lib/device/region';
import { withSpansRenumbered } from '@/lib/formats/plan/span';
import { commit, type Undo } from '@/lib/journal/commit';
import { findDraft } from '@/lib/journal/drafts';
import { editTrip } from '@/lib/journal/editTrip';
import { requireTrip } from '@/lib/journal/requireTrip';
import { journalDatabase } from '@/lib/journal/store';
import { type Day, daysBetween } from '@/lib/rules/dates/day';
import { latestOfEach } from '@/lib/rules/days/moves';
import { choicesOn, type DayChoices, joinedBy, withDayAfter, withoutDay } from '@/lib/rules/days/resize';
import type { Place, Trip } from '@/lib/rules/trips/schema';

async function readChoices(sql: Sql, trip: Trip, date: Day): Promise<DayChoices> {
  const { insert, remove } = choicesOn(trip, date, await readLastDiaryDate(sql, trip.id));
  // A diary that has been begun would end up on another day too.
  return { insert, remove: remove && !findDraft({ tripId: trip.id, kind: 'diary', date }) };
}

/** Whether a day can be inserted after this one, and whether this one can be removed. Its bed would then be `lostBed`. */
export function loadDayChoices(tripId: string, date: Day): Promise<DayChoices & { lostBed?: Place }> {
  return journalDatabase().read(async (sql) => {
    const trip = await requireTrip(sql, tripId);
    const days = await readDaysOn(sql, tripId, [date, joinedBy(trip, date)]);
    const [own, other] = days.map(({ stops }) => stops.find((stop) => stop.overnight));
    return { ...(await readChoices(sql, trip, date)), lostBed: other && own?.place };
  });
}

/** Inserts a day after this one, or removes this one. */
export function resizeTrip(tripId: string, date: Day, how: keyof DayChoices): Promise<Undo> {
  return commit(async (change) => {
    const trip = await requireTrip(change.sql, tripId);
    if (!(await readChoices(change.sql, trip, date))[how])
      throw new Error('The trip has changed, and no longer allows this');
    const [resize, by] = how === 'insert' ? ([withDayAfter, 1] as const) : ([withoutDay, -1] as const);
    const [number, { locale }] = [daysBetween(trip.startDate, date) + 1, useRegion.getState()];
    const before = await readDays(change.sql, tripId);
    const days = before.map((day) => withSpansRenumbered(day, number, by, locale));
    const renumbered = days.filter(({ plan }, index) => plan !== before[index].plan);
    const resized = resize({ ...trip, days }, date);
    return editTrip(change, trip, {
      ...resized,
      days: latestOfEach([...renumbered, ...resized.days]),
    });
  });
}
