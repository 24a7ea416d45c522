import { recordChange } from '@/lib/db/backupCounters';
import { insertInBatches } from '@/lib/db/tripRows';
import { journalDatabase, reloadTrips } from '@/lib/journal/store';
import type { Progress } from '@/lib/rules/queue';
import type { WholeTrip } from '@/lib/rules/trips/schema';

/** Adds checked trips that the journal lacks, in one transaction. */
export async function addTrips(trips: WholeTrip[], onProgress?: Progress): Promise<void> {
  await journalDatabase().write((sql) => insertInBatches(sql, trips, onProgress).then(() => recordChange(sql)));
  await reloadTrips();
}
