import { LIMITS } from '@/constants/limits';
import type { FolderEntry } from '@/lib/device/backupFolder/types';
import { readBackupName } from '@/lib/formats/backup/names';

export type OwnFile = FolderEntry & { sequence: number };

/** This install's files, last written first. The clock has no say in the order. */
export function ownFiles(entries: FolderEntry[], installId: string): OwnFile[] {
  return entries
    .flatMap((entry) => {
      const named = readBackupName(entry.name);
      return named?.installId === installId ? [{ ...entry, sequence: named.sequence }] : [];
    })
    .sort((a, b) => b.sequence - a.sequence);
}

/**
 * The files that may go. An install keeps its newest five, and besides them the newest file and the newest uploaded
 * file from before each restore, and its newest uploaded file of all.
 */
export function filesToPrune(entries: FolderEntry[], installId: string, restoreMarks: number[]): string[] {
  const own = ownFiles(entries, installId);
  const uploaded = own.filter((file) => file.upload === 'done');
  const pinned = new Set(
    restoreMarks.flatMap((mark) => [own, uploaded].map((files) => files.find((file) => file.sequence <= mark))),
  );
  return own
    .filter((file) => !pinned.has(file))
    .slice(LIMITS.backupsKept)
    .filter((file) => file !== uploaded[0])
    .map((file) => file.name);
}
