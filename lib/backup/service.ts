import { WAITS } from '@/constants/limits';
import { backupState, fileBackup, pruneFolder } from '@/lib/backup/backUp';
import { backups } from '@/lib/backup/folders';
import { ownFiles } from '@/lib/backup/rotation';
import { takeSnapshot } from '@/lib/backup/snapshot';
import { listSources } from '@/lib/backup/sources';
import { clearProblem, recordProblem, useBackupStatus } from '@/lib/backup/status';
import { readCounters } from '@/lib/db/backupCounters';
import { destination } from '@/lib/device/backupFolder/destination';
import { recordFailure } from '@/lib/device/failures';
import { setPreference, usePreferences } from '@/lib/device/preferences';
import { journalDatabase, useJournal } from '@/lib/journal/store';
import { createQueue, type Queue } from '@/lib/rules/queue';
import { counted } from '@/lib/rules/text/plain';
import { reasonOf } from '@/lib/rules/text/reason';

const MOST_DOUBLINGS = 6;

let queue = createQueue();
let timer: ReturnType<typeof setTimeout> | undefined;

/** Backups and restores take turns, so that a file never falls on the wrong side of a restore. */
export const inTurn: Queue = (job) => queue(job);

const isOn = (): boolean => usePreferences.getState().backupEnabled && !useJournal.getState().failure;

function backUpIn(ms: number | null): void {
  clearTimeout(timer);
  timer = ms !== null && isOn() ? setTimeout(backUpIfDue, ms) : undefined;
}

/** Reads how far the newest file has uploaded. If it has gone or the folder fails, a backup finds out what to do. */
export async function refreshUpload(): Promise<void> {
  if (!isOn()) return;
  const newest = await inTurn(async () => {
    const { installId, backedUpSequence } = await journalDatabase().read(readCounters);
    return ownFiles(await backups.list(), installId).find((file) => file.sequence === backedUpSequence);
  }).catch(() => undefined);
  useBackupStatus.setState({ upload: newest?.upload ?? null });
  if (!newest && timer === undefined) await backUpIfDue();
}

/** How many trips a backup held, "blank" if there has been nothing to back up, or undefined if none was written. */
export type BackupOutcome = number | 'blank' | undefined;

function showProgress(fraction: number): void {
  if (!isOn()) throw new Error('Backup was turned off');
  useBackupStatus.setState({ progress: Math.floor(fraction * 20) / 20 });
}

async function write(byHand: boolean): Promise<BackupOutcome> {
  const database = journalDatabase();
  let failing = 'Backup failed';
  try {
    if (!isOn()) return;
    const state = await backupState(database, backups);
    if (state === 'blank' || (state === 'done' && !byHand && useBackupStatus.getState().failures === 0)) {
      clearProblem();
      return state === 'blank' ? state : undefined;
    }
    showProgress(0);
    const snapshot = await takeSnapshot(database, showProgress);
    await fileBackup(database, backups, snapshot);
    useBackupStatus.setState({ upload: null });
    setPreference('lastBackupAt', snapshot.exportedAt);
    failing = 'Backed up, but old files could not be removed';
    useBackupStatus.setState({ upload: await pruneFolder(database, backups, snapshot.counters.restoreMarks) });
    clearProblem();
    if (snapshot.unreadable === 0) return snapshot.trips;
    recordFailure('The backup is incomplete')(`${counted(snapshot.unreadable, 'trip')} could not be read`);
  } catch (error) {
    if (!isOn()) return;
    const { failures } = useBackupStatus.getState();
    if (byHand || failures === 0) recordFailure(failing)(error);
    recordProblem(error);
    backUpIn(WAITS.backupRetry * 2 ** Math.min(failures, MOST_DOUBLINGS));
  } finally {
    useBackupStatus.setState({ progress: null });
  }
}

async function run(byHand: boolean): Promise<BackupOutcome> {
  backUpIn(null);
  if (!isOn()) return;
  const job = (): Promise<BackupOutcome> => inTurn(() => write(byHand));
  return destination.inBackground?.(job) ?? job();
}

export const backUpNow = (): Promise<BackupOutcome> => run(true);

/** Writes a backup at once if backup is on and its folder does not hold the journal as it is. */
export const backUpIfDue = (): Promise<BackupOutcome> => run(false);

/** Each change starts the wait again, so rapid changes make one file. */
export const backUpSoon = (): void => backUpIn(WAITS.backup);

/** Lets go of all that is pending, for when the app stops. */
export function stopBackups(): void {
  backUpIn(null);
  queue = createQueue();
  useBackupStatus.setState(useBackupStatus.getInitialState());
}

export function turnBackupOff(): void {
  backUpIn(null);
  setPreference('backupEnabled', false);
  clearProblem();
  useBackupStatus.setState({ upload: null });
}

/** Turns backup on if its folder can be used, and tells whether the folder holds backups to offer first. */
export async function turnBackupOn(): Promise<{ othersFound: boolean }> {
  useBackupStatus.setState({ problem: null });
  try {
    if (destination.choose && !(await destination.choose())) return { othersFound: false };
    const sources = await listSources(backups);
    setPreference('backupEnabled', true);
    clearProblem();
    backUpSoon();
    const justRestored = useBackupStatus.getState().offered;
    useBackupStatus.setState({ offered: false });
    return { othersFound: !justRestored && sources.length > 0 && !sources.some((source) => source.own) };
  } catch (error) {
    useBackupStatus.setState({ problem: reasonOf(error) });
    return { othersFound: false };
  }
}
