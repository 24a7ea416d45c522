import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import type { LucideIcon } from '@/components/kit/icons';
import { Tappable } from '@/components/kit/Tappable';
import { color, corner, size, space } from '@/constants/theme';
import { type } from '@/constants/typeScale';
import { usePalette } from '@/hooks/usePalette';

type Props = {
  label: string;
  onPress: () => void;
  /** What a screen reader says, when that is more than the label. */
  name?: string;
  icon?: LucideIcon;
  filled?: boolean;
  /** Makes the chip one of a set of choices, checked when it is filled. */
  choice?: boolean;
  steady?: boolean;
};

export function Chip({ label, onPress, name, icon: Icon, filled, choice, steady }: Props) {
  const palette = usePalette();
  const ink = filled ? palette.strong : color.secondary;
  return (
    <Tappable
      role={choice ? 'radio' : 'button'}
      aria-checked={choice ? Boolean(filled) : undefined}
      aria-label={name}
      steady={steady}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.pill, filled && { backgroundColor: palette.tint, borderColor: palette.strong }]}>
        {Icon && <Icon size={14} color={ink} />}
        <Text style={[type.chip, styles.label, { color: ink }]}>{label}</Text>
      </View>
    </Tappable>
  );
}

export function ChipRow({ children, choiceOf }: { children: ReactNode; choiceOf?: string }) {
  return (
    <View role={choiceOf ? 'radiogroup' : undefined} aria-label={choiceOf} style={styles.row}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  target: { minHeight: size.touch, minWidth: size.touch, maxWidth: '100%', justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: 7,
    borderRadius: corner.pill,
    borderWidth: 1.5,
    borderColor: color.outline,
    backgroundColor: color.card,
  },
  label: { flexShrink: 1, minWidth: 0 },
});
