import { useContext, useState } from 'react';
import { Platform, StyleSheet, Text } from 'react-native';
import { Field, Input } from '@/components/kit/Field';
import { DatesOutcome } from '@/components/screens/editor/DatesOutcome';
import { DayPicker } from '@/components/screens/editor/DayPicker';
import { Editor, useField } from '@/components/screens/editor/useField';
import { type } from '@/constants/typeScale';
import { useClock } from '@/lib/device/clock';
import { useRegion } from '@/lib/device/region';
import type { EditorSession } from '@/lib/journal/editorSession';
import { type Day, isDay } from '@/lib/rules/dates/day';
import { formatDay } from '@/lib/rules/dates/format';
import { endAfter, nightsToFollow } from '@/lib/rules/trips/form';
import { readDates, typedDay, typedMonth } from '@/lib/rules/trips/formDates';

type DateProps = ReturnType<typeof useField<'startDate'>> & {
  label: string;
  pickerLabel: string;
  day?: Day;
  near: Day;
  onBlur: () => void;
};

function DateField({ label, pickerLabel, value, onChange, onBlur, error, anchor, day, near }: DateProps) {
  const { today } = useClock();
  const { locale } = useRegion();
  return (
    <Field ref={anchor} label={label} aside={day && formatDay(day, locale, 'full')} error={error}>
      <DayPicker label={pickerLabel} day={day ?? typedMonth(value, locale, today) ?? near} onPick={onChange}>
        <Input
          label={label}
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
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

export function DateFields({ session }: { session: EditorSession }) {
  const { today } = useClock();
  const { locale } = useRegion();
  const editor = useContext(Editor);
  const [start, end, follow] = [useField('startDate'), useField('endDate'), useField('followNights')];
  const [followed, setFollowed] = useState(false);
  const read = (startDate: string) =>
    readDates({ startDate, endDate: end.value, yearsFrom: session.form.yearsFrom }, locale, today);
  const dates = read(start.value);
  const [startDate, endDate] = [dates.start.value, dates.end.value];

  const changeStart = (typed: string): void => {
    const next = read(typed);
    const moved = next.start.value && follow.value !== null ? endAfter(next.start.value, follow.value) : undefined;
    const day = next.range?.endDate ?? moved;
    if (day !== undefined && (day !== endDate || next.start.value !== startDate)) {
      end.onChange(isDay(typed) ? day : typedDay(day, locale));
      setFollowed(!next.range);
    }
    start.onChange(typed);
  };
  const changeEnd = (typed: string): void => {
    follow.onChange(null);
    setFollowed(false);
    end.onChange(typed);
  };
  // An ISO date reads the same everywhere, so it stays as it was typed.
  const leaveStart = (): void => {
    if (dates.range) follow.onChange(nightsToFollow(editor.values(), locale, today));
    if (startDate && !isDay(start.value)) start.onChange(typedDay(startDate, locale));
    editor.check('startDate');
    if (startDate) editor.check('endDate');
  };
  const leaveEnd = (): void => {
    if (endDate && !isDay(end.value)) end.onChange(typedDay(endDate, locale));
    editor.check('endDate');
  };

  // A blank form's dates are only a place to start from.
  const untouched = !session.base && !session.resumed && startDate === today && end.value === session.form.endDate;
  return (
    <>
      <DateField
        {...start}
        label="Start date"
        pickerLabel="Pick the first day"
        onChange={changeStart}
        onBlur={leaveStart}
        day={startDate}
        near={endDate ?? today}
      />
      <DateField
        {...end}
        label="End date"
        pickerLabel="Pick the last day"
        onChange={changeEnd}
        onBlur={leaveEnd}
        day={endDate}
        near={startDate ?? today}
      />
      {followed && (
        <Text accessibilityLiveRegion="polite" style={type.caption}>
          The end moved with the start.
        </Text>
      )}
      {startDate && endDate && startDate <= endDate && !untouched && (
        <DatesOutcome tripId={session.tripId} span={{ startDate, endDate }} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ input: { flex: 1, minWidth: 0 } });
