import { ScrollView, StyleSheet, Text, View } from 'react-native';
import { X } from '@/components/kit/icons';
import { RoundButton } from '@/components/kit/RoundButton';
import { Card } from '@/components/kit/Section';
import { FewTrips, type RowExtras } from '@/components/parts/trip/FewTrips';
import { openTrip } from '@/components/shell/navigate';
import { space } from '@/constants/theme';
import { type } from '@/constants/typeScale';
import { usePalette } from '@/hooks/usePalette';
import { useTabBarSpace } from '@/hooks/useTabBarSpace';
import { useRegion } from '@/lib/device/region';
import { type Pin, stopsAt, tripsOf } from '@/lib/rules/map/pins';
import { stopsInWords } from '@/lib/rules/map/words';
import { counted } from '@/lib/rules/text/plain';
import type { TripSummary } from '@/lib/rules/trips/summary';

type Props = { pins: Pin[]; points: ReadonlySet<string>; onClose: () => void };

/** The trips at a place, each once. One that stops there opens at that day. */
export function PinCard({ pins, points, onClose }: Props) {
  const { overBar } = useTabBarSpace();
  const { locale } = useRegion();
  const { strong } = usePalette();
  const trips = tripsOf(pins);
  const stopOf = (trip: TripSummary): RowExtras => {
    const stops = stopsAt(trip, points);
    if (stops.length === 0) return {};
    return {
      onOpen: () => openTrip(trip.id, stops[0].date),
      children: <Text style={[type.chip, { color: strong }]}>{stopsInWords(trip, stops, locale)}</Text>,
    };
  };
  return (
    <Card flush style={[styles.card, { marginBottom: overBar }]}>
      <View style={styles.header}>
        <Text accessibilityLiveRegion="polite" style={type.label}>{`${counted(trips.length, 'trip')} here`}</Text>
        <RoundButton bare label="Close card" icon={X} onPress={onClose} />
      </View>
      <ScrollView key={trips[0].id}>
        <FewTrips trips={trips} testID="map-card" extrasOf={stopOf} />
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: space.lg, maxHeight: '32%' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: space.lg,
    marginBottom: -space.sm,
    zIndex: 1,
  },
});
