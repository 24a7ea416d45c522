import { pinsOf, routeThrough, tripsOf } from '@/lib/rules/map/pins';
import { spotWords } from '@/lib/rules/map/words';
import { summarize } from '@/lib/rules/trips/summary';
import { BLED, daysAt, ROAD_TRIP, SALZBURG } from '@/test/roadTrip';
import { aPlace, aTrip } from '@/test/trips';

const towns = (pins) => pins.map((pin) => pin.where.split(',')[0]).join(' ');

test.each([
  ['a road trip', {}, 'Salzburg Bled Trieste Rovinj', 'Salzburg Bled Trieste Rovinj Bled'],
  ['a return to the address', { days: daysAt([BLED, SALZBURG]) }, 'Salzburg Bled', 'Salzburg Bled Salzburg'],
  ['typed places', { place: aPlace('Alps'), days: daysAt([BLED, aPlace('A hut'), BLED]) }, 'Bled', 'Bled'],
  ['stops outside the dates', { endDate: '2026-07-01' }, 'Salzburg', 'Salzburg'],
])('the pins and the route of %s', (_, fields, pinned, route) => {
  const trip = summarize(aTrip({ ...ROAD_TRIP, ...fields }));
  const pins = pinsOf([trip], '2027-01-06');
  expect([towns(pins), towns(routeThrough(trip, pins))]).toEqual([pinned, route]);
  expect(tripsOf(pins)).toEqual([trip]);
});

test("a group of one trip's places is named after the first, and that of several trips is counted", () => {
  const labelOf = (...trips) => {
    const pins = pinsOf(trips.map(aTrip).map(summarize), '2027-01-06');
    return spotWords({ lead: pins[0], pins }).label;
  };
  expect([labelOf(ROAD_TRIP), labelOf({ place: SALZBURG }, { place: BLED })]).toEqual(['Salzburg +3', '2 places']);
});
