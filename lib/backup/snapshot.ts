import { buf } from 'crc-32';
import type { BackupCounters } from '@/lib/db/backupCounters';
import type { Database } from '@/lib/db/database';
import type { FileFacts } from '@/lib/db/writtenFiles';
import { timestamp } from '@/lib/device/clock';
import { Tally } from '@/lib/formats/backup/tally';
import { BETWEEN_TRIPS, FILE_TAIL, fileHead, tripLine } from '@/lib/formats/backup/write';
import { walkJournal } from '@/lib/journal/walkJournal';
import { inBatches, type Progress } from '@/lib/rules/queue';
import type { WholeTrip } from '@/lib/rules/trips/schema';

/** The journal at one revision, as the pieces of a backup file. It leaves out trips that are `unreadable`. */
export type Snapshot = FileFacts & {
  parts: string[];
  exportedAt: string;
  counters: BackupCounters;
  trips: number;
  unreadable: number;
};

/** Each part is one write to a file. */
const TRIPS_A_PART = 100;

async function writeLines(trips: AsyncIterable<WholeTrip>): Promise<{ lines: string[]; fingerprint: string }> {
  const [tally, lines] = [new Tally(), [] as string[]];
  // A sum is the same for the same trips in any order.
  let checksums = 0;
  for await (const trip of trips) {
    const line = tripLine(trip);
    checksums += buf(tally.add(line));
    lines.push(lines.length > 0 ? BETWEEN_TRIPS + line : line);
  }
  return { lines, fingerprint: `${tally.bytes} ${checksums}` };
}

export async function takeSnapshot(database: Database, onProgress?: Progress): Promise<Snapshot> {
  const { result, counters, unreadable } = await walkJournal(database, writeLines, onProgress);
  const exportedAt = timestamp();
  const body = [...inBatches(result.lines, TRIPS_A_PART)].map(([lines]) => lines.join(''));
  return {
    parts: [fileHead(exportedAt), ...body, FILE_TAIL],
    exportedAt,
    counters,
    trips: result.lines.length,
    unreadable,
    origin: unreadable > 0 ? 'partial' : counters.revision === counters.restoredRevision ? 'restored' : 'written',
    fingerprint: result.fingerprint,
  };
}
