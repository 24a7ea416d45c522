import { createContext } from 'react';
import type { HostInstance, View } from 'react-native';

/** The folded search words that texts mark wherever they stand. */
export const MarkedWords = createContext<string[]>([]);

/** A request to find a word in a text. `onFound` gets a view whose foot is level with the word's line. */
export type Seek = { word: string; onFound: (ruler: View) => void };

/** A request to find a word in one of a trip's texts. */
export type SeekIn = Seek & { label: string };

/** The word that a page is yet to scroll to, and the label of the text that holds it. */
export type Goal = { word: string; label: string; onReached: () => void };

/** How far below the top of the page a found line comes to rest, so that what leads up to it shows too. */
const LEAD_IN = 180;

/** Tells how far to scroll past the top of `frame` to show the line that a ruler ends at. */
export function measureScroll(
  ruler: View,
  frame: HostInstance | null | undefined,
  onMeasured: (offset: number) => void,
): void {
  if (frame) ruler.measureLayout(frame, (_x, y, _width, height) => onMeasured(Math.max(0, y + height - LEAD_IN)));
}
