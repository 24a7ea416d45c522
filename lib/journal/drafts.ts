import { WAITS } from '@/constants/limits';
import { eraseDraft, writeDraft } from '@/lib/db/draftRows';
import { recordFailure } from '@/lib/device/failures';
import type { Draft, DraftKey, FormDraft, TextDraft } from '@/lib/formats/draft';
import { journalDatabase, useJournal } from '@/lib/journal/store';
import type { Day } from '@/lib/rules/dates/day';
import type { DayPart } from '@/lib/rules/days/days';

const waiting = new Map<string, Draft>();
let timer: ReturnType<typeof setTimeout> | undefined;

export const nameOfDraft = ({ kind, tripId, date = '' }: DraftKey): string => `${kind} ${tripId} ${date}`;

function without(key: DraftKey): Draft[] {
  return useJournal.getState().drafts.filter((draft) => nameOfDraft(draft) !== nameOfDraft(key));
}

export function findDraft<Key extends DraftKey>(key: Key) {
  const name = nameOfDraft(key);
  const found = waiting.get(name) ?? useJournal.getState().drafts.find((draft) => nameOfDraft(draft) === name);
  return found as (Key['kind'] extends 'form' ? FormDraft : TextDraft) | undefined;
}

/** Stores a draft shortly. The wait does not start again with each key, so steady typing is stored too. */
export function keepDraft(draft: Draft): void {
  waiting.set(nameOfDraft(draft), draft);
  timer ??= setTimeout(flushDrafts, WAITS.draft);
}

/** Puts a draft among those that are offered. The caller stores its row. */
export function showDraft(draft: Draft): void {
  useJournal.setState({ drafts: [...without(draft), draft] });
}

export function flushDrafts(): void {
  clearTimeout(timer);
  timer = undefined;
  for (const draft of waiting.values()) {
    showDraft(draft);
    journalDatabase()
      .write((sql) => writeDraft(sql, draft))
      .catch(recordFailure('Your draft could not be kept'));
  }
  waiting.clear();
}

export type DayMove = (date: Day, part: DayPart) => Day;

/** All drafts but `except`, with those of a trip's days on the days that their text has moved to. */
export function movedDrafts(tripId: string, move: DayMove, except?: DraftKey): Draft[] {
  return (except ? without(except) : useJournal.getState().drafts).map((draft) => {
    if (draft.tripId !== tripId || (draft.kind !== 'plan' && draft.kind !== 'diary')) return draft;
    const { date, to, kind } = draft;
    return { ...draft, date: date && move(date, kind), to: to && move(to, kind) };
  });
}

/** Takes a draft out of memory. The caller erases its row. */
export function forgetDraft(key: DraftKey): void {
  waiting.delete(nameOfDraft(key));
  useJournal.setState({ drafts: without(key) });
}

export function dropDraft(key: DraftKey): void {
  if (!findDraft(key)) return;
  forgetDraft(key);
  journalDatabase()
    .write((sql) => eraseDraft(sql, key))
    .catch(recordFailure('The draft could not be discarded'));
}
