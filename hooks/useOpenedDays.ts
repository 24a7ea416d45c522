import { useQueries, useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { daysAround } from '@/hooks/useDay';
import { withDraftedDates } from '@/lib/formats/draft';
import { useDrafts } from '@/lib/journal/drafts';
import { writtenDatesQuery } from '@/lib/journal/queries';
import type { Day } from '@/lib/rules/dates/day';
import { reasonIn } from '@/lib/rules/text/reason';

/** The dates of a trip that are `written` or have a draft, and the last `wanted` place at which the days within `reach` have been read. */
export function useOpenedDays<Place extends { date: Day }>(
  tripId: string,
  wanted: Place,
  reach: number,
): { opened?: Place; written?: Day[]; error?: string } {
  const saved = useQuery(writtenDatesQuery(tripId));
  const drafts = useDrafts(useShallow((all) => all.drafts.filter((draft) => draft.tripId === tripId)));
  const written = useMemo(() => saved.data && withDraftedDates(saved.data, drafts), [saved.data, drafts]);
  const around = useQueries({
    queries: daysAround(tripId, wanted.date, reach),
    combine: (runs) => ({
      read: runs.every((run) => run.isSuccess),
      error: runs.find((run) => run.error)?.error ?? null,
    }),
  });
  const [opened, setOpened] = useState<Place>();
  if (around.read && opened !== wanted) setOpened(wanted);
  return { opened, written, error: reasonIn(saved.error ?? around.error) };
}
