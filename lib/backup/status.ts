import { create } from 'zustand';
import { FolderUnavailable, type UploadState } from '@/lib/device/backupFolder/types';
import { setPreference, usePreferences } from '@/lib/device/preferences';
import { reasonOf } from '@/lib/rules/text/reason';

type BackupStatus = {
  /** From 0 to 1 while a backup is being written. */
  progress: number | null;
  /** Of this install's newest file. */
  upload: UploadState | null;
  problem: string | null;
  /** How many attempts in a row have failed. */
  failures: number;
  /** Trips offers to turn backup on, whether or not its reminder was dismissed. */
  offered: boolean;
};

export const useBackupStatus = create<BackupStatus>(() => ({
  progress: null,
  upload: null,
  problem: null,
  failures: 0,
  offered: false,
}));

/** A second failure in a row, or one that turns backup off, is remembered until it is mended. */
export function recordProblem(error: unknown): void {
  const [reason, failures] = [reasonOf(error), useBackupStatus.getState().failures + 1];
  const turnsOff = error instanceof FolderUnavailable;
  useBackupStatus.setState({ problem: reason, failures });
  if (turnsOff) setPreference('backupEnabled', false);
  if (turnsOff || (failures > 1 && !usePreferences.getState().backupTrouble))
    setPreference('backupTrouble', { reason, dismissed: false });
}

export function clearProblem(): void {
  useBackupStatus.setState({ problem: null, failures: 0 });
  if (usePreferences.getState().backupTrouble) setPreference('backupTrouble', null);
}
