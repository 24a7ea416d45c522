import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { CircleAlert, Info } from '@/components/kit/icons';
import { color, corner, space } from '@/constants/theme';
import { type } from '@/constants/typeScale';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { usePalette } from '@/hooks/usePalette';

type Props = { message: string; error?: boolean; children?: ReactNode };

/** An inline message, with room for the buttons that answer it. */
export function Notice({ message, error, children }: Props) {
  const palette = usePalette();
  const Icon = error ? CircleAlert : Info;
  const ink = error ? color.danger : palette.strong;
  useAnnouncement(error ? message : undefined);
  return (
    <View style={[styles.notice, { backgroundColor: error ? color.dangerTint : palette.tint }]}>
      <View style={styles.line}>
        <Icon size={18} color={ink} />
        <Text
          role={error ? 'alert' : undefined}
          accessibilityLiveRegion="polite"
          style={[type.caption, styles.message]}
        >
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: space.sm, padding: space.md, borderRadius: corner.lg },
  line: { flexDirection: 'row', gap: space.sm },
  message: { flex: 1, color: color.text },
});
