import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { isShielded, shieldSpot } from '@/components/shell/TapShield';
import { PRESSED } from '@/constants/motion';
import { vibrateOnTap } from '@/lib/device/haptics';

type Props = Omit<PressableProps, 'style' | 'onPress'> & {
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
  /**
   * The control stays where it is when tapped, so quick taps on it all count. Boxes, choices and tabs do. Turn it off
   * for a choice that a second tap would clear.
   */
  steady?: boolean;
};

const STEADY_ROLES = ['checkbox', 'radio', 'tab'];

/** Everything that can be tapped: a button unless told otherwise, with the press look and a light haptic. */
export function Tappable({
  style,
  onPress,
  disabled,
  role = 'button',
  steady = STEADY_ROLES.includes(role),
  ...rest
}: Props) {
  return (
    <Pressable
      {...rest}
      role={role}
      disabled={disabled}
      onPress={(event) => {
        if (isShielded(event)) return;
        if (!steady) shieldSpot(event);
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
