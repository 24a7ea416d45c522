import * as fc from 'fast-check';
import { shiftDays } from '@/lib/rules/dates/day';
import { applyFilter } from '@/lib/rules/search/filter';
import { groupTrips } from '@/lib/rules/search/sections';
import { totalsOf } from '@/lib/rules/search/totals';
import { latestFirst, summarize } from '@/lib/rules/trips/summary';
import { aTrip } from '@/test/trips';

test("totals equal a count made night by night, and a year's label agrees with its filter", () => {
  const stay = fc.record({ from: fc.nat(1100), nights: fc.oneof(fc.nat(12), fc.nat(800)), cents: fc.nat(99_999) });
  fc.assert(
    fc.property(fc.array(stay), fc.constantFrom(undefined, 2024, 2025, 2026), (stays, year) => {
      const on = (offset) => shiftDays('2023-12-25', offset);
      const journal = stays
        .map(({ from, nights, cents }) =>
          summarize(aTrip({ startDate: on(from), endDate: on(from + nights), budget: cents / 100, currency: 'EUR' })),
        )
        .sort(latestFirst);
      const counts = (day) => !year || day.startsWith(year);
      const slept = new Set(
        stays.flatMap(({ from, nights }) => Array.from({ length: nights }, (_, night) => from + night)),
      );
      const cents = stays.filter(({ from }) => counts(on(from))).reduce((sum, one) => sum + one.cents, 0);
      const { nights, budgets } = totalsOf(applyFilter(journal, { year }), year);
      expect([nights, budgets[0]?.[1] ?? 0]).toEqual([[...slept].map(on).filter(counts).length, cents / 100]);
      const label = groupTrips(journal, '2026-06-01', [{ words: [] }]).groups.find(
        (group) => year && group.year?.number === year,
      );
      expect(label?.year.nights ?? nights).toBe(nights);
    }),
  );
});
