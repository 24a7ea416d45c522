import { type Pin, PROMINENCE } from '@/lib/rules/map/pins';
import { lonNear, type MapView } from '@/lib/rules/map/view';

/** Pins that would cover each other on the plain map, as one. `lead` gives its colour. */
export type Spot = { x: number; y: number; lead: Pin; pins: Pin[] };

/** The pins that a view shows whole, gathered into spots. */
export function spotsIn(view: MapView, pins: Pin[]): Spot[] {
  const { width, height, reach, box, left, top, perLon, perLat } = view;
  const spots: Spot[] = [];
  // A square as wide as the reach holds one spot at most, so a pin looks in nine squares and not at every spot.
  const columns = Math.ceil(width / reach) + 2;
  const squares = new Array<Spot | undefined>(columns * (Math.ceil(height / reach) + 2));
  const around = [0, -columns, columns].flatMap((row) => [row, row - 1, row + 1]);
  const edge = reach / 2;
  for (const pin of pins) {
    const x = left + lonNear(box, pin.lon) * perLon;
    const y = top - pin.lat * perLat;
    if (!(x >= edge && x <= width - edge && y >= edge && y <= height - edge)) continue;
    const square = (Math.floor(y / reach) + 1) * columns + Math.floor(x / reach) + 1;
    let near: Spot | undefined;
    for (let index = 0; !near && index < around.length; index++) {
      const spot = squares[square + around[index]];
      if (spot && Math.abs(spot.x - x) < reach && Math.abs(spot.y - y) < reach) near = spot;
    }
    if (!near) spots.push((squares[square] = { x, y, lead: pin, pins: [pin] }));
    else {
      near.pins.push(pin);
      if (PROMINENCE[pin.status] > PROMINENCE[near.lead.status]) near.lead = pin;
    }
  }
  return spots;
}
