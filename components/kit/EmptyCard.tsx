import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { IconDisc } from '@/components/kit/IconDisc';
import type { LucideIcon } from '@/components/kit/icons';
import { Card } from '@/components/kit/Section';
import { space } from '@/constants/theme';
import { type } from '@/constants/typeScale';
import { usePalette } from '@/hooks/usePalette';

type Props = { icon: LucideIcon; title: string; hint?: string; children?: ReactNode };

/** Says why there is nothing here, and what to do next. */
export function EmptyCard({ icon, title, hint, children }: Props) {
  const { strong, tint } = usePalette();
  return (
    <Card style={styles.card}>
      <IconDisc icon={icon} side={48} ink={strong} ground={tint} />
      <Text role="heading" accessibilityLiveRegion="polite" style={[type.section, styles.centred]}>
        {title}
      </Text>
      {hint && <Text style={[type.caption, styles.centred]}>{hint}</Text>}
      {children && <View style={styles.actions}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: space.xl },
  centred: { textAlign: 'center', alignSelf: 'stretch' },
  actions: { alignSelf: 'stretch', gap: space.xs, marginTop: space.xs },
});
