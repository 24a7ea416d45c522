import { create } from 'zustand';
import { connect } from '@/lib/db/connect';
import { isDamage } from '@/lib/db/damage';
import { createDatabase, type Database, NewerDatabase } from '@/lib/db/database';
import { fullReasonOf, reasonOf } from '@/lib/rules/text/reason';
import type { TripSummary } from '@/lib/rules/trips/summary';

export type OpenFailure = { kind: 'newer' | 'otherTab' | 'damaged' | 'unreadable'; reason: string };

/** What the user did to the trips: changed or deleted some, added some, or replaced them all. */
export type ChangeKind = 'edit' | 'arrival' | 'restore';

type Journal = {
  /** Latest first. Until `loaded` is "all" it holds only the top of the list. */
  trips: TripSummary[];
  loaded: 'none' | 'top' | 'all';
  /** From 0 to 1, while a long journal is made ready for a new version of the app. */
  preparing: number | null;
  failure: OpenFailure | null;
  /** Damage has been met. Whatever it does not touch still works. */
  damaged: boolean;
  /** A new object for each change, which is how `afterChange` notices one. */
  lastChange: { kind: ChangeKind } | null;
  charactersWritten: number;
};

export const useJournal = create<Journal>(() => ({
  trips: [],
  loaded: 'none',
  preparing: null,
  failure: null,
  damaged: false,
  lastChange: null,
  charactersWritten: 0,
}));

let opened: Database;

export function journalDatabase(): Database {
  return opened;
}

/** Connects to the journal's file, and forgets all that was known of the last one. */
export function connectJournal(): void {
  opened = createDatabase(connect(), {
    onPreparing: (preparing) => useJournal.setState({ preparing }),
    onDamage: () => useJournal.setState({ damaged: true }),
  });
  useJournal.setState(useJournal.getInitialState());
}

/** Calls back after each change that the user makes to the trips. Returns how to stop. */
export function afterChange(listener: (kind: ChangeKind) => void): () => void {
  return useJournal.subscribe(({ lastChange }, before) => {
    if (lastChange && lastChange !== before.lastChange) listener(lastChange.kind);
  });
}

/** Calls back when the journal is opened anew, as after a recovery. Returns how to stop. */
export function afterReopening(listener: () => void): () => void {
  return useJournal.subscribe(({ loaded }, before) => {
    if (loaded === 'none' && before.loaded !== 'none') listener();
  });
}

/** Puts a screen that says why the journal cannot be shown in place of the app. */
export function showOpenFailure(error: unknown): void {
  const reason = reasonOf(error);
  const lockedByTab = /NoModificationAllowedError|createSyncAccessHandle/.test(fullReasonOf(error));
  const kind =
    error instanceof NewerDatabase ? 'newer' : lockedByTab ? 'otherTab' : isDamage(error) ? 'damaged' : 'unreadable';
  useJournal.setState({ failure: { kind, reason } });
}
