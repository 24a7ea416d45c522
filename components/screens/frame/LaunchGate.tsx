import { useFonts } from 'expo-font';
import { SplashScreen } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { Platform } from 'react-native';
import { CentredPage } from '@/components/kit/CentredPage';
import { EmptyCard } from '@/components/kit/EmptyCard';
import { BookOpen } from '@/components/kit/icons';
import { ProgressTrack } from '@/components/kit/ProgressTrack';
import { JournalFailure } from '@/components/screens/frame/JournalFailure';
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
  const preparing = useJournal((journal) => journal.preparing);
  const opened = useJournal((journal) => journal.loaded !== 'none') || failure !== null || preparing !== null;

  useEffect(() => {
    if (ready && opened) void SplashScreen.hideAsync();
  }, [ready, opened]);

  if (!ready) return null;
  if (failure) return <JournalFailure {...failure} />;
  if (preparing === null) return children;
  return (
    <CentredPage>
      <EmptyCard icon={BookOpen} title="Updating your journal" hint="This happens once after an update.">
        <ProgressTrack label="Updating your journal" fraction={preparing} />
      </EmptyCard>
    </CentredPage>
  );
}
