import { Directory, File } from 'expo-file-system';
import { StorageAccessFramework } from 'expo-file-system/legacy';
import isEqual from 'fast-deep-equal';
import { FolderUnavailable } from '@/lib/device/backupFolder/types';
import { setPreference, usePreferences } from '@/lib/device/preferences';

/** The phone's own storage. Its URIs end in the file's path, and it can be listed off the JavaScript thread. */
const ON_PHONE = 'content://com.android.externalstorage.';

/** One failed query to the provider also makes a folder seem gone, so that is a failure to try again after. */
export function pickedFolder(): Directory {
  const uri = usePreferences.getState().backupFolderUri;
  if (!uri) throw new FolderUnavailable('Choose the folder for your backups');
  const folder = new Directory(uri);
  if (!folder.exists)
    throw new Error('The backup folder cannot be reached. If it has moved, choose it again in Restore');
  return folder;
}

/** The one way to another provider's file names. It also walks every subfolder, and blocks JavaScript meanwhile. */
function askNames(folder: Directory): Record<string, string> {
  const [entries, names = [], again] = [folder.list(), folder.info().files, folder.list()];
  if (names.length !== entries.length || again.some(({ uri }, index) => uri !== entries[index]?.uri)) {
    throw new Error('The backup folder changed while it was being read. Try again');
  }
  return Object.fromEntries(entries.map(({ uri }, index) => [uri, /\.json/i.test(names[index]) ? names[index] : '']));
}

/** `created` is the name of the file that has just been made. With `all`, no file is left out for want of its name. */
type Listing = { all?: boolean; created?: string };

/** The folder's files. Names that a URI does not hold are remembered, so that a backup need not ask for them. */
export async function filesByName({ all, created }: Listing = {}): Promise<Map<string, File>> {
  const folder = pickedFolder();
  if (folder.uri.startsWith(ON_PHONE)) {
    const uris = await StorageAccessFramework.readDirectoryAsync(folder.uri.replace(/\/$/, ''));
    return new Map(uris.map((uri) => [decodeURIComponent(uri).replace(/.*[/:]/, ''), new File(uri)]));
  }
  const before = usePreferences.getState().backupFileNames;
  const uris = folder.list().flatMap((entry) => (entry instanceof File ? entry.uri : []));
  const unseen = uris.filter((uri) => !(uri in before));
  const mustAsk = created ? unseen.length !== 1 : all && uris.some((uri) => typeof before[uri] !== 'string');
  const known = mustAsk ? askNames(folder) : { ...before, ...(created && { [unseen[0]]: created }) };
  const names = Object.fromEntries(uris.map((uri) => [uri, known[uri] ?? null]));
  // A listing that fails comes back empty.
  if (uris.length > 0 && !isEqual(names, before)) setPreference('backupFileNames', names);
  return new Map(uris.flatMap((uri) => (names[uri] ? [[names[uri], new File(uri)]] : [])));
}
