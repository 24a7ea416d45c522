import { recordChange, recordUpkeep } from '@/lib/db/backupCounters';
import { eraseDraft, rewriteDrafts } from '@/lib/db/draftRows';
import type { Sql } from '@/lib/db/sql';
import { readTrip, writeTrip } from '@/lib/db/tripRows';
import { timestamp } from '@/lib/device/clock';
import type { DraftKey } from '@/lib/formats/draft';
import { showDays } from '@/lib/journal/dayStore';
import { type DayMove, flushDrafts, forgetDraft, movedDrafts } from '@/lib/journal/drafts';
import { journalDatabase, useJournal } from '@/lib/journal/store';
import type { Trip, TripDay } from '@/lib/rules/trips/schema';
import { latestFirst, type TripSummary } from '@/lib/rules/trips/summary';

export class TripGone extends Error {
  message = 'This trip has been deleted';
}

export async function requireTrip(sql: Sql, id: string): Promise<Trip> {
  const trip = await readTrip(sql, id);
  if (!trip) throw new TripGone();
  return trip;
}

/** What a change did to its trip. `trip` and `summary` are null when it has gone, and what is left out is as it was. */
export type Changed = {
  trip: Trip | null;
  summary?: TripSummary | null;
  /** The days that were rewritten, those that are now blank included. */
  days?: TripDay[];
  /** Where the text of a day went, so that its draft can follow. */
  moved?: DayMove;
  isNew?: boolean;
  /** About how many characters the user added. */
  written?: number;
  /** The app made the change by itself. */
  upkeep?: boolean;
};

export async function storeTrip(sql: Sql, changed: Trip): Promise<Changed> {
  const trip = { ...changed, updatedAt: timestamp() };
  return { trip, summary: await writeTrip(sql, trip) };
}

function withSummary(journal: TripSummary[], id: string, summary: TripSummary | null): TripSummary[] {
  const trips = journal.filter((other) => other.id !== id);
  if (summary) {
    const next = trips.findIndex((other) => latestFirst(summary, other) < 0);
    trips.splice(next < 0 ? trips.length : next, 0, summary);
  }
  return trips;
}

const writtenIn = ({ written = 0 }: Changed): number => Math.max(0, written);

/** Every change to a trip: one transaction that does the work, clears its draft and raises the revision. */
export async function changeTrip<T extends Changed>(
  id: string,
  work: (sql: Sql) => Promise<T>,
  draft?: DraftKey,
): Promise<T> {
  // A draft write that is still waiting would otherwise land after the row is erased.
  flushDrafts();
  const changed = await journalDatabase().write(async (sql) => {
    const result = await work(sql);
    if (draft) await eraseDraft(sql, draft);
    if (result.moved) await rewriteDrafts(sql, id, movedDrafts(id, result.moved, draft));
    await (result.upkeep ? recordUpkeep(sql) : recordChange(sql, writtenIn(result)));
    return result;
  });
  if (draft) forgetDraft(draft);
  if (changed.moved) useJournal.setState({ drafts: movedDrafts(id, changed.moved) });
  if (changed.days) showDays(id, changed.days);
  useJournal.setState(({ trips, changes, arrivals, charactersWritten }) => ({
    trips: changed.summary === undefined ? trips : withSummary(trips, id, changed.summary),
    lastSaved: changed.trip,
    changes: changes + 1,
    arrivals: arrivals + (changed.isNew ? 1 : 0),
    charactersWritten: charactersWritten + writtenIn(changed),
  }));
  return changed;
}
