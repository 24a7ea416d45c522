import { type Day, isDay, toDay, yearOf } from '@/lib/rules/dates/day';
import { formatDay } from '@/lib/rules/dates/format';
import { plainDigits } from '@/lib/rules/text/digits';
import { fold } from '@/lib/rules/text/fold';
import type { Reading } from '@/types/reading';

type Part = 'day' | 'month' | 'year';
type Vocabulary = { order: Part[]; months: string[][]; weekdays: Set<string>; fillers: Set<string> };

const LONGEST = 60;
/** The Han signs for year, month and day only separate, and a weekday can follow one with no space. */
const WORD = /(?:(?![年月日])[\p{L}\p{M}])+/gu;
const vocabularies = new Map<string, Vocabulary>();

/** Dots are dropped first, since some regions shorten a month with dots inside it. */
const wordsOf = (text: string): string[] => fold(text).replaceAll('.', '').match(WORD) ?? [];

/** Learns a region's order, month and weekday names and filler words ("de", "г") from the way it prints dates. */
function vocabulary(locale: string): Vocabulary {
  const known = vocabularies.get(locale);
  if (known) return known;
  const sample = plainDigits(formatDay('2033-11-22', locale, 'numeric'));
  const at = { day: sample.indexOf('22'), month: sample.indexOf('11'), year: sample.indexOf('33') };
  const printed = Array.from({ length: 12 }, (_, index) =>
    (['dayAndMonth', 'monthName', 'medium'] as const).flatMap((style) =>
      wordsOf(formatDay(toDay(2033, index + 1, 1), locale, style)),
    ),
  );
  const fillers = new Set(printed[0].filter((word) => printed[6].includes(word)));
  const learned = {
    order: (['day', 'month', 'year'] as Part[]).sort((a, b) => at[a] - at[b]),
    months: printed.map((words) => words.filter((word) => !fillers.has(word))),
    weekdays: new Set(
      [1, 2, 3, 4, 5, 6, 7].flatMap((date) =>
        (['shortWeekday', 'weekdayName'] as const).flatMap((style) =>
          wordsOf(formatDay(toDay(2033, 1, date), locale, style)),
        ),
      ),
    ),
    fillers,
  };
  vocabularies.set(locale, learned);
  return learned;
}

/** The month that a word names or begins, from 1, or 0 when it fits none or several. */
function monthNamed(word: string, locale: string): number {
  const { months } = vocabulary(locale);
  const exact = months.findIndex((names) => names.includes(word));
  if (exact >= 0) return exact + 1;
  const begun = months.filter((names) => word.length >= 3 && names.some((name) => name.startsWith(word)));
  return begun.length === 1 ? months.indexOf(begun[0]) + 1 : 0;
}

/** Two digits mean the latest such year that is at most ten years ahead. */
function fullYear(typed: string, today: Day): number {
  if (typed.length !== 2) return Number(typed);
  const latest = yearOf(today) + 10;
  return latest - ((latest - Number(typed)) % 100);
}

/** Reads a typed date: ISO, digits in the region's order, or with a month name in the region's language or English. */
export function parseDay(typed: string, locale: string, today: Day): Reading<Day> {
  if (isDay(typed)) return { value: typed };
  const unreadable = { error: `Type a date like ${today} or ${formatDay(today, locale, 'numeric')}` };
  if (typed.length > LONGEST) return unreadable;
  const text = plainDigits(typed)
    .replace(/(\d)(st|nd|rd|th|er)\b/gi, '$1')
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3');
  const numbers = text.match(/\d+/g) ?? [];
  const { order, fillers, weekdays } = vocabulary(locale);

  const words = wordsOf(text).filter((word) => !fillers.has(word) && word !== 'of');
  const monthOf = (word: string): number => monthNamed(word, locale) || monthNamed(word, 'en');
  // A weekday is passed over unless nothing else names the month: Spanish "mar" is both Tuesday and March.
  const others = words.filter((word) => !weekdays.has(word) && !vocabulary('en').weekdays.has(word));
  if (others.length > 1 || (others.length === 1 && !monthOf(others[0]))) return unreadable;
  const namedMonth = (others.length > 0 ? others : numbers.length < 3 ? words : []).map(monthOf).findLast(Boolean);

  const needed = namedMonth ? 2 : 3;
  if (numbers.length === needed - 1 && numbers.every((number) => number.length <= 2)) return { error: 'Add the year' };
  if (numbers.length !== needed) return unreadable;

  let parts: Part[] = order;
  if (numbers[0]?.length === 4) parts = ['year', 'month', 'day'];
  else if (namedMonth && numbers[1].length === 4) parts = ['day', 'year'];
  if (namedMonth) parts = parts.filter((part) => part !== 'month');
  const typedAs = (part: Part): string => numbers[parts.indexOf(part)];

  const year = fullYear(typedAs('year'), today);
  const month = namedMonth ?? Number(typedAs('month'));
  if (year < 1000 || year > 9999 || typedAs('day').length > 2) return unreadable;
  if (month < 1 || month > 12) return { error: `There is no month ${month}. The order here is ${parts.join(', ')}` };
  const day = toDay(year, month, Number(typedAs('day')));
  if (isDay(day)) return { value: day };
  return { error: `${formatDay(toDay(year, month, 1), 'en', 'monthAndYear')} has no day ${Number(typedAs('day'))}` };
}
