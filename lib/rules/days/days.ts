import { type Day, daysBetween, shiftDays } from '@/lib/rules/dates/day';
import { formatDay } from '@/lib/rules/dates/format';
import type { TripDay } from '@/lib/rules/trips/schema';
import { covers, nightsOf, type Span } from '@/lib/rules/trips/status';

export const DAY_PARTS = ['plan', 'diary'] as const;

export type DayPart = (typeof DAY_PARTS)[number];

/** One of a trip's long texts: its notes, or a day's plan or diary. */
export type TextTarget = { tripId: string } & ({ kind: 'note'; date?: undefined } | { kind: DayPart; date: Day });

export const blankDay = (date: Day): TripDay => ({ date, plan: '', diary: '', stops: [] });

export const isWritten = ({ plan, diary, stops }: TripDay): boolean => plan !== '' || diary !== '' || stops.length > 0;

/** One text after another, a blank line apart. */
export function addedAfter(first: string, second: string): string {
  return first && second ? `${first}${first.endsWith('\n') ? '' : '\n'}\n${second}` : first + second;
}

/** "Day 3 · Wed, Mar 10". A day outside the trip has no number, and it gives its year, as do those of a long trip. */
export function dayTitle(trip: Span, date: Day, locale: string): string {
  if (!covers(trip, date)) return formatDay(date, locale, 'full');
  return `Day ${daysBetween(trip.startDate, date) + 1} · ${formatDay(date, locale, nightsOf(trip) < 365 ? 'inTrip' : 'full')}`;
}

/** A mistyped year can make a trip of millions of days. Past this many, only those around one are listed. */
const MOST_LISTED = 4000;

/** A trip's dates in order. */
export function datesOf(trip: Span, around: Day): Day[] {
  const count = nightsOf(trip) + 1;
  const length = Math.min(count, MOST_LISTED);
  const skipped = Math.max(0, Math.min(daysBetween(trip.startDate, around) - MOST_LISTED / 2, count - length));
  return Array.from({ length }, (_, index) => shiftDays(trip.startDate, skipped + index));
}

/** What the Days view lists: the trip's dates, and then the written days that lie outside them. */
export function listedDates(trip: Span, written: Day[], around: Day): Day[] {
  const inside = new Set([...datesOf(trip, around), ...written.filter((date) => covers(trip, date))]);
  return [...[...inside].sort(), ...written.filter((date) => !inside.has(date))];
}

/** The dates that would take in some days, which are in order, or undefined if the trip's own do. */
export function stretchedOver(trip: Span, days: { date: Day }[]): Span | undefined {
  if (days.every(({ date }) => covers(trip, date))) return undefined;
  const [startDate, , , endDate] = [trip.startDate, trip.endDate, days[0].date, days[days.length - 1].date].sort();
  return { startDate, endDate };
}
