import { memo, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { openTrip } from '@/components/shell/navigate';
import { StatusBadge } from '@/components/StatusBadge';
import { Tappable } from '@/components/Tappable';
import { TripTile } from '@/components/trips/TripTile';
import { space } from '@/constants/theme';
import { type } from '@/constants/typeScale';
import { useDay } from '@/hooks/useDay';
import { usePalette } from '@/hooks/usePalette';
import { useClock } from '@/lib/device/clock';
import type { Day } from '@/lib/rules/dates/day';
import { formatSpan } from '@/lib/rules/dates/format';
import { firstLine } from '@/lib/rules/notes/plainWords';
import { counted } from '@/lib/rules/text/plain';
import { standingOn, statusOn } from '@/lib/rules/trips/status';
import type { TripSummary } from '@/lib/rules/trips/summary';

type Props = {
  trip: TripSummary;
  /** The day whose plan the row shows. Otherwise an ongoing trip shows today's. */
  planOn?: Day;
  opensAt?: Day;
  testID?: string;
  /** Lines to show in place of the plan's. */
  children?: ReactNode;
};

function PlanLine({ tripId, date }: { tripId: string; date: Day }) {
  const { strong } = usePalette();
  const line = firstLine(useDay(tripId, date)?.plan ?? '');
  if (!line) return null;
  return (
    <Text numberOfLines={1} style={[type.chip, { color: strong }]}>
      {line}
    </Text>
  );
}

/** A trip in any list. It opens Detail. */
export const TripRow = memo(function TripRow({ trip, planOn, opensAt, testID = 'trip-row', children }: Props) {
  const { today, locale } = useClock();
  const { strong } = usePalette();
  const status = statusOn(today, trip);
  const progress = status !== 'memory' && trip.total > 0 ? ` · ${trip.done} of ${trip.total} done` : '';
  return (
    <Tappable testID={testID} onPress={() => openTrip(trip.id, opensAt)} style={styles.row}>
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
        {children ?? ((planOn || status === 'ongoing') && <PlanLine tripId={trip.id} date={planOn ?? today} />)}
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
