import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { notifyFailure } from '@/components/shell/notify';
import { fullAddress } from '@/lib/rules/places/address';
import { mapsLink, mapsSearchLink } from '@/lib/rules/places/mapsLink';
import type { Place } from '@/lib/rules/trips/schema';

/** Hands a place to the system's maps app: by its pin, or else by its words. */
export function openInMaps(place: Place): void {
  const { lat, lon, label } = place;
  const link =
    lat !== null && lon !== null
      ? mapsLink(Platform.OS, lat, lon, label)
      : mapsSearchLink(Platform.OS, fullAddress(place));
  openURL(link).catch(notifyFailure('No maps app could be opened'));
}
