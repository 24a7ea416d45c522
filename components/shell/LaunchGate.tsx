import { useFonts } from 'expo-font';
import { SplashScreen } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { Platform } from 'react-native';
import { JournalFailure } from '@/components/shell/JournalFailure';
import { FONT_FILES } from '@/constants/typeScale';
import { usePreferences } from '@/lib/device/preferences';
import { useJournal } from '@/lib/journal/store';

/**
 * Holds the splash until the fonts, the palette and the first trips are in. It is a component of its own so that
 * their arrival does not render the navigators again.
 */
export function LaunchGate({ children }: { children: ReactNode }) {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  // A browser swaps fonts in as they come, so it does not wait for them.
  const fontsSettled = Platform.OS === 'web' || fontsLoaded || fontError !== null;
  const ready = usePreferences((preferences) => preferences.ready) && fontsSettled;
  const failure = useJournal((journal) => journal.failure);
  const opened = useJournal((journal) => journal.loaded !== 'none') || failure !== null;

  useEffect(() => {
    if (ready && opened) void SplashScreen.hideAsync();
  }, [ready, opened]);

  if (!ready) return null;
  return failure ? <JournalFailure {...failure} /> : children;
}
