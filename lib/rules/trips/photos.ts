import { LIMITS } from '@/constants/limits';
import { noonOf } from '@/lib/rules/dates/day';
import type { Span } from '@/lib/rules/trips/status';

/** Adds picked photos after a trip's own, each once, and counts those that the limit left out. */
export function linkPhotos(linked: string[], picked: string[]): { photos: string[]; leftOut: number } {
  const all = [...new Set([...linked, ...picked])];
  return { photos: all.slice(0, LIMITS.photos), leftOut: Math.max(0, all.length - LIMITS.photos) };
}

const HOUR = 3_600_000;

/** The instants that fall on a trip's days in some time zone, since the trip's own is not known. */
export function periodOf({ startDate, endDate }: Span): { from: number; to: number } {
  return { from: noonOf(startDate).getTime() - 26 * HOUR, to: noonOf(endDate).getTime() + 24 * HOUR };
}
