import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { CalendarDays } from '@/components/kit/icons';
import { RoundButton } from '@/components/kit/RoundButton';
import type { DayPickerProps } from '@/components/screens/editor/DayPicker';
import { space } from '@/constants/theme';

const UNSEEN = {
  position: 'absolute',
  right: 0,
  bottom: 0,
  width: 1,
  height: 1,
  opacity: 0,
  border: 0,
  padding: 0,
} as const;

/** The browser's own date picker, opened from an input that is never seen. */
export function DayPicker({ label, day, onPick, children }: DayPickerProps) {
  const input = useRef<HTMLInputElement>(null);
  return (
    <View style={styles.row}>
      {children}
      <RoundButton label={label} icon={CalendarDays} onPress={() => input.current?.showPicker()} />
      <input
        ref={input}
        type="date"
        aria-hidden
        tabIndex={-1}
        value={day}
        onChange={({ target }) => target.value && onPick(target.value)}
        style={UNSEEN}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center', gap: space.xs } });
