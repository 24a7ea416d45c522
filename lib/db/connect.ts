import { openDatabaseAsync } from 'expo-sqlite';
import type { Sql } from '@/lib/db/sql';
import { privateDirectory } from '@/lib/device/files/privateDirectory';

/** Opens the journal in expo-sqlite's usual folder, once that folder is out of the system's own backups. */
export async function connect(): Promise<Sql> {
  await privateDirectory('SQLite');
  return openDatabaseAsync('journal.db');
}
