import { type Day, isDay, shiftDays, toDay } from '@/lib/rules/dates/day';
import { formatDay } from '@/lib/rules/dates/format';
import { parseDay, readParts } from '@/lib/rules/dates/parseDay';
import { parseRange, rangeEnds } from '@/lib/rules/dates/parseRange';
import { endYear, firstFrom } from '@/lib/rules/dates/yearRules';
import type { Span } from '@/lib/rules/trips/status';
import type { Reading } from '@/types/reading';

export type TypedDates = {
  startDate: string;
  endDate: string;
  /** A start with no year is the first such day from this one. Null counts as a new trip that opened on today. */
  yearsFrom: Day | null;
};

/** A new trip may have begun this many days before the date that its form opened with. */
export const LOOK_BACK = 60;

/** What the two date fields say. `range` is there when the start's field holds both. */
export function readDates(
  typed: TypedDates,
  locale: string,
  today: Day,
): { start: Reading<Day>; end: Reading<Day>; range?: Span } {
  const startYear = firstFrom(typed.yearsFrom ?? shiftDays(today, -LOOK_BACK));
  const range = parseRange(typed.startDate, locale, today, startYear);
  const readStart = (): Reading<Day> => {
    if (range) return range.value ? { value: range.value.startDate } : range;
    return typed.startDate.trim()
      ? parseDay(typed.startDate, locale, today, startYear)
      : { error: 'Enter a start date' };
  };
  const start = readStart();
  const readEnd = (): Reading<Day> => {
    if (!typed.endDate.trim()) return { error: 'Enter an end date' };
    if (rangeEnds(typed.endDate)) return { error: 'Type only the last day here' };
    return parseDay(typed.endDate, locale, today, start.value ? endYear(start.value) : startYear);
  };
  return { start, end: readEnd(), range: range?.value };
}

/** A day for a text box: in the region's form, unless that would not be read back as the same day. */
export function typedDay(day: Day, locale: string): string {
  const regional = isDay(day) ? formatDay(day, locale, 'medium') : '';
  return !rangeEnds(regional) && parseDay(regional, locale, '2000-01-01').value === day ? regional : day;
}

/** The first of the month that a text such as "Aug 2014" names. */
export function typedMonth(typed: string, locale: string, today: Day): Day | undefined {
  const { year = 0, month = 0 } = readParts(typed, locale, today) ?? {};
  return [toDay(year, month, 1)].find(isDay);
}
