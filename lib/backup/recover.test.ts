import { readFileSync } from 'node:fs';
import { deleteDamagedFiles, recoverJournal } from '@/lib/backup/recover';
import { backUpNow } from '@/lib/backup/service';
import { readCounters } from '@/lib/db/backupCounters';
import { listDeleted } from '@/lib/db/deletedRows';
import { markSeen, readSeen } from '@/lib/db/photoRows';
import { readableVersions } from '@/lib/db/salvage';
import { usePreferences } from '@/lib/device/preferences';
import { flushDrafts, keepDraft, useDrafts } from '@/lib/journal/drafts';
import { openJournal } from '@/lib/journal/openJournal';
import { deleteTrip, putBack } from '@/lib/journal/recentlyDeleted';
import { journalDatabase, useJournal } from '@/lib/journal/store';
import { saveWriting } from '@/lib/journal/writing';
import { installWith, onAFakeClock, spoil } from '@/test/backups';
import { damageDatabase, newDatabase, rows } from '@/test/fakes/sqlite';
import { phone, uninstall } from '@/test/phone';
import { allTrips, aPlace, aTrip, linksTo, someTrips } from '@/test/trips';

const read = (work) => journalDatabase().read(work);
const drafts = () => useDrafts.getState().drafts;
const [rome, oslo, lima] = ['Rome', 'Oslo', 'Lima'].map((title) => aTrip({ title }));

async function draft(fields) {
  keepDraft({ kind: 'note', title: '', base: '', ...fields });
  flushDrafts();
  await read(async () => {});
}

/** Zeroes the first page of a table, in the bytes of the phone's database. */
function withoutPageOf(table) {
  const [{ rootpage }] = rows(phone.database, 'SELECT rootpage FROM sqlite_master WHERE name = ?', [table]);
  return Buffer.from(phone.database.export()).fill(0, (rootpage - 1) * 4096, rootpage * 4096);
}

async function launchOn(bytes) {
  phone.database = await newDatabase(bytes);
  await openJournal();
}

onAFakeClock();
beforeEach(() => installWith([rome, oslo, lima]));

test('recovery carries every readable trip of a long journal into one that is undamaged', async () => {
  const trips = someTrips(103);
  await installWith(trips);
  spoil(trips[1]);
  expect(await recoverJournal()).toEqual({ trips: 102, partial: 0 });
  expect(await allTrips()).toEqual(trips.filter((trip) => trip !== trips[1]));
  expect([phone.database.name, useJournal.getState().damaged]).toEqual(['journal-2.db', false]);
});

test('recovery carries over stops, photo details, ideas, rough dates and what was spent', async () => {
  const stops = [aPlace('Ostia'), aPlace('Tivoli', { lat: 41.96, lon: 12.8 })].map((place, index) => ({
    place,
    overnight: index > 0,
  }));
  const full = aTrip({
    ...{ idea: true, rough: true, endDate: '2020-05-31', budget: 900, spent: 19.99, currency: 'EUR' },
    place: aPlace('Rome'),
    photos: [{ assetId: 'a', sortIndex: 0, takenAt: 5, width: 4, height: 3, date: '2020-05-02', name: 'IMG_1.HEIC' }],
    days: [{ date: '2020-05-02', plan: 'Walk', diary: 'Rain', stops }],
  });
  await installWith([oslo, full]);
  spoil(oslo);
  await recoverJournal();
  expect(await allTrips()).toEqual([full]);
});

test('recovery carries over Recently deleted, and a trip can be put back from it with its draft', async () => {
  await draft({ tripId: rome.id, text: 'Half a thought' });
  await deleteTrip(rome.id);
  spoil(oslo);
  await recoverJournal();
  const deleted = await read(listDeleted);
  expect(deleted).toMatchObject([{ title: 'Rome' }]);
  await putBack(deleted[0].id);
  expect([await allTrips(), drafts()]).toMatchObject([[lima, rome], [{ text: 'Half a thought' }]]);
});

test('recovery leaves Recently deleted in its order', async () => {
  await deleteTrip(rome.id);
  await deleteTrip(oslo.id);
  const before = await read(listDeleted);
  await recoverJournal();
  expect(await read(listDeleted)).toEqual(before);
});

test('recovery carries over drafts, earlier versions and which photos have been seen', async () => {
  const diary = { tripId: rome.id, kind: 'diary', date: '2020-05-02' };
  await saveWriting(diary, { base: '', text: 'Rain all day' });
  await saveWriting(diary, { base: 'Rain all day', text: 'Sun' });
  await draft({ ...diary, text: 'Sun, then' });
  await draft({ tripId: oslo.id, text: 'For the damaged trip' });
  await journalDatabase().write((sql) => markSeen(sql, ['a', 'b']));
  const kept = async () => [drafts(), await read(readableVersions), await read(readSeen)];
  const before = await kept();
  expect(before).toMatchObject([{ length: 2 }, [expect.arrayContaining(['Rain all day'])], ['a', 'b']]);
  spoil(oslo);
  await recoverJournal();
  expect(await kept()).toEqual(before);
});

test.each(['drafts', 'deleted_trips', 'text_versions', 'seen_photos'])('damage to %s costs no trip', async (table) => {
  await launchOn(withoutPageOf(table));
  await recoverJournal();
  expect([await allTrips(), drafts(), await read(readSeen)]).toEqual([[rome, oslo, lima], [], []]);
});

const LONG = `${'x'.repeat(5000)} unlucky ${'x'.repeat(4900)}`;

test('one damaged draft costs no other', async () => {
  for (const { id, title } of [rome, oslo, lima]) await draft({ tripId: id, text: id === oslo.id ? LONG : title });
  await launchOn(await damageDatabase('unlucky'));
  await recoverJournal();
  expect(drafts()).toMatchObject([{ text: 'Rome' }, { text: 'Lima' }]);
});

test('one damaged earlier version costs no other', async () => {
  const target = { tripId: rome.id, kind: 'note' };
  const texts = ['', 'First', LONG, 'Third', 'Last'];
  for (const [index, text] of texts.slice(1).entries()) await saveWriting(target, { base: texts[index], text });
  await launchOn(await damageDatabase('unlucky'));
  await recoverJournal();
  expect((await read(readableVersions)).map((row) => row.at(-1))).toEqual(['First', 'Third']);
});

test('one damaged trip in Recently deleted costs no other', async () => {
  await deleteTrip(rome.id);
  await deleteTrip(oslo.id);
  phone.database.run(`UPDATE deleted_trips SET drafts = '[' WHERE title = 'Oslo'`);
  await recoverJournal();
  expect(await read(listDeleted)).toMatchObject([{ title: 'Rome' }]);
});

test.each(['drafts', 'deleted_trips'])('damage to the index of %s costs nothing', async (table) => {
  await deleteTrip(rome.id);
  await draft({ tripId: oslo.id, text: 'Half a thought' });
  await launchOn(withoutPageOf(`sqlite_autoindex_${table}_1`));
  await recoverJournal();
  expect([await read(listDeleted), drafts()]).toMatchObject([[{ title: 'Rome' }], [{ text: 'Half a thought' }]]);
});

test('a trip that has lost its photo links is kept, and counted', async () => {
  const trips = [rome, oslo].map((trip) => ({ ...trip, photos: linksTo(['a']) }));
  await installWith(trips);
  await launchOn(withoutPageOf('photo_links'));
  expect([await recoverJournal(), await allTrips()]).toEqual([{ trips: 2, partial: 2 }, [rome, oslo]]);
});

test('a trip that no backup could hold is not carried over', async () => {
  phone.database.run(`UPDATE trips SET rating = 9 WHERE title = 'Oslo'`);
  expect([await recoverJournal(), await allTrips()]).toEqual([{ trips: 2, partial: 0 }, [rome, lima]]);
});

test('a file whose header is gone gives an empty journal that opens', async () => {
  await launchOn(await damageDatabase());
  expect([await recoverJournal(), useJournal.getState().failure]).toEqual([{ trips: 0, partial: 0 }, null]);
});

test('a recovery that fails leaves the old journal in use, and the next starts afresh', async () => {
  jest.spyOn(phone.preferences, 'set').mockImplementationOnce(() => {
    throw new Error('Busy');
  });
  await expect(recoverJournal()).rejects.toThrow('Busy');
  expect([phone.database.session, usePreferences.getState().damagedFiles]).toEqual([null, []]);
  await deleteTrip(oslo.id);
  await recoverJournal();
  expect(await allTrips()).toEqual([rome, lima]);
});

test("the recovered journal is backed up as another install's, so the old backups stay", async () => {
  await installWith([rome, oslo], { backupEnabled: true });
  await backUpNow();
  const { installId } = await read(readCounters);
  spoil(oslo);
  await recoverJournal();
  await jest.advanceTimersByTimeAsync(10_000);
  expect([...phone.iCloud.files.keys()].map((name) => name.includes(installId))).toEqual([true, false]);
});

test('damaged files stay as they are until the user deletes them', async () => {
  spoil(oslo);
  const damaged = Buffer.from(phone.database.export());
  await openJournal();
  await recoverJournal();
  await recoverJournal();
  expect(damaged.equals(phone.databases.get('journal.db').export())).toBe(true);
  expect(phone.preferences.get('damagedFiles')).toBe('[1,2]');
  await deleteDamagedFiles();
  expect([[...phone.databases.keys()], phone.preferences.get('damagedFiles'), await allTrips()]).toEqual([
    ['journal-3.db'],
    '[]',
    [rome, lima],
  ]);
});

test('a damaged file that cannot be deleted is still listed, and those before it are not', async () => {
  await recoverJournal();
  await recoverJournal();
  phone.databases.get('journal-2.db').session = {};
  await expect(deleteDamagedFiles()).rejects.toThrow('currently open');
  expect(usePreferences.getState().damagedFiles).toEqual([2]);
});

describe('a database that damage kept from being migrated', () => {
  const everything = async () => [await allTrips(), drafts(), await read(listDeleted)];

  async function fixture(version, statement = '') {
    const database = await newDatabase(readFileSync(`test/fixtures/database-v${version}.sqlite`));
    database.exec(statement);
    return Buffer.from(database.export());
  }

  /** Expects recovery to give what a migration gives where there is no damage. */
  async function expectRecoveredWhole(version, bytes) {
    await launchOn(Buffer.from(bytes));
    const migrated = await everything();
    expect(migrated[0]).toHaveLength(3);
    uninstall();
    // The header claims more free pages than the file has, so no table can be added.
    bytes.writeUInt32BE(9999, 36);
    await launchOn(Buffer.from(bytes));
    expect(useJournal.getState().failure.kind).toBe('damaged');
    expect(rows(phone.database, 'PRAGMA user_version')).toEqual([{ user_version: version }]);
    expect(await recoverJournal()).toEqual({ trips: 3, partial: 0 });
    expect(await everything()).toEqual(migrated);
    expect(bytes.equals(phone.databases.get('journal.db').export())).toBe(true);
  }

  test.each([1, 2])('is recovered whole from version %i, and left as it is', async (version) => {
    await expectRecoveredWhole(version, await fixture(version));
  });

  test.each([
    ['a month that rolled over', `UPDATE trips SET start_date = '2027-25-03' WHERE title = 'Cabin'`],
    [
      'a time in the year 10000',
      `UPDATE trips SET created_at = '+010000-01-01T00:00:00.000Z', updated_at = '+010000-01-02T00:00:00.000Z'`,
    ],
    [
      'an empty photo identifier',
      `INSERT INTO photo_links (trip_id, asset_id, sort_index, added_at) SELECT id, ' ', 9, '' FROM trips`,
    ],
    [
      'an endless photo identifier',
      `INSERT INTO photo_links (trip_id, asset_id, sort_index, added_at) SELECT id, printf('%.*c', 1025, 'x'), 9, '' FROM trips`,
    ],
  ])('loses no trip of version 1 to %s', async (_, statement) => {
    await expectRecoveredWhole(1, await fixture(1, statement));
  });

  test.each([1, 2])('gives the trips and drafts of version %i though its places are lost', async (version) => {
    const bytes = await fixture(version);
    await launchOn(Buffer.from(bytes));
    const [trips, ...rest] = await everything();
    uninstall();
    phone.database = await newDatabase(bytes);
    const damaged = withoutPageOf('places');
    damaged.writeUInt32BE(9999, 36);
    await launchOn(damaged);
    expect(await recoverJournal()).toEqual({ trips: 3, partial: 3 });
    expect(await everything()).toEqual([trips.map((trip) => ({ ...trip, place: null })), ...rest]);
  });
});
