import { filesToPrune, type KnownFile, ownFiles } from '@/lib/backup/rotation';
import type { Snapshot } from '@/lib/backup/snapshot';
import { readCounters, recordBackup } from '@/lib/db/backupCounters';
import type { Database } from '@/lib/db/database';
import { forgetFiles, numberFile, promoteTwins, readFileFacts } from '@/lib/db/writtenFiles';
import type { BackupFolder, UploadState } from '@/lib/device/backupFolder/types';
import { nameBackup } from '@/lib/formats/backup/names';

/**
 * Whether the folder holds the journal as it is. It is "blank" when there is nothing yet to keep: an install's first
 * backup is never an empty journal, which would head the Restore list of a new phone.
 */
export async function backupState(database: Database, folder: BackupFolder): Promise<'due' | 'done' | 'blank'> {
  const { installId, revision, backedUpRevision, backedUpSequence, trips } = await database.read(readCounters);
  if (trips > 0 && revision !== backedUpRevision) return 'due';
  const own = ownFiles(await folder.list(), installId);
  if (own.length === 0 && trips === 0) return 'blank';
  return revision === backedUpRevision && own.some((file) => file.sequence === backedUpSequence) ? 'done' : 'due';
}

/** Writes a snapshot under this install's next file number. */
export async function fileSnapshot(
  database: Database,
  folder: BackupFolder,
  snapshot: Snapshot,
): Promise<{ name: string; sequence: number }> {
  const sequence = await database.write((sql) => numberFile(sql, snapshot));
  const name = nameBackup(snapshot.exportedAt, snapshot.trips, { installId: snapshot.counters.installId, sequence });
  await folder.write(name, snapshot.parts);
  return { name, sequence };
}

export async function fileBackup(database: Database, folder: BackupFolder, snapshot: Snapshot): Promise<void> {
  const { sequence } = await fileSnapshot(database, folder, snapshot);
  await database.write((sql) => recordBackup(sql, snapshot.counters.revision, sequence));
}

/** Removes this install's files that have left the rotation. Returns how far its newest has uploaded. */
export async function pruneFolder(
  database: Database,
  folder: BackupFolder,
  restoreMarks: number[],
): Promise<UploadState | null> {
  const own = ownFiles(await folder.list(), (await database.read(readCounters)).installId);
  const numbers = (files: { sequence: number }[]): number[] => files.map((file) => file.sequence);
  const facts = await database.write((sql) => promoteTwins(sql, numbers(own)).then(() => readFileFacts(sql)));
  // Of a file from version 1 nothing is known, so it counts as a written journal with no twin.
  const known = own.map((file): KnownFile => ({
    ...file,
    fingerprint: file.name,
    origin: 'written',
    ...facts[file.sequence],
  }));
  const pruned = filesToPrune(known, restoreMarks);
  await folder.prune(pruned.map((file) => file.name));
  await database.write((sql) => forgetFiles(sql, numbers(pruned)));
  return own[0]?.upload ?? null;
}
