import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useWhiteGround } from '@/components/kit/ground';
import { Search, X } from '@/components/kit/icons';
import { RoundButton } from '@/components/kit/RoundButton';
import { LIMITS } from '@/constants/limits';
import { color, corner, size, space } from '@/constants/theme';
import { type } from '@/constants/typeScale';

type Props = {
  label: string;
  value: string;
  onChange: (text: string) => void;
  autoFocus?: boolean;
  /** A button at the end of the field. */
  children?: ReactNode;
};

export function SearchBox({ label, value, onChange, autoFocus, children }: Props) {
  const sunk = useWhiteGround();
  return (
    <View style={styles.box}>
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={color.muted}
        value={value}
        onChangeText={onChange}
        maxLength={LIMITS.query}
        autoFocus={autoFocus}
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="search"
        style={[type.body, styles.input, sunk && styles.sunk, Boolean(children && value) && styles.beforeTwo]}
      />
      <View style={styles.magnifier}>
        <Search size={18} color={color.muted} />
      </View>
      <View style={styles.buttons}>
        {value !== '' && <RoundButton bare label="Clear search" icon={X} onPress={() => onChange('')} />}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'center' },
  input: {
    minHeight: size.touch,
    paddingVertical: space.sm,
    paddingLeft: 40,
    paddingRight: size.touch,
    borderRadius: corner.lg,
    borderWidth: 1,
    borderColor: color.hairline,
    backgroundColor: color.card,
  },
  sunk: { borderColor: color.outline, backgroundColor: color.well },
  magnifier: { position: 'absolute', left: space.md, pointerEvents: 'none' },
  beforeTwo: { paddingRight: 2 * size.touch },
  buttons: { position: 'absolute', right: 0, flexDirection: 'row' },
});
