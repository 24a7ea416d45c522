// What screens read from SQLite. Each is one turn at the database, so it sees a commit whole or not at all.
import { queryOptions } from '@tanstack/react-query';
import { readDaysOn, readStopDays, readWrittenDates } from '@/lib/db/dayRows';
import { listDeleted } from '@/lib/db/deletedRows';
import type { Work } from '@/lib/db/sql';
import { readTrip } from '@/lib/db/tripRows';
import { readVersions } from '@/lib/db/versionRows';
import { timestamp } from '@/lib/device/clock';
import { KEYS } from '@/lib/journal/queryClient';
import { journalDatabase } from '@/lib/journal/store';
import { type Day, dayNumber, shiftDays } from '@/lib/rules/dates/day';
import type { TextTarget } from '@/lib/rules/days/days';
import type { ShownTrip } from '@/lib/rules/stops/route';

const reading = <T>(queryKey: unknown[], work: Work<T>) =>
  queryOptions({ queryKey, queryFn: () => journalDatabase().read(work) });

/** A trip with its stops and none of its days' texts, or null if there is no such trip. */
export const tripQuery = (id: string) =>
  reading([...KEYS.trip(id), 'fields'], async (sql): Promise<ShownTrip | null> => {
    const [trip, days] = await Promise.all([readTrip(sql, id), readStopDays(sql, id)]);
    return trip && { ...trip, days };
  });

export const writtenDatesQuery = (id: string) =>
  reading([...KEYS.trip(id), 'dates'], (sql) => readWrittenDates(sql, id));

/** Days that have scrolled out of view are held this long, in milliseconds, for scrolling back. */
const DAYS_HELD = 60_000;

/** The run of `length` days that a date lies in, blank ones included. Dates of one run share its query. */
export function daysQuery(id: string, date: Day, length: number) {
  const first = shiftDays(date, Math.floor(dayNumber(date) / length) * length - dayNumber(date));
  const datesInRun = (): Day[] => Array.from({ length }, (_, index) => shiftDays(first, index));
  const query = reading([...KEYS.trip(id), 'days', first, length], (sql) => readDaysOn(sql, id, datesInRun()));
  return { ...query, gcTime: DAYS_HELD };
}

export const versionsQuery = (target: TextTarget) =>
  reading([...KEYS.trip(target.tripId), 'versions', target.kind, target.date], (sql) =>
    readVersions(sql, target, timestamp()),
  );

export const deletedQuery = () => reading(KEYS.deleted, listDeleted);
