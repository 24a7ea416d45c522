// What a released version stored must open, whole, in every later one. The fixtures are never edited or made anew.
import { readFileSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import { parseBackup } from '@/lib/backup/parseBackup';
import { takeSnapshot } from '@/lib/backup/snapshot';
import { readCounters } from '@/lib/db/backupCounters';
import { journalDatabase, useJournal } from '@/lib/journal/store';
import { latestFirst, summarize } from '@/lib/rules/trips/summary';
import {
  button,
  deleteOpenTrip,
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
} from './app';
import { newDatabase } from './fakes/sqlite';
import { phone } from './phone';
import { putBackup } from './platform';

const backup = readFileSync('test/fixtures/backup-v1.json', 'utf8');
const { trips } = JSON.parse(backup);

const exported = async () => JSON.parse((await takeSnapshot(journalDatabase())).parts.join('')).trips;

async function installVersion1() {
  phone.database = await newDatabase(readFileSync('test/fixtures/database-v1.sqlite'));
}

test('a version 1 backup is read whole', async () => {
  const withoutTripId = JSON.parse(backup, (key, value) => (key === 'tripId' ? undefined : value));
  expect(await parseBackup(backup)).toEqual(
    withoutTripId.trips.map((trip) => ({ ...trip, days: [], spent: null, idea: false, rough: false })),
  );
});

test('a version 1 database opens whole: trips, list, search, drafts and backup state', async () => {
  await installVersion1();
  await launch();
  expect(await exported()).toEqual(trips);
  expect(useJournal.getState().trips).toEqual(trips.map((trip) => summarize({ ...trip, days: [] })).sort(latestFirst));
  expect(await journalDatabase().read(readCounters)).toMatchObject({
    revision: 1,
    backedUpRevision: 1,
    restoreMarks: [0],
  });

  await fill({ 'Search trips': 'zoe umbrella' });
  expect(listed()).toEqual(['Mentioned in', trips[0].title]);
  await tap('Clear search');

  expect(screen.getByText('Unsaved note')).toBeVisible();
  await press(screen.getAllByText('Continue draft')[0]);
  await tap('Save');
  expect(stored("SELECT title FROM trips WHERE currency = 'NOK'")).toEqual([{ title: 'Cabin, second try' }]);
  await tap('Back');
  phone.database.run("UPDATE trips SET notes = 'Earlier'");
  await tap('Continue draft');
  await tap('Save');
  expect(stored("SELECT notes FROM trips WHERE title = 'Sabbatical'")[0].notes).toBe('Earlier\nHalf a thought');
});

test('a version 2 database opens whole, and is exported as the version 2 file that it was made from', async () => {
  phone.database = await newDatabase(readFileSync('test/fixtures/database-v2.sqlite'));
  await launch();
  expect(await exported()).toEqual(JSON.parse(readFileSync('test/fixtures/backup-v2.json', 'utf8')).trips);
  await tap('Continue draft');
  await tap('Save');
  await tap('Back');
  await openTab('Settings');
  await tap('Recently deleted');
  await tap('Put back');
  expect((await exported()).slice(-2)).toMatchObject([{ title: 'Half planned' }, { days: [{ diary: 'Rain' }] }]);
});

test('every key of a version 3 file is restored, outlasts a restart, a save and a deletion, and is exported again', async () => {
  const file = JSON.parse(readFileSync('test/fixtures/backup-v3.json', 'utf8'));
  await launch();
  await restoreFile(file.trips);
  await launch();
  expect(await exported()).toEqual(file.trips);
  for (const { title } of file.trips) {
    await openTrip(title);
    await tap('Edit');
    await fill({ Description: 'Edited' });
    await tap('Save');
    await deleteOpenTrip();
    await tap('Undo');
  }
  expect(await exported()).toEqual(
    file.trips.map((trip) => ({ ...trip, description: 'Edited', updatedAt: expect.any(String) })),
  );
});

test.each(['backup-row', 'copy-row'])('settings and a %s from version 1 are there after the update', async (row) => {
  const name = 'journal_2027-01-06_201500Z_3-trips_3fa85f64b2c1-17.json';
  putBackup(name, backup);
  phone.files.set(`file:///app/Documents/before-restore/${name}`, { text: backup });
  phone.preferences.set('palette', '"coral"');
  await launch();
  await openTab('Settings');
  expect(button('Coral', 'radio')).toBeChecked();
  await openRestore();
  await press(screen.getByTestId(row));
  await tap('Replace');
  expect(await exported()).toEqual(trips);
});

test.each([
  [
    'ids that differ only in case',
    `INSERT INTO trips SELECT upper(id), title, start_date, end_date, 0, '[]', NULL, NULL, created_at, updated_at, '', '' FROM trips`,
  ],
  [
    'an empty photo identifier',
    `INSERT INTO photo_links (trip_id, asset_id, sort_index, added_at) SELECT id, '', 9, '' FROM trips`,
  ],
  ['a time in the year 10000', `UPDATE trips SET updated_at = '+010000-01-01T00:00:00.000Z'`],
])('a version 1 database with %s can be backed up', async (_, statement) => {
  await installVersion1();
  phone.database.run(statement);
  const titles = stored('SELECT title, notes FROM trips');
  await launch();
  expect(await exported()).toMatchObject(titles);
});

test('a day that a phone rolled over becomes the one it showed, in the database, a draft and a file', async () => {
  const rolled = { startDate: '2027-25-03', endDate: '2028-02-29' };
  await installVersion1();
  phone.database.run(`UPDATE trips SET start_date = '2027-25-03' WHERE title = 'Cabin';
    UPDATE drafts SET body = replace(body, '"startDate":"2028-02-29"', '"startDate":"2027-25-03"')`);
  await launch();
  const shown = { startDate: '2029-01-03', endDate: '2029-01-03' };
  expect((await exported())[1]).toMatchObject({ title: 'Cabin', ...shown });
  await press(screen.getAllByText('Continue draft')[0]);
  await tap('Save');
  expect((await exported())[1]).toMatchObject({ title: 'Cabin, second try', ...shown });
  expect(await parseBackup(JSON.stringify({ schemaVersion: 1, trips: [{ ...trips[1], ...rolled }] }))).toMatchObject([
    shown,
  ]);
});
