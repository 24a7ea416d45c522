import { parseBackup } from '@/lib/backup/parseBackup';
import { takeSnapshot } from '@/lib/backup/snapshot';
import { journalDatabase } from '@/lib/journal/store';
import { addToNotes, spoil } from '@/test/backups';
import { aTrip, databaseWith, openWith, replaceWith, someTrips } from '@/test/trips';

const snapshot = () => takeSnapshot(journalDatabase());
const fingerprintOf = async (trips) => (await takeSnapshot((await databaseWith(trips)).database)).fingerprint;

test('a journal longer than one write is one file that holds every trip', async () => {
  const trips = someTrips(101);
  await openWith(trips);
  const { parts, ...facts } = await snapshot();
  expect(facts).toMatchObject({ trips: 101, unreadable: 0, origin: 'written' });
  expect(await parseBackup(parts.join(''))).toEqual(trips);
});

test('journals are twins in any order of their trips, but not if one letter of a diary differs', async () => {
  const [rome, oslo] = [aTrip({ days: [{ date: '2020-05-01', diary: 'Rain' }] }), aTrip()];
  const edited = { ...rome, days: [{ ...rome.days[0], diary: 'Ruin' }] };
  const fingerprint = await fingerprintOf([rome, oslo]);
  expect(await fingerprintOf([oslo, rome])).toBe(fingerprint);
  expect(await fingerprintOf([edited, oslo])).not.toBe(fingerprint);
});

test('a restored journal counts as written from its first edit on', async () => {
  const rome = aTrip();
  await openWith([]);
  await replaceWith([rome]);
  expect((await snapshot()).origin).toBe('restored');
  await addToNotes(rome, 'Mine now');
  expect((await snapshot()).origin).toBe('written');
});

test('a trip that cannot be read is left out, and the file counts as partial', async () => {
  const [rome, oslo] = someTrips(2);
  await openWith([rome, oslo]);
  spoil(rome);
  const { parts, ...facts } = await snapshot();
  expect(facts).toMatchObject({ trips: 1, unreadable: 1, origin: 'partial' });
  expect(await parseBackup(parts.join(''))).toEqual([oslo]);
});
