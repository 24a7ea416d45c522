import { Platform, StyleSheet, Switch } from 'react-native';
import type { LucideIcon } from '@/components/kit/icons';
import { OptionRow } from '@/components/kit/OptionRow';
import { color } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';

type Props = { icon: LucideIcon; label: string; hint?: string; on: boolean; onChange: (on: boolean) => void };

const ON_WEB = Platform.OS === 'web';

export function SwitchRow({ icon, label, hint, on, onChange }: Props) {
  const { accent } = usePalette();
  return (
    <OptionRow icon={icon} label={label} hint={hint}>
      <Switch
        accessibilityLabel={label}
        value={on}
        onValueChange={onChange}
        trackColor={{ true: accent, false: color.muted }}
        thumbColor={color.card}
        {...(ON_WEB && { activeThumbColor: color.card, style: styles.larger })}
      />
    </OptionRow>
  );
}

const styles = StyleSheet.create({ larger: { width: 52, height: 26 } });
