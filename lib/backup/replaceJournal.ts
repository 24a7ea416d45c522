import { fileSnapshot } from '@/lib/backup/backUp';
import type { Snapshot } from '@/lib/backup/snapshot';
import { readRevision, recordRestore } from '@/lib/db/backupCounters';
import type { Database } from '@/lib/db/database';
import { replaceAllTrips } from '@/lib/db/tripRows';
import type { BackupFolder } from '@/lib/device/backupFolder/types';
import type { Progress } from '@/lib/rules/queue';
import { reasonOf } from '@/lib/rules/text/reason';
import type { WholeTrip } from '@/lib/rules/trips/schema';

/** Saves the `present` journal among the `copies`, then replaces it in one transaction. A failure changes neither. */
export async function replaceJournal(
  database: Database,
  copies: BackupFolder,
  { present, trips, identical }: { present: Snapshot; trips: WholeTrip[]; identical: Set<string> },
  onProgress?: Progress,
): Promise<void> {
  // A copy of an empty journal would protect nothing and push out one that does.
  const copy =
    present.trips > 0 &&
    (await fileSnapshot(database, copies, present).catch((error) => {
      throw new Error(`The present journal could not be saved first. ${reasonOf(error)}`);
    }));
  try {
    await database.write(async (sql) => {
      if ((await readRevision(sql)) !== present.counters.revision)
        throw new Error('A trip changed meanwhile. Try again');
      await replaceAllTrips(sql, trips, identical, onProgress);
      await recordRestore(sql);
    });
  } catch (error) {
    if (copy) await copies.prune([copy.name]);
    throw error;
  }
}
