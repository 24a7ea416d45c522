import type { Point } from '@/lib/rules/places/distance';

/** `east` passes 180 when the box crosses the date line. */
export type Box = { west: number; east: number; south: number; north: number };

/** The narrowest box around some points, which may be the one across the Pacific. */
export function boxAround(points: Point[]): Box {
  const box = { west: 180, east: -180, south: 90, north: -90 };
  const pacific = { west: 360, east: 0 };
  for (const { lat, lon } of points) {
    const wrapped = lon < 0 ? lon + 360 : lon;
    box.west = Math.min(box.west, lon);
    box.east = Math.max(box.east, lon);
    box.south = Math.min(box.south, lat);
    box.north = Math.max(box.north, lat);
    pacific.west = Math.min(pacific.west, wrapped);
    pacific.east = Math.max(pacific.east, wrapped);
  }
  const width = pacific.east - pacific.west;
  return width < 180 && box.east - box.west > 180 ? { ...box, ...pacific } : box;
}

/** A longitude on the turn of the globe that is nearest to a box. */
export const lonNear = ({ west, east }: Box, lon: number): number =>
  lon + 360 * Math.round(((west + east) / 2 - lon) / 360);

/** How the plain map lays the world on a view: a point is `left + lon * perLon`, `top - lat * perLat`. */
export type Projection = { left: number; top: number; perLon: number; perLat: number };

/** The room that the plain map has. Pins within `reach` of each other would cover each other. */
export type Canvas = { width: number; height: number; reach: number };

/** What to show, at no more than `closest` points to a degree of latitude. */
export type Framing = { box: Box; closest?: number };

export type MapView = Canvas & Projection & { box: Box };

/** The least that the map shows unasked, in degrees from top to bottom, so that a lone pin has land around it. */
const LEAST_SPAN = 12;

/** Fits a box into a canvas, north up, with room at the edges for its pins. */
export function fitView(canvas: Canvas, { box, closest = canvas.height / LEAST_SPAN }: Framing): MapView {
  const { width, height, reach } = canvas;
  const { west, east, south, north } = box;
  const narrowing = Math.max(0.2, Math.cos((((north + south) / 2) * Math.PI) / 180));
  const room = (length: number, degrees: number): number => Math.max(1, length - 3 * reach) / Math.abs(degrees);
  const perLat = Math.min(room(width, (east - west) * narrowing), room(height, north - south), closest);
  const perLon = perLat * narrowing;
  const [left, top] = [(width - (west + east) * perLon) / 2, (height + (north + south) * perLat) / 2];
  return { width, height, reach, box, left, top, perLon, perLat };
}
