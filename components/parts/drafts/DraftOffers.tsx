import { KeepOrDropCard } from '@/components/kit/KeepOrDropCard';
import { discardWithUndo, titleOfDraft } from '@/components/parts/drafts/discard';
import { openEditor, openPaste, openTrip, openWriter } from '@/components/shell/navigate';
import { notifyFailure } from '@/components/shell/notify';
import { useRegion } from '@/lib/device/region';
import type { Draft } from '@/lib/formats/draft';
import { nameOfDraft, useDrafts } from '@/lib/journal/drafts';
import { adoptText } from '@/lib/journal/editorSession';
import { tripQuery } from '@/lib/journal/queries';
import { queryClient } from '@/lib/journal/queryClient';
import { formatDay } from '@/lib/rules/dates/format';

/** A text opens over its trip's page, which is opened first unless the offer was made there. */
async function resume(draft: Draft, onItsPage: boolean): Promise<void> {
  if (draft.kind === 'form') return openEditor({ id: draft.tripId });
  if (!(await queryClient.fetchQuery(tripQuery(draft.tripId)))) return openEditor({ id: await adoptText(draft) });
  if (!onItsPage) openTrip(draft.tripId, draft.date);
  if (draft.kind === 'paste') openPaste(draft.tripId);
  else openWriter(draft);
}

function describe(draft: Draft, locale: string): string {
  if (draft.kind === 'form') return draft.base ? 'Unsaved changes' : 'Unsaved new trip';
  const day = draft.date ? ` · ${formatDay(draft.date, locale, 'inTrip')}` : '';
  return `Unsaved ${draft.kind === 'paste' ? 'plan' : draft.kind}${day}`;
}

/** Every piece of unsaved work, or those of one trip. */
export function DraftOffers({ tripId }: { tripId?: string }) {
  const locale = useRegion((region) => region.locale);
  const drafts = useDrafts().drafts.filter((draft) => !tripId || draft.tripId === tripId);
  return drafts.map((draft) => (
    <KeepOrDropCard
      key={nameOfDraft(draft)}
      about={describe(draft, locale)}
      title={titleOfDraft(draft)}
      keep="Continue draft"
      onKeep={() => resume(draft, Boolean(tripId)).catch(notifyFailure('The draft could not be opened'))}
      drop="Discard draft"
      onDrop={() => discardWithUndo(draft)}
    />
  ));
}
