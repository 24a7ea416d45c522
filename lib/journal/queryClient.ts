import { notifyManager, QueryClient } from '@tanstack/react-query';
import { afterReopening } from '@/lib/journal/store';

// The default is a timer, which would show a saved tick as unticked for a frame.
notifyManager.setScheduler(queueMicrotask);

/** The library's defaults are for a network. Here nothing waits for one, and only a commit makes an answer old. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      retry: false,
      staleTime: Infinity,
      refetchOnWindowFocus: false,
      refetchOnReconnect: false,
      gcTime: 0,
    },
  },
});

/** What the keys of the journal's queries begin with, by what makes them old. */
export const KEYS = {
  all: ['journal'],
  trip: (id: string) => ['journal', 'trip', id],
  search: ['journal', 'search'],
  deleted: ['journal', 'deleted'],
};

/** What no screen shows is forgotten, so that it is never drawn, even for a frame, as it used to be. */
function refresh(queryKey: string[]): Promise<void> {
  queryClient.removeQueries({ queryKey, type: 'inactive' });
  return queryClient.invalidateQueries({ queryKey });
}

/** Resolves once what is on screen of the changed trips has been read again. It does not wait for a search. */
export async function refreshQueries(tripIds: string[] | 'all', wordsChanged: boolean): Promise<void> {
  if (tripIds === 'all') return refresh(KEYS.all);
  const shown = [...tripIds.map(KEYS.trip), KEYS.deleted].map(refresh);
  if (wordsChanged) void refresh(KEYS.search);
  await Promise.all(shown);
}

afterReopening(() => void refresh(KEYS.all));
