import { useState } from 'react';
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
import { goBack, openEditor } from '@/components/shell/navigate';
import { notify, notifyFailure } from '@/components/shell/notify';
import { type Dialogs, useDialog } from '@/components/shell/useDialog';
import { space } from '@/constants/theme';
import { type } from '@/constants/typeScale';
import { useTrip } from '@/hooks/useTrip';
import { deleteTrip } from '@/lib/journal/actions';
import { checklistProgress } from '@/lib/rules/notes/notes';
import type { Trip } from '@/lib/rules/trips/schema';

async function confirmDelete({ id, title }: Trip, dialogs: Dialogs): Promise<void> {
  const answer = await dialogs.ask({
    icon: Trash,
    title: 'Delete this trip?',
    message: `"${title}" will be removed. Its photos stay in your library.`,
    choices: [{ label: 'Delete', kind: 'danger' }, { label: 'Cancel' }],
  });
  if (answer !== 'Delete') return;
  goBack();
  const undo = await deleteTrip(id);
  notify('Trip deleted', {
    label: 'Undo',
    run: () => undo().catch(notifyFailure('The trip could not be brought back')),
  });
}

function TripPage({ trip }: { trip: Trip }) {
  const { bottom } = useSafeAreaInsets();
  const [dialog, dialogs] = useDialog();
  const [menuOpen, setMenuOpen] = useState(false);
  const { done, total } = checklistProgress(trip.notes);
  const actions: TripAction[] = [
    { label: 'Plan again', icon: CopyPlus, run: () => openEditor({ again: trip.id }) },
    {
      label: 'Delete',
      icon: Trash,
      danger: true,
      run: () => confirmDelete(trip, dialogs).catch(notifyFailure('The trip was not deleted')),
    },
  ];
  return (
    <InnerPage
      title="Trip"
      dialog={dialog ?? (menuOpen && <MoreMenu actions={actions} onClose={() => setMenuOpen(false)} />)}
      actions={
        <>
          <RoundButton label="Edit" icon={Pencil} onPress={() => openEditor({ id: trip.id })} />
          <RoundButton label="More actions" icon={Ellipsis} onPress={() => setMenuOpen(true)} />
        </>
      }
    >
      <FormScroll contentContainerStyle={[pageContent, { paddingBottom: bottom + space.xl }]}>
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
          <QuickNote trip={trip} dialogs={dialogs} />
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
