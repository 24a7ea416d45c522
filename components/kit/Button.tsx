import { type StyleProp, StyleSheet, Text, type ViewStyle } from 'react-native';
import type { LucideIcon } from '@/components/kit/icons';
import { Tappable } from '@/components/kit/Tappable';
import { color, size, space } from '@/constants/theme';
import { type } from '@/constants/typeScale';
import { usePalette } from '@/hooks/usePalette';

export type ButtonKind = 'primary' | 'tinted' | 'plain' | 'danger' | 'link';

type Props = {
  label: string;
  onPress: () => void;
  kind?: ButtonKind;
  icon?: LucideIcon;
  disabled?: boolean;
  steady?: boolean;
  'aria-busy'?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({ label, kind = 'plain', icon: Icon, style, ...tappable }: Props) {
  const palette = usePalette();
  const [backgroundColor, ink] = {
    primary: [palette.accent, palette.onAccent],
    tinted: [palette.tint, palette.strong],
    plain: [color.wash, color.text],
    danger: [color.dangerTint, color.danger],
    link: [color.clear, palette.strong],
  }[kind];
  return (
    <Tappable {...tappable} style={[styles.button, { backgroundColor }, style]}>
      {Icon && <Icon size={18} color={ink} />}
      <Text style={[type.button, styles.label, { color: ink }]}>{label}</Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    // A pill at the height of one line, which still has room for two.
    borderRadius: size.input / 2,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
