import { createDatabase, NewerDatabase } from '@/lib/db/database';
import { eraseTrips, readWholeTrips, writeTrip } from '@/lib/db/tripRows';
import { connectTo, newDatabase, rows } from '@/test/fakes/sqlite';
import { aPlace, aTrip, databaseWith, linksTo } from '@/test/trips';

test('a failed change takes back all of itself and nothing of a change beside it', async () => {
  const { raw, database } = await databaseWith([]);
  const [kept, lost] = [aTrip(), aTrip()];
  const failing = database.write(async (sql) => {
    await writeTrip(sql, lost);
    throw new Error('disk full');
  });
  await Promise.all([expect(failing).rejects.toThrow('disk full'), database.write((sql) => writeTrip(sql, kept))]);
  expect(rows(raw, 'SELECT id FROM trips')).toEqual([{ id: kept.id }]);
});

test('text stays text, and numbers come back digit for digit', async () => {
  const trip = aTrip({
    title: `'); DROP TABLE trips; -- ?1 $x`,
    description: '["not", {"json": null}]',
    notes: '\ufeff"\\\n\r\t🏖️ مرحبا\u2028',
    companions: ['null', '007', '"'],
    budget: 999999999999.99,
    currency: 'EUR',
    place: aPlace('007', { city: '1e3', lat: 38.722252399999995, lon: -1e-7 }),
    photos: linksTo(['12', '{}']),
  });
  const { database } = await databaseWith([trip]);
  expect(await database.read((sql) => readWholeTrips(sql, [trip.id]))).toEqual([trip]);
});

test('a photo link has a UUID, which it keeps when the trip is saved again', async () => {
  const trip = aTrip({ photos: linksTo(['a', 'b']) });
  const { raw, database } = await databaseWith([trip]);
  const [before] = rows(raw, "SELECT id, added_at FROM photo_links WHERE asset_id = 'b'");
  await database.write((sql) => writeTrip(sql, { ...trip, updatedAt: '2027-01-01T00:00:00Z', photos: linksTo(['b']) }));
  expect(rows(raw, 'SELECT id, added_at FROM photo_links')).toEqual([before]);
  expect(before.id).toMatch(/^[0-9a-f]{8}-[0-9a-f]{4}-4[0-9a-f]{3}-[89ab][0-9a-f]{3}-[0-9a-f]{12}$/);
});

test('deleted text does not stay in the file', async () => {
  const trip = aTrip({ title: 'clandestine', notes: 'clandestine '.repeat(800), place: aPlace('clandestine') });
  const { raw, database } = await databaseWith([aTrip(), trip]);
  await database.write((sql) => eraseTrips(sql, [trip.id]));
  expect(Buffer.from(raw.export()).includes('clandestine')).toBe(false);
});

test('a database from a newer app is refused and left byte for byte', async () => {
  const raw = await newDatabase();
  raw.run('CREATE TABLE later (x); PRAGMA user_version = 99');
  const before = raw.export();
  const database = createDatabase(Promise.resolve(connectTo(raw)));
  await expect(database.write((sql) => writeTrip(sql, aTrip()))).rejects.toBeInstanceOf(NewerDatabase);
  expect(raw.export()).toEqual(before);
});
