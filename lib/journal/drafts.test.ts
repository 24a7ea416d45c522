import { refreshClock } from '@/lib/device/clock';
import { useFailure } from '@/lib/device/failures';
import { addPlan } from '@/lib/journal/addPlan';
import { discardDraft } from '@/lib/journal/draftChanges';
import { dropDraft, findDraft, flushDrafts, keepDraft, useDrafts } from '@/lib/journal/drafts';
import { openJournal } from '@/lib/journal/openJournal';
import { deleteTrip } from '@/lib/journal/recentlyDeleted';
import { journalDatabase } from '@/lib/journal/store';
import { openWriting, saveWriting, tickLine } from '@/lib/journal/writing';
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
  stored,
  textOf,
  theTrip,
  tripId,
  write,
} from '@/test/journal';
import { phone } from '@/test/phone';
import { aTrip } from '@/test/trips';

const settled = () => journalDatabase().read(async () => {});
const resumed = async (target) => (await openWriting(target)).text;

/** The drafts as the next launch finds them, after checking that memory agreed. */
async function afterRestart() {
  flushDrafts();
  await settled();
  const held = drafts();
  await openJournal();
  expect(drafts()).toEqual(held);
  return drafts().map(({ kind, date, to, text }) => [kind, date, to, text].filter(Boolean).join(' '));
}

beforeEach(refreshClock);
afterEach(() => {
  flushDrafts();
  jest.useRealTimers();
});

test('steady typing is stored every 300 ms, and screens hear of it only then', async () => {
  await openTrip();
  jest.useFakeTimers();
  const heard = jest.fn();
  const stop = useDrafts.subscribe(heard);
  const texts = [];
  for (const text of ['a', 'ab', 'abc', 'abcd']) {
    await draft(notes, text);
    await jest.advanceTimersByTimeAsync(160);
    texts.push(stored("SELECT body ->> 'text' AS text FROM drafts")[0]?.text);
  }
  flushDrafts();
  stop();
  expect([texts, heard.mock.calls.length]).toEqual([[undefined, 'ab', 'ab', 'abcd'], 2]);
});

test('a draft follows a swap from either side, and no other does', async () => {
  const other = aTrip();
  await openTrip({ days: { 2: { plan: 'B' }, 3: { plan: 'C' } } }, [other]);
  await draft(plan(2), 'B, early', 5);
  await draft(diary(2), 'Rain');
  await draft(notes, 'Visa');
  await draft({ ...plan(2), tripId: other.id }, 'Elsewhere');
  await draft(plan(3), 'C');
  await write(plan(3), 'C', 2);
  expect((await afterRestart()).sort()).toEqual([
    `diary ${day(2)} Rain`,
    'note Visa',
    `plan ${day(2)} Elsewhere`,
    `plan ${day(3)} ${day(5)} B, early`,
  ]);
  expect(await openWriting(plan(3))).toMatchObject({ base: 'B', text: 'B, early', to: day(5), resumed: true });
});

test('drafts move with the days, and so does the day that one was to be sent to', async () => {
  await openTrip();
  await draft(plan(1), 'A', 2);
  await draft(plan(2), 'B');
  await draft(diary(2), 'C');
  await draft(notes, 'D');
  await expect(edit({ startDate: day(2) })).rejects.toMatchObject({ shift: 1 });
  await postpone(1);
  expect(await afterRestart()).toEqual([
    'note D',
    `plan ${day(2)} ${day(3)} A`,
    `plan ${day(3)} B`,
    `diary ${day(3)} C`,
  ]);
});

test('a draft that is stored while its save waits leaves nothing behind', async () => {
  await openTrip();
  await draft(notes, 'Vi');
  const saving = saveWriting(notes, { base: '', text: 'Visa' });
  keepDraft({ ...notes, title: 'Rome', base: '', text: 'Visa' });
  flushDrafts();
  await saving;
  expect(await afterRestart()).toEqual([]);
});

test('a save that fails keeps its draft', async () => {
  await openTrip();
  await draft(notes, 'Visa');
  await expect(write(notes, 'x'.repeat(10_001))).rejects.toThrow('The notes would be too long');
  await expect(write(plan(2), 'x'.repeat(10_001))).rejects.toThrow('The plan for Mar 2, 2027 would be too long');
  expect(await afterRestart()).toEqual(['note Visa']);
});

test('a paste takes up its own draft, and sorting the notes does not', async () => {
  await openTrip();
  keepDraft({ kind: 'paste', tripId, title: 'Rome', base: '', text: 'Day 1' });
  await addPlan(tripId, { days: [], notes: '' }, { part: 'plan', fromNotes: '' });
  expect(await afterRestart()).toEqual(['paste Day 1']);
  await addPlan(tripId, { days: [], notes: 'Pack' }, { part: 'plan' });
  expect([await afterRestart(), await textOf(notes)]).toEqual([[], 'Pack']);
});

test("the Writer's Save and a resumed draft both keep text that was saved since", async () => {
  await openTrip({ notes: 'Visa' });
  const session = await openWriting(notes);
  phone.database.run("UPDATE trips SET notes = 'Newer' || char(10) || notes");
  await saveWriting(notes, { ...session, text: `${session.text}Mine` });
  expect(await textOf(notes)).toBe('Newer\nVisa\nMine');

  await draft(notes, 'Newer\nVisa\nMine\nDrafted');
  await edit({ notes: 'Newest\nNewer\nVisa\nMine' });
  await saveWriting(notes, await openWriting(notes));
  expect(await textOf(notes)).toBe('Newest\nNewer\nVisa\nMine\nDrafted');
});

test('a draft that rewords a box takes in a tick on the next line', async () => {
  await openTrip({ days: { 1: { plan: '- [ ] Hat\n- [ ] Map' } } });
  await draft(plan(1), '- [ ] Sun hat\n- [ ] Boots\n- [ ] Map');
  await tickLine(plan(1), 1);
  expect(await resumed(plan(1))).toBe('- [ ] Sun hat\n- [ ] Boots\n- [x] Map');
});

test('lines that were sorted into days do not return with a draft of the notes', async () => {
  const fromNotes = 'Visa\nDay 1: Land';
  await openTrip({ notes: fromNotes });
  await draft(notes, `${fromNotes}\nTickets`);
  await addPlan(tripId, { days: [{ date: day(1), text: 'Land' }], notes: 'Visa' }, { part: 'plan', fromNotes });
  expect(await resumed(notes)).toBe('Visa\nTickets');
});

test.each([
  [notes, 'Visa', 'Visa\n'],
  [notes, 'Visa\nHat\n', 'Visa\nHat\n'],
  [notes, '', ''],
  [notes, 'x'.repeat(10_000), 'x'.repeat(10_000)],
  [plan(1), 'Land', 'Land'],
])('notes open on a new line while there is room: case %#', async (target, saved, text) => {
  await openTrip({ notes: saved, days: { 1: { plan: saved } } });
  expect(await openWriting(target)).toMatchObject({ text, resumed: false });
});

test('a text of nothing but spaces is saved as none', async () => {
  await openTrip({ days: { 1: { plan: 'Land' } } });
  await write(plan(1), ' \n');
  expect(stored('SELECT * FROM trip_days')).toEqual([]);
});

test('a discarded draft comes back, unless a newer one has taken its place', async () => {
  await openTrip();
  const undo = await discardDraft(await draft(notes, 'First'));
  expect(await afterRestart()).toEqual([]);
  expect([await undo(), await afterRestart()]).toEqual([[], ['note First']]);
  const again = await discardDraft(notes);
  expect(await (await discardDraft(notes))()).toEqual([]);
  await draft(notes, 'Second');
  expect([await again(), await afterRestart()]).toEqual([['A newer draft'], ['note Second']]);
});

test("a trip's drafts go and return with it", async () => {
  await openTrip();
  await draft(plan(1), 'Mine');
  keepDraft({ kind: 'note', tripId: 'other', title: 'Other', base: '', text: 'Stays' });
  const undo = await deleteTrip(tripId);
  expect(await afterRestart()).toEqual(['note Stays']);
  await undo();
  expect(await afterRestart()).toEqual(['note Stays', `plan ${day(1)} Mine`]);
  await expect(undo()).rejects.toThrow('no longer in Recently deleted');
});

test('a draft that is dropped goes, whether or not it had been stored', async () => {
  await openTrip();
  await draft(notes, 'Stored');
  flushDrafts();
  await draft(plan(1), 'Just typed');
  [notes, plan(1), plan(2)].forEach(dropDraft);
  expect([findDraft(plan(1)), await afterRestart()]).toEqual([undefined, []]);
});

const fillDisk = () =>
  (phone.onSql = (source) => /INTO drafts/.test(source) && Promise.reject(new Error('disk is full')));

test('a draft that cannot be stored is still offered, and the user is told', async () => {
  await openTrip();
  fillDisk();
  await draft(notes, 'Visa');
  flushDrafts();
  await settled();
  expect([drafts(), useFailure.getState().failure.what]).toMatchObject([
    [{ text: 'Visa' }],
    'Your draft could not be kept',
  ]);
});

test('the text of an unreadable draft is offered once, and its row stays until that is stored', async () => {
  await openTrip();
  phone.database.run(`INSERT INTO drafts VALUES ('form', 'trip', '', '{"form":{"notes":"Dear diary"}}')`);
  const recovered = [{ kind: 'note', title: 'Recovered draft', base: '', text: 'Dear diary' }];
  fillDisk();
  await openJournal();
  expect([drafts(), useFailure.getState().failure.what]).toMatchObject([
    recovered,
    'A recovered draft could not be stored',
  ]);
  phone.onSql = null;
  await openJournal();
  await afterRestart();
  expect(drafts()).toMatchObject(recovered);
});

test.each([
  ['the notes', notes, undefined, notes],
  ['a plan', plan(1), undefined, plan(1)],
  ['a plan that is swapped', plan(1), day(2), plan(2)],
])('a key that arrives while %s is saved is saved too, and one Undo takes back both', async (_, target, to, landed) => {
  await openTrip({ days: { 2: { plan: 'Walk' } } });
  const before = await theTrip();
  const undo = await saveWriting(target, { base: '', text: 'Nar', to }, () => 'Nara');
  expect([await textOf(landed), await undo(), await theTrip()]).toEqual(['Nara', [], before]);
});

test('moving the start of a trip that has written days asks what becomes of them', async () => {
  await openTrip({ days: { 2: { plan: 'Walk' } } });
  await expect(edit({ startDate: day(0) })).rejects.toMatchObject({ shift: -1 });
});
