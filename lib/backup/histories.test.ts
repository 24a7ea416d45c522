import * as fc from 'fast-check';
import * as rotation from '@/lib/backup/rotation';
import { live } from '@/test/backupWorld';

const KINDS = [
  ...Array(9).fill('edit'),
  'kill',
  'kill',
  'torn',
  'clock',
  'full',
  'reinstall',
  'restore',
  'killed restore',
];
const event = fc.record({
  kind: fc.noBias(fc.constantFrom(...KINDS)),
  second: fc.noBias(fc.nat(4)).map((roll) => roll === 0),
  number: fc.nat(1000),
});
const histories = fc.asyncProperty(fc.array(event, { minLength: 12, maxLength: 30, size: 'max' }), live);

beforeEach(() => jest.useFakeTimers({ now: Date.UTC(2027, 0, 6) }));
afterEach(() => jest.restoreAllMocks());

test('no journal is lost in 1,000 histories', async () => {
  const { failed, errorInstance, counterexample, numRuns } = await fc.check(histories, { numRuns: 1000 });
  expect({ failed, errorInstance, counterexample, numRuns }).toEqual({
    failed: false,
    errorInstance: null,
    counterexample: null,
    numRuns: 1000,
  });
});

const { filesToPrune } = rotation;

test.each([
  [
    'keeps the 5 newest in the folder',
    (entries) =>
      entries
        .map(({ name }) => name)
        .filter((name) => name.startsWith('journal'))
        .sort()
        .slice(0, -5),
  ],
  ['forgets restores', (entries, installId) => filesToPrune(entries, installId, [])],
  [
    'ignores what has uploaded',
    (entries, ...rest) =>
      filesToPrune(
        entries.map(({ name }) => ({ name, upload: 'done' })),
        ...rest,
      ),
  ],
])('the histories catch pruning that %s', async (_, wrongPruning) => {
  jest.spyOn(rotation, 'filesToPrune').mockImplementation(wrongPruning);
  const { errorInstance } = await fc.check(histories, { numRuns: 1000, endOnFailure: true });
  expect(errorInstance?.message).toMatch(/^Broken: /);
});
