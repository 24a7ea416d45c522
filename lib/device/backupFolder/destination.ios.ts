import { type BackupDestination, FolderUnavailable } from '@/lib/device/backupFolder/types';
import { readText } from '@/lib/device/files/readText';
import { withScratchFile, writeParts } from '@/lib/device/files/scratch';
import { ICloudFolder } from '@/modules/icloud-folder';

async function requireICloud(): Promise<void> {
  if (!ICloudFolder.isSignedIn()) throw new FolderUnavailable('Sign in to iCloud in system settings');
}

export const destination: BackupDestination = {
  words: {
    about: 'Saves to your own iCloud Drive, which must be on for this app.',
    turnOn: 'Back up to iCloud',
    saved: 'In iCloud',
    privacy: 'With backup on, your trips go to your own iCloud Drive, at Apple. Photos never do.',
    empty: 'No backups have shown up yet. On a new phone iCloud can take a few minutes to list them.',
  },
  async list() {
    await requireICloud();
    return (await ICloudFolder.list()).map(({ name, uploaded, overQuota }) => ({
      name,
      upload: uploaded ? 'done' : overQuota ? 'full' : 'waiting',
    }));
  },
  async write(name, parts) {
    await requireICloud();
    await withScratchFile(name, async (file) => {
      await writeParts(file, parts);
      await ICloudFolder.write(name, file.uri);
    });
  },
  async read(name) {
    await requireICloud();
    return withScratchFile(name, async (file) => {
      if (await ICloudFolder.read(name, file.uri)) return readText(file);
      throw new Error('This backup is still downloading from iCloud. Check your connection and try again');
    });
  },
  prune: (names) => ICloudFolder.prune(names),
  async inBackground(work) {
    const task = await ICloudFolder.beginBackgroundTime();
    try {
      return await work();
    } finally {
      await ICloudFolder.endBackgroundTime(task);
    }
  },
};
