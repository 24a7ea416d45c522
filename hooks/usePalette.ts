import { type Palette, PALETTES } from '@/constants/palettes';
import { usePreferences } from '@/lib/device/preferences';

export function usePalette(): Palette {
  return usePreferences((preferences) => PALETTES[preferences.palette] ?? PALETTES.blue);
}
