import { useQueries } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useTrip } from '@/hooks/useTrip';
import { useRegion } from '@/lib/device/region';
import { spanOver } from '@/lib/formats/plan/span';
import { daysQuery } from '@/lib/journal/queries';
import { type Day, shiftDays } from '@/lib/rules/dates/day';
import type { TripDay } from '@/lib/rules/trips/schema';

/** The earlier day whose plan is for a span over this date. It looks back through runs of days that `useDay` reads too. */
export function useSpanPlan(tripId: string, date: Day, reach: number): TripDay | undefined {
  const locale = useRegion((region) => region.locale);
  const start = useTrip(tripId).trip?.startDate;
  const combine = useCallback(
    (runs: { data?: TripDay[] }[]) =>
      start === undefined
        ? undefined
        : spanOver(
            date,
            runs.flatMap((run) => run.data ?? []),
            start,
            locale,
          ),
    [date, start, locale],
  );
  return useQueries({
    queries: [2, 1, 0].map((back) => daysQuery(tripId, shiftDays(date, -back * reach), reach)),
    combine,
  });
}
