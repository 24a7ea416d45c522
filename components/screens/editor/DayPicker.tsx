import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactNode, useState } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { Button } from '@/components/kit/Button';
import { CalendarDays } from '@/components/kit/icons';
import { RoundButton } from '@/components/kit/RoundButton';
import { space } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';
import { type Day, dayOf, noonOf } from '@/lib/rules/dates/day';

/** `children` is the text box that the picker's button sits beside. */
export type DayPickerProps = { label: string; day: Day; onPick: (day: Day) => void; children: ReactNode };

/** The system's date picker. It works in UTC, noon in and day out, so the phone's zone cannot move a date. */
export function DayPicker({ label, day, onPick, children }: DayPickerProps) {
  const { strong } = usePalette();
  const [open, setOpen] = useState(false);
  const options = {
    mode: 'date',
    value: noonOf(day),
    timeZoneName: 'UTC',
    onValueChange: (_: unknown, picked: Date) => onPick(dayOf(picked)),
  } as const;
  const toggle = (): void => {
    Keyboard.dismiss();
    if (Platform.OS === 'android') DateTimePickerAndroid.open(options);
    else setOpen(!open);
  };
  return (
    <>
      <View style={styles.row}>
        {children}
        <RoundButton label={label} icon={CalendarDays} onPress={toggle} />
      </View>
      {open && (
        <>
          <DateTimePicker {...options} testID="day-picker" display="inline" themeVariant="light" accentColor={strong} />
          {/* A tap on the day that is already highlighted sends no event. */}
          <Button
            kind="tinted"
            label="Use this day"
            onPress={() => {
              onPick(day);
              setOpen(false);
            }}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center', gap: space.xs } });
