import { LIMITS } from '@/constants/limits';
import type { FileFacts } from '@/lib/db/writtenFiles';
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

export type KnownFile = OwnFile & FileFacts;

const hasNewerTwin = (file: KnownFile, index: number, files: KnownFile[]): boolean =>
  files.findIndex((other) => other.fingerprint === file.fingerprint) < index;

/** The journals that restores replaced: the newest written file from before each, and the newest uploaded one. */
function replacedByRestores(own: KnownFile[], restoreMarks: number[]): KnownFile[] {
  const written = own.filter((file) => file.origin === 'written');
  const uploaded = written.filter((file) => file.upload === 'done');
  const lastBefore = (files: KnownFile[]) => restoreMarks.map((mark) => files.find((file) => file.sequence <= mark));
  const [replaced, standIns] = [lastBefore(written), lastBefore(uploaded)];
  // A stand-in stays only until a newer file has uploaded, so it cannot take the place of its twin.
  const hasLastingTwin = ({ fingerprint, sequence }: KnownFile): boolean =>
    replaced.some((other) => other?.fingerprint === fingerprint && other.sequence > sequence);
  return own.filter((file) => [...replaced, ...standIns].includes(file) && !hasLastingTwin(file));
}

/**
 * Which of an install's files, given newest first, may go. Five stay in the rotation, and five that restores replaced
 * stay beside it. Older twins go first, then files that hold nothing newly written. A written journal is pushed out only
 * by five newer ones, and the newest uploaded file never goes.
 */
export function filesToPrune(own: KnownFile[], restoreMarks: number[]): KnownFile[] {
  if (own[0]?.origin === 'partial') return own.filter((file) => file.origin === 'partial').slice(1);
  const replaced = replacedByRestores(own, restoreMarks);
  const pinned = replaced.slice(0, LIMITS.backupsKept);
  const isSpare = (file: KnownFile): boolean => file.origin !== 'written' || replaced.includes(file);
  const kept = own.filter((file) => !pinned.includes(file));
  const pruned: KnownFile[] = [];
  while (kept.length > LIMITS.backupsKept) {
    const next =
      kept.findLast(hasNewerTwin) ??
      kept.findLast((file) => file !== own[0] && isSpare(file)) ??
      kept
        .filter((file) => !isSpare(file))
        .slice(LIMITS.backupsKept)
        .pop();
    if (!next) break;
    pruned.push(...kept.splice(kept.indexOf(next), 1));
  }
  const newestWhole = own.find((file) => file.upload === 'done' && file.origin !== 'partial');
  return pruned.filter((file) => file !== newestWhole);
}
