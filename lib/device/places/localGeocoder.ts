import { LIMITS } from '@/constants/limits';
import type { Geocoder } from '@/lib/device/places/types';
import type { PlaceResult } from '@/lib/rules/places/describe';
import { fold, hasAllWords, queryWords } from '@/lib/rules/text/fold';

/** City centres, to about a kilometre. */
const CITIES: [city: string, country: string, code: string, lat: number, lon: number][] = [
  ['Amsterdam', 'Netherlands', 'NL', 52.37, 4.9],
  ['Athens', 'Greece', 'GR', 37.98, 23.73],
  ['Auckland', 'New Zealand', 'NZ', -36.85, 174.76],
  ['Bangkok', 'Thailand', 'TH', 13.76, 100.5],
  ['Barcelona', 'Spain', 'ES', 41.39, 2.17],
  ['Beijing', 'China', 'CN', 39.9, 116.41],
  ['Berlin', 'Germany', 'DE', 52.52, 13.4],
  ['Buenos Aires', 'Argentina', 'AR', -34.6, -58.38],
  ['Cairo', 'Egypt', 'EG', 30.04, 31.24],
  ['Cape Town', 'South Africa', 'ZA', -33.92, 18.42],
  ['Chicago', 'United States', 'US', 41.88, -87.63],
  ['Copenhagen', 'Denmark', 'DK', 55.68, 12.57],
  ['Cusco', 'Peru', 'PE', -13.53, -71.97],
  ['Delhi', 'India', 'IN', 28.61, 77.21],
  ['Dubai', 'United Arab Emirates', 'AE', 25.2, 55.27],
  ['Dublin', 'Ireland', 'IE', 53.35, -6.26],
  ['Edinburgh', 'United Kingdom', 'GB', 55.95, -3.19],
  ['Hanoi', 'Vietnam', 'VN', 21.03, 105.85],
  ['Honolulu', 'United States', 'US', 21.31, -157.86],
  ['Istanbul', 'Türkiye', 'TR', 41.01, 28.98],
  ['Kraków', 'Poland', 'PL', 50.06, 19.94],
  ['Kyoto', 'Japan', 'JP', 35.01, 135.77],
  ['Lisbon', 'Portugal', 'PT', 38.72, -9.14],
  ['London', 'United Kingdom', 'GB', 51.51, -0.13],
  ['Los Angeles', 'United States', 'US', 34.05, -118.24],
  ['Madrid', 'Spain', 'ES', 40.42, -3.7],
  ['Marrakesh', 'Morocco', 'MA', 31.63, -7.99],
  ['Mexico City', 'Mexico', 'MX', 19.43, -99.13],
  ['Montréal', 'Canada', 'CA', 45.5, -73.57],
  ['Mumbai', 'India', 'IN', 19.08, 72.88],
  ['Nairobi', 'Kenya', 'KE', -1.29, 36.82],
  ['New York', 'United States', 'US', 40.71, -74.01],
  ['Oslo', 'Norway', 'NO', 59.91, 10.75],
  ['Paris', 'France', 'FR', 48.86, 2.35],
  ['Porto', 'Portugal', 'PT', 41.15, -8.61],
  ['Prague', 'Czechia', 'CZ', 50.08, 14.44],
  ['Reykjavík', 'Iceland', 'IS', 64.15, -21.94],
  ['Rio de Janeiro', 'Brazil', 'BR', -22.91, -43.17],
  ['Rome', 'Italy', 'IT', 41.9, 12.5],
  ['San Francisco', 'United States', 'US', 37.77, -122.42],
  ['Santiago', 'Chile', 'CL', -33.45, -70.67],
  ['São Paulo', 'Brazil', 'BR', -23.55, -46.63],
  ['Seoul', 'South Korea', 'KR', 37.57, 126.98],
  ['Singapore', 'Singapore', 'SG', 1.29, 103.85],
  ['Stockholm', 'Sweden', 'SE', 59.33, 18.07],
  ['Sydney', 'Australia', 'AU', -33.87, 151.21],
  ['Tokyo', 'Japan', 'JP', 35.68, 139.69],
  ['Toronto', 'Canada', 'CA', 43.65, -79.38],
  ['Vancouver', 'Canada', 'CA', 49.28, -123.12],
  ['Venice', 'Italy', 'IT', 45.44, 12.33],
  ['Vienna', 'Austria', 'AT', 48.21, 16.37],
  ['Zürich', 'Switzerland', 'CH', 47.38, 8.54],
];

const PLACES = CITIES.map(([city, country, countryCode, lat, lon]): PlaceResult => {
  return { label: `${city}, ${country}`, street: null, city, region: null, country, countryCode, lat, lon };
});

/** The browser has no system geocoder, and the app uses no other. */
export const localGeocoder: Geocoder = {
  about: `This version searches a built-in list of ${PLACES.length} well-known cities, and sends nothing.`,
  async search(query) {
    const words = queryWords(query);
    return PLACES.filter(({ label }) => hasAllWords(fold(label), words)).slice(0, LIMITS.placeResults);
  },
};
