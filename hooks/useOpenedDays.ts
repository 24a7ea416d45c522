import { useQueries, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { daysAround } from '@/hooks/useDay';
import { writtenDatesQuery } from '@/lib/journal/queries';
import type { Day } from '@/lib/rules/dates/day';
import { reasonIn } from '@/lib/rules/text/reason';

/** A trip's `written` dates, and the last `wanted` place at which the days within `reach` have been read. */
export function useOpenedDays<Place extends { date: Day }>(
  tripId: string,
  wanted: Place,
  reach: number,
): { opened?: Place; written?: Day[]; error?: string } {
  const written = useQuery(writtenDatesQuery(tripId));
  const around = useQueries({
    queries: daysAround(tripId, wanted.date, reach),
    combine: (runs) => ({
      read: runs.every((run) => run.isSuccess),
      error: runs.find((run) => run.error)?.error ?? null,
    }),
  });
  const [opened, setOpened] = useState<Place>();
  if (around.read && opened !== wanted) setOpened(wanted);
  return { opened, written: written.data, error: reasonIn(written.error ?? around.error) };
}
