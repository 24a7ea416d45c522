import { useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Chip, ChipRow } from '@/components/kit/Chip';
import { FactRow } from '@/components/kit/FactRow';
import { Star, Users, Wallet } from '@/components/kit/icons';
import { Section } from '@/components/kit/Section';
import { LinkedImage } from '@/components/parts/photos/LinkedImage';
import { StarPicker } from '@/components/parts/trip/StarPicker';
import { StatusBadge } from '@/components/parts/trip/StatusBadge';
import { notifyFailure } from '@/components/shell/notify';
import { offerPassingUndo } from '@/components/shell/undoOffers';
import { color, corner, space } from '@/constants/theme';
import { type } from '@/constants/typeScale';
import { useCover } from '@/hooks/useCover';
import { useClock } from '@/lib/device/clock';
import { useRegion } from '@/lib/device/region';
import { rateTrip } from '@/lib/journal/rateTrip';
import { formatSpan } from '@/lib/rules/dates/format';
import { formatAmount } from '@/lib/rules/money/amount';
import { counted } from '@/lib/rules/text/plain';
import type { Trip } from '@/lib/rules/trips/schema';
import { nightsInWords, nightsOf, standingOn, statusOn } from '@/lib/rules/trips/status';

function Cover({ trip: { id, photos } }: { trip: Trip }) {
  const uri = useCover(id, photos[0].assetId, photos.length);
  if (!uri) return null;
  return (
    <View aria-hidden style={styles.cover}>
      <LinkedImage uri={uri} testID="trip-cover" />
    </View>
  );
}

/** An unrated memory shows no stars until they are asked for. */
function Rating({ trip: { id, title, rating } }: { trip: Trip }) {
  const [asked, setAsked] = useState(false);
  const rate = (stars: number): void => {
    rateTrip(id, stars).then((undo) => {
      setAsked(false);
      offerPassingUndo(stars > 0 ? `Rated ${counted(stars, 'star')}` : 'Rating cleared', title, undo);
    }, notifyFailure('The rating was not saved'));
  };
  if (rating > 0 || asked) return <StarPicker rating={rating} onRate={rate} />;
  return (
    <ChipRow>
      <Chip label="Rate" onPress={() => setAsked(true)} />
    </ChipRow>
  );
}

/** The top of Detail: the hero, and the card of people and money. */
export function TripFacts({ trip }: { trip: Trip }) {
  const { today } = useClock();
  const { locale } = useRegion();
  const status = statusOn(today, trip);
  const { budget, currency, companions, rating } = trip;
  const ratedAhead = status !== 'memory' && rating > 0;
  return (
    <>
      <View style={styles.hero}>
        {trip.photos.length > 0 && <Cover trip={trip} />}
        <View style={styles.standing}>
          <StatusBadge status={status} testID="status-badge" />
          <Text style={type.caption}>{standingOn(today, trip)}</Text>
        </View>
        <Text
          role="heading"
          selectable
          maxFontSizeMultiplier={1.5}
          style={trip.title.length > 28 ? type.sheet : type.page}
        >
          {trip.title}
        </Text>
        <View style={styles.standing}>
          <Text style={[type.body, styles.dates]}>{formatSpan(trip.startDate, trip.endDate, locale)}</Text>
          <Text style={type.numeral}>{nightsInWords(nightsOf(trip))}</Text>
        </View>
        {status === 'memory' && <Rating trip={trip} />}
      </View>
      {(companions.length > 0 || currency !== null || ratedAhead) && (
        <Section ruled title="Details">
          {companions.length > 0 && <FactRow icon={Users} label="With" value={companions.join(', ')} />}
          {budget !== null && (
            <FactRow amount icon={Wallet} label="Budget" value={`${formatAmount(budget, locale)} ${currency}`} />
          )}
          {budget === null && currency && <FactRow icon={Wallet} label="Currency" value={currency} />}
          {ratedAhead && <FactRow icon={Star} label="Rating" value={`${'★'.repeat(rating)} ${rating} of 5`} />}
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hero: { gap: space.sm },
  cover: {
    aspectRatio: 2,
    marginBottom: space.sm,
    borderRadius: corner.card,
    overflow: 'hidden',
    backgroundColor: color.wash,
  },
  standing: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  dates: { flexGrow: 1, flexShrink: 1 },
});
