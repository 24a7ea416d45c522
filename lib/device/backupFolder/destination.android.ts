import { Directory, File } from 'expo-file-system';
import { type BackupDestination, FolderUnavailable } from '@/lib/device/backupFolder/types';
import { readText, withScratchFile, writeParts } from '@/lib/device/files/scratch';
import { setPreference, usePreferences } from '@/lib/device/preferences';
import { readBackupName } from '@/lib/formats/backup/names';

/** A picked folder cannot rename, so an empty file with this ending marks its namesake as unfinished. */
const MARK = '.unfinished';

function pickedFolder(): Directory {
  const uri = usePreferences.getState().backupFolderUri;
  const folder = uri ? new Directory(uri) : null;
  if (!folder?.exists) throw new FolderUnavailable('Choose the folder for your backups');
  return folder;
}

/** Some providers' URIs do not hold a file's name. `info()` lists the names, in the order of `list()`. */
function filesByName(): Map<string, File> {
  const folder = pickedFolder();
  const entries = folder.list();
  const names = folder.info().files ?? [];
  const again = folder.list();
  if (names.length !== entries.length || again.some(({ uri }, index) => uri !== entries[index]?.uri)) {
    throw new Error('The backup folder changed while it was being read. Try again');
  }
  return new Map(entries.flatMap((entry, index) => (entry instanceof File ? [[names[index], entry]] : [])));
}

/** Clears what an interrupted write of this install left behind. */
function removeUnfinished(installId: string | undefined): void {
  const files = filesByName();
  for (const [markName, mark] of files) {
    const name = markName.slice(0, -MARK.length);
    if (!markName.endsWith(MARK) || readBackupName(name)?.installId !== installId) continue;
    files.get(name)?.delete();
    mark.delete();
  }
}

export const destination: BackupDestination = {
  words: {
    about: 'Saves to a folder that you choose. Pick one that syncs if the copy should outlive this phone.',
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
  async list() {
    const files = filesByName();
    const finished = [...files.keys()].filter((name) => !name.endsWith(MARK) && !files.has(name + MARK));
    return finished.map((name) => ({ name, upload: 'done' }));
  },
  write: (name, parts) =>
    withScratchFile(name, async (staged) => {
      await writeParts(staged, parts);
      removeUnfinished(readBackupName(name)?.installId);
      const folder = pickedFolder();
      const mark = folder.createFile(name + MARK, 'application/octet-stream');
      await staged.copy(folder);
      mark.delete();
    }),
  async read(name) {
    const file = filesByName().get(name);
    if (!file) throw new Error('This file is no longer in the folder');
    return readText(file);
  },
  async prune(names) {
    if (names.length === 0) return;
    const files = filesByName();
    for (const name of names) files.get(name)?.delete();
  },
};
