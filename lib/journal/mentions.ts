import { readDatesMentioning, readIdsMentioning } from '@/lib/db/cacheRows';
import { readDays } from '@/lib/db/dayRows';
import { readTrip } from '@/lib/db/tripRows';
import { journalDatabase } from '@/lib/journal/store';
import { findMentions, type Mention } from '@/lib/rules/search/mention';

/** The ids of trips with all the words anywhere in them, or null if the search was overtaken before its turn. */
export function findMentioning(words: string[], wanted: () => boolean): Promise<string[] | null> {
  return journalDatabase().read(async (sql) => (wanted() ? readIdsMentioning(sql, words) : null));
}

/** Where a trip holds the words, its days included. It gives none if it was overtaken before its turn. */
export function loadMentions(id: string, words: string[], wanted: () => boolean): Promise<Mention[]> {
  return journalDatabase().read(async (sql) => {
    if (!wanted()) return [];
    const [trip, dates] = await Promise.all([readTrip(sql, id), readDatesMentioning(sql, id, words)]);
    return trip ? findMentions(trip, words, dates.length > 0 ? await readDays(sql, id, dates) : []) : [];
  });
}
