// What a released version stored must open, whole, in every later one. The fixtures are never edited or made anew.
import { readFileSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import { parseBackup } from '@/lib/backup/format';
import { takeSnapshot } from '@/lib/backup/snapshot';
import { readCounters } from '@/lib/db/backupCounters';
import { journalDatabase, useJournal } from '@/lib/journal/store';
import { latestFirst, summarize } from '@/lib/rules/trips/summary';
import { fill, launch, listed, press, stored, tap } from './app';
import { newDatabase } from './fakes/sqlite';
import { phone } from './phone';

const backup = readFileSync('test/fixtures/backup-v1.json', 'utf8');
const { trips } = JSON.parse(backup);

test('a version 1 backup is read whole', async () => {
  const withoutTripId = JSON.parse(backup, (key, value) => (key === 'tripId' ? undefined : value));
  expect(await parseBackup(backup)).toEqual(withoutTripId.trips);
});

test('a version 1 database opens whole: trips, list, search, drafts and backup state', async () => {
  phone.database = await newDatabase(readFileSync('test/fixtures/database-v1.sqlite'));
  await launch();
  expect(JSON.parse((await takeSnapshot(journalDatabase())).parts.join('')).trips).toEqual(trips);
  expect(useJournal.getState().trips).toEqual(trips.map(summarize).sort(latestFirst));
  expect(await journalDatabase().read(readCounters)).toMatchObject({
    revision: 1,
    backedUpRevision: 1,
    restoreMarks: [0],
  });

  await fill({ 'Search trips': 'zoe umbrella' });
  expect(listed()).toEqual(['Also mentioned in', trips[0].title]);
  await tap('Clear search');

  expect(screen.getByText('Unsaved note')).toBeVisible();
  await press(screen.getAllByText('Continue draft')[0]);
  await tap('Save');
  expect(stored("SELECT title FROM trips WHERE currency = 'NOK'")).toEqual([{ title: 'Cabin, second try' }]);
});
