import * as fc from 'fast-check';
import { flushDrafts } from '@/lib/journal/drafts';
import { loadDayChoices, resizeTrip } from '@/lib/journal/resizeTrip';
import { saveTrip } from '@/lib/journal/saveTrip';
import { addStop, changeStop, removeStop, reorderStop, sendStop } from '@/lib/journal/stops';
import { useJournal } from '@/lib/journal/store';
import { day, diary, draft, drafts, edit, openTrip, plan, postpone, theTrip, tripId, write } from '@/test/journal';
import { allTrips, aPlace, aTrip } from '@/test/trips';

/** A name in capitals is an overnight stop. */
const stop = (name) => ({ place: aPlace(name), overnight: name === name.toUpperCase() });
const stops = (...names) => ({ stops: names.map(stop) });
const shown = (number, index, name) => ({ tripId, date: day(number), index, stop: stop(name) });
const byDay = async (describe) =>
  Object.fromEntries((await theTrip()).days.map((one) => [Number(one.date.slice(8)), describe(one)]));
const named = ({ place, overnight }) => place.label + (overnight ? '*' : '');
const route = () => byDay((one) => one.stops.map(named).join(' '));
const plans = () => byDay((one) => one.plan);
const insertAfter = (number) => resizeTrip(tripId, day(number), 'insert');
const remove = (number) => resizeTrip(tripId, day(number), 'remove');

describe('a stop', () => {
  test("comes last in its day, and a new bed takes over from the day's old one", async () => {
    await openTrip({ days: { 2: { plan: 'Drive', ...stops('INN', 'Lake') } } });
    await addStop(tripId, day(2), stop('Cave'));
    expect(await route()).toEqual({ 2: 'INN* Lake Cave' });
    await addStop(tripId, day(2), stop('HUT'));
    expect([await route(), await plans()]).toEqual([{ 2: 'INN Lake Cave HUT*' }, { 2: 'Drive' }]);
    expect(useJournal.getState().trips[0].stops).toHaveLength(4);
  });

  test('is reworded, made a bed, reordered and removed, and an empty day goes with it', async () => {
    await openTrip({ days: { 1: stops('Lake', 'Cave', 'INN'), 2: stops('Pass') } });
    await changeStop(shown(1, 0, 'Lake'), { place: aPlace('  Tarn ') });
    await changeStop(shown(1, 1, 'Cave'), { overnight: true });
    await reorderStop(shown(1, 0, 'Tarn'), 2);
    await removeStop(shown(2, 0, 'Pass'));
    expect(await route()).toEqual({ 1: 'Cave* INN Tarn' });
  });

  test("that is sent to another day leaves that day's bed alone, and goes back whole or not at all", async () => {
    await openTrip({ days: { 1: stops('INN'), 2: stops('HUT'), 3: stops('TENT') } });
    await sendStop(shown(3, 0, 'TENT'), day(4));
    const undo = await sendStop(shown(1, 0, 'INN'), day(2));
    await addStop(tripId, day(2), stop('Cave'));
    await expect(undo()).rejects.toThrow('Edited since');
    expect(await route()).toEqual({ 2: 'HUT* INN Cave', 4: 'TENT*' });
  });

  test('is not changed through a sheet that shows an older day, so a second tap removes no other', async () => {
    await openTrip({ days: { 1: stops('Lake', 'Cave') } });
    await removeStop(shown(1, 0, 'Lake'));
    await expect(removeStop(shown(1, 0, 'Lake'))).rejects.toThrow('This stop has changed meanwhile');
    expect(await route()).toEqual({ 1: 'Cave' });
  });

  test('is refused without a name, and as the 21st of a day', async () => {
    await openTrip({ days: { 1: stops(...Array(19).fill('Lake')) } });
    await addStop(tripId, day(1), stop('Pass'));
    await expect(addStop(tripId, day(2), { place: aPlace(' '), overnight: false })).rejects.toThrow('Enter an address');
    await expect(addStop(tripId, day(1), stop('Cave'))).rejects.toThrow(/at most 20 stops/i);
    expect((await theTrip()).days.map((one) => one.stops.length)).toEqual([20]);
  });

  test('moves with Move days, goes with a swapped plan, and is copied by Plan again', async () => {
    await openTrip({ days: { 1: { plan: 'Land', diary: 'Tired', ...stops('INN') }, 2: stops('Cave') } });
    await postpone(2);
    await write(plan(3), 'Land', 4);
    expect(await route()).toEqual({ 3: 'Cave', 4: 'INN*' });
    const again = aTrip({ startDate: '2030-01-01', endDate: '2030-01-05' });
    await saveTrip({ id: again.id, fields: again, base: null, plansFrom: tripId });
    expect((await allTrips()).find(({ id }) => id === again.id).days).toEqual([
      { date: '2030-01-01', plan: '', diary: '', ...stops('Cave') },
      { date: '2030-01-02', plan: 'Land', diary: '', ...stops('INN') },
    ]);
  });
});

describe('a day', () => {
  const WEEK = {
    1: { plan: 'Land', ...stops('INN') },
    2: { plan: 'Walk', ...stops('Cave', 'HUT') },
    3: { plan: 'Swim' },
    5: stops('Airport'),
  };

  test('that is inserted moves the later ones, their drafts and the end', async () => {
    await openTrip({ days: WEEK });
    await draft(plan(1), 'Land early');
    await draft(plan(3), 'Swim far');
    await insertAfter(1);
    expect([await route(), await plans(), (await theTrip()).endDate]).toEqual([
      { 1: 'INN*', 3: 'Cave HUT*', 4: '', 6: 'Airport' },
      { 1: 'Land', 3: 'Walk', 4: 'Swim', 6: '' },
      day(6),
    ]);
    expect(Object.fromEntries(drafts().map(({ date, text }) => [text, date]))).toEqual({
      'Land early': day(1),
      'Swim far': day(4),
    });
  });

  test.each([
    [2, { 1: 'INN* Cave HUT', 2: '', 4: 'Airport' }, { 1: 'Land\n\nWalk', 2: 'Swim', 4: '' }],
    [1, { 1: 'INN Cave HUT*', 2: '', 4: 'Airport' }, { 1: 'Land\n\nWalk', 2: 'Swim', 4: '' }],
    [5, { 1: 'INN*', 2: 'Cave HUT*', 3: '', 4: 'Airport' }, { 1: 'Land', 2: 'Walk', 3: 'Swim', 4: '' }],
  ])('that is removed, number %i, joins the day beside it, whose bed stays', async (number, ...expected) => {
    await openTrip({ days: WEEK });
    await remove(number);
    expect([await route(), await plans(), (await theTrip()).endDate]).toEqual([...expected, day(4)]);
  });

  test.each([
    [1, 2],
    [2, 1],
  ])('that is removed joins the drafts of days %i and %i in order, and Undo parts them again', async (...begun) => {
    await openTrip({ days: WEEK });
    const before = [];
    for (const number of begun) before.push(await draft(plan(number), number === 1 ? 'Land early' : 'Walk far'));
    const undo = await remove(2);
    expect(drafts()).toMatchObject([{ date: day(1), text: expect.stringMatching(/Land early\s+Walk far/) }]);
    await undo();
    expect(new Set(drafts())).toEqual(new Set(before));
  });

  test.each([
    ['plan', { plan: 'x'.repeat(6000) }, /at most 10,000 characters/],
    ['stops', stops(...Array(11).fill('Lake')), /at most 20 stops/i],
  ])('is not removed where its %s would pass a limit', async (_, full, cause) => {
    await openTrip({ days: { 1: full, 2: full } });
    const before = await theTrip();
    await expect(remove(2)).rejects.toThrow(cause);
    expect(await theTrip()).toEqual(before);
  });

  const photoOn = (number) => ({ photos: [{ assetId: 'p', sortIndex: 0, date: day(number) }] });
  test.each([
    ['nothing lived', {}, 'IR IR IR IR IR'],
    ['a diary', { days: { 3: { diary: 'Rain' } } }, '-- -- I- IR IR'],
    ['a photo', photoOn(2), '-- I- IR IR IR'],
    ['a photo from after the trip', photoOn(9), 'IR IR IR IR IR'],
    ['one day', { endDate: day(1) }, 'I- -- -- -- --'],
  ])('can be inserted or removed only where no diary or photo would change days: %s', async (_, fields, offered) => {
    await openTrip(fields);
    const choices = await Promise.all([1, 2, 3, 4, 5].map((number) => loadDayChoices(tripId, day(number))));
    expect(choices.map(({ insert, remove }) => (insert ? 'I' : '-') + (remove ? 'R' : '-')).join(' ')).toBe(offered);
  });

  test('with a diary, saved or only begun, is not removed through a menu that was opened before', async () => {
    await openTrip();
    await write(diary(1), 'Rain');
    await draft(diary(3), 'Begun');
    for (const number of [1, 3]) await expect(remove(number)).rejects.toThrow('no longer allows this');
  });

  test.each([
    ['insert', 3, { 1: 'Land', 2: 'Days 2-5: Coast', 6: 'Days 6-7: Hills' }],
    ['remove', 4, { 1: 'Land', 2: 'Days 2-3: Coast', 4: 'Days 4-5: Hills' }],
    ['remove', 2, { 1: 'Land\n\nDays 2-3: Coast', 4: 'Days 4-5: Hills' }],
  ])('keeps pasted spans right, with Undo: %s at day %i', async (how, number, expected) => {
    const days = { 1: { plan: 'Land' }, 2: { plan: 'Days 2-4: Coast' }, 5: { plan: 'Days 5-6: Hills' } };
    await openTrip({ endDate: day(6), days });
    const before = await theTrip();
    const undo = await resizeTrip(tripId, day(number), how);
    expect(await plans()).toEqual(expected);
    expect([await undo(), await theTrip()]).toEqual([[], before]);
  });

  test('names the bed that would give way if it were removed', async () => {
    await openTrip({ days: { ...WEEK, 4: stops('TENT') } });
    const choices = await Promise.all([1, 2, 3, 4].map((number) => loadDayChoices(tripId, day(number))));
    expect(choices.map(({ lostBed }) => lostBed?.label)).toEqual(['INN', 'HUT', undefined, undefined]);
  });

  test.each([
    ['begun', 5, ['1 Land early', '3 Swim far', '4 Since']],
    ['changed', 4, ['1 Land early', '3 Since']],
  ])('that is inserted and undone keeps a draft that was %s in between', async (_, number, expected) => {
    await openTrip({ days: WEEK });
    await draft(plan(1), 'Land early');
    await draft(plan(3), 'Swim far');
    const undo = await insertAfter(1);
    await draft(plan(number), 'Since');
    await undo();
    expect(
      drafts()
        .map(({ date, text }) => `${date.slice(9)} ${text}`)
        .sort(),
    ).toEqual(expected);
  });

  test('that was inserted and then written in is not undone', async () => {
    await openTrip({ days: { 5: { plan: 'Home' } } });
    const undo = await insertAfter(1);
    await write(plan(2), 'New');
    await expect(undo()).rejects.toThrow('Edited since: Days');
  });

  test("that is inserted moves the stops in the trip's row", async () => {
    await openTrip({ days: { 1: { plan: 'Land' }, 2: stops('INN') } });
    await write(plan(2), '', 4);
    await insertAfter(1);
    expect(useJournal.getState().trips[0].stops).toMatchObject([{ date: day(5) }]);
  });

  test('that was inserted stays, once the dates have been edited since', async () => {
    await openTrip({ days: WEEK });
    const undo = await insertAfter(1);
    await edit({ endDate: day(9) });
    const before = await theTrip();
    await expect(undo()).rejects.toThrow('Edited since');
    expect(await theTrip()).toEqual(before);
  });

  test('that is inserted and then removed changes nothing', async () => {
    const anyDay = fc.record({
      plan: fc.constantFrom('', 'Walk', 'Swim\n', 'Days 2-4: Coast', 'Days 3 & 4'),
      stops: fc.shuffledSubarray(['Lake', 'Cave', 'INN'].map(stop)),
    });
    const anyDays = fc.dictionary(
      fc.integer({ min: 0, max: 7 }).map(String),
      anyDay.filter((one) => one.plan || one.stops[0]),
    );
    const everything = async () => [
      { ...(await theTrip()), updatedAt: 0 },
      drafts().map((one) => [one.date, one.text]),
    ];
    await fc.assert(
      fc.asyncProperty(
        anyDays,
        fc.integer({ min: 1, max: 5 }),
        fc.integer({ min: 1, max: 5 }),
        async (days, at, on) => {
          await openTrip({ days });
          await draft(plan(on), 'Begun');
          flushDrafts();
          const before = await everything();
          await insertAfter(at);
          expect((await theTrip()).endDate).toBe(day(6));
          await remove(at + 1);
          expect(await everything()).toEqual(before);
        },
      ),
      { numRuns: 60 },
    );
  });
});
