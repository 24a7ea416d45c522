import { recordChange } from '@/lib/db/backupCounters';
import { eraseUnchanged, insertInBatches } from '@/lib/db/tripRows';
import { journalDatabase, reloadTrips, useJournal } from '@/lib/journal/store';
import type { Progress } from '@/lib/rules/queue';
import type { WholeTrip } from '@/lib/rules/trips/schema';

/** How much writing a trip counts for when it was not typed here. */
const TRIP_CHARACTERS = 250;

/** Adds checked trips that the journal lacks, in one transaction. */
export async function addTrips(trips: WholeTrip[], onProgress?: Progress): Promise<void> {
  const written = trips.length * TRIP_CHARACTERS;
  await journalDatabase().write((sql) =>
    insertInBatches(sql, trips, onProgress).then(() => recordChange(sql, written)),
  );
  useJournal.setState(({ charactersWritten }) => ({ charactersWritten: charactersWritten + written }));
  await reloadTrips();
}

/** Takes out trips that were added, except any that has been changed since. */
export async function takeBackTrips(added: Pick<WholeTrip, 'id' | 'updatedAt'>[]): Promise<void> {
  await journalDatabase().write((sql) => eraseUnchanged(sql, added).then(() => recordChange(sql)));
  await reloadTrips();
}
