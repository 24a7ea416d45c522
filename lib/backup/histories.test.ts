// HISTORIES and SEED choose a longer or another run.
import * as fc from 'fast-check';
import * as backUp from '@/lib/backup/backUp';
import { copies } from '@/lib/backup/folders';
import * as rotation from '@/lib/backup/rotation';
import { takeSnapshot } from '@/lib/backup/snapshot';
import * as write from '@/lib/formats/backup/write';
import { journalDatabase } from '@/lib/journal/store';
import { EVENT_KINDS, live } from '@/test/backupWorld';
import { memoryFolder, openWith, replaceWith, someTrips } from '@/test/trips';

const RUNS = Number(process.env.HISTORIES ?? 100);

const event = fc.record({
  kind: fc.noBias(fc.constantFrom(...EVENT_KINDS, ...Array(7).fill('add'), 'write', 'write', 'restore', 'restore')),
  number: fc.noBias(fc.nat(1000)),
});
const histories = fc.asyncProperty(fc.array(event, { minLength: 12, maxLength: 30, size: 'max' }), live);

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] }));
afterEach(() => jest.restoreAllMocks());

test(
  `no journal is lost in ${RUNS} histories`,
  async () => {
    const { errorInstance, counterexample, numRuns } = await fc.check(histories, { numRuns: RUNS });
    const events = counterexample?.[0].map(({ kind, number }) => `${kind} ${number}`).join(', ');
    expect([errorInstance?.stack, events, numRuns]).toEqual([undefined, undefined, RUNS]);
  },
  RUNS * 2000,
);

test('a replaced journal outlasts a twin that only stood in for a file still uploading', async () => {
  const add = (number = 0) => ({ kind: 'add', number });
  const restore = (number) => ({ kind: 'restore', number });
  const history = [add(), restore(44), add(), restore(732), ...Array(7).fill(add()), add(1), add(), add()];
  await expect(live(history)).resolves.toBeUndefined();
});

test('an empty journal is due once a first backup has landed, even if the app was ended before it recorded that', async () => {
  await openWith(someTrips(1));
  const database = journalDatabase();
  const folder = memoryFolder();
  await backUp.fileSnapshot(database, folder, await takeSnapshot(database));
  await replaceWith([]);
  expect([await backUp.backupState(database, folder), await backUp.backupState(database, memoryFolder())]).toEqual([
    'due',
    'blank',
  ]);
});

const { filesToPrune } = rotation;
const { pruneFolder } = backUp;
const { tripLine } = write;
const pruningAsIf = (facts) => [
  rotation,
  'filesToPrune',
  (own, marks) =>
    filesToPrune(
      own.map((file) => ({ ...file, ...facts(file) })),
      marks,
    ),
];

async function keepOneCopy(database, folder, marks) {
  if (folder !== copies) return pruneFolder(database, folder, marks);
  await folder.prune((await folder.list()).slice(0, -1).map(({ name }) => name));
}

test.each([
  ['pruning never runs', rotation, 'filesToPrune', () => []],
  ['pruning forgets restores', rotation, 'filesToPrune', (own) => filesToPrune(own, [])],
  ['pruning ignores what has uploaded', ...pruningAsIf(() => ({ upload: 'done' }))],
  ['pruning sees no twins', ...pruningAsIf(({ name }) => ({ fingerprint: name }))],
  ['every file counts as written in', ...pruningAsIf(() => ({ origin: 'written' }))],
  ['backups lose every title', write, 'tripLine', (trip) => tripLine({ ...trip, title: 'Untitled' })],
  ['only one copy is kept', backUp, 'pruneFolder', keepOneCopy],
])('the histories fail when %s', async (_, module, name, fault) => {
  jest.spyOn(module, name).mockImplementation(fault);
  const { errorInstance } = await fc.check(histories, { numRuns: 300, endOnFailure: true });
  expect(errorInstance?.message).toMatch(/^Broken: /);
});
