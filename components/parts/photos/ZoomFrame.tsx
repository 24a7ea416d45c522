import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** `ratio` is the photo's width over its height. */
type Props = { ratio: number; onSwipe: (step: number) => void; children: ReactNode };

const MOST_ZOOM = 5;
const TAP_ZOOM = 2.5;
const SWIPE = 60;

/** Pinch or double-tap to zoom. A drag moves a zoomed photo, and otherwise turns to the next. */
export function ZoomFrame({ ratio, onSwipe, children }: Props) {
  const [{ width, height }, setFrame] = useState({ width: 0, height: 0 });
  const zoom = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  const shown = { width: Math.min(width, height * ratio), height: Math.min(height, width / ratio) };

  /** Keeps an offset so small that no edge of the photo comes away from the frame. */
  const held = (offset: number, photo: number, frame: number): number => {
    'worklet';
    const slack = Math.max(0, (photo - frame) / 2);
    return clamp(offset, -slack, slack);
  };
  const settle = (scale: number): void => {
    'worklet';
    zoom.set(withTiming(scale));
    x.set(withTiming(held(x.get(), shown.width * scale, width)));
    y.set(withTiming(held(y.get(), shown.height * scale, height)));
  };
  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) => zoom.set(clamp(zoom.get() * scaleChange, 1, MOST_ZOOM)))
    .onEnd(() => settle(zoom.get()));
  const drag = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      x.set(zoom.get() > 1 ? held(x.get() + changeX, shown.width * zoom.get(), width) : x.get() + changeX);
      y.set(held(y.get() + changeY, shown.height * zoom.get(), height));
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
      <View collapsable={false} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)} style={styles.frame}>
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
