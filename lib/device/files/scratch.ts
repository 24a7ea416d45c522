import { Directory, File, Paths } from 'expo-file-system';
import { getInfoAsync } from 'expo-file-system/legacy';

/** Ours, and those where the two system pickers leave copies. No system backup includes the cache. */
const CACHE_FOLDERS = ['scratch', 'ImagePicker', 'DocumentPicker'];

export function removeIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export function scratchFile(name: string): File {
  const directory = new Directory(Paths.cache, 'scratch');
  directory.create({ idempotent: true });
  const file = new File(directory, name);
  removeIfPresent(file);
  return file;
}

/** Lends a scratch file to some work, and removes it whatever happens. */
export async function withScratchFile<T>(name: string, work: (file: File) => Promise<T>): Promise<T> {
  const file = scratchFile(name);
  try {
    return await work(file);
  } finally {
    // A move changes where `file` points, so the scratch path is looked up again.
    removeIfPresent(new File(Paths.cache, 'scratch', name));
  }
}

/**
 * Writing blocks JavaScript, so after each part it waits on the system, which lets typing through. A timer would do
 * the same, but Android stops timers in the background.
 */
export async function writeParts(file: File, parts: string[]): Promise<void> {
  // On iOS an append to a full disk raises an exception that JavaScript cannot catch. A UTF-16 unit is at most 3 bytes.
  const mostBytes = parts.reduce((sum, part) => sum + part.length * 3, 0);
  // Despite its type, the free space is null when iOS cannot tell.
  if (mostBytes > (Paths.availableDiskSpace ?? Infinity)) throw new Error('This phone is out of storage space');
  file.create();
  for (const part of parts) {
    file.write(part, { append: true });
    await getInfoAsync(file.uri);
  }
}

export function sweepCache(folders: string[] = CACHE_FOLDERS): void {
  for (const name of folders) removeIfPresent(new Directory(Paths.cache, name));
}
