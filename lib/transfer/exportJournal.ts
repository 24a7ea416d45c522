import { takeSnapshot } from '@/lib/backup/snapshot';
import { shareFile } from '@/lib/device/files/transfer';
import { nameBackup } from '@/lib/formats/backup/names';
import { journalDatabase } from '@/lib/journal/store';
import type { Progress } from '@/lib/rules/queue';

/** Hands over the journal as a backup file. Returns how many trips could not be read and were left out. */
export async function exportJournal(onProgress: Progress): Promise<number> {
  const { parts, exportedAt, trips, unreadable } = await takeSnapshot(journalDatabase(), onProgress);
  await shareFile(nameBackup(exportedAt, trips), parts, { mimeType: 'application/json', UTI: 'public.json' });
  return unreadable;
}
