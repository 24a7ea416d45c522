import { takeSnapshot } from '@/lib/backup/snapshot';
import { refreshClock } from '@/lib/device/clock';
import { addPlan } from '@/lib/journal/addPlan';
import { discardDraft } from '@/lib/journal/draftChanges';
import { keepDraft } from '@/lib/journal/drafts';
import { keepSession, openSession } from '@/lib/journal/editorSession';
import { mentioningQuery } from '@/lib/journal/mentions';
import { deletedQuery } from '@/lib/journal/queries';
import { deleteForGood, deleteTrip, eraseExpired, putBack } from '@/lib/journal/recentlyDeleted';
import { journalDatabase } from '@/lib/journal/store';
import { eraseVersions } from '@/lib/journal/versions';
import { tickLine } from '@/lib/journal/writing';
import {
  day,
  diary,
  draft,
  edit,
  notes,
  openTrip,
  plan,
  postpone,
  revision,
  stored,
  theTrip,
  tripId,
  versionsOf,
  write,
} from '@/test/journal';
import { phone } from '@/test/phone';
import { allTrips, replaceWith } from '@/test/trips';

const WRITTEN = {
  notes: 'Visa',
  days: { 1: { plan: '- [ ] Land', diary: 'Rain' }, 2: { plan: 'Walk', diary: 'Sun' } },
};
const kept = () => stored('SELECT text FROM text_versions ORDER BY id').map(({ text }) => text);
const deletion = async () => (await deletedQuery().queryFn())[0].id;

afterEach(() => jest.restoreAllMocks());

test('a text that is typed over is kept, newest first, under its own day and kind', async () => {
  await openTrip(WRITTEN);
  await write(diary(1), 'Snow');
  await write(diary(1), '');
  await write(notes, 'Passport');
  await edit({ notes: 'Tickets' });
  await addPlan(tripId, { days: [{ date: day(2), text: 'Swim' }], notes: '' }, { part: 'plan', replace: true });
  expect(await Promise.all([diary(1), notes, plan(2), plan(1), diary(2)].map(versionsOf))).toEqual([
    ['Snow', 'Rain'],
    ['Passport', 'Visa'],
    ['Walk'],
    [],
    [],
  ]);
});

test('a tick, an addition and a move keep none', async () => {
  await openTrip(WRITTEN);
  await tickLine(plan(1), 0);
  await write(diary(1), 'Morning\nRain, then more');
  await addPlan(tripId, { days: [{ date: day(2), text: 'Swim' }], notes: 'Pack' }, { part: 'plan', replace: false });
  await write(plan(1), '- [x] Land', 2);
  await write(diary(2), 'Sun', 1);
  await postpone(3);
  expect(kept()).toEqual([]);
});

test('a text keeps its newest twenty, each once, and no other text pays for them', async () => {
  await openTrip(WRITTEN);
  await write(plan(1), 'Other');
  for (let count = 1; count <= 22; count++) await write(diary(1), `Try (${count}/${count})`);
  await write(diary(1), 'Try (9/9)');
  await write(diary(1), 'Last');
  const versions = await versionsOf(diary(1));
  expect([
    versions.length,
    new Set(versions).size,
    versions.slice(0, 2),
    versions.at(-1),
    await versionsOf(plan(1)),
  ]).toEqual([20, 20, ['Try (9/9)', 'Try (22/22)'], 'Try (3/3)', ['- [ ] Land']]);
});

test('two diaries that are joined keep twenty between them', async () => {
  await openTrip();
  for (const target of [diary(1), diary(2)])
    for (const letter of 'abcdefghijklmn') await write(target, letter + target.date);
  await write(diary(1), `n${day(1)}`, 2);
  expect(await versionsOf(diary(2))).toHaveLength(20);
});

test('a version is offered for thirty days, and is then erased when the app opens', async () => {
  await openTrip(WRITTEN);
  const now = jest.spyOn(Date, 'now').mockReturnValue(Date.UTC(2027, 0, 1));
  await write(diary(1), 'Snow');
  now.mockReturnValue(Date.UTC(2027, 0, 2));
  await write(diary(1), 'Hail');
  now.mockReturnValue(Date.UTC(2027, 0, 31, 0, 1));
  expect([await versionsOf(diary(1)), kept()]).toEqual([['Snow'], ['Rain', 'Snow']]);
  eraseExpired();
  expect([await versionsOf(diary(1)), kept()]).toEqual([['Snow'], ['Snow']]);
});

test.each([
  ['a swap', () => write(plan(1), 'Fly', 2), [plan(2), plan(1), diary(1)]],
  ['a diary that is sent to another day', () => write(diary(1), 'Snow', 2), [plan(1), plan(2), diary(2)]],
  ['a move of the days', async () => (await postpone(1)).undo, [plan(2), plan(3), diary(2)]],
])('versions follow %s, and its Undo', async (_, move, targets) => {
  await openTrip(WRITTEN);
  await write(plan(1), 'Fly');
  await write(plan(2), 'Swim');
  await write(diary(1), 'Snow');
  await write(notes, 'Passport');
  const undo = await move();
  const versions = [['- [ ] Land'], ['Walk'], ['Rain'], ['Visa']];
  expect(await Promise.all([...targets, notes].map(versionsOf))).toEqual(versions);
  await undo();
  expect(await Promise.all([plan(1), plan(2), diary(1), notes].map(versionsOf))).toEqual(versions);
});

test('they follow the trip when it has no other day, and nothing is asked', async () => {
  await openTrip({ days: { 1: { diary: 'Rain' } } });
  await write(diary(1), '');
  await edit({ startDate: day(2) });
  expect(await versionsOf(diary(2))).toEqual(['Rain']);
});

test('what is typed over while a plan is swapped goes with the plan', async () => {
  await openTrip(WRITTEN);
  await write(plan(2), 'Swim', 4);
  expect([await versionsOf(plan(4)), await versionsOf(plan(2))]).toEqual([['Walk'], []]);
});

test('an Undo keeps the words that it takes away', async () => {
  await openTrip(WRITTEN);
  await (
    await write(diary(1), 'Snow')
  )();
  expect((await versionsOf(diary(1)))[0]).toBe('Snow');
});

test('a discarded draft is kept if it holds words that are not saved', async () => {
  await openTrip(WRITTEN);
  const before = revision();
  await discardDraft(await draft(diary(1), 'Rain and\0 wind'));
  await discardDraft(await draft(diary(2), ''));
  await discardDraft(await draft(notes, 'Visa, tickets'));
  await discardDraft(await draft({ tripId, kind: 'note' }, 'Visa'));
  keepDraft({ kind: 'paste', tripId, title: 'Rome', base: '', text: 'Day 1' });
  await discardDraft({ kind: 'paste', tripId });
  keepDraft({ kind: 'note', tripId: 'gone', title: 'Gone', base: '', text: 'Lost' });
  await discardDraft({ kind: 'note', tripId: 'gone' });
  expect([kept(), await versionsOf(diary(1)), revision()]).toEqual([
    ['Rain and wind', 'Visa, tickets'],
    ['Rain and wind'],
    before,
  ]);
});

test("so are the notes of the Editor's draft, if they were typed in", async () => {
  await openTrip(WRITTEN);
  const session = await openSession({ id: tripId });
  const discardWith = (typed, other) => {
    keepSession({ ...session, ...other, form: { ...session.form, ...typed } });
    return discardDraft({ kind: 'form', tripId: other?.tripId ?? tripId });
  };
  phone.database.run("UPDATE trips SET notes = 'Other'");
  await discardWith({ title: 'Roma' });
  await discardWith({ notes: 'Of a new trip' }, { tripId: 'new', base: null });
  await discardWith({ notes: 'Ferry' });
  expect([kept(), await versionsOf(notes)]).toEqual([['Ferry'], ['Ferry']]);
});

test('the user erases those of one text, and they are gone from the file', async () => {
  await openTrip({ days: { 1: { diary: 'clandestine', plan: 'Land' } } });
  await write(diary(1), 'Nothing');
  await write(plan(1), 'Fly');
  await eraseVersions(diary(1));
  expect([kept(), Buffer.from(phone.database.export()).includes('clandestine')]).toEqual([['Land'], false]);
});

test('they are in no backup and no search', async () => {
  await openTrip({ notes: 'clandestine' });
  await write(notes, 'Nothing');
  expect((await takeSnapshot(journalDatabase())).parts.join('')).not.toContain('clandestine');
  expect([await mentioningQuery([['clandestine']]).queryFn({ signal: {} }), kept()]).toEqual([
    [new Set()],
    ['clandestine'],
  ]);
});

test('they return with a deleted trip, and go when it is deleted for good', async () => {
  await openTrip(WRITTEN);
  await write(notes, 'Passport');
  await deleteTrip(tripId);
  await putBack(await deletion());
  expect(await versionsOf(notes)).toEqual(['Visa']);
  await deleteTrip(tripId);
  await deleteForGood(await deletion());
  expect([kept(), await deletedQuery().queryFn()]).toEqual([[], []]);
});

test('a deleted trip and its twin from a restore each have their own', async () => {
  await openTrip(WRITTEN);
  const trip = await theTrip();
  await write(notes, 'Passport');
  await deleteTrip(tripId);
  await replaceWith([trip]);
  await write(diary(1), 'Snow');
  await putBack(await deletion());
  const twin = (await allTrips())[1];
  expect(await Promise.all([notes, diary(1), { ...notes, tripId: twin.id }].map(versionsOf))).toEqual([
    [],
    ['Rain'],
    ['Visa'],
  ]);
});

test('a deleted trip goes with its versions after thirty days and three openings', async () => {
  const now = jest.spyOn(Date, 'now');
  const openOn = (date) => {
    now.mockReturnValue(Date.UTC(2027, 0, date, 20));
    refreshClock();
    eraseExpired();
    return deletedQuery().queryFn();
  };
  await openTrip(WRITTEN);
  await openOn(90);
  await write(notes, 'Passport');
  await openOn(1);
  await deleteTrip(tripId);
  const left = [];
  for (const date of [40, 41, 42]) left.push((await openOn(date)).length, kept().length);
  expect(left).toEqual([1, 1, 1, 1, 0, 0]);
});
