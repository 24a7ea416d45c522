import { backupState, fileSnapshot, pruneFolder } from '@/lib/backup/backUp';
import { takeSnapshot } from '@/lib/backup/snapshot';
import { readBackupName } from '@/lib/formats/backup/names';
import { deleteTrip } from '@/lib/journal/recentlyDeleted';
import { journalDatabase } from '@/lib/journal/store';
import { addToNotes } from '@/test/backups';
import { rows } from '@/test/fakes/sqlite';
import { phone } from '@/test/phone';
import { allTrips, aTrip, backUp, memoryFolder, openWith, replaceWith } from '@/test/trips';

const rome = aTrip();
let folder;

const state = () => backupState(journalDatabase(), folder);
const write = () => backUp(journalDatabase(), folder);
const numbers = () => [...folder.files.keys()].map((name) => readBackupName(name).sequence);

async function editAndWrite(times) {
  for (let count = 0; count < times; count++) {
    await addToNotes(rome, `Line ${numbers().at(-1)}`);
    await write();
  }
}

beforeEach(async () => {
  folder = memoryFolder();
  await openWith([rome]);
});

test('a backup is due after each change, and done once it is written', async () => {
  expect(await state()).toBe('due');
  await write();
  expect(await state()).toBe('done');
  await addToNotes(rome, 'More');
  expect(await state()).toBe('due');
});

test('a changed journal is due without a look into the folder, which can be slow', async () => {
  const list = jest.spyOn(folder, 'list');
  expect([await state(), list.mock.calls]).toEqual(['due', []]);
});

test('a backup is due again when its file has gone, whether or not older ones remain', async () => {
  await editAndWrite(2);
  expect(await state()).toBe('done');
  folder.files.delete([...folder.files.keys()][1]);
  expect(await state()).toBe('due');
  folder.files.clear();
  expect(await state()).toBe('due');
});

test('an empty journal is backed up only if this install has backed up before', async () => {
  await write();
  await deleteTrip(rome.id);
  expect(await state()).toBe('due');
  await write();
  expect(await state()).toBe('done');
  await openWith([]);
  expect(await state()).toBe('blank');
});

test('a write that fails leaves the backup due, and its number is not used again', async () => {
  jest.spyOn(folder, 'write').mockRejectedValueOnce(new Error('Busy'));
  await expect(write()).rejects.toThrow('Busy');
  expect(await state()).toBe('due');
  await write();
  expect(numbers()).toEqual([2]);
});

test('five edits push out the oldest backup, and what was known of it', async () => {
  await editAndWrite(6);
  expect(numbers()).toEqual([2, 3, 4, 5, 6]);
  expect(rows(phone.database, 'SELECT sequence FROM written_files').map((row) => row.sequence)).toEqual(numbers());
});

test('backing up the same journal again and again pushes out no earlier one', async () => {
  await editAndWrite(2);
  for (let count = 0; count < 5; count++) await write();
  expect(numbers()).toEqual([1, 4, 5, 6, 7]);
});

test("a new install prunes none of an earlier one's files", async () => {
  await editAndWrite(5);
  const earlier = [...folder.files.keys()];
  await openWith([rome]);
  await editAndWrite(6);
  expect([folder.files.size, [...folder.files.keys()].slice(0, 5)]).toEqual([10, earlier]);
});

test('a restored twin that takes the place of a written journal is kept as that one would have been', async () => {
  await editAndWrite(2);
  // The copy from before the restore takes number 3.
  await replaceWith(await allTrips());
  await write();
  await editAndWrite(4);
  expect(numbers()).toEqual([4, 5, 6, 7, 8]);
});

test('files from version 1, of which nothing is known, each count as a written journal', async () => {
  await editAndWrite(4);
  phone.database.run('DELETE FROM written_files');
  await replaceWith([{ ...rome, title: 'Restored' }]);
  await write();
  await editAndWrite(1);
  expect(numbers()).toEqual([1, 2, 3, 4, 7]);
});

test('pruning tells how far the newest file has uploaded, if there is one', async () => {
  const database = journalDatabase();
  expect(await pruneFolder(database, folder, [])).toBeNull();
  await fileSnapshot(database, folder, await takeSnapshot(database));
  expect(await pruneFolder(database, folder, [])).toBe('done');
});
