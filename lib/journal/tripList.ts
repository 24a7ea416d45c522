// Keeps the store's list of trips in step with the database.
import { readFirstScreen, readSummariesAfter } from '@/lib/db/cacheRows';
import type { Sql } from '@/lib/db/sql';
import { useClock } from '@/lib/device/clock';
import { journalDatabase, showOpenFailure, useJournal } from '@/lib/journal/store';
import { latestFirst, type TripSummary } from '@/lib/rules/trips/summary';

const FIRST_SCREEN = 30;
const PAGE = 1000;

/** Reads in pages, so that other work can use the database in between, and starts again if that work changed the list. */
async function loadRest(): Promise<void> {
  const { trips: top, loaded } = useJournal.getState();
  if (loaded !== 'top') return;
  const trips: TripSummary[] = [];
  for (let full = true; full;) {
    const page = await journalDatabase().read((sql) => readSummariesAfter(sql, trips.at(-1), PAGE));
    if (useJournal.getState().trips !== top) return loadRest();
    trips.push(...page);
    full = page.length === PAGE;
  }
  useJournal.setState({ trips, loaded: 'all' });
}

export function readListTop(sql: Sql): Promise<TripSummary[]> {
  return readFirstScreen(sql, useClock.getState().today, FIRST_SCREEN);
}

/** Shows the top of the list at once, however long the journal is. The rest follows. */
export function showListFrom(top: TripSummary[]): void {
  useJournal.setState({ trips: top, loaded: top.length < FIRST_SCREEN ? 'all' : 'top' });
  loadRest().catch(showOpenFailure);
}

/** Puts one trip's row in its place, or with null takes it out. */
export function showRow(id: string, summary: TripSummary | null): void {
  const trips = useJournal.getState().trips.filter((other) => other.id !== id);
  if (summary) {
    const next = trips.findIndex((other) => latestFirst(summary, other) < 0);
    trips.splice(next < 0 ? trips.length : next, 0, summary);
  }
  useJournal.setState({ trips });
}
