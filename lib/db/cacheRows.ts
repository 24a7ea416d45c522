// Summaries and search words. Both are made from the trips, and can be made again at any time.
import { insertRows, orUpdate, selectJson, type Sql } from '@/lib/db/sql';
import type { Day } from '@/lib/rules/dates/day';
import type { ShownTrip } from '@/lib/rules/stops/route';
import { fold } from '@/lib/rules/text/fold';
import type { WholeTrip } from '@/lib/rules/trips/schema';
import { daySources, mentionSources, summarize, type TripSummary } from '@/lib/rules/trips/summary';

/** Raise this when anything else would be cached for the same trips. The next launch rebuilds the cache. */
export const CACHE_VERSION = 5;
export const CACHE_TABLES = ['trip_summaries', 'trip_words'];

/** A trip's own words have a row with no date, and each written day has another. */
function storeWords(sql: Sql, rows: string[][]): Promise<void> {
  return insertRows(sql, 'trip_words', 'trip_id, date, words', rows, orUpdate('words'));
}

const folded = (sources: [label: string, text: string][]): string => sources.map(([, text]) => fold(text)).join('\n');

/** Caches what belongs to whole trips, which have no summary stored yet. Returns their summaries. */
export async function cacheTrips(sql: Sql, trips: ShownTrip[]): Promise<TripSummary[]> {
  const summaries = trips.map(summarize);
  const summaryRows = summaries.map((trip) => [trip.endDate, trip.startDate, trip.id, JSON.stringify(trip)]);
  await insertRows(sql, 'trip_summaries', 'end_date, start_date, trip_id, summary', summaryRows);
  const wordRows = trips.map((trip, index) => [
    trip.id,
    '',
    `${summaries[index].key}\n${folded(mentionSources(trip))}`,
  ]);
  await storeWords(sql, wordRows);
  return summaries;
}

export function cacheDays(sql: Sql, trips: Pick<WholeTrip, 'id' | 'days'>[]): Promise<void> {
  return storeWords(
    sql,
    trips.flatMap(({ id, days }) => days.map((day) => [id, day.date, folded(daySources(day))])),
  );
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

/** The ids of trips that hold every one of these folded words somewhere. All text is read once, for the longest word. */
export function readIdsMentioning(sql: Sql, words: string[]): Promise<string[]> {
  const longestFirst = [...words].sort((a, b) => b.length - a.length);
  const alsoHolds = ' AND EXISTS (SELECT 1 FROM trip_words WHERE trip_id = found.trip_id AND words GLOB ?)';
  return selectJson(
    sql,
    `WITH found AS MATERIALIZED (SELECT DISTINCT trip_id FROM trip_words NOT INDEXED WHERE words GLOB ?)
    SELECT json_group_array(trip_id) FROM found WHERE true${alsoHolds.repeat(words.length - 1)}`,
    // GLOB scans faster than instr(). Brackets make its wildcards plain.
    ...longestFirst.map((word) => `*${word.replace(/[*?[]/g, '[$&]')}*`),
  );
}

/** Up to `limit` days of a trip that hold a folded word: first those whose words have the most letters, then the earliest. */
export function readDatesMentioning(sql: Sql, tripId: string, words: string[], limit: number): Promise<Day[]> {
  const weight = 'SELECT sum(length(value)) FROM json_each(?) WHERE instr(words, value)';
  const days = `SELECT date, (${weight}) AS weight FROM trip_words WHERE trip_id = ? AND date > '' AND weight > 0`;
  const query = `SELECT json_group_array(date) FROM (${days} ORDER BY weight DESC, date LIMIT ?)`;
  return selectJson(sql, query, JSON.stringify(words), tripId, limit);
}
