import { fileBackup, pruneFolder } from '@/lib/backup/backUp';
import { compareWithJournal } from '@/lib/backup/compare';
import { restoreTrips } from '@/lib/backup/restore';
import { takeSnapshot } from '@/lib/backup/snapshot';
import { createDatabase } from '@/lib/db/database';
import { insertTrips, readTrip, readTripPage } from '@/lib/db/tripRows';
import { openJournal } from '@/lib/journal/openJournal';
import { journalDatabase } from '@/lib/journal/store';
import { connectTo, newDatabase } from './fakes/sqlite';
import { phone, uninstall } from './phone';

let made = 0;

export function aTrip(fields = {}) {
  made++;
  return {
    id: `00000000-0000-4000-8000-${String(made).padStart(12, '0')}`,
    title: `Trip ${made}`,
    description: '',
    notes: '',
    startDate: '2020-05-01',
    endDate: fields.startDate ?? '2020-05-03',
    rating: 0,
    companions: [],
    budget: null,
    spent: null,
    currency: null,
    idea: false,
    rough: false,
    createdAt: '2020-01-01T00:00:00.000Z',
    updatedAt: '2020-01-01T00:00:00.000Z',
    place: null,
    photos: [],
    ...fields,
    days: (fields.days ?? []).map((day) => ({ plan: '', diary: '', stops: [], ...day })),
  };
}

export const someTrips = (count) => Array.from({ length: count }, () => aTrip());

export function aPlace(label, fields = {}) {
  const source = fields.lat === undefined ? 'manual' : 'geocoded';
  return {
    label,
    street: null,
    city: null,
    region: null,
    country: null,
    countryCode: null,
    lat: null,
    lon: null,
    source,
    ...fields,
  };
}

export const linksTo = (assetIds) => assetIds.map((assetId, sortIndex) => ({ assetId, sortIndex }));

/** Trips as a backup file holds them. */
export function asInFile(trips) {
  return trips.map(({ days, place, spent, idea, rough, ...trip }) => ({
    ...trip,
    ...(spent !== null && { spent }),
    ...(idea && { idea }),
    ...(rough && { rough }),
    place: place && { ...place, tripId: trip.id },
    ...(days.length > 0 && { days: days.map(({ stops, ...day }) => (stops.length > 0 ? { ...day, stops } : day)) }),
  }));
}

export function backupText(trips, fields = {}) {
  return JSON.stringify({ schemaVersion: 3, exportedAt: '2026-12-01T10:00:00.000Z', trips, ...fields });
}

/** A migrated database holding some trips, with the raw one behind it. */
export async function databaseWith(trips, before) {
  const raw = await newDatabase();
  const database = createDatabase(Promise.resolve(connectTo(raw, before)));
  await database.write((sql) => insertTrips(sql, trips));
  return { raw, database };
}

/** Puts trips on the phone before the app starts. */
export async function storeTrips(trips) {
  phone.database = (await databaseWith(trips)).raw;
}

export async function backUp(database, folder) {
  await fileBackup(database, folder, await takeSnapshot(database));
  await pruneFolder(database, folder, []);
}

/** Opens the journal of a new install that holds some trips, with no screens. */
export async function openWith(trips) {
  uninstall();
  await storeTrips(trips);
  await openJournal();
}

export const replaceWith = async (trips) => restoreTrips(await compareWithJournal(trips));

const read = (work) => journalDatabase().read(work);

/** Every trip of the open journal, whole, in the order that they were added. */
export const allTrips = async () => (await read((sql) => readTripPage(sql, 0, 1e6))).trips;

export const loadTrip = (id) => read((sql) => readTrip(sql, id));

export function memoryFolder(files = new Map()) {
  return {
    files,
    list: async () => [...files.keys()].map((name) => ({ name, upload: 'done' })),
    write: async (name, parts) => void files.set(name, parts.join('')),
    read: async (name) => files.get(name),
    prune: async (names) => names.forEach((name) => files.delete(name)),
  };
}
