import { toDay } from '@/lib/rules/dates/day';
import { monthOfWord } from '@/lib/rules/dates/vocabulary';
import { queryWords } from '@/lib/rules/text/fold';
import type { Span } from '@/lib/rules/trips/status';

/** One way to read a query: words to find, in the trips that touch a month if it names one. */
export type QueryReading = { words: string[]; month?: Span };

/** A query as plain words, and, if it holds something like "April 2025", also as that month and the other words. */
export function readingsOf(query: string, locale: string): QueryReading[] {
  const words = queryWords(query);
  const at = words.findIndex((word) => /^\d{4}$/.test(word));
  const name = at < 0 ? undefined : [words[at - 1], words[at + 1]].find((word) => word && monthOfWord(word, locale));
  if (!name) return [{ words }];
  const [startDate, endDate] = [1, 31].map((date) => toDay(Number(words[at]), monthOfWord(name, locale), date));
  return [
    { words },
    { words: words.filter((word) => word !== name && word !== words[at]), month: { startDate, endDate } },
  ];
}

export const inMonth = (trip: Span, month?: Span): boolean =>
  !month || (trip.startDate <= month.endDate && trip.endDate >= month.startDate);
