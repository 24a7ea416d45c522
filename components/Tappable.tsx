import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { PRESSED } from '@/constants/motion';
import { vibrateOnTap } from '@/lib/device/haptics';

type Props = Omit<PressableProps, 'style' | 'onPress'> & { style?: StyleProp<ViewStyle>; onPress: () => void };

/** Everything that can be tapped: a button unless told otherwise, with the press look and a light haptic. */
export function Tappable({ style, onPress, disabled, role = 'button', ...rest }: Props) {
  return (
    <Pressable
      {...rest}
      role={role}
      disabled={disabled}
      onPress={() => {
        vibrateOnTap();
        onPress();
      }}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: PRESSED.opacity, transform: [{ scale: PRESSED.scale }] },
  disabled: { opacity: 0.5 },
});
