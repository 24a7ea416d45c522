import * as fc from 'fast-check';
import { spotsIn } from '@/lib/rules/map/layout';
import { boxAround, fitView } from '@/lib/rules/map/view';
import { closerOn, frameRoute, SCALE } from '@/lib/rules/map/zoom';
import { placeSpots } from '@/test/mapSpots';

const canvas = { width: 288, height: 300, reach: 32 };
const pin = (where, lat, lon) => ({ where, lat, lon, status: 'memory' });
const names = (framing, pins) =>
  spotsIn(fitView(canvas, framing), pins).map((spot) => spot.pins.map((one) => one.where).join('+'));

test('taps keep a pin in view, and end at a card of places that lie close together', () => {
  const near = (middle, most) => fc.double({ min: middle - most, max: middle + most, noNaN: true });
  const around = (lon) => fc.constantFrom(0.05, 1, 20).chain((most) => fc.tuple(near(40, most), near(lon, most)));
  fc.assert(
    fc.property(fc.array(fc.oneof(around(0), around(180)), { minLength: 1, maxLength: 30 }), (points) => {
      const pins = points.map(([lat, lon], index) => pin(`Town ${index}`, lat, lon > 180 ? lon - 360 : lon));
      const sought = pins.at(-1);
      let framing = { box: boxAround(pins) };
      let group;
      for (let taps = 0; framing; taps++) {
        expect(taps).toBeLessThan(10);
        const view = fitView(canvas, framing);
        group = spotsIn(view, pins).find((spot) => spot.pins.includes(sought)).pins;
        framing = closerOn(group, canvas, view.perLat);
      }
      const { west, east, south, north } = boxAround(group);
      expect(Math.max(east - west, north - south)).toBeLessThan(0.25);
    }),
    { numRuns: 500 },
  );
});

test('a group across the date line parts, with its neighbours on both sides', () => {
  const group = [pin('Taveuni', -16.8, 179.9), pin('Rabi', -16.5, -179.9)];
  const pins = [pin('West', -16.6, 179.2), ...group, pin('East', -16.6, -179.2), pin('London', 51.5, 0)];
  expect(names(closerOn(group, canvas, 1), pins)).toEqual(['West', 'Taveuni', 'Rabi', 'East']);
});

test.each([
  ['keeps its coasts for towns far enough apart', 'B', 0.5, SCALE.coasts],
  ['gives them up for neighbouring towns', 'B', 0.1, SCALE.towns],
  ['is not offered for two addresses in one town', 'A', 0.1, undefined],
  ['is not offered for places that it cannot part', 'B', 0.01, undefined],
  ['parts two towns of one name', 'A', 3, SCALE.coasts],
])('a closer view %s', (_, name, apart, scale) => {
  expect(closerOn([pin('A', 45, 10), pin(name, 45 + apart, 10)], canvas, 1)?.closest).toBe(scale);
});

test('a route within one city is framed closely enough to part its pins', () => {
  const pins = [pin('Louvre', 48.861, 2.336), pin('Montmartre', 48.887, 2.343)];
  expect(placeSpots(pins, 288, 300, 32)).toHaveLength(1);
  expect(names(frameRoute(pins, canvas), pins)).toEqual(['Louvre', 'Montmartre']);
});
