import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

type Props = { onSwipe: (step: number) => void; children: ReactNode };

const MOST_ZOOM = 5;
const TAP_ZOOM = 2.5;
const SWIPE = 60;

/** Pinch or double-tap to zoom. A drag moves a zoomed photo, and otherwise turns to the next. */
export function ZoomFrame({ onSwipe, children }: Props) {
  const { width, height } = useWindowDimensions();
  const zoom = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  const settle = (scale: number): void => {
    'worklet';
    const slack = (scale - 1) / 2;
    zoom.set(withTiming(scale));
    x.set(withTiming(clamp(x.get(), -width * slack, width * slack)));
    y.set(withTiming(clamp(y.get(), -height * slack, height * slack)));
  };
  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) => zoom.set(clamp(zoom.get() * scaleChange, 1, MOST_ZOOM)))
    .onEnd(() => settle(zoom.get()));
  const drag = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      x.set(x.get() + changeX);
      if (zoom.get() > 1) y.set(y.get() + changeY);
    })
    .onEnd(({ translationX }, finished) => {
      if (finished && zoom.get() === 1 && Math.abs(translationX) > SWIPE)
        scheduleOnRN(onSwipe, -Math.sign(translationX));
      settle(zoom.get());
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(20)
    .onEnd(() => settle(zoom.get() > 1 ? 1 : TAP_ZOOM));

  const moved = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: zoom.get() }],
  }));
  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, drag, doubleTap)}>
      <View collapsable={false} style={styles.frame}>
        <Animated.View testID="zoomed-photo" style={[styles.photo, moved]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  // Without this a mouse would drag the image itself.
  photo: { flex: 1, pointerEvents: 'none' },
});
