import { router, useNavigation } from 'expo-router';
import { useReducer } from 'react';
import { TripNotHere } from '@/components/parts/trip/TripNotHere';
import { EditorForm } from '@/components/screens/editor/EditorForm';
import type { SavedTrip } from '@/components/screens/editor/saveSession';
import { tripHref } from '@/components/shell/navigate';
import { notify, notifyFailure } from '@/components/shell/notify';
import { offerPassingUndo } from '@/components/shell/undoOffers';
import { useOpening } from '@/hooks/useOpening';
import { type EditorRequest, type EditorSession, newTripSession, openSession } from '@/lib/journal/editorSession';
import { counted } from '@/lib/rules/text/plain';
import { followUpForm } from '@/lib/rules/trips/form';
import { agreeOn, FIELD_NAMES } from '@/lib/rules/trips/merge';

type Sittings = { sitting: number; following?: EditorSession };

const nextSitting = ({ sitting }: Sittings, following: EditorSession): Sittings => ({
  sitting: sitting + 1,
  following,
});

/** A new trip needs no word, unless some of its plans did not fit. */
function tellOutcome({ base }: EditorSession, { fields, undo, daysOutside }: SavedTrip): void {
  const outside =
    daysOutside > 0 &&
    `${counted(daysOutside, 'written day is', 'written days are')} outside its dates, and kept at the end of Days`;
  if (base && FIELD_NAMES.some((name) => !agreeOn(name, base, fields)))
    offerPassingUndo('Trip saved', outside || fields.title, undo);
  else if (outside) notify('Trip saved', outside);
}

export function EditorScreen({ id, again, start }: EditorRequest) {
  const navigation = useNavigation();
  const request = { id, again, start };
  const { opened, error } = useOpening(request, () => openSession(request));
  const [{ following, sitting }, goOnWith] = useReducer(nextSitting, { sitting: 0 });
  const session = following ?? opened;
  if (error) return <TripNotHere reason={error} />;
  if (!session) return null;

  const showDetail = (saved: SavedTrip): void => {
    const behind = navigation.getState()?.routes.at(-2)?.params as { id?: string } | undefined;
    if (behind?.id === saved.id) router.back();
    else router.replace(tripHref(saved.id));
    tellOutcome(session, saved);
  };
  const addAnother = ({ fields }: SavedTrip): void => {
    notify(`Saved "${fields.title}"`);
    goOnWith({ ...newTripSession(followUpForm(fields)), lastCompanions: fields.companions });
  };
  // Opening its own draft brings the saved trip's changes into the form.
  const showBoth = (): void => {
    notify(
      'This trip has changed meanwhile',
      'Both texts are here, and are too long together. Shorten them, then save.',
    );
    openSession({ id: session.tripId }).then(goOnWith, notifyFailure('The trip could not be read'));
  };
  return (
    <EditorForm
      key={`${session.tripId} ${sitting}`}
      session={session}
      onSaved={showDetail}
      onAddAnother={addAnother}
      onTooLongTogether={showBoth}
    />
  );
}
