import { router, useNavigation } from 'expo-router';
import { useCallback, useState } from 'react';
import { Platform } from 'react-native';
import { EditorForm } from '@/components/editor/EditorForm';
import { ErrorScreen } from '@/components/ErrorScreen';
import { goBack, tripHref } from '@/components/shell/navigate';
import { notify } from '@/components/shell/notify';
import { ToastHost } from '@/components/shell/ToastHost';
import { useLoaded } from '@/hooks/useLoaded';
import { type EditorRequest, type EditorSession, newTripSession, openSession } from '@/lib/journal/editorSession';
import { followUpForm } from '@/lib/rules/trips/form';

export function EditorScreen({ id, again, start, note }: EditorRequest) {
  const navigation = useNavigation();
  const opened = useLoaded(useCallback(() => openSession({ id, again, start, note }), [id, again, start, note]));
  const [following, setFollowing] = useState<EditorSession>();
  const session = following ?? opened.value;

  const showDetail = (savedId: string): void => {
    const behind = navigation.getState()?.routes.at(-2)?.params as { id?: string } | undefined;
    if (behind?.id === savedId) router.back();
    else router.replace(tripHref(savedId));
  };

  if (opened.error)
    return <ErrorScreen title="This trip is not here" hint={opened.error} action="Back" onAction={goBack} />;
  if (!session) return null;
  return (
    <>
      <EditorForm
        key={session.tripId}
        session={session}
        onSaved={showDetail}
        onAddAnother={(_, fields) => {
          notify(`Saved "${fields.title}"`);
          setFollowing(newTripSession(followUpForm(fields)));
        }}
      />
      {/* The app's own toast would be behind this native sheet. */}
      {Platform.OS === 'ios' && <ToastHost />}
    </>
  );
}
