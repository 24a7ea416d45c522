import * as fc from 'fast-check';
import { parseBackup } from '@/lib/backup/parseBackup';
import { takeSnapshot } from '@/lib/backup/snapshot';
import { openJournal } from '@/lib/journal/openJournal';
import { saveTrip } from '@/lib/journal/saveTrip';
import { journalDatabase } from '@/lib/journal/store';
import { blankForm, formRules } from '@/lib/rules/trips/form';
import { uninstall } from '@/test/phone';
import { allTrips, backupText, openWith, replaceWith } from '@/test/trips';

const awkward = fc.constantFrom('\0', '\ud83c', ' ', '\r\n', '"', '\\', '\ufeff', '\u2028', 'null', '{}');
const text = fc.string({
  unit: fc.oneof(awkward, fc.string({ unit: 'binary', minLength: 1, maxLength: 2 })),
  minLength: 1,
  maxLength: 6,
});
const day = fc.constantFrom('1000-01-01', '2024-02-29', '2027-01-06');
const moment = fc.constantFrom(
  '2020-01-01 10:00:00',
  '0001-01-01T00:00:00+14:00',
  `2020-01-01T00:00:00.${'9'.repeat(500)}Z`,
);
const degrees = fc.double({ min: -90, max: 90, noNaN: true }).map((value) => value + 0);
const place = fc.option(fc.record({ label: text, city: fc.option(text), lat: degrees, lon: degrees }));
const few = (item) => fc.array(item, { maxLength: 3 });
const shared = {
  title: text,
  description: text,
  notes: text,
  startDate: day,
  rating: fc.nat(5),
  companions: few(text),
  place,
};

async function afterBackupAndRestore() {
  const { parts } = await takeSnapshot(journalDatabase());
  await openWith([]);
  await replaceWith(await parseBackup(parts.join('')));
  return allTrips();
}

afterEach(() => jest.restoreAllMocks());

test('any trip that the Editor gets in, at any time on the clock, survives backup and restore', async () => {
  const form = fc.record({
    ...shared,
    budget: fc.constantFrom('', '0', '19.99', '999,999,999,999.99'),
    photos: few(text),
  });
  await fc.assert(
    fc.asyncProperty(form, fc.constantFrom(-9e13, 0, 18e11, Date.UTC(10000, 0, 2)), async (typed, now) => {
      const { data } = formRules('en-US', '2027-01-06').safeParse({
        ...blankForm('2027-01-06'),
        currency: 'EUR',
        ...typed,
      });
      fc.pre(data !== undefined);
      uninstall();
      await openJournal();
      jest.spyOn(Date, 'now').mockReturnValue(now);
      await saveTrip({ id: 'typed', fields: data, base: null });
      const saved = await allTrips();
      expect(saved).toMatchObject([data]);
      expect(await afterBackupAndRestore()).toEqual(saved);
    }),
  );
});

test('any trips that a file gets in survive backup and restore', async () => {
  const link = fc.record(
    {
      assetId: text,
      sortIndex: fc.maxSafeInteger(),
      takenAt: fc.maxSafeInteger(),
      width: fc.nat(),
      date: fc.option(day),
      name: fc.option(text),
    },
    { requiredKeys: ['assetId'] },
  );
  const stops = few(fc.record({ place: place.filter(Boolean), overnight: fc.constantFrom(true, false, null) }));
  const trip = fc.record({
    idea: fc.boolean(),
    rough: fc.boolean(),
    spent: fc.constantFrom(null, 0, 19.99),
    currency: fc.constant('EUR'),
    ...shared,
    id: fc.constantFrom('ab', 'AB', 'aB', '7'),
    endDate: fc.constantFrom('2027-01-06', '2090-12-31'),
    createdAt: moment,
    photos: few(link),
    days: fc.uniqueArray(fc.record({ date: day, plan: text, diary: fc.option(text), stops }), {
      selector: ({ date }) => date,
    }),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(trip, { minLength: 1, maxLength: 2 }), async (raw) => {
      const trips = await parseBackup(backupText(raw)).catch(() => null);
      fc.pre(trips !== null);
      await openWith(trips);
      expect(await afterBackupAndRestore()).toEqual(trips);
      expect(trips[0].createdAt.length).toBeLessThan(40);
    }),
  );
});
