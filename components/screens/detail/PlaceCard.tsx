import { openURL } from 'expo-linking';
import { useMemo } from 'react';
import { Platform, Text, View } from 'react-native';
import { Chip } from '@/components/kit/Chip';
import { NavigationIcon } from '@/components/kit/icons';
import { Section } from '@/components/kit/Section';
import { TripMap } from '@/components/parts/map/TripMap';
import { notifyFailure } from '@/components/shell/notify';
import { type } from '@/constants/typeScale';
import { useRoute } from '@/hooks/useRoute';
import { addressExtras } from '@/lib/rules/places/address';
import { mapsLink } from '@/lib/rules/places/mapsLink';
import type { Place, Trip } from '@/lib/rules/trips/schema';
import { summarize } from '@/lib/rules/trips/summary';

function SmallMap({ trip }: { trip: Trip }) {
  const route = useRoute(trip);
  const summary = useMemo(() => route && summarize(route), [route]);
  return summary && <TripMap trip={summary} />;
}

function MapsChip({ label, lat, lon }: { label: string; lat: number; lon: number }) {
  const open = () =>
    openURL(mapsLink(Platform.OS, lat, lon, label)).catch(notifyFailure('No maps app could be opened'));
  return <Chip icon={NavigationIcon} label="Open in Maps" onPress={open} />;
}

export function PlaceCard({ trip, place }: { trip: Trip; place: Place }) {
  const { label, lat, lon } = place;
  const extras = addressExtras(place).join(', ');
  const located = lat !== null && lon !== null;
  return (
    <Section title="Address" action={located && <MapsChip label={label} lat={lat} lon={lon} />}>
      <View>
        <Text selectable style={type.strong}>
          {label}
        </Text>
        {extras !== '' && (
          <Text selectable style={type.caption}>
            {extras}
          </Text>
        )}
      </View>
      {located && <SmallMap trip={trip} />}
    </Section>
  );
}
