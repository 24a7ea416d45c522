import { backups } from '@/lib/backup/folders';
import { listSources } from '@/lib/backup/sources';
import { readCounters } from '@/lib/db/backupCounters';
import { destination } from '@/lib/device/backupFolder/destination';
import { nameBackup } from '@/lib/formats/backup/names';
import { journalDatabase } from '@/lib/journal/store';
import { memoryFolder, openWith } from '@/test/trips';

const OTHER = '3fa85f64b2c1';
const named = (year, installId, sequence) =>
  nameBackup(`${year}-01-06T20:15:00Z`, 3, installId && { installId, sequence });
const sourcesOf = (names) => listSources(memoryFolder(new Map(names.map((name) => [name, '']))));
const listed = async (names) => (await sourcesOf(names)).map(({ name }) => name);

let mine;
beforeEach(async () => {
  await openWith([]);
  mine = (await journalDatabase().read(readCounters)).installId;
});
afterEach(() => jest.restoreAllMocks());

test('Restore lists backups and exports newest first, then any other JSON file', async () => {
  const [export2024, other, own, export2027] = [named(2024), named(2025, OTHER, 9), named(2026, mine, 1), named(2027)];
  const folder = ['a.json', other, 'photo.jpg', export2024, 'b.JSON', own, 'a.json.unfinished', export2027];
  expect(await listed(folder)).toEqual([export2027, own, other, export2024, 'a.json', 'b.JSON']);
});

test("an install's backups are listed as it wrote them, though its clock was set back", async () => {
  const [first, second, third] = [named(2030, mine, 1), named(2020, mine, 2), named(2021, mine, 3)];
  const other = named(2025, OTHER, 7);
  expect(await listed([second, other, first, third])).toEqual([third, other, second, first]);
});

test("a file's name tells whether this install wrote it, and how many trips it holds", async () => {
  expect(await sourcesOf([named(2027, mine, 1), named(2026, OTHER, 1), 'a.json'])).toMatchObject([
    { own: true, facts: { trips: 3 } },
    { own: false, facts: { trips: 3 } },
    { own: false, facts: null },
  ]);
});

test("Restore lists others' files from a folder that leaves them out unless asked", async () => {
  const other = named(2027, OTHER, 1);
  jest.spyOn(destination, 'list').mockImplementation(async (all) => (all ? [{ name: other, upload: 'done' }] : []));
  expect(await listSources(backups)).toMatchObject([{ name: other }]);
});
