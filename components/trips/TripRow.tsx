import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { openTrip } from '@/components/shell/navigate';
import { StatusBadge } from '@/components/StatusBadge';
import { Tappable } from '@/components/Tappable';
import { MentionLines } from '@/components/trips/MentionLines';
import { TripTile } from '@/components/trips/TripTile';
import { space } from '@/constants/theme';
import { type } from '@/constants/typeScale';
import { usePalette } from '@/hooks/usePalette';
import { useClock } from '@/lib/device/clock';
import { formatSpan } from '@/lib/rules/dates/format';
import { counted } from '@/lib/rules/text/plain';
import { standingOn, statusOn } from '@/lib/rules/trips/status';
import type { TripSummary } from '@/lib/rules/trips/summary';

type Props = {
  trip: TripSummary;
  /** Search words to show in their context, for a trip that only mentions them. */
  mentioning?: string[];
  testID?: string;
};

/** A trip in any list. It opens Detail. */
export const TripRow = memo(function TripRow({ trip, mentioning, testID = 'trip-row' }: Props) {
  const { today, locale } = useClock();
  const { strong } = usePalette();
  const status = statusOn(today, trip);
  const progress = status !== 'memory' && trip.total > 0 ? ` · ${trip.done} of ${trip.total} done` : '';
  return (
    <Tappable testID={testID} onPress={() => openTrip(trip.id)} style={styles.row}>
      <TripTile trip={trip} past={status === 'memory'} />
      <View style={styles.words}>
        <Text numberOfLines={2} style={type.strong}>
          {trip.title}
        </Text>
        <Text style={type.meta}>
          {`${formatSpan(trip.startDate, trip.endDate, locale)} · ${counted(trip.nights, 'night').replace(' ', '\u00a0')}`}
        </Text>
        {trip.where !== '' && (
          <Text numberOfLines={1} style={type.meta}>
            {trip.where}
          </Text>
        )}
        <View style={styles.standing}>
          <StatusBadge status={status} />
          <Text style={[type.meta, styles.shrinks]}>{standingOn(today, trip) + progress}</Text>
          {trip.rating > 0 && (
            <Text role="img" aria-label={counted(trip.rating, 'star')} style={[type.meta, { color: strong }]}>
              {'★'.repeat(trip.rating)}
            </Text>
          )}
        </View>
        {mentioning && <MentionLines id={trip.id} words={mentioning} />}
      </View>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.md },
  words: { flex: 1, gap: 2 },
  standing: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: 2,
    marginTop: 2,
  },
  shrinks: { flexShrink: 1 },
});
