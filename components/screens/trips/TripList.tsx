import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useCallback, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { Platform, StyleSheet, Text, View } from 'react-native';
import { ruleAbove } from '@/components/kit/RuledRows';
import { TripRow } from '@/components/parts/trip/TripRow';
import { MentionRow } from '@/components/screens/trips/MentionRow';
import { color, corner, size, space } from '@/constants/theme';
import { type } from '@/constants/typeScale';
import { useTabBarSpace } from '@/hooks/useTabBarSpace';
import type { TripFilter } from '@/lib/rules/search/filter';
import type { TripGroup } from '@/lib/rules/search/sections';
import { counted } from '@/lib/rules/text/plain';
import type { TripSummary } from '@/lib/rules/trips/summary';

type Props = {
  groups: TripGroup[];
  words: string[];
  filter: TripFilter;
  /** False while the journal is still loading, when a year's totals would be short. */
  complete: boolean;
  header: ReactElement | null;
};

type Item = { group: TripGroup; trip?: TripSummary };

const KEEP_PLACE = { disabled: true };
/** A screenful at once. By default the list draws and measures two rows at a time. */
const FIRST_DRAW = { initialDrawBatchSize: 8 };

function itemsOf(groups: TripGroup[]): Item[] {
  const items: Item[] = [];
  for (const group of groups) {
    items.push({ group });
    for (const trip of group.trips) items.push({ group, trip });
  }
  return items;
}

const keyOf = ({ group, trip }: Item): string => trip?.id ?? `heading ${group.year?.number ?? group.title}`;
const kindOf = ({ trip }: Item): string => (trip ? 'trip' : 'heading');

function GroupHeading({ group, complete }: { group: TripGroup; complete: boolean }) {
  return (
    <View style={styles.heading}>
      {group.title && (
        <Text role="heading" style={type.section}>
          {group.title}
        </Text>
      )}
      {group.year && (
        <Text role="heading" testID="year-label" style={type.label}>
          {group.year.number}
          {complete && ` · ${counted(group.trips.length, 'trip')} · ${counted(group.year.nights, 'night')}`}
          {complete && group.year.mixed && ` in ${group.year.number}`}
        </Text>
      )}
    </View>
  );
}

/** The virtualized list. Each group looks like one card, though its rows are mounted one by one. */
export function TripList({ groups, words, filter, complete, header }: Props) {
  const list = useRef<FlashListRef<Item>>(null);
  const [scrolledAt, setScrolledAt] = useState<string[]>();
  const { overPlus } = useTabBarSpace();
  const items = useMemo(() => itemsOf(groups), [groups]);

  useLayoutEffect(() => list.current?.scrollToTop(), [words, filter]);

  const renderItem = useCallback(
    ({ item: { group, trip } }: { item: Item }) =>
      trip ? (
        <View style={[styles.slice, trip === group.trips[0] && styles.top, trip === group.trips.at(-1) && styles.foot]}>
          {group.mentions ? <MentionRow trip={trip} words={words} /> : <TripRow trip={trip} />}
        </View>
      ) : (
        <GroupHeading group={group} complete={complete} />
      ),
    [words, complete],
  );

  return (
    <FlashList
      ref={list}
      data={items}
      renderItem={renderItem}
      keyExtractor={keyOf}
      getItemType={kindOf}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={KEEP_PLACE}
      overrideProps={FIRST_DRAW}
      // Rows beyond the edge are drawn once the list has moved, and not for each search key.
      drawDistance={scrolledAt === words ? 250 : 0}
      onScroll={({ nativeEvent }) => nativeEvent.contentOffset.y > 0 && setScrolledAt(words)}
      keyboardShouldPersistTaps="handled"
      // A browser takes any scroll for a drag, also the one back to the top that typing causes.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      contentContainerStyle={{ paddingHorizontal: space.lg, paddingBottom: overPlus }}
    />
  );
}

const styles = StyleSheet.create({
  heading: { gap: space.sm, paddingTop: 20, paddingBottom: space.sm },
  // Rows lie at fractions of a pixel, so each reaches under the next.
  slice: {
    marginBottom: -1,
    paddingBottom: 1,
    backgroundColor: color.card,
    ...ruleAbove,
    minHeight: size.row,
    justifyContent: 'center',
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  top: { borderTopWidth: 1, borderTopLeftRadius: corner.card, borderTopRightRadius: corner.card },
  foot: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: corner.card,
    borderBottomRightRadius: corner.card,
  },
});
