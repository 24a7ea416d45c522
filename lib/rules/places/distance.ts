export type Point = { lat: number; lon: number };

export const KM_PER_DEGREE = 111.2;

/** How far a point can be from a town and still go by its name. */
export const NEARBY_KM = 25;

/** Close enough for points that are near each other. */
export function kmBetween(a: Point, b: Point): number {
  const east = ((a.lon - b.lon + 540) % 360) - 180;
  return KM_PER_DEGREE * Math.hypot(a.lat - b.lat, east * Math.cos((a.lat * Math.PI) / 180));
}
