import { StyleSheet, View } from 'react-native';
import type { LucideIcon } from '@/components/kit/icons';
import { color, corner } from '@/constants/theme';

type Props = { icon: LucideIcon; side?: number; ink?: string; ground?: string; square?: boolean };

export function IconDisc({ icon: Icon, side = 34, ink = color.secondary, ground = color.well, square }: Props) {
  return (
    <View style={[styles.well, square && styles.square, { width: side, height: side, backgroundColor: ground }]}>
      <Icon size={side / 2} color={ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  well: { alignItems: 'center', justifyContent: 'center', borderRadius: corner.pill },
  square: { borderRadius: corner.lg },
});
