import { useNavigationContainerRef } from 'expo-router';
import { type ReactNode, Suspense, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { ToastStack } from '@/components/screens/frame/ToastStack';
import { followScreen, useOverlays } from '@/components/shell/overlays';
import { TapShield } from '@/components/shell/TapShield';

/** The screens, with toasts, overlays and the tap shield above them. Screen readers get only the topmost layer. */
export function AppShell({ children }: { children: ReactNode }) {
  const { shown } = useOverlays();
  const navigation = useNavigationContainerRef();
  useEffect(() => {
    const stop = navigation.addListener(
      'state',
      followScreen(() => (navigation.current?.getCurrentRoute() as { key: string } | undefined)?.key),
    );
    return () => {
      stop();
      useOverlays.setState({ shown: [] });
    };
  }, [navigation]);
  return (
    <View style={styles.fill}>
      <View aria-hidden={shown.length > 0} collapsable={false} style={styles.fill}>
        {children}
      </View>
      <ToastStack />
      {shown.map(({ id, element }, index) => (
        <View key={id} aria-hidden={index < shown.length - 1} collapsable={false} style={StyleSheet.absoluteFill}>
          <Suspense>{element}</Suspense>
        </View>
      ))}
      <TapShield />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
