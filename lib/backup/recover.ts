import { backUpSoon, inTurn } from '@/lib/backup/service';
import { recordChange } from '@/lib/db/backupCounters';
import { connect, deleteJournalFile } from '@/lib/db/connect';
import { unlessDamaged } from '@/lib/db/damage';
import { createDatabase } from '@/lib/db/database';
import { insertDeleted } from '@/lib/db/deletedRows';
import { writeDraftRow } from '@/lib/db/draftRows';
import { markSeen, readSeen } from '@/lib/db/photoRows';
import {
  readableDeleted,
  readableDrafts,
  type ReadablePage,
  readableVersions,
  readAsCurrent,
  readReadablePage,
} from '@/lib/db/salvage';
import type { Sql } from '@/lib/db/sql';
import { eraseTrips, insertTrips, readTripIds } from '@/lib/db/tripRows';
import { insertVersionRows } from '@/lib/db/versionRows';
import { readJournalNumber, storeJournalNumber } from '@/lib/device/journalFile';
import { setPreference, usePreferences } from '@/lib/device/preferences';
import { repairDates, repairMoment } from '@/lib/formats/version1';
import { openJournal } from '@/lib/journal/openJournal';
import { journalDatabase } from '@/lib/journal/store';
import { photoLinkRules } from '@/lib/rules/photos/links';
import { type WholeTrip, wholeTripRules } from '@/lib/rules/trips/schema';

/** `partial` counts those of the `trips` that lost their place, their photo links or some days. */
export type Recovered = { trips: number; partial: number };

/** Mends what migrating from version 1 would have, had damage not stopped it. */
const repaired = (trip: WholeTrip): WholeTrip => ({
  ...repairDates(trip),
  createdAt: repairMoment(trip.createdAt),
  updatedAt: repairMoment(trip.updatedAt),
  photos: trip.photos.filter((link) => photoLinkRules.safeParse([link]).success),
});

const soundOnes = (trips: WholeTrip[]): WholeTrip[] =>
  trips.flatMap((trip) => wholeTripRules.safeParse(repaired(trip)).data ?? []);

async function carryOver(from: Sql, to: Sql): Promise<Recovered> {
  await readAsCurrent(from, to);
  // An earlier attempt may have been cut off after it had filled this file.
  await eraseTrips(to, await readTripIds(to));
  const recovered = { trips: 0, partial: 0 };
  for (let after: number | null = 0; after !== null;) {
    const page: ReadablePage = await readReadablePage(from, after, 100);
    const partial = soundOnes(page.partial);
    recovered.trips += (await insertTrips(to, [...soundOnes(page.trips), ...partial])).length;
    recovered.partial += partial.length;
    after = page.next;
  }
  for (const row of await readableDrafts(from)) await writeDraftRow(to, row);
  for (const deleted of await readableDeleted(from)) await insertDeleted(to, deleted);
  await insertVersionRows(to, await readableVersions(from));
  await markSeen(to, (await unlessDamaged(readSeen(from))) ?? []);
  await recordChange(to);
  return recovered;
}

/**
 * Carries all that can be read into a new database, and leaves the damaged file as it is. The new one counts as
 * another install, so its backups never push out those of the old.
 */
export function recoverJournal(): Promise<Recovered> {
  return inTurn(async () => {
    const [damaged, number] = [journalDatabase(), await readJournalNumber()];
    const fresh = createDatabase(connect(number + 1));
    const recovered = await damaged
      .salvage((from) => fresh.write((to) => carryOver(from, to)))
      .finally(() => fresh.salvage((sql) => sql.closeAsync()));
    await storeJournalNumber(number + 1);
    setPreference('damagedFiles', [...usePreferences.getState().damagedFiles, number]);
    await damaged.salvage((sql) => sql.closeAsync()).finally(openJournal);
    backUpSoon();
    return recovered;
  });
}

export async function deleteDamagedFiles(): Promise<void> {
  const numbers = usePreferences.getState().damagedFiles;
  for (const [index, number] of numbers.entries()) {
    await deleteJournalFile(number);
    setPreference('damagedFiles', numbers.slice(index + 1));
  }
}
