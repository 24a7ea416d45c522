import { pruneCopies, replaceJournal } from '@/lib/backup/replaceJournal';
import { inTurn } from '@/lib/backup/service';
import { takeSnapshot } from '@/lib/backup/snapshot';
import { readCounters } from '@/lib/db/backupCounters';
import { destination } from '@/lib/device/backupFolder/destination';
import type { BackupFolder } from '@/lib/device/backupFolder/types';
import { recordFailure } from '@/lib/device/failures';
import { deviceFolder } from '@/lib/device/files/deviceFolder';
import { shareFile } from '@/lib/device/files/transfer';
import { type BackupName, nameBackup, readBackupName } from '@/lib/formats/backup/names';
import { journalDatabase, reloadAfterRestore } from '@/lib/journal/store';
import type { Progress } from '@/lib/rules/queue';
import type { WholeTrip } from '@/lib/rules/trips/schema';

/** A file that can be restored. One that the app did not name has no `facts` until it is opened. */
export type RestoreSource = { name: string; facts: BackupName | null; read: () => Promise<string> };

const copies = deviceFolder('before-restore');

async function sourcesIn(folder: BackupFolder): Promise<RestoreSource[]> {
  const timeOf = ({ facts }: RestoreSource): number => (facts ? Date.parse(facts.exportedAt) : 0);
  return (await folder.list(true))
    .filter(({ name }) => name.toLowerCase().endsWith('.json'))
    .map(({ name }) => ({ name, facts: readBackupName(name), read: () => folder.read(name) }))
    .sort((a, b) => timeOf(b) - timeOf(a) || (b.facts?.sequence ?? 0) - (a.facts?.sequence ?? 0));
}

export const listBackups = (): Promise<RestoreSource[]> => sourcesIn(destination);

export const listCopies = (): Promise<RestoreSource[]> => sourcesIn(copies);

export async function countStoredTrips(): Promise<number> {
  return (await journalDatabase().read(readCounters)).trips;
}

/** Puts checked trips in place of the journal. */
export function restoreTrips(trips: WholeTrip[], onProgress: Progress): Promise<void> {
  return inTurn(async () => {
    await replaceJournal(journalDatabase(), copies, trips, onProgress);
    await reloadAfterRestore();
    await pruneCopies(journalDatabase(), copies).catch(recordFailure('Restored, but old copies could not be removed'));
  });
}

export async function exportJournal(onProgress: Progress): Promise<void> {
  const { parts, exportedAt, counters } = await takeSnapshot(journalDatabase(), onProgress);
  await shareFile(nameBackup(exportedAt, counters.trips), parts);
}
