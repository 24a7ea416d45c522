import { StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/Button';
import { MoreMenu, type TripAction } from '@/components/detail/MoreMenu';
import { NotesView } from '@/components/detail/NotesView';
import { PlaceCard } from '@/components/detail/PlaceCard';
import { QuickNote } from '@/components/detail/QuickNote';
import { TripFacts } from '@/components/detail/TripFacts';
import { ErrorScreen } from '@/components/ErrorScreen';
import { FormScroll } from '@/components/FormScroll';
import { CopyPlus, Ellipsis, Pencil, Trash } from '@/components/icons';
import { InnerPage, pageContent } from '@/components/Page';
import { PhotoGrid } from '@/components/photos/PhotoGrid';
import { RoundButton } from '@/components/RoundButton';
import { Section } from '@/components/Section';
import { ask } from '@/components/shell/dialogs';
import { goBack, openEditor } from '@/components/shell/navigate';
import { notifyFailure } from '@/components/shell/notify';
import { showOverlay } from '@/components/shell/overlays';
import { offerUndo } from '@/components/shell/undoOffers';
import { DraftOffers } from '@/components/trips/DraftOffers';
import { space } from '@/constants/theme';
import { type } from '@/constants/typeScale';
import { useTrip } from '@/hooks/useTrip';
import { deleteTrip } from '@/lib/journal/actions';
import { checklistProgress } from '@/lib/rules/notes/notes';
import type { Trip } from '@/lib/rules/trips/schema';

async function confirmDelete({ id, title }: Trip): Promise<void> {
  const answer = await ask({
    icon: Trash,
    title: 'Delete this trip?',
    message: `"${title}" will be removed. Its photos stay in your library.`,
    choices: [{ label: 'Delete', kind: 'danger' }, { label: 'Cancel' }],
  });
  if (answer !== 'Delete') return;
  goBack();
  offerUndo('Trip deleted', title, await deleteTrip(id));
}

function TripPage({ trip }: { trip: Trip }) {
  const { bottom } = useSafeAreaInsets();
  const { done, total } = checklistProgress(trip.notes);
  const actions: TripAction[] = [
    { label: 'Plan again', icon: CopyPlus, run: () => openEditor({ again: trip.id }) },
    {
      label: 'Delete',
      icon: Trash,
      danger: true,
      run: () => confirmDelete(trip).catch(notifyFailure('The trip was not deleted')),
    },
  ];
  return (
    <InnerPage
      title="Trip"
      actions={
        <>
          <RoundButton label="Edit" icon={Pencil} onPress={() => openEditor({ id: trip.id })} />
          <RoundButton
            label="More actions"
            icon={Ellipsis}
            onPress={() => showOverlay((close) => <MoreMenu actions={actions} onClose={close} />)}
          />
        </>
      }
    >
      <FormScroll contentContainerStyle={[pageContent, { paddingBottom: bottom + space.xl }]}>
        <DraftOffers tripId={trip.id} />
        <TripFacts trip={trip} />
        {trip.description.trim() !== '' && (
          <Section title="Description">
            <Text selectable style={type.reading}>
              {trip.description}
            </Text>
          </Section>
        )}
        {trip.place && <PlaceCard trip={trip} place={trip.place} />}
        {trip.photos.length > 0 && <PhotoGrid trip={trip} />}
        <Section title={total > 0 ? `Notes · ${done} of ${total} done` : 'Notes'}>
          {trip.notes.trim() !== '' && <NotesView tripId={trip.id} notes={trip.notes} />}
          <QuickNote trip={trip} />
        </Section>
        <View style={styles.actions}>
          {actions.map(({ label, icon, danger, run }) => (
            <Button
              key={label}
              kind={danger ? 'danger' : 'plain'}
              icon={icon}
              label={label}
              onPress={run}
              style={styles.action}
            />
          ))}
        </View>
      </FormScroll>
    </InnerPage>
  );
}

export function DetailScreen({ id }: { id: string }) {
  const { trip, error } = useTrip(id);
  if (trip) return <TripPage key={id} trip={trip} />;
  if (trip === undefined && !error) return null;
  return (
    <ErrorScreen
      title="This trip is not here"
      hint={error ?? 'It may have been deleted.'}
      action="Back"
      onAction={goBack}
    />
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1, flexShrink: 1 },
});
