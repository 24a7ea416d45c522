// The one owner of unsaved work. Memory holds the drafts as they are, and each row follows its draft.
import { create } from 'zustand';
import { WAITS } from '@/constants/limits';
import { eraseDraft, readDraftRows, writeDraft } from '@/lib/db/draftRows';
import { type Sql, transaction } from '@/lib/db/sql';
import { recordFailure } from '@/lib/device/failures';
import { newId } from '@/lib/device/newId';
import { type Draft, type DraftKey, type FormDraft, readDraft, type TextDraft, textOfDraft } from '@/lib/formats/draft';
import { journalDatabase } from '@/lib/journal/store';

/** The drafts that screens offer, oldest first. */
export const useDrafts = create<{ drafts: Draft[] }>(() => ({ drafts: [] }));

/** What has been typed since the last flush, by name. Screens do not render again for it. */
const typed = new Map<string, Draft>();
let timer: ReturnType<typeof setTimeout> | undefined;

export const nameOfDraft = ({ kind, tripId, date = '' }: DraftKey): string => `${kind} ${tripId} ${date}`;

/** Drafts that go and drafts that come, in that order. */
export type DraftChanges = { removed: DraftKey[]; added: Draft[] };

export function findDraft<Key extends DraftKey>(key: Key) {
  const name = nameOfDraft(key);
  const found = typed.get(name) ?? useDrafts.getState().drafts.find((draft) => nameOfDraft(draft) === name);
  return found as (Key['kind'] extends 'form' ? FormDraft : TextDraft) | undefined;
}

export const draftsOf = (tripId: string): Draft[] =>
  useDrafts.getState().drafts.filter((draft) => draft.tripId === tripId);

export async function storeDraftChanges(sql: Sql, { removed, added }: DraftChanges): Promise<void> {
  for (const key of removed) await eraseDraft(sql, key);
  for (const draft of added) await writeDraft(sql, draft);
}

export function showDraftChanges({ removed, added }: DraftChanges): void {
  const names = [...removed, ...added].map(nameOfDraft);
  if (names.length === 0) return;
  for (const name of names) typed.delete(name);
  const others = useDrafts.getState().drafts.filter((draft) => !names.includes(nameOfDraft(draft)));
  useDrafts.setState({ drafts: [...others, ...added] });
}

/** The draft is looked up when its turn comes, so a save that cleared it meanwhile leaves no row behind. */
function updateRow(key: DraftKey): void {
  journalDatabase()
    .write((sql) => {
      const draft = findDraft(key);
      return draft ? writeDraft(sql, draft) : eraseDraft(sql, key);
    })
    .catch(recordFailure('Your draft could not be kept'));
}

export function flushDrafts(): void {
  clearTimeout(timer);
  timer = undefined;
  const added = [...typed.values()];
  showDraftChanges({ removed: [], added });
  added.forEach(updateRow);
}

/** Stores a draft shortly. The wait does not start again with each key, so steady typing is stored too. */
export function keepDraft(draft: Draft): void {
  typed.set(nameOfDraft(draft), draft);
  timer ??= setTimeout(flushDrafts, WAITS.draft);
}

/** For a draft that holds nothing unsaved any more. To throw away what was typed, use `discardDraft`. */
export function dropDraft(key: DraftKey): void {
  if (!findDraft(key)) return;
  showDraftChanges({ removed: [key], added: [] });
  updateRow(key);
}

/** The text of a draft that cannot be read becomes a note of no trip, which nothing else overwrites. */
async function rescue(sql: Sql, row: DraftKey & { body: string }): Promise<Draft> {
  const note: Draft = {
    kind: 'note',
    tripId: newId(),
    title: 'Recovered draft',
    base: '',
    text: textOfDraft(row.body),
  };
  await transaction(sql, () => storeDraftChanges(sql, { removed: [row], added: [note] })).catch(
    recordFailure('A recovered draft could not be stored'),
  );
  return note;
}

export async function loadDrafts(sql: Sql): Promise<void> {
  const drafts: Draft[] = [];
  for (const row of await readDraftRows(sql)) drafts.push(readDraft(row.body) ?? (await rescue(sql, row)));
  useDrafts.setState({ drafts });
}
