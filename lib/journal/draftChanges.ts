// What becomes of drafts in a commit.
import type { Sql } from '@/lib/db/sql';
import { readTrip } from '@/lib/db/tripRows';
import { type Draft, type DraftKey, targetOf } from '@/lib/formats/draft';
import { type Change, commit, type Undo } from '@/lib/journal/commit';
import { draftsOf, findDraft, nameOfDraft } from '@/lib/journal/drafts';
import { readSavedText } from '@/lib/journal/requireTrip';
import { keepIfReplaced } from '@/lib/journal/versions';
import { shiftDays } from '@/lib/rules/dates/day';
import { dateAfter, type DayMove } from '@/lib/rules/days/moves';
import { storableText } from '@/lib/rules/text/plain';

/** A trip's drafts as the change leaves them so far. */
export function draftsAfter({ drafts }: Change, tripId: string): Draft[] {
  const removed = drafts.removed.map(nameOfDraft);
  return [...draftsOf(tripId).filter((draft) => !removed.includes(nameOfDraft(draft))), ...drafts.added];
}

/** Takes the drafts of a trip's days along with their texts. */
export function moveDrafts(change: Change, tripId: string, move: DayMove): void {
  const { drafts } = change;
  for (const draft of draftsAfter(change, tripId)) {
    if ((draft.kind !== 'plan' && draft.kind !== 'diary') || !draft.date) continue;
    const to = draft.to && move.kind === 'shift' ? shiftDays(draft.to, move.by) : draft.to;
    drafts.removed.push(draft);
    drafts.added.push({ ...draft, date: dateAfter(move, draft.date, draft.kind), to });
  }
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
