import { useEffect } from 'react';
import { recordFailure } from '@/lib/device/failures';
import { loadDays, useKnownDays } from '@/lib/journal/dayStore';
import type { Day } from '@/lib/rules/dates/day';
import type { TripDay } from '@/lib/rules/trips/schema';

/** One day of a trip, kept up to date, or undefined while it loads. The days within `reach` are read along with it. */
export function useDay(tripId: string, date: Day, reach = 0): TripDay | undefined {
  const day = useKnownDays((known) => known[tripId]?.texts[date]);
  const loaded = day !== undefined;
  useEffect(() => {
    loadDays(tripId, date, reach).catch(recordFailure('A day could not be read'));
  }, [tripId, date, reach, loaded]);
  return day;
}
