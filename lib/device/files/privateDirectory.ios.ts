import { Directory, Paths } from 'expo-file-system';
import { ICloudFolder } from '@/modules/icloud-folder';

/** A folder in the sandbox that iCloud's device backup leaves out. The mark can be lost, so it is set on each use. */
export async function privateDirectory(name: string): Promise<Directory> {
  const directory = new Directory(Paths.document, name);
  directory.create({ idempotent: true });
  await ICloudFolder.excludeFromBackup(directory.uri);
  return directory;
}
