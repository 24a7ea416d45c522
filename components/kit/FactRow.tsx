import { StyleSheet, Text, View } from 'react-native';
import type { LucideIcon } from '@/components/kit/icons';
import { color, space } from '@/constants/theme';
import { type } from '@/constants/typeScale';

type Props = { icon: LucideIcon; label: string; value: string; amount?: boolean };

/** An icon, a label and a value. A long value drops to a line of its own. */
export function FactRow({ icon: Icon, label, value, amount }: Props) {
  return (
    <View style={styles.row}>
      <View style={styles.label}>
        <Icon size={18} color={color.muted} />
        <Text style={type.caption}>{label}</Text>
      </View>
      <Text selectable style={[amount ? type.numeral : type.strong, styles.value]}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
    rowGap: space.xs,
  },
  label: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  value: { maxWidth: '100%' },
});
