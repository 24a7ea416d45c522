import { spotsIn } from '@/lib/rules/map/layout';
import { countPlaces, type Pin } from '@/lib/rules/map/pins';
import { boxAround, type Canvas, fitView, type Framing } from '@/lib/rules/map/view';

/**
 * Scales, in points to a degree of latitude. The outlines are off by tens of kilometres, so any closer than `coasts`
 * they would put towns in the sea. At `towns` pins part from about 9 km, and at `streets` from about 600 m.
 */
export const SCALE = { coasts: 120, towns: 400, streets: 6000 } as const;

const countSpots = (pins: Pin[], canvas: Canvas, framing: Framing): number =>
  spotsIn(fitView(canvas, framing), pins).length;

/** A view closer than scale `from` that parts a group, with coasts if it can. One place has none. */
export function closerOn(group: Pin[], canvas: Canvas, from: number): Framing | undefined {
  const box = boxAround(group);
  const scales = countPlaces(group) > 1 ? [SCALE.coasts, SCALE.towns] : [SCALE.coasts];
  return scales
    .map((closest) => ({ box, closest }))
    .find((framing) => fitView(canvas, framing).perLat > from && countSpots(group, canvas, framing) > 1);
}

/** The view of one trip's pins. It gives up the coasts only where that parts more of them. */
export function frameRoute(pins: Pin[], canvas: Canvas): Framing {
  const box = boxAround(pins);
  const [wide, close] = [SCALE.coasts, SCALE.streets].map((closest) => ({ box, closest }));
  return countSpots(pins, canvas, close) > countSpots(pins, canvas, wide) ? close : wide;
}
