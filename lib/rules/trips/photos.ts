import { LIMITS } from '@/constants/limits';

/** Adds picked photos after a trip's own, each once, and counts those that the limit left out. */
export function linkPhotos(linked: string[], picked: string[]): { photos: string[]; leftOut: number } {
  const all = [...new Set([...linked, ...picked])];
  return { photos: all.slice(0, LIMITS.photos), leftOut: Math.max(0, all.length - LIMITS.photos) };
}
