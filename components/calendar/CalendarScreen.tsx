import { useMemo, useRef, useState } from 'react';
import { ScrollView, StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { WeekRow } from '@/components/calendar/WeekRow';
import { Chip } from '@/components/Chip';
import { ChevronLeft, ChevronRight } from '@/components/icons';
import { pageContent, TabPage } from '@/components/Page';
import { RoundButton } from '@/components/RoundButton';
import { Card, Section } from '@/components/Section';
import { openEditor } from '@/components/shell/navigate';
import { StatusBadge } from '@/components/StatusBadge';
import { FewTrips } from '@/components/trips/FewTrips';
import { size, space } from '@/constants/theme';
import { type } from '@/constants/typeScale';
import { useTabBarSpace } from '@/hooks/useTabBarSpace';
import { useTrips } from '@/hooks/useTrips';
import { useClock } from '@/lib/device/clock';
import { useJournal } from '@/lib/journal/store';
import { type DayCell, firstOfMonth, layOutMonth } from '@/lib/rules/calendar/month';
import { type Day, shiftMonths } from '@/lib/rules/dates/day';
import { formatDay } from '@/lib/rules/dates/format';

export function CalendarScreen() {
  const { today, locale, firstWeekday } = useClock();
  const trips = useTrips();
  const empty = useJournal((journal) => journal.loaded === 'all' && journal.trips.length === 0);
  const { overBar } = useTabBarSpace();
  const { width, height } = useWindowDimensions();
  const scroll = useRef<ScrollView>(null);
  const [turnedTo, setTurnedTo] = useState<Day | null>(null);
  const [selected, setSelected] = useState<Day | null>(null);
  const month = turnedTo ?? firstOfMonth(today);
  const weeks = useMemo(() => layOutMonth(trips, month, firstWeekday), [trips, month, firstWeekday]);
  const listed = weeks.flatMap((week) => week.cells).find((cell) => cell.day === selected && cell.trips.length > 0);

  const turn = (to: Day | null): void => {
    setTurnedTo(to);
    setSelected(null);
  };
  const tap = ({ day, trips: here }: DayCell): void =>
    here.length > 0 ? setSelected(day) : openEditor({ start: day });
  // On a narrow phone the card takes the gutter, so that a day stays a thumb wide.
  const spill = width - 2 * (space.lg + space.xs + 1) < 7 * size.touch && styles.spill;

  return (
    <TabPage title="Calendar" actions={<Chip steady label="Today" onPress={() => turn(null)} />}>
      <ScrollView ref={scroll} contentContainerStyle={[pageContent, styles.content, { paddingBottom: overBar }]}>
        <View style={styles.selector}>
          <RoundButton
            bare
            steady
            label="Previous month"
            icon={ChevronLeft}
            onPress={() => turn(shiftMonths(month, -1))}
          />
          <Text role="heading" accessibilityLiveRegion="polite" style={[type.section, styles.centred]}>
            {formatDay(month, locale, 'monthAndYear')}
          </Text>
          <RoundButton bare steady label="Next month" icon={ChevronRight} onPress={() => turn(shiftMonths(month, 1))} />
        </View>
        <Card flush style={[styles.grid, spill]}>
          <View aria-hidden style={styles.weekdays}>
            {weeks[0].cells.map(({ day }, column) => (
              <Text key={column} testID="weekday" maxFontSizeMultiplier={1.2} style={[type.label, styles.centred]}>
                {formatDay(day, locale, 'weekday')}
              </Text>
            ))}
          </View>
          {weeks.map((week, row) => (
            <WeekRow key={row} week={week} month={month} selected={selected} onTap={tap} />
          ))}
        </Card>
        {listed ? (
          <View
            key={listed.day}
            onLayout={({ nativeEvent }) =>
              scroll.current?.scrollTo({ y: Math.max(0, nativeEvent.layout.y - height * 0.4) })
            }
          >
            <Section flush title={formatDay(listed.day, locale, 'full')}>
              <FewTrips trips={listed.trips} testID="calendar-trip" planOn={listed.day} />
            </Section>
          </View>
        ) : (
          <View style={styles.legend}>
            {!empty &&
              (['upcoming', 'ongoing', 'memory'] as const).map((status) => (
                <StatusBadge key={status} status={status} />
              ))}
            <Text style={[type.caption, styles.hint]}>
              {empty ? 'No trips yet. Tap a day to plan one.' : 'Tap an empty day to plan a trip.'}
            </Text>
          </View>
        )}
      </ScrollView>
    </TabPage>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, paddingTop: 0 },
  selector: { flexDirection: 'row', alignItems: 'center' },
  centred: { flex: 1, textAlign: 'center' },
  grid: { paddingHorizontal: space.xs },
  spill: { marginHorizontal: -space.md, paddingHorizontal: 1 },
  weekdays: { flexDirection: 'row', paddingVertical: space.sm },
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.sm },
  hint: { width: '100%', textAlign: 'center' },
});
