import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform, type StyleProp, View, type ViewStyle } from 'react-native';

const HIDDEN = (Platform.OS === 'web' ? { visibility: 'hidden' } : {}) as ViewStyle;

/**
 * In a browser the router removes a covered screen from the layout, which collapses a virtualized list and loses its
 * place. So there screens stay laid out, and hide themselves with this, which also takes them out of the Tab order.
 */
export const COVERING = Platform.OS === 'web' ? ({ presentation: 'transparentModal' } as const) : {};

export function HiddenWhenCovered({ style, children }: { style: StyleProp<ViewStyle>; children: ReactNode }) {
  return <View style={[style, !useIsFocused() && HIDDEN]}>{children}</View>;
}
