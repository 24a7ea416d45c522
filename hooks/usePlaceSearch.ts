import { useNetworkState } from 'expo-network';
import { useEffect, useState } from 'react';
import { geocoder } from '@/lib/device/places/geocoder';
import { createPlaceSearch, type SearchState } from '@/lib/device/places/search';

/** Searches as the query or the network changes. `allow` asks for Android's permission, and searches again. */
export function usePlaceSearch(query: string): { state: SearchState; allow: () => Promise<void> } {
  const [state, setState] = useState<SearchState>({ kind: 'idle' });
  const [search] = useState(() => createPlaceSearch(geocoder, setState));
  const [refused, setRefused] = useState(false);
  const offline = useNetworkState().isConnected === false;
  useEffect(() => {
    search.type(query);
    return search.stop;
  }, [search, query, offline]);
  const allow = async (): Promise<void> => {
    if (await geocoder.permission?.request().catch(() => false)) search.type(query);
    else setRefused(true);
  };
  return { state: refused && state.kind === 'needsPermission' ? { ...state, kind: 'unavailable' } : state, allow };
}
