import { StyleSheet, Text, View } from 'react-native';
import { WrittenText } from '@/components/parts/text/WrittenText';
import { space } from '@/constants/theme';
import { type } from '@/constants/typeScale';
import { useRoute } from '@/hooks/useRoute';
import { fullAddress } from '@/lib/rules/places/address';
import { bedOn } from '@/lib/rules/stops/route';
import type { Trip, TripDay } from '@/lib/rules/trips/schema';

/** Someone who is still out after midnight needs yesterday's bed, which is its overnight stop or a line of its plan. */
export function LastNight({ trip, day: { date, plan } }: { trip: Trip; day: TripDay }) {
  const route = useRoute(trip);
  const bed = route?.days.length ? bedOn(route, date) : null;
  if (!bed && !plan) return null;
  return (
    <View style={styles.part}>
      <Text style={type.label}>{plan ? "Yesterday's plan" : 'Last night'}</Text>
      {bed && (
        <Text selectable style={type.strong}>
          {`Sleeping at ${fullAddress(bed)}`}
        </Text>
      )}
      {plan !== '' && <WrittenText tripId={trip.id} kind="plan" date={date} text={plan} />}
    </View>
  );
}

const styles = StyleSheet.create({ part: { gap: space.xs, paddingVertical: space.sm } });
