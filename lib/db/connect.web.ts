import { openDatabaseAsync } from 'expo-sqlite';
import type { Sql } from '@/lib/db/sql';

export function connect(): Promise<Sql> {
  // Asks the browser not to clear the journal when space runs low. It may decline, and the journal works either way.
  void navigator.storage?.persist();
  return openDatabaseAsync('journal.db');
}
