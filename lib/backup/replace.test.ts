import { compareWithJournal } from '@/lib/backup/compare';
import { copies } from '@/lib/backup/folders';
import { parseBackup } from '@/lib/backup/parseBackup';
import { restoreTrips } from '@/lib/backup/restore';
import { listSources } from '@/lib/backup/sources';
import { useBackupStatus } from '@/lib/backup/status';
import { addTrips } from '@/lib/journal/addTrips';
import { addToNotes, installWith, spoil, takeFailure } from '@/test/backups';
import { rows } from '@/test/fakes/sqlite';
import { phone } from '@/test/phone';
import { allTrips, aTrip, replaceWith, someTrips } from '@/test/trips';

const [rome, oslo, lima] = ['Rome', 'Oslo', 'Lima'].map((title) => aTrip({ title }));

/** The journals under "Before restore", newest first. */
async function savedJournals() {
  const journals = [];
  for (const { name } of await listSources(copies)) journals.push(await parseBackup(await copies.read(name)));
  return journals;
}

beforeEach(() => installWith([rome, oslo]));
afterEach(() => jest.restoreAllMocks());

test('Replace keeps the journal that it replaces as the way back', async () => {
  await replaceWith([oslo, lima]);
  expect([await allTrips(), await savedJournals()]).toEqual([[oslo, lima], [[rome, oslo]]]);
  expect([useBackupStatus.getState().offered, takeFailure()]).toEqual([false, null]);
});

test('an empty journal gets no copy, and backup is offered for the one that arrives', async () => {
  await installWith([]);
  await replaceWith([lima]);
  expect([await allTrips(), await savedJournals(), useBackupStatus.getState().offered]).toEqual([[lima], [], true]);
});

test('Replace stops if a trip was changed while it asked', async () => {
  const comparison = await compareWithJournal([lima]);
  await addToNotes(rome, 'Just typed');
  await expect(restoreTrips(comparison)).rejects.toThrow('A trip changed meanwhile');
  expect([await allTrips(), await savedJournals()]).toMatchObject([[{ notes: 'Just typed' }, oslo], []]);
});

test('Replace stops if an empty journal got its first trip after it was found to need no copy', async () => {
  await installWith([]);
  let adding;
  const restoring = restoreTrips(await compareWithJournal([lima]), () => void (adding ??= addTrips([rome])));
  await expect(restoring).rejects.toThrow('A trip changed meanwhile');
  expect(await allTrips()).toEqual([rome]);
});

test('Replace stops if a trip can no longer be read when the copy is saved', async () => {
  const comparison = await compareWithJournal([lima]);
  spoil(rome);
  await expect(restoreTrips(comparison)).rejects.toThrow('Use "Recover journal" first');
  expect(rows(phone.database, 'SELECT title FROM trips')).toEqual([{ title: 'Rome' }, { title: 'Oslo' }]);
  expect(await savedJournals()).toEqual([]);
});

test('Replace stops if the copy cannot be saved', async () => {
  phone.freeBytes = 10;
  await expect(replaceWith([lima])).rejects.toThrow('could not be saved first. This phone is out of storage space');
  expect(await allTrips()).toEqual([rome, oslo]);
});

test('the five last replaced journals are kept', async () => {
  const trips = someTrips(6);
  for (const trip of trips) await replaceWith([trip]).then(() => addToNotes(trip, 'Edited'));
  expect((await savedJournals()).map(([{ id }]) => id)).toEqual([4, 3, 2, 1, 0].map((index) => trips[index].id));
});

test("trying one backup after another does not push out the copy of the user's own journal", async () => {
  for (const trip of someTrips(7)) await replaceWith([trip]);
  const journals = await savedJournals();
  expect([journals.length, journals.at(-1)]).toEqual([5, [rome, oslo]]);
});

test('a restore stands, and says so, if old copies cannot be removed', async () => {
  jest.spyOn(copies, 'prune').mockRejectedValue(new Error('Busy'));
  await replaceWith([lima]);
  expect([await allTrips(), takeFailure()]).toEqual([[lima], 'Restored, but old copies could not be removed']);
});

test('saving the copy is the first third of the progress, and storing the trips the rest', async () => {
  const shown = [];
  await restoreTrips(await compareWithJournal(someTrips(250)), (part) => shown.push(part));
  expect(shown).toEqual([1 / 3, 1 / 3, 13 / 15].map((part) => expect.closeTo(part)));
});
