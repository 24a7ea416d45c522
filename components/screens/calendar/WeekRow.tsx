import { StyleSheet, Text, View } from 'react-native';
import { Tappable } from '@/components/kit/Tappable';
import { LIMITS } from '@/constants/limits';
import { color, corner, statusTones } from '@/constants/theme';
import { type } from '@/constants/typeScale';
import { usePalette } from '@/hooks/usePalette';
import { useClock } from '@/lib/device/clock';
import { useRegion } from '@/lib/device/region';
import type { DayCell, Week } from '@/lib/rules/calendar/month';
import type { Day } from '@/lib/rules/dates/day';
import { formatDay } from '@/lib/rules/dates/format';
import { counted } from '@/lib/rules/text/plain';
import { statusOn } from '@/lib/rules/trips/status';

type Props = { week: Week; month: Day; selected: Day | null; onTap: (cell: DayCell) => void };

const NUMBER = 28;
const LANE = 15;
const MORE = 15;

/** Seven days that can be tapped, with their trips' bars drawn across them. */
export function WeekRow({ week: { cells, bars }, month, selected, onTap }: Props) {
  const palette = usePalette();
  const { today } = useClock();
  const { locale } = useRegion();
  const tones = statusTones(palette);
  const lanes = Math.max(1, ...bars.map((bar) => bar.lane + 1));
  const height = NUMBER + lanes * LANE + (cells.some((cell) => cell.more > 0) ? MORE : 0) + 6;
  return (
    <View style={[styles.week, { height }]}>
      {cells.map((cell, column) => {
        const { day, trips, more } = cell;
        const isToday = day === today;
        const ink = isToday ? palette.onAccent : day.slice(0, 7) === month.slice(0, 7) ? color.text : color.muted;
        return (
          <Tappable
            key={column}
            testID={`day-${day}`}
            aria-label={`${formatDay(day, locale, 'full')}, ${trips.length > 0 ? counted(trips.length, 'trip') : 'plan a trip'}`}
            aria-current={isToday ? 'date' : undefined}
            aria-expanded={trips.length > 0 ? day === selected : undefined}
            onPress={() => onTap(cell)}
            style={[styles.cell, day === selected && { backgroundColor: palette.tint }]}
          >
            <Text
              maxFontSizeMultiplier={1.2}
              style={[
                ink === color.muted ? type.meta : type.chip,
                styles.number,
                { color: ink },
                isToday && { backgroundColor: palette.accent },
              ]}
            >
              {Number(day.slice(8))}
            </Text>
            {more > 0 && <Text allowFontScaling={false} style={[type.tag, styles.more]}>{`+${more}`}</Text>}
          </Tappable>
        );
      })}
      <View aria-hidden style={styles.bars}>
        {bars.map(({ trip, lane, from, to }, index) => {
          const { fill, ink } = tones[statusOn(today, trip)];
          const place = {
            top: NUMBER + lane * LANE,
            left: `${(from / 7) * 100}%`,
            right: `${((6 - to) / 7) * 100}%`,
          } as const;
          return (
            // Keyed by position, so that turning the month moves the bars and mounts few.
            <Text
              key={index}
              testID="trip-bar"
              allowFontScaling={false}
              numberOfLines={1}
              style={[
                type.tag,
                styles.bar,
                place,
                { backgroundColor: fill, color: ink },
                cells[from].day === trip.startDate && styles.begins,
                cells[to].day === trip.endDate && styles.ends,
              ]}
            >
              {trip.title}
            </Text>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  cell: { flex: 1, alignItems: 'center', paddingTop: 3, borderRadius: corner.sm },
  number: { minWidth: 26, paddingVertical: 2, textAlign: 'center', borderRadius: 11, overflow: 'hidden' },
  more: { position: 'absolute', top: NUMBER + LIMITS.barsPerDay * LANE, color: color.secondary },
  bars: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  bar: {
    position: 'absolute',
    height: LANE - 1,
    paddingHorizontal: 4,
    fontSize: 10,
    lineHeight: 13,
    overflow: 'hidden',
  },
  begins: { marginLeft: 2, borderTopLeftRadius: 5, borderBottomLeftRadius: 5 },
  ends: { marginRight: 2, borderTopRightRadius: 5, borderBottomRightRadius: 5 },
});
