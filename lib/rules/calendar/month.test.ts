import * as fc from 'fast-check';
import { firstOfMonth, layOutMonth } from '@/lib/rules/calendar/month';
import { shiftDays } from '@/lib/rules/dates/day';
import { latestFirst, summarize } from '@/lib/rules/trips/summary';
import { aTrip } from '@/test/trips';

const trip = fc.oneof(
  fc.tuple(fc.integer({ min: -15, max: 45 }), fc.constant(0)),
  fc.tuple(fc.integer({ min: -15, max: 45 }), fc.nat(12)),
  fc.tuple(fc.integer({ min: -420, max: 45 }), fc.integer({ min: 366, max: 800 })),
);

test('every trip is on each of its days, as a bar or within "+n", and no two bars collide', () => {
  fc.assert(
    fc.property(fc.nat(4000), fc.nat(6), fc.array(trip, { maxLength: 14 }), (offset, firstWeekday, spans) => {
      const month = firstOfMonth(shiftDays('2020-01-01', offset));
      const trips = spans.map(([from, nights]) =>
        summarize(aTrip({ startDate: shiftDays(month, from), endDate: shiftDays(month, from + nights) })),
      );
      const weeks = layOutMonth(trips.sort(latestFirst), month, firstWeekday);
      const days = weeks.flatMap((week) => week.cells.map((cell) => cell.day));
      expect(new Date(days[0]).getUTCDay()).toBe(firstWeekday);
      expect(days).toEqual(days.map((_, index) => shiftDays(days[0], index)));
      expect(days[0] <= month && shiftDays(days.at(-1), 1).slice(0, 7) > month.slice(0, 7)).toBe(true);

      for (const { cells, bars } of weeks) {
        cells.forEach(({ day, trips: listed, more }, column) => {
          const covering = trips.filter(({ startDate, endDate }) => startDate <= day && day <= endDate);
          const drawn = bars.filter(({ from, to }) => from <= column && column <= to);
          expect(new Set(listed)).toEqual(new Set(covering));
          expect([drawn.length, more]).toEqual([Math.min(3, covering.length), Math.max(0, covering.length - 3)]);
          expect(new Set(drawn.map((bar) => bar.lane)).size).toBe(drawn.length);
          expect(new Set(drawn.map((bar) => bar.trip)).size).toBe(drawn.length);
          expect(drawn.every((bar) => covering.includes(bar.trip) && bar.lane < 3)).toBe(true);
        });
      }
    }),
    { numRuns: 150 },
  );
});

test('a trip is one bar a week', () => {
  const weeks = layOutMonth([summarize(aTrip({ startDate: '2027-01-08', endDate: '2027-01-12' }))], '2027-01-01', 1);
  expect(weeks.map(({ bars }) => bars.map(({ from, to }) => [from, to]))).toEqual([[], [[4, 6]], [[0, 1]], [], []]);
});
