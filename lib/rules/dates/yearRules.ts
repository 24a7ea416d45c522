import { type Day, shiftDays, toDay, yearOf } from '@/lib/rules/dates/day';

/** Gives the year of a date that was typed without one. */
export type YearRule = (month: number, date: number) => number;

/** The first such date on or after a day. */
export function firstFrom(day: Day): YearRule {
  const year = yearOf(day);
  return (month, date) => (toDay(year, month, date) < day ? year + 1 : year);
}

export function nearestTo(day: Day): YearRule {
  return firstFrom(shiftDays(day, -182));
}
