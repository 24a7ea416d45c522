import { findTowns } from '@/lib/device/places/gazetteer';
import type { Geocoder } from '@/lib/device/places/types';

/** The browser has no system geocoder, and the app uses no other. */
export const geocoder: Geocoder = {
  about:
    'This version searches its own list of towns, regions and countries, from GeoNames (CC BY 4.0), and sends nothing.',
  search: findTowns,
};
