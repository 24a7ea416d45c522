import { backUp } from '@/lib/backup/backUp';
import { parseBackup } from '@/lib/backup/parseBackup';
import { destination } from '@/lib/device/backupFolder/destination.android';
import { FolderUnavailable } from '@/lib/device/backupFolder/types';
import { loadPreferences } from '@/lib/device/preferences';
import { phone } from '@/test/phone';
import { databaseWith, someTrips } from '@/test/trips';

const namesOnDisk = () => [...phone.files.values()].map((file) => file.name);

beforeEach(async () => {
  await loadPreferences();
  Object.assign(phone, { pickedFolder: 'content://provider/tree/1', tearCopy: false });
});

test('nothing is written until a folder is chosen, nor after it has gone', async () => {
  await expect(destination.list()).rejects.toBeInstanceOf(FolderUnavailable);
  await destination.choose();
  phone.directories.clear();
  await expect(destination.write('a.json', ['{}'])).rejects.toBeInstanceOf(FolderUnavailable);
  phone.pickedFolder = null;
  expect([await destination.choose(), phone.files.size]).toEqual([false, 0]);
});

test('backups rotate and read back in a folder whose URIs hold no names', async () => {
  const trips = someTrips(3);
  const { database } = await databaseWith(trips);
  await destination.choose();
  for (let count = 0; count < 7; count++) await backUp(database, destination);
  const listed = await destination.list();
  expect([listed.length, phone.files.size]).toEqual([5, 5]);
  expect(await parseBackup(await destination.read(listed[4].name))).toEqual(trips);
});

test('a torn write is never listed, and the next backup clears it', async () => {
  const { database } = await databaseWith(someTrips(3));
  await destination.choose();
  phone.tearCopy = true;
  await expect(backUp(database, destination)).rejects.toThrow('cut off');
  expect([await destination.list(), namesOnDisk().length]).toEqual([[], 2]);
  phone.tearCopy = false;
  await backUp(database, destination);
  expect(namesOnDisk()).toEqual([expect.stringMatching(/-2\.json$/)]);
});
