import { addWithinLimit } from '@/lib/backup/addWithinLimit';
import { fileSnapshot, pruneFolder } from '@/lib/backup/backUp';
import { type Comparison, refuseIfUnreadable } from '@/lib/backup/compare';
import { copies } from '@/lib/backup/folders';
import { inTurn } from '@/lib/backup/service';
import { takeSnapshot } from '@/lib/backup/snapshot';
import { useBackupStatus } from '@/lib/backup/status';
import { recordFailure } from '@/lib/device/failures';
import type { Undo } from '@/lib/journal/commit';
import { replaceTrips } from '@/lib/journal/replaceTrips';
import { journalDatabase } from '@/lib/journal/store';
import type { Progress } from '@/lib/rules/queue';
import { reasonOf } from '@/lib/rules/text/reason';

/** Saves the journal under "Before restore", and returns its file's name. An empty one would only push out a useful copy. */
async function saveCopy(onProgress: Progress): Promise<string | undefined> {
  const snapshot = await takeSnapshot(journalDatabase(), onProgress);
  refuseIfUnreadable(snapshot);
  if (snapshot.trips === 0) return undefined;
  const { name } = await fileSnapshot(journalDatabase(), copies, snapshot).catch((error) => {
    throw new Error(`The present journal could not be saved first. ${reasonOf(error)}`);
  });
  return name;
}

/** Replaces the journal that was compared, and keeps a copy of it as the way back. A failure leaves no trace. */
export function restoreTrips(comparison: Comparison, onProgress?: Progress): Promise<void> {
  return inTurn(async () => {
    const copy = await saveCopy((part) => onProgress?.(part / 3));
    try {
      await replaceTrips(comparison, (part) => onProgress?.((1 + 2 * part) / 3));
    } catch (error) {
      if (copy) await copies.prune([copy]);
      throw error;
    }
    // A journal that arrives on an empty device has probably just outlived a phone.
    if (!copy) useBackupStatus.setState({ offered: true });
    await pruneFolder(journalDatabase(), copies, []).catch(
      recordFailure('Restored, but old copies could not be removed'),
    );
  });
}

export function addMissingTrips({ missing }: Comparison, onProgress?: Progress): Promise<Undo> {
  return addWithinLimit(missing, onProgress);
}
