import { WAITS } from '@/constants/limits';
import { destination } from '@/lib/device/backupFolder/destination';
import type { BackupFolder } from '@/lib/device/backupFolder/types';
import { deviceFolder } from '@/lib/device/files/deviceFolder';
import { withTimeLimit } from '@/lib/device/timeLimit';

/** The slowest write that is waited for, in characters a millisecond. */
const SLOWEST = 200;

const inTime = <T>(work: Promise<T>, extra = 0): Promise<T> =>
  withTimeLimit(work, WAITS.folder + extra, 'The backup folder');

/** The platform's folder, with a limit on each wait, so that one that hangs cannot lock Restore. */
export const backups: BackupFolder = {
  list: (all) => inTime(destination.list(all)),
  write: (name, parts) =>
    inTime(destination.write(name, parts), parts.reduce((sum, part) => sum + part.length, 0) / SLOWEST),
  read: (name) => destination.read(name),
  prune: (names) => inTime(destination.prune(names)),
};

/** The journals that restores replaced. */
export const copies = deviceFolder('before-restore');
