// Reads what can still be read of a damaged database.
import { unlessDamaged } from '@/lib/db/damage';
import { readDays, readWrittenDates, SELECT_DAYS } from '@/lib/db/dayRows';
import { DELETED_COPY, type DeletedCopy } from '@/lib/db/deletedRows';
import { DRAFT_ROW, type DraftRow } from '@/lib/db/draftRows';
import { type Cell, selectJson, type Sql } from '@/lib/db/sql';
import { OWN_FIELDS, PHOTOS, PLACE, readTripPage } from '@/lib/db/tripRows';
import { VERSION_ROW } from '@/lib/db/versionRows';
import type { Trip, TripDay, WholeTrip } from '@/lib/rules/trips/schema';

/** `partial` trips have lost their place, their photo links or some days. `next` is null after the last page. */
export type ReadablePage = { trips: WholeTrip[]; partial: WholeTrip[]; next: number | null };

const attempt = <T>(sql: Sql, query: string, ...params: (string | number)[]): Promise<T | null> =>
  unlessDamaged(selectJson<T>(sql, query, ...params));

/** A table and its index lie on different pages, so where one fails the other is tried. A plus rules out the index. */
async function readableDays(sql: Sql, id: string): Promise<{ days: TripDay[]; whole: boolean }> {
  const all =
    (await unlessDamaged(readDays(sql, id))) ??
    (await attempt<TripDay[]>(sql, `${SELECT_DAYS} WHERE +trip_id = ?`, id));
  if (all) return { days: all, whole: true };
  const days: TripDay[] = [];
  for (const date of (await unlessDamaged(readWrittenDates(sql, id))) ?? [])
    days.push(...((await unlessDamaged(readDays(sql, id, [date]))) ?? []));
  return { days, whole: false };
}

async function readOneByOne(sql: Sql, after: number, size: number): Promise<ReadablePage> {
  const end =
    (await attempt<number>(sql, 'SELECT max(rowid) FROM trips')) ??
    (await attempt<number>(sql, 'SELECT max(+rowid) FROM main.trips INDEXED BY sqlite_autoindex_trips_1')) ??
    0;
  const page: ReadablePage = { trips: [], partial: [], next: after + size < end ? after + size : null };
  for (let position = after + 1; position <= Math.min(after + size, end || Infinity); position++) {
    const part = (keys: string): Promise<Trip | null> =>
      attempt(sql, `SELECT json_object(${keys}) FROM trips WHERE rowid = ?`, position);
    const own = await part(OWN_FIELDS);
    if (!own) continue;
    const [place, photos, { days, whole }] = [await part(PLACE), await part(PHOTOS), await readableDays(sql, own.id)];
    (place && photos && whole ? page.trips : page.partial).push({
      ...own,
      place: place?.place ?? null,
      photos: photos?.photos ?? [],
      days,
    });
  }
  return page;
}

/** The trips after a position. Damage costs only the trips that it touches. */
export async function readReadablePage(sql: Sql, after: number, size: number): Promise<ReadablePage> {
  const page = await unlessDamaged(readTripPage(sql, after, size));
  if (!page) return readOneByOne(sql, after, size);
  return { trips: page.trips, partial: [], next: page.trips.length < size ? null : page.last };
}

/** A table's rows, oldest first, each as the JSON that `row` makes. Damage costs only the rows that it touches. */
async function readableRows<T>(sql: Sql, table: string, row: string): Promise<T[]> {
  const listing = `SELECT json_group_array(rowid ORDER BY rowid) FROM ${table}`;
  const positions = (await attempt<number[]>(sql, listing)) ?? (await attempt<number[]>(sql, `${listing} NOT INDEXED`));
  const rows: T[] = [];
  for (const position of positions ?? []) {
    const found = await attempt<T>(sql, `SELECT ${row} FROM ${table} WHERE rowid = ?`, position);
    if (found) rows.push(found);
  }
  return rows;
}

export const readableDrafts = (sql: Sql): Promise<DraftRow[]> => readableRows(sql, 'drafts', DRAFT_ROW);

export const readableDeleted = (sql: Sql): Promise<DeletedCopy[]> => readableRows(sql, 'deleted_trips', DELETED_COPY);

export const readableVersions = (sql: Sql): Promise<Cell[][]> => readableRows(sql, 'text_versions', VERSION_ROW);

type Column = [name: string, whenAbsent: string | null];

function columnsOf(sql: Sql, table: string): Promise<Column[] | null> {
  return attempt(sql, `SELECT json_group_array(json_array(name, dflt_value)) FROM pragma_table_info(?, 'main')`, table);
}

const SALVAGED_TABLES = ['trips', 'photo_links', 'trip_days', 'drafts'];

/**
 * Lets today's queries read an older database that damage kept from being migrated, without writing to its file. A
 * table that has fewer columns than in the `current` database is hidden behind a view that adds their defaults.
 */
export async function readAsCurrent(sql: Sql, current: Sql): Promise<void> {
  for (const table of SALVAGED_TABLES) {
    const present = (await columnsOf(sql, table))?.map(([name]) => name);
    const lacking = (await columnsOf(current, table))?.filter(([name]) => !present?.includes(name));
    if (!present || !lacking?.length) continue;
    const added = lacking.map(([name, whenAbsent]) => `${whenAbsent} AS ${name}`);
    const position = table === 'photo_links' ? '' : 'rowid,';
    const rows = present.length > 0 ? `${position} *, ${added} FROM main.${table}` : `${added} WHERE false`;
    await sql.execAsync(`CREATE TEMP VIEW IF NOT EXISTS ${table} AS SELECT ${rows}`);
  }
}
