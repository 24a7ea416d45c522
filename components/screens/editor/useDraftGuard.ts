import isEqual from 'fast-deep-equal';
import { useEffect, useEffectEvent, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useLeaveGuard } from '@/components/parts/drafts/useLeaveGuard';
import { dropDraft } from '@/lib/journal/drafts';
import { type EditorSession, keepSession } from '@/lib/journal/editorSession';
import type { TripForm } from '@/lib/rules/trips/form';
import type { TripFields } from '@/lib/rules/trips/schema';

/** Keeps a draft for as long as the form differs from how it opened. */
export function useDraftGuard(
  session: EditorSession,
  form: UseFormReturn<TripForm, unknown, TripFields>,
): ReturnType<typeof useLeaveGuard> {
  const [unsaved, setUnsaved] = useState(session.resumed);
  const draft = { kind: 'form', tripId: session.tripId } as const;
  const outcome = session.base ? 'The trip stays as it was last saved.' : 'This trip has not been saved.';
  const guard = useLeaveGuard({ draft, unsaved, resumed: session.resumed, outcome });

  const onChange = useEffectEvent((values: TripForm) => {
    if (guard.finished.current) return;
    const changed = session.resumed || !isEqual({ ...values, followNights: session.form.followNights }, session.form);
    setUnsaved(changed);
    if (changed) keepSession({ ...session, form: { ...values } });
    else dropDraft(draft);
  });
  useEffect(() => form.subscribe({ formState: { values: true }, callback: ({ values }) => onChange(values) }), [form]);

  // Leaving a date field rewords it, which can begin a draft again while the save runs.
  const finish = (): void => {
    guard.finish();
    dropDraft(draft);
  };
  return { ...guard, finish };
}
