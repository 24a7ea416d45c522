import { type Day, shiftDays, shiftMonths, yearOf } from '@/lib/rules/dates/day';
import type { Span } from '@/lib/rules/trips/status';

export const ALL_TIME = 'All time';
export const LAST_12_MONTHS = 'Last 12 months';

export const spanOfYear = (year: number | string): Span => ({ startDate: `${year}-01-01`, endDate: `${year}-12-31` });

/** The dates of a period, which is one of the two above or a year. */
export function spanOfPeriod(period: string, today: Day): Span | undefined {
  if (period === LAST_12_MONTHS) return { startDate: shiftDays(shiftMonths(today, -12), 1), endDate: today };
  return /^[1-9]\d{3}$/.test(period) ? spanOfYear(period) : undefined;
}

/** The years that trips touch, from the latest. The trips are held latest first. */
export function yearsOf(trips: Span[]): number[] {
  const years: number[] = [];
  let earliest = '';
  for (const { startDate, endDate } of trips) {
    if (earliest && startDate >= earliest) continue;
    const latest = Math.min(yearOf(endDate), (years.at(-1) ?? Infinity) - 1);
    for (let year = latest; year >= yearOf(startDate); year--) years.push(year);
    earliest = startDate.slice(0, 4);
  }
  return years;
}
