import { StyleSheet, Text, View } from 'react-native';
import { Chip, ChipRow } from '@/components/kit/Chip';
import { X } from '@/components/kit/icons';
import { filterLabel } from '@/components/screens/trips/FilterSheet';
import { space } from '@/constants/theme';
import { type } from '@/constants/typeScale';
import { useRegion } from '@/lib/device/region';
import { clearFilters } from '@/lib/journal/tripSearch';
import { formatAmount } from '@/lib/rules/money/amount';
import type { TripFilter } from '@/lib/rules/search/filter';
import { counted } from '@/lib/rules/text/plain';
import type { Count } from '@/lib/rules/totals/count';

/** The filter that is on, and the sum of what a search or a filter shows. */
export function TotalsLine({ count, filter }: { count: Count; filter: TripFilter }) {
  const locale = useRegion((region) => region.locale);
  const { trips, nights, plannedNights } = count;
  const countries = filter.country ? 0 : count.countries();
  const chosen = Object.entries(filter).flatMap(([name, value]) => (value ? filterLabel(name, value) : []));
  const parts = [
    counted(trips.length, 'trip'),
    `${counted(nights, 'night')}${filter.country ? ` in ${filter.country}` : ''}`,
    ...(plannedNights > 0 ? [counted(plannedNights, 'planned night')] : []),
    ...(countries > 0 ? [counted(countries, 'country', 'countries')] : []),
    ...count.budgets().map(([currency, amount]) => `${formatAmount(amount, locale)} ${currency}`),
  ];
  return (
    <View>
      {chosen.length > 0 && (
        <ChipRow>
          <Chip chosen icon={X} label={chosen.join(' · ')} name="Clear filters" onPress={clearFilters} />
        </ChipRow>
      )}
      {trips.length > 0 && (
        <Text testID="totals" accessibilityLiveRegion="polite" style={[type.caption, styles.line]}>
          {parts.join(' · ')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ line: { paddingTop: space.xs } });
