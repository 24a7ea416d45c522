import { readFileSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import { nameBackup } from '@/lib/formats/backup/names';
import {
  addTrip,
  appState,
  button,
  deleteOpenTrip,
  endApp,
  fill,
  launch,
  listed,
  openRestore,
  openTab,
  openTrip,
  press,
  restoreFile,
  stored,
  tap,
  textOf,
  valueOf,
  wait,
} from '@/test/app';
import { damageDatabase, newDatabase } from '@/test/fakes/sqlite';
import { phone } from '@/test/phone';
import { backupFiles, emptyBackupFolder, iPhoneTest, putBackup } from '@/test/platform';
import { aTrip, backupText, storeTrips } from '@/test/trips';

const titles = () => stored('SELECT title FROM trips ORDER BY title').map((row) => row.title);
const titlesIn = ({ text }) =>
  JSON.parse(text)
    .trips.map((trip) => trip.title)
    .join();
const named = (...names) => names.map((title) => aTrip({ id: title, title }));
const launchOn = (day) => launch({ now: `${day}T20:00:00Z` });

async function launchBackedUp(trips = named('Rome')) {
  await launch({ trips });
  await openTab('Settings');
  await tap('Backup', 'switch');
  await tap('Back up now');
}

describe('Recently deleted', () => {
  const rome = aTrip({ title: 'Rome', days: [{ date: '2020-05-01', plan: '', diary: 'clandestine' }] });

  async function deleteRome() {
    await launch({ trips: [rome] });
    await openTrip('Rome');
    await tap('Add note');
    await fill({ Text: 'clandestine too' });
    await tap('Cancel');
    await tap('Keep as draft');
    await deleteOpenTrip();
  }

  async function openList() {
    await openTab('Settings');
    await tap('Recently deleted');
  }

  const leftInFile = () => Buffer.from(phone.database.export()).includes('clandestine');

  test('outlasts a restore, and puts a trip back beside its restored self, with its days and draft', async () => {
    await deleteRome();
    expect(screen.queryByText('Continue draft')).toBeNull();
    await restoreFile([rome]);
    await openList();
    await tap('Put back');
    expect([titles(), stored('SELECT diary FROM trip_days').length]).toEqual([['Rome', 'Rome'], 2]);
    await launch();
    await tap('Continue draft');
    expect(valueOf('Text')).toBe('clandestine too');
  });

  test.each([
    [['2037-01-01', '2037-01-01', '2037-01-02'], true],
    [['2027-01-07', '2027-01-08', '2027-01-09', '2027-02-05'], true],
    [['2027-01-07', '2027-01-08', '2027-02-06'], false],
  ])('after launches on %j, its text is still there: %s', async (days, kept) => {
    await deleteRome();
    for (const day of days) await launchOn(day);
    expect(leftInFile()).toBe(kept);
  });

  test('"Delete now" leaves none of its text', async () => {
    await deleteRome();
    await openList();
    await tap('Delete now');
    await tap('Delete');
    expect([screen.getByText('Nothing here'), leftInFile()]).toEqual([expect.anything(), false]);
  });
});

describe('damage', () => {
  // Each fills a page of its own.
  const trips = ['Lima', 'Oslo', 'Rome'].map((title) =>
    aTrip({
      title,
      notes: `${title} NOTES `.repeat(300),
      days: ['01', '02', '03'].map((day) => ({
        date: `2020-05-${day}`,
        plan: '',
        diary: `${title} ${day} `.repeat(400),
      })),
    }),
  );

  test('a zeroed header leads to Restore, and the file stays as it is until the user deletes it', async () => {
    await launchBackedUp(trips);
    endApp();
    await damageDatabase();
    await launch();
    expect(screen.getByText('The journal is damaged')).toBeVisible();
    await tap('Recover journal');
    expect(screen.getByText(/^Recovered 0 trips/)).toBeVisible();
    await press(screen.getByTestId('backup-row'));
    await tap('Replace');
    await launch();
    expect([titles(), phone.databases.has('journal.db')]).toEqual([['Lima', 'Oslo', 'Rome'], true]);
    await openTab('Settings');
    await tap('Delete damaged file');
    await tap('Delete');
    expect([phone.databases.has('journal.db'), titles().length]).toEqual([false, 3]);
  });

  test.each([
    ['Oslo NOTES', 'Recovered 2 trips.', 6],
    ['Oslo 02', 'Recovered 3 trips, 1 with parts missing.', 8],
  ])('with the page of "%s" zeroed, the rest is exported and recovered', async (text, outcome, days) => {
    await storeTrips(trips);
    const bytes = await damageDatabase(text);
    await launch();
    await openTab('Settings');
    await tap('Export journal');
    expect([titlesIn(phone.shared[0]), screen.getByText('1 trip could not be read.')]).toEqual([
      'Lima,Rome',
      expect.anything(),
    ]);
    await tap('OK');
    await tap('Recover journal');
    expect(bytes.equals(phone.databases.get('journal.db').export())).toBe(true);
    expect([screen.getByText(outcome, { exact: false }), stored('SELECT * FROM trip_days').length]).toEqual([
      expect.anything(),
      days,
    ]);
  });

  test('a version 1 database that cannot be migrated is recovered with its drafts', async () => {
    phone.database = await newDatabase(readFileSync('test/fixtures/database-v1.sqlite'));
    await damageDatabase(stored('SELECT install_id FROM ledger')[0].install_id);
    await launch();
    await tap('Recover journal');
    expect([screen.getByText(/^Recovered 3 trips\./), stored('SELECT * FROM drafts').length]).toEqual([
      expect.anything(),
      2,
    ]);
  });
});

test('tapping "Back up now" again and again erases no earlier journal', async () => {
  await launchBackedUp();
  await openTab('Trips');
  await addTrip({ Title: 'Oslo' });
  await tap('Back');
  await openTab('Settings');
  for (let count = 0; count < 7; count++) await tap('Back up now');
  expect(backupFiles().map(titlesIn)).toEqual(['Rome', ...Array(4).fill('Rome,Oslo')]);
});

test('looking through many backups keeps the journal that was written in, and leaves few files', async () => {
  await launchBackedUp(named('Mine'));
  for (const title of 'ABCDEFGHIJKL') {
    await restoreFile(named(title));
    await wait(10_000);
  }
  expect(backupFiles().map(titlesIn)).toEqual(['Mine', ...'HIJKL']);
  await openTab('Settings');
  await openRestore();
  expect(screen.getAllByTestId('copy-row')).toHaveLength(5);
  await press(screen.getAllByTestId('copy-row').at(-1));
  await tap('Replace');
  expect(titles()).toEqual(['Mine']);
});

test('the question names what would change, and "Add missing trips" only adds', async () => {
  await launch({ trips: named('Lima', 'Oslo', 'Rome') });
  await restoreFile([...named('Bern', 'Oslo'), aTrip({ id: 'Rome', title: 'Roma' })], null);
  expect(screen.getByText(/Lost: Lima Changed: Rome Added: Bern Your/)).toBeVisible();
  await tap('Add missing trips');
  expect(titles()).toEqual(['Bern', 'Lima', 'Oslo', 'Rome']);
});

test('a failed restore leaves no copy', async () => {
  await launch({ trips: named('Rome') });
  phone.onSql = (source) => source.includes('DELETE FROM trips') && Promise.reject(new Error('disk I/O error'));
  await restoreFile([]);
  expect([screen.getByText('Nothing was changed'), phone.files.size]).toEqual([expect.anything(), 0]);
});

test('the Restore list is in the order written, follows the folder, and deletes after a question', async () => {
  await launchBackedUp();
  jest.setSystemTime(new Date('2001-01-01T20:00:00Z'));
  await tap('Back up now');
  await openRestore();
  putBackup(nameBackup('1999-01-01T20:00:00Z', 0, { installId: '0123456789ab', sequence: 9 }), backupText([]));
  await wait(3000);
  await wait();
  expect(screen.getAllByTestId('backup-row').map(textOf).join('|')).toMatch(
    /^Jan 1, 2001.*Newest.*\|Jan 6, 2027.*No. 1\|.*another device/,
  );
  await tap(/^Delete backup of Jan 6/);
  await tap('Delete');
  expect([screen.getAllByTestId('backup-row').length, backupFiles().length]).toEqual([2, 2]);
});

test('files that have gone are written anew', async () => {
  await launchBackedUp();
  emptyBackupFolder();
  await appState('active');
  expect(backupFiles().map(titlesIn)).toEqual(['Rome']);
});

test('a failure is tried again, and Trips speaks of it until it is mended', async () => {
  phone.writeError = 'ENOSPC';
  await launchBackedUp();
  await wait(30_000);
  await launch();
  expect(screen.getByText(/^Backup keeps failing. This device is out of storage/)).toBeVisible();
  phone.writeError = null;
  await wait(30_000);
  expect([backupFiles().length, screen.queryByText(/keeps failing/)]).toEqual([1, null]);
});

iPhoneTest('Trips says that backup has turned itself off, until that is dismissed', async () => {
  await launchBackedUp();
  phone.iCloud.signedIn = false;
  await launch();
  await launch();
  expect(screen.getByText('Backup has turned itself off. Sign in to iCloud in system settings')).toBeVisible();
  await tap('Dismiss');
  expect(screen.queryByText(/turned itself off/)).toBeNull();
});

test('a write that hangs does not lock Restore', async () => {
  phone.beforeWrite = () => new Promise(() => {});
  await launchBackedUp();
  await restoreFile(named('Oslo'));
  await wait(31_000);
  expect([listed().at(-1), phone.preferences.get('lastBackupAt')]).toEqual(['Oslo', undefined]);
});

test('the reminder returns only after much new writing, and its button turns backup on', async () => {
  await launch({ trips: named('Rome') });
  await tap('Dismiss');
  for (const Title of ['One', 'Two', 'Three']) {
    expect(screen.queryByText(/only copy/)).toBeNull();
    await addTrip({ Title, Notes: 'n'.repeat(7000) });
    await tap('Back');
  }
  await tap(/^Back up to/);
  await wait(10_000);
  expect([backupFiles().length, screen.queryByText(/only copy/)]).toEqual([1, null]);
});

test('a restore on an empty device offers backup, even after the reminder was dismissed', async () => {
  phone.preferences.set('backupReminderSeen', 'true');
  await launch();
  await restoreFile(named('Rome'));
  expect(button(/^Back up to/)).toBeVisible();
});

test.each([
  ['a photo', Buffer.from([0xff, 0xd8, 0xff, 0xe0])],
  ['a spreadsheet', 'Trip,Start\nRome,2020-01-01'],
  ['a calendar', 'BEGIN:VCALENDAR'],
  ["another app's JSON", '{"schemaVersion":7,"recipes":[]}'],
])('%s is not a journal backup', async (_, text) => {
  await launch();
  phone.pickedDocument = { text };
  await openTab('Settings');
  await tap('Restore from file');
  expect(screen.getByText(/^This is not a journal backup/)).not.toHaveTextContent(/JSON|token|schema/);
});
