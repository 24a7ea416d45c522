import type { SQLiteDatabase } from 'expo-sqlite';
import { MIGRATIONS } from '@/lib/db/migrations';
import { createQueue } from '@/lib/rules/queue';

export type Sql = Pick<SQLiteDatabase, 'execAsync' | 'runAsync' | 'getFirstAsync'>;
type Work<T> = (sql: Sql) => Promise<T>;

/** One connection behind one queue. expo-sqlite's own transaction helpers let other queries join in or roll back. */
export type Database = {
  read<T>(work: Work<T>): Promise<T>;
  /** Runs the work as one transaction. */
  write<T>(work: Work<T>): Promise<T>;
};

export class NewerDatabase extends Error {}

const PRAGMAS = `
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
  PRAGMA temp_store = MEMORY;
  PRAGMA cache_size = -32000;`;

async function transaction<T>(sql: Sql, work: Work<T>): Promise<T> {
  await sql.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await work(sql);
    await sql.execAsync('COMMIT');
    return result;
  } catch (error) {
    // After a full disk SQLite has rolled back already and refuses this. The first error is the one that explains.
    await sql.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

async function migrate(sql: Sql): Promise<Sql> {
  await sql.execAsync(PRAGMAS);
  const found = (await sql.getFirstAsync<{ user_version: number }>('PRAGMA user_version'))?.user_version ?? 0;
  if (found > MIGRATIONS.length) throw new NewerDatabase(`The journal has format ${found}`);
  for (let version = found; version < MIGRATIONS.length; version++) {
    await transaction(sql, () => sql.execAsync(`${MIGRATIONS[version]}; PRAGMA user_version = ${version + 1}`));
  }
  return sql;
}

/** Work given before the connection is ready waits for it, and fails with its error if it never is. */
export function createDatabase(connection: Promise<Sql>): Database {
  const ready = connection.then(migrate);
  const enqueue = createQueue();
  return {
    read: (work) => enqueue(async () => work(await ready)),
    write: (work) => enqueue(async () => transaction(await ready, work)),
  };
}

/** Runs a query whose one value is JSON. A single text crosses the bridge far faster than rows do. */
export async function selectJson<T>(sql: Sql, query: string, ...params: (string | number)[]): Promise<T> {
  const row = await sql.getFirstAsync<{ json: string | null }>(`SELECT (${query}) AS json`, params);
  return JSON.parse(row?.json ?? 'null');
}
