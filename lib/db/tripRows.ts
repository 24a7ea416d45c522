import { selectJson, type Sql } from '@/lib/db/database';
import { fold } from '@/lib/rules/text/fold';
import type { Trip } from '@/lib/rules/trips/schema';
import { mentionSources, summarize, type TripSummary } from '@/lib/rules/trips/summary';

/**
 * A row of `trips` as JSON. It is the app's Trip and the backup file's trip at once. Some versions of SQLite forget
 * that a subquery gave JSON, hence the json() around each.
 */
const TRIP_JSON = `json_object(
  'id', id, 'title', title, 'description', description, 'notes', notes,
  'startDate', start_date, 'endDate', end_date, 'rating', rating, 'companions', json(companions),
  'budget', json(budget), 'currency', currency, 'createdAt', created_at, 'updatedAt', updated_at,
  'place', json((
    SELECT json_object('tripId', trip_id, 'label', label, 'street', street, 'city', city, 'region', region,
      'country', country, 'countryCode', country_code, 'lat', json(lat), 'lon', json(lon), 'source', source)
    FROM places WHERE trip_id = trips.id)),
  'photos', json((
    SELECT json_group_array(json_object('assetId', asset_id, 'sortIndex', sort_index) ORDER BY sort_index, asset_id)
    FROM photo_links WHERE trip_id = trips.id)))`;

const DERIVED_TABLES = ['places', 'trip_summaries', 'trip_words'];
const CHILD_TABLES = [...DERIVED_TABLES, 'photo_links'];

export function readTrip(sql: Sql, id: string): Promise<Trip | null> {
  return selectJson(sql, `SELECT ${TRIP_JSON} FROM trips WHERE id = ?`, id);
}

export type TripPage = { text: string; bytes: number; last: number };

/** The trips after a position, in the order they were added, as JSON objects with commas between them. */
export function readTripPage(sql: Sql, after: number, size: number): Promise<TripPage | null> {
  return sql.getFirstAsync<TripPage>(
    `SELECT text, octet_length(text) AS bytes, last FROM (
      SELECT group_concat(trip, ',' || char(10) ORDER BY position) AS text, max(position) AS last
      FROM (SELECT rowid AS position, ${TRIP_JSON} AS trip FROM trips WHERE rowid > ? ORDER BY rowid LIMIT ?)
    ) WHERE last IS NOT NULL`,
    [after, size],
  );
}

type Cell = string | number | null;

/** Inserts any number of rows with one statement. They travel as one bound JSON text, never as SQL. */
async function insert(sql: Sql, table: string, columns: string, rows: Cell[][], onConflict = ''): Promise<void> {
  if (rows.length === 0) return;
  const cells = columns.split(', ').map((_, index) => `value ->> ${index}`);
  const statement = `INSERT INTO ${table} (${columns}) SELECT ${cells} FROM json_each(?) WHERE true ${onConflict}`;
  await sql.runAsync(statement, [JSON.stringify(rows)]);
}

const TRIP_COLUMNS =
  'id, title, start_date, end_date, rating, companions, budget, currency, created_at, updated_at, description, notes';
const UPDATE_TRIP = `ON CONFLICT (id) DO UPDATE SET ${TRIP_COLUMNS.replace('id, ', '').replace(/\w+/g, '$& = excluded.$&')}`;

const digits = (number: number | null): string | null => (number === null ? null : String(number));

/** Writes trips that have no place, summary or words stored yet, and returns their summaries. */
export async function insertTrips(sql: Sql, trips: Trip[]): Promise<TripSummary[]> {
  const summaries = trips.map(summarize);
  const tripRows = trips.map((trip) => [
    ...[trip.id, trip.title, trip.startDate, trip.endDate, trip.rating, JSON.stringify(trip.companions)],
    ...[digits(trip.budget), trip.currency, trip.createdAt, trip.updatedAt, trip.description, trip.notes],
  ]);
  await insert(sql, 'trips', TRIP_COLUMNS, tripRows, UPDATE_TRIP);

  const placeRows = trips.flatMap(({ id, place }) => {
    if (!place) return [];
    const { label, street, city, region, country, countryCode, lat, lon, source } = place;
    return [[id, label, street, city, region, country, countryCode, digits(lat), digits(lon), source]];
  });
  await insert(
    sql,
    'places',
    'trip_id, label, street, city, region, country, country_code, lat, lon, source',
    placeRows,
  );

  const linkRows = trips.flatMap(({ id, photos, updatedAt }) =>
    photos.map(({ assetId, sortIndex }) => [id, assetId, sortIndex, updatedAt]),
  );
  const keepLink = 'ON CONFLICT DO UPDATE SET sort_index = excluded.sort_index';
  await insert(sql, 'photo_links', 'trip_id, asset_id, sort_index, added_at', linkRows, keepLink);

  const summaryRows = summaries.map((trip) => [trip.endDate, trip.startDate, trip.id, JSON.stringify(trip)]);
  await insert(sql, 'trip_summaries', 'end_date, start_date, trip_id, summary', summaryRows);

  const wordRows = trips.map((trip, index) => [
    trip.id,
    [summaries[index].key, ...mentionSources(trip).map(([, text]) => fold(text))].join('\n'),
  ]);
  await insert(sql, 'trip_words', 'trip_id, words', wordRows);
  return summaries;
}

async function deleteFrom(sql: Sql, tables: string[], id: string): Promise<void> {
  for (const table of tables) await sql.runAsync(`DELETE FROM ${table} WHERE trip_id = ?`, [id]);
}

/** Adds or rewrites one trip. Photo links that stay keep their id and the time they were added. */
export async function writeTrip(sql: Sql, trip: Trip): Promise<TripSummary> {
  await deleteFrom(sql, DERIVED_TABLES, trip.id);
  await sql.runAsync('DELETE FROM photo_links WHERE trip_id = ? AND asset_id NOT IN (SELECT value FROM json_each(?))', [
    trip.id,
    JSON.stringify(trip.photos.map((photo) => photo.assetId)),
  ]);
  return (await insertTrips(sql, [trip]))[0];
}

export async function eraseTrip(sql: Sql, id: string): Promise<void> {
  await deleteFrom(sql, CHILD_TABLES, id);
  await sql.runAsync('DELETE FROM trips WHERE id = ?', [id]);
}

export async function eraseAllTrips(sql: Sql): Promise<void> {
  await sql.execAsync([...CHILD_TABLES, 'trips'].map((table) => `DELETE FROM ${table};`).join(''));
}

export async function markLink(sql: Sql, tripId: string, assetId: string, missing: boolean): Promise<void> {
  const flag = Number(missing);
  const statement = 'UPDATE photo_links SET missing = ? WHERE trip_id = ? AND asset_id = ? AND missing != ?';
  await sql.runAsync(statement, [flag, tripId, assetId, flag]);
}
