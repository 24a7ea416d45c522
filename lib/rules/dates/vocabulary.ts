import { toDay } from '@/lib/rules/dates/day';
import { formatDay } from '@/lib/rules/dates/format';
import { remembered } from '@/lib/rules/remembered';
import { plainDigits } from '@/lib/rules/text/digits';
import { fold } from '@/lib/rules/text/fold';

export type Part = 'day' | 'month' | 'year';
type Vocabulary = { order: Part[]; months: string[][]; weekdays: Set<string>; fillers: Set<string> };

/** The Han signs for year, month and day only separate, and a weekday can follow one with no space. */
const WORD = /(?:(?![年月日])[\p{L}\p{M}])+/gu;

/** Dots are dropped first, since some regions shorten a month with dots inside it. */
export const wordsOf = (text: string): string[] => fold(text).replaceAll('.', '').match(WORD) ?? [];

/** Learns a region's order, month and weekday names and filler words ("de", "г") from the way it prints dates. */
const vocabulary = remembered((locale): Vocabulary => {
  const sample = plainDigits(formatDay('2033-11-22', locale, 'numeric'));
  const at = { day: sample.indexOf('22'), month: sample.indexOf('11'), year: sample.indexOf('33') };
  const printed = Array.from({ length: 12 }, (_, index) =>
    (['dayAndMonth', 'monthName', 'medium'] as const).flatMap((style) =>
      wordsOf(formatDay(toDay(2033, index + 1, 1), locale, style)),
    ),
  );
  const fillers = new Set(printed[0].filter((word) => printed[6].includes(word)));
  return {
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
});

/** Short forms that people still write and that systems no longer print. */
const OLDER_FORMS = new Map([
  ['mrz', 'march'],
  ['maerz', 'march'],
]);

/** The month that a word names or begins, from 1, or 0 when it fits none or several. */
function monthNamed(word: string, locale: string): number {
  const { months } = vocabulary(locale);
  const exact = months.findIndex((names) => names.includes(word));
  if (exact >= 0) return exact + 1;
  const begun = months.filter((names) => word.length >= 3 && names.some((name) => name.startsWith(word)));
  return begun.length === 1 ? months.indexOf(begun[0]) + 1 : 0;
}

export const monthOfWord = (word: string, locale: string): number =>
  monthNamed(word, locale) || monthNamed(OLDER_FORMS.get(word) ?? word, 'en');

export const orderOfParts = (locale: string): Part[] => vocabulary(locale).order;

/** What a word can be in a date, in the region's language or English. */
export function dateWordKind(typed: string, locale: string): 'month' | 'weekday' | 'filler' | null {
  const [word = 'of'] = wordsOf(typed);
  const [own, english] = [vocabulary(locale), vocabulary('en')];
  if (word === 'of' || own.fillers.has(word)) return 'filler';
  const names = [...own.weekdays, ...english.weekdays];
  if (names.includes(word)) return 'weekday';
  if (monthOfWord(word, locale)) return 'month';
  return word.length >= 3 && names.some((name) => name.startsWith(word)) ? 'weekday' : null;
}
