import { StyleSheet, Text } from 'react-native';
import { Chip, ChipRow } from '@/components/kit/Chip';
import { NotebookPen } from '@/components/kit/icons';
import { ruleAbove } from '@/components/kit/RuledRows';
import { DayCard } from '@/components/parts/day/DayCard';
import { DayText } from '@/components/parts/day/DayText';
import { BedOfNight } from '@/components/parts/stops/BedOfNight';
import { openWriter } from '@/components/shell/navigate';
import { space } from '@/constants/theme';
import { type } from '@/constants/typeScale';
import { useDay } from '@/hooks/useDay';
import { useClock } from '@/lib/device/clock';
import { useRegion } from '@/lib/device/region';
import { shiftDays } from '@/lib/rules/dates/day';
import { dayTitle } from '@/lib/rules/days/days';
import { firstLine } from '@/lib/rules/notes/plainWords';
import { type ShownTrip, stopsOf } from '@/lib/rules/stops/route';
import { covers } from '@/lib/rules/trips/status';

/** What leads an ongoing trip. On the day after the trip, only the way back to its last day is left of it. */
export function CurrentDayCard({ trip }: { trip: ShownTrip }) {
  const { today, smallHours } = useClock();
  const { locale } = useRegion();
  const yesterday = useDay(trip.id, shiftDays(today, -1));
  const hasOwnBed = stopsOf(trip).some((stop) => stop.overnight && stop.date === today);
  const tomorrow = firstLine(useDay(trip.id, shiftDays(today, 1))?.plan ?? '');
  const catchUp = yesterday && covers(trip, yesterday.date) && (smallHours || !yesterday.diary) && (
    <Chip
      icon={NotebookPen}
      label="Write about yesterday"
      filled={smallHours}
      onPress={() => openWriter({ tripId: trip.id, kind: 'diary', date: yesterday.date })}
    />
  );
  if (!covers(trip, today)) return catchUp && <ChipRow>{catchUp}</ChipRow>;
  // Someone who is still out after midnight needs yesterday's bed, which is a stop or a line of its plan.
  const isLateEvening = smallHours && yesterday && covers(trip, yesterday.date);
  return (
    <DayCard
      tripId={trip.id}
      date={today}
      title={`Today · ${dayTitle(trip, today, locale)}`}
      testID="today-card"
      action={catchUp}
      actionLeads={isLateEvening}
      opening={
        isLateEvening && (
          <>
            <BedOfNight trip={trip} date={yesterday.date} label="Last night" />
            <DayText tripId={trip.id} day={yesterday} kind="plan" label="Yesterday's plan" />
          </>
        )
      }
      afterStops={!hasOwnBed && <BedOfNight trip={trip} date={today} label="Tonight" />}
    >
      {tomorrow !== '' && (
        <Text numberOfLines={2} style={[type.caption, styles.tomorrow]}>{`Tomorrow: ${tomorrow}`}</Text>
      )}
    </DayCard>
  );
}

const styles = StyleSheet.create({
  tomorrow: {
    marginBottom: space.sm,
    paddingTop: space.md,
    ...ruleAbove,
  },
});
