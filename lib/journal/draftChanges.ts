// What becomes of drafts in a commit.
import type { Sql } from '@/lib/db/sql';
import { readTrip } from '@/lib/db/tripRows';
import { type Draft, type DraftKey, targetOf, type TextDraft } from '@/lib/formats/draft';
import { type Change, commit, type Undo } from '@/lib/journal/commit';
import { draftsOf, findDraft, nameOfDraft } from '@/lib/journal/drafts';
import { readSavedText } from '@/lib/journal/requireTrip';
import { keepIfReplaced } from '@/lib/journal/versions';
import type { Day } from '@/lib/rules/dates/day';
import { addedAfter, type DayPart } from '@/lib/rules/days/days';
import { dateAfter, type DayMove } from '@/lib/rules/days/moves';
import { storableText } from '@/lib/rules/text/plain';

export type DayDraft = TextDraft & { kind: DayPart; date: Day };

/** A trip's drafts as the change leaves them so far. */
export function draftsAfter({ drafts }: Change, tripId: string): Draft[] {
  const removed = drafts.removed.map(nameOfDraft);
  return [...draftsOf(tripId).filter((draft) => !removed.includes(nameOfDraft(draft))), ...drafts.added];
}

/** The drafts of a trip's plans and diaries as the change leaves them so far. */
export function dayDrafts(change: Change, tripId: string): DayDraft[] {
  return draftsAfter(change, tripId).filter((draft): draft is DayDraft => draft.date !== undefined);
}

export function replaceDayDrafts(change: Change, tripId: string, drafts: DayDraft[]): void {
  change.drafts.removed.push(...dayDrafts(change, tripId));
  change.drafts.added.push(...drafts);
}

function joined(first: DayDraft, second: DayDraft): DayDraft {
  return { ...first, base: addedAfter(first.base, second.base), text: addedAfter(first.text, second.text) };
}

/** Drafts on the days that their texts move to. Two that come to one day are joined, as their texts are. */
export function movedDrafts(drafts: DayDraft[], move: DayMove): DayDraft[] {
  const moved = new Map<string, DayDraft>();
  for (const { date, to, ...rest } of drafts) {
    const sentTo = to && move.kind === 'shift' ? dateAfter(move, to, rest.kind) : to;
    const draft = { ...rest, date: dateAfter(move, date, rest.kind), ...(sentTo && { to: sentTo }) };
    const other = moved.get(nameOfDraft(draft));
    const stays = draft.date === date;
    moved.set(nameOfDraft(draft), other ? (stays ? joined(draft, other) : joined(other, draft)) : draft);
  }
  return [...moved.values()];
}

async function keepTypedText(sql: Sql, draft: Draft): Promise<void> {
  const [target, trip] = [targetOf(draft), await readTrip(sql, draft.tripId)];
  const [began, typed] = draft.kind === 'form' ? [draft.base?.notes, draft.form.notes] : [draft.base, draft.text];
  if (!target || !trip || typed === began) return;
  await keepIfReplaced(sql, target, storableText(typed), await readSavedText(sql, trip, target));
}

/** Throws unsaved work away. What it held of a trip's notes, a plan or a diary stays as an earlier version. */
export function discardDraft(key: DraftKey): Promise<Undo> {
  return commit(async ({ sql, rows, drafts }) => {
    const draft = findDraft(key);
    if (!draft) return async () => [];
    await keepTypedText(sql, draft);
    rows.set(draft.tripId, undefined);
    drafts.removed.push(draft);
    return async (undoing) => {
      if (findDraft(draft)) return ['A newer draft'];
      undoing.drafts.added.push(draft);
      return [];
    };
  });
}
