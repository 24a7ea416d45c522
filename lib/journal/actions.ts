import { readDatesMentioning, readIdsMentioning } from '@/lib/db/cacheRows';
import { readDays } from '@/lib/db/dayRows';
import { eraseTrip, insertTrips, markLink, readTrip, readWholeTrip } from '@/lib/db/tripRows';
import { changeTrip, requireTrip, storeTrip } from '@/lib/journal/change';
import { journalDatabase, useJournal } from '@/lib/journal/store';
import { findMentions, type Mention } from '@/lib/rules/search/mention';
import type { Trip } from '@/lib/rules/trips/schema';

export async function rateTrip(id: string, rating: number): Promise<void> {
  await changeTrip(id, async (sql) => storeTrip(sql, { ...(await requireTrip(sql, id)), rating }));
}

/** Deletes for good, and returns the only way back: a function that holds the trip until it is let go of. */
export async function deleteTrip(id: string): Promise<() => Promise<void>> {
  const { restores } = useJournal.getState();
  const { deleted } = await changeTrip(id, async (sql) => {
    const whole = await readWholeTrip(sql, id);
    await eraseTrip(sql, id);
    return { trip: null, summary: null, deleted: whole };
  });
  return async () => {
    if (!deleted) return;
    await changeTrip(id, async (sql) => {
      if (useJournal.getState().restores !== restores) throw new Error('The journal has been restored since');
      const current = await readTrip(sql, id);
      if (current) return storeTrip(sql, current);
      return { trip: deleted, days: deleted.days, summary: (await insertTrips(sql, [deleted]))[0] };
    });
  };
}

export function loadTrip(id: string): Promise<Trip | null> {
  return journalDatabase().read((sql) => readTrip(sql, id));
}

/** Whether a link resolves depends on the device, so recording it is no change to the journal and starts no backup. */
export function recordPhotoCheck(tripId: string, assetId: string, missing: boolean): Promise<void> {
  return journalDatabase().read((sql) => markLink(sql, tripId, assetId, missing));
}

/** The ids of trips with all the words anywhere in them, or null if the search was overtaken before its turn. */
export function findMentioning(words: string[], wanted: () => boolean): Promise<string[] | null> {
  return journalDatabase().read(async (sql) => (wanted() ? readIdsMentioning(sql, words) : null));
}

/** Where a trip holds the words, its days included. It gives none if it was overtaken before its turn. */
export function loadMentions(id: string, words: string[], wanted: () => boolean): Promise<Mention[]> {
  return journalDatabase().read(async (sql) => {
    if (!wanted()) return [];
    const [trip, dates] = await Promise.all([readTrip(sql, id), readDatesMentioning(sql, id, words)]);
    return trip ? findMentions(trip, words, dates.length > 0 ? await readDays(sql, id, dates) : []) : [];
  });
}
