import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import type { PaletteName } from '@/constants/palettes';
import { recordFailure } from '@/lib/device/failures';

export type Preferences = {
  palette: PaletteName;
  onboardingDone: boolean;
  backupEnabled: boolean;
  lastBackupAt: string | null;
  /** Android only: the folder that the user picked. */
  backupFolderUri: string | null;
  /** Android only: the names of the files in that folder, by URI. Null is a file whose name is not known. */
  backupFileNames: Record<string, string | null>;
  backupReminderSeen: boolean;
  /** How many characters had been written when the reminder was dismissed. */
  backupReminderSeenAt: number;
  /** Why backup has turned itself off or keeps failing. */
  backupTrouble: { reason: string; dismissed: boolean } | null;
  /** The numbers of the damaged journal files that have been set aside. */
  damagedFiles: number[];
  mapTiles: boolean;
  /** The latest trips in which "Sleeping here" was left on. */
  addingBeds: string[];
};

/** Whatever could send something off the device starts off. */
const DEFAULTS: Preferences = {
  palette: 'blue',
  onboardingDone: false,
  backupEnabled: false,
  lastBackupAt: null,
  backupFolderUri: null,
  backupFileNames: {},
  backupReminderSeen: false,
  backupReminderSeenAt: 0,
  backupTrouble: null,
  damagedFiles: [],
  mapTiles: false,
  addingBeds: [],
};

export const usePreferences = create<Preferences & { ready: boolean }>(() => ({ ...DEFAULTS, ready: false }));

export async function loadPreferences(): Promise<void> {
  usePreferences.setState({ ...DEFAULTS, ready: false });
  try {
    const stored = (await AsyncStorage.multiGet(Object.keys(DEFAULTS))).filter(([, value]) => value !== null);
    usePreferences.setState(Object.fromEntries(stored.map(([key, value]) => [key, JSON.parse(String(value))])));
  } catch (error) {
    recordFailure('Your settings could not be read')(error);
  }
  usePreferences.setState({ ready: true });
}

export function setPreference<Key extends keyof Preferences>(key: Key, value: Preferences[Key]): void {
  usePreferences.setState({ [key]: value });
  AsyncStorage.setItem(key, JSON.stringify(value)).catch(recordFailure('This setting could not be stored'));
}
