import { StyleSheet, View } from 'react-native';
import { color, corner } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';

export function ProgressTrack({ label, fraction }: { label: string; fraction: number }) {
  const { strong } = usePalette();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuenow={percent}
      aria-valuemin={0}
      aria-valuemax={100}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${Math.max(4, percent)}%`, backgroundColor: strong }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { alignSelf: 'stretch', height: 8, borderRadius: corner.pill, backgroundColor: color.wash },
  bar: { height: 8, borderRadius: corner.pill },
});
