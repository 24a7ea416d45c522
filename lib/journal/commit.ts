import { recordChange, recordRestore } from '@/lib/db/backupCounters';
import { type Sql, transaction } from '@/lib/db/sql';
import { type DraftChanges, flushDrafts, showDraftChanges, storeDraftChanges } from '@/lib/journal/drafts';
import { refreshQueries } from '@/lib/journal/queryClient';
import { type ChangeKind, journalDatabase, useJournal } from '@/lib/journal/store';
import { readListTop, showListFrom, showRow } from '@/lib/journal/tripList';
import type { TripSummary } from '@/lib/rules/trips/summary';

/** A change under way. Its work writes through `sql`, and fills in the rest for the commit to follow up. */
export type Change = {
  sql: Sql;
  /** Left out if the user changed no trip, as when a photo's size is learned. The revision then stays, and no backup starts. */
  kind?: ChangeKind;
  /** The trips that it touched, each with its new row: null for one that has gone, undefined for a row that is as it was. */
  rows: Map<string, TripSummary | null | undefined>;
  drafts: DraftChanges;
  /** About how many characters the user added. */
  written: number;
};

/** Takes a change back, as part of another. Returns the names of what was edited since, which it leaves alone. */
export type Inverse = (change: Change) => Promise<string[]>;

/** Commits a change's inverse, and resolves with the names of what that left alone. */
export type Undo = () => Promise<string[]>;

const isSweeping = ({ kind, rows }: Change): boolean => kind === 'restore' || rows.size > 1;

/** Ends a change's transaction. Returns the top of the list if that has to be shown anew. */
async function complete(change: Change): Promise<TripSummary[] | undefined> {
  const { sql, kind, drafts, written } = change;
  await storeDraftChanges(sql, drafts);
  if (kind) await (kind === 'restore' ? recordRestore(sql) : recordChange(sql, written));
  return isSweeping(change) ? readListTop(sql) : undefined;
}

function updateStore({ kind, rows, drafts, written }: Change, top: TripSummary[] | undefined): void {
  showDraftChanges(drafts);
  if (top) showListFrom(top);
  else for (const [id, row] of rows) if (row !== undefined) showRow(id, row);
  if (!kind) return;
  useJournal.setState(({ charactersWritten }) => ({
    lastChange: { kind },
    charactersWritten: charactersWritten + written,
  }));
}

/**
 * The one way to write to the journal. The work, its drafts and the revision are one transaction. The store follows
 * before any other work has its turn, and the queries before this resolves. A failure changes none of them.
 */
export async function commit(work: (change: Change) => Promise<Inverse | void>): Promise<Undo> {
  flushDrafts();
  const { change, inverse } = await journalDatabase().read(async (sql) => {
    const begun: Change = { sql, rows: new Map(), drafts: { removed: [], added: [] }, written: 0 };
    const done = await transaction(sql, async () => ({ inverse: await work(begun), top: await complete(begun) }));
    updateStore(begun, done.top);
    return { change: begun, inverse: done.inverse };
  });
  await refreshQueries(isSweeping(change) ? 'all' : [...change.rows.keys()], change.kind !== undefined);

  return async () => {
    if (!inverse) throw new Error('This change has no way back');
    let leftAlone: string[] = [];
    await commit(async (undoing) => void (leftAlone = await inverse(undoing)));
    return leftAlone;
  };
}

/** One Undo for changes that were made one after the other. */
export function undoAll(undos: Undo[]): Undo {
  return async () => {
    const leftAlone: string[] = [];
    for (const undo of [...undos].reverse()) leftAlone.push(...(await undo()));
    return [...new Set(leftAlone)];
  };
}
