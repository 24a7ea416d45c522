import { LIMITS } from '@/constants/limits';
import { addWithinLimit } from '@/lib/backup/addWithinLimit';
import { compareWithJournal } from '@/lib/backup/compare';
import { addMissingTrips } from '@/lib/backup/restore';
import { allTrips, aTrip, openWith, someTrips } from '@/test/trips';

afterEach(() => jest.restoreAllMocks());

test('"Add missing trips" changes and removes none, and can be undone', async () => {
  const [rome, oslo, lima] = someTrips(3);
  await openWith([rome, oslo]);
  const undo = await addMissingTrips(await compareWithJournal([{ ...rome, title: 'Older' }, lima]));
  expect(await allTrips()).toEqual([rome, oslo, lima]);
  await undo();
  expect(await allTrips()).toEqual([rome, oslo]);
});

test('trips are refused if the journal would then be too large to back up', async () => {
  const [rome, oslo, lima] = [1, 2, 3].map(() => aTrip({ notes: 'x'.repeat(3000) }));
  jest.replaceProperty(LIMITS, 'backupBytes', 8000);
  await openWith([rome]);
  await expect(addWithinLimit([oslo, lima])).rejects.toThrow('at most 64 MiB');
  expect(await allTrips()).toEqual([rome]);
  await addWithinLimit([oslo]);
  expect(await allTrips()).toEqual([rome, oslo]);
});

test('sizing the journal is the first third of the progress, and adding the trips the rest', async () => {
  const shown = [];
  await openWith(someTrips(1));
  await addWithinLimit(someTrips(250), (part) => shown.push(part));
  expect(shown).toEqual([1 / 3, 1 / 3, 13 / 15].map((part) => expect.closeTo(part)));
});
