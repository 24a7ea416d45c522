import { parseBackup } from '@/lib/backup/parseBackup';
import { destination } from '@/lib/device/backupFolder/destination.android';
import { FolderUnavailable } from '@/lib/device/backupFolder/types';
import { loadPreferences } from '@/lib/device/preferences';
import { Directory, File } from '@/test/fakes/fileSystem';
import { phone } from '@/test/phone';
import { backUp, databaseWith, someTrips } from '@/test/trips';

const namesOnDisk = () => [...phone.files.values()].map((file) => file.name);

beforeEach(async () => {
  await loadPreferences();
  Object.assign(phone, { pickedFolder: 'content://provider/tree/1', tearCopy: false });
});

test('nothing is written until a folder is chosen, nor after it has gone', async () => {
  await expect(destination.list()).rejects.toBeInstanceOf(FolderUnavailable);
  await destination.choose();
  phone.directories.clear();
  await expect(destination.write('a.json', ['{}'])).rejects.toThrow('cannot be reached');
  phone.pickedFolder = null;
  expect([await destination.choose(), phone.files.size]).toEqual([false, 0]);
});

test('backups rotate and read back in a folder whose URIs hold no names, which is never walked', async () => {
  const trips = someTrips(3);
  const { database } = await databaseWith(trips);
  await destination.choose();
  for (let count = 0; count < 7; count++) await backUp(database, destination);
  const listed = await destination.list();
  expect([listed.length, phone.files.size, phone.folderWalks]).toEqual([5, 5, 0]);
  expect(await parseBackup(await destination.read(listed[4].name))).toEqual(trips);
});

test('a torn write is never listed, and leaves nothing', async () => {
  const { database } = await databaseWith(someTrips(3));
  await destination.choose();
  phone.tearCopy = true;
  await expect(backUp(database, destination)).rejects.toThrow('cut off');
  expect([await destination.list(), namesOnDisk().length]).toEqual([[], 0]);
  phone.tearCopy = false;
  await backUp(database, destination);
  expect(namesOnDisk()).toEqual([expect.stringMatching(/-2\.json$/)]);
});

test("another install's files are named for Restore, with one walk", async () => {
  await destination.choose();
  new Directory(phone.pickedFolder).createFile('theirs.json');
  for (let look = 0; look < 3; look++) expect(await destination.list(true)).toMatchObject([{ name: 'theirs.json' }]);
  expect(phone.folderWalks).toBe(1);
});

test('one failed query is no reason to turn backup off', async () => {
  await destination.choose();
  phone.failingQueries = 1;
  await expect(destination.list()).rejects.not.toBeInstanceOf(FolderUnavailable);
  expect(await destination.list()).toEqual([]);
});

test('pruning goes on past a file that is listed but gone', async () => {
  await destination.choose();
  for (const name of ['a.json', 'b.json']) await destination.write(name, ['{}']);
  const listed = [...phone.files.keys()].map((uri) => new File(uri));
  jest.spyOn(Directory.prototype, 'list').mockReturnValueOnce(listed);
  listed[0].delete();
  await destination.prune(['a.json', 'b.json']);
  expect(namesOnDisk()).toEqual([]);
});
