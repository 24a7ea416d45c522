import {
  geocodeAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
  reverseGeocodeAsync,
} from 'expo-location';
import { Platform } from 'react-native';
import { LIMITS } from '@/constants/limits';
import type { Geocoder } from '@/lib/device/places/types';
import { describeHit, type PlaceResult } from '@/lib/rules/places/describe';

const androidPermission = {
  granted: async () => (await getForegroundPermissionsAsync()).granted,
  request: async () => (await requestForegroundPermissionsAsync()).granted,
};

/** The system's geocoder. Nothing here reads the device's position. */
export const geocoder: Geocoder = {
  about: `The words that you search for, and the coordinates found, are looked up by ${Platform.OS === 'ios' ? 'Apple' : "your phone's address service"}. Nothing else from your trip is sent. Offline, towns are from GeoNames (CC BY 4.0).`,
  permission: Platform.OS === 'android' ? androidPermission : undefined,
  async search(query) {
    const results: PlaceResult[] = [];
    for (const { latitude, longitude } of (await geocodeAsync(query)).slice(0, LIMITS.placeResults)) {
      // A hit is still worth having without its address: it keeps the user's words.
      const [address] = await reverseGeocodeAsync({ latitude, longitude }).catch(() => []);
      results.push(describeHit(query, latitude, longitude, address));
    }
    return results;
  },
};
