import { Text } from 'react-native';
import { Section } from '@/components/kit/Section';
import { WHAT_MAPBOX_GETS } from '@/components/parts/map/tileWords';
import { type } from '@/constants/typeScale';
import { destination } from '@/lib/device/backupFolder/destination';
import { tilesOffered } from '@/lib/device/mapbox';
import { geocoder } from '@/lib/device/places/geocoder';

/** All that can leave this device, in the words of the parts that would send it. */
export function PrivacyCard() {
  const ways = [
    destination.words.privacy,
    `Address search: ${geocoder.about}`,
    tilesOffered() && `Map tiles are off until you turn them on. ${WHAT_MAPBOX_GETS}`,
    'Open in Maps hands a place to your maps app, and an export goes where you send it.',
  ];
  return (
    <Section title="Privacy">
      <Text style={type.strong}>No account, no tracking, no server.</Text>
      {ways.filter(Boolean).map((way, index) => (
        <Text key={index} style={type.caption}>
          {way}
        </Text>
      ))}
    </Section>
  );
}
