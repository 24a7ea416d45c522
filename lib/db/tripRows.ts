import { CACHE_TABLES, cacheTrips } from '@/lib/db/cacheRows';
import { insertDays, readStopDays, SELECT_DAYS } from '@/lib/db/dayRows';
import { type Cell, GIVEN, insertRows, orUpdate, selectJson, type Sql } from '@/lib/db/sql';
import { inBatches, type Progress } from '@/lib/rules/queue';
import type { Trip, WholeTrip } from '@/lib/rules/trips/schema';
import type { TripSummary } from '@/lib/rules/trips/summary';

/** A JSON patch leaves out the keys that are null. */
const LINK = `json_patch('{}', json_object('assetId', asset_id, 'sortIndex', sort_index,
  'takenAt', taken_at, 'width', width, 'height', height, 'date', date, 'name', name))`;

const flag = (column: string): string => `json(iif(${column}, 'true', 'false'))`;

/** The parts of the app's Trip. Some versions of SQLite forget that a subquery gave JSON, hence each json(). */
export const OWN_FIELDS = `
  'id', id, 'title', title, 'description', description, 'notes', notes,
  'startDate', start_date, 'endDate', end_date, 'rating', rating, 'companions', json(companions),
  'budget', json(budget), 'spent', json(spent), 'currency', currency, 'idea', ${flag('idea')}, 'rough', ${flag('rough')},
  'createdAt', created_at, 'updatedAt', updated_at`;
export const PLACE = `'place', json((
    SELECT json_object('label', label, 'street', street, 'city', city, 'region', region,
      'country', country, 'countryCode', country_code, 'lat', json(lat), 'lon', json(lon), 'source', source)
    FROM places WHERE trip_id = trips.id))`;
export const PHOTOS = `'photos', json((
    SELECT json_group_array(${LINK} ORDER BY sort_index, asset_id) FROM photo_links WHERE trip_id = trips.id))`;

const TRIP = `${OWN_FIELDS}, ${PLACE}, ${PHOTOS}`;
const WHOLE_TRIP = `${TRIP}, 'days', json((${SELECT_DAYS} WHERE trip_id = trips.id))`;

const CHILD_TABLES = [...CACHE_TABLES, 'places', 'photo_links', 'trip_days'];

export function readTrip(sql: Sql, id: string): Promise<Trip | null> {
  return selectJson(sql, `SELECT json_object(${TRIP}) FROM trips WHERE id = ?`, id);
}

export function readWholeTrips(sql: Sql, ids: string[]): Promise<WholeTrip[]> {
  const query = `SELECT json_group_array(json_object(${WHOLE_TRIP})) FROM trips WHERE id IN ${GIVEN}`;
  return selectJson(sql, query, JSON.stringify(ids));
}

/** The trips after a position, in the order they were added, and the position of the last. */
export function readTripPage(sql: Sql, after: number, size: number): Promise<{ trips: WholeTrip[]; last: number }> {
  return selectJson(
    sql,
    `SELECT printf('{"last":%d,"trips":[%s]}', max(position), group_concat(trip, ','))
    FROM (SELECT rowid AS position, json_object(${WHOLE_TRIP}) AS trip FROM trips WHERE rowid > ? ORDER BY rowid LIMIT ?)`,
    after,
    size,
  );
}

const TRIP_COLUMNS =
  'title, start_date, end_date, rating, companions, budget, spent, currency, idea, rough, created_at, updated_at, description, notes';
const PLACE_COLUMNS = 'trip_id, label, street, city, region, country, country_code, lat, lon, source';
const LINK_COLUMNS = 'sort_index, taken_at, width, height, date, name';

const digits = (number: number | null): string | null => (number === null ? null : String(number));

function tripRow(trip: Trip): Cell[] {
  return [
    ...[trip.id, trip.title, trip.startDate, trip.endDate, trip.rating, JSON.stringify(trip.companions)],
    ...[digits(trip.budget), digits(trip.spent), trip.currency, Number(trip.idea), Number(trip.rough)],
    ...[trip.createdAt, trip.updatedAt, trip.description, trip.notes],
  ];
}

function placeRows({ id, place }: Trip): Cell[][] {
  if (!place) return [];
  const { label, street, city, region, country, countryCode, lat, lon, source } = place;
  return [[id, label, street, city, region, country, countryCode, digits(lat), digits(lon), source]];
}

function linkRows({ id, updatedAt, photos }: Trip): (Cell | undefined)[][] {
  return photos.map(({ assetId, sortIndex, takenAt, width, height, date, name }) => {
    return [id, assetId, updatedAt, sortIndex, takenAt, width, height, date, name];
  });
}

/** All but the days and the cache. */
async function insertOwnRows(sql: Sql, trips: Trip[]): Promise<void> {
  await insertRows(sql, 'trips', `id, ${TRIP_COLUMNS}`, trips.map(tripRow), orUpdate(TRIP_COLUMNS));
  await insertRows(sql, 'places', PLACE_COLUMNS, trips.flatMap(placeRows));
  const links = trips.flatMap(linkRows);
  await insertRows(sql, 'photo_links', `trip_id, asset_id, added_at, ${LINK_COLUMNS}`, links, orUpdate(LINK_COLUMNS));
}

const BATCH = 200;

/** Adds trips that the journal lacks, and returns their summaries. */
export async function insertTrips(sql: Sql, trips: WholeTrip[], onProgress?: Progress): Promise<TripSummary[]> {
  const summaries: TripSummary[] = [];
  for (const [batch, start] of inBatches(trips, BATCH)) {
    onProgress?.(start / trips.length);
    await insertOwnRows(sql, batch);
    await insertDays(sql, batch);
    summaries.push(...(await cacheTrips(sql, batch)));
  }
  return summaries;
}

async function deleteFrom(sql: Sql, tables: string[], ids: string[]): Promise<void> {
  for (const table of tables)
    await sql.runAsync(`DELETE FROM ${table} WHERE trip_id IN ${GIVEN}`, [JSON.stringify(ids)]);
}

/** Adds or rewrites one trip, and leaves its days alone. A photo link that stays keeps its id and when it was added. */
export async function writeTrip(sql: Sql, trip: Trip): Promise<TripSummary> {
  await deleteFrom(sql, ['places', 'trip_summaries'], [trip.id]);
  await sql.runAsync(`DELETE FROM photo_links WHERE trip_id = ? AND asset_id NOT IN ${GIVEN}`, [
    trip.id,
    JSON.stringify(trip.photos.map((photo) => photo.assetId)),
  ]);
  await insertOwnRows(sql, [trip]);
  return (await cacheTrips(sql, [{ ...trip, days: await readStopDays(sql, trip.id) }]))[0];
}

export async function touchTrip(sql: Sql, { id, updatedAt }: Trip): Promise<void> {
  await sql.runAsync('UPDATE trips SET updated_at = ? WHERE id = ?', [updatedAt, id]);
}

export async function eraseTrips(sql: Sql, ids: string[]): Promise<void> {
  await deleteFrom(sql, CHILD_TABLES, ids);
  await sql.runAsync(`DELETE FROM trips WHERE id IN ${GIVEN}`, [JSON.stringify(ids)]);
}

export function readTripIds(sql: Sql): Promise<string[]> {
  return selectJson(sql, 'SELECT json_group_array(id) FROM trips');
}
