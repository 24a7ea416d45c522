import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { type RefObject, useEffect, useRef } from 'react';
import { ask } from '@/components/kit/dialogs';
import { Trash } from '@/components/kit/icons';
import { guardBrowserBack } from '@/components/shell/browserBack';
import { goBack } from '@/components/shell/navigate';
import type { DraftKey } from '@/lib/formats/draft';
import { dropDraft, flushDrafts } from '@/lib/journal/drafts';

type Guard = { finished: RefObject<boolean>; finish: () => void };

/**
 * Asks what becomes of unsaved work before Cancel, a swipe or Back leaves its screen. `outcome` says what discarding
 * it leaves. Call `finish` once the work is saved.
 */
export function useLeaveGuard(unsaved: boolean, draft: DraftKey, outcome: string): Guard {
  const navigation = useNavigation();
  const finished = useRef(false);
  const finish = (): void => {
    finished.current = true;
    dropDraft(draft);
  };

  useEffect(() => guardBrowserBack({ applies: () => unsaved && !finished.current, onBack: goBack }), [unsaved]);
  usePreventRemove(unsaved, async ({ data }) => {
    if (!finished.current) {
      const answer = await ask({
        icon: Trash,
        title: 'Discard changes?',
        message: outcome,
        choices: [{ label: 'Discard', kind: 'danger' }, { label: 'Keep as draft' }, { label: 'Keep editing' }],
      });
      if (answer === 'Keep editing') return;
      if (answer === 'Discard') dropDraft(draft);
      flushDrafts();
      finished.current = true;
    }
    navigation.dispatch(data.action);
  });

  return { finished, finish };
}
