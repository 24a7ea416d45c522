import { create } from 'zustand';
import { readDays, readWrittenDates } from '@/lib/db/dayRows';
import { journalDatabase, useJournal } from '@/lib/journal/store';
import { type Day, shiftDays } from '@/lib/rules/dates/day';
import { blankDay, isWritten } from '@/lib/rules/days/days';
import type { TripDay } from '@/lib/rules/trips/schema';

/** `written` is every date of the trip that has text, and `texts` are the days that have been read so far. */
type KnownDays = { written: Day[]; texts: Record<Day, TripDay | undefined> };

/** Days by trip. They are read as they come into view, so a long diary opens as fast as a short one. */
export const useKnownDays = create<Record<string, KnownDays | undefined>>(() => ({}));

const byDate = (days: TripDay[]): KnownDays['texts'] => Object.fromEntries(days.map((day) => [day.date, day]));

const underWay = new Set<string>();

/** Reads a day, and those within `reach` of it that are not known yet. */
export async function loadDays(tripId: string, around: Day, reach = 0): Promise<void> {
  const keyOf = (date: Day): string => `${tripId} ${date}`;
  const dates = Array.from({ length: 2 * reach + 1 }, (_, index) => shiftDays(around, index - reach)).filter(
    (date) => !useKnownDays.getState()[tripId]?.texts[date] && !underWay.has(keyOf(date)),
  );
  if (dates.length === 0) return;
  for (const date of dates) underWay.add(keyOf(date));
  try {
    await journalDatabase().read(async (sql) => {
      const [all, days] = await Promise.all([readWrittenDates(sql, tripId), readDays(sql, tripId, dates)]);
      useKnownDays.setState(({ [tripId]: known }) => ({
        [tripId]: {
          written: known?.written ?? all,
          texts: { ...known?.texts, ...byDate([...dates.map(blankDay), ...days]) },
        },
      }));
    });
  } finally {
    for (const date of dates) underWay.delete(keyOf(date));
  }
}

/** Shows days that have just been saved. */
export function showDays(tripId: string, days: TripDay[]): void {
  const known = useKnownDays.getState()[tripId];
  if (!known) return;
  const dates = new Set(known.written);
  const same = days.every((day) => dates.has(day.date) === isWritten(day));
  for (const day of days) dates[isWritten(day) ? 'add' : 'delete'](day.date);
  useKnownDays.setState({
    [tripId]: { written: same ? known.written : [...dates].sort(), texts: { ...known.texts, ...byDate(days) } },
  });
}

useJournal.subscribe(({ arrivals, loaded }, before) => {
  if (arrivals === before.arrivals && loaded !== 'none') return;
  underWay.clear();
  useKnownDays.setState({}, true);
});
