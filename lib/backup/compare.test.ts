import { compareWithJournal } from '@/lib/backup/compare';
import { spoil } from '@/test/backups';
import { aPlace, aTrip, linksTo, openWith, someTrips } from '@/test/trips';

test('the question names the trips that would be lost, changed and added, matched by their ids', async () => {
  const [same, renamed, lost, added] = ['Same', 'As it is now', 'Twin', 'Twin'].map((title) => aTrip({ title }));
  const backup = [added, { ...renamed, title: 'As it was' }, same];
  await openWith([same, renamed, lost]);
  expect(await compareWithJournal(backup)).toMatchObject({
    lost: ['Twin'],
    changed: ['As it is now'],
    missing: [added],
    identical: new Set([same.id]),
    present: 3,
    trips: backup,
  });
});

const day = { date: '2020-05-02', plan: 'Walk', diary: 'Rain', stops: [] };
const rome = aTrip({ title: 'Rome', currency: 'EUR', days: [day] });

test.each([
  ['a diary', { days: [{ ...day, diary: 'Sun' }] }],
  ['a plan', { days: [{ ...day, plan: 'Swim' }] }],
  ['a stop', { days: [{ ...day, stops: [{ place: aPlace('Ostia'), overnight: false }] }] }],
  ['its notes', { notes: 'Hat' }],
  ['a photo', { photos: linksTo(['a']) }],
  ['what was spent', { spent: 5 }],
  ['being an idea', { idea: true }],
])('a trip that differs only in %s counts as changed', async (_, difference) => {
  await openWith([rome]);
  const { changed, identical } = await compareWithJournal([{ ...rome, ...difference }]);
  expect([changed, identical.size]).toEqual([['Rome'], 0]);
});

test('a trip that differs only in when it was saved is not named', async () => {
  await openWith([rome]);
  const { lost, changed, missing, identical } = await compareWithJournal([
    { ...rome, updatedAt: '2021-01-01T00:00:00.000Z' },
  ]);
  expect([lost, changed, missing, [...identical]]).toEqual([[], [], [], []]);
});

test('no question is asked while a trip cannot be read, since it could not be named as lost', async () => {
  const trips = someTrips(2);
  await openWith(trips);
  spoil(trips[0]);
  await expect(compareWithJournal([rome])).rejects.toThrow('Use "Recover journal" first');
});
