import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { IconDisc } from '@/components/kit/IconDisc';
import { ChevronRight, type LucideIcon } from '@/components/kit/icons';
import { Tappable } from '@/components/kit/Tappable';
import { color, space } from '@/constants/theme';
import { type } from '@/constants/typeScale';

type Props = {
  icon: LucideIcon;
  label: string;
  hint?: string;
  onPress?: () => void;
  disabled?: boolean;
  /** Keeps the hint out of the row's accessible name, for a row that is known by its label alone. */
  byLabel?: boolean;
  testID?: string;
  /** A switch or a value, in place of the chevron. */
  children?: ReactNode;
};

/** A row in a grouped card: an icon, a label and a hint, which either leads somewhere or holds a control. */
export function OptionRow({ icon, label, hint, onPress, disabled, byLabel, testID, children }: Props) {
  const content = (
    <>
      <IconDisc icon={icon} />
      <View style={styles.words}>
        <Text style={type.strong}>{label}</Text>
        {Boolean(hint) && <Text style={type.hint}>{hint}</Text>}
      </View>
      {children ?? (onPress && <ChevronRight size={18} color={color.muted} />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  const name = byLabel ? { 'aria-label': label, accessibilityHint: hint } : {};
  return (
    <Tappable {...name} onPress={onPress} disabled={disabled} testID={testID} style={styles.row}>
      {content}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
  },
  words: { flex: 1, gap: 2 },
});
