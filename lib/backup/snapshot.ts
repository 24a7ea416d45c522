import { type BackupCounters, readCounters, readRevision } from '@/lib/db/backupCounters';
import type { Database } from '@/lib/db/database';
import { type ReadablePage, readReadablePage } from '@/lib/db/salvage';
import type { FileFacts } from '@/lib/db/writtenFiles';
import { timestamp } from '@/lib/device/clock';
import { Tally } from '@/lib/formats/backup/tally';
import { BETWEEN_TRIPS, FILE_TAIL, fileHead, tripLine } from '@/lib/formats/backup/write';
import type { Progress } from '@/lib/rules/queue';
import { type WholeTrip, wholeTripRules } from '@/lib/rules/trips/schema';

/** The journal at one revision, as the pieces of a backup file. It leaves out trips that are `unreadable`. */
export type Snapshot = FileFacts & {
  parts: string[];
  exportedAt: string;
  counters: BackupCounters;
  bytes: number;
  trips: number;
  unreadable: number;
};

/** Few enough trips that checking them fits in a frame. */
const PAGE = 50;

/**
 * Reads a page at a time, so that typing and saving go on meanwhile, and starts again if a trip changes. Each trip
 * passes Restore's own checks, so the app never writes a file that it would refuse.
 */
export async function takeSnapshot(
  database: Database,
  onProgress?: Progress,
  onTrip?: (trip: WholeTrip) => void,
): Promise<Snapshot> {
  const counters = await database.read(readCounters);
  const exportedAt = timestamp();
  const tally = new Tally();
  const parts = [fileHead(exportedAt)];
  const readAfter = (after: number): Promise<ReadablePage | null> =>
    database.read(async (sql) =>
      (await readRevision(sql)) === counters.revision ? readReadablePage(sql, after, PAGE) : null,
    );

  let trips = 0;
  for (let after: number | null = 0; after !== null;) {
    const page = await readAfter(after);
    if (!page) return takeSnapshot(database, onProgress, onTrip);
    const sound = page.trips.flatMap((trip) => wholeTripRules.safeParse(trip).data ?? []);
    if (onTrip) sound.forEach(onTrip);
    parts.push(sound.map((trip) => (trips++ ? BETWEEN_TRIPS : '') + tally.add(tripLine(trip))).join(''));
    after = page.next;
    onProgress?.(trips / (counters.trips || 1));
  }

  const unreadable = counters.trips - trips;
  if (unreadable > 0) database.reportDamage();
  const origin = unreadable > 0 ? 'partial' : counters.revision === counters.restoredRevision ? 'restored' : 'written';
  return {
    parts: [...parts, FILE_TAIL],
    exportedAt,
    counters,
    trips,
    unreadable,
    origin,
    bytes: tally.bytes,
    fingerprint: tally.fingerprint,
  };
}
