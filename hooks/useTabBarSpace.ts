import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space } from '@/constants/theme';

/** Distances from the screen's foot: to the tab bar, to just above it, and to just above the "+". */
export function useTabBarSpace(): { underBar: number; overBar: number; overPlus: number } {
  const underBar = Math.max(useSafeAreaInsets().bottom, space.md);
  const overBar = underBar + size.tabBar + space.md;
  return { underBar, overBar, overPlus: overBar + size.plus + space.md };
}
