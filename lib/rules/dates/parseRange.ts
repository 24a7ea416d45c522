import { type Day, shiftDays } from '@/lib/rules/dates/day';
import { type DateParts, dayFromParts, readParts, unreadableDate } from '@/lib/rules/dates/parseDay';
import { orderOfParts, type Part } from '@/lib/rules/dates/vocabulary';
import { endYear, firstFrom, type YearRule } from '@/lib/rules/dates/yearRules';
import { plainDigits } from '@/lib/rules/text/digits';
import type { Span } from '@/lib/rules/trips/status';
import type { Reading } from '@/types/reading';

/** From the surest. A hyphen can also stand inside a date, and then there are two. */
const BETWEEN = [/ (?:[-–—]|to|until|through|bis|au|al|tot) /i, /[–—~～〜至→]/, /-/];
const HAS_DAY = /(^|\D)\d\d?(\D|$)/;

/** The two ends of a text that is a range. */
export function rangeEnds(typed: string): string[] | undefined {
  const text = plainDigits(typed);
  if (/^\d\d?-\d\d?$/.test(text)) return undefined;
  return BETWEEN.map((mark) => text.split(mark)).find(
    (ends) => ends.length === 2 && ends.every((end) => HAS_DAY.test(end)),
  );
}

/** Makes two days of their parts. Each lends the other the month or year that it lacks. */
export function spanFromParts(first: DateParts, last: DateParts, order: Part[], yearFor?: YearRule): Reading<Span> {
  const endParts = { ...last, month: last.month ?? first.month };
  const statedEnd = dayFromParts(endParts, order).value;
  const beforeEnd = statedEnd && first.month ? firstFrom(shiftDays(statedEnd, -364)) : () => last.year ?? 0;
  const start = dayFromParts({ ...first, month: first.month ?? last.month }, order, last.year ? beforeEnd : yearFor);
  if (start.error !== undefined) return start;
  const end = dayFromParts(endParts, order, endYear(start.value));
  return end.error === undefined ? { value: { startDate: start.value, endDate: end.value } } : end;
}

/** Reads a range such as "Dec 24-28". Null if the text is no range. */
export function parseRange(typed: string, locale: string, today: Day, yearFor?: YearRule): Reading<Span> | null {
  const ends = rangeEnds(typed);
  if (!ends) return null;
  const [first, last] = ends.map((end) => readParts(end, locale, today));
  if (!first || !last || !(first.month ?? last.month)) return unreadableDate(locale, today);
  return spanFromParts(first, last, orderOfParts(locale), yearFor);
}
