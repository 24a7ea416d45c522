import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { SECOND_TAP } from '@/constants/motion';

const useShield = create<{ spot: { x: number; y: number } | null }>(() => ({ spot: null }));

let timer: ReturnType<typeof setTimeout> | undefined;

/** Covers a tapped spot for a moment, so that a second tap cannot act on what appears there. */
export function shieldSpot(event?: GestureResponderEvent): void {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  // A keyboard or a screen reader presses without touching a spot.
  if (x === undefined || y === undefined) return;
  useShield.setState({ spot: { x, y } });
  clearTimeout(timer);
  timer = setTimeout(() => useShield.setState({ spot: null }), SECOND_TAP.ms);
}

/** While JavaScript is busy with a first tap, a second can land before the shield is drawn. */
export function isShielded(event?: GestureResponderEvent): boolean {
  const { spot } = useShield.getState();
  if (!spot || !event) return false;
  const { pageX, pageY } = event.nativeEvent;
  return Math.max(Math.abs(pageX - spot.x), Math.abs(pageY - spot.y)) <= SECOND_TAP.reach;
}

/** A real view, so that it also covers text boxes and switches. */
export function TapShield() {
  const { spot } = useShield();
  if (!spot) return null;
  const place = { left: spot.x - SECOND_TAP.reach, top: spot.y - SECOND_TAP.reach };
  return <View aria-hidden collapsable={false} style={[styles.shield, place]} />;
}

const styles = StyleSheet.create({
  shield: { position: 'absolute', width: 2 * SECOND_TAP.reach, height: 2 * SECOND_TAP.reach },
});
