import { privateDirectory } from '@/lib/device/files/privateDirectory';

/** Takes expo-sqlite's folder out of the system's own backups. */
export async function prepareStorage(): Promise<void> {
  await privateDirectory('SQLite');
}

/** A phone never clears an app's documents by itself. */
export const isStorageLasting = async (): Promise<boolean> => true;
