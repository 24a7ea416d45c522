import { buf } from 'crc-32';
import { type BackupCounters, readCounters, readRevision } from '@/lib/db/backupCounters';
import type { Database } from '@/lib/db/database';
import { type ReadablePage, readReadablePage } from '@/lib/db/salvage';
import { meanwhile } from '@/lib/db/sql';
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

/** Few enough trips that a save need not wait long for its turn. */
const PAGE = 100;

/**
 * Reads a page at a time, so that typing and saving go on meanwhile, and starts again if a trip changes. Each trip
 * passes Restore's own checks, so the app never writes a file that it would refuse. It waits on no timer, since Android
 * stops those in the background.
 */
export async function takeSnapshot<T = never>(
  database: Database,
  onProgress?: Progress,
  note?: (trip: WholeTrip) => T,
): Promise<Snapshot & { noted: T[] }> {
  const counters = await database.read(readCounters);
  const exportedAt = timestamp();
  const tally = new Tally();
  const parts = [fileHead(exportedAt)];
  // A sum is the same for the same trips in any order.
  let [trips, checksums] = [0, 0];
  const noted: T[] = [];
  function take(read: WholeTrip[]): void {
    const lines: string[] = [];
    for (const stored of read) {
      const trip = wholeTripRules.safeParse(stored).data;
      if (!trip) continue;
      if (note) noted.push(note(trip));
      const line = tripLine(trip);
      checksums += buf(tally.add(line));
      lines.push(trips++ ? BETWEEN_TRIPS : '', line);
    }
    if (lines.length > 0) parts.push(lines.join(''));
    onProgress?.(trips / (counters.trips || 1));
  }
  const takeAndReadOn = (read: WholeTrip[], after: number): Promise<ReadablePage | null> =>
    database.read(async (sql) => {
      if ((await readRevision(sql)) !== counters.revision) return null;
      return (await meanwhile(readReadablePage(sql, after, PAGE), () => take(read)))[0];
    });

  let page: ReadablePage | null = { trips: [], partial: [], next: 0 };
  while (page && page.next !== null) page = await takeAndReadOn(page.trips, page.next);
  if (!page) return takeSnapshot(database, onProgress, note);
  take(page.trips);

  const unreadable = counters.trips - trips;
  if (unreadable > 0) database.reportDamage();
  const origin = unreadable > 0 ? 'partial' : counters.revision === counters.restoredRevision ? 'restored' : 'written';
  return {
    parts: [...parts, FILE_TAIL],
    noted,
    exportedAt,
    counters,
    trips,
    unreadable,
    origin,
    bytes: tally.bytes,
    fingerprint: `${tally.bytes} ${checksums}`,
  };
}
