import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, Text, View, type ViewStyle } from 'react-native';
import { cardSurface, space } from '@/constants/theme';
import { type } from '@/constants/typeScale';

type CardProps = { children: ReactNode; flush?: boolean; style?: StyleProp<ViewStyle> };

/** `flush` is for rows that bring their own padding. */
export function Card({ children, flush, style }: CardProps) {
  return <View style={[cardSurface, flush ? styles.flush : styles.padded, style]}>{children}</View>;
}

/** An uppercase label above a card. */
export function Section({ title, ...card }: CardProps & { title: string }) {
  return (
    <View style={styles.section}>
      <Text role="heading" style={type.label}>
        {title}
      </Text>
      <Card {...card} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  padded: { padding: space.lg, gap: space.md },
  flush: { paddingVertical: space.xs, overflow: 'hidden' },
});
