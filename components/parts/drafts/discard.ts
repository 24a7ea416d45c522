import { notifyFailure } from '@/components/shell/notify';
import { offerUndo } from '@/components/shell/undoOffers';
import type { Draft, DraftKey } from '@/lib/formats/draft';
import { discardDraft } from '@/lib/journal/draftChanges';
import { findDraft } from '@/lib/journal/drafts';

export const titleOfDraft = (draft: Draft): string =>
  draft.kind === 'form' ? draft.form.title.trim() || 'Untitled' : draft.title;

/** Throws a draft away, and offers to bring it back. */
export async function discardWithUndo(key: DraftKey): Promise<void> {
  const draft = findDraft(key);
  if (!draft) return;
  await discardDraft(key).then(
    (undo) => offerUndo('Draft discarded', titleOfDraft(draft), undo),
    notifyFailure('The draft could not be discarded'),
  );
}
