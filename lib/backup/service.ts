import { create } from 'zustand';
import { WAITS } from '@/constants/limits';
import { backUp, isBackupDue } from '@/lib/backup/backUp';
import { ownFiles } from '@/lib/backup/rotation';
import { readCounters, recordBackup } from '@/lib/db/backupCounters';
import { destination } from '@/lib/device/backupFolder/destination';
import { FolderUnavailable, type UploadState } from '@/lib/device/backupFolder/types';
import { recordFailure } from '@/lib/device/failures';
import { setPreference, usePreferences } from '@/lib/device/preferences';
import { journalDatabase } from '@/lib/journal/store';
import { createQueue } from '@/lib/rules/queue';
import { reasonOf } from '@/lib/rules/text/reason';

type BackupStatus = {
  /** From 0 to 1 while a backup is being written. */
  progress: number | null;
  /** Of this install's newest file. */
  upload: UploadState | null;
  problem: string | null;
};

export const useBackupStatus = create<BackupStatus>(() => ({ progress: null, upload: null, problem: null }));

/** Backups and restores take turns, so that a file never falls on the wrong side of a restore. */
export const inTurn = createQueue();

let timer: ReturnType<typeof setTimeout> | undefined;

const isOn = (): boolean => usePreferences.getState().backupEnabled;

function showProblem(error: unknown): void {
  if (error instanceof FolderUnavailable) setPreference('backupEnabled', false);
  useBackupStatus.setState({ problem: reasonOf(error) });
}

export async function refreshUpload(): Promise<void> {
  if (!isOn()) return;
  try {
    const { installId } = await journalDatabase().read(readCounters);
    const entries = await inTurn(() => destination.list());
    useBackupStatus.setState({ upload: ownFiles(entries, installId).at(0)?.upload ?? null });
  } catch (error) {
    showProblem(error);
  }
}

/** How many trips a backup held, "blank" if there has been nothing to back up, or undefined if none was written. */
export type BackupOutcome = number | 'blank' | undefined;

async function write(byHand: boolean): Promise<BackupOutcome> {
  let written: number | undefined;
  try {
    if (!isOn() || (!byHand && !isBackupDue(await journalDatabase().read(readCounters)))) return;
    useBackupStatus.setState({ progress: 0, problem: null });
    await backUp(journalDatabase(), destination, {
      onProgress: (fraction) => {
        if (!isOn()) throw new Error('Backup was turned off');
        useBackupStatus.setState({ progress: Math.floor(fraction * 20) / 20 });
      },
      onWritten: ({ exportedAt, counters }) => {
        written = counters.trips;
        setPreference('lastBackupAt', exportedAt);
      },
    });
    void refreshUpload();
    return written ?? 'blank';
  } catch (error) {
    if (!isOn()) return;
    showProblem(error);
    recordFailure(written === undefined ? 'Backup failed' : 'Backed up, but old files could not be removed')(error);
  } finally {
    useBackupStatus.setState({ progress: null });
  }
}

function run(byHand: boolean): Promise<BackupOutcome> {
  clearTimeout(timer);
  const job = (): Promise<BackupOutcome> => inTurn(() => write(byHand));
  return destination.inBackground?.(job) ?? job();
}

export const backUpNow = (): Promise<BackupOutcome> => run(true);

/** Writes a backup at once if any change has none yet. */
export const backUpIfDue = (): Promise<BackupOutcome> => run(false);

/** Each change starts the wait again, so rapid changes make one file. */
export function backUpSoon(): void {
  clearTimeout(timer);
  timer = setTimeout(backUpIfDue, WAITS.backup);
}

export function turnBackupOff(): void {
  clearTimeout(timer);
  setPreference('backupEnabled', false);
  useBackupStatus.setState({ upload: null, problem: null });
}

/** Turns backup on if its folder can be used, and tells whether the folder holds backups to offer first. */
export async function turnBackupOn(): Promise<{ othersFound: boolean }> {
  useBackupStatus.setState({ problem: null });
  try {
    if (destination.choose && !(await destination.choose())) return { othersFound: false };
    const entries = (await destination.list(true)).filter(({ name }) => name.endsWith('.json'));
    const { installId } = await journalDatabase().read(readCounters);
    const isNewFolder = ownFiles(entries, installId).length === 0;
    // Another account or another folder holds none of the backups that the counters remember.
    if (isNewFolder) await journalDatabase().write((sql) => recordBackup(sql, null));
    setPreference('backupEnabled', true);
    backUpSoon();
    return { othersFound: isNewFolder && entries.length > 0 };
  } catch (error) {
    showProblem(error);
    return { othersFound: false };
  }
}
