import { ageDeleted, eraseDeleted, insertDeleted, readDeleted } from '@/lib/db/deletedRows';
import { eraseTrips, readTrip } from '@/lib/db/tripRows';
import { eraseExpiredVersions, eraseVersionsOfOwners, handVersionsOver } from '@/lib/db/versionRows';
import { timestamp, useClock } from '@/lib/device/clock';
import { recordFailure } from '@/lib/device/failures';
import { newId } from '@/lib/device/newId';
import { createTripReader, readEnvelope } from '@/lib/formats/backup/read';
import { FILE_TAIL, fileHead, tripLine } from '@/lib/formats/backup/write';
import { draftBody, readDraft } from '@/lib/formats/draft';
import { insertNewTrips } from '@/lib/journal/addTrips';
import { type Change, commit, type Undo } from '@/lib/journal/commit';
import { draftsOf } from '@/lib/journal/drafts';
import { requireTrip, withDays } from '@/lib/journal/requireTrip';
import { useJournal } from '@/lib/journal/store';
import { holdTheSame } from '@/lib/rules/trips/merge';
import type { WholeTrip } from '@/lib/rules/trips/schema';

/** Moves a trip, with its drafts and earlier versions, to Recently deleted. `id` is its entry's there. */
async function setAside(change: Change, trip: WholeTrip, id: string): Promise<void> {
  const { sql } = change;
  const drafts = draftsOf(trip.id);
  await insertDeleted(sql, {
    id,
    title: trip.title,
    deletedOn: useClock.getState().today,
    file: fileHead(timestamp()) + tripLine(trip) + FILE_TAIL,
    drafts: drafts.map(draftBody),
  });
  await handVersionsOver(sql, trip.id, id);
  await eraseTrips(sql, [trip.id]);
  change.kind = 'edit';
  change.rows.set(trip.id, null);
  change.drafts.removed.push(...drafts);
}

/** If a restore has brought the trip back meanwhile, this returns as a separate one. */
async function bringBack(change: Change, id: string): Promise<WholeTrip> {
  const { sql } = change;
  const copy = await readDeleted(sql, id);
  if (!copy) throw new Error('This trip is no longer in Recently deleted');
  const envelope = readEnvelope(copy.file, timestamp());
  const kept = createTripReader(envelope)(envelope.trips[0]);
  const trip = (await readTrip(sql, kept.id)) ? { ...kept, id: newId() } : kept;
  await insertNewTrips(change, [trip]);
  await handVersionsOver(sql, id, trip.id);
  await eraseDeleted(sql, id);
  const drafts = copy.drafts.flatMap((body) => readDraft(body) ?? []);
  change.drafts.added.push(...drafts.map((draft) => ({ ...draft, tripId: trip.id })));
  return trip;
}

export function deleteTrip(tripId: string): Promise<Undo> {
  const id = newId();
  return commit(async (change) => {
    await setAside(change, await withDays(change.sql, await requireTrip(change.sql, tripId)), id);
    return (undoing) => bringBack(undoing, id).then(() => []);
  });
}

export function putBack(id: string): Promise<Undo> {
  return commit(async (change) => {
    const returned = await bringBack(change, id);
    return async (undoing) => {
      const trip = await withDays(undoing.sql, await requireTrip(undoing.sql, returned.id));
      if (!holdTheSame(trip, returned)) return [trip.title];
      await setAside(undoing, trip, id);
      return [];
    };
  });
}

export async function deleteForGood(id: string): Promise<void> {
  await commit(async ({ sql }) => {
    await eraseDeleted(sql, id);
    await eraseVersionsOfOwners(sql, [id]);
  });
}

/** Erases the deleted trips and the earlier versions whose time is up. Call it whenever the app is opened. */
export function eraseExpired(): void {
  if (useJournal.getState().failure) return;
  commit(async ({ sql }) => {
    await eraseVersionsOfOwners(sql, await ageDeleted(sql, useClock.getState().today));
    await eraseExpiredVersions(sql, timestamp());
  }).catch(recordFailure('Recently deleted could not be tidied'));
}
