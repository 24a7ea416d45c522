import type { BackupDestination } from '@/lib/device/backupFolder/types';
import { deviceFolder } from '@/lib/device/files/deviceFolder';

export const destination: BackupDestination = {
  ...deviceFolder('backups'),
  words: {
    about: 'Copies stay in this browser and go if you clear its data. Export the journal to keep one elsewhere.',
    saved: 'Saved in this browser',
    privacy: 'Backups stay in this browser.',
    empty: 'This browser holds no backups. If you have an exported journal, restore it from its file.',
  },
};
