// The small libraries, each as the object that its package exports.
import { useSyncExternalStore } from 'react';
import { Platform } from 'react-native';
import { phone } from '../phone';

export const localization = {
  getLocales() {
    const tag = new Intl.Locale(phone.locale);
    // iOS names the script of every language, and Android only one that the user chose.
    const { script = null } = Platform.OS === 'ios' ? tag.maximize() : tag;
    return [
      {
        languageCode: tag.language,
        regionCode: tag.region ?? null,
        languageScriptCode: script,
        currencyCode: phone.currency,
      },
    ];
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
  getItem: async (key) => phone.preferences.get(key) ?? null,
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
  requestForegroundPermissionsAsync: async () => {
    Object.assign(phone.geocoder, { asked: true, permitted: Boolean(phone.geocoder.permits) });
    return { granted: phone.geocoder.permitted };
  },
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

export const dateDialog = {
  open: (options) =>
    new Promise((resolve) => {
      phone.dateDialog = { ...options, choose: (timestamp) => resolve({ action: 'dateSetAction', timestamp }) };
    }),
};

const feel = async (kind) => void phone.haptics.push(kind);

export const haptics = {
  impactAsync: feel,
  notificationAsync: feel,
  performAndroidHapticsAsync: feel,
};
