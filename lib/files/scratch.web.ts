import { refuseOversize } from '@/lib/backup/sizeLimit';

export async function readText(file: Blob): Promise<string> {
  refuseOversize(file.size);
  return new TextDecoder('utf-8', { fatal: true }).decode(await file.arrayBuffer());
}

/** A browser's pickers and downloads leave no copies with the app. */
export function sweepCache(): void {}
