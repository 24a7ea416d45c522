import { FlatList, StyleSheet, Text } from 'react-native';
import { Check } from '@/components/kit/icons';
import { Sheet } from '@/components/kit/Sheet';
import { Tappable } from '@/components/kit/Tappable';
import { color, size, space } from '@/constants/theme';
import { type } from '@/constants/typeScale';
import { useRegion } from '@/lib/device/region';
import type { Day } from '@/lib/rules/dates/day';
import { datesOf, type DayPart, dayTitle } from '@/lib/rules/days/days';
import type { Span } from '@/lib/rules/trips/status';

type Props = { trip: Span; part: DayPart; chosen: Day; onChoose: (date: Day) => void; onClose: () => void };

const OUTCOMES = {
  plan: "When you save, this plan and that day's swap places.",
  diary: "When you save, this is added after that day's diary.",
};
const SHOWN_BEFORE = 7;

export function DayChooser({ trip, part, chosen, onChoose, onClose }: Props) {
  const locale = useRegion((region) => region.locale);
  const dates = datesOf(trip, chosen);
  const choose = (date: Day): void => {
    onChoose(date);
    onClose();
  };
  return (
    <Sheet title="Which day?" onClose={onClose}>
      <Text style={[type.caption, styles.outcome]}>{OUTCOMES[part]}</Text>
      <FlatList
        data={dates}
        initialScrollIndex={Math.max(0, dates.indexOf(chosen) - SHOWN_BEFORE)}
        initialNumToRender={16}
        getItemLayout={(_, index) => ({ index, length: size.input, offset: size.input * index })}
        renderItem={({ item: date }) => (
          <Tappable aria-current={date === chosen} onPress={() => choose(date)} style={styles.row}>
            <Text maxFontSizeMultiplier={1.3} numberOfLines={1} style={type.strong}>
              {dayTitle(trip, date, locale)}
            </Text>
            {date === chosen && <Check size={18} color={color.text} />}
          </Tappable>
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  outcome: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  row: {
    height: size.input,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space.lg,
  },
});
