import { CACHE_TABLES, cacheOf, storeCache } from '@/lib/db/cacheRows';
import { insertDays, SELECT_DAYS } from '@/lib/db/dayRows';
import { insertRows, meanwhile, orUpdate, selectJson, type Sql } from '@/lib/db/sql';
import { inBatches, type Progress } from '@/lib/rules/queue';
import type { Trip, WholeTrip } from '@/lib/rules/trips/schema';
import type { TripSummary } from '@/lib/rules/trips/summary';

const LINK = `'assetId', asset_id, 'sortIndex', sort_index`;

/** The parts of the app's Trip. Some versions of SQLite forget that a subquery gave JSON, hence each json(). */
export const OWN_FIELDS = `
  'id', id, 'title', title, 'description', description, 'notes', notes,
  'startDate', start_date, 'endDate', end_date, 'rating', rating, 'companions', json(companions),
  'budget', json(budget), 'currency', currency, 'createdAt', created_at, 'updatedAt', updated_at`;
export const PLACE = `'place', json((
    SELECT json_object('label', label, 'street', street, 'city', city, 'region', region,
      'country', country, 'countryCode', country_code, 'lat', json(lat), 'lon', json(lon), 'source', source)
    FROM places WHERE trip_id = trips.id))`;
export const PHOTOS = `'photos', json((
    SELECT json_group_array(
      iif(coalesce(taken_at, width, height) IS NULL, json_object(${LINK}),
        json_patch('{}', json_object(${LINK}, 'takenAt', taken_at, 'width', width, 'height', height)))
      ORDER BY sort_index, asset_id)
    FROM photo_links WHERE trip_id = trips.id))`;

const TRIP = `${OWN_FIELDS}, ${PLACE}, ${PHOTOS}`;
const WHOLE_TRIP = `${TRIP}, 'days', json((${SELECT_DAYS} WHERE trip_id = trips.id))`;

const CHILD_TABLES = [...CACHE_TABLES, 'places', 'photo_links', 'trip_days'];

export function readTrip(sql: Sql, id: string): Promise<Trip | null> {
  return selectJson(sql, `SELECT json_object(${TRIP}) FROM trips WHERE id = ?`, id);
}

export function readWholeTrip(sql: Sql, id: string): Promise<WholeTrip | null> {
  return selectJson(sql, `SELECT json_object(${WHOLE_TRIP}) FROM trips WHERE id = ?`, id);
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
  'title, start_date, end_date, rating, companions, budget, currency, created_at, updated_at, description, notes';
const PLACE_COLUMNS = 'trip_id, label, street, city, region, country, country_code, lat, lon, source';
const LINK_COLUMNS = 'trip_id, asset_id, sort_index, added_at, taken_at, width, height';

const digits = (number: number | null): string | null => (number === null ? null : String(number));

function insertOwnRows(sql: Sql, trips: Trip[]): Promise<void> {
  const tripRows = trips.map((trip) => [
    ...[trip.id, trip.title, trip.startDate, trip.endDate, trip.rating, JSON.stringify(trip.companions)],
    ...[digits(trip.budget), trip.currency, trip.createdAt, trip.updatedAt, trip.description, trip.notes],
  ]);
  return insertRows(sql, 'trips', `id, ${TRIP_COLUMNS}`, tripRows, orUpdate(TRIP_COLUMNS));
}

/** Ids travel as the keys of JSON objects, which SQLite reads faster than cells in rows. */
function insertLinks(sql: Sql, trips: Trip[]): Promise<unknown> {
  const linksOf = ({ photos }: Trip): string[] =>
    photos.map(
      ({ assetId, sortIndex, takenAt = null, width = null, height = null }) =>
        `${JSON.stringify(assetId)}:[${sortIndex},${takenAt},${width},${height}]`,
    );
  return sql.runAsync(
    `INSERT INTO photo_links (${LINK_COLUMNS})
    SELECT trips.id, link.key, link.value ->> 0, updated_at, link.value ->> 1, link.value ->> 2, link.value ->> 3
    FROM json_each(?) AS given CROSS JOIN trips CROSS JOIN json_each(given.value) AS link
    WHERE trips.id = given.key ${orUpdate('sort_index')}`,
    [`{${trips.map((trip) => `${JSON.stringify(trip.id)}:{${linksOf(trip)}}`)}}`],
  );
}

async function insertOtherRows(sql: Sql, trips: WholeTrip[]): Promise<TripSummary[]> {
  const placeRows = trips.flatMap(({ id, place }) => {
    if (!place) return [];
    const { label, street, city, region, country, countryCode, lat, lon, source } = place;
    return [[id, label, street, city, region, country, countryCode, digits(lat), digits(lon), source]];
  });
  await insertRows(sql, 'places', PLACE_COLUMNS, placeRows);
  await insertDays(sql, trips);
  const [, cached] = await meanwhile(insertLinks(sql, trips), () => cacheOf(trips));
  await storeCache(sql, cached);
  return cached.summaries;
}

/** Writes trips that have no place, summary or days stored yet, and returns their summaries. */
export async function insertTrips(sql: Sql, trips: WholeTrip[]): Promise<TripSummary[]> {
  await insertOwnRows(sql, trips);
  return insertOtherRows(sql, trips);
}

const BATCH = 200;

/** Trips keep their order. Their other rows go in by id, so that each index grows at its end. */
export async function insertInBatches(
  sql: Sql,
  trips: WholeTrip[],
  onProgress?: Progress,
  haveOtherRows?: Set<string>,
): Promise<void> {
  for (const [batch] of inBatches(trips, BATCH)) await insertOwnRows(sql, batch);
  const byId = trips.filter(({ id }) => !haveOtherRows?.has(id)).sort((a, b) => (a.id < b.id ? -1 : 1));
  for (const [batch, start] of inBatches(byId, BATCH)) {
    onProgress?.(start / trips.length);
    await insertOtherRows(sql, batch);
  }
}

const GIVEN = '(SELECT value FROM json_each(?))';

async function deleteFrom(sql: Sql, tables: string[], ids: string[]): Promise<void> {
  for (const table of tables)
    await sql.runAsync(`DELETE FROM ${table} WHERE trip_id IN ${GIVEN}`, [JSON.stringify(ids)]);
}

/** Adds or rewrites one trip, and leaves its days alone. Photo links that stay keep all but their place in the order. */
export async function writeTrip(sql: Sql, trip: Trip): Promise<TripSummary> {
  await deleteFrom(sql, ['places', 'trip_summaries'], [trip.id]);
  await sql.runAsync(`DELETE FROM photo_links WHERE trip_id = ? AND asset_id NOT IN ${GIVEN}`, [
    trip.id,
    JSON.stringify(trip.photos.map((photo) => photo.assetId)),
  ]);
  return (await insertTrips(sql, [{ ...trip, days: [] }]))[0];
}

export async function touchTrip(sql: Sql, { id, updatedAt }: Trip): Promise<void> {
  await sql.runAsync('UPDATE trips SET updated_at = ? WHERE id = ?', [updatedAt, id]);
}

async function eraseTrips(sql: Sql, ids: string[]): Promise<void> {
  await deleteFrom(sql, CHILD_TABLES, ids);
  await sql.runAsync(`DELETE FROM trips WHERE id IN ${GIVEN}`, [JSON.stringify(ids)]);
}

export const eraseTrip = (sql: Sql, id: string): Promise<void> => eraseTrips(sql, [id]);

export async function eraseUnchanged(sql: Sql, trips: Pick<Trip, 'id' | 'updatedAt'>[]): Promise<void> {
  const unchanged = `SELECT json_group_array(trips.id) FROM json_each(?) CROSS JOIN trips
    ON trips.id = value ->> 'id' AND updated_at = value ->> 'updatedAt'`;
  await eraseTrips(sql, await selectJson(sql, unchanged, JSON.stringify(trips)));
}

/** Makes these trips the whole journal. Those that are stored just so keep their other rows. */
export async function replaceAllTrips(
  sql: Sql,
  trips: WholeTrip[],
  identical: Set<string>,
  onProgress?: Progress,
): Promise<void> {
  for (const table of CHILD_TABLES)
    await sql.runAsync(`DELETE FROM ${table} WHERE trip_id NOT IN ${GIVEN}`, [JSON.stringify([...identical])]);
  // The keys are then checked at the commit.
  await sql.execAsync('PRAGMA defer_foreign_keys = ON; DELETE FROM trips');
  await insertInBatches(sql, trips, onProgress, identical);
}
