// The small libraries, each as the object that its package exports.
import { useSyncExternalStore } from 'react';
import { phone } from '../phone';

export const localization = {
  getLocales() {
    const [languageCode, regionCode] = phone.locale.split('-');
    return [{ languageCode, regionCode, languageScriptCode: null, currencyCode: phone.currency }];
  },
  getCalendars: () => [{ timeZone: phone.zone, firstWeekday: phone.firstWeekday }],
};

const networkListeners = new Set();

function watchNetwork(listener) {
  networkListeners.add(listener);
  return () => networkListeners.delete(listener);
}

export function setOnline(online) {
  phone.online = online;
  networkListeners.forEach((listener) => listener());
}

export const network = {
  getNetworkStateAsync: async () => ({ isConnected: phone.online }),
  useNetworkState: () => ({ isConnected: useSyncExternalStore(watchNetwork, () => phone.online) }),
};

export const storage = {
  multiGet: async (keys) => keys.map((key) => [key, phone.preferences.get(key) ?? null]),
  setItem: async (key, value) => void phone.preferences.set(key, value),
};

/** It has no way to read the position: calling for one fails the test. */
export const location = {
  async geocodeAsync(query) {
    phone.geocoder.sent.push(query);
    if (phone.geocoder.error) throw new Error(phone.geocoder.error);
    return phone.geocoder.hits;
  },
  async reverseGeocodeAsync() {
    if (phone.geocoder.reverseError) throw new Error(phone.geocoder.reverseError);
    return phone.geocoder.address ? [phone.geocoder.address] : [];
  },
  getForegroundPermissionsAsync: async () => ({ granted: phone.geocoder.permitted }),
  requestForegroundPermissionsAsync: async () => ({
    granted: (phone.geocoder.permitted = Boolean(phone.geocoder.permits)),
  }),
};

export const sharing = { shareAsync: async (uri) => void phone.shared.push({ uri, text: phone.files.get(uri).text }) };

export const documentPicker = {
  async getDocumentAsync() {
    if (!phone.pickedDocument) return { canceled: true, assets: null };
    const uri = 'file:///app/Caches/DocumentPicker/copy.json';
    phone.files.set(uri, phone.pickedDocument);
    return { canceled: false, assets: [{ uri }] };
  },
};
