import { StyleSheet, View } from 'react-native';
import { Star } from '@/components/kit/icons';
import { Tappable } from '@/components/kit/Tappable';
import { LIMITS } from '@/constants/limits';
import { color, size } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';
import { counted } from '@/lib/rules/text/plain';

type Props = { rating: number; onRate: (rating: number) => void };

/** Tapping the chosen star again clears the rating, so the second half of a double tap must not count. */
export function StarPicker({ rating, onRate }: Props) {
  const { accent, strong } = usePalette();
  return (
    <View role="radiogroup" aria-label="Rating" style={styles.row}>
      {Array.from({ length: LIMITS.stars }, (_, index) => index + 1).map((stars) => (
        <Tappable
          key={stars}
          role="radio"
          steady={false}
          aria-label={counted(stars, 'star')}
          aria-checked={stars === rating}
          accessibilityHint={stars === rating ? 'Clears the rating' : undefined}
          onPress={() => onRate(stars === rating ? 0 : stars)}
          style={styles.star}
        >
          <Star
            size={28}
            strokeWidth={1.5}
            color={stars <= rating ? strong : color.muted}
            fill={stars <= rating ? accent : 'none'}
          />
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginLeft: -8 },
  star: { width: size.touch, height: size.touch, alignItems: 'center', justifyContent: 'center' },
});
