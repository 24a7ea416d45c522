import { useIsFocused } from 'expo-router';
import { useDeferredValue } from 'react';
import { useJournal } from '@/lib/journal/store';
import type { TripSummary } from '@/lib/rules/trips/summary';

/** The journal, for a tab. A tab that is out of view catches up after the screen in front has shown the change. */
export function useTrips(): TripSummary[] {
  const trips = useJournal((journal) => journal.trips);
  const deferred = useDeferredValue(trips);
  return useIsFocused() ? trips : deferred;
}
