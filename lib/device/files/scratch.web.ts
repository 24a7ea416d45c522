import { refuseOversize } from '@/lib/formats/backup/sizeLimit';

export async function readText(file: Blob): Promise<string> {
  refuseOversize(file.size);
  const bytes = await file.arrayBuffer();
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new Error('This file is cut short or is not UTF-8 text');
  }
}

/** A browser's pickers and downloads leave no copies with the app. */
export function sweepCache(): void {}
