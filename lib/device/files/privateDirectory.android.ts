import { Directory, Paths } from 'expo-file-system';

/** A folder in the sandbox. The manifest keeps the whole sandbox out of Android's backup and device transfer. */
export async function privateDirectory(name: string): Promise<Directory> {
  const directory = new Directory(Paths.document, name);
  directory.create({ idempotent: true });
  return directory;
}
