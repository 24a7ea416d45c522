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

/**
 * Reads a typed date: ISO, digits in the region's order, or with a month name in the region's language or English.
 * `yearFor` supplies a year that was left out.
 */
export function parseDay(typed: string, locale: string, today: Day, yearFor?: YearRule): Reading<Day> {
  if (isDay(typed)) return { value: typed };
  const unreadable = { error: `Type a date like ${today} or ${formatDay(today, locale, 'numeric')}` };
  if (typed.length > LONGEST) return unreadable;
  const text = plainDigits(typed)
    .replace(/(\d)(st|nd|rd|th|er)\b/gi, '$1')
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3');
  const numbers = text.match(/\d+/g) ?? [];

  const words = wordsOf(text).filter((word) => dateWordKind(word, locale) !== 'filler');
  const monthOf = (word: string): number => monthOfWord(word, locale);
  // A weekday is passed over unless nothing else names the month: Spanish "mar" is both Tuesday and March.
  const others = words.filter((word) => dateWordKind(word, locale) !== 'weekday');
  if (others.length > 1 || (others.length === 1 && !monthOf(others[0]))) return unreadable;
  const namedMonth = (others.length > 0 ? others : numbers.length < 3 ? words : []).map(monthOf).findLast(Boolean);

  const needed = namedMonth ? 2 : 3;
  const yearless = numbers.length === needed - 1 && numbers.every((number) => number.length <= 2);
  if (yearless && !yearFor) return { error: 'Add the year' };
  if (!yearless && numbers.length !== needed) return unreadable;

  let parts: Part[] = orderOfParts(locale);
  if (numbers[0]?.length === 4) parts = ['year', 'month', 'day'];
  else if (namedMonth && numbers[1]?.length === 4) parts = ['day', 'year'];
  if (namedMonth) parts = parts.filter((part) => part !== 'month');
  if (yearless) parts = parts.filter((part) => part !== 'year');
  const typedAs = (part: Part): string => numbers[parts.indexOf(part)];

  const month = namedMonth ?? Number(typedAs('month'));
  const year = yearless && yearFor ? yearFor(month, Number(typedAs('day'))) : fullYear(typedAs('year'), today);
  if (year < 1000 || year > 9999 || typedAs('day').length > 2) return unreadable;
  if (month < 1 || month > 12) return { error: `There is no month ${month}. The order here is ${parts.join(', ')}` };
  const day = toDay(year, month, Number(typedAs('day')));
  if (isDay(day)) return { value: day };
  return { error: `${formatDay(toDay(year, month, 1), 'en', 'monthAndYear')} has no day ${Number(typedAs('day'))}` };
}
