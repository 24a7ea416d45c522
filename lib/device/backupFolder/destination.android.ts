import { Directory } from 'expo-file-system';
import { filesByName, pickedFolder } from '@/lib/device/backupFolder/pickedFolder';
import type { BackupDestination } from '@/lib/device/backupFolder/types';
import { readText } from '@/lib/device/files/readText';
import { removeIfPresent, withScratchFile, writeParts } from '@/lib/device/files/scratch';
import { setPreference, usePreferences } from '@/lib/device/preferences';
import { readBackupName } from '@/lib/formats/backup/names';

/** A picked folder cannot rename, so an empty file with this ending marks its namesake as unfinished. */
const MARK = '.unfinished';

/** Clears what an interrupted write of this install left behind. */
async function removeUnfinished(installId: string | undefined): Promise<void> {
  const isOwnMark = (name: string): boolean =>
    name.endsWith(MARK) && readBackupName(name.slice(0, -MARK.length))?.installId === installId;
  const marks = [...(await filesByName()).keys()].filter(isOwnMark);
  if (marks.length === 0) return;
  const files = await filesByName({ all: true });
  for (const mark of marks) for (const name of [mark.slice(0, -MARK.length), mark]) files.get(name)?.delete();
}

export const destination: BackupDestination = {
  words: {
    about: 'Saves to a folder that you choose. Pick one that syncs if the copy should outlive this phone.',
    turnOn: 'Back up to a folder',
    saved: 'In your folder',
    privacy: 'With backup on, your trips go to the folder that you choose, and to whoever syncs it. Photos never do.',
    empty: 'This folder holds no backups. Choose the folder that you backed up to, or restore from a file.',
  },
  async choose() {
    try {
      const { uri } = await Directory.pickDirectoryAsync(usePreferences.getState().backupFolderUri ?? undefined);
      setPreference('backupFolderUri', uri);
      return true;
    } catch (error) {
      if ((error as { code?: string }).code === 'ERR_PICKER_CANCELLED') return false;
      throw error;
    }
  },
  async list(all) {
    const files = await filesByName({ all });
    const finished = [...files.keys()].filter((name) => !name.endsWith(MARK) && !files.has(name + MARK));
    return finished.map((name) => ({ name, upload: 'done' }));
  },
  write: (name, parts) =>
    withScratchFile(name, async (staged) => {
      const clear = (): Promise<void> => removeUnfinished(readBackupName(name)?.installId);
      await writeParts(staged, parts);
      await clear();
      const folder = pickedFolder();
      const mark = folder.createFile(name + MARK, 'application/octet-stream');
      try {
        await filesByName({ created: name + MARK });
        await staged.copy(folder);
        await filesByName({ created: name });
      } catch (error) {
        // What cannot be cleared now is cleared by the next write.
        return clear().finally(() => Promise.reject(error));
      }
      mark.delete();
    }),
  async read(name) {
    const file = (await filesByName()).get(name);
    if (!file) throw new Error('This file is no longer in the folder');
    return readText(file);
  },
  async prune(names) {
    if (names.length === 0) return;
    for (const [name, file] of await filesByName()) if (names.includes(name)) removeIfPresent(file);
  },
};
