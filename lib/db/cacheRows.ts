// Summaries and search words. Both are made from the trips, and can be made again at any time.
import { insertRows, orUpdate, selectJson, type Sql } from '@/lib/db/sql';
import type { Day } from '@/lib/rules/dates/day';
import { fold } from '@/lib/rules/text/fold';
import type { WholeTrip } from '@/lib/rules/trips/schema';
import { mentionSources, summarize, type TripSummary } from '@/lib/rules/trips/summary';

/** Raise this when `cacheTrips` would write anything else for the same trips. The next launch rebuilds the cache. */
export const CACHE_VERSION = 1;
export const CACHE_TABLES = ['trip_summaries', 'trip_words'];

/** Caches trips that have no summary stored, and returns their summaries. */
export async function cacheTrips(sql: Sql, trips: WholeTrip[]): Promise<TripSummary[]> {
  const summaries = trips.map(summarize);
  const summaryRows = summaries.map((trip) => [trip.endDate, trip.startDate, trip.id, JSON.stringify(trip)]);
  await insertRows(sql, 'trip_summaries', 'end_date, start_date, trip_id, summary', summaryRows);

  const wordRows = trips.map((trip, index) => [
    trip.id,
    '',
    [summaries[index].key, ...mentionSources(trip).map(([, text]) => fold(text))].join('\n'),
  ]);
  await insertRows(sql, 'trip_words', 'trip_id, date, words', wordRows, orUpdate('words'));
  return summaries;
}

const LATEST_FIRST = 'ORDER BY end_date DESC, start_date DESC, trip_id DESC';
const AS_ARRAY = `SELECT '[' || coalesce(group_concat(summary, ',' ${LATEST_FIRST}), '') || ']'`;

/** The trips at the top of the list: up to `size` that are not over yet, and as many memories. */
export function readFirstScreen(sql: Sql, today: Day, size: number): Promise<TripSummary[]> {
  const ahead = 'SELECT * FROM trip_summaries WHERE end_date >= ? ORDER BY start_date, end_date, trip_id LIMIT ?';
  const behind = `SELECT * FROM trip_summaries WHERE end_date < ? ${LATEST_FIRST} LIMIT ?`;
  const both = `SELECT * FROM (${ahead}) UNION ALL SELECT * FROM (${behind})`;
  return selectJson(sql, `${AS_ARRAY} FROM (${both})`, today, size, today, size);
}

/** The next trips in the journal's order, after the given one. */
export function readSummariesAfter(sql: Sql, last: TripSummary | undefined, size: number): Promise<TripSummary[]> {
  const page = `SELECT * FROM trip_summaries WHERE (end_date, start_date, trip_id) < (?, ?, ?) ${LATEST_FIRST} LIMIT ?`;
  return selectJson(
    sql,
    `${AS_ARRAY} FROM (${page})`,
    last?.endDate ?? 'last',
    last?.startDate ?? '',
    last?.id ?? '',
    size,
  );
}

/** The ids of trips that hold every one of these folded words somewhere. */
export function readIdsMentioning(sql: Sql, words: string[]): Promise<string[]> {
  const everyWord = words.map(() => 'instr(words, ?)').join(' AND ');
  return selectJson(sql, `SELECT json_group_array(trip_id) FROM trip_words WHERE ${everyWord}`, ...words);
}
