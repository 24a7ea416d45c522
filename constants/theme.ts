import type { Palette } from '@/constants/palettes';

export const color = {
  canvas: '#F2F2F7',
  card: '#FFFFFF',
  /** Around a card and between its rows. */
  hairline: 'rgba(0, 0, 0, 0.09)',
  /** Around what floats over the cards. */
  rim: 'rgba(0, 0, 0, 0.16)',
  /** A line that has to be seen: a field's edge, a coast, a rule on paper. */
  outline: '#C0C0C8',
  /** Sunk into white. It does not show on the canvas. */
  well: '#F2F3F4',
  /** Translucent, so that a pill shows on the canvas, on white and on a tint alike. */
  wash: 'rgba(40, 44, 80, 0.075)',
  behindSheet: '#D4D4DC',
  text: '#0D1117',
  secondary: '#4B5563',
  muted: '#52525B',
  danger: '#CF222E',
  dangerTint: '#FFF1F1',
  memory: '#D9D9E0',
  land: '#FAF8F2',
  sea: '#D8E5F0',
  glass: 'rgba(255, 255, 255, 0.72)',
  scrim: 'rgba(0, 0, 0, 0.6)',
  veil: 'rgba(0, 0, 0, 0.16)',
  night: '#0D1117',
  onDark: '#FFFFFF',
  clear: 'transparent',
} as const;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const corner = { sm: 8, md: 12, lg: 16, card: 18, dialog: 22, sheet: 28, pill: 999 } as const;

export const size = { touch: 44, input: 50, row: 64, tile: 40, tabBar: 62, plus: 54, column: 680 } as const;

/** The white surface under every group of rows. */
export const cardSurface = {
  backgroundColor: color.card,
  borderColor: color.hairline,
  borderWidth: 1,
  borderRadius: corner.card,
} as const;

/** Keeps a phone's line length on tablets and wide browser windows. */
export const centredColumn = { width: '100%', maxWidth: size.column, alignSelf: 'center' } as const;

export type Tone = { fill: string; ink: string };

/** The three status colours, shared by badges, calendar bars and map pins. */
export function statusTones(palette: Palette): Record<'upcoming' | 'ongoing' | 'memory', Tone> {
  return {
    upcoming: { fill: palette.accent, ink: palette.onAccent },
    ongoing: { fill: palette.strong, ink: color.onDark },
    memory: { fill: color.memory, ink: color.text },
  };
}
