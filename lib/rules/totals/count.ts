import type { Day } from '@/lib/rules/dates/day';
import { isDated, nightsByCountry } from '@/lib/rules/totals/beds';
import { addRun, lengthByYear, lengthWithin, numberOfDay, type Run, sharedRuns } from '@/lib/rules/totals/runs';
import { countByCountry, type CountryCount, eachVisit } from '@/lib/rules/totals/visits';
import type { Span } from '@/lib/rules/trips/status';
import { tripsDuring, type TripSummary } from '@/lib/rules/trips/summary';

export type Scope = {
  /** Counts only these dates, and the budgets of the trips that begin on them. */
  period?: Span;
  /** Counts only the nights in a country. A trip that is not counted can still take one, so all trips are needed. */
  only?: { country: string; journal: TripSummary[] };
};

/** What takes another pass over the trips is a function, so that a screen pays only for what it shows. */
export type Count = {
  /** Begun or not, without ideas. */
  trips: TripSummary[];
  nights: number;
  nightsByYear: Map<number, number>;
  /** Tonight and later. */
  plannedNights: number;
  countries: () => number;
  byCountry: () => CountryCount[];
  budgets: () => [currency: string, amount: number][];
};

function budgetsOf(trips: TripSummary[], since = ''): [string, number][] {
  const cents = new Map<string, number>();
  for (const { budget, currency, startDate } of trips) {
    if (budget === null || !currency || startDate < since) continue;
    cents.set(currency, (cents.get(currency) ?? 0) + Math.round(budget * 100));
  }
  return [...cents].sort().map(([currency, sum]) => [currency, sum / 100]);
}

/**
 * Every total, from trips held latest first. A night belongs to the date on which it begins, and counts once, when
 * that date is past. A day counts up to today, once for each country that it touched.
 */
export function countTrips(held: TripSummary[], today: Day, { period, only }: Scope = {}): Count {
  const trips = (period ? tripsDuring(held, period) : held).filter((trip) => !trip.idea);
  const now = numberOfDay(today);
  const [from, to] = period ? [numberOfDay(period.startDate), numberOfDay(period.endDate) + 1] : [-Infinity, Infinity];
  const past = { days: { from, to: Math.min(to, now + 1) }, nights: { from, to: Math.min(to, now) } };
  let away: Run[] = [];
  for (const trip of trips) if (isDated(trip)) addRun(away, trip.firstNight, trip.firstNight + trip.nights);
  if (only) away = sharedRuns(away, nightsByCountry(only.journal).get(only.country) ?? []);
  return {
    trips,
    nights: lengthWithin(away, past.nights),
    nightsByYear: lengthByYear(away, past.nights),
    plannedNights: lengthWithin(away, { from: Math.max(from, now), to }),
    countries() {
      const visited = new Set<string>();
      eachVisit(trips, past.days, (country) => visited.add(country));
      return visited.size;
    },
    byCountry: () => countByCountry(trips, held, past),
    budgets: () => budgetsOf(trips, period?.startDate),
  };
}
