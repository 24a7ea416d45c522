import { useEffect, useState } from 'react';
import { geocoder } from '@/lib/device/places/geocoder';
import { createPlaceSearch, type SearchState } from '@/lib/device/places/search';

/** Searches as the query changes. `allow` asks for the permission that Android wants first, and searches again. */
export function usePlaceSearch(query: string): { state: SearchState; allow: () => Promise<void> } {
  const [state, setState] = useState<SearchState>({ kind: 'idle' });
  const [search] = useState(() => createPlaceSearch(geocoder, setState));
  const [refused, setRefused] = useState(false);
  useEffect(() => {
    search.type(query);
    return search.stop;
  }, [search, query]);
  const allow = async (): Promise<void> => {
    if (await geocoder.permission?.request().catch(() => false)) search.type(query);
    else setRefused(true);
  };
  return { state: refused && state.kind === 'needsPermission' ? { kind: 'unavailable' } : state, allow };
}
