import { getDocumentAsync } from 'expo-document-picker';
import { readText } from '@/lib/device/files/readText';
import type { FileType, ReadFile } from '@/lib/device/files/transfer';

const DOWNLOAD_GRACE_MS = 60_000;

export async function shareFile(name: string, parts: string[], { mimeType }: FileType): Promise<void> {
  const href = URL.createObjectURL(new Blob(parts, { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_GRACE_MS);
}

export async function chooseFile(): Promise<ReadFile | null> {
  const picked = (await getDocumentAsync({ base64: false })).assets?.[0];
  const file = picked?.file;
  if (!file) return null;
  URL.revokeObjectURL(picked.uri);
  return (mostBytes) => readText(file, mostBytes);
}
