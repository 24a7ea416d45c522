import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { recordFailure } from '@/lib/device/failures';
import { stopDaysQuery } from '@/lib/journal/queries';
import type { RoutedTrip } from '@/lib/rules/stops/route';
import type { Trip } from '@/lib/rules/trips/schema';

/** A trip with its stops, kept up to date, or undefined while they load. */
export function useRoute(trip: Trip): (Trip & RoutedTrip) | undefined {
  const { data, error } = useQuery(stopDaysQuery(trip.id));
  useEffect(() => {
    if (error) recordFailure('The stops could not be read')(error);
  }, [error]);
  return useMemo(() => data && { ...trip, days: data }, [trip, data]);
}
