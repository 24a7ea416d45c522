import { StyleSheet, Text } from 'react-native';
import { corner, space, statusTones } from '@/constants/theme';
import { type } from '@/constants/typeScale';
import { usePalette } from '@/hooks/usePalette';
import type { TripStatus } from '@/lib/rules/trips/status';

/** The status as a word, so that it never rests on colour alone. */
export function StatusBadge({ status, testID }: { status: TripStatus; testID?: string }) {
  const { fill, ink } = statusTones(usePalette())[status];
  return (
    <Text testID={testID} style={[type.tag, styles.badge, { backgroundColor: fill, color: ink }]}>
      {status}
    </Text>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 0,
    paddingHorizontal: space.sm,
    paddingTop: 2,
    paddingBottom: 3,
    borderRadius: corner.md,
    overflow: 'hidden',
  },
});
