import { type Borders, countryAt, isOnLand } from '@/lib/rules/places/borders';
import { namesOfCountry } from '@/lib/rules/places/countryCodes';
import type { PlaceResult } from '@/lib/rules/places/describe';
import { KM_PER_DEGREE, kmBetween, NEARBY_KM, type Point } from '@/lib/rules/places/distance';
import type { Town, TownList } from '@/lib/rules/places/townList';

/** How far the drawn borders may be out. */
const BORDER_DEGREES = 0.01;

type Neighbour = Town & { km: number };

/** Nearest first. The list is searched for each tenth of a degree of latitude within reach. */
function townsNear(list: TownList, point: Point): Neighbour[] {
  const reach = NEARBY_KM / KM_PER_DEGREE;
  const bands = [-1, -0.6, -0.2, 0.2, 0.6, 1].map((part) => (point.lat + part * reach).toFixed(3).slice(0, -2));
  return [...new Set(bands)]
    .flatMap((band) => [...list(`@${band}`)])
    .filter((town) => town.name && kmBetween(town, point) <= NEARBY_KM)
    .map((town) => ({ ...town, km: kmBetween(town, point) }))
    .sort((a, b) => a.km - b.km);
}

/** Roughly how far a town reaches: 400 m for a village, and 10 km for five million people. */
const radiusOf = ({ size }: Town): number => Math.max(0.4, 2 ** (size / 2) / 220);

/** The largest town that reaches the point, so that a city is not named after one of its quarters, or else the nearest. */
const namesake = (towns: Neighbour[]): Town | undefined =>
  towns.filter((town) => town.km <= radiusOf(town)).sort((a, b) => b.size - a.size)[0] ?? towns[0];

function isByBorder(borders: Borders, { lat, lon }: Point, code: string): boolean {
  return [-BORDER_DEGREES, BORDER_DEGREES].some(
    (step) => countryAt(borders, lat + step, lon) !== code || countryAt(borders, lat, lon + step) !== code,
  );
}

/** Gives coordinates their country and a nearby town. They get neither out at sea, or where the country is in doubt. */
export function nameSpot(list: TownList, borders: Borders, spot: PlaceResult): PlaceResult {
  const countryCode = countryAt(borders, spot.lat, spot.lon);
  if (!countryCode) return spot;
  const near = townsNear(list, spot);
  const [nearest] = near;
  if (nearest && nearest.countryCode !== countryCode && (nearest.km < 1 || isByBorder(borders, spot, countryCode)))
    return spot;
  const town = namesake(near.filter((one) => one.countryCode === countryCode));
  if (!town && !isOnLand(borders, spot.lat, spot.lon)) return spot;
  return { ...spot, city: town?.name ?? null, country: namesOfCountry(countryCode)[0] ?? null, countryCode };
}
