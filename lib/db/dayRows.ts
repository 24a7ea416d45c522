import { cacheDays } from '@/lib/db/cacheRows';
import { insertRows, selectJson, type Sql } from '@/lib/db/sql';
import type { Day } from '@/lib/rules/dates/day';
import { isWritten } from '@/lib/rules/days/days';
import type { TripDay, WholeTrip } from '@/lib/rules/trips/schema';

export const SELECT_DAYS = `SELECT json_group_array(json_object('date', date, 'plan', plan, 'diary', diary) ORDER BY date) FROM trip_days`;

const AMONG = 'trip_id = ? AND date IN (SELECT value FROM json_each(?))';

/** A trip's written days in order: all of them, or those among some dates. */
export function readDays(sql: Sql, tripId: string, dates?: Day[]): Promise<TripDay[]> {
  if (!dates) return selectJson(sql, `${SELECT_DAYS} WHERE trip_id = ?`, tripId);
  return selectJson(sql, `${SELECT_DAYS} WHERE ${AMONG}`, tripId, JSON.stringify(dates));
}

export function readWrittenDates(sql: Sql, tripId: string): Promise<Day[]> {
  return selectJson(sql, 'SELECT json_group_array(date ORDER BY date) FROM trip_days WHERE trip_id = ?', tripId);
}

export function insertDays(sql: Sql, trips: Pick<WholeTrip, 'id' | 'days'>[]): Promise<void> {
  const rows = trips.flatMap(({ id, days }) => days.map(({ date, plan, diary }) => [id, date, plan, diary]));
  return insertRows(sql, 'trip_days', 'trip_id, date, plan, diary', rows);
}

/** Rewrites some days of a trip and no others. A blank day has no row. */
export async function writeDays(sql: Sql, tripId: string, days: TripDay[]): Promise<void> {
  const dates = JSON.stringify(days.map((day) => day.date));
  for (const table of ['trip_days', 'trip_words'])
    await sql.runAsync(`DELETE FROM ${table} WHERE ${AMONG}`, [tripId, dates]);
  const written = days.filter(isWritten);
  await insertDays(sql, [{ id: tripId, days: written }]);
  await cacheDays(sql, tripId, written);
}
