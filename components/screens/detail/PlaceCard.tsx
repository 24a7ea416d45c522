import { useMemo } from 'react';
import { Text, View } from 'react-native';
import { Chip } from '@/components/kit/Chip';
import { NavigationIcon } from '@/components/kit/icons';
import { Section } from '@/components/kit/Section';
import { TripMap } from '@/components/parts/map/TripMap';
import { openInMaps } from '@/components/parts/stops/openInMaps';
import { RouteTimeline } from '@/components/screens/detail/RouteTimeline';
import { type } from '@/constants/typeScale';
import { addressExtras } from '@/lib/rules/places/address';
import { type ShownTrip, staysOf } from '@/lib/rules/stops/route';
import type { Place } from '@/lib/rules/trips/schema';
import { summarize } from '@/lib/rules/trips/summary';

function Address({ place }: { place: Place }) {
  const extras = addressExtras(place).join(', ');
  return (
    <View>
      <Text selectable style={type.strong}>
        {place.label}
      </Text>
      {extras !== '' && (
        <Text selectable style={type.caption}>
          {extras}
        </Text>
      )}
    </View>
  );
}

/** Where a trip goes: its route if it has stops, and its address. The small map is with the first of these. */
export function PlaceCard({ trip }: { trip: ShownTrip }) {
  const { place } = trip;
  const summary = useMemo(() => summarize(trip), [trip]);
  const map = <TripMap trip={summary} />;
  return (
    <>
      {summary.stops && (
        <Section title="Route">
          <RouteTimeline stays={staysOf(trip)} />
          {map}
        </Section>
      )}
      {place && (
        <Section
          title="Address"
          action={
            place.lat !== null && <Chip icon={NavigationIcon} label="Open in Maps" onPress={() => openInMaps(place)} />
          }
        >
          <Address place={place} />
          {!summary.stops && map}
        </Section>
      )}
    </>
  );
}
