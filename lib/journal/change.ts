import { recordChange } from '@/lib/db/backupCounters';
import { eraseDraft } from '@/lib/db/draftRows';
import type { Sql } from '@/lib/db/sql';
import { readTrip } from '@/lib/db/tripRows';
import type { DraftKey } from '@/lib/formats/draft';
import { flushDrafts, forgetDraft } from '@/lib/journal/drafts';
import { journalDatabase, useJournal } from '@/lib/journal/store';
import type { Trip } from '@/lib/rules/trips/schema';
import { latestFirst, type TripSummary } from '@/lib/rules/trips/summary';

export class TripGone extends Error {
  message = 'This trip has been deleted';
}

export async function requireTrip(sql: Sql, id: string): Promise<Trip> {
  const trip = await readTrip(sql, id);
  if (!trip) throw new TripGone();
  return trip;
}

/** What a change leaves of its trip. Both are null when the trip has gone. */
export type Changed = { trip: Trip | null; summary: TripSummary | null };

function withSummary(journal: TripSummary[], id: string, summary: TripSummary | null): TripSummary[] {
  const trips = journal.filter((other) => other.id !== id);
  if (summary) {
    const next = trips.findIndex((other) => latestFirst(summary, other) < 0);
    trips.splice(next < 0 ? trips.length : next, 0, summary);
  }
  return trips;
}

/** Every change to a trip: one transaction that does the work, clears its draft and raises the revision. */
export async function changeTrip<T extends Changed>(
  id: string,
  work: (sql: Sql) => Promise<T>,
  draft?: DraftKey,
): Promise<T> {
  // A draft write that is still waiting would otherwise land after the row is erased.
  if (draft) flushDrafts();
  const changed = await journalDatabase().write(async (sql) => {
    const result = await work(sql);
    if (draft) await eraseDraft(sql, draft);
    await recordChange(sql);
    return result;
  });
  if (draft) forgetDraft(draft);
  useJournal.setState(({ trips, changes }) => ({
    trips: withSummary(trips, id, changed.summary),
    lastSaved: changed.trip,
    changes: changes + 1,
  }));
  return changed;
}
