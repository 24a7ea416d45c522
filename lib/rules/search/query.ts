import { toDay } from '@/lib/rules/dates/day';
import { formatDay } from '@/lib/rules/dates/format';
import { monthOfWord } from '@/lib/rules/dates/vocabulary';
import { countryAtEnd, countryNamesOf } from '@/lib/rules/places/countries';
import { namesOfCountry } from '@/lib/rules/places/countryCodes';
import { remembered } from '@/lib/rules/remembered';
import { fold, queryWords } from '@/lib/rules/text/fold';
import type { Place } from '@/lib/rules/trips/schema';
import type { Span } from '@/lib/rules/trips/status';

/** A month of one year, or, as its number, of any year. */
type Month = Span | number;

/** One way to read a query: words to find, in the trips that touch a month if it names one. */
export type QueryReading = {
  words: string[];
  month?: Month;
  /** The country that the words name. An address does not spell out its `code`, so there the words need not be found. */
  country?: { name: string; code: boolean };
};

const YEAR = /^\d{4}$/;
const MONTH_FIRST = /^(0?[1-9]|1[0-2])[-/.](\d{4})$/;
const YEAR_FIRST = /^(\d{4})[-/.](0?[1-9]|1[0-2])$/;
const NO_PARTS = { street: null, city: null, region: null, country: null, countryCode: null, lat: null, lon: null };

const monthIn = (year: string, month: number): Span => ({
  startDate: toDay(Number(year), month, 1),
  endDate: toDay(Number(year), month, 31),
});

const wholeNames = remembered((locale) =>
  Array.from({ length: 12 }, (_, index) => fold(formatDay(toDay(2033, index + 1, 1), locale, 'monthName'))),
);

/** The month that a word is by itself. A name must be whole, since "mar" is more likely the start of Marrakesh. */
function monthAlone(word: string, locale: string): Month {
  const [monthFirst, yearFirst] = [MONTH_FIRST.exec(word), YEAR_FIRST.exec(word)];
  if (monthFirst) return monthIn(monthFirst[2], Number(monthFirst[1]));
  if (yearFirst) return monthIn(yearFirst[1], Number(yearFirst[2]));
  return wholeNames(locale).indexOf(word) + 1 || wholeNames('en').indexOf(word) + 1;
}

/** The month that some words name, such as "Apr 2009", "4/2009", "2009-04" or "April", and the other words. */
function asMonth(words: string[], locale: string): QueryReading | undefined {
  const without = (...used: string[]): string[] => words.filter((word) => !used.includes(word));
  const at = words.findIndex((word) => YEAR.test(word));
  const name = at < 0 ? undefined : [words[at - 1], words[at + 1]].find((word) => word && monthOfWord(word, locale));
  if (name) return { words: without(name, words[at]), month: monthIn(words[at], monthOfWord(name, locale)) };
  const alone = words.find((word) => monthAlone(word, locale));
  return alone ? { words: without(alone), month: monthAlone(alone, locale) } : undefined;
}

function countryOf(words: string[]): QueryReading['country'] {
  const label = words.join(' ');
  if (label.length < 2) return undefined;
  const [coded] = label.length === 2 ? namesOfCountry(label.toUpperCase()) : [];
  if (coded) return { name: coded, code: true };
  const typed: Place = { ...NO_PARTS, label, source: 'manual' };
  return countryAtEnd(label) ? { name: countryNamesOf(typed)[0], code: false } : undefined;
}

/** A query as plain words, and, if it names a month, also as that month and the other words. */
export function readingsOf(query: string, locale: string): QueryReading[] {
  const words = queryWords(query);
  const dated = asMonth(words, locale);
  return [{ words }, ...(dated ? [dated] : [])].map((reading) => ({ ...reading, country: countryOf(reading.words) }));
}

const monthsSinceYear0 = (day: string): number => Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7));

export function inMonth(trip: Span, month?: Month): boolean {
  if (!month) return true;
  if (typeof month !== 'number') return trip.startDate <= month.endDate && trip.endDate >= month.startDate;
  const first = monthsSinceYear0(trip.startDate);
  return (month - (first % 12) + 12) % 12 <= monthsSinceYear0(trip.endDate) - first;
}
