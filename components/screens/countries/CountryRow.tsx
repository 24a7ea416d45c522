import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Tappable } from '@/components/kit/Tappable';
import { color, corner, size, space } from '@/constants/theme';
import { type } from '@/constants/typeScale';
import { usePalette } from '@/hooks/usePalette';
import { useRegion } from '@/lib/device/region';
import { yearOf } from '@/lib/rules/dates/day';
import { formatDay } from '@/lib/rules/dates/format';
import { counted } from '@/lib/rules/text/plain';
import { dayOfNumber } from '@/lib/rules/totals/runs';
import type { CountryCount } from '@/lib/rules/totals/visits';

/** `most` is the days of the country that has the most, which fill the bar. */
type Props = { count: CountryCount; most: number; period: string };

function lastVisitInWords({ lastVisit, lastRough }: CountryCount, locale: string): string {
  const day = dayOfNumber(lastVisit);
  const monthKnown = !lastRough || lastRough.startDate.slice(0, 7) === lastRough.endDate.slice(0, 7);
  return monthKnown ? formatDay(day, locale, 'monthAndYear') : String(yearOf(day));
}

export const CountryRow = memo(function CountryRow({ count, most, period }: Props) {
  const { country, days, nights, trips } = count;
  const { accent } = usePalette();
  const locale = useRegion((region) => region.locale);
  // Pushed, since `navigate` would put the country's page in place of this one, which has the same route.
  const open = (): void => router.push({ pathname: '/countries', params: { country, period } });
  return (
    <Tappable testID="country-row" onPress={open} style={styles.row}>
      <View style={styles.line}>
        <Text style={[type.strong, styles.name]}>{country}</Text>
        {days > 0 && <Text style={type.chip}>{`${counted(days, 'day')} · ${counted(nights, 'night')}`}</Text>}
      </View>
      <Text
        style={type.meta}
      >{`${counted(trips.length, 'trip')} · Last visit ${lastVisitInWords(count, locale)}`}</Text>
      {days > 0 && (
        <View style={styles.track}>
          <View style={[styles.bar, { width: `${(100 * days) / most}%`, backgroundColor: accent }]} />
        </View>
      )}
    </Tappable>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: size.row,
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  name: { flexGrow: 1, flexShrink: 1 },
  track: { marginTop: 6, borderRadius: corner.pill, backgroundColor: color.wash },
  bar: { height: 4, minWidth: 4, borderRadius: corner.pill },
});
