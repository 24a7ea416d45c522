import { StyleSheet, Text, View } from 'react-native';
import { Chip } from '@/components/kit/Chip';
import { ChevronLeft } from '@/components/kit/icons';
import { color, size, space } from '@/constants/theme';
import { type } from '@/constants/typeScale';

export const ZOOM_BAR_HEIGHT = size.touch;

/** The way back from a closer view to every pin. */
export function ZoomBar({ coasts, onLeave }: { coasts: boolean; onLeave: () => void }) {
  return (
    <View style={styles.bar}>
      <Chip icon={ChevronLeft} label="Zoom out" onPress={onLeave} />
      {!coasts && (
        <Text numberOfLines={2} maxFontSizeMultiplier={1.3} style={[type.hint, styles.hint]}>
          Too close for coastlines
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: ZOOM_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm,
    backgroundColor: color.card,
  },
  hint: { flex: 1, textAlign: 'right' },
});
