import { KeepOrDropCard } from '@/components/kit/KeepOrDropCard';
import { openEditor, openPaste, openTrip, openWriter } from '@/components/shell/navigate';
import { notifyFailure } from '@/components/shell/notify';
import { offerUndo } from '@/components/shell/undoOffers';
import { useRegion } from '@/lib/device/region';
import type { Draft } from '@/lib/formats/draft';
import { loadTrip } from '@/lib/journal/actions';
import { dropDraft, findDraft, flushDrafts, keepDraft, nameOfDraft } from '@/lib/journal/drafts';
import { useJournal } from '@/lib/journal/store';
import { formatDay } from '@/lib/rules/dates/format';

/** A text opens over its trip's page, which is opened first unless the offer was made there. */
async function resume(draft: Draft, onItsPage: boolean): Promise<void> {
  if (draft.kind === 'form') return openEditor({ id: draft.tripId });
  if (!(await loadTrip(draft.tripId))) return openEditor({ orphan: nameOfDraft(draft) });
  if (!onItsPage) openTrip(draft.tripId, draft.date);
  if (draft.kind === 'paste') openPaste(draft.tripId);
  else openWriter(draft);
}

function discard(draft: Draft): void {
  dropDraft(draft);
  offerUndo('Draft discarded', describe(draft)[1], async () => {
    if (findDraft(draft)) throw new Error('There is a newer draft in its place');
    keepDraft(draft);
    flushDrafts();
  });
}

function describe(draft: Draft): [what: string, title: string] {
  if (draft.kind !== 'form') {
    const day = draft.date ? ` · ${formatDay(draft.date, useRegion.getState().locale, 'inTrip')}` : '';
    return [`Unsaved ${draft.kind === 'paste' ? 'plan' : draft.kind}${day}`, draft.title];
  }
  return [draft.base ? 'Unsaved changes' : 'Unsaved new trip', draft.form.title.trim() || 'Untitled'];
}

/** Every piece of unsaved work, or those of one trip. */
export function DraftOffers({ tripId }: { tripId?: string }) {
  const drafts = useJournal((journal) => journal.drafts).filter((draft) => !tripId || draft.tripId === tripId);
  return drafts.map((draft) => {
    const [what, title] = describe(draft);
    return (
      <KeepOrDropCard
        key={nameOfDraft(draft)}
        about={what}
        title={title}
        keep="Continue draft"
        onKeep={() => resume(draft, Boolean(tripId)).catch(notifyFailure('The draft could not be opened'))}
        drop="Discard draft"
        onDrop={() => discard(draft)}
      />
    );
  });
}
