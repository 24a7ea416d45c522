export type Palette = { label: string; accent: string; onAccent: string; strong: string; tint: string };

/** `accent` fills buttons and upcoming trips; `strong` is for ongoing trips and for any text in colour. */
export const PALETTES = {
  blue: { label: 'Blue', accent: '#2A6BE0', onAccent: '#FFFFFF', strong: '#163F8C', tint: '#E5EDFB' },
  forest: { label: 'Forest', accent: '#23804F', onAccent: '#FFFFFF', strong: '#124A2C', tint: '#E2F1E8' },
  gold: { label: 'Gold', accent: '#E9B53A', onAccent: '#0D1117', strong: '#75530A', tint: '#FBF1D6' },
  coral: { label: 'Coral', accent: '#FF7A66', onAccent: '#0D1117', strong: '#A32C1B', tint: '#FFE9E5' },
  violet: { label: 'Violet', accent: '#7352E0', onAccent: '#FFFFFF', strong: '#432A99', tint: '#EDE8FB' },
  graphite: { label: 'Graphite', accent: '#5B6470', onAccent: '#FFFFFF', strong: '#1F242B', tint: '#E7E9EC' },
} satisfies Record<string, Palette>;

export type PaletteName = keyof typeof PALETTES;
