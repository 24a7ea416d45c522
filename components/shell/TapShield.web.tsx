import type { GestureResponderEvent } from 'react-native';
import { SECOND_TAP } from '@/constants/motion';

/** The shield goes straight into the page, above any overlay, so it is there before the next event. */
export function shieldSpot(event?: GestureResponderEvent): void {
  const click = event?.nativeEvent as MouseEvent | undefined;
  // A keyboard or a screen reader gives a click count of 0.
  if (!click?.detail) return;
  const { ms, reach } = SECOND_TAP;
  const shield = document.body.appendChild(document.createElement('div'));
  shield.style.cssText = `position: fixed; z-index: 99999; padding: ${reach}px; touch-action: manipulation;
    left: ${click.clientX - reach}px; top: ${click.clientY - reach}px`;
  // Otherwise the second click would take the focus from a field that has just been given it.
  shield.onmousedown = (second) => second.preventDefault();
  shield.animate(null, ms).onfinish = () => shield.remove();
}

export const isShielded = (): boolean => false;

export const TapShield = () => null;
