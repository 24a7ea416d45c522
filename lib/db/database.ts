import { isDamage } from '@/lib/db/damage';
import { toVersion1 } from '@/lib/db/migrations/toVersion1';
import { toVersion2 } from '@/lib/db/migrations/toVersion2';
import { toVersion3 } from '@/lib/db/migrations/toVersion3';
import { rebuildCache } from '@/lib/db/rebuildCache';
import { type Sql, transaction, type Work } from '@/lib/db/sql';
import { createQueue, type Progress } from '@/lib/rules/queue';

/** One connection behind one queue. expo-sqlite's own transaction helpers let other queries join in or roll back. */
export type Database = {
  read<T>(work: Work<T>): Promise<T>;
  /** Runs the work as one transaction. */
  write<T>(work: Work<T>): Promise<T>;
  /** Runs the work even if the database could not be made ready. */
  salvage<T>(work: Work<T>): Promise<T>;
  /** For damage that SQLite itself does not notice. */
  reportDamage(): void;
};

export class NewerDatabase extends Error {}

const PRAGMAS = `
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
  PRAGMA temp_store = MEMORY;
  PRAGMA cache_size = -32000;`;

/** Entry n takes the database from `user_version` n to n + 1. A released entry is never edited: add another. */
const MIGRATIONS: Work<void>[] = [toVersion1, toVersion2, toVersion3];

async function prepare(sql: Sql, onProgress?: Progress): Promise<Sql> {
  await sql.execAsync(PRAGMAS);
  const found = (await sql.getFirstAsync<{ user_version: number }>('PRAGMA user_version'))?.user_version ?? 0;
  if (found > MIGRATIONS.length) throw new NewerDatabase(`The journal has format ${found}`);
  for (let version = found; version < MIGRATIONS.length; version++) {
    await transaction(sql, async () => {
      await MIGRATIONS[version](sql);
      await sql.execAsync(`PRAGMA user_version = ${version + 1}`);
    });
  }
  await rebuildCache(sql, onProgress);
  return sql;
}

type Listeners = { onPreparing?: Progress; onDamage?: () => void };

/** Work given before the connection is ready waits for it, and fails with its error if it never is. */
export function createDatabase(connection: Promise<Sql>, { onPreparing, onDamage }: Listeners = {}): Database {
  const ready = connection.then((sql) => prepare(sql, onPreparing));
  const enqueue = createQueue();
  const read = <T>(work: Work<T>): Promise<T> =>
    enqueue(async () => work(await ready)).catch((error) => {
      if (isDamage(error)) onDamage?.();
      throw error;
    });
  return {
    read,
    write: (work) => read((sql) => transaction(sql, work)),
    salvage: (work) => enqueue(async () => work(await connection)),
    reportDamage: () => onDamage?.(),
  };
}
