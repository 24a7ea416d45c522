import * as fc from 'fast-check';
import { addPlan } from '@/lib/journal/addPlan';
import { openJournal } from '@/lib/journal/openJournal';
import { deleteTrip } from '@/lib/journal/recentlyDeleted';
import { saveTrip } from '@/lib/journal/saveTrip';
import { openWriting, saveWriting, tickLine } from '@/lib/journal/writing';
import { shiftDays } from '@/lib/rules/dates/day';
import { rows } from '@/test/fakes/sqlite';
import { phone } from '@/test/phone';
import { allTrips, aTrip, loadTrip, storeTrips } from '@/test/trips';

const tripId = 'trip';
const on = (offset) => shiftDays('2027-03-10', offset);
const writtenDays = (count) =>
  Array.from({ length: count }, (_, index) => ({ date: on(index), plan: '- [ ] Go', diary: '' }));

async function open(days = []) {
  await storeTrips([aTrip({ id: tripId, startDate: on(0), endDate: '2030-01-01', days })]);
  await openJournal();
}

const step = fc.record({
  act: fc.constantFrom(
    'write',
    'write',
    'change day',
    'move',
    'keep dates',
    'paste',
    'paste and undo',
    'delete and undo',
    'restart',
  ),
  kind: fc.constantFrom('plan', 'diary'),
  at: fc.nat(4),
  other: fc.integer({ min: -2, max: 4 }),
  text: fc.constantFrom('', 'a', 'b\nc'),
});

test('any writing, swaps, moves and pastes leave the days that a plain map would hold', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 8, maxLength: 20 }), async (steps) => {
      await open();
      let model = { plan: {}, diary: {} };
      const after = (...texts) => texts.filter(Boolean).join('\n\n');
      for (const { act, kind, at, other, text } of steps) {
        const target = { tripId, kind, date: on(at) };
        const texts = model[kind];
        if (act === 'write' || act === 'change day') {
          const to = act === 'write' ? at : other;
          await saveWriting(target, { ...(await openWriting(target)), text, to: on(to) });
          const there = to === at ? '' : texts[to];
          Object.assign(
            texts,
            { [at]: kind === 'plan' ? there : '' },
            { [to]: kind === 'plan' ? text : after(there, text) },
          );
        } else if (act === 'move' || act === 'keep dates') {
          const base = await loadTrip(tripId);
          await saveTrip({
            id: tripId,
            base,
            fields: { ...base, startDate: shiftDays(base.startDate, other) },
            moveDays: act === 'move',
          });
          const moved = (part) =>
            Object.fromEntries(Object.entries(part).map(([day, held]) => [Number(day) + other, held]));
          if (act === 'move') model = { plan: moved(model.plan), diary: moved(model.diary) };
        } else if (act.startsWith('paste')) {
          const undo = await addPlan(
            tripId,
            { days: [{ date: on(at), text: 'p' }], notes: '' },
            { part: kind, replace: other > 2 },
          );
          if (act === 'paste') texts[at] = after(other > 2 ? '' : texts[at], 'p');
          else await undo();
        } else if (act === 'restart') await openJournal();
        else await (await deleteTrip(tripId))();

        const days = [...new Set([...Object.keys(model.plan), ...Object.keys(model.diary)])]
          .sort((a, b) => a - b)
          .map((day) => ({ date: on(Number(day)), plan: model.plan[day] ?? '', diary: model.diary[day] ?? '' }))
          .filter(({ plan, diary }) => plan || diary);
        expect((await allTrips())[0].days).toMatchObject(days);
        expect(rows(phone.database, "SELECT date FROM trip_words WHERE date > '' ORDER BY date")).toEqual(
          days.map(({ date }) => ({ date })),
        );
      }
    }),
    { numRuns: 60 },
  );
});

test('a tick changes as many rows in a long diary as in a short one', async () => {
  const changedByTick = async (count) => {
    await open(writtenDays(count));
    const changes = () => rows(phone.database, 'SELECT total_changes() AS rows')[0].rows;
    const before = changes();
    await tickLine({ tripId, kind: 'plan', date: on(1) }, 0);
    return changes() - before;
  };
  expect(await changedByTick(365)).toBe(await changedByTick(2));
});

test('the 2,001st written day is refused', async () => {
  await open(writtenDays(1999));
  await saveWriting({ tripId, kind: 'diary', date: on(-2) }, { base: '', text: 'The last' });
  await expect(saveWriting({ tripId, kind: 'diary', date: on(-1) }, { base: '', text: 'More' })).rejects.toThrow(
    'at most 2,000 written days',
  );
  expect(rows(phone.database, 'SELECT date FROM trip_days')).toHaveLength(2000);
});
