import type { Day } from '@/lib/rules/dates/day';
import { statusOn, type TripStatus } from '@/lib/rules/trips/status';
import type { TripSummary } from '@/lib/rules/trips/summary';

export type Pin = { trip: TripSummary; lat: number; lon: number; status: TripStatus };

/** `east` passes 180 when the box crosses the date line. */
export type Box = { west: number; east: number; south: number; north: number };

/** Pins that would cover each other on the plain map, as one. `lead` gives its colour. */
export type Spot = { x: number; y: number; lead: Pin; pins: Pin[] };

export const PROMINENCE: Record<TripStatus, number> = { memory: 0, upcoming: 1, ongoing: 2 };

/** A pin for each trip that has coordinates. */
export function pinsOf(trips: TripSummary[], today: Day): Pin[] {
  const pins: Pin[] = [];
  for (const trip of trips) {
    const { lat, lon } = trip;
    if (lat !== null && lon !== null) pins.push({ trip, lat, lon, status: statusOn(today, trip) });
  }
  return pins;
}

/** The same for all pins at one point, whichever trips they belong to. */
export const pointKey = ({ lat, lon }: Pin): string => `${lat},${lon}`;

/** The narrowest box around some pins, which may be the one across the Pacific. */
export function boxAround(pins: Pin[]): Box {
  const box = { west: 180, east: -180, south: 90, north: -90 };
  const pacific = { west: 360, east: 0 };
  for (const { lat, lon } of pins) {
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

/** How the plain map lays the world on a view: a point is `left + lon * perLon`, `top - lat * perLat`. */
export type Projection = { left: number; top: number; perLon: number; perLat: number };

/** The least that the plain map shows, in degrees from top to bottom. Its outlines are too coarse for a closer view. */
const LEAST_SPAN = 12;

/** Fits pins into a view, north up, with room at the edges for pins of some `reach`. */
export function fitView(pins: Pin[], width: number, height: number, reach: number): Projection & { west: number } {
  const { west, east, south, north } = boxAround(pins);
  const narrowing = Math.max(0.2, Math.cos((((north + south) / 2) * Math.PI) / 180));
  const room = (length: number, degrees: number): number => Math.max(1, length - 3 * reach) / Math.abs(degrees);
  const perLat = Math.min(room(width, (east - west) * narrowing), room(height, north - south), height / LEAST_SPAN);
  const perLon = perLat * narrowing;
  return {
    left: (width - (west + east) * perLon) / 2,
    top: (height + (north + south) * perLat) / 2,
    perLon,
    perLat,
    west,
  };
}

/** The plain map cannot zoom, so pins within `reach` of each other share a spot. */
export function placeSpots(pins: Pin[], width: number, height: number, reach: number): Spot[] {
  const { left, top, perLon, perLat, west } = fitView(pins, width, height, reach);
  const spots: Spot[] = [];
  for (const pin of pins) {
    const x = left + (pin.lon < west ? pin.lon + 360 : pin.lon) * perLon;
    const y = top - pin.lat * perLat;
    const near = spots.find((spot) => Math.abs(spot.x - x) < reach && Math.abs(spot.y - y) < reach);
    if (!near) spots.push({ x, y, lead: pin, pins: [pin] });
    else {
      near.pins.push(pin);
      if (PROMINENCE[pin.status] > PROMINENCE[near.lead.status]) near.lead = pin;
    }
  }
  return spots;
}

/** A label's size, and how far its middle lies below that of its pin. */
export const LABEL = { width: 84, height: 16, drop: 23 } as const;
export const PIN_SIDE = 28;

/** The spots whose label would cover no pin and no other label. */
export function labelledSpots(spots: Spot[]): Spot[] {
  const labelled: Spot[] = [];
  for (const spot of spots) {
    const onPin = (other: Spot): boolean =>
      other !== spot &&
      Math.abs(other.x - spot.x) < (LABEL.width + PIN_SIDE) / 2 &&
      Math.abs(other.y - spot.y - LABEL.drop) < (LABEL.height + PIN_SIDE) / 2;
    const onLabel = (other: Spot): boolean =>
      Math.abs(other.x - spot.x) < LABEL.width && Math.abs(other.y - spot.y) < LABEL.height;
    if (!spots.some(onPin) && !labelled.some(onLabel)) labelled.push(spot);
  }
  return labelled;
}
