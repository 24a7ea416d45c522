import { QueryClientProvider } from '@tanstack/react-query';
import { type ErrorBoundaryProps, SplashScreen, Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { ErrorScreen } from '@/components/kit/ErrorScreen';
import { COVERING } from '@/components/kit/HiddenWhenCovered';
import { KeyboardWatcher } from '@/components/kit/keyboard';
import { AppShell } from '@/components/screens/frame/AppShell';
import { LaunchGate } from '@/components/screens/frame/LaunchGate';
import { color } from '@/constants/theme';
import { usePreferences } from '@/lib/device/preferences';
import { queryClient } from '@/lib/journal/queryClient';

void SplashScreen.preventAutoHideAsync();

export const unstable_settings = { anchor: '(tabs)' };

/** Not the system's own sheet, which overlays and toasts could not cover. */
const SHEET = { animation: 'slide_from_bottom' } as const;

export function ErrorBoundary({ error, retry }: ErrorBoundaryProps) {
  const hint = `Your saved trips and drafts are untouched. ${error.message}`;
  return <ErrorScreen title="Something went wrong" hint={hint} action="Try again" onAction={retry} />;
}

export default function RootLayout() {
  const onboarded = usePreferences((preferences) => preferences.onboardingDone);
  return (
    <KeyboardWatcher>
      <StatusBar style="dark" />
      <QueryClientProvider client={queryClient}>
        <AppShell>
          <LaunchGate>
            <Stack screenOptions={{ ...COVERING, headerShown: false, contentStyle: { backgroundColor: color.canvas } }}>
              <Stack.Protected guard={onboarded}>
                <Stack.Screen name="(tabs)" />
                <Stack.Screen name="trip/[id]" />
                <Stack.Screen name="edit" options={SHEET} />
                <Stack.Screen name="write" options={SHEET} />
                <Stack.Screen name="paste" options={SHEET} />
                <Stack.Screen name="restore" />
                <Stack.Screen name="deleted" />
                <Stack.Screen name="countries" />
              </Stack.Protected>
              <Stack.Protected guard={!onboarded}>
                <Stack.Screen name="onboarding" />
              </Stack.Protected>
            </Stack>
          </LaunchGate>
        </AppShell>
      </QueryClientProvider>
    </KeyboardWatcher>
  );
}
