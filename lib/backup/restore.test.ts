import * as fc from 'fast-check';
import { compareWithJournal } from '@/lib/backup/compare';
import { restoreTrips } from '@/lib/backup/restore';
import { takeSnapshot } from '@/lib/backup/snapshot';
import { openJournal } from '@/lib/journal/openJournal';
import { deleteTrip } from '@/lib/journal/recentlyDeleted';
import { rows } from '@/test/fakes/sqlite';
import { phone, uninstall } from '@/test/phone';
import { aPlace, databaseWith, linksTo, someTrips, storeTrips } from '@/test/trips';

const TABLES = ['places', 'trip_days', 'trip_summaries', 'trip_words'];
const everything = () =>
  [
    'SELECT * FROM trips ORDER BY id',
    'SELECT trip_id, asset_id, sort_index, added_at FROM photo_links',
    ...TABLES.map((table) => `SELECT * FROM ${table} ORDER BY 1, 2, 3`),
  ].map((query) => rows(phone.database, query));

async function restoreOver(present, trips) {
  uninstall();
  await storeTrips(present);
  await openJournal();
  const comparison = await compareWithJournal(trips);
  await restoreTrips(comparison);
  return [everything(), comparison.identical.size];
}

test('a restore over any journal stores what it would on a new phone', async () => {
  const days = [{ date: '2020-05-02', plan: 'Walk', diary: '', stops: [] }];
  const trips = someTrips(5).map((trip) => ({
    ...trip,
    days,
    place: aPlace('Here'),
    photos: linksTo(['"a"', '__proto__', '7']),
  }));
  const change = fc.constantFrom(
    null,
    null,
    { title: 'Other' },
    { days: [] },
    { place: null },
    { photos: linksTo(['7']) },
  );
  const some = fc.shuffledSubarray(trips);
  await fc.assert(
    fc.asyncProperty(some, some, fc.infiniteStream(change), async (mine, theirs, changes) => {
      const present = mine
        .map((trip) => [trip, changes.next().value])
        .map(([trip, to]) => (to ? { ...trip, ...to } : trip));
      const [onNewPhone] = await restoreOver([], theirs);
      expect(await restoreOver(present, theirs)).toEqual([
        onNewPhone,
        present.filter((trip) => theirs.includes(trip)).length,
      ]);
    }),
    { numRuns: 40 },
  );
});

test('a slow phone reads its whole journal while its timers are stopped', async () => {
  const { database } = await databaseWith(someTrips(250));
  let now = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => (now += 100));
  const timers = jest.spyOn(globalThis, 'setTimeout');
  expect([(await takeSnapshot(database)).trips, timers.mock.calls]).toEqual([250, []]);
  jest.restoreAllMocks();
});

test('a trip that is deleted while the journal is being compared counts as missing', async () => {
  const trips = someTrips(350);
  await storeTrips(trips);
  await openJournal();
  let deleting;
  const { missing, identical } = await compareWithJournal(trips, () => void (deleting ??= deleteTrip(trips[0].id)));
  expect([missing, identical.size]).toEqual([[trips[0]], 349]);
});
