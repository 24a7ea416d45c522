import { useCallback, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, Text } from 'react-native';
import { Button } from '@/components/kit/Button';
import { Chip, ChipRow } from '@/components/kit/Chip';
import { EmptyCard } from '@/components/kit/EmptyCard';
import { MapPin } from '@/components/kit/icons';
import { TabPage } from '@/components/kit/Page';
import { PinMap } from '@/components/parts/map/PinMap';
import { NO_TILES, WHAT_MAPBOX_GETS } from '@/components/parts/map/tileWords';
import { FindPinsOffer } from '@/components/screens/map/FindPins';
import { PinCard } from '@/components/screens/map/PinCard';
import { space } from '@/constants/theme';
import { type } from '@/constants/typeScale';
import { useTabBarSpace } from '@/hooks/useTabBarSpace';
import { useTrips } from '@/hooks/useTrips';
import { useClock } from '@/lib/device/clock';
import { tilesOffered } from '@/lib/device/mapbox';
import { setPreference, usePreferences } from '@/lib/device/preferences';
import { useJournal } from '@/lib/journal/store';
import { pinsOf, pointKey } from '@/lib/rules/map/pins';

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
  const picked = useMemo(
    () => (points.size > 0 ? pins.filter((pin) => points.has(pointKey(pin))) : []),
    [pins, points],
  );
  if (points.size > 0 && picked.length === 0) setPoints(NOWHERE);
  const pick = useCallback((keys: string[]) => setPoints(new Set(keys)), []);

  return (
    <TabPage title="Map">
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, { paddingBottom: picked.length > 0 ? space.sm : overBar }]}
      >
        {all.length === 0 && complete && <EmptyCard icon={MapPin} title="Add an address to a trip to see it here." />}
        {picked.length === 0 && <FindPinsOffer />}
        {all.length > 0 && (
          <>
            <ScrollView
              horizontal
              alwaysBounceHorizontal={false}
              showsHorizontalScrollIndicator={false}
              style={styles.filters}
              contentContainerStyle={styles.gutter}
            >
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
            </ScrollView>
            <PinMap pins={pins} chosen={picked[0]} onPick={pick} />
            {pins.length === 0 && <Text style={type.caption}>No trip with a pin fits this filter.</Text>}
            {picked.length === 0 && <TileOffer />}
          </>
        )}
      </ScrollView>
      {picked.length > 0 && <PinCard pins={picked} points={points} onClose={() => setPoints(NOWHERE)} />}
    </TabPage>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.sm, paddingHorizontal: space.lg },
  filters: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  gutter: { paddingHorizontal: space.lg },
});
