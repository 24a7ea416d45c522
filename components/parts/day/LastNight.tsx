import { useQuery } from '@tanstack/react-query';
import { StyleSheet, Text, View } from 'react-native';
import { WrittenText } from '@/components/parts/text/WrittenText';
import { space } from '@/constants/theme';
import { type } from '@/constants/typeScale';
import { bedQuery } from '@/lib/journal/queries';
import { fullAddress } from '@/lib/rules/places/address';
import type { TripDay } from '@/lib/rules/trips/schema';

/** Someone who is still out after midnight needs yesterday's bed, which is its overnight stop or a line of its plan. */
export function LastNight({ tripId, day: { date, plan } }: { tripId: string; day: TripDay }) {
  const bed = useQuery(bedQuery(tripId, date)).data;
  if (!bed && !plan) return null;
  return (
    <View style={styles.part}>
      <Text style={type.label}>{plan ? "Yesterday's plan" : 'Last night'}</Text>
      {bed && (
        <Text selectable style={type.strong}>
          {`Sleeping at ${fullAddress(bed)}`}
        </Text>
      )}
      {plan !== '' && <WrittenText tripId={tripId} kind="plan" date={date} text={plan} />}
    </View>
  );
}

const styles = StyleSheet.create({ part: { gap: space.xs, paddingVertical: space.sm } });
