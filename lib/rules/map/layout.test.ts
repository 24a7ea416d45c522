import * as fc from 'fast-check';
import { boxAround } from '@/lib/rules/map/view';
import { placeSpots } from '@/test/mapSpots';

const degrees = (most) => fc.double({ min: -most, max: most, noNaN: true });

test('every pin is in view, on exactly one spot, and no spot covers another', () => {
  const pin = fc.record({ lat: degrees(90), lon: degrees(180), status: fc.constant('memory') });
  fc.assert(
    fc.property(fc.array(pin, { minLength: 1, maxLength: 40 }), (pins) => {
      const spots = placeSpots(pins, 288, 300, 32);
      expect(spots.flatMap((spot) => spot.pins)).toHaveLength(pins.length);
      for (const spot of spots) {
        expect(spot.x > 22 && spot.x < 266 && spot.y > 22 && spot.y < 278).toBe(true);
        expect(spots.filter(({ x, y }) => Math.abs(x - spot.x) < 32 && Math.abs(y - spot.y) < 32)).toHaveLength(1);
      }
    }),
  );
});

test('Fiji and Samoa are framed across the date line', () => {
  expect(
    boxAround([
      { lat: -18, lon: 178 },
      { lat: -14, lon: -172 },
    ]),
  ).toEqual({ west: 178, east: 188, south: -18, north: -14 });
});
