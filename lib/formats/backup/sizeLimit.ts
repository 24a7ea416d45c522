import { LIMITS } from '@/constants/limits';

/** Checked before a file is read and while one is written. */
export function refuseOversize(bytes: number): void {
  if (bytes > LIMITS.backupBytes) throw new Error('A backup file can be at most 64 MiB, and this one is larger');
}
