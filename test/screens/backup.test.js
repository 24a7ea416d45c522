import { screen } from '@testing-library/react-native';
import { nameBackup } from '@/lib/formats/backup/names';
import {
  addTrip,
  appState,
  button,
  deleteOpenTrip,
  fill,
  launch,
  listed,
  openRestore,
  openTab,
  openTrip,
  press,
  stored,
  tap,
  textOf,
  wait,
} from '@/test/app';
import { phone } from '@/test/phone';
import { backupFiles, iPhoneTest, onIPhone, putBackup, takePhoto } from '@/test/platform';
import { asInFile, aTrip, backupText, linksTo, someTrips } from '@/test/trips';

const files = () => backupFiles().map(({ text }) => JSON.parse(text));
const tripCount = () => stored('SELECT count(*) AS count FROM trips')[0].count;

function putInICloud(trips, sequence, file = {}) {
  const name = nameBackup(`2026-12-0${sequence}T20:00:00Z`, trips.length, { installId: '0123456789ab', sequence });
  putBackup(name, backupText(trips), file);
}

async function launchWithBackup(trips = [aTrip({ title: 'Rome', notes: '- [ ] Box' })]) {
  await launch({ trips });
  await openTab('Settings');
  await tap('Backup', 'switch');
}

async function openRome() {
  await openTab('Trips');
  await openTrip('Rome');
}

const tick = () => tap('Box', 'checkbox');

test('by default nothing is written outside the sandbox, which is kept out of device backups', async () => {
  await launch();
  expect(screen.queryByText(/only copy/)).toBeNull();
  await addTrip({ Title: 'First' });
  await tap('Back');
  await wait(60_000);
  await appState('background');
  expect([files(), [...phone.excluded]]).toEqual([[], onIPhone ? ['file:///app/Documents/SQLite'] : []]);
  expect(screen.getByText('This device holds the only copy of your trips.')).toBeVisible();
  await tap('Dismiss');
  await launch();
  expect(screen.queryByText(/only copy/)).toBeNull();
  await openTab('Settings');
  expect(screen.getByText(/Backup is off, so this device holds the only copy/)).toBeVisible();
  expect(button('Back up now')).toBeDisabled();
});

test('rapid changes make one file 10 seconds after the last, and 50 spaced ones leave exactly 5', async () => {
  await launchWithBackup();
  await openRome();
  for (let count = 0; count < 3; count++) {
    await tick();
    await wait(9000);
  }
  expect(files()).toEqual([]);
  await wait(1000);
  expect(files()).toMatchObject([{ schemaVersion: 3, trips: [{ notes: '- [x] Box' }] }]);
  for (let count = 0; count < 50; count++) {
    await tick();
    await wait(10_000);
  }
  expect(backupFiles().map(({ name }) => name.match(/-(\d+)\.json/)[1])).toEqual(['47', '48', '49', '50', '51']);
  expect([phone.files.size, phone.iCloud.backgroundTasks]).toEqual([onIPhone ? 0 : 5, 0]);
});

test('a pending backup is written on leaving the foreground, or at the next launch, and holds no draft', async () => {
  await launchWithBackup();
  await openRome();
  await appState('background');
  await appState('background');
  expect(files()).toHaveLength(1);
  await tick();
  await tap('Add note');
  await fill({ Text: 'Private draft' });
  await wait(1000);
  await launch();
  expect(files().map((file) => file.trips[0].notes)).toEqual(['- [ ] Box', '- [x] Box']);
  expect(JSON.stringify(files())).not.toContain('Private draft');
});

test("a new phone is offered Restore first, never backs up nothing, and never prunes the old phone's files", async () => {
  for (const sequence of [1, 2, 3, 4, 5]) putInICloud(someTrips(40), sequence);
  await launchWithBackup([]);
  expect(button('Restore first')).toBeVisible();
  await tap('Not now');
  await tap('Back up now');
  expect([screen.getByText('Nothing to back up yet'), files().length]).toEqual([expect.anything(), 5]);
  await openTab('Trips');
  for (let count = 1; count <= 6; count++) {
    await addTrip({ Title: `New ${count}` });
    await tap('Back');
    await wait(15_000);
  }
  await openTab('Settings');
  await openRestore();
  const rows = screen.getAllByTestId('backup-row');
  expect(rows.map((row) => textOf(row).match(/M(\d+) trips/)[1]).join()).toBe('6,5,4,3,2,40,40,40,40,40');
  await press(rows[5]);
  await tap('Replace');
  expect(tripCount()).toBe(40);
});

test('the wrong file: both counts are shown, declining keeps 42, and accepting can be undone', async () => {
  putInICloud(someTrips(4), 1);
  await launch({ trips: someTrips(42) });
  await openTab('Settings');
  await openRestore();
  await press(screen.getByTestId('backup-row'));
  expect(screen.getByText(/This device has 42 trips\. The backup has 4 trips\./)).toBeVisible();
  await tap('Cancel');
  expect(tripCount()).toBe(42);
  await press(screen.getByTestId('backup-row'));
  await tap('Replace');
  expect(tripCount()).toBe(4);
  await openTab('Settings');
  await openRestore();
  expect(button('Before restore', 'heading')).toBeVisible();
  await press(screen.getByTestId('copy-row'));
  await tap('Replace');
  expect(tripCount()).toBe(42);
  expect(phone.excluded.has('file:///app/Documents/before-restore')).toBe(onIPhone);
});

test('a restore stops if the present journal cannot be saved first', async () => {
  Object.assign(phone, { freeBytes: 10, pickedDocument: { text: backupText([]) } });
  await launch({ trips: someTrips(2) });
  await openTab('Settings');
  await tap('Restore from file');
  await tap('Replace');
  expect(
    screen.getByText('The present journal could not be saved first. This phone is out of storage space'),
  ).toBeVisible();
  expect(tripCount()).toBe(2);
});

test('a backup is written when the phone cannot tell its free space', async () => {
  phone.freeBytes = null;
  await launchWithBackup();
  await tap('Back up now');
  expect(files()).toHaveLength(1);
});

test('a restore ends the offer to undo a delete', async () => {
  phone.pickedDocument = { text: backupText([aTrip({ title: 'Restored' })]) };
  await launch({ trips: [aTrip({ title: 'Rome' })] });
  await openTrip('Rome');
  await deleteOpenTrip();
  await openTab('Settings');
  await tap('Restore from file');
  expect(screen.getByText('Undo', { hidden: true })).toBeOnTheScreen();
  await tap('Replace');
  expect([screen.queryByText('Undo'), listed().slice(2)]).toEqual([null, ['Restored']]);
});

iPhoneTest('files that are not downloaded are listed, download on tap, and are never called corrupt', async () => {
  putInICloud(someTrips(3), 1, { downloaded: false });
  phone.online = false;
  await launch();
  await openRestore();
  expect(screen.getByTestId('backup-row')).toHaveTextContent(/Dec 1, 2026.*3 trips/);
  await press(screen.getByTestId('backup-row'));
  expect(screen.getByText(/still downloading from iCloud/)).toBeVisible();
  await tap('OK');
  phone.online = true;
  await press(screen.getByTestId('backup-row'));
  await tap('Replace');
  expect([tripCount(), phone.iCloud.downloads.length]).toEqual([3, 1]);
});

iPhoneTest('signed out of iCloud, the switch stays or turns off and says what to do', async () => {
  phone.iCloud.signedIn = false;
  await launchWithBackup();
  expect(button('Backup', 'switch').props.value).toBe(false);
  expect(screen.getByText('Sign in to iCloud in system settings')).toBeVisible();
  phone.iCloud.signedIn = true;
  await tap('Backup', 'switch');
  expect(screen.queryByText('Sign in to iCloud in system settings')).toBeNull();
  phone.iCloud.signedIn = false;
  await wait(10_000);
  expect(button('Backup', 'switch').props.value).toBe(false);
  expect(screen.getAllByText('Sign in to iCloud in system settings')).toHaveLength(2);
});

test('a failed write shows a toast and leaves the time of the last backup', async () => {
  await launchWithBackup();
  await tap('Back up now');
  const before = phone.preferences.get('lastBackupAt');
  await wait(120_000);
  phone.writeError = 'write failed: ENOSPC (No space left on device)';
  await tap('Back up now');
  expect(screen.getByText('Backup failed')).toBeOnTheScreen();
  expect(screen.getAllByText('This device is out of storage space. Free some, then try again')).toHaveLength(2);
  expect([phone.preferences.get('lastBackupAt'), before]).toEqual([before, expect.stringContaining('2027-01-06')]);
});

iPhoneTest('Settings tells waiting from uploaded, and shows a full iCloud', async () => {
  phone.iCloud.uploads = false;
  await launchWithBackup();
  await tap('Back up now');
  expect(screen.getByText(/Jan 6, 2027, 12:00\sPM · Saved, waiting to upload/)).toBeVisible();
  phone.iCloud.full = true;
  await wait(5000);
  expect(screen.getByText(/iCloud is full/)).toBeVisible();
  for (const file of phone.iCloud.files.values()) file.uploaded = true;
  await wait(5000);
  expect([screen.getByText(/· In iCloud/), screen.queryByText(/iCloud is full/)]).toEqual([expect.anything(), null]);
});

test('an export restores from file, and its temporary copy is gone by the next launch', async () => {
  const trips = someTrips(3);
  await launch({ trips });
  await openTab('Settings');
  await tap('Export journal');
  expect([phone.shared[0].uri, JSON.parse(phone.shared[0].text).trips]).toEqual([
    expect.stringMatching(/Caches\/.*_3-trips\.json$/),
    asInFile(trips),
  ]);
  phone.files.set('file:///app/Caches/ImagePicker/left.jpg', { text: 'pixels' });
  phone.pickedDocument = phone.shared[0];
  await launch({ trips: [] });
  await openTab('Settings');
  await tap('Restore from file');
  await tap('Replace');
  expect([tripCount(), phone.files.size]).toEqual([3, 0]);
});

test.each([
  [{ text: '{"schemaVersion":1,"tri' }, /damaged or cut short/],
  [{ text: backupText([], { schemaVersion: 4 }) }, 'Update the app to restore this backup'],
  [{ text: backupText([]), size: 64 * 1024 * 1024 + 1 }, /at most 64 MiB/],
])('bad file %# is refused and changes nothing', async (file, cause) => {
  phone.pickedDocument = file;
  await launch({ trips: someTrips(2) });
  await openTab('Settings');
  await tap('Restore from file');
  expect(screen.getByText(cause)).toBeVisible();
  expect(tripCount()).toBe(2);
});

test('restored links that do not resolve stay in order and in the next backup, and return with access', async () => {
  phone.photoAccess = 'limited';
  const links = linksTo([takePhoto('A'), takePhoto('B', { shared: true }), takePhoto('C')]);
  phone.pickedDocument = { text: backupText([aTrip({ title: 'Rome', photos: links })]) };
  await launchWithBackup([]);
  await tap('Restore from file');
  await tap('Replace');
  await openTrip('Rome');
  expect(screen.getAllByRole('button', { name: /of 3$/ }).map(textOf)).toEqual([
    'Photo unavailable',
    '',
    'Photo unavailable',
  ]);
  await wait(10_000);
  expect(files()[0].trips[0].photos).toMatchObject(links);
  await tap('Share more photos');
  await wait(1000);
  await wait();
  expect(screen.getAllByTestId('photo')).toHaveLength(3);
});
