import { selectJson, type Sql } from '@/lib/db/database';
import type { Day } from '@/lib/rules/dates/day';
import type { TripSummary } from '@/lib/rules/trips/summary';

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
