// A day's stops, of which at most one is overnight.
import type { Stop } from '@/lib/rules/trips/schema';

const asVisit = (stop: Stop): Stop => ({ ...stop, overnight: false });

/** Puts a stop at a position, or after the last. If it is overnight, it takes over from the day's bed. */
export function withStopAt(stops: Stop[], index: number, stop: Stop): Stop[] {
  const all = stop.overnight ? stops.map(asVisit) : [...stops];
  all[index] = stop;
  return all;
}

export const withoutStopAt = (stops: Stop[], index: number): Stop[] => stops.filter((_, at) => at !== index);

export function withStopMoved(stops: Stop[], from: number, to: number): Stop[] {
  const others = withoutStopAt(stops, from);
  return [...others.slice(0, to), stops[from], ...others.slice(to)];
}

/** Stops that come from another day, as they join a day's `own`. Its bed stays. */
export function asGuests(arriving: Stop[], own: Stop[]): Stop[] {
  return own.some((stop) => stop.overnight) ? arriving.map(asVisit) : arriving;
}
