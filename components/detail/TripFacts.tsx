import { StyleSheet, Text, View } from 'react-native';
import { FactRow } from '@/components/detail/FactRow';
import { CalendarDays, Star, Users, Wallet } from '@/components/icons';
import { Section } from '@/components/Section';
import { notifyFailure } from '@/components/shell/notify';
import { StarPicker } from '@/components/StarPicker';
import { StatusBadge } from '@/components/StatusBadge';
import { space } from '@/constants/theme';
import { type } from '@/constants/typeScale';
import { useClock } from '@/lib/device/clock';
import { rateTrip } from '@/lib/journal/actions';
import { formatDay } from '@/lib/rules/dates/format';
import { formatAmount } from '@/lib/rules/money/amount';
import { counted } from '@/lib/rules/text/plain';
import type { Trip } from '@/lib/rules/trips/schema';
import { nightsOf, standingOn, statusOn } from '@/lib/rules/trips/status';

/** The top of Detail: the hero, and the card of dates, people and money. */
export function TripFacts({ trip }: { trip: Trip }) {
  const { today, locale } = useClock();
  const status = statusOn(today, trip);
  const { budget, currency, companions, rating } = trip;
  return (
    <>
      <View style={styles.hero}>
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
        <Text style={type.numeral}>{counted(nightsOf(trip), 'night')}</Text>
        {status === 'memory' && (
          <View style={styles.standing}>
            <StarPicker
              rating={rating}
              onRate={(stars) => rateTrip(trip.id, stars).catch(notifyFailure('The rating was not saved'))}
            />
            {rating === 0 && <Text style={type.meta}>Not rated</Text>}
          </View>
        )}
      </View>
      <Section title="Details">
        <FactRow icon={CalendarDays} label="Starts" value={formatDay(trip.startDate, locale, 'full')} />
        <FactRow icon={CalendarDays} label="Ends" value={formatDay(trip.endDate, locale, 'full')} />
        {companions.length > 0 && <FactRow icon={Users} label="With" value={companions.join(', ')} />}
        {budget !== null && (
          <FactRow amount icon={Wallet} label="Budget" value={`${formatAmount(budget, locale)} ${currency}`} />
        )}
        {budget === null && currency && <FactRow icon={Wallet} label="Currency" value={currency} />}
        {status !== 'memory' && rating > 0 && (
          <FactRow icon={Star} label="Rating" value={`${'★'.repeat(rating)} ${rating} of 5`} />
        )}
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  hero: { gap: space.sm },
  standing: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
});
