import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { recordFailure } from '@/lib/device/failures';
import { daysQuery } from '@/lib/journal/queries';
import { queryClient } from '@/lib/journal/queryClient';
import { type Day, shiftDays } from '@/lib/rules/dates/day';
import type { TripDay } from '@/lib/rules/trips/schema';

/** In a list of days, how many on either side are read along with one that comes into view. */
export const READ_AHEAD = 12;

/** The queries that hold a date and every day within `reach` of it, the date's own first. */
export function daysAround(tripId: string, date: Day, reach: number): ReturnType<typeof daysQuery>[] {
  const offsets = reach > 0 ? [0, -reach, reach] : [0];
  return offsets.map((offset) => daysQuery(tripId, shiftDays(date, offset), reach || 1));
}

/** One day of a trip, kept up to date, or undefined while it loads. The days within `reach` are read along with it. */
export function useDay(tripId: string, date: Day, reach = 0): TripDay | undefined {
  const { data, error } = useQuery({
    ...daysQuery(tripId, date, reach || 1),
    select: (days) => days.find((day) => day.date === date),
  });
  useEffect(() => {
    for (const query of daysAround(tripId, date, reach)) void queryClient.prefetchQuery(query);
  }, [tripId, date, reach]);
  useEffect(() => {
    if (error) recordFailure('A day could not be read')(error);
  }, [error]);
  return data;
}
