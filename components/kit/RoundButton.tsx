import { StyleSheet, View } from 'react-native';
import { useWhiteGround } from '@/components/kit/ground';
import type { LucideIcon } from '@/components/kit/icons';
import { Tappable } from '@/components/kit/Tappable';
import { color, corner, size } from '@/constants/theme';

type Props = {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  bare?: boolean;
  disabled?: boolean;
  steady?: boolean;
};

/** An icon in a 38-point circle, inside a 44-point target. */
export function RoundButton({ label, icon: Icon, bare, ...tappable }: Props) {
  const backgroundColor = useWhiteGround() ? color.well : color.card;
  return (
    <Tappable aria-label={label} {...tappable} style={styles.target}>
      <View style={!bare && [styles.circle, { backgroundColor }]}>
        <Icon size={20} color={color.text} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { width: size.touch, height: size.touch, alignItems: 'center', justifyContent: 'center' },
  circle: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.pill,
  },
});
