import { type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HiddenWhenCovered } from '@/components/kit/HiddenWhenCovered';
import { ChevronLeft } from '@/components/kit/icons';
import { RoundButton } from '@/components/kit/RoundButton';
import { goBack } from '@/components/shell/navigate';
import { PAGE_ENTER } from '@/constants/motion';
import { centredColumn, color, size, space } from '@/constants/theme';
import { type } from '@/constants/typeScale';

type Props = {
  title: string;
  /** Buttons at the right of the title. */
  actions?: ReactNode;
  /** For the page that the app opens on, which is there from the first frame. */
  still?: boolean;
  children: ReactNode;
};

function Rising({ still, children }: Omit<Props, 'title'>) {
  const { top } = useSafeAreaInsets();
  const [translateY] = useState(() => new Animated.Value(still ? 0 : PAGE_ENTER.rise));
  useEffect(() => {
    if (still) return;
    const settle = (atOnce: boolean): void => {
      const timing = { toValue: 0, duration: atOnce ? 0 : PAGE_ENTER.ms, easing: Easing.out(Easing.cubic) };
      Animated.timing(translateY, { ...timing, useNativeDriver: Platform.OS !== 'web' }).start();
    };
    AccessibilityInfo.isReduceMotionEnabled().then(settle, () => settle(true));
  }, [translateY, still]);
  return (
    <HiddenWhenCovered style={[styles.canvas, { paddingTop: top }]}>
      <Animated.View style={[styles.column, { transform: [{ translateY }] }]}>{children}</Animated.View>
    </HiddenWhenCovered>
  );
}

/** A tab's screen, under a large title. */
export function TabPage({ title, actions, children, ...page }: Props) {
  return (
    <Rising {...page}>
      <View style={styles.largeHeader}>
        <Text role="heading" maxFontSizeMultiplier={1.3} style={[type.page, styles.largeTitle]}>
          {title}
        </Text>
        {actions}
      </View>
      {children}
    </Rising>
  );
}

/** A screen that was opened from another, with a way back. Its title is an `echo` if the page has its own heading. */
export function InnerPage({ title, echo, actions, children, ...page }: Props & { echo?: boolean }) {
  return (
    <Rising {...page}>
      <View style={styles.header}>
        <View style={styles.side}>
          <RoundButton label="Back" icon={ChevronLeft} onPress={goBack} />
        </View>
        <Text
          role={echo ? undefined : 'heading'}
          maxFontSizeMultiplier={1.5}
          numberOfLines={1}
          style={[type.button, styles.title]}
        >
          {title}
        </Text>
        <View style={[styles.side, Boolean(actions) && styles.actions]}>{actions}</View>
      </View>
      {children}
    </Rising>
  );
}

/** For a page's scrolling content: the gutter, and blocks 24 apart. */
export const pageContent = { padding: space.lg, paddingTop: space.sm, gap: space.xl } as const;

const styles = StyleSheet.create({
  canvas: { flex: 1, backgroundColor: color.canvas, overflow: 'hidden' },
  column: { ...centredColumn, flex: 1 },
  largeHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    minHeight: 68,
    paddingHorizontal: space.lg,
    paddingTop: space.lg,
    paddingBottom: space.sm,
  },
  largeTitle: { flexGrow: 1 },
  header: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.md, paddingVertical: space.sm },
  // The title is centred while it has room, and then takes what the Back button does not need.
  side: { flex: 1, minWidth: size.touch, flexDirection: 'row' },
  actions: { minWidth: 2 * size.touch, justifyContent: 'flex-end' },
  title: { flexShrink: 1, marginHorizontal: space.xs },
});
