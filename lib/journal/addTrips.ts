import { eraseTrips, insertTrips, readWholeTrips } from '@/lib/db/tripRows';
import { eraseVersionsOfOwners } from '@/lib/db/versionRows';
import { type Change, commit, type Inverse, type Undo } from '@/lib/journal/commit';
import { draftsOf } from '@/lib/journal/drafts';
import { inBatches, type Progress } from '@/lib/rules/queue';
import { holdTheSame } from '@/lib/rules/trips/merge';
import type { WholeTrip } from '@/lib/rules/trips/schema';

const BATCH = 200;

/** A trip that has been edited, or has a draft, stays. */
async function takeBack(change: Change, added: WholeTrip[]): Promise<string[]> {
  const editedSince: string[] = [];
  for (const [batch] of inBatches(added, BATCH)) {
    const asAdded = new Map(batch.map((trip) => [trip.id, trip]));
    const erased: string[] = [];
    for (const trip of await readWholeTrips(change.sql, [...asAdded.keys()])) {
      if (holdTheSame(trip, asAdded.get(trip.id) as WholeTrip) && draftsOf(trip.id).length === 0) erased.push(trip.id);
      else editedSince.push(trip.title);
    }
    await eraseTrips(change.sql, erased);
    await eraseVersionsOfOwners(change.sql, erased);
    for (const id of erased) change.rows.set(id, null);
  }
  change.kind = 'edit';
  return editedSince;
}

/** Every arrival of trips that the journal lacks. */
export async function insertNewTrips(change: Change, trips: WholeTrip[], onProgress?: Progress): Promise<Inverse> {
  change.kind = 'arrival';
  for (const row of await insertTrips(change.sql, trips, onProgress)) change.rows.set(row.id, row);
  return (undoing) => takeBack(undoing, trips);
}

/** How much writing a trip counts for when it was not typed here. */
const TRIP_CHARACTERS = 250;

/** Adds checked trips from a file. */
export function addTrips(trips: WholeTrip[], onProgress?: Progress): Promise<Undo> {
  return commit((change) => {
    change.written = trips.length * TRIP_CHARACTERS;
    return insertNewTrips(change, trips, onProgress);
  });
}
