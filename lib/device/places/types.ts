import type { PlaceResult } from '@/lib/rules/places/describe';

export type Geocoder = {
  /** At most five results. Rejects when search is unavailable. */
  search(query: string): Promise<PlaceResult[]>;
  /** What the screen says about where results come from. */
  about: string;
  /** Present where the system wants a permission before it will search. */
  permission?: { granted(): Promise<boolean>; request(): Promise<boolean> };
};
