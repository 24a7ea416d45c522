import { File } from 'expo-file-system';
import type { BackupFolder } from '@/lib/device/backupFolder/types';
import { privateDirectory } from '@/lib/device/files/privateDirectory';
import { readText } from '@/lib/device/files/readText';
import { removeIfPresent, withScratchFile, writeParts } from '@/lib/device/files/scratch';

/** A folder that never leaves the device. */
export function deviceFolder(folder: string): BackupFolder {
  const fileAt = async (name: string): Promise<File> => new File(await privateDirectory(folder), name);
  return {
    list: async () => (await privateDirectory(folder)).list().map(({ name }) => ({ name, upload: 'done' })),
    write: (name, parts) =>
      withScratchFile(name, async (file) => {
        await writeParts(file, parts);
        await file.move(await fileAt(name));
      }),
    read: async (name) => readText(await fileAt(name)),
    prune: async (names) => {
      for (const name of names) removeIfPresent(await fileAt(name));
    },
  };
}
