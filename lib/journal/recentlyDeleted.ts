import {
  ageDeleted,
  type DeletedTrip,
  eraseDeleted,
  insertDeleted,
  listDeleted,
  readDeleted,
} from '@/lib/db/deletedRows';
import { rewriteDrafts, writeDraft } from '@/lib/db/draftRows';
import { eraseTrip, insertTrips, readTrip, readWholeTrip } from '@/lib/db/tripRows';
import { timestamp, useClock } from '@/lib/device/clock';
import { recordFailure } from '@/lib/device/failures';
import { newId } from '@/lib/device/newId';
import { createTripReader, readEnvelope } from '@/lib/formats/backup/read';
import { FILE_TAIL, fileHead, tripLine } from '@/lib/formats/backup/write';
import { draftBody, readDraft } from '@/lib/formats/draft';
import { changeTrip, TripGone } from '@/lib/journal/change';
import { forgetDraft, showDraft } from '@/lib/journal/drafts';
import { journalDatabase, useJournal } from '@/lib/journal/store';

/** Takes a trip and its drafts out of the journal, and keeps a copy on this device. Returns how to put it back. */
export async function deleteTrip(tripId: string): Promise<() => Promise<void>> {
  const id = newId();
  const { drafts } = await changeTrip(tripId, async (sql) => {
    const trip = await readWholeTrip(sql, tripId);
    if (!trip) throw new TripGone();
    const own = useJournal.getState().drafts.filter((draft) => draft.tripId === tripId);
    const file = fileHead(timestamp()) + tripLine(trip) + FILE_TAIL;
    await insertDeleted(sql, {
      id,
      title: trip.title,
      deletedOn: useClock.getState().today,
      file,
      drafts: own.map(draftBody),
    });
    await eraseTrip(sql, tripId);
    await rewriteDrafts(sql, tripId, []);
    return { trip: null, summary: null, drafts: own };
  });
  drafts.forEach(forgetDraft);
  return () => putBack(id);
}

/** Returns a deleted trip to the journal. If a restore has brought that trip back meanwhile, this is a separate one. */
export async function putBack(id: string): Promise<void> {
  const gone = new Error('This trip is no longer in Recently deleted');
  const copy = await journalDatabase().read((sql) => readDeleted(sql, id));
  if (!copy) throw gone;
  const envelope = readEnvelope(copy.file, timestamp());
  const kept = createTripReader(envelope)(envelope.trips[0]);
  const trip = (await journalDatabase().read((sql) => readTrip(sql, kept.id))) ? { ...kept, id: newId() } : kept;
  const drafts = copy.drafts.flatMap((body) => readDraft(body) ?? []).map((draft) => ({ ...draft, tripId: trip.id }));
  await changeTrip(trip.id, async (sql) => {
    if (!(await readDeleted(sql, id))) throw gone;
    await eraseDeleted(sql, id);
    for (const draft of drafts) await writeDraft(sql, draft);
    return { trip, summary: (await insertTrips(sql, [trip]))[0], isNew: true };
  });
  drafts.forEach(showDraft);
}

export const loadDeleted = (): Promise<DeletedTrip[]> => journalDatabase().read(listDeleted);

export const deleteForGood = (id: string): Promise<void> => journalDatabase().write((sql) => eraseDeleted(sql, id));

/** A copy goes only once the app has also been opened on several days, so that a wrong clock cannot empty the list. */
export function noteOpening(): void {
  if (useJournal.getState().failure) return;
  journalDatabase()
    .read((sql) => ageDeleted(sql, useClock.getState().today))
    .catch(recordFailure('Recently deleted could not be tidied'));
}
