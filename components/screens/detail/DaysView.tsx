import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Notice } from '@/components/kit/Notice';
import { DayCard } from '@/components/parts/day/DayCard';
import { type Goal, measureScroll, type SeekIn } from '@/components/parts/text/seeking';
import { DateStrip, type DateStripRef } from '@/components/screens/detail/DateStrip';
import { PlanTools } from '@/components/screens/detail/PlanTools';
import { space } from '@/constants/theme';
import { type } from '@/constants/typeScale';
import { READ_AHEAD } from '@/hooks/useDay';
import { useOpenedDays } from '@/hooks/useOpenedDays';
import { useClock } from '@/lib/device/clock';
import { useRegion } from '@/lib/device/region';
import type { Day } from '@/lib/rules/dates/day';
import { dayTitle, listedDates } from '@/lib/rules/days/days';
import type { Trip } from '@/lib/rules/trips/schema';
import { covers } from '@/lib/rules/trips/status';

/** A list that fits the screen reports its first index as scrolled to, so only a real scroll moves the strip's mark. */
const IN_VIEW = { waitForInteraction: true, minimumViewTime: 100, viewAreaCoveragePercentThreshold: 10 };

/** The whole trip to read, a card a day. It opens at `day` and the goal's line in it, or else at today or the first day. */
export function DaysView({ trip, day, goal }: { trip: Trip; day?: Day; goal?: Goal }) {
  const { id, startDate, endDate } = trip;
  const { today } = useClock();
  const { locale } = useRegion();
  const { bottom } = useSafeAreaInsets();
  const strip = useRef<DateStripRef>(null);
  const [wanted, setWanted] = useState({ date: day ?? (covers(trip, today) ? today : startDate), jumps: 0 });
  // The list starts anew at each day that is jumped to, once the cards around it have their true heights.
  const { opened, written, error } = useOpenedDays(id, wanted, READ_AHEAD);
  const around = opened?.date;
  const dates = useMemo(
    () => (written && around ? listedDates({ startDate, endDate }, written, around) : []),
    [startDate, endDate, written, around],
  );
  const first = Math.max(0, around ? dates.indexOf(around) : 0);

  const list = useRef<FlashListRef<Day>>(null);
  const goalCard = useRef<View>(null);
  const [drawn, setDrawn] = useState(false);
  const [depth, setDepth] = useState<number>();
  const seek = useMemo(
    (): SeekIn | undefined =>
      goal && drawn
        ? {
            ...goal,
            onFound: (ruler) =>
              measureScroll(ruler, goalCard.current, (offset) => {
                setDepth(offset);
                goal.onReached();
              }),
          }
        : undefined,
    [goal, drawn],
  );
  // While it has an initial index, the new list keeps returning to that card's top, the last time on a timer.
  const atLine = depth !== undefined && opened?.jumps === 0;
  const scrollToLine = useEffectEvent(() =>
    list.current?.scrollToIndex({ index: first, viewOffset: depth, animated: false }),
  );
  useEffect(() => {
    if (!atLine) return;
    const timer = setTimeout(() => scrollToLine());
    return () => clearTimeout(timer);
  }, [atLine]);

  const renderDay = useCallback(
    ({ item: date, index }: { item: Day; index: number }) => {
      const span = { startDate, endDate };
      return (
        <View ref={date === day ? goalCard : undefined} collapsable={false} style={styles.day}>
          {!covers(span, date) && covers(span, dates[index - 1]) && (
            <Text role="heading" style={[type.section, styles.outside]}>
              {"Outside the trip's dates"}
            </Text>
          )}
          <DayCard
            tripId={id}
            date={date}
            title={dayTitle(span, date, locale)}
            testID={`trip-day-${date}`}
            seek={date === day ? seek : undefined}
          />
        </View>
      );
    },
    [id, startDate, endDate, dates, locale, day, seek],
  );

  // One of the last days cannot reach the top, so the day that was asked for keeps the mark while it is in view.
  const followInStrip = (inView: number[]): void => {
    if (inView.length > 0) strip.current?.show(inView.includes(first) ? first : inView[0]);
  };

  if (error) return <Notice error message={`The days could not be read. ${error}`} />;
  if (!opened || dates.length === 0) return null;
  return (
    <>
      <DateStrip
        ref={strip}
        dates={dates}
        first={first}
        onJump={(index) => setWanted({ date: dates[index], jumps: wanted.jumps + 1 })}
      />
      <FlashList
        key={opened.jumps}
        ref={list}
        data={dates}
        renderItem={renderDay}
        keyExtractor={String}
        initialScrollIndex={atLine ? undefined : first || undefined}
        onLoad={goal && (() => setDrawn(true))}
        ListHeaderComponent={<PlanTools trip={trip} />}
        viewabilityConfig={IN_VIEW}
        onViewableItemsChanged={({ viewableItems }) => followInStrip(viewableItems.map(({ index }) => index ?? 0))}
        contentContainerStyle={{ paddingHorizontal: space.lg, paddingBottom: bottom + space.xl }}
      />
    </>
  );
}

const styles = StyleSheet.create({ day: { paddingTop: space.sm }, outside: { paddingVertical: space.md } });
