import { router, useNavigation } from 'expo-router';
import { useCallback, useReducer } from 'react';
import { TripNotHere } from '@/components/parts/trip/TripNotHere';
import { EditorForm } from '@/components/screens/editor/EditorForm';
import { tripHref } from '@/components/shell/navigate';
import { notify } from '@/components/shell/notify';
import { useLoaded } from '@/hooks/useLoaded';
import {
  type EditorRequest,
  type EditorSession,
  mergedSession,
  newTripSession,
  openSession,
} from '@/lib/journal/editorSession';
import { followUpForm } from '@/lib/rules/trips/form';

type Sittings = { sitting: number; following?: EditorSession };

const nextSitting = ({ sitting }: Sittings, following: EditorSession): Sittings => ({
  sitting: sitting + 1,
  following,
});

export function EditorScreen({ id, again, start, orphan }: EditorRequest) {
  const navigation = useNavigation();
  const opened = useLoaded(useCallback(() => openSession({ id, again, start, orphan }), [id, again, start, orphan]));
  const [{ following, sitting }, goOnWith] = useReducer(nextSitting, { sitting: 0 });
  const session = following ?? opened.value;

  const showDetail = (savedId: string): void => {
    const behind = navigation.getState()?.routes.at(-2)?.params as { id?: string } | undefined;
    if (behind?.id === savedId) router.back();
    else router.replace(tripHref(savedId));
  };

  if (opened.error) return <TripNotHere reason={opened.error} />;
  if (!session) return null;
  return (
    <EditorForm
      key={`${session.tripId} ${sitting}`}
      session={session}
      onSaved={showDetail}
      onAddAnother={(_, fields) => {
        notify(`Saved "${fields.title}"`);
        goOnWith({ ...newTripSession(followUpForm(fields)), lastCompanions: fields.companions });
      }}
      onOverfull={(edit) => {
        notify('Both are here, and are too long together. Shorten them, then save.');
        goOnWith(mergedSession(session.tripId, edit));
      }}
    />
  );
}
