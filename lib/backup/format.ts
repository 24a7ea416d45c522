import { z } from 'zod/v3';
import { yieldToScreen } from '@/lib/device/yieldToScreen';
import { inBatches, type Progress } from '@/lib/rules/queue';
import { reasonOf } from '@/lib/rules/text/plain';
import { checkAcrossFields, fieldRules, type Trip } from '@/lib/rules/trips/schema';

export const SCHEMA_VERSION = 1;

const BATCH = 500;

const moment = z
  .string()
  .transform((text) => text.replace(' ', 'T'))
  .pipe(z.string().datetime({ offset: true, local: true, message: 'Use an ISO date and time' }));

const storedTrip = z
  .object({
    ...fieldRules,
    id: z.string().regex(/^[\w-]{1,64}$/, 'Use a UUID'),
    createdAt: moment,
    updatedAt: moment,
  })
  .superRefine(checkAcrossFields);

const LEFT_OUT = {
  description: '',
  notes: '',
  rating: 0,
  companions: [],
  budget: null,
  currency: null,
  place: null,
  photos: [],
};

const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** Checks a file's trips in order, a batch at a time. What it throws names the trip, the field and the cause. */
export function createTripChecker(exportedAt: string): (batch: unknown[]) => Trip[] {
  const defaults = Object.entries({ ...LEFT_OUT, createdAt: exportedAt, updatedAt: exportedAt });
  const positions = new Map<string, number>();

  function check(raw: unknown): Trip {
    const position = positions.size + 1;
    if (!isRecord(raw)) throw new Error(`Trip ${position} is not a trip`);
    const refuse = (cause: string): Error => {
      const title =
        typeof raw.title === 'string' && raw.title ? ` ("${[...raw.title.slice(0, 160)].slice(0, 80).join('')}")` : '';
      return new Error(`Trip ${position}${title}, ${cause}`);
    };
    for (const [key, value] of defaults) raw[key] ??= value;
    const { data, error } = storedTrip.safeParse(raw);
    if (error) throw refuse(`${error.issues[0].path.join('.')}: ${error.issues[0].message}`);
    const twin = positions.get(data.id.toLowerCase());
    if (twin) throw refuse(`id: Duplicate of trip ${twin}`);
    positions.set(data.id.toLowerCase(), position);
    return data;
  }
  return (batch) => batch.map(check);
}

function readEnvelope(text: string): { exportedAt: string; trips: unknown[] } {
  let file: unknown;
  try {
    file = JSON.parse(text.replace(/^\uFEFF/, ''));
  } catch (error) {
    throw new Error(`This file is damaged or cut short: it is not valid JSON (${reasonOf(error)})`);
  }
  if (!isRecord(file) || !Number.isInteger(file.schemaVersion) || Number(file.schemaVersion) < 1) {
    throw new Error('This is not a journal backup: it has no valid schemaVersion');
  }
  if (Number(file.schemaVersion) > SCHEMA_VERSION) throw new Error('Update the app to restore this backup');
  if (!Array.isArray(file.trips)) throw new Error('This is not a journal backup: it has no list of trips');
  return { exportedAt: moment.safeParse(file.exportedAt).data ?? new Date().toISOString(), trips: file.trips };
}

/** Reads a backup file's text into trips, or throws the reason that it is refused. */
export async function parseBackup(text: string, onProgress?: Progress): Promise<Trip[]> {
  const { exportedAt, trips: unchecked } = readEnvelope(text);
  const check = createTripChecker(exportedAt);
  const trips: Trip[] = [];
  for (const [batch, start] of inBatches(unchecked, BATCH)) {
    if (start > 0) await yieldToScreen();
    onProgress?.(start / unchecked.length);
    trips.push(...check(batch));
  }
  return trips;
}
