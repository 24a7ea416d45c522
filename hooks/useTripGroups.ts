import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTrips } from '@/hooks/useTrips';
import { useClock } from '@/lib/device/clock';
import { mentioningQuery } from '@/lib/journal/mentions';
import { useJournal } from '@/lib/journal/store';
import { applyFilter, scopeOf, type TripFilter } from '@/lib/rules/search/filter';
import type { QueryReading } from '@/lib/rules/search/query';
import { groupTrips } from '@/lib/rules/search/sections';
import { reasonIn } from '@/lib/rules/text/reason';

/**
 * The Trips screen's groups for a search and a filter. Titles and addresses are matched at once, in memory. The long
 * texts are searched by SQLite, off the JavaScript thread, and `settled` is false until its first answer.
 */
export function useTripGroups(
  readings: QueryReading[],
  filter: TripFilter,
): ReturnType<typeof groupTrips> & { settled: boolean; error?: string } {
  const journal = useTrips();
  const trips = useMemo(() => applyFilter(journal, filter), [journal, filter]);
  const complete = useJournal(({ loaded }) => loaded === 'all');
  const today = useClock((clock) => clock.today);
  const searched = readings[0].words.length > 0;
  const { data, error } = useQuery({
    ...mentioningQuery(readings.map(({ words }) => words)),
    enabled: searched,
    // An empty search has this answer, so the next one does not begin with what an earlier one found.
    initialData: searched ? undefined : null,
    // The last keystroke's answer stands for the few frames until the next, so that the list does not flicker.
    placeholderData: keepPreviousData,
  });
  const mentioned = data ?? undefined;
  const grouped = useMemo(
    () => groupTrips(trips, today, readings, mentioned, scopeOf(journal, filter)),
    [trips, today, readings, mentioned, journal, filter],
  );
  return { ...grouped, settled: complete && (!searched || mentioned !== undefined), error: reasonIn(error) };
}
