import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Carousel, type CarouselRef } from 'react-native-reanimated-carousel';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/kit/Button';
import { IconDisc } from '@/components/kit/IconDisc';
import type { LucideIcon } from '@/components/kit/icons';
import { Card } from '@/components/kit/Section';
import { Tappable } from '@/components/kit/Tappable';
import { centredColumn, color, corner, size, space } from '@/constants/theme';
import { type } from '@/constants/typeScale';
import { usePalette } from '@/hooks/usePalette';

type Props = { cards: { icon: LucideIcon; title: string; text: string }[]; onStart: () => void };

/** Cards to swipe through, with "Start" in reach from the first. */
export function CardPager({ cards, onStart }: Props) {
  const { top, bottom } = useSafeAreaInsets();
  const width = Math.min(useWindowDimensions().width, size.column);
  const { strong, tint } = usePalette();
  const carousel = useRef<CarouselRef>(null);
  const [shown, setShown] = useState(0);
  const last = shown === cards.length - 1;
  const turnTo = (index: number): void => {
    setShown(index);
    carousel.current?.scrollTo({ index });
  };
  return (
    <GestureHandlerRootView style={[styles.screen, { paddingTop: top, paddingBottom: bottom + space.lg }]}>
      <Carousel
        ref={carousel}
        data={cards}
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
              <IconDisc icon={item.icon} side={88} ink={strong} ground={tint} />
              <Text role="heading" style={[type.sheet, styles.centred]}>
                {item.title}
              </Text>
              <Text style={[type.body, styles.centred, styles.text]}>{item.text}</Text>
            </Card>
          </ScrollView>
        )}
      />
      <View style={styles.dots}>
        {cards.map((_, index) => (
          <Tappable
            key={index}
            steady
            aria-label={`Card ${index + 1} of ${cards.length}`}
            aria-current={index === shown}
            onPress={() => turnTo(index)}
            style={styles.dotTarget}
          >
            <View style={[styles.dot, index === shown && { width: 22, backgroundColor: strong }]} />
          </Tappable>
        ))}
      </View>
      <View style={styles.buttons}>
        <Button kind={last ? 'primary' : 'plain'} label="Start" onPress={onStart} style={styles.button} />
        {!last && (
          <Button
            kind="primary"
            label="Next"
            steady={shown < cards.length - 2}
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
