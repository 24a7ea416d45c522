import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Check } from '@/components/kit/icons';
import { Tappable } from '@/components/kit/Tappable';
import { color, size, space } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';

type Props = { label?: string; checked: boolean; onToggle: () => void; children?: ReactNode };

/** A box to tick, and whatever beside it also takes the tap. */
export function CheckRow({ label, checked, onToggle, children }: Props) {
  const { accent, onAccent } = usePalette();
  return (
    <Tappable role="checkbox" aria-checked={checked} aria-label={label} onPress={onToggle} style={styles.row}>
      <View style={[styles.box, checked && { backgroundColor: accent, borderColor: accent }]}>
        {checked && <Check size={16} strokeWidth={3} color={onAccent} />}
      </View>
      {children && <View style={styles.words}>{children}</View>}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: size.touch, minWidth: size.touch, flexDirection: 'row', gap: space.md, paddingVertical: 9 },
  box: {
    width: 24,
    height: 24,
    marginTop: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 1.5,
    borderColor: color.muted,
  },
  words: { flex: 1, justifyContent: 'center' },
});
