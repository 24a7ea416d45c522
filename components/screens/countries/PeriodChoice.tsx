import { useMemo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Chip } from '@/components/kit/Chip';
import { space } from '@/constants/theme';
import { useClock } from '@/lib/device/clock';
import { useJournal } from '@/lib/journal/store';
import { yearOf } from '@/lib/rules/dates/day';
import { ALL_TIME, LAST_12_MONTHS, yearsOf } from '@/lib/rules/totals/periods';

/** All time, the last 12 months, and each year so far that has a trip. */
export function PeriodChoice({ chosen, onChoose }: { chosen: string; onChoose: (period: string) => void }) {
  const trips = useJournal((journal) => journal.trips);
  const today = useClock((clock) => clock.today);
  const periods = useMemo(() => {
    const years = yearsOf(trips.filter((trip) => !trip.idea && trip.startDate <= today));
    return [ALL_TIME, LAST_12_MONTHS, ...years.filter((year) => year <= yearOf(today)).map(String)];
  }, [trips, today]);
  return (
    <View role="radiogroup" aria-label="Period">
      <FlatList
        horizontal
        data={periods}
        keyExtractor={String}
        renderItem={({ item }) => <Chip choice label={item} filled={item === chosen} onPress={() => onChoose(item)} />}
        initialNumToRender={6}
        contentContainerStyle={styles.chips}
      />
    </View>
  );
}

const styles = StyleSheet.create({ chips: { gap: 6, paddingHorizontal: space.lg, paddingBottom: space.xs } });
