// Search in long texts. Typing overtakes most of these reads, so one that is no longer wanted at its turn is skipped.
import { queryOptions } from '@tanstack/react-query';
import { readDatesMentioning, readIdsMentioning } from '@/lib/db/cacheRows';
import { readDays } from '@/lib/db/dayRows';
import type { Work } from '@/lib/db/sql';
import { readTrip } from '@/lib/db/tripRows';
import { KEYS } from '@/lib/journal/queryClient';
import { journalDatabase } from '@/lib/journal/store';
import { findMentions, wordsToMention } from '@/lib/rules/search/mention';

const readIfWanted = <T>(signal: AbortSignal, work: Work<T>): Promise<T | null> =>
  journalDatabase().read(async (sql) => (signal.aborted ? null : work(sql)));

/** For each list of words, the ids of the trips that hold them all somewhere. */
export const mentioningQuery = (wordLists: string[][]) =>
  queryOptions({
    queryKey: [...KEYS.search, 'trips', wordLists],
    queryFn: ({ signal }) =>
      readIfWanted(signal, async (sql) => {
        const found: Set<string>[] = [];
        for (const words of wordLists) found.push(new Set(words.length > 0 ? await readIdsMentioning(sql, words) : []));
        return found;
      }),
  });

/** Where a trip holds the words, in at most `limit` texts. Null if the trip is gone. */
export const mentionsQuery = (id: string, words: string[], limit: number) =>
  queryOptions({
    queryKey: [...KEYS.search, 'in', id, words, limit],
    queryFn: ({ signal }) =>
      readIfWanted(signal, async (sql) => {
        const trip = await readTrip(sql, id);
        if (!trip) return null;
        // One day beyond the limit tells whether there are more.
        const dates = await readDatesMentioning(sql, id, wordsToMention(trip, words), limit + 1);
        return findMentions(trip, words, await readDays(sql, id, dates), limit);
      }),
  });
