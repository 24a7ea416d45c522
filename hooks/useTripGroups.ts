import { useMemo } from 'react';
import { useLoaded } from '@/hooks/useLoaded';
import { useTrips } from '@/hooks/useTrips';
import { useClock } from '@/lib/device/clock';
import { findMentioning } from '@/lib/journal/actions';
import { useJournal } from '@/lib/journal/store';
import { groupTrips, type TripGroup } from '@/lib/rules/search/sections';

/**
 * The Trips screen's groups for some search words. Titles and addresses are matched at once, in memory. The long texts
 * are searched by SQLite, off the JavaScript thread, and `settled` is false until its first answer.
 */
export function useTripGroups(words: string[]): { groups: TripGroup[]; settled: boolean; error?: string } {
  const trips = useTrips();
  const complete = useJournal((journal) => journal.loaded === 'all');
  const today = useClock((clock) => clock.today);
  // Any change to the journal may add or remove a mention.
  const searched = useJournal(({ changes }) => words.length > 0 && changes + 1);
  const mentions = useLoaded(
    useMemo(
      () => async (wanted: () => boolean) => (searched ? new Set(await findMentioning(words, wanted)) : undefined),
      [words, searched],
    ),
  );
  // The last keystroke's answer stands for the few frames until the next, so that the list does not flicker.
  const mentioned = mentions.value;
  const groups = useMemo(() => groupTrips(trips, today, words, mentioned), [trips, today, words, mentioned]);
  return { groups, settled: complete && (!searched || mentioned !== undefined), error: mentions.error };
}
