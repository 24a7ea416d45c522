import { create } from 'zustand';
import { useJournal } from '@/lib/journal/store';
import type { TripFilter } from '@/lib/rules/search/filter';

/** The search and the filter on Trips. */
export const useTripSearch = create<{ query: string; filter: TripFilter }>(() => ({ query: '', filter: {} }));

export const clearFilters = (): void => useTripSearch.setState({ filter: {} });

// Trips that arrive must not be hidden by an earlier search.
useJournal.subscribe(({ arrivals, loaded }, before) => {
  if (arrivals !== before.arrivals || loaded === 'none') useTripSearch.setState(useTripSearch.getInitialState());
});
