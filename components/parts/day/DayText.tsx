import { StyleSheet, Text, View } from 'react-native';
import type { Seek } from '@/components/parts/text/seeking';
import { WrittenText } from '@/components/parts/text/WrittenText';
import { space } from '@/constants/theme';
import { type } from '@/constants/typeScale';
import { READ_AHEAD } from '@/hooks/useDay';
import { useSpanPlan } from '@/hooks/useSpanPlan';
import { useRegion } from '@/lib/device/region';
import type { Day } from '@/lib/rules/dates/day';
import { formatDay } from '@/lib/rules/dates/format';
import type { DayPart } from '@/lib/rules/days/days';
import type { TripDay } from '@/lib/rules/trips/schema';

type Props = { tripId: string; day: TripDay; kind: DayPart; label: string; seek?: Seek };

/** A day's plan or diary under a label, or nothing if it has none. */
export function DayText({ tripId, day, kind, label, seek }: Props) {
  if (!day[kind]) return null;
  return (
    <View style={styles.part}>
      <Text style={type.label}>{label}</Text>
      <WrittenText tripId={tripId} kind={kind} date={day.date} text={day[kind]} seek={seek} />
    </View>
  );
}

/** For a day with no plan of its own: that of a span such as "Days 4-6" which it lies in. Its boxes are the span's own. */
export function SpanPlan({ tripId, date }: { tripId: string; date: Day }) {
  const locale = useRegion((region) => region.locale);
  const first = useSpanPlan(tripId, date, READ_AHEAD);
  return (
    first && (
      <DayText
        tripId={tripId}
        day={first}
        kind="plan"
        label={`Plan · from ${formatDay(first.date, locale, 'inTrip')}`}
      />
    )
  );
}

const styles = StyleSheet.create({ part: { gap: space.xs, paddingVertical: space.sm } });
