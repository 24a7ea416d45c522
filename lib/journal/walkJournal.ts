import { type BackupCounters, readCounters, readRevision } from '@/lib/db/backupCounters';
import type { Database } from '@/lib/db/database';
import { type ReadablePage, readReadablePage } from '@/lib/db/salvage';
import type { Progress } from '@/lib/rules/queue';
import { type WholeTrip, wholeTripRules } from '@/lib/rules/trips/schema';

/** Few enough trips that a save need not wait long for its turn. */
const PAGE = 100;

/** A trip was changed in the middle of a walk. */
class Overtaken extends Error {}

function readPage(database: Database, revision: number, after: number): Promise<ReadablePage> {
  return database.read(async (sql) => {
    if ((await readRevision(sql)) !== revision) throw new Overtaken();
    return readReadablePage(sql, after, PAGE);
  });
}

/** What was made of the journal at one revision. The trips that are `unreadable` were left out. */
export type Walked<T> = { result: T; counters: BackupCounters; unreadable: number };

/**
 * Hands `consume` every trip that passes Restore's own checks, to go through once. They are read a page at a time, so typing
 * and saving go on meanwhile, and `consume` starts again if a trip changes. No timer is involved, since Android stops those
 * in the background.
 */
export async function walkJournal<T>(
  database: Database,
  consume: (trips: AsyncIterable<WholeTrip>) => Promise<T>,
  onProgress?: Progress,
): Promise<Walked<T>> {
  const counters = await database.read(readCounters);
  let read = 0;
  async function* trips(): AsyncGenerator<WholeTrip> {
    for (let after: number | null = 0; after !== null;) {
      const page = await readPage(database, counters.revision, after);
      const sound = page.trips.flatMap((trip) => wholeTripRules.safeParse(trip).data ?? []);
      read += sound.length;
      yield* sound;
      onProgress?.(read / (counters.trips || 1));
      after = page.next;
    }
  }

  try {
    const result = await consume(trips());
    if (read < counters.trips) database.reportDamage();
    return { result, counters, unreadable: counters.trips - read };
  } catch (error) {
    if (error instanceof Overtaken) return walkJournal(database, consume, onProgress);
    throw error;
  }
}
