import { useIsFocused } from 'expo-router';
import { useLayoutEffect, useState } from 'react';
import { useJournal } from '@/lib/journal/store';
import type { TripSummary } from '@/lib/rules/trips/summary';

const CATCH_UP_MS = 400;

/**
 * The journal, for a tab. A tab that is out of view catches up after the screen in front has shown the change. It
 * waits on a timer, because FlashList changes its own state while it renders: a deferred render that React throws
 * away would leave it with the rows of one journal and the data of another.
 */
export function useTrips(): TripSummary[] {
  const focused = useIsFocused();
  const [trips, setTrips] = useState(useJournal.getState().trips);
  useLayoutEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const catchUp = (): void => setTrips(useJournal.getState().trips);
    catchUp();
    const stop = useJournal.subscribe(() => {
      clearTimeout(timer);
      if (focused) catchUp();
      else timer = setTimeout(catchUp, CATCH_UP_MS);
    });
    return () => {
      stop();
      clearTimeout(timer);
    };
  }, [focused]);
  return trips;
}
