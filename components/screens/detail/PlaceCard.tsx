import { openURL } from 'expo-linking';
import { useMemo } from 'react';
import { Platform, Text, View } from 'react-native';
import { Button } from '@/components/kit/Button';
import { NavigationIcon } from '@/components/kit/icons';
import { Section } from '@/components/kit/Section';
import { PinMap } from '@/components/parts/map/PinMap';
import { notifyFailure } from '@/components/shell/notify';
import { type } from '@/constants/typeScale';
import { useClock } from '@/lib/device/clock';
import { pinsOf } from '@/lib/rules/map/layout';
import { addressExtras } from '@/lib/rules/places/address';
import { mapsLink } from '@/lib/rules/places/mapsLink';
import type { Place, Trip } from '@/lib/rules/trips/schema';
import { summarize } from '@/lib/rules/trips/summary';

function Located({ trip, label, lat, lon }: { trip: Trip; label: string; lat: number; lon: number }) {
  const today = useClock((clock) => clock.today);
  const pins = useMemo(() => pinsOf([summarize(trip)], today), [trip, today]);
  const open = () =>
    openURL(mapsLink(Platform.OS, lat, lon, label)).catch(notifyFailure('No maps app could be opened'));
  return (
    <>
      <PinMap pins={pins} />
      <Button kind="tinted" icon={NavigationIcon} label="Open in Maps" onPress={open} />
    </>
  );
}

export function PlaceCard({ trip, place }: { trip: Trip; place: Place }) {
  const { label, lat, lon } = place;
  const extras = addressExtras(place).join(', ');
  return (
    <Section title="Address">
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
      {lat !== null && lon !== null && <Located trip={trip} label={label} lat={lat} lon={lon} />}
    </Section>
  );
}
