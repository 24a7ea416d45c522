import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useCallback, useLayoutEffect, useMemo, useRef } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { MentionRow } from '@/components/trips/MentionRow';
import { TripRow } from '@/components/trips/TripRow';
import { color, corner, space } from '@/constants/theme';
import { type } from '@/constants/typeScale';
import { useTabBarSpace } from '@/hooks/useTabBarSpace';
import type { TripGroup } from '@/lib/rules/search/sections';
import { counted } from '@/lib/rules/text/plain';
import type { TripSummary } from '@/lib/rules/trips/summary';

type Props = {
  groups: TripGroup[];
  words: string[];
  /** False while the journal is still loading, when a year's totals would be short. */
  complete: boolean;
  header: ReactElement | null;
};

type Item = { group: TripGroup; trip?: TripSummary };

const KEEP_PLACE = { disabled: true };
/** A screenful at once. By default the list draws and measures two rows at a time. */
const FIRST_DRAW = { initialDrawBatchSize: 8 };

const keyOf = ({ group, trip }: Item): string => trip?.id ?? `heading ${group.year ?? group.title}`;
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
          {group.year}
          {complete && ` · ${counted(group.trips.length, 'trip')} · ${counted(group.nights, 'night')}`}
        </Text>
      )}
    </View>
  );
}

/** The virtualized list. Each group looks like one card, though its rows are mounted one by one. */
export function TripList({ groups, words, complete, header }: Props) {
  const list = useRef<FlashListRef<Item>>(null);
  const { overPlus } = useTabBarSpace();
  const items = useMemo(
    () => groups.flatMap((group) => [{ group }, ...group.trips.map((trip) => ({ group, trip }))]),
    [groups],
  );

  useLayoutEffect(() => list.current?.scrollToTop(), [words]);

  const renderItem = useCallback(
    ({ item: { group, trip } }: { item: Item }) =>
      trip ? (
        <View style={[styles.slice, trip === group.trips[0] && styles.top, trip === group.trips.at(-1) && styles.foot]}>
          {group.title === 'Also mentioned in' ? <MentionRow trip={trip} words={words} /> : <TripRow trip={trip} />}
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
      drawDistance={250}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: space.lg, paddingBottom: overPlus }}
    />
  );
}

const styles = StyleSheet.create({
  heading: { gap: space.sm, paddingTop: space.lg, paddingBottom: space.sm },
  slice: { backgroundColor: color.card, borderColor: color.outline, borderLeftWidth: 1, borderRightWidth: 1 },
  top: { borderTopWidth: 1, borderTopLeftRadius: corner.card, borderTopRightRadius: corner.card, paddingTop: space.xs },
  foot: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: corner.card,
    borderBottomRightRadius: corner.card,
    paddingBottom: space.xs,
  },
});
