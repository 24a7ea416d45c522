import { useFonts } from 'expo-font';
import { type ErrorBoundaryProps, SplashScreen, Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { DeadEnd } from '@/components/DeadEnd';
import { KeyboardWatcher } from '@/components/FormScroll';
import { JournalFailure } from '@/components/JournalFailure';
import { COVERING } from '@/components/Offstage';
import { ToastHost } from '@/components/ToastHost';
import { color } from '@/constants/theme';
import { FONT_FILES } from '@/constants/typeScale';
import { useJournal } from '@/lib/journal/store';
import { usePreferences } from '@/lib/settings/preferences';

void SplashScreen.preventAutoHideAsync();

export const unstable_settings = { anchor: '(tabs)' };

export function ErrorBoundary({ error, retry }: ErrorBoundaryProps) {
  const hint = `Your saved trips and drafts are untouched. ${error.message}`;
  return <DeadEnd title="Something went wrong" hint={hint} action="Try again" onAction={retry} />;
}

export default function RootLayout() {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  // Nothing is drawn before the stored palette is known. A browser swaps fonts in as they come, so it does not wait.
  const ready =
    usePreferences((preferences) => preferences.ready) && (Platform.OS === 'web' || fontsLoaded || fontError !== null);
  const onboarded = usePreferences((preferences) => preferences.onboardingDone);
  const failure = useJournal((journal) => journal.failure);
  const opened = useJournal((journal) => journal.loaded !== 'none' || journal.failure !== null);

  useEffect(() => {
    if (ready && opened) void SplashScreen.hideAsync();
  }, [ready, opened]);

  if (!ready) return null;
  if (failure) return <JournalFailure {...failure} />;
  return (
    <KeyboardWatcher>
      <StatusBar style="dark" />
      <Stack screenOptions={{ ...COVERING, headerShown: false, contentStyle: { backgroundColor: color.canvas } }}>
        <Stack.Protected guard={onboarded}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="trip/[id]" />
          <Stack.Screen name="edit" options={{ presentation: 'modal', ...COVERING }} />
          <Stack.Screen name="restore" />
        </Stack.Protected>
        <Stack.Protected guard={!onboarded}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
      </Stack>
      <ToastHost />
    </KeyboardWatcher>
  );
}
