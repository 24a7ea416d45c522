import { useMemo } from 'react';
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
import { totalsOf } from '@/lib/rules/search/totals';
import { counted } from '@/lib/rules/text/plain';
import type { TripSummary } from '@/lib/rules/trips/summary';

/** The filter that is on, and the sum of what a search or a filter shows. */
export function TotalsLine({ shown, filter }: { shown: TripSummary[]; filter: TripFilter }) {
  const locale = useRegion((region) => region.locale);
  const { trips, nights, countries, budgets } = useMemo(() => totalsOf(shown, filter.year), [shown, filter.year]);
  const chosen = Object.entries(filter).flatMap(([name, value]) => (value ? filterLabel(name, value) : []));
  const parts = [
    counted(trips, 'trip'),
    counted(nights, 'night'),
    ...(countries > 0 ? [counted(countries, 'country', 'countries')] : []),
    ...budgets.map(([currency, amount]) => `${formatAmount(amount, locale)} ${currency}`),
  ];
  return (
    <View>
      {chosen.length > 0 && (
        <ChipRow>
          <Chip chosen icon={X} label={chosen.join(' · ')} name="Clear filters" onPress={clearFilters} />
        </ChipRow>
      )}
      {trips > 0 && (
        <Text testID="totals" accessibilityLiveRegion="polite" style={[type.caption, styles.line]}>
          {parts.join(' · ')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ line: { paddingTop: space.xs } });
