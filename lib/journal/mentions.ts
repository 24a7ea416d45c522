import { readDatesMentioning, readIdsMentioning } from '@/lib/db/cacheRows';
import { readDays } from '@/lib/db/dayRows';
import { readTrip } from '@/lib/db/tripRows';
import { journalDatabase } from '@/lib/journal/store';
import { findMentions, type Mentions, wordsToMention } from '@/lib/rules/search/mention';

/** The ids of trips with all the words anywhere in them, or null if the search was overtaken before its turn. */
export function findMentioning(words: string[], wanted: () => boolean): Promise<string[] | null> {
  return journalDatabase().read(async (sql) => (wanted() ? readIdsMentioning(sql, words) : null));
}

/** Where a trip holds the words, in at most `limit` texts. Null if the trip is gone, or the search was overtaken. */
export function loadMentions(
  id: string,
  words: string[],
  limit: number,
  wanted: () => boolean,
): Promise<Mentions | null> {
  return journalDatabase().read(async (sql) => {
    const trip = wanted() ? await readTrip(sql, id) : null;
    if (!trip) return null;
    // One day beyond the limit tells whether there are more.
    const dates = await readDatesMentioning(sql, id, wordsToMention(trip, words), limit + 1);
    return findMentions(trip, words, dates.length > 0 ? await readDays(sql, id, dates) : [], limit);
  });
}
