import { useMemo, useRef, useState } from 'react';
import { type LayoutChangeEvent, ScrollView, StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/kit/Button';
import { Chip } from '@/components/kit/Chip';
import { ChevronDown, ChevronLeft, ChevronRight, Plus } from '@/components/kit/icons';
import { pageContent, TabPage } from '@/components/kit/Page';
import { RoundButton } from '@/components/kit/RoundButton';
import { Card, Section } from '@/components/kit/Section';
import { Tappable } from '@/components/kit/Tappable';
import { FewTrips } from '@/components/parts/trip/FewTrips';
import { StatusBadge } from '@/components/parts/trip/StatusBadge';
import { MonthSheet } from '@/components/screens/calendar/MonthSheet';
import { WeekRow } from '@/components/screens/calendar/WeekRow';
import { openEditor } from '@/components/shell/navigate';
import { showOverlay } from '@/components/shell/overlays';
import { color, size, space } from '@/constants/theme';
import { type } from '@/constants/typeScale';
import { useTabBarSpace } from '@/hooks/useTabBarSpace';
import { useTrips } from '@/hooks/useTrips';
import { useClock } from '@/lib/device/clock';
import { useRegion } from '@/lib/device/region';
import { useJournal } from '@/lib/journal/store';
import { type DayCell, firstOfMonth, isShownMonth, layOutMonth } from '@/lib/rules/calendar/month';
import { type Day, shiftMonths } from '@/lib/rules/dates/day';
import { formatDay } from '@/lib/rules/dates/format';

/** So much of a day's list is brought into view. */
const FIRST_ROW_END = 90;

export function CalendarScreen() {
  const { today } = useClock();
  const { locale, firstWeekday } = useRegion();
  const trips = useTrips();
  const empty = useJournal((journal) => journal.loaded === 'all' && journal.trips.length === 0);
  const { overBar } = useTabBarSpace();
  const { width } = useWindowDimensions();
  const [turnedTo, setTurnedTo] = useState<Day | null>(null);
  const [selected, setSelected] = useState<Day | null>(null);
  const month = turnedTo ?? firstOfMonth(today);
  const weeks = useMemo(() => layOutMonth(trips, month, firstWeekday), [trips, month, firstWeekday]);
  const listed = weeks.flatMap((week) => week.cells).find((cell) => cell.day === selected && cell.trips.length > 0);

  const turn = (to: Day | null): void => {
    if (to && !isShownMonth(to)) return;
    setTurnedTo(to);
    setSelected(null);
  };
  const tap = ({ day, trips: here }: DayCell): void =>
    here.length > 0 ? setSelected(day === selected ? null : day) : openEditor({ start: day });
  const page = useRef<ScrollView>(null);
  const inView = useRef({ top: 0, height: 0 });
  const revealList = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    const y = layout.y + FIRST_ROW_END + overBar - inView.current.height;
    if (y > inView.current.top) page.current?.scrollTo({ y });
  };
  // On a narrow phone the card takes the gutter, so that a day stays a thumb wide.
  const spill = width - 2 * (space.lg + space.xs + 1) < 7 * size.touch && styles.spill;

  return (
    <TabPage title="Calendar" actions={<Chip steady label="Today" onPress={() => turn(null)} />}>
      <ScrollView
        ref={page}
        onLayout={({ nativeEvent }) => (inView.current.height = nativeEvent.layout.height)}
        onScroll={({ nativeEvent }) => (inView.current.top = nativeEvent.contentOffset.y)}
        scrollEventThrottle={100}
        contentContainerStyle={[pageContent, styles.content, { paddingBottom: overBar }]}
      >
        <View style={styles.selector}>
          <RoundButton
            bare
            steady
            label="Previous month"
            icon={ChevronLeft}
            onPress={() => turn(shiftMonths(month, -1))}
          />
          <Tappable
            accessibilityHint="Goes to another month or year"
            onPress={() => showOverlay((close) => <MonthSheet month={month} onChoose={turn} onClose={close} />)}
            style={styles.title}
          >
            <Text role="heading" accessibilityLiveRegion="polite" style={[type.section, styles.month]}>
              {formatDay(month, locale, 'monthAndYear')}
            </Text>
            <ChevronDown size={18} color={color.muted} />
          </Tappable>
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
          <View key={listed.day} onLayout={revealList}>
            <Section flush ruled title={formatDay(listed.day, locale, 'full')}>
              <FewTrips trips={listed.trips} testID="calendar-trip" planOn={listed.day} />
              <Button
                kind="link"
                icon={Plus}
                label="Plan a trip from this day"
                onPress={() => openEditor({ start: listed.day })}
              />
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
  title: {
    flex: 1,
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
  },
  month: { flexShrink: 1, textAlign: 'center' },
  centred: { flex: 1, textAlign: 'center' },
  grid: { padding: space.xs },
  spill: { marginHorizontal: -space.md, paddingHorizontal: 1 },
  weekdays: { flexDirection: 'row', paddingVertical: space.sm },
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.sm },
  hint: { width: '100%', textAlign: 'center' },
});
