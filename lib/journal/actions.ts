import { LIMITS } from '@/constants/limits';
import { readIdsMentioning } from '@/lib/db/cacheRows';
import type { Sql } from '@/lib/db/sql';
import { eraseTrip, insertTrips, markLink, readTrip, readWholeTrip, writeTrip } from '@/lib/db/tripRows';
import { timestamp } from '@/lib/device/clock';
import type { DraftKey } from '@/lib/formats/draft';
import { type Changed, changeTrip, requireTrip } from '@/lib/journal/change';
import { journalDatabase, useJournal } from '@/lib/journal/store';
import { appendNote, toggleCheck } from '@/lib/rules/notes/notes';
import { countCharacters, counted, fitsIn, storableText } from '@/lib/rules/text/plain';
import { BLANK_FIELDS } from '@/lib/rules/trips/blank';
import { type FieldName, mergeEdit } from '@/lib/rules/trips/merge';
import type { Trip, TripFields } from '@/lib/rules/trips/schema';

/** A save found that fields which it would change have been changed since its edit began. */
export class FieldClash extends Error {
  constructor(
    readonly names: FieldName[],
    readonly saved: Trip,
  ) {
    super('This trip has changed');
  }
}

async function store(sql: Sql, trip: Trip): Promise<Changed> {
  return { trip, summary: await writeTrip(sql, trip) };
}

/** `base` is the trip as the edit found it, or null for a new one. */
export type Save = { id: string; fields: TripFields; base: TripFields | null; draft?: DraftKey };

/** Writes the fields that an edit changed onto the trip as it is now. */
export async function saveTrip({ id, fields, base, draft }: Save): Promise<void> {
  const save = async (sql: Sql): Promise<Changed> => {
    const now = timestamp();
    const saved = (await (base ? requireTrip : readTrip)(sql, id)) ?? {
      ...BLANK_FIELDS,
      id,
      createdAt: now,
      updatedAt: now,
    };
    const { merged, clash } = mergeEdit({ base: base ?? BLANK_FIELDS, fields }, saved);
    if (clash.length > 0) throw new FieldClash(clash, saved);
    return store(sql, { ...saved, ...merged, updatedAt: now });
  };
  await changeTrip(id, save, draft);
}

async function amend(id: string, patch: (trip: Trip) => Partial<TripFields>, draft?: DraftKey): Promise<void> {
  const save = async (sql: Sql): Promise<Changed> => {
    const trip = await requireTrip(sql, id);
    return store(sql, { ...trip, ...patch(trip), updatedAt: timestamp() });
  };
  await changeTrip(id, save, draft);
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
      if (current) return store(sql, current);
      return { trip: deleted, summary: (await insertTrips(sql, [deleted]))[0] };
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
