import { ScrollView, Text } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/kit/Button';
import { NotebookPen } from '@/components/kit/icons';
import { pageContent } from '@/components/kit/Page';
import { Section } from '@/components/kit/Section';
import { CurrentDayCard } from '@/components/parts/day/CurrentDayCard';
import { DraftOffers } from '@/components/parts/drafts/DraftOffers';
import { PhotoGrid } from '@/components/parts/photos/PhotoGrid';
import { WrittenText } from '@/components/parts/text/WrittenText';
import { PlaceCard } from '@/components/screens/detail/PlaceCard';
import { TripFacts } from '@/components/screens/detail/TripFacts';
import { openWriter } from '@/components/shell/navigate';
import { space } from '@/constants/theme';
import { type } from '@/constants/typeScale';
import { useClock } from '@/lib/device/clock';
import { shiftDays } from '@/lib/rules/dates/day';
import { checklistProgress } from '@/lib/rules/notes/boxes';
import type { Trip } from '@/lib/rules/trips/schema';
import { covers } from '@/lib/rules/trips/status';

const TITLE_END = 64;

/** All that belongs to the whole trip. */
export function Overview({ trip, onScrolled }: { trip: Trip; onScrolled: (pastTitle: boolean) => void }) {
  const { bottom } = useSafeAreaInsets();
  const today = useClock((clock) => clock.today);
  const notes = { tripId: trip.id, kind: 'note' } as const;
  const { done, total } = checklistProgress(trip.notes);
  return (
    <ScrollView
      scrollEventThrottle={50}
      onScroll={({ nativeEvent }) => onScrolled(nativeEvent.contentOffset.y > TITLE_END)}
      contentContainerStyle={[pageContent, { paddingBottom: bottom + space.xl }]}
    >
      {(covers(trip, today) || covers(trip, shiftDays(today, -1))) && <CurrentDayCard trip={trip} />}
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
        {trip.notes.trim() !== '' && <WrittenText {...notes} text={trip.notes} />}
        <Button kind="tinted" icon={NotebookPen} label="Add note" onPress={() => openWriter(notes)} />
      </Section>
    </ScrollView>
  );
}
