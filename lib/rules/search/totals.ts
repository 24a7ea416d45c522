import { DAY_MS, yearOf } from '@/lib/rules/dates/day';
import type { TripSummary } from '@/lib/rules/trips/summary';

const newYear = (year: number): number => Date.UTC(year, 0, 1) / DAY_MS;

/** The nights away in each year, from trips held latest first. A night counts once, in the year that it began. */
export function nightsByYear(trips: TripSummary[]): Map<number, number> {
  const byYear = new Map<number, number>();
  let year = trips.length > 0 ? yearOf(trips[0].endDate) : 0;
  let [yearStart, counted] = [newYear(year), Infinity];
  // Nights are met latest first, so the year only ever steps back.
  for (const { firstNight, nights } of trips) {
    for (counted = Math.min(counted, firstNight + nights); counted > firstNight;) {
      while (counted <= yearStart) yearStart = newYear(--year);
      const from = Math.max(firstNight, yearStart);
      byYear.set(year, (byYear.get(year) ?? 0) + counted - from);
      counted = from;
    }
  }
  return byYear;
}

export type Totals = {
  trips: number;
  nights: number;
  countries: number;
  budgets: [currency: string, amount: number][];
};

/** Adds up trips, held latest first. Given a year it counts that year's nights, and the budgets of trips begun in it. */
export function totalsOf(trips: TripSummary[], year?: number): Totals {
  const byYear = nightsByYear(trips);
  const countries = new Set<string>();
  const cents = new Map<string, number>();
  for (const { country, budget, currency, startDate } of trips) {
    if (country) countries.add(country);
    if (budget === null || !currency || (year && yearOf(startDate) !== year)) continue;
    cents.set(currency, (cents.get(currency) ?? 0) + Math.round(budget * 100));
  }
  return {
    trips: trips.length,
    nights: year ? (byYear.get(year) ?? 0) : [...byYear.values()].reduce((sum, nights) => sum + nights, 0),
    countries: countries.size,
    budgets: [...cents].sort().map(([currency, sum]) => [currency, sum / 100]),
  };
}
