import { type Day, isDay, toDay, yearOf } from '@/lib/rules/dates/day';
import { formatDay } from '@/lib/rules/dates/format';
import { dateWordKind, monthOfWord, orderOfParts, type Part, wordsOf } from '@/lib/rules/dates/vocabulary';
import type { YearRule } from '@/lib/rules/dates/yearRules';
import { plainDigits } from '@/lib/rules/text/digits';
import type { Reading } from '@/types/reading';

const LONGEST = 60;

/** Two digits mean the latest such year that is at most ten years ahead. */
function fullYear(typed: string, today: Day): number {
  if (typed.length !== 2) return Number(typed);
  const latest = yearOf(today) + 10;
  return latest - ((latest - Number(typed)) % 100);
}

/** The parts that a text gives of a date, unchecked. One or two can be left out. */
export type DateParts = Partial<Record<Part, number>>;

/** Eight digits are an ISO date if they can be, and otherwise in the region's order. */
function separated(text: string, order: Part[]): string {
  if (!/^\d{8}$/.test(text)) return text;
  const iso = text.replace(/(.{4})(..)/, '$1-$2-');
  return (isDay(iso) && /^(19|20)/.test(iso)) || order[0] === 'year' ? iso : text.replace(/(..)(..)/, '$1-$2-');
}

/** Reads ISO, digits in the region's order, or a month name in the region's language or English. */
export function readParts(typed: string, locale: string, today: Day, usual = orderOfParts(locale)): DateParts | null {
  if (typed.length > LONGEST) return null;
  const text = separated(plainDigits(typed).replace(/(\d)(st|nd|rd|th|er)\b/gi, '$1'), usual);
  const numbers: string[] = text.match(/\d+/g) ?? [];

  const words = wordsOf(text).filter((word) => dateWordKind(word, locale) !== 'filler');
  const monthOf = (word: string): number => monthOfWord(word, locale);
  // A weekday is passed over unless nothing else names the month: Spanish "mar" is both Tuesday and March.
  const others = words.filter((word) => dateWordKind(word, locale) !== 'weekday');
  if (others.length > 1 || (others.length === 1 && !monthOf(others[0]))) return null;
  const month = (others.length > 0 ? others : numbers.length < 3 ? words : []).map(monthOf).findLast(Boolean);

  const yearAt = numbers.findIndex((number) => number.length > 2);
  const missing = (month ? 2 : 3) - numbers.length;
  const leftOut: Part[] = yearAt < 0 ? ['year', 'month'] : ['day', 'month'];
  let order = usual;
  if (yearAt === 0) order = ['year', 'month', 'day'];
  else if (month && yearAt === 1) order = ['day', 'year'];
  const parts = order.filter((part) => !(month && part === 'month') && !leftOut.slice(0, missing).includes(part));
  if (missing < 0 || parts.length !== numbers.length) return null;

  const read: DateParts = { month };
  for (const [index, part] of parts.entries()) {
    read[part] = part === 'year' ? fullYear(numbers[index], today) : Number(numbers[index]);
    if (part === 'year' ? !/^\d{4}$/.test(String(read.year)) : numbers[index].length > 2) return null;
  }
  return read;
}

export const unreadableDate = (locale: string, today: Day): { error: string } => ({
  error: `Type a date like ${today} or ${formatDay(today, locale, 'numeric')}`,
});

/** Makes a day of its parts, or says what is wrong with them. `yearFor` supplies a year that was left out. */
export function dayFromParts({ day, month = 0, year }: DateParts, order: Part[], yearFor?: YearRule): Reading<Day> {
  if (month < 1 || month > 12) return { error: `There is no month ${month}. The order here is ${order.join(', ')}` };
  if (day === undefined) return { error: 'Add the day' };
  const known = year ?? yearFor?.(month, day);
  if (known === undefined || known > 9999) return { error: 'Add the year' };
  const value = toDay(known, month, day);
  return isDay(value)
    ? { value }
    : { error: `${formatDay(toDay(2000, month, 1), 'en', 'monthName')} ${known} has no day ${day}` };
}

export function parseDay(typed: string, locale: string, today: Day, yearFor?: YearRule): Reading<Day> {
  if (isDay(typed)) return { value: typed };
  const parts = readParts(typed, locale, today);
  if (parts?.month === undefined) return unreadableDate(locale, today);
  return dayFromParts(parts, /^\s*\d{4}/.test(typed) ? ['year', 'month', 'day'] : orderOfParts(locale), yearFor);
}
