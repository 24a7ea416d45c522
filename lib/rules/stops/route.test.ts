import * as fc from 'fast-check';
import { shiftDays } from '@/lib/rules/dates/day';
import { bedOn, nameOfPlace, staysOf } from '@/lib/rules/stops/route';
import { aRoadTrip, BLED, HALLSTATT, ROVINJ, SALZBURG } from '@/test/roadTrip';

const date = (number) => shiftDays('2027-01-01', number - 1);

test('a bed holds until the next one, and there is none on the last day or outside the trip', () => {
  const beds = [1, 2, 3, 4, 8, 9, 12, 13].map((number) => bedOn(aRoadTrip(), date(number)));
  expect(beds).toEqual([null, SALZBURG, SALZBURG, BLED, BLED, ROVINJ, ROVINJ, null]);
});

test('a stop outside the dates is no bed and no part of the route', () => {
  const trip = aRoadTrip({ startDate: date(5), endDate: date(8) });
  expect([bedOn(trip, date(6)), staysOf(trip)]).toEqual([
    SALZBURG,
    [{ place: SALZBURG, from: date(5), nights: 3, visits: [] }],
  ]);
});

test('the stays name the bed of every night, once', () => {
  const anyStop = fc.record({ place: fc.constantFrom(SALZBURG, HALLSTATT, BLED), overnight: fc.boolean() });
  const anyDays = fc.array(fc.array(anyStop, { maxLength: 1 }), { maxLength: 14 });
  fc.assert(
    fc.property(anyDays, fc.constantFrom(null, SALZBURG), (lists, place) => {
      const trip = aRoadTrip({ place, days: lists.map((stops, index) => ({ date: date(index + 1), stops })) });
      const nights = Array.from({ length: 11 }, (_, index) => bedOn(trip, date(index + 2)));
      expect(staysOf(trip).flatMap((stay) => (stay.place ? Array(stay.nights).fill(stay.place.city) : []))).toEqual(
        nights.filter(Boolean).map(nameOfPlace),
      );
    }),
  );
});
