import { WAITS } from '@/constants/limits';
import { type Draft, type DraftKey, eraseDraft, writeDraft } from '@/lib/db/draftRows';
import { recordFailure } from '@/lib/device/failures';
import { journalDatabase, useJournal } from '@/lib/journal/store';

const waiting = new Map<string, Draft>();
let timer: ReturnType<typeof setTimeout> | undefined;

const nameOf = ({ kind, tripId }: DraftKey): string => `${kind} ${tripId}`;

function without(key: DraftKey): Draft[] {
  return useJournal.getState().drafts.filter((draft) => nameOf(draft) !== nameOf(key));
}

export function findDraft<Kind extends Draft['kind']>(kind: Kind, tripId: string) {
  const name = nameOf({ kind, tripId });
  const found = waiting.get(name) ?? useJournal.getState().drafts.find((draft) => nameOf(draft) === name);
  return found as Extract<Draft, { kind: Kind }> | undefined;
}

/** Stores a draft shortly. The wait does not start again with each key, so steady typing is stored too. */
export function keepDraft(draft: Draft): void {
  waiting.set(nameOf(draft), draft);
  timer ??= setTimeout(flushDrafts, WAITS.draft);
}

export function flushDrafts(): void {
  clearTimeout(timer);
  timer = undefined;
  for (const draft of waiting.values()) {
    useJournal.setState({ drafts: [...without(draft), draft] });
    journalDatabase()
      .write((sql) => writeDraft(sql, draft))
      .catch(recordFailure('Your draft could not be kept'));
  }
  waiting.clear();
}

/** Takes a draft out of memory. The caller erases its row. */
export function forgetDraft(key: DraftKey): void {
  waiting.delete(nameOf(key));
  useJournal.setState({ drafts: without(key) });
}

export function dropDraft(key: DraftKey): void {
  if (!findDraft(key.kind, key.tripId)) return;
  forgetDraft(key);
  journalDatabase()
    .write((sql) => eraseDraft(sql, key))
    .catch(recordFailure('The draft could not be discarded'));
}
