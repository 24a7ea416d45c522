import * as fc from 'fast-check';
import { openJournal } from '@/lib/journal/openJournal';
import { deleteTrip } from '@/lib/journal/recentlyDeleted';
import { saveTrip } from '@/lib/journal/saveTrip';
import { useJournal } from '@/lib/journal/store';
import { tickLine } from '@/lib/journal/writing';
import { latestFirst, summarize } from '@/lib/rules/trips/summary';
import { rows } from '@/test/fakes/sqlite';
import { phone, uninstall } from '@/test/phone';
import { aPlace, aTrip, linksTo, loadTrip, someTrips, storeTrips } from '@/test/trips';

const id = fc.constantFrom('a', 'b', 'c', 'd');
const fields = fc.record({
  title: fc.string({ minLength: 1, unit: 'grapheme' }).filter((title) => !title.includes('\0')),
  startDate: fc.constantFrom('2020-01-01', '2026-12-31'),
  endDate: fc.constantFrom('2026-12-31', '2090-01-01'),
  notes: fc.constantFrom('', '- [ ] one\n- [x] two'),
  place: fc.constantFrom(null, aPlace('Here'), aPlace('There', { lat: 1.5, lon: -2 })),
  photos: fc.shuffledSubarray(['p', 'q', 'r']).map(linksTo),
});
const step = fc.oneof(
  { weight: 3, arbitrary: fc.record({ kind: fc.constant('save'), id, fields }) },
  { weight: 4, arbitrary: fc.record({ kind: fc.constantFrom('tick', 'delete', 'undo', 'restart'), id }) },
);

const content = ({ createdAt, updatedAt, days, ...trip }) => trip;
const count = (table) => rows(phone.database, `SELECT count(*) AS count FROM ${table}`)[0].count;

test('any saves, edits, ticks, deletes, undos and restarts leave what a plain map would hold, and no orphans', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 5, maxLength: 30 }), async (steps) => {
      uninstall();
      await openJournal();
      const model = new Map();
      let deleted = null;
      for (const { kind, id, fields } of steps) {
        const known = model.get(id);
        if (kind === 'save') {
          model.set(id, aTrip({ ...fields, id }));
          await saveTrip({ id, fields: model.get(id), base: await loadTrip(id) });
        } else if (kind === 'tick' && known?.notes) {
          await tickLine({ tripId: id, kind: 'note' }, 0);
          model.set(id, { ...known, notes: `- [${known.notes[3] === 'x' ? ' ' : 'x'}${known.notes.slice(4)}` });
        } else if (kind === 'delete' && known) {
          deleted = { trip: known, undo: await deleteTrip(id) };
          model.delete(id);
        } else if (kind === 'undo' && deleted && !model.has(deleted.trip.id)) {
          await deleted.undo();
          model.set(deleted.trip.id, deleted.trip);
          deleted = null;
        } else if (kind === 'restart') {
          deleted = null;
          await openJournal();
        }
        expect(useJournal.getState().trips).toEqual([...model.values()].map(summarize).sort(latestFirst));
      }
      const trips = [...model.values()];
      for (const trip of trips) expect(content(await loadTrip(trip.id))).toEqual(content(trip));
      expect(['trips', 'trip_summaries', 'trip_words', 'places', 'photo_links'].map(count)).toEqual([
        ...Array(3).fill(trips.length),
        trips.filter((trip) => trip.place).length,
        trips.flatMap((trip) => trip.photos).length,
      ]);
    }),
  );
});

test('a save changes as many rows in a long journal as in a short one', async () => {
  const changedBySave = async (trips) => {
    await storeTrips(trips);
    await openJournal();
    const before = rows(phone.database, 'SELECT total_changes() AS rows')[0].rows;
    await saveTrip({ id: trips[0].id, fields: { ...trips[0], title: 'Renamed' }, base: trips[0] });
    return rows(phone.database, 'SELECT total_changes() AS rows')[0].rows - before;
  };
  expect(await changedBySave(someTrips(500))).toBe(await changedBySave(someTrips(2)));
});

test('changes made while a long journal is still loading are neither lost nor doubled', async () => {
  const trips = someTrips(2500);
  await storeTrips(trips);
  await openJournal();
  expect(useJournal.getState().loaded).toBe('top');
  const all = new Promise((resolve) => useJournal.subscribe(({ loaded }) => loaded === 'all' && resolve()));
  await Promise.all([
    deleteTrip(trips[2499].id),
    saveTrip({ id: 'old', fields: aTrip({ startDate: '1999-01-01' }) }),
    all,
  ]);
  expect(useJournal.getState().trips.map((trip) => trip.id)).toEqual([
    ...trips
      .slice(0, -1)
      .map((trip) => trip.id)
      .reverse(),
    'old',
  ]);
});

test('quick ticks on different boxes all land', async () => {
  const trip = aTrip({ notes: '- [ ] a\n- [ ] b\n- [ ] c' });
  await storeTrips([trip]);
  await openJournal();
  await Promise.all([0, 1, 2].map((line) => tickLine({ tripId: trip.id, kind: 'note' }, line)));
  expect((await loadTrip(trip.id)).notes).toBe('- [x] a\n- [x] b\n- [x] c');
});
