import { useCallback, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, Text, View } from 'react-native';
import { Button } from '@/components/kit/Button';
import { Chip, ChipRow } from '@/components/kit/Chip';
import { EmptyCard } from '@/components/kit/EmptyCard';
import { MapPin, X } from '@/components/kit/icons';
import { TabPage } from '@/components/kit/Page';
import { RoundButton } from '@/components/kit/RoundButton';
import { Card } from '@/components/kit/Section';
import { PinMap } from '@/components/parts/map/PinMap';
import { NO_TILES, WHAT_MAPBOX_GETS } from '@/components/parts/map/tileWords';
import { FewTrips } from '@/components/parts/trip/FewTrips';
import { space } from '@/constants/theme';
import { type } from '@/constants/typeScale';
import { useTabBarSpace } from '@/hooks/useTabBarSpace';
import { useTrips } from '@/hooks/useTrips';
import { useClock } from '@/lib/device/clock';
import { tilesOffered } from '@/lib/device/mapbox';
import { setPreference, usePreferences } from '@/lib/device/preferences';
import { useJournal } from '@/lib/journal/store';
import { pinsOf, pointKey } from '@/lib/rules/map/layout';
import { counted } from '@/lib/rules/text/plain';

const FILTERS = [
  { label: 'All', status: null },
  { label: 'Upcoming', status: 'upcoming' },
  { label: 'Ongoing', status: 'ongoing' },
  { label: 'Memories', status: 'memory' },
] as const;

const NOWHERE: ReadonlySet<string> = new Set();

function TileOffer() {
  const agreed = usePreferences((preferences) => preferences.mapTiles);
  if (!tilesOffered()) return <Text style={type.hint}>{NO_TILES}</Text>;
  if (agreed) return null;
  return (
    <>
      <Text style={type.hint}>{WHAT_MAPBOX_GETS}</Text>
      <Button label="Show map tiles" onPress={() => setPreference('mapTiles', true)} />
    </>
  );
}

export function MapScreen() {
  const trips = useTrips();
  const complete = useJournal((journal) => journal.loaded === 'all');
  const today = useClock((clock) => clock.today);
  const { overBar } = useTabBarSpace();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>(FILTERS[0]);
  // The card belongs to a place and not to its trips, which can move or go while it is open.
  const [points, setPoints] = useState(NOWHERE);
  const all = useMemo(() => pinsOf(trips, today), [trips, today]);
  const pins = useMemo(() => (filter.status ? all.filter((pin) => pin.status === filter.status) : all), [all, filter]);
  const picked = points.size > 0 ? pins.filter((pin) => points.has(pointKey(pin))) : [];
  if (points.size > 0 && picked.length === 0) setPoints(NOWHERE);
  const pick = useCallback(
    (tripIds: string[]): void => {
      const ids = new Set(tripIds);
      setPoints(new Set(pins.filter((pin) => ids.has(pin.trip.id)).map(pointKey)));
    },
    [pins],
  );

  return (
    <TabPage title="Map">
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, { paddingBottom: picked.length > 0 ? space.sm : overBar }]}
      >
        {all.length === 0 && complete && <EmptyCard icon={MapPin} title="Add an address to a trip to see it here." />}
        {all.length > 0 && (
          <>
            <ChipRow choiceOf="Trips shown">
              {FILTERS.map((choice) => (
                <Chip
                  key={choice.label}
                  choice
                  label={choice.label}
                  filled={choice === filter}
                  onPress={() => {
                    setFilter(choice);
                    setPoints(NOWHERE);
                  }}
                />
              ))}
            </ChipRow>
            <PinMap pins={pins} chosen={picked[0]} onPick={pick} />
            {pins.length === 0 && <Text style={type.caption}>No trip with a pin fits this filter.</Text>}
            {picked.length === 0 && <TileOffer />}
          </>
        )}
      </ScrollView>
      {picked.length > 0 && (
        <Card flush style={[styles.card, { marginBottom: overBar }]}>
          <View style={styles.cardHeader}>
            <Text accessibilityLiveRegion="polite" style={type.label}>{`${counted(picked.length, 'trip')} here`}</Text>
            <RoundButton bare label="Close card" icon={X} onPress={() => setPoints(NOWHERE)} />
          </View>
          <ScrollView key={picked[0].trip.id}>
            <FewTrips trips={picked.map((pin) => pin.trip)} testID="map-card" />
          </ScrollView>
        </Card>
      )}
    </TabPage>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.sm, paddingHorizontal: space.lg },
  card: { marginHorizontal: space.lg, maxHeight: '32%' },
  cardHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: space.lg,
    marginBottom: -space.sm,
    zIndex: 1,
  },
});
