import { cacheDays } from '@/lib/db/cacheRows';
import { GIVEN, insertRows, selectJson, type Sql } from '@/lib/db/sql';
import type { Day } from '@/lib/rules/dates/day';
import { blankDay, isWritten } from '@/lib/rules/days/days';
import type { RoutedTrip } from '@/lib/rules/stops/route';
import type { TripDay, WholeTrip } from '@/lib/rules/trips/schema';

const DAY = `json_object('date', date, 'plan', plan, 'diary', diary, 'stops', json(stops))`;

export const SELECT_DAYS = `SELECT json_group_array(${DAY} ORDER BY date) FROM trip_days`;

const AMONG = `trip_id = ? AND date IN ${GIVEN}`;

/** A trip's written days in order: all of them, or those among some dates. */
export function readDays(sql: Sql, tripId: string, dates?: Day[]): Promise<TripDay[]> {
  if (!dates) return selectJson(sql, `${SELECT_DAYS} WHERE trip_id = ?`, tripId);
  return selectJson(sql, `${SELECT_DAYS} WHERE ${AMONG}`, tripId, JSON.stringify(dates));
}

/** The days on some dates, in that order, blank ones included. */
export async function readDaysOn(sql: Sql, tripId: string, dates: Day[]): Promise<TripDay[]> {
  const written = new Map((await readDays(sql, tripId, dates)).map((day) => [day.date, day]));
  return dates.map((date) => written.get(date) ?? blankDay(date));
}

/** The stops of each day that has some. An index finds these without reading the texts of other days. */
export function readStopDays(sql: Sql, tripId: string): Promise<RoutedTrip['days']> {
  const day = `json_object('date', date, 'stops', json(stops))`;
  return selectJson(
    sql,
    `SELECT json_group_array(${day} ORDER BY date) FROM trip_days WHERE trip_id = ? AND stops != '[]'`,
    tripId,
  );
}

export function readLastDiaryDate(sql: Sql, tripId: string): Promise<Day | null> {
  return selectJson(sql, `SELECT json_quote(max(date)) FROM trip_days WHERE trip_id = ? AND diary != ''`, tripId);
}

export function readWrittenDates(sql: Sql, tripId: string): Promise<Day[]> {
  return selectJson(sql, 'SELECT json_group_array(date ORDER BY date) FROM trip_days WHERE trip_id = ?', tripId);
}

export async function insertDays(sql: Sql, trips: Pick<WholeTrip, 'id' | 'days'>[]): Promise<void> {
  const rows = trips.flatMap(({ id, days }) =>
    days.map(({ date, plan, diary, stops }) => [id, date, plan, diary, JSON.stringify(stops)]),
  );
  await insertRows(sql, 'trip_days', 'trip_id, date, plan, diary, stops', rows);
  await cacheDays(sql, trips);
}

/** Rewrites some days of a trip and no others. A blank day has no row. */
export async function writeDays(sql: Sql, tripId: string, days: TripDay[]): Promise<void> {
  const dates = JSON.stringify(days.map((day) => day.date));
  for (const table of ['trip_days', 'trip_words'])
    await sql.runAsync(`DELETE FROM ${table} WHERE ${AMONG}`, [tripId, dates]);
  await insertDays(sql, [{ id: tripId, days: days.filter(isWritten) }]);
}
