import { type BackupCounters, readCounters, readRevision } from '@/lib/db/backupCounters';
import type { Database } from '@/lib/db/database';
import { readTripPage } from '@/lib/db/tripRows';
import { timestamp } from '@/lib/device/clock';
import { createTripReader } from '@/lib/formats/backup/read';
import { Tally } from '@/lib/formats/backup/tally';
import { BETWEEN_TRIPS, FILE_TAIL, fileHead, SCHEMA_VERSION, tripLine } from '@/lib/formats/backup/write';
import type { Progress } from '@/lib/rules/queue';

/** The journal at one revision, as the pieces of a backup file. */
export type Snapshot = { parts: string[]; exportedAt: string; counters: BackupCounters };

/** Few enough trips that checking them fits in a frame. */
const PAGE = 50;

/**
 * Reads a page at a time, so that typing and saving go on meanwhile, and starts again if a trip changes. Each trip
 * passes Restore's own checks, so the app never writes a file that it would refuse.
 */
export async function takeSnapshot(database: Database, onProgress?: Progress): Promise<Snapshot> {
  const counters = await database.read(readCounters);
  const exportedAt = timestamp();
  const check = createTripReader({ version: SCHEMA_VERSION, exportedAt });
  const tally = new Tally();
  const parts = [fileHead(exportedAt)];
  let after = 0;
  for (let done = 0; done < counters.trips; done += PAGE) {
    const page = await database.read(async (sql) =>
      (await readRevision(sql)) === counters.revision ? readTripPage(sql, after, PAGE) : null,
    );
    if (!page) return takeSnapshot(database, onProgress);
    const lines = page.trips.map((trip) => tally.add(tripLine(check(trip))));
    parts.push((done ? BETWEEN_TRIPS : '') + lines.join(BETWEEN_TRIPS));
    after = page.last;
    onProgress?.(done / counters.trips);
  }
  return { parts: [...parts, FILE_TAIL], exportedAt, counters };
}
