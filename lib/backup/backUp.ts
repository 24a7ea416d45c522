import { filesToPrune } from '@/lib/backup/rotation';
import { type Snapshot, takeSnapshot } from '@/lib/backup/snapshot';
import { type BackupCounters, recordBackup, takeSequence } from '@/lib/db/backupCounters';
import type { Database } from '@/lib/db/database';
import type { BackupFolder } from '@/lib/device/backupFolder/types';
import { nameBackup } from '@/lib/formats/backup/names';
import type { Progress } from '@/lib/rules/queue';

/** An install's first backup is never an empty journal, which would head the Restore list of a new phone. */
function isBlankStart({ backedUpRevision, trips }: BackupCounters): boolean {
  return backedUpRevision === null && trips === 0;
}

export function isBackupDue(counters: BackupCounters): boolean {
  return counters.revision !== counters.backedUpRevision && !isBlankStart(counters);
}

/** Writes a snapshot under this install's next file number. */
export async function fileSnapshot(database: Database, folder: BackupFolder, snapshot: Snapshot): Promise<void> {
  const { trips, installId } = snapshot.counters;
  const name = nameBackup(snapshot.exportedAt, trips, { installId, sequence: await database.write(takeSequence) });
  await folder.write(name, snapshot.parts);
}

/** Writes a backup, records it, and only then prunes. `onWritten` is not called if there was nothing to write. */
export async function backUp(
  database: Database,
  folder: BackupFolder,
  { onProgress, onWritten }: { onProgress?: Progress; onWritten?: (snapshot: Snapshot) => void } = {},
): Promise<void> {
  const snapshot = await takeSnapshot(database, onProgress);
  if (isBlankStart(snapshot.counters)) return;
  await fileSnapshot(database, folder, snapshot);
  const { revision, installId, restoreMarks } = snapshot.counters;
  await database.write((sql) => recordBackup(sql, revision));
  onWritten?.(snapshot);
  await folder.prune(filesToPrune(await folder.list(), installId, restoreMarks));
}
