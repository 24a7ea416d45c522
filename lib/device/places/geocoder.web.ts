import type { Geocoder } from '@/lib/device/places/types';
import { createTownSearch } from '@/lib/rules/places/towns';

let searchTowns: ReturnType<typeof createTownSearch> | undefined;

/** The browser has no system geocoder, and the app uses no other. */
export const geocoder: Geocoder = {
  about:
    'This version searches its own list of countries and of towns of 5,000 people or more, from GeoNames (CC BY 4.0), and sends nothing.',
  async search(query) {
    // eslint-disable-next-line no-restricted-globals -- one of the app's own files, and the request holds no query
    searchTowns ??= createTownSearch(await (await fetch('/towns.json')).json());
    return searchTowns(query);
  },
};
