import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useCallback, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { Platform, StyleSheet, Text, View } from 'react-native';
import { cardSlice } from '@/components/kit/cardSlice';
import { TripRow } from '@/components/parts/trip/TripRow';
import { MentionRow } from '@/components/screens/trips/MentionRow';
import { space } from '@/constants/theme';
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

function GroupHeading({ group, complete, country }: { group: TripGroup; complete: boolean; country?: string }) {
  const within = country ?? (group.year?.mixed && group.year.number);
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
          {complete && ` · ${counted(group.year.trips, 'trip')} · ${counted(group.year.nights, 'night')}`}
          {complete && within && ` in ${within}`}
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
        <View style={cardSlice(trip === group.trips[0], trip === group.trips.at(-1))}>
          {group.mentions ? <MentionRow trip={trip} words={words} /> : <TripRow trip={trip} />}
        </View>
      ) : (
        <GroupHeading group={group} complete={complete} country={filter.country} />
      ),
    [words, complete, filter.country],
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
});
