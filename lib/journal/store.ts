import { create } from 'zustand';
import { readCharactersWritten } from '@/lib/db/backupCounters';
import { readFirstScreen, readSummariesAfter } from '@/lib/db/cacheRows';
import { connect } from '@/lib/db/connect';
import { isDamage } from '@/lib/db/damage';
import { createDatabase, type Database, NewerDatabase } from '@/lib/db/database';
import type { Sql } from '@/lib/db/sql';
import { useClock } from '@/lib/device/clock';
import type { Draft } from '@/lib/formats/draft';
import { readDrafts } from '@/lib/journal/readDrafts';
import { fullReasonOf, reasonOf } from '@/lib/rules/text/reason';
import type { Trip } from '@/lib/rules/trips/schema';
import type { TripSummary } from '@/lib/rules/trips/summary';

export type OpenFailure = { kind: 'newer' | 'otherTab' | 'damaged' | 'unreadable'; reason: string };

type Journal = {
  /** Latest first. Until `loaded` is "all" it holds only the top of the list. */
  trips: TripSummary[];
  loaded: 'none' | 'top' | 'all';
  /** From 0 to 1, while a long journal is made ready for a new version of the app. */
  preparing: number | null;
  failure: OpenFailure | null;
  /** Damage has been met. Whatever it does not touch still works. */
  damaged: boolean;
  drafts: Draft[];
  /** The trip saved last, so that Detail shows a change without reading it back. */
  lastSaved: Trip | null;
  changes: number;
  restores: number;
  /** Rises when trips are added or restored. */
  arrivals: number;
  charactersWritten: number;
};

const CLOSED: Journal = {
  trips: [],
  loaded: 'none',
  preparing: null,
  failure: null,
  damaged: false,
  drafts: [],
  lastSaved: null,
  changes: 0,
  restores: 0,
  arrivals: 0,
  charactersWritten: 0,
};
const FIRST_SCREEN = 30;
const PAGE = 1000;

export const useJournal = create<Journal>(() => CLOSED);

let opened: Database;

export function journalDatabase(): Database {
  return opened;
}

function failWith(error: unknown): void {
  const reason = reasonOf(error);
  const lockedByTab = /NoModificationAllowedError|createSyncAccessHandle/.test(fullReasonOf(error));
  const kind =
    error instanceof NewerDatabase ? 'newer' : lockedByTab ? 'otherTab' : isDamage(error) ? 'damaged' : 'unreadable';
  useJournal.setState({ failure: { kind, reason } });
}

/** Reads in pages, so that other work can use the database in between, and starts again if that work changed a trip. */
async function loadAll(database: Database): Promise<void> {
  const { changes } = useJournal.getState();
  const trips: TripSummary[] = [];
  for (let full = true; full;) {
    const page = await database.read((sql) => readSummariesAfter(sql, trips.at(-1), PAGE));
    if (useJournal.getState().changes !== changes) return loadAll(database);
    trips.push(...page);
    full = page.length === PAGE;
  }
  useJournal.setState({ trips, loaded: 'all' });
}

/** Resolves once the top of the list can be shown, however long the journal is. The rest follows. */
async function load(alsoRead?: (sql: Sql) => Promise<Partial<Journal>>): Promise<void> {
  try {
    const [trips, also] = await opened.read((sql) =>
      Promise.all([readFirstScreen(sql, useClock.getState().today, FIRST_SCREEN), alsoRead?.(sql)]),
    );
    const complete = trips.length < FIRST_SCREEN;
    useJournal.setState({ ...also, trips, loaded: complete ? 'all' : 'top' });
    if (!complete) loadAll(opened).catch(failWith);
  } catch (error) {
    failWith(error);
  }
}

export function openJournal(): Promise<void> {
  useJournal.setState(CLOSED);
  opened = createDatabase(connect(), {
    onPreparing: (preparing) => useJournal.setState({ preparing }),
    onDamage: () => useJournal.setState({ damaged: true }),
  });
  return load(async (sql) => {
    const [drafts, charactersWritten] = await Promise.all([readDrafts(sql), readCharactersWritten(sql)]);
    return { preparing: null, drafts, charactersWritten };
  });
}

/** Shows the journal after many trips have come or gone at once. */
export function reloadTrips(): Promise<void> {
  useJournal.setState(({ changes, arrivals }) => ({ lastSaved: null, changes: changes + 1, arrivals: arrivals + 1 }));
  return load();
}

export function reloadAfterRestore(): Promise<void> {
  useJournal.setState(({ restores }) => ({ restores: restores + 1 }));
  return reloadTrips();
}
