import { use, useRef } from 'react';
import { ScrollView, Text } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Chip } from '@/components/kit/Chip';
import { NotebookPen } from '@/components/kit/icons';
import { pageContent } from '@/components/kit/Page';
import { Section } from '@/components/kit/Section';
import { CurrentDayCard } from '@/components/parts/day/CurrentDayCard';
import { DraftOffers } from '@/components/parts/drafts/DraftOffers';
import { PhotoGrid } from '@/components/parts/photos/PhotoGrid';
import { Passage } from '@/components/parts/text/Passage';
import { type Goal, MarkedWords, measureScroll, type Seek } from '@/components/parts/text/seeking';
import { WrittenText } from '@/components/parts/text/WrittenText';
import { PlaceCard } from '@/components/screens/detail/PlaceCard';
import { TripFacts } from '@/components/screens/detail/TripFacts';
import { openWriter } from '@/components/shell/navigate';
import { space } from '@/constants/theme';
import { type } from '@/constants/typeScale';
import { useClock } from '@/lib/device/clock';
import { shiftDays } from '@/lib/rules/dates/day';
import { checklistProgress } from '@/lib/rules/notes/boxes';
import type { ShownTrip } from '@/lib/rules/stops/route';
import { covers } from '@/lib/rules/trips/status';

const TITLE_END = 64;
/** Today's card loads late, and must not push a found line out of view. Browsers keep the place by themselves. */
const KEEP_PLACE = { minIndexForVisible: 0 };

type Props = { trip: ShownTrip; goal?: Goal; onScrolled: (pastTitle: boolean) => void };

/** All that belongs to the whole trip. */
export function Overview({ trip, goal, onScrolled }: Props) {
  const { bottom } = useSafeAreaInsets();
  const today = useClock((clock) => clock.today);
  const notes = { tripId: trip.id, kind: 'note' } as const;
  const { done, total } = checklistProgress(trip.notes);
  const page = useRef<ScrollView>(null);
  const searched = use(MarkedWords).length > 0;
  const seek: Seek | undefined = goal && {
    word: goal.word,
    onFound: (ruler) =>
      measureScroll(ruler, page.current?.getNativeScrollRef(), (y) => {
        page.current?.scrollTo({ y, animated: false });
        goal.onReached();
      }),
  };
  return (
    <ScrollView
      ref={page}
      maintainVisibleContentPosition={searched ? KEEP_PLACE : undefined}
      scrollEventThrottle={50}
      onScroll={({ nativeEvent }) => onScrolled(nativeEvent.contentOffset.y > TITLE_END)}
      contentContainerStyle={[pageContent, { paddingBottom: bottom + space.xl }]}
    >
      {(covers(trip, today) || covers(trip, shiftDays(today, -1))) && <CurrentDayCard trip={trip} />}
      <DraftOffers tripId={trip.id} />
      <TripFacts trip={trip} />
      {trip.description.trim() !== '' && (
        <Section title="Description">
          <Passage
            asTyped
            text={trip.description}
            seek={goal?.label === 'Description' ? seek : undefined}
            style={type.reading}
          />
        </Section>
      )}
      <PlaceCard trip={trip} />
      {trip.photos.length > 0 && <PhotoGrid trip={trip} />}
      <Section
        title={total > 0 ? `Notes · ${done} of ${total} done` : 'Notes'}
        action={<Chip filled icon={NotebookPen} label="Add note" onPress={() => openWriter(notes)} />}
      >
        {trip.notes.trim() === '' ? (
          <Text style={type.caption}>Bookings, packing, things to remember.</Text>
        ) : (
          <WrittenText {...notes} text={trip.notes} seek={goal?.label === 'Notes' ? seek : undefined} />
        )}
      </Section>
    </ScrollView>
  );
}
