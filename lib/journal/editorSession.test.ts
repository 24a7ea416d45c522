import { refreshClock, useClock } from '@/lib/device/clock';
import { flushDrafts } from '@/lib/journal/drafts';
import { adoptText, keepSession, openSession } from '@/lib/journal/editorSession';
import { openJournal } from '@/lib/journal/openJournal';
import { TripGone } from '@/lib/journal/requireTrip';
import { saveTrip, TooLongTogether } from '@/lib/journal/saveTrip';
import { journalDatabase } from '@/lib/journal/store';
import { formRules } from '@/lib/rules/trips/form';
import { day, draft, drafts, edit, notes, openTrip, postpone, theTrip, tripId } from '@/test/journal';
import { phone } from '@/test/phone';
import { allTrips, aPlace, linksTo, loadTrip, replaceWith } from '@/test/trips';

beforeEach(refreshClock);

/** Leaves a draft of the trip with some fields typed in, and restarts. */
async function leaveDraft(typed) {
  const session = await openSession({ id: tripId });
  keepSession({ ...session, form: { ...session.form, ...typed } });
  flushDrafts();
  await journalDatabase().read(async () => {});
  await openJournal();
}

function save({ tripId: id, base, form }, typed) {
  const fields = formRules('en-US', '2027-01-06').parse({ ...form, ...typed });
  return saveTrip({ id, base, fields, plansFrom: form.plansFrom, draft: { kind: 'form', tripId: id } });
}

const continueAndSave = async () => save(await openSession({ id: tripId }));

test('the Editor opens on today, on a given day, or on a trip that is there', async () => {
  await openTrip();
  const { today } = useClock.getState();
  const starts = await Promise.all([{}, { start: 'soon' }, { start: day(9) }, { id: tripId }].map(openSession));
  expect(starts.map(({ form, base, resumed }) => [form.startDate, base?.title, resumed])).toEqual([
    [today, undefined, false],
    [today, undefined, false],
    [day(9), undefined, false],
    [day(1), 'Rome', false],
  ]);
  await expect(openSession({ id: 'gone' })).rejects.toBeInstanceOf(TripGone);
});

test('a draft takes in what was saved since, and saving it asks nothing', async () => {
  await openTrip({ companions: ['Ana', 'Tom'], notes: '- [ ] Hat\n- [ ] Map' });
  await leaveDraft({ companions: ['Ana'], notes: '- [ ] Sun hat\n- [ ] Map' });
  await edit({ companions: ['Ana', 'Tom', 'Zoë'], notes: '- [ ] Hat\n- [x] Map', rating: 4 });
  const both = { companions: ['Ana', 'Zoë'], notes: '- [ ] Sun hat\n- [x] Map', rating: 4 };
  expect(await openSession({ id: tripId })).toMatchObject({ form: both, resumed: true });
  await continueAndSave();
  expect([await theTrip(), drafts()]).toMatchObject([both, []]);
});

test.each([
  ['while the Editor is open', (session, photos) => save(session, { photos })],
  ['while its draft waits', continueAndSave],
])('photos that are found again %s keep their places, and a removed one stays out', async (_, finish) => {
  const shot = (assetId, sortIndex) => ({
    assetId,
    sortIndex,
    takenAt: sortIndex * 5000,
    width: 4,
    height: 3,
    name: `${sortIndex}.jpg`,
  });
  await openTrip({ photos: ['a', 'b', 'c'].map(shot) });
  const [session, photos] = [await openSession({ id: tripId }), ['a', 'c', 'new']];
  await leaveDraft({ photos });
  phone.database.run('UPDATE photo_links SET asset_id = upper(asset_id)');
  await finish(session, photos);
  expect((await theTrip()).photos).toEqual([
    shot('A', 0),
    { ...shot('C', 2), sortIndex: 1 },
    { assetId: 'new', sortIndex: 2 },
  ]);
});

test('a title that changed on both sides is asked about', async () => {
  await openTrip();
  await leaveDraft({ title: 'Mine' });
  await edit({ title: 'Theirs' });
  await expect(continueAndSave()).rejects.toMatchObject({ names: ['title'], saved: { title: 'Theirs' } });
});

test('texts that are too long together are not saved', async () => {
  await openTrip();
  const session = await openSession({ id: tripId });
  await edit({ description: 't'.repeat(1500) });
  await expect(save(session, { description: 'm'.repeat(1500) })).rejects.toBeInstanceOf(TooLongTogether);
});

test('a range that was left in the start field keeps its length', async () => {
  await openTrip();
  await leaveDraft({ startDate: 'Mar 3-9', endDate: 'Mar 9, 2027' });
  expect((await openSession({ id: tripId })).form.followNights).toBe(6);
});

const FORMAT_3 = { idea: true, rough: true, spent: 1234.5, currency: 'EUR', endDate: day(31) };

test('what no field shows survives a draft in another region, and a save', async () => {
  await openTrip(FORMAT_3);
  await leaveDraft({ title: 'Roma' });
  await continueAndSave();
  expect(await theTrip()).toMatchObject({ ...FORMAT_3, title: 'Roma' });

  await leaveDraft({ title: 'Rom' });
  await replaceWith([]);
  phone.locale = 'de-DE';
  refreshClock();
  expect(formRules('de-DE', day(1)).parse((await openSession({ id: tripId })).form)).toMatchObject(FORMAT_3);
});

test('a rough trip that is given exact dates is exact', async () => {
  await openTrip(FORMAT_3);
  await edit({ endDate: day(30) });
  expect((await theTrip()).rough).toBe(false);
});

test('the draft of a trip that has gone still opens, and its save says so', async () => {
  await openTrip();
  await leaveDraft({ title: 'Roma' });
  await replaceWith([]);
  await expect(continueAndSave()).rejects.toBeInstanceOf(TripGone);
});

test('a text whose trip has gone becomes the draft of a new one', async () => {
  await openTrip();
  const id = await adoptText(await draft(notes, 'Half a thought'));
  await openJournal();
  expect([drafts().length, await openSession({ id })]).toMatchObject([
    1,
    { base: null, resumed: true, form: { title: 'Rome', notes: 'Half a thought', startDate: '' } },
  ]);
});

async function planAgain() {
  const { daysOutside } = await save(await openSession({ again: tripId }), {
    startDate: '2028-01-01',
    endDate: '2028-01-05',
  });
  const trip = (await allTrips())[1];
  return { trip, daysOutside, plans: trip.days.map(({ date, plan }) => `${date} ${plan}`) };
}

test('"Plan again" takes plans and stops by day number, and nothing of what happened', async () => {
  const stops = [{ place: aPlace('Inn'), overnight: true }];
  await openTrip({
    ...FORMAT_3,
    photos: linksTo(['a']),
    days: { 2: { plan: '[x] Go', diary: 'Wet', stops }, 3: { diary: 'Dry' }, 9: { plan: 'Late' } },
  });
  expect(await planAgain()).toMatchObject({
    trip: { idea: false, rough: false, spent: null, photos: [], days: [{ diary: '', stops }, {}] },
    plans: ['2028-01-02 [ ] Go', '2028-01-09 Late'],
    daysOutside: 1,
  });
});

test.each([31, 2, -31])(
  'plans that kept their dates when the trip moved by %i days lie within the new trip',
  async (by) => {
    await openTrip({ days: { 1: { plan: 'Land' }, 5: { plan: 'Home' } } });
    await postpone(by, false);
    expect((await planAgain()).plans).toEqual(['2028-01-01 Land', '2028-01-05 Home']);
  },
);

test('a save counts the written days that it leaves outside the trip, once', async () => {
  await openTrip({ days: { 1: { plan: 'Land' }, 4: { diary: 'Rain' }, 5: { plan: 'Home' } } });
  const counts = [];
  for (const changed of [{ endDate: day(3) }, { title: 'Roma' }, { endDate: day(4) }])
    counts.push((await edit(changed)).daysOutside);
  expect(counts).toEqual([2, 0, 0]);
});

test('days cannot be moved out of the years that can be written', async () => {
  await openTrip({ days: { 9: { plan: 'Late' } } });
  await expect(edit({ startDate: '9999-12-30', endDate: '9999-12-31' }, { moveDays: true })).rejects.toThrow(
    'years 1000 to 9999',
  );
  expect((await loadTrip(tripId)).startDate).toBe(day(1));
});
