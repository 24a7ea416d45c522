import { useQuery } from '@tanstack/react-query';
import { tripQuery } from '@/lib/journal/queries';
import type { ShownTrip } from '@/lib/rules/stops/route';
import { reasonOf } from '@/lib/rules/text/reason';

/** A trip, kept up to date: undefined while it loads, and null if there is none. */
export function useTrip(id: string): { trip: ShownTrip | null | undefined; error?: string } {
  const { data, error } = useQuery(tripQuery(id));
  return error ? { trip: undefined, error: reasonOf(error) } : { trip: data };
}
