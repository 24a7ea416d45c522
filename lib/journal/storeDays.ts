import { LIMITS, TOO_MANY_DAYS } from '@/constants/limits';
import { readDays, readWrittenDates, writeDays } from '@/lib/db/dayRows';
import type { Sql } from '@/lib/db/sql';
import { useRegion } from '@/lib/device/region';
import { type Day, isDay, shiftDays } from '@/lib/rules/dates/day';
import { formatDay } from '@/lib/rules/dates/format';
import { blankDay } from '@/lib/rules/days/days';
import { overLimit } from '@/lib/rules/text/plain';
import type { TripDay } from '@/lib/rules/trips/schema';

/** Returns text that fits its limit, and otherwise throws an error that names it. */
export function withinLimit(name: string, text: string, limit: number): string {
  const excess = overLimit(text, limit);
  if (excess) throw new Error(`${name} would be too long. ${excess}`);
  return text;
}

/** The days on some dates, in that order, blank ones included. */
export async function daysOn(sql: Sql, tripId: string, dates: Day[]): Promise<TripDay[]> {
  const written = new Map((await readDays(sql, tripId, dates)).map((day) => [day.date, day]));
  return dates.map((date) => written.get(date) ?? blankDay(date));
}

/** Every write of a day comes through here, and so meets the limits. */
export async function storeDays(sql: Sql, tripId: string, days: TripDay[]): Promise<TripDay[]> {
  for (const day of days) {
    if (!isDay(day.date)) throw new Error('A day would fall outside the years 1000 to 9999');
    const date = formatDay(day.date, useRegion.getState().locale, 'medium');
    for (const part of ['plan', 'diary'] as const) withinLimit(`The ${part} for ${date}`, day[part], LIMITS.dayText);
  }
  await writeDays(sql, tripId, days);
  if ((await readWrittenDates(sql, tripId)).length > LIMITS.days) throw new Error(TOO_MANY_DAYS);
  return days;
}

/** Puts days into a trip some days later or earlier, and blanks the dates that they leave. */
export function storeShifted(sql: Sql, tripId: string, days: TripDay[], by: number): Promise<TripDay[]> {
  const shifted = [
    ...days.map(({ date }) => blankDay(date)),
    ...days.map((day) => ({ ...day, date: shiftDays(day.date, by) })),
  ];
  return storeDays(sql, tripId, [...new Map(shifted.map((day) => [day.date, day])).values()]);
}
