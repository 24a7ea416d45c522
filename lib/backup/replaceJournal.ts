import { fileSnapshot } from '@/lib/backup/backUp';
import { filesToPrune } from '@/lib/backup/rotation';
import { takeSnapshot } from '@/lib/backup/snapshot';
import { readCounters, readRevision, recordRestore } from '@/lib/db/backupCounters';
import type { Database } from '@/lib/db/database';
import { eraseAllTrips, insertTrips } from '@/lib/db/tripRows';
import type { BackupFolder } from '@/lib/device/backupFolder/types';
import { inBatches, type Progress } from '@/lib/rules/queue';
import { reasonOf } from '@/lib/rules/text/reason';
import type { WholeTrip } from '@/lib/rules/trips/schema';

const BATCH = 250;

/** Saves the present journal among the `copies`, then replaces it in one transaction. A failure leaves it whole. */
export async function replaceJournal(
  database: Database,
  copies: BackupFolder,
  trips: WholeTrip[],
  onProgress?: Progress,
): Promise<void> {
  const { revision, trips: present } = await database.read(readCounters);
  const copyShare = present / (present + 2 * trips.length || 1);
  // A copy of an empty journal would protect nothing and push out one that does.
  if (present > 0) {
    try {
      await fileSnapshot(database, copies, await takeSnapshot(database, (part) => onProgress?.(part * copyShare)));
    } catch (error) {
      throw new Error(`The present journal could not be saved first. ${reasonOf(error)}`);
    }
  }
  await database.write(async (sql) => {
    if ((await readRevision(sql)) !== revision) throw new Error('A trip changed meanwhile. Try again');
    await eraseAllTrips(sql);
    for (const [batch, start] of inBatches(trips, BATCH)) {
      onProgress?.(copyShare + ((1 - copyShare) * start) / trips.length);
      await insertTrips(sql, batch);
    }
    await recordRestore(sql);
  });
}

/** Keeps the newest five "Before restore" copies. It runs only after a restore has worked. */
export async function pruneCopies(database: Database, copies: BackupFolder): Promise<void> {
  const { installId } = await database.read(readCounters);
  await copies.prune(filesToPrune(await copies.list(), installId, []));
}
