import type { Spot } from '@/lib/rules/map/layout';
import type { Canvas } from '@/lib/rules/map/view';

export const PIN_SIDE = 28;
export const LABEL = { width: 84, height: 16 } as const;

const BESIDE = (PIN_SIDE + LABEL.width) / 2 + 3;

/** How far the middle of a label lies from that of its pin. */
export const LABEL_SIDES = {
  below: { x: 0, y: 23 },
  right: { x: BESIDE, y: 0 },
  left: { x: -BESIDE, y: 0 },
} as const;

export type LabelSide = keyof typeof LABEL_SIDES;

type Middle = { x: number; y: number };

/** For each spot that has one, the first of some sides on which its label is in view and covers nothing. */
export function labelSides(spots: Spot[], { width, height }: Canvas, sides: LabelSide[]): Map<Spot, LabelSide> {
  const chosen = new Map<Spot, LabelSide>();
  const taken: Middle[] = [];
  for (const spot of spots) {
    for (const side of sides) {
      const [x, y] = [spot.x + LABEL_SIDES[side].x, spot.y + LABEL_SIDES[side].y];
      const touches = (other: Middle, across: number, down: number): boolean =>
        Math.abs(other.x - x) < (LABEL.width + across) / 2 && Math.abs(other.y - y) < (LABEL.height + down) / 2;
      if (x < LABEL.width / 2 || x > width - LABEL.width / 2 || y > height - LABEL.height / 2) continue;
      if (spots.some((other) => other !== spot && touches(other, PIN_SIDE, PIN_SIDE))) continue;
      if (taken.some((other) => touches(other, LABEL.width, LABEL.height))) continue;
      chosen.set(spot, side);
      taken.push({ x, y });
      break;
    }
  }
  return chosen;
}
