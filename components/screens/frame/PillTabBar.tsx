import { BlurView } from 'expo-blur';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { Platform, StyleSheet, Text, View } from 'react-native';
import { HiddenWhenCovered } from '@/components/kit/HiddenWhenCovered';
import { CalendarDays, type LucideIcon, Luggage, MapIcon, SettingsIcon } from '@/components/kit/icons';
import { Tappable } from '@/components/kit/Tappable';
import { centredColumn, color, corner, size, space } from '@/constants/theme';
import { type } from '@/constants/typeScale';
import { usePalette } from '@/hooks/usePalette';
import { useTabBarSpace } from '@/hooks/useTabBarSpace';

export const TABS: { route: string; label: string; icon: LucideIcon }[] = [
  { route: 'index', label: 'Trips', icon: Luggage },
  { route: 'calendar', label: 'Calendar', icon: CalendarDays },
  { route: 'map', label: 'Map', icon: MapIcon },
  { route: 'settings', label: 'Settings', icon: SettingsIcon },
];

export function PillTabBar({ state, navigation }: BottomTabBarProps) {
  const { strong, tint } = usePalette();
  const { underBar } = useTabBarSpace();
  return (
    <HiddenWhenCovered style={[styles.dock, { bottom: underBar }]}>
      <View style={styles.pill}>
        {Platform.OS !== 'android' && <BlurView tint="light" intensity={60} style={StyleSheet.absoluteFill} />}
        <View role="tablist" style={styles.tabs}>
          {TABS.map(({ route, label, icon: Icon }) => {
            const selected = state.routes[state.index].name === route;
            const ink = selected ? strong : color.muted;
            return (
              <Tappable
                key={route}
                role="tab"
                aria-selected={selected}
                onPress={() => navigation.navigate(route)}
                style={[styles.tab, selected && { backgroundColor: tint }]}
              >
                <Icon size={22} color={ink} strokeWidth={selected ? 2.4 : 1.8} />
                <Text maxFontSizeMultiplier={1.1} numberOfLines={1} style={[type.tag, { color: ink }]}>
                  {label}
                </Text>
              </Tappable>
            );
          })}
        </View>
      </View>
    </HiddenWhenCovered>
  );
}

const styles = StyleSheet.create({
  dock: { ...centredColumn, position: 'absolute', paddingHorizontal: space.lg, pointerEvents: 'box-none' },
  pill: {
    height: size.tabBar,
    borderRadius: corner.pill,
    borderWidth: 1,
    borderColor: color.rim,
    overflow: 'hidden',
  },
  // Android draws no blur without a target view, so its bar is opaque.
  tabs: {
    flex: 1,
    flexDirection: 'row',
    padding: space.xs,
    backgroundColor: Platform.OS === 'android' ? color.card : color.glass,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, borderRadius: corner.pill },
});
