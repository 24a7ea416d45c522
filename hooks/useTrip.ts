import { useMemo } from 'react';
import { useLoaded } from '@/hooks/useLoaded';
import { loadTrip } from '@/lib/journal/actions';
import { useJournal } from '@/lib/journal/store';
import type { Trip } from '@/lib/rules/trips/schema';

/** A whole trip, kept up to date: undefined while it loads, and null if there is none. */
export function useTrip(id: string): { trip: Trip | null | undefined; error?: string } {
  const saved = useJournal(({ lastSaved }) => (lastSaved?.id === id ? lastSaved : null));
  const changes = useJournal((journal) => journal.changes);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- any change to the journal may be to this trip
  const { value, error } = useLoaded(useMemo(() => async () => saved ?? loadTrip(id), [id, saved, changes]));
  return { trip: saved ?? (value && value.id !== id ? undefined : value), error };
}
