import * as fc from 'fast-check';
import { addPlan } from '@/lib/journal/addPlan';
import { addTrips } from '@/lib/journal/addTrips';
import { commit, undoAll } from '@/lib/journal/commit';
import { discardDraft } from '@/lib/journal/draftChanges';
import { flushDrafts, nameOfDraft } from '@/lib/journal/drafts';
import { deletedQuery } from '@/lib/journal/queries';
import { rateTrip } from '@/lib/journal/rateTrip';
import { deleteTrip, putBack } from '@/lib/journal/recentlyDeleted';
import { loadDayChoices, resizeTrip } from '@/lib/journal/resizeTrip';
import { saveTrip } from '@/lib/journal/saveTrip';
import { addStop } from '@/lib/journal/stops';
import { useJournal } from '@/lib/journal/store';
import { tickLine } from '@/lib/journal/writing';
import {
  day,
  diary,
  draft,
  drafts,
  edit,
  notes,
  openTrip,
  plan,
  postpone,
  revision,
  stored,
  textOf,
  theTrip,
  tripId,
  write,
} from '@/test/journal';
import { allTrips, aPlace, aTrip, linksTo, someTrips } from '@/test/trips';

const pasted = (texts, rest = '') => ({
  days: Object.entries(texts).map(([number, text]) => ({ date: day(Number(number)), text })),
  notes: rest,
});
const paste = (texts, choices, rest) =>
  addPlan(tripId, pasted(texts, rest), { part: 'plan', replace: true, ...choices });
const plans = (...numbers) => Promise.all(numbers.map((number) => textOf(plan(number))));
const titles = async () => (await allTrips()).map((trip) => trip.title);

/** Uses the first day that allows it. Where none does, there is nothing to undo. */
async function resizeFirst(how) {
  for (let number = -9; number < 12; number++) {
    if ((await loadDayChoices(tripId, day(number)))[how]) return resizeTrip(tripId, day(number), how);
  }
  return async () => [];
}

const CHANGES = {
  write: ({ target, text }) => write(target, text),
  send: ({ target, text, number }) => write(target, text, number),
  tick: ({ target }) => tickLine(target, 0),
  rate: ({ number }) => rateTrip(tripId, number),
  edit: async ({ fields }) => (await edit(fields)).undo,
  move: async ({ number }) => (await postpone(number - 3)).undo,
  keepDates: async ({ number }) => (await postpone(number - 3, false)).undo,
  paste: ({ text, number }) =>
    paste(
      { [number]: 'Pasted', 7: 'Late' },
      { replace: number > 2, stretchTo: { startDate: day(-9), endDate: day(9) } },
      text,
    ),
  sort: async ({ number }) => paste({ [number]: 'Sorted' }, { part: 'diary', fromNotes: await textOf(notes) }),
  add: () => addTrips(someTrips(3)),
  async planAgain() {
    const trip = aTrip({ startDate: '2030-01-01' });
    return (await saveTrip({ id: trip.id, fields: trip, base: null, plansFrom: tripId })).undo;
  },
  discard: () => discardDraft(drafts()[0] ?? notes),
  delete: () => deleteTrip(tripId),
  addStop: ({ number }) => addStop(tripId, day(number), { place: aPlace('Hut'), overnight: number < 3 }),
  insertDay: () => resizeFirst('insert'),
  removeDay: () => resizeFirst('remove'),
};

const anyChange = fc.record({
  kind: fc.constantFrom(...Object.keys(CHANGES)),
  target: fc.constantFrom(notes, plan(1), plan(2), diary(1), diary(3)),
  text: fc.constantFrom('', '- [ ] Hat', 'Rain\n\nSun'),
  number: fc.integer({ min: 1, max: 5 }),
  fields: fc.record(
    {
      title: fc.constant('Roma'),
      notes: fc.constantFrom('', 'Other'),
      place: fc.constantFrom(null, aPlace('There')),
      photos: fc.shuffledSubarray(['p', 'q', 'r']).map(linksTo),
      companions: fc.subarray(['Ana', 'Tom']),
      budget: fc.constantFrom(null, 5),
      spent: fc.constantFrom(null, 7),
      idea: fc.boolean(),
    },
    { requiredKeys: [] },
  ),
});

/** All that a user could see. Drafts that a save takes up do not return, so those are put where no save is. */
async function everything() {
  flushDrafts();
  const byId = (a, b) => (a.id < b.id ? -1 : 1);
  return {
    trips: (await allTrips()).sort(byId),
    list: useJournal.getState().trips,
    words: stored('SELECT * FROM trip_words ORDER BY 1, 2'),
    deleted: await deletedQuery().queryFn(),
    drafts: Object.fromEntries(drafts().map((one) => [nameOfDraft(one), one])),
    draftRows: stored('SELECT kind, trip_id, date FROM drafts ORDER BY 1, 2, 3'),
  };
}

test('any changes, undone from the last to the first, leave the journal as it was before each', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(anyChange, { minLength: 1, maxLength: 6 }), async (changes) => {
      await openTrip({
        notes: '- [ ] Visa',
        currency: 'EUR',
        place: aPlace('Here'),
        photos: [{ assetId: 'p', sortIndex: 4, takenAt: 5, width: 6, height: 7, date: day(2), name: 'p.jpg' }],
        days: {
          1: { plan: '- [x] Land', diary: 'Tired', stops: [{ place: aPlace('Inn'), overnight: true }] },
          3: { plan: 'Walk' },
        },
      });
      await draft({ ...diary(1), date: day(40) }, 'Unsaved');
      const made = [];
      for (const change of changes) {
        if (change.kind === 'discard' && drafts().length === 0) continue;
        made.unshift({ before: await everything(), undo: await CHANGES[change.kind](change) });
        if (change.kind === 'delete') break;
      }
      for (const { before, undo } of made) {
        expect(await undo()).toEqual([]);
        expect(await everything()).toEqual(before);
      }
    }),
    { numRuns: Number(process.env.UNDO_RUNS ?? 120) },
  );
});

test('the Undo of a paste leaves a day that was edited since, and names it', async () => {
  await openTrip({ notes: 'Visa', days: { 1: { plan: 'Old' }, 2: { plan: 'Older' } } });
  const undo = await paste({ 1: 'One', 2: 'Two' }, {}, 'Pack');
  await write(plan(2), 'Two, by bus');
  await write(diary(1), 'Fine');
  const { updatedAt } = await theTrip();
  expect(await undo()).toEqual(['Plan for Mar 2']);
  expect([await plans(1, 2), await textOf(diary(1)), await textOf(notes)]).toEqual([
    ['Old', 'Two, by bus'],
    'Fine',
    'Visa',
  ]);
  expect((await theTrip()).updatedAt >= updatedAt).toBe(true);
});

test("after a swap, the Undo of a paste gives no day another's old text", async () => {
  await openTrip({ days: { 1: { plan: 'A' }, 2: { plan: 'B' }, 3: { plan: 'C' } } });
  const undo = await paste({ 1: 'One', 2: 'Two' });
  await write(plan(1), 'One', 3);
  expect([await undo(), await plans(1, 2, 3)]).toEqual([['Plan for Mar 1'], ['C', 'B', 'One']]);
});

test('nor does it after the days have moved, though a date holds the same words', async () => {
  await openTrip({ days: { 1: { plan: 'A' }, 2: { plan: 'B' } } });
  const undo = await paste({ 1: 'Beach', 2: 'Beach' });
  await postpone(1);
  await undo();
  expect(await plans(1, 2, 3)).toEqual(['', 'Beach', 'Beach']);
});

test('the Undo of a save leaves the fields that were edited since, and two dates go back together or not at all', async () => {
  await openTrip();
  const { undo } = await edit({ title: 'Roma', rating: 3, endDate: day(9) });
  await edit({ rating: 4, startDate: day(8) });
  expect([await undo(), await theTrip()]).toMatchObject([
    ['Dates', 'Rating'],
    { title: 'Rome', rating: 4, startDate: day(8), endDate: day(9) },
  ]);
});

test('an Undo that leaves a later change in the trip keeps a later time of change', async () => {
  await openTrip();
  const now = jest.spyOn(Date, 'now').mockReturnValue(Date.UTC(2027, 0, 1));
  const undo = await rateTrip(tripId, 3);
  now.mockReturnValue(Date.UTC(2027, 0, 2));
  await write(diary(1), 'Later');
  await undo();
  now.mockRestore();
  expect(await theTrip()).toMatchObject({ rating: 0, updatedAt: '2027-01-02T00:00:00.000Z' });
});

test.each([
  ['sorting the notes', () => paste({ 1: 'Land' }, { fromNotes: 'Day 1: Land' }), notes, 'Notes'],
  ['a swap', () => write(plan(2), 'Walk', 3), plan(2), 'Plan for Mar 2'],
  ['moving the days', async () => (await postpone(1)).undo, diary(5), 'Days'],
])('%s is not half undone, since that could lose text', async (_, change, target, name) => {
  await openTrip({ notes: 'Day 1: Land', days: { 2: { plan: 'Walk' } } });
  const undo = await change();
  await write(target, 'Since');
  const before = await theTrip();
  await expect(undo()).rejects.toThrow(`Edited since: ${name}`);
  expect(await theTrip()).toEqual(before);
});

test('a swap is undone though another day has been written since', async () => {
  await openTrip({ days: { 2: { plan: 'Walk' } } });
  const undo = await write(plan(2), 'Walk', 3);
  await write(plan(5), 'Home');
  expect([await undo(), await plans(2, 3, 5)]).toEqual([[], ['Walk', '', 'Home']]);
});

test('the Undo of an import leaves the trips that were written in or have a draft, even within the same millisecond', async () => {
  await openTrip();
  const now = jest.spyOn(Date, 'now').mockReturnValue(Date.parse(aTrip().updatedAt));
  const [written, drafted, ...rest] = someTrips(205);
  const undo = await addTrips([written, drafted, ...rest]);
  await write({ ...diary(1), tripId: written.id }, 'Mine');
  await draft({ ...notes, tripId: drafted.id }, 'Begun');
  await deleteTrip(rest[0].id);
  const before = revision();
  expect(await undo()).toEqual([written.title, drafted.title]);
  now.mockRestore();
  expect([await titles(), useJournal.getState().trips.length, revision()]).toEqual([
    ['Rome', written.title, drafted.title],
    3,
    before + 1,
  ]);
});

test('the Undo of an import erases what was discarded in its trips', async () => {
  await openTrip();
  const [trip] = someTrips(1);
  const undo = await addTrips([trip]);
  await discardDraft(await draft({ ...notes, tripId: trip.id }, 'Begun'));
  await undo();
  expect(stored('SELECT * FROM text_versions')).toEqual([]);
});

test('putting a trip back is undone, unless it has been edited', async () => {
  await openTrip();
  await deleteTrip(tripId);
  const [{ id }] = await deletedQuery().queryFn();
  expect([await (await putBack(id))(), await titles()]).toEqual([[], []]);
  const undo = await putBack(id);
  await rateTrip(tripId, 2);
  expect([await undo(), await titles()]).toEqual([['Rome'], ['Rome']]);
});

test('an edit of a trip that has been deleted since cannot be undone', async () => {
  await openTrip();
  const undo = await rateTrip(tripId, 2);
  await deleteTrip(tripId);
  await expect(undo()).rejects.toThrow('This trip has been deleted');
});

test('several changes are undone from the last, and what they leave is named once', async () => {
  await openTrip();
  const undo = undoAll([(await edit({ title: 'A', rating: 1 })).undo, (await edit({ title: 'B', rating: 2 })).undo]);
  await rateTrip(tripId, 5);
  expect([await undo(), await theTrip()]).toMatchObject([['Rating'], { title: 'Rome', rating: 5 }]);
});

test('a change with no inverse says so', async () => {
  await openTrip();
  await expect((await commit(async () => {}))()).rejects.toThrow('no way back');
});
