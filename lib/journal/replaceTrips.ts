import { readRevision } from '@/lib/db/backupCounters';
import { eraseTrips, insertTrips, readTripIds } from '@/lib/db/tripRows';
import { commit } from '@/lib/journal/commit';
import type { Progress } from '@/lib/rules/queue';
import type { WholeTrip } from '@/lib/rules/trips/schema';

/** Those of the `trips` that are `identical` were stored just so at the `revision` that the user agreed to replace. */
export type Replacement = { trips: WholeTrip[]; identical: Set<string>; revision: number };

/** Makes some trips the whole journal. It has no Undo: the caller saves a copy first. */
export async function replaceTrips({ trips, identical, revision }: Replacement, onProgress?: Progress): Promise<void> {
  const differs = (id: string): boolean => !identical.has(id);
  const incoming = trips.filter((trip) => differs(trip.id));
  await commit(async (change) => {
    const { sql } = change;
    if ((await readRevision(sql)) !== revision) throw new Error('A trip changed meanwhile. Try again');
    await eraseTrips(sql, (await readTripIds(sql)).filter(differs));
    await insertTrips(sql, incoming, onProgress);
    change.kind = 'restore';
  });
}
