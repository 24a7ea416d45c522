import { StyleSheet, Text, View } from 'react-native';
import { LinkedImage } from '@/components/parts/photos/LinkedImage';
import { color, corner, size } from '@/constants/theme';
import { type } from '@/constants/typeScale';
import { useCover } from '@/hooks/useCover';
import { usePalette } from '@/hooks/usePalette';
import { useRegion } from '@/lib/device/region';
import { formatDay } from '@/lib/rules/dates/format';
import type { TripSummary } from '@/lib/rules/trips/summary';

function Cover({ trip, first }: { trip: TripSummary; first: string }) {
  const uri = useCover(trip.id, first, trip.photos);
  return uri ? <LinkedImage uri={uri} testID="trip-thumbnail" /> : null;
}

/** A row's leading tile: the first photo, over the first day for when there is none. */
export function TripTile({ trip, past }: { trip: TripSummary; past: boolean }) {
  const { strong, tint } = usePalette();
  const locale = useRegion((region) => region.locale);
  const ink = { color: past ? color.secondary : strong };
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: past ? color.well : tint }]}>
      <Text allowFontScaling={false} numberOfLines={1} style={[type.tag, styles.month, ink]}>
        {formatDay(trip.startDate, locale, 'month')}
      </Text>
      <Text allowFontScaling={false} style={[type.numeral, styles.day, ink]}>
        {Number(trip.startDate.slice(8))}
      </Text>
      {trip.cover && <Cover trip={trip} first={trip.cover} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignSelf: 'center',
    width: size.tile,
    height: size.tile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.md,
    overflow: 'hidden',
  },
  month: { fontSize: 10, lineHeight: 12, textTransform: 'uppercase' },
  day: { fontSize: 16, lineHeight: 18 },
});
