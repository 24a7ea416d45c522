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

/** Fits pins into a view, north up. The plain map cannot zoom, so pins within `reach` of each other share a spot. */
export function placeSpots(pins: Pin[], width: number, height: number, reach: number): Spot[] {
  const { west, east, south, north } = boxAround(pins);
  const narrowing = Math.max(0.2, Math.cos((((north + south) / 2) * Math.PI) / 180));
  const room = (length: number, degrees: number): number => Math.max(0, length - 3 * reach) / Math.max(degrees, 0.001);
  const scale = Math.min(room(width, (east - west) * narrowing), room(height, north - south));
  const spots: Spot[] = [];
  for (const pin of pins) {
    const x = width / 2 + ((pin.lon < west ? pin.lon + 360 : pin.lon) - (west + east) / 2) * narrowing * scale;
    const y = height / 2 - (pin.lat - (north + south) / 2) * scale;
    const near = spots.find((spot) => Math.abs(spot.x - x) < reach && Math.abs(spot.y - y) < reach);
    if (!near) spots.push({ x, y, lead: pin, pins: [pin] });
    else {
      near.pins.push(pin);
      if (PROMINENCE[pin.status] > PROMINENCE[near.lead.status]) near.lead = pin;
    }
  }
  return spots;
}
