import { getNetworkStateAsync } from 'expo-network';
import { WAITS } from '@/constants/limits';
import { findSpot, findTowns } from '@/lib/device/places/gazetteer';
import type { Geocoder } from '@/lib/device/places/types';
import { withTimeLimit } from '@/lib/device/timeLimit';
import { readCoordinates } from '@/lib/rules/places/coordinates';
import type { PlaceResult } from '@/lib/rules/places/describe';
import { createQueue } from '@/lib/rules/queue';

export type SearchState =
  | { kind: 'idle' | 'searching' }
  /** `towns` are from the app's own list, and are left out until that has answered, or if it cannot be read. */
  | { kind: 'unavailable' | 'needsPermission'; towns?: PlaceResult[] }
  | { kind: 'refused'; reason: string }
  | { kind: 'found'; results: PlaceResult[] };

const SHORTEST = 2;

/**
 * Paces a geocoder, which cannot be cancelled and throttles heavy use: it waits for a pause in typing, sends one
 * request at a time, remembers answers, and reports only on the latest query.
 */
export function createPlaceSearch(geocoder: Geocoder, report: (state: SearchState) => void) {
  const enqueue = createQueue();
  const answers = new Map<string, PlaceResult[]>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let latest = 0;

  async function lookUp(query: string): Promise<SearchState> {
    if ((await getNetworkStateAsync()).isConnected === false) return { kind: 'unavailable' };
    if (geocoder.permission && !(await geocoder.permission.granted())) return { kind: 'needsPermission' };
    const results =
      answers.get(query) ?? (await withTimeLimit(geocoder.search(query), WAITS.addressTimeout, 'The search'));
    answers.set(query, results);
    return { kind: 'found', results };
  }

  function stop(): void {
    clearTimeout(timer);
    latest++;
  }

  function type(typed: string): void {
    stop();
    const [turn, query] = [latest, typed.trim()];
    if (query.length < SHORTEST) return report({ kind: 'idle' });
    const pin = readCoordinates(query);
    if (pin && !pin.value) return report({ kind: 'refused', reason: pin.error });
    report({ kind: 'searching' });
    const reportIfLatest = (state: SearchState): void => void (turn === latest && report(state));
    if (pin) {
      // Coordinates are still a pin without their name.
      const named = findSpot(pin.value).catch(() => pin.value);
      return void named.then((spot) => reportIfLatest({ kind: 'found', results: [spot] }));
    }
    const send = async (): Promise<void> => {
      if (turn !== latest) return;
      const state = await lookUp(query).catch((): SearchState => ({ kind: 'unavailable' }));
      reportIfLatest(state);
      if (state.kind === 'unavailable' || state.kind === 'needsPermission')
        reportIfLatest({ ...state, towns: await findTowns(query).catch(() => undefined) });
    };
    timer = setTimeout(() => enqueue(send), WAITS.addressPause);
  }

  return { type, stop };
}
