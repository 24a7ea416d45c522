import { memo, type ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, View } from 'react-native';
import { Tappable } from '@/components/kit/Tappable';
import { StatusBadge } from '@/components/parts/trip/StatusBadge';
import { TripTile } from '@/components/parts/trip/TripTile';
import { openTrip } from '@/components/shell/navigate';
import { size, space } from '@/constants/theme';
import { type } from '@/constants/typeScale';
import { useDay } from '@/hooks/useDay';
import { usePalette } from '@/hooks/usePalette';
import { useClock } from '@/lib/device/clock';
import { useRegion } from '@/lib/device/region';
import type { Day } from '@/lib/rules/dates/day';
import { formatSpan } from '@/lib/rules/dates/format';
import { firstLine } from '@/lib/rules/notes/plainWords';
import { counted } from '@/lib/rules/text/plain';
import { nightsInWords, standingOn, statusOn } from '@/lib/rules/trips/status';
import { countriesOf, type TripSummary } from '@/lib/rules/trips/summary';

type Props = {
  trip: TripSummary;
  /** The day whose plan the row shows. Otherwise an ongoing trip shows today's. */
  planOn?: Day;
  /** Opens the trip somewhere other than at its top. */
  onOpen?: () => void;
  testID?: string;
  /** Lines to show in place of the plan's. */
  children?: ReactNode;
};

/** From this scale of text on, a line wraps and is not cut. */
const LARGE_TEXT = 1.2;

/** A trip with stops names its countries, unless its address already names the only one. */
function whereOf(trip: TripSummary): string {
  if (!trip.stops) return trip.where;
  const countries = countriesOf(trip).join(', ');
  return trip.where.includes(countries) ? trip.where : countries;
}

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
export const TripRow = memo(function TripRow({ trip, planOn, onOpen, testID = 'trip-row', children }: Props) {
  const { today } = useClock();
  const { locale } = useRegion();
  const { strong } = usePalette();
  const status = statusOn(today, trip);
  const past = status === 'memory';
  const lines = Dimensions.get('window').fontScale > LARGE_TEXT ? 3 : 1;
  const third = [whereOf(trip), !past && standingOn(today, trip)].filter(Boolean).join(' · ');
  return (
    <Tappable testID={testID} onPress={onOpen ?? (() => openTrip(trip.id))} style={styles.row}>
      <TripTile trip={trip} past={past} />
      <View style={styles.words}>
        <View style={styles.line}>
          <Text testID="row-title" numberOfLines={lines} style={[type.strong, styles.fills]}>
            {trip.title}
          </Text>
          {!past && trip.total > 0 && (
            <Text
              aria-label={`${trip.done} of ${trip.total} done`}
              role="img"
              style={type.hint}
            >{`${trip.done}/${trip.total} ✓`}</Text>
          )}
          {trip.rating > 0 && (
            <Text
              role="img"
              aria-label={counted(trip.rating, 'star')}
              maxFontSizeMultiplier={1.3}
              style={[type.hint, { color: strong }]}
            >
              {'★'.repeat(trip.rating)}
            </Text>
          )}
        </View>
        <Text
          style={type.meta}
        >{`${formatSpan(trip.startDate, trip.endDate, locale)} · ${nightsInWords(trip.nights).replace(' ', '\u00a0')}`}</Text>
        {third !== '' && (
          <View style={[styles.line, styles.wraps]}>
            {!past && <StatusBadge status={status} />}
            <Text numberOfLines={past ? lines : lines + 1} style={[type.meta, styles.afterBadge]}>
              {third}
            </Text>
          </View>
        )}
        {children ?? ((planOn || status === 'ongoing') && <PlanLine tripId={trip.id} date={planOn ?? today} />)}
      </View>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  row: { minHeight: size.row, flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  words: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  fills: { flex: 1 },
  // In large text a badge leaves no room beside it, and the words go below.
  wraps: { flexWrap: 'wrap' },
  afterBadge: { flexGrow: 1, flexShrink: 1, flexBasis: 100 },
});
