import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { Sql } from '@/lib/db/sql';
import { withKeptStatements } from '@/lib/db/statements';
import { journalFileName, readJournalNumber } from '@/lib/device/journalFile';
import { prepareStorage } from '@/lib/device/lastingStorage';

/** Opens the journal in use, or the one with a given number. */
export async function connect(number?: number): Promise<Sql> {
  const [inUse] = await Promise.all([readJournalNumber(), prepareStorage()]);
  return withKeptStatements(await openDatabaseAsync(journalFileName(number ?? inUse)));
}

export function deleteJournalFile(number: number): Promise<void> {
  return deleteDatabaseAsync(journalFileName(number));
}
