import { type Day, shiftDays, toDay, yearOf } from '@/lib/rules/dates/day';

/** Gives the year of a date that was typed without one. */
export type YearRule = (month: number, date: number) => number;

/** The first such date on or after a day. */
export function firstFrom(day: Day): YearRule {
  return (month, date) => {
    const year = yearOf(day) + (toDay(yearOf(day), month, date) < day ? 1 : 0);
    return month === 2 && date === 29 ? Math.ceil(year / 4) * 4 : year;
  };
}

/** In days. */
export const HALF_YEAR = 182;

export function nearestTo(day: Day): YearRule {
  return firstFrom(shiftDays(day, -HALF_YEAR));
}

/** An end takes its start's year, or the next if that lands within half a year of the start. */
export function endYear(start: Day): YearRule {
  const year = yearOf(start);
  return (month, date) => (toDay(year + 1, month, date) <= shiftDays(start, HALF_YEAR) ? year + 1 : year);
}
