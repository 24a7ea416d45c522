import { LIMITS } from '@/constants/limits';
import { recordChange } from '@/lib/db/backupCounters';
import type { Sql } from '@/lib/db/database';
import { type DraftKey, eraseDraft } from '@/lib/db/draftRows';
import { readIdsMentioning } from '@/lib/db/summaryRows';
import { eraseTrip, markLink, readTrip, writeTrip } from '@/lib/db/tripRows';
import { flushDrafts, forgetDraft } from '@/lib/journal/drafts';
import { journalDatabase, useJournal } from '@/lib/journal/store';
import { appendNote, toggleCheck } from '@/lib/rules/notes/notes';
import { countCharacters, counted, fitsIn, storableText } from '@/lib/rules/text/plain';
import type { Trip, TripFields } from '@/lib/rules/trips/schema';
import { latestFirst, type TripSummary } from '@/lib/rules/trips/summary';

/** A save found that its trip is no longer what the Editor began with. */
export class StaleTrip extends Error {
  constructor(readonly gone: boolean) {
    super(gone ? 'This trip has been deleted' : 'This trip has changed');
  }
}

function show(id: string, trip: Trip | null, summary?: TripSummary): void {
  const { trips: before, changes } = useJournal.getState();
  const trips = before.filter((other) => other.id !== id);
  if (summary) {
    const next = trips.findIndex((other) => latestFirst(summary, other) < 0);
    trips.splice(next < 0 ? trips.length : next, 0, summary);
  }
  useJournal.setState({ trips, lastSaved: trip, changes: changes + 1 });
}

/** Every change to a trip: one transaction that reads it, writes it, clears its draft and raises the revision. */
async function change(id: string, next: (current: Trip | null) => Trip | null, draft?: DraftKey): Promise<Trip | null> {
  // A draft write that is still waiting would otherwise land after the row is erased.
  if (draft) flushDrafts();
  const { before, after, summary } = await journalDatabase().write(async (sql: Sql) => {
    const before = await readTrip(sql, id);
    const after = next(before);
    const summary = after ? await writeTrip(sql, after) : undefined;
    if (!after) await eraseTrip(sql, id);
    if (draft) await eraseDraft(sql, draft);
    await recordChange(sql);
    return { before, after, summary };
  });
  if (draft) forgetDraft(draft);
  show(id, after, summary);
  return before;
}

type Save = {
  id: string;
  fields: TripFields;
  /** The trip as `loadTrip` gave it to the Editor, or null for a new one. Left out, whatever is stored is replaced. */
  base?: Trip | null;
  draft?: DraftKey;
};

export async function saveTrip({ id, fields, base, draft }: Save): Promise<void> {
  const next = (current: Trip | null): Trip => {
    // Both were read by the same query, so equal trips give equal text.
    if (base !== undefined && JSON.stringify(current) !== JSON.stringify(base)) throw new StaleTrip(current === null);
    const now = new Date().toISOString();
    return { ...fields, id, createdAt: current?.createdAt ?? now, updatedAt: now };
  };
  await change(id, next, draft);
}

async function amend(id: string, patch: (trip: Trip) => Partial<TripFields>, draft?: DraftKey): Promise<void> {
  const next = (current: Trip | null): Trip => {
    if (!current) throw new StaleTrip(true);
    return { ...current, ...patch(current), updatedAt: new Date().toISOString() };
  };
  await change(id, next, draft);
}

export function tickLine(id: string, line: number): Promise<void> {
  return amend(id, ({ notes }) => ({ notes: toggleCheck(notes, line) }));
}

export function rateTrip(id: string, rating: number): Promise<void> {
  return amend(id, () => ({ rating }));
}

export function addNote(id: string, heading: string, text: string): Promise<void> {
  const append = (trip: Trip): Partial<TripFields> => {
    const notes = appendNote(trip.notes, heading, storableText(text).trim());
    if (fitsIn(notes, LIMITS.notes)) return { notes };
    const over = countCharacters(notes) - LIMITS.notes;
    throw new Error(`Notes hold at most ${counted(LIMITS.notes, 'character')}, and this is ${over} too many`);
  };
  return amend(id, append, { kind: 'note', tripId: id });
}

/** Deletes for good, and returns the only way back: a function that holds the trip until it is let go of. */
export async function deleteTrip(id: string): Promise<() => Promise<void>> {
  const { restores } = useJournal.getState();
  const deleted = await change(id, () => null);
  return async () => {
    await change(id, (current) => {
      if (useJournal.getState().restores !== restores) throw new Error('The journal has been restored since');
      return current ?? deleted;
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
