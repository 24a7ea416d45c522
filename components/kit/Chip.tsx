import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Check, type LucideIcon } from '@/components/kit/icons';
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
  /** Stands out from its neighbours, in the palette's tint. */
  filled?: boolean;
  /** In force: drawn in the accent, with a tick unless it has an icon. */
  chosen?: boolean;
  /** Makes the chip one of a set of choices, chosen when it is filled. */
  choice?: boolean;
  /** Off for choices too: the tick widens a chip and moves its neighbours. */
  steady?: boolean;
};

export function Chip({ label, onPress, name, icon, filled, choice, chosen = choice && filled, steady = false }: Props) {
  const palette = usePalette();
  const resting = filled ? [palette.tint, palette.strong] : [color.wash, color.text];
  const [backgroundColor, ink] = chosen ? [palette.accent, palette.onAccent] : resting;
  const Icon = icon ?? (chosen && Check);
  return (
    <Tappable
      role={choice ? 'radio' : 'button'}
      aria-checked={choice ? Boolean(chosen) : undefined}
      aria-label={name}
      steady={steady}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.pill, { backgroundColor }]}>
        {Icon && <Icon size={14} strokeWidth={2.4} color={ink} />}
        <Text style={[type.pill, styles.label, { color: ink }]}>{label}</Text>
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
    paddingHorizontal: 11,
    paddingVertical: 7,
    borderRadius: corner.pill,
  },
  label: { flexShrink: 1, minWidth: 0 },
});
