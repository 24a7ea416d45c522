import { LIMITS } from '@/constants/limits';

/** A browser's Blob, or expo-file-system's File. */
type Readable = { size: number; arrayBuffer(): Promise<ArrayBuffer> };

export class NotText extends Error {
  message = 'It is not UTF-8 text';
}

/** Reads a file as strict UTF-8. One over the limit is refused before it is read. */
export async function readText(file: Readable, mostBytes: number = LIMITS.backupBytes): Promise<string> {
  if (file.size > mostBytes)
    throw new Error(`The file can be at most ${mostBytes / 2 ** 20} MiB, and this one is larger`);
  const bytes = await file.arrayBuffer();
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new NotText();
  }
}
