import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { notifyFailure } from '@/components/shell/notify';
import { marksTownOnly } from '@/lib/device/places/gazetteer';
import { fullAddress } from '@/lib/rules/places/address';
import { mapsLink, mapsSearchLink } from '@/lib/rules/places/mapsLink';
import type { Place } from '@/lib/rules/trips/schema';

async function linkTo(place: Place): Promise<string> {
  const { lat, lon, label } = place;
  const words = fullAddress(place);
  if (lat === null || lon === null) return mapsSearchLink(Platform.OS, words);
  return (await marksTownOnly(words, lat, lon))
    ? mapsSearchLink(Platform.OS, words, [lat, lon])
    : mapsLink(Platform.OS, lat, lon, label);
}

/** Hands a place to the system's maps app: by its pin, or by its words where they say more. */
export function openInMaps(place: Place): void {
  linkTo(place).then(openURL).catch(notifyFailure('No maps app could be opened'));
}
