import { createTripChecker, SCHEMA_VERSION } from '@/lib/backup/format';
import { type BackupCounters, readCounters, readRevision } from '@/lib/db/backupCounters';
import type { Database } from '@/lib/db/database';
import { readTripPage } from '@/lib/db/tripRows';
import { refuseOversize } from '@/lib/formats/backup/sizeLimit';
import type { Progress } from '@/lib/rules/queue';

/** The journal at one revision, as the pieces of a backup file. */
export type Snapshot = { parts: string[]; exportedAt: string; counters: BackupCounters };

/** Few enough trips that checking them fits in a frame. */
const PAGE = 50;
const TAIL = '\n]}\n';

/**
 * Reads a page at a time, so that typing and saving go on meanwhile, and starts again if a trip changes. Each page
 * passes Restore's own checks, so the app never writes a file that it would refuse.
 */
export async function takeSnapshot(database: Database, onProgress?: Progress): Promise<Snapshot> {
  const counters = await database.read(readCounters);
  const exportedAt = new Date().toISOString();
  const check = createTripChecker(exportedAt);
  const parts = [`{"schemaVersion":${SCHEMA_VERSION},"exportedAt":"${exportedAt}","trips":[\n`];
  let bytes = parts[0].length + TAIL.length;
  let after = 0;
  for (let done = 0; done < counters.trips; done += PAGE) {
    const page = await database.read(async (sql) =>
      (await readRevision(sql)) === counters.revision ? readTripPage(sql, after, PAGE) : null,
    );
    if (!page) return takeSnapshot(database, onProgress);
    const comma = done ? ',\n' : '';
    bytes += comma.length + page.bytes;
    refuseOversize(bytes);
    check(JSON.parse(`[${page.text}]`));
    parts.push(comma + page.text);
    after = page.last;
    onProgress?.(done / counters.trips);
  }
  return { parts: [...parts, TAIL], exportedAt, counters };
}
