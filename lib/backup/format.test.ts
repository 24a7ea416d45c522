import { readFileSync } from 'node:fs';
import { LIMITS } from '@/constants/limits';
import { copies } from '@/lib/backup/folders';
import { parseBackup } from '@/lib/backup/parseBackup';
import { takeSnapshot } from '@/lib/backup/snapshot';
import { recordChange } from '@/lib/db/backupCounters';
import { eraseTrips } from '@/lib/db/tripRows';
import { journalDatabase } from '@/lib/journal/store';
import { outsideData } from '@/test/outside';
import { phone } from '@/test/phone';
import {
  aPlace,
  aTrip,
  backupText,
  databaseWith,
  linksTo,
  allTrips,
  openWith,
  replaceWith,
  someTrips,
} from '@/test/trips';

const fileOf = async (database) => (await takeSnapshot(database)).parts.join('');
const rome = aTrip({ title: 'Rome' });
const withTrip = (fields) => backupText([aTrip(), { ...rome, ...fields }]);

test.each([
  ['cut short', backupText([rome]).slice(0, -9), 'damaged or cut short'],
  ['empty', '', 'This file is empty'],
  ['{}', '{}', 'not a journal backup'],
  ['[]', '[]', 'not a journal backup'],
  ['null', 'null', 'not a journal backup'],
  ['without trips', '{"schemaVersion":1}', 'not a journal backup'],
  ['newer', backupText('anything', { schemaVersion: 4 }), 'Update the app to restore this backup'],
  ['with a duplicate id', backupText([rome, aTrip(), rome]), 'Trip 3 ("Rome"), id: Duplicate of trip 1'],
  [
    'with an impossible date',
    withTrip({ endDate: '2021-02-30' }),
    'Trip 2 ("Rome"), endDate: "2021-02-30" is not a real',
  ],
  ['with an end before the start', withTrip({ endDate: '2001-01-01' }), 'endDate: End date must be on or after'],
  ['with a budget and no currency', withTrip({ budget: 5 }), 'currency: Pick a currency'],
  ['with a tenth of a cent', withTrip({ budget: 1.005, currency: 'EUR' }), 'budget: Use at most 2 decimal places'],
  ['with half a coordinate', withTrip({ place: aPlace('Rome', { lat: 4 }) }), 'place: Give both lat and lon'],
  [
    'with 201 photos',
    withTrip({ photos: linksTo([...Array(201).keys()].map(String)) }),
    'photos: A trip holds at most 200',
  ],
  ['with a photo that is no link', withTrip({ photos: [{ assetId: 7 }] }), 'Trip 2 ("Rome"), photos'],
  [
    'with a photo identifier that is empty once cleaned',
    withTrip({ photos: linksTo(['\0']) }),
    'photos.0.assetId: Give',
  ],
  ['with an endless photo identifier', withTrip({ photos: linksTo(['x'.repeat(1025)]) }), 'at most 1,024 characters'],
  [
    'with a day twice',
    withTrip({ days: Array(2).fill({ date: '2020-05-01', plan: 'Go' }) }),
    '2020-05-01 is listed twice',
  ],
  ['with a number for a trip', backupText([7]), 'Trip 1 is not a trip'],
])('a file that is %s is refused', async (_, text, cause) => {
  await expect(parseBackup(text)).rejects.toThrow(cause);
});

test('a file that would be too large once it is written in full is refused', async () => {
  const limit = jest.replaceProperty(LIMITS, 'backupBytes', 2000);
  const terse = backupText(
    [...'abcdefghij'].map((id) => ({ id, title: id, startDate: '2020-01-01', endDate: '2020-01-01' })),
  );
  expect(terse.length).toBeLessThan(1000);
  await expect(parseBackup(terse)).rejects.toThrow('at most 64 MiB');
  limit.restore();
});

test('a file that went through an editor restores the same', async () => {
  const trips = [aTrip({ notes: 'a\nb', place: aPlace('Rome'), photos: linksTo(['x', 'y']) }), aTrip()];
  const reshaped = (key, value) => {
    if (value === null || value === '' || key === 'rating' || value?.length === 0) return undefined;
    if (key === 'createdAt') return value.replace('T', ' ');
    if (key === 'photos') return [...value].reverse();
    return value.constructor === Object
      ? Object.fromEntries([['extra', 1], ...Object.entries(value).reverse()])
      : value;
  };
  const edited = `\ufeff${JSON.stringify(JSON.parse(backupText(trips)), reshaped, '\t').replaceAll('\n', '\r\n')}\r\n`;
  expect(await parseBackup(edited)).toEqual(trips);
});

const real = outsideData('real-trips.backup.json');

(real ? test : test.skip)('120 real journeys restore, and export again equal field for field', async () => {
  const text = readFileSync(real, 'utf8');
  await openWith(someTrips(3));
  await replaceWith(await parseBackup(text));
  expect(await allTrips()).toHaveLength(120);
  expect(JSON.parse(await fileOf(journalDatabase())).trips).toEqual(JSON.parse(text).trips);
});

test('a failure at any one step of a restore leaves the old journal whole', async () => {
  const old = [aTrip({ photos: linksTo(['a']) }), aTrip()];
  const incoming = [...someTrips(300), aTrip({ place: aPlace('Rome'), photos: linksTo(['b']) })];
  let failAt = 0;
  for (let finished = false; !finished; failAt++) {
    await openWith(old);
    let steps = 0;
    phone.onSql = (source) => {
      if (source !== 'ROLLBACK' && steps++ === failAt) throw new Error('injected');
    };
    const failure = await replaceWith(incoming).catch((error) => error.message);
    phone.onSql = null;
    finished = failure === undefined;
    const held = await copies.list();
    if (finished) expect(await parseBackup(await copies.read(held[0].name))).toEqual(old);
    else expect([failure, await allTrips(), held]).toEqual([expect.stringContaining('injected'), old, []]);
  }
  expect(failAt).toBeGreaterThan(18);
});

test('a snapshot that is overtaken by a change holds the journal after it', async () => {
  const trips = someTrips(160);
  const { database } = await databaseWith(trips);
  let changed = false;
  const { parts } = await takeSnapshot(database, () => {
    changed ||= database.write((sql) => eraseTrips(sql, [trips[0].id]).then(() => recordChange(sql)));
  });
  expect(await parseBackup(parts.join(''))).toEqual(trips.slice(1));
});
