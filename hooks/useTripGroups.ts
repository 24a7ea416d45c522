import { useMemo } from 'react';
import { useLoaded } from '@/hooks/useLoaded';
import { useTrips } from '@/hooks/useTrips';
import { useClock } from '@/lib/device/clock';
import { findMentioning } from '@/lib/journal/mentions';
import { useJournal } from '@/lib/journal/store';
import { applyFilter, type TripFilter } from '@/lib/rules/search/filter';
import type { QueryReading } from '@/lib/rules/search/query';
import { groupTrips } from '@/lib/rules/search/sections';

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
  // Any change to the journal may add or remove a mention.
  const searched = useJournal(({ changes }) => readings[0].words.length > 0 && changes + 1);
  const mentions = useLoaded(
    useMemo(
      () => async (wanted: () => boolean) =>
        searched
          ? Promise.all(
              readings.map(async ({ words }) => new Set(words.length > 0 ? await findMentioning(words, wanted) : [])),
            )
          : undefined,
      [readings, searched],
    ),
  );
  // The last keystroke's answer stands for the few frames until the next, so that the list does not flicker.
  const mentioned = mentions.value;
  const grouped = useMemo(() => groupTrips(trips, today, readings, mentioned), [trips, today, readings, mentioned]);
  return { ...grouped, settled: complete && (!searched || mentioned !== undefined), error: mentions.error };
}
