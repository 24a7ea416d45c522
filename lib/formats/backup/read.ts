import { Tally } from '@/lib/formats/backup/tally';
import { SCHEMA_VERSION, tripLine } from '@/lib/formats/backup/write';
import { repairDates } from '@/lib/formats/version1';
import type { Steps } from '@/lib/rules/queue';
import { BLANK_FIELDS } from '@/lib/rules/trips/blank';
import { momentRules, type WholeTrip, wholeTripRules } from '@/lib/rules/trips/schema';

export type Envelope = { version: number; exportedAt: string; trips: unknown[] };

const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** The file is something else altogether, as opposed to a backup with a fault. */
export class NotABackup extends Error {
  message = 'This is not a journal backup';
}

/** Opens a file of any version, and leaves its trips unchecked. `now` stands in for a missing time of export. */
export function readEnvelope(text: string, now: string): Envelope {
  let file: unknown;
  try {
    file = JSON.parse(text.replace(/^\uFEFF/, ''));
  } catch {
    if (!text.trim()) throw new Error('This file is empty');
    throw /^\s*\{/.test(text) && /"(schemaVersion|trips)"/.test(text)
      ? new Error('This backup is damaged or cut short')
      : new NotABackup();
  }
  if (!isRecord(file) || !Number.isInteger(file.schemaVersion) || Number(file.schemaVersion) < 1)
    throw new NotABackup();
  // Other apps' files have a schemaVersion too.
  const isOurs = 'trips' in file || Object.keys(file).every((key) => key === 'schemaVersion' || key === 'exportedAt');
  const version = Number(file.schemaVersion);
  if (isOurs && version > SCHEMA_VERSION) throw new Error('Update the app to restore this backup');
  if (!Array.isArray(file.trips)) throw new NotABackup();
  return { version, exportedAt: momentRules.safeParse(file.exportedAt).data ?? now, trips: file.trips };
}

/** Reads a file's trips, in order, into today's. What it throws names the trip, the field and the cause. */
export function createTripReader({ version, exportedAt }: Omit<Envelope, 'trips'>): (raw: unknown) => WholeTrip {
  const defaults = Object.entries({ ...BLANK_FIELDS, days: [], createdAt: exportedAt, updatedAt: exportedAt });
  const positions = new Map<string, number>();

  return (raw) => {
    const position = positions.size + 1;
    if (!isRecord(raw)) throw new Error(`Trip ${position} is not a trip`);
    const refuse = (cause: string): Error => {
      const title =
        typeof raw.title === 'string' && raw.title ? ` ("${[...raw.title.slice(0, 160)].slice(0, 80).join('')}")` : '';
      return new Error(`Trip ${position}${title}, ${cause}`);
    };
    for (const [key, value] of defaults) raw[key] ??= value;
    const { data, error } = wholeTripRules.safeParse(version === 1 ? repairDates(raw) : raw);
    if (error) throw refuse(`${error.issues[0].path.join('.')}: ${error.issues[0].message}`);
    // Ids are compared exactly, as the database compares them.
    const twin = positions.get(data.id);
    if (twin) throw refuse(`id: Duplicate of trip ${twin}`);
    positions.set(data.id, position);
    return data;
  };
}

/** All of a file's trips. One that leaves keys out grows when it is written again, and has to fit a backup then too. */
export function* readTrips(envelope: Envelope): Steps<WholeTrip[]> {
  const read = createTripReader(envelope);
  const tally = new Tally();
  const trips: WholeTrip[] = [];
  for (const raw of envelope.trips) {
    yield trips.length / envelope.trips.length;
    const trip = read(raw);
    tally.add(tripLine(trip));
    trips.push(trip);
  }
  return trips;
}
