import { StyleSheet, Text, View } from 'react-native';
import { EvenList } from '@/components/kit/EvenList';
import { Check } from '@/components/kit/icons';
import { ruleAbove } from '@/components/kit/RuledRows';
import { Sheet } from '@/components/kit/Sheet';
import { Tappable } from '@/components/kit/Tappable';
import { READ_AHEAD } from '@/components/parts/day/DayCard';
import { color, size, space } from '@/constants/theme';
import { type } from '@/constants/typeScale';
import { useDay } from '@/hooks/useDay';
import { useRegion } from '@/lib/device/region';
import type { Day } from '@/lib/rules/dates/day';
import { datesOf, type DayPart, dayTitle } from '@/lib/rules/days/days';
import { firstLine } from '@/lib/rules/notes/plainWords';
import type { Trip } from '@/lib/rules/trips/schema';

type Props = { trip: Trip; part: DayPart; chosen: Day; onChoose: (date: Day) => void; onClose: () => void };

const OUTCOMES = {
  plan: "When you save, this plan and that day's swap places.",
  diary: "When you save, this is added after that day's diary.",
};
const SHOWN_BEFORE = 3;

type RowProps = { trip: Trip; part: DayPart; date: Day; chosen: boolean; onPress: () => void };

function DayRow({ trip, part, date, chosen, onPress }: RowProps) {
  const locale = useRegion((region) => region.locale);
  const line = firstLine(useDay(trip.id, date, READ_AHEAD)?.[part] ?? '');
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

export function DayChooser({ trip, part, chosen, onChoose, onClose }: Props) {
  const dates = datesOf(trip, chosen);
  const choose = (date: Day): void => {
    onChoose(date);
    onClose();
  };
  return (
    <Sheet title="Which day?" onClose={onClose}>
      <Text style={[type.caption, styles.outcome]}>{OUTCOMES[part]}</Text>
      <EvenList
        data={dates}
        keyExtractor={String}
        itemLength={size.row}
        opensAt={dates.indexOf(chosen) - SHOWN_BEFORE}
        renderItem={({ item: date }) => (
          <DayRow trip={trip} part={part} date={date} chosen={date === chosen} onPress={() => choose(date)} />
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
