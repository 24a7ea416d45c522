import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { readText } from '@/lib/device/files/readText';
import { removeIfPresent, scratchFile, writeParts } from '@/lib/device/files/scratch';

export type FileType = { mimeType: string; UTI: string };

/** Reads a chosen file, unless it is over a limit. */
export type ReadFile = (mostBytes?: number) => Promise<string>;

/** The receiving app may read the file after the sheet closes, so it stays in the cache until the next launch. */
export async function shareFile(name: string, parts: string[], type: FileType): Promise<void> {
  const file = scratchFile(name);
  await writeParts(file, parts);
  await shareAsync(file.uri, type);
}

/** Lets the user pick any file, since providers label them in many ways. Returns how to read it, or null on cancel. */
export async function chooseFile(): Promise<ReadFile | null> {
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  if (!assets) return null;
  return async (mostBytes) => {
    const copy = new File(assets[0].uri);
    try {
      return await readText(copy, mostBytes);
    } finally {
      removeIfPresent(copy);
    }
  };
}
