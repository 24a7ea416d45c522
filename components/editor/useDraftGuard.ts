import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useEffect, useRef, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { guardBrowserBack } from '@/components/shell/browserBack';
import { goBack } from '@/components/shell/navigate';
import { confirmDiscard, type Dialogs } from '@/components/shell/useDialog';
import { dropDraft, keepDraft } from '@/lib/journal/drafts';
import type { EditorSession } from '@/lib/journal/editorSession';
import type { TripForm } from '@/lib/rules/trips/form';
import type { TripFields } from '@/lib/rules/trips/schema';

const asText = (form: TripForm): string => JSON.stringify({ ...form, followNights: null });

/**
 * Keeps a draft for as long as the form differs from how it opened, and asks before Cancel, a swipe or Back discards
 * it. Returns a function that stands the guard down once the work is saved.
 */
export function useDraftGuard(
  session: EditorSession,
  form: UseFormReturn<TripForm, unknown, TripFields>,
  dialogs: Dialogs,
): () => void {
  const navigation = useNavigation();
  const [unsaved, setUnsaved] = useState(session.resumed);
  const finished = useRef(false);
  const { tripId, base } = session;

  useEffect(() => {
    const opened = asText(session.form);
    return form.subscribe({
      formState: { values: true },
      callback: ({ values }) => {
        if (finished.current) return;
        const changed = session.resumed || asText(values) !== opened;
        setUnsaved(changed);
        if (changed) keepDraft({ kind: 'form', tripId, base, form: { ...values } });
        else dropDraft({ kind: 'form', tripId });
      },
    });
  }, [form, session, tripId, base]);

  const finish = useCallback(() => {
    finished.current = true;
    dropDraft({ kind: 'form', tripId });
  }, [tripId]);

  useEffect(() => guardBrowserBack({ applies: () => unsaved && !finished.current, onBack: goBack }), [unsaved]);
  usePreventRemove(unsaved, async ({ data }) => {
    if (!finished.current) {
      const outcome = base ? 'The trip stays as it was last saved.' : 'This trip has not been saved.';
      if (!(await confirmDiscard(dialogs, 'Discard changes?', outcome))) return;
      finish();
    }
    navigation.dispatch(data.action);
  });

  return finish;
}
