import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { type RefObject, useEffect, useRef } from 'react';
import { ask } from '@/components/kit/dialogs';
import { Trash } from '@/components/kit/icons';
import { discardWithUndo } from '@/components/parts/drafts/discard';
import { guardBrowserBack } from '@/components/shell/browserBack';
import { goBack } from '@/components/shell/navigate';
import type { DraftKey } from '@/lib/formats/draft';
import { flushDrafts } from '@/lib/journal/drafts';

type Work = {
  draft: DraftKey;
  unsaved: boolean;
  /** It began from a draft that was kept earlier. */
  resumed: boolean;
  /** What discarding it leaves. */
  outcome: string;
};

/** The form is `finished` once it has been saved or left, and then keeps no draft. Call `finish` after a save. */
type Guard = { finished: RefObject<boolean>; finish: () => void };

/** Asks what becomes of unsaved work before Cancel, a swipe or Back leaves its screen. */
export function useLeaveGuard({ draft, unsaved, resumed, outcome }: Work): Guard {
  const navigation = useNavigation();
  const finished = useRef(false);
  const finish = (): void => void (finished.current = true);

  useEffect(() => guardBrowserBack({ applies: () => unsaved && !finished.current, onBack: goBack }), [unsaved]);
  usePreventRemove(unsaved, async ({ data }) => {
    if (!finished.current) {
      const answer = await ask({
        icon: Trash,
        title: 'Discard changes?',
        message: resumed ? `The whole draft goes, also what you typed earlier. ${outcome}` : outcome,
        choices: [{ label: 'Discard', kind: 'danger' }, { label: 'Keep as draft' }, { label: 'Keep editing' }],
      });
      if (answer === 'Keep editing') return;
      finished.current = true;
      if (answer === 'Discard') await discardWithUndo(draft);
      else flushDrafts();
    }
    navigation.dispatch(data.action);
  });

  return { finished, finish };
}
