import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, Text, View, type ViewStyle } from 'react-native';
import { WhiteGround } from '@/components/kit/ground';
import { RuledRows } from '@/components/kit/RuledRows';
import { cardSurface, space } from '@/constants/theme';
import { type } from '@/constants/typeScale';

type CardProps = {
  children: ReactNode;
  /** For rows that bring their own padding. */
  flush?: boolean;
  /** Draws a hairline between the children. */
  ruled?: boolean;
  testID?: string;
  style?: StyleProp<ViewStyle>;
};

export function Card({ children, flush, ruled, testID, style }: CardProps) {
  return (
    <View testID={testID} style={[cardSurface, flush ? styles.flush : styles.padded, style]}>
      <WhiteGround>{ruled ? <RuledRows>{children}</RuledRows> : children}</WhiteGround>
    </View>
  );
}

/** An uppercase label above a card. Its `action` is a `Chip`, at the label's right. */
export function Section({ title, action, ...card }: CardProps & { title: string; action?: ReactNode }) {
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <Text role="heading" style={[type.label, styles.title]}>
          {title}
        </Text>
        {action && <View style={styles.action}>{action}</View>}
      </View>
      <Card {...card} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  title: { flexGrow: 1, flexShrink: 1 },
  // The part of a chip's target that is not drawn takes no room.
  action: { maxWidth: '100%', marginVertical: -6 },
  padded: { padding: space.lg, gap: space.md },
  flush: { overflow: 'hidden' },
});
