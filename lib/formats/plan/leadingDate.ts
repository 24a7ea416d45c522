import type { Day } from '@/lib/rules/dates/day';
import { parseDay } from '@/lib/rules/dates/parseDay';
import { dateWordKind } from '@/lib/rules/dates/vocabulary';
import type { YearRule } from '@/lib/rules/dates/yearRules';

export type DateContext = { locale: string; today: Day; yearFor: YearRule };

/** `weak` marks two bare numbers, such as 1/2, which are as often something else. */
export type LeadingDate = { date: Day; length: number; weak: boolean };

/** A number or a word, and what stands before it. A number that begins a time of day is neither. */
const TOKEN =
  /([^\p{L}\p{N}]{0,5})(?:(\p{Nd}+)(?![\p{Nd}]|:\d)(?:st|nd|rd|th|er|[年月日년월일])?(?!\p{L})|(\p{Nd}+)[年月日년월일]|([\p{L}\p{M}]+))/uy;
const WITHIN_DATE = /^(?:[/-]|[.,]{0,2} {0,2})$/;
const MOST_TOKENS = 7;

/** The date that a text begins with. What the Editor's reader could also take in, such as "15 km", is left out. */
export function leadingDate(text: string, { locale, today, yearFor }: DateContext): LeadingDate | null {
  let found: LeadingDate | null = null;
  let [numbers, words, afterWeekday] = [0, 0, false];
  for (let end = 0, count = 0; count < MOST_TOKENS; count++) {
    TOKEN.lastIndex = end;
    const match = TOKEN.exec(text);
    if (!match || !(afterWeekday || WITHIN_DATE.test(match[1]))) break;
    end += match[0].length;
    const number = match[2] ?? match[3];
    const kind = number ? 'number' : dateWordKind(match[4], locale);
    const isYear = /^(19|20)\d\d$/.test(number) || (words === 0 && /^[./-]$/.test(match[1]));
    if (!kind || (found && kind !== 'filler' && !(number && isYear))) break;
    afterWeekday = kind === 'weekday' && numbers === 0;
    if (number) numbers++;
    else words++;
    const date = numbers > 0 && kind !== 'filler' && parseDay(text.slice(0, end), locale, today, yearFor).value;
    if (date) found = { date, length: end, weak: words === 0 && numbers === 2 };
  }
  return found;
}
