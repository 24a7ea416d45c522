import type { Sql } from '@/lib/db/sql';

const TABLES = `
  ALTER TABLE trips ADD spent TEXT;
  ALTER TABLE trips ADD idea INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE trips ADD rough INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE trip_days ADD stops TEXT NOT NULL DEFAULT '[]';
  CREATE INDEX days_with_stops ON trip_days (trip_id, date) WHERE stops != '[]';
  ALTER TABLE photo_links ADD date TEXT;
  ALTER TABLE photo_links ADD name TEXT;

  CREATE TABLE text_versions (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    owner_id TEXT NOT NULL,
    kind TEXT NOT NULL,
    date TEXT NOT NULL,
    kept_at TEXT NOT NULL,
    text TEXT NOT NULL
  );
  CREATE INDEX text_versions_by_text ON text_versions (owner_id, kind, date);`;

export function toVersion3(sql: Sql): Promise<void> {
  return sql.execAsync(TABLES);
}
