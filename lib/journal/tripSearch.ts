import { create } from 'zustand';
import { afterChange, afterReopening } from '@/lib/journal/store';
import type { TripFilter } from '@/lib/rules/search/filter';

/** The search and the filter on Trips. */
export const useTripSearch = create<{ query: string; filter: TripFilter }>(() => ({ query: '', filter: {} }));

export const clearFilters = (): void => useTripSearch.setState({ filter: {} });

const clearSearch = (): void => useTripSearch.setState(useTripSearch.getInitialState());

// Trips that arrive must not be hidden by an earlier search.
afterChange((kind) => kind !== 'edit' && clearSearch());
afterReopening(clearSearch);
