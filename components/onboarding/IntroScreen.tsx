import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Carousel, type CarouselRef } from 'react-native-reanimated-carousel';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/Button';
import { BookOpen, Luggage, ShieldCheck } from '@/components/icons';
import { IconWell } from '@/components/IconWell';
import { Card } from '@/components/Section';
import { Tappable } from '@/components/Tappable';
import { centredColumn, color, corner, size, space } from '@/constants/theme';
import { type } from '@/constants/typeScale';
import { usePalette } from '@/hooks/usePalette';
import { setPreference } from '@/lib/device/preferences';

const CARDS = [
  {
    icon: Luggage,
    title: 'Plan it, then keep it',
    text: 'Give a trip its dates, a place, notes and photos. The dates turn it from upcoming to ongoing to a memory.',
  },
  {
    icon: BookOpen,
    title: 'Three ways to look',
    text: 'Search the list, see trips across the calendar, or find them on the map. Tap an empty day to plan one.',
  },
  {
    icon: ShieldCheck,
    title: 'Yours alone',
    text: 'No account and no tracking. Your trips stay on this device, and backup is off until you turn it on in Settings.',
  },
];

export function IntroScreen() {
  const { top, bottom } = useSafeAreaInsets();
  const width = Math.min(useWindowDimensions().width, size.column);
  const { strong, tint } = usePalette();
  const carousel = useRef<CarouselRef>(null);
  const [shown, setShown] = useState(0);
  const last = shown === CARDS.length - 1;
  const turnTo = (index: number): void => {
    setShown(index);
    carousel.current?.scrollTo({ index });
  };
  return (
    <GestureHandlerRootView style={[styles.screen, { paddingTop: top, paddingBottom: bottom + space.lg }]}>
      <Carousel
        ref={carousel}
        data={CARDS}
        itemSize={width}
        onSnapToItem={setShown}
        onConfigurePanGesture={(pan) => pan.activeOffsetX([-10, 10])}
        style={[styles.carousel, { width }]}
        renderItem={({ item, index }) => (
          <ScrollView
            aria-hidden={index !== shown}
            tabIndex={index === shown ? 0 : -1}
            contentContainerStyle={styles.page}
          >
            <Card style={styles.card}>
              <IconWell icon={item.icon} side={88} ink={strong} ground={tint} />
              <Text role="heading" style={[type.sheet, styles.centred]}>
                {item.title}
              </Text>
              <Text style={[type.body, styles.centred, styles.text]}>{item.text}</Text>
            </Card>
          </ScrollView>
        )}
      />
      <View style={styles.dots}>
        {CARDS.map((_, index) => (
          <Tappable
            key={index}
            steady
            aria-label={`Card ${index + 1} of ${CARDS.length}`}
            aria-current={index === shown}
            onPress={() => turnTo(index)}
            style={styles.dotTarget}
          >
            <View style={[styles.dot, index === shown && { width: 22, backgroundColor: strong }]} />
          </Tappable>
        ))}
      </View>
      <View style={styles.buttons}>
        <Button
          kind={last ? 'primary' : 'plain'}
          label="Start"
          onPress={() => setPreference('onboardingDone', true)}
          style={styles.button}
        />
        {!last && (
          <Button
            kind="primary"
            label="Next"
            steady={shown < CARDS.length - 2}
            onPress={() => turnTo(shown + 1)}
            style={styles.button}
          />
        )}
      </View>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  screen: { ...centredColumn, flex: 1 },
  carousel: { flex: 1 },
  page: { flexGrow: 1, justifyContent: 'center', padding: space.lg },
  card: { alignItems: 'center', gap: space.lg, paddingHorizontal: space.xl, paddingVertical: space.xxl },
  centred: { textAlign: 'center', alignSelf: 'stretch' },
  text: { color: color.secondary },
  dots: { flexDirection: 'row', justifyContent: 'center' },
  dotTarget: { width: size.touch, height: size.touch, alignItems: 'center', justifyContent: 'center' },
  dot: { width: 8, height: 8, borderRadius: corner.pill, backgroundColor: color.muted },
  buttons: { flexDirection: 'row', gap: space.sm, marginHorizontal: space.lg },
  button: { flex: 1, minHeight: size.input },
});
