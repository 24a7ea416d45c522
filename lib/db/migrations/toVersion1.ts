import type { Sql } from '@/lib/db/sql';

/** Budgets and coordinates are kept as JSON number text, since SQLite's JSON functions round a REAL to 15 digits. */
const TABLES = `
  CREATE TABLE trips (
    id TEXT NOT NULL PRIMARY KEY,
    title TEXT NOT NULL,
    start_date TEXT NOT NULL,
    end_date TEXT NOT NULL CHECK (end_date >= start_date),
    rating INTEGER NOT NULL,
    companions TEXT NOT NULL,
    budget TEXT,
    currency TEXT,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    description TEXT NOT NULL,
    notes TEXT NOT NULL
  );
  CREATE TABLE places (
    trip_id TEXT NOT NULL PRIMARY KEY REFERENCES trips (id),
    label TEXT NOT NULL,
    street TEXT,
    city TEXT,
    region TEXT,
    country TEXT,
    country_code TEXT,
    lat TEXT,
    lon TEXT,
    source TEXT NOT NULL
  ) WITHOUT ROWID;
  CREATE TABLE photo_links (
    trip_id TEXT NOT NULL REFERENCES trips (id),
    asset_id TEXT NOT NULL,
    id TEXT NOT NULL DEFAULT (printf('%08x-%04x-4%03x-%04x-%012x',
      random() & 0xffffffff, random() & 0xffff, random() & 0xfff, random() & 0x3fff | 0x8000,
      random() & 0xffffffffffff)),
    sort_index INTEGER NOT NULL,
    added_at TEXT NOT NULL,
    missing INTEGER NOT NULL DEFAULT 0,
    PRIMARY KEY (trip_id, asset_id)
  ) WITHOUT ROWID;
  CREATE TABLE trip_summaries (
    end_date TEXT NOT NULL,
    start_date TEXT NOT NULL,
    trip_id TEXT NOT NULL UNIQUE REFERENCES trips (id),
    summary TEXT NOT NULL,
    PRIMARY KEY (end_date, start_date, trip_id)
  ) WITHOUT ROWID;
  CREATE TABLE trip_words (
    trip_id TEXT NOT NULL PRIMARY KEY REFERENCES trips (id),
    words TEXT NOT NULL
  );
  CREATE TABLE drafts (
    kind TEXT NOT NULL,
    trip_id TEXT NOT NULL,
    body TEXT NOT NULL,
    PRIMARY KEY (kind, trip_id)
  );
  CREATE TABLE ledger (
    install_id TEXT NOT NULL,
    revision INTEGER NOT NULL,
    backed_up_revision INTEGER,
    last_sequence INTEGER NOT NULL,
    restore_marks TEXT NOT NULL
  );
  INSERT INTO ledger VALUES (lower(hex(randomblob(6))), 0, NULL, 0, '[]');
  `;

export function toVersion1(sql: Sql): Promise<void> {
  return sql.execAsync(TABLES);
}
