import { StyleSheet, Text, View } from 'react-native';
import { EvenList } from '@/components/kit/EvenList';
import { Check } from '@/components/kit/icons';
import { ruleAbove } from '@/components/kit/RuledRows';
import { Sheet } from '@/components/kit/Sheet';
import { Tappable } from '@/components/kit/Tappable';
import { color, size, space } from '@/constants/theme';
import { type } from '@/constants/typeScale';
import { READ_AHEAD, useDay } from '@/hooks/useDay';
import { useRegion } from '@/lib/device/region';
import type { Day } from '@/lib/rules/dates/day';
import { datesOf, dayTitle } from '@/lib/rules/days/days';
import type { Trip, TripDay } from '@/lib/rules/trips/schema';

/** What tells a day's row apart from the others, under its title. */
type Describe = (day: TripDay) => string;

type Props = {
  trip: Trip;
  outcome: string;
  describe: Describe;
  chosen: Day;
  onChoose: (date: Day) => void;
  onClose: () => void;
};

const SHOWN_BEFORE = 3;

type RowProps = { trip: Trip; describe: Describe; date: Day; chosen: boolean; onPress: () => void };

function DayRow({ trip, describe, date, chosen, onPress }: RowProps) {
  const locale = useRegion((region) => region.locale);
  const day = useDay(trip.id, date, READ_AHEAD);
  const line = day ? describe(day) : '';
  return (
    <Tappable aria-current={chosen} onPress={onPress} style={styles.row}>
      <View style={styles.words}>
        <Text maxFontSizeMultiplier={1.3} numberOfLines={1} style={type.strong}>
          {dayTitle(trip, date, locale)}
        </Text>
        {line !== '' && (
          <Text maxFontSizeMultiplier={1.3} numberOfLines={1} style={type.meta}>
            {line}
          </Text>
        )}
      </View>
      {chosen && <Check size={18} color={color.text} />}
    </Tappable>
  );
}

export function DayChooser({ trip, outcome, describe, chosen, onChoose, onClose }: Props) {
  const dates = datesOf(trip, chosen);
  const choose = (date: Day): void => {
    onChoose(date);
    onClose();
  };
  return (
    <Sheet title="Which day?" onClose={onClose}>
      <Text style={[type.caption, styles.outcome]}>{outcome}</Text>
      <EvenList
        data={dates}
        keyExtractor={String}
        itemLength={size.row}
        opensAt={dates.indexOf(chosen) - SHOWN_BEFORE}
        renderItem={({ item: date }) => (
          <DayRow trip={trip} describe={describe} date={date} chosen={date === chosen} onPress={() => choose(date)} />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  outcome: { paddingHorizontal: space.lg, paddingBottom: space.md },
  row: {
    ...ruleAbove,
    height: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
  },
  words: { flex: 1, gap: 2 },
});
