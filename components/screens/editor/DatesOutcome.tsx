import { StyleSheet, Text, View } from 'react-native';
import { Notice } from '@/components/kit/Notice';
import { StatusBadge } from '@/components/parts/trip/StatusBadge';
import { space } from '@/constants/theme';
import { type } from '@/constants/typeScale';
import { useClock } from '@/lib/device/clock';
import { useJournal } from '@/lib/journal/store';
import { someOf } from '@/lib/rules/text/plain';
import { nightsInWords, nightsOf, type Span, standingOn, statusOn } from '@/lib/rules/trips/status';
import { tripsDuring } from '@/lib/rules/trips/summary';

/** What the dates give, and the trips that they overlap. An overlap never blocks a save. */
export function DatesOutcome({ tripId, span }: { tripId: string; span: Span }) {
  const today = useClock((clock) => clock.today);
  const trips = useJournal((journal) => journal.trips);
  const others = tripsDuring(trips, span).filter((trip) => trip.id !== tripId);
  return (
    <View testID="date-outcome" style={styles.outcome}>
      <View style={styles.line}>
        <StatusBadge status={statusOn(today, span)} />
        <Text
          style={[type.caption, styles.shrinks]}
        >{`${nightsInWords(nightsOf(span))} · ${standingOn(today, span)}`}</Text>
      </View>
      {others.length > 0 && <Notice message={`Overlaps ${someOf(others.map((trip) => trip.title))}`} />}
    </View>
  );
}

const styles = StyleSheet.create({
  outcome: { gap: space.sm },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  shrinks: { flexShrink: 1 },
});
