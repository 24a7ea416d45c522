import { Platform, StyleSheet, Text, View } from 'react-native';
import { DayPicker } from '@/components/editor/DayPicker';
import { useField } from '@/components/editor/useField';
import { Field, Input } from '@/components/Field';
import { Notice } from '@/components/Notice';
import { StatusBadge } from '@/components/StatusBadge';
import { space } from '@/constants/theme';
import { type } from '@/constants/typeScale';
import { useClock } from '@/lib/device/clock';
import { useJournal } from '@/lib/journal/store';
import type { Day } from '@/lib/rules/dates/day';
import { formatDay } from '@/lib/rules/dates/format';
import { parseDay } from '@/lib/rules/dates/parseDay';
import { counted, someOf } from '@/lib/rules/text/plain';
import { endAfter } from '@/lib/rules/trips/form';
import { nightsOf, type Span, standingOn, statusOn } from '@/lib/rules/trips/status';
import { tripsDuring } from '@/lib/rules/trips/summary';

type DateProps = ReturnType<typeof useField<'startDate'>> & {
  label: string;
  pickerLabel: string;
  day?: Day;
  near: Day;
};

function DateField({ label, pickerLabel, value, onChange, error, anchor, day, near }: DateProps) {
  const locale = useClock((clock) => clock.locale);
  return (
    <Field ref={anchor} label={label} aside={day && formatDay(day, locale, 'full')} error={error}>
      <DayPicker label={pickerLabel} day={day ?? near} onPick={onChange}>
        <Input
          label={label}
          value={value}
          onChangeText={onChange}
          invalid={Boolean(error)}
          placeholder="YYYY-MM-DD"
          keyboardType={Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default'}
          autoCorrect={false}
          // A browser selects on a timer, which would swallow the first key of someone who types at once.
          selectTextOnFocus={Platform.OS !== 'web'}
          style={styles.input}
        />
      </DayPicker>
    </Field>
  );
}

/** What the dates give, and the trips that they overlap. An overlap never blocks a save. */
function Outcome({ tripId, span }: { tripId: string; span: Span }) {
  const today = useClock((clock) => clock.today);
  const trips = useJournal((journal) => journal.trips);
  const others = tripsDuring(trips, span).filter((trip) => trip.id !== tripId);
  return (
    <View testID="date-outcome" style={styles.outcome}>
      <View style={styles.line}>
        <StatusBadge status={statusOn(today, span)} />
        <Text
          style={[type.caption, styles.shrinks]}
        >{`${counted(nightsOf(span), 'night')} · ${standingOn(today, span)}`}</Text>
      </View>
      {others.length > 0 && <Notice message={`Overlaps ${someOf(others.map((trip) => trip.title))}`} />}
    </View>
  );
}

export function DateFields({ tripId }: { tripId: string }) {
  const { today, locale } = useClock();
  const [start, end, follow] = [useField('startDate'), useField('endDate'), useField('followNights')];
  const read = (typed: string): Day | undefined => parseDay(typed, locale, today).value;
  const [startDate, endDate] = [read(start.value), read(end.value)];

  const changeStart = (typed: string): void => {
    const day = read(typed);
    if (day && follow.value !== null) end.onChange(endAfter(day, follow.value));
    start.onChange(typed);
  };
  const changeEnd = (typed: string): void => {
    follow.onChange(null);
    end.onChange(typed);
  };
  return (
    <>
      <DateField
        {...start}
        label="Start date"
        pickerLabel="Pick the first day"
        onChange={changeStart}
        day={startDate}
        near={endDate ?? today}
      />
      <DateField
        {...end}
        label="End date"
        pickerLabel="Pick the last day"
        onChange={changeEnd}
        day={endDate}
        near={startDate ?? today}
      />
      {startDate && endDate && startDate <= endDate && <Outcome tripId={tripId} span={{ startDate, endDate }} />}
    </>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, minWidth: 0 },
  outcome: { gap: space.sm },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  shrinks: { flexShrink: 1 },
});
