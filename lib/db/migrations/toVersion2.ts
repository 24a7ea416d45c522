import { selectJson, type Sql } from '@/lib/db/sql';
import { repairDates, repairMoment } from '@/lib/formats/version1';

const TABLES = `
  CREATE TABLE trip_days (
    trip_id TEXT NOT NULL REFERENCES trips (id),
    date TEXT NOT NULL,
    plan TEXT NOT NULL,
    diary TEXT NOT NULL,
    PRIMARY KEY (trip_id, date)
  );
  CREATE TABLE deleted_trips (
    id TEXT NOT NULL PRIMARY KEY,
    title TEXT NOT NULL,
    deleted_on TEXT NOT NULL,
    opened_on TEXT NOT NULL,
    drafts TEXT NOT NULL,
    file TEXT NOT NULL
  );

  ALTER TABLE photo_links ADD taken_at INTEGER;
  ALTER TABLE photo_links ADD width INTEGER;
  ALTER TABLE photo_links ADD height INTEGER;
  CREATE TABLE seen_photos (asset_id TEXT NOT NULL PRIMARY KEY) WITHOUT ROWID;

  ALTER TABLE drafts RENAME TO undated_drafts;
  CREATE TABLE drafts (
    kind TEXT NOT NULL,
    trip_id TEXT NOT NULL,
    date TEXT NOT NULL,
    body TEXT NOT NULL,
    PRIMARY KEY (kind, trip_id, date)
  );
  INSERT INTO drafts SELECT kind, trip_id, '', body FROM undated_drafts ORDER BY rowid;
  DROP TABLE undated_drafts;

  ALTER TABLE ledger RENAME TO backup_counters;
  ALTER TABLE backup_counters ADD backed_up_sequence INTEGER;
  ALTER TABLE backup_counters ADD restored_revision INTEGER;
  ALTER TABLE backup_counters ADD characters_written INTEGER NOT NULL DEFAULT 0;
  CREATE TABLE written_files (
    sequence INTEGER PRIMARY KEY,
    fingerprint TEXT NOT NULL,
    origin TEXT NOT NULL
  );

  DROP TABLE trip_words;
  CREATE TABLE trip_words (
    trip_id TEXT NOT NULL REFERENCES trips (id),
    date TEXT NOT NULL,
    words TEXT NOT NULL,
    PRIMARY KEY (trip_id, date)
  );
  CREATE TABLE cache_state (version INTEGER NOT NULL, rebuilt_to INTEGER);
  INSERT INTO cache_state VALUES (0, NULL);`;

/** No photo on any platform has such an identifier, and a journal that holds one cannot be backed up. */
const IMPOSSIBLE_LINKS = `DELETE FROM photo_links WHERE trim(asset_id, char(9, 10, 13, 32)) = '' OR length(asset_id) > 1024`;

async function repairMoments(sql: Sql, column: string): Promise<void> {
  const unusual = `SELECT json_group_array(json_array(id, ${column})) FROM trips WHERE length(${column}) > 25`;
  for (const [id, moment] of await selectJson<[string, string][]>(sql, unusual)) {
    const repaired = repairMoment(moment);
    if (repaired !== moment) await sql.runAsync(`UPDATE trips SET ${column} = ? WHERE id = ?`, [repaired, id]);
  }
}

async function repairRolledDates(sql: Sql): Promise<void> {
  const rolled = `SELECT json_group_array(json_object('id', id, 'startDate', start_date, 'endDate', end_date))
    FROM trips WHERE date(start_date) IS NULL OR date(end_date) IS NULL`;
  for (const trip of await selectJson<Record<'id' | 'startDate' | 'endDate', string>[]>(sql, rolled)) {
    const { id, startDate, endDate } = repairDates(trip);
    await sql.runAsync('UPDATE trips SET start_date = ?, end_date = ? WHERE id = ?', [startDate, endDate, id]);
  }
}

export async function toVersion2(sql: Sql): Promise<void> {
  await sql.execAsync(TABLES + IMPOSSIBLE_LINKS);
  await repairRolledDates(sql);
  for (const column of ['created_at', 'updated_at']) await repairMoments(sql, column);
}
