import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/kit/Button';
import { Field, Input } from '@/components/kit/Field';
import { ChevronLeft, ChevronRight } from '@/components/kit/icons';
import { FormScroll } from '@/components/kit/keyboard';
import { RoundButton } from '@/components/kit/RoundButton';
import { Sheet } from '@/components/kit/Sheet';
import { space } from '@/constants/theme';
import { useRegion } from '@/lib/device/region';
import { isShownMonth, SHOWN_YEARS } from '@/lib/rules/calendar/month';
import { type Day, toDay, yearOf } from '@/lib/rules/dates/day';
import { formatDay } from '@/lib/rules/dates/format';
import { plainDigits } from '@/lib/rules/text/digits';

type Props = { month: Day; onChoose: (month: Day) => void; onClose: () => void };

/** Jumps to any month of any year. */
export function MonthSheet({ month, onChoose, onClose }: Props) {
  const locale = useRegion((region) => region.locale);
  const [typed, setTyped] = useState(String(yearOf(month)));
  const year = Number(plainDigits(typed));
  const valid = isShownMonth(toDay(year, 1, 1));
  const step = (years: number): void => setTyped(String((valid ? year : yearOf(month)) + years));
  const choose = (first: Day): void => {
    onChoose(first);
    onClose();
  };
  return (
    <Sheet title="Go to a month" onClose={onClose}>
      <FormScroll contentContainerStyle={styles.content}>
        <Field
          label="Year"
          error={valid || typed.length < 4 ? undefined : `Type a year from ${SHOWN_YEARS.join(' to ')}`}
        >
          <View style={styles.year}>
            <RoundButton steady label="Previous year" icon={ChevronLeft} onPress={() => step(-1)} />
            <Input
              label="Year"
              value={typed}
              onChangeText={setTyped}
              inputMode="numeric"
              enterKeyHint="done"
              style={styles.input}
            />
            <RoundButton steady label="Next year" icon={ChevronRight} onPress={() => step(1)} />
          </View>
        </Field>
        <View style={styles.months}>
          {Array.from({ length: 12 }, (_, index) => toDay(valid ? year : yearOf(month), index + 1, 1)).map((first) => (
            <Button
              key={first.slice(5)}
              kind={first === month ? 'primary' : 'plain'}
              label={formatDay(first, locale, 'monthName')}
              disabled={!valid}
              onPress={() => choose(first)}
              style={styles.month}
            />
          ))}
        </View>
      </FormScroll>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.lg, padding: space.lg, paddingTop: space.xs },
  year: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  input: { flex: 1, minWidth: 0, textAlign: 'center' },
  months: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  month: { flexGrow: 1, minWidth: '48%', paddingHorizontal: 0 },
});
