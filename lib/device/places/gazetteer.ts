import bordersAsset from '@/assets/places/borders.txt';
import townsAsset from '@/assets/places/towns.txt';
import { readAsset } from '@/lib/device/places/readAsset';
import type { Borders } from '@/lib/rules/places/borders';
import type { PlaceResult } from '@/lib/rules/places/describe';
import { nameSpot } from '@/lib/rules/places/nameSpot';
import { spelling } from '@/lib/rules/places/spelling';
import { isAsRoughAsTowns, readTownList, townsAt } from '@/lib/rules/places/townList';
import { searchTowns } from '@/lib/rules/places/towns';

/** Reads an asset when it is first asked for. A read that failed is tried again the next time. */
function onFirstUse<T>(asset: number, parse: (text: string) => T): () => Promise<T> {
  let loading: Promise<T> | undefined;
  return () =>
    (loading ??= readAsset(asset)
      .then(parse)
      .catch((error: unknown) => {
        loading = undefined;
        throw error;
      }));
}

export const loadTowns = onFirstUse(townsAsset, readTownList);
const loadBorders = onFirstUse(bordersAsset, (text): Borders => JSON.parse(text));

export const findTowns = async (query: string): Promise<PlaceResult[]> => searchTowns(await loadTowns(), query);

/** Whether a pin marks a town of the list, while the words name something in it, such as a hotel. */
export async function marksTownOnly(words: string, lat: number, lon: number): Promise<boolean> {
  const towns = isAsRoughAsTowns(lat, lon) ? townsAt(await loadTowns(), lat, lon) : [];
  return towns.length > 0 && towns.every(({ name }) => spelling(name) !== spelling(words.split(',')[0]));
}

export const findSpot = async (spot: PlaceResult): Promise<PlaceResult> =>
  nameSpot(await loadTowns(), await loadBorders(), spot);
