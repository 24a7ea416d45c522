import { useEffect } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { notifyFailure, type ToastAction } from '@/components/shell/notify';
import { Tappable } from '@/components/Tappable';
import { color, corner, size, space } from '@/constants/theme';
import { type } from '@/constants/typeScale';
import { useTabBarSpace } from '@/hooks/useTabBarSpace';
import { useFailure } from '@/lib/device/failures';

function Note({ isVisible, text1, text2, hide, props: { action } }: ToastConfigParams<{ action?: ToastAction }>) {
  // The library only slides a toast away, which would leave its button for keyboards and screen readers to find.
  if (!isVisible) return null;
  const act = (): void => {
    hide();
    action?.run();
  };
  return (
    <View style={[styles.toast, !action && styles.untouchable]}>
      <View role="alert" aria-live="polite" style={styles.words}>
        <Text style={[type.strong, styles.ink]}>{text1}</Text>
        {text2 && <Text style={[type.caption, styles.ink]}>{text2}</Text>}
      </View>
      {action && (
        <Tappable onPress={act} style={styles.action}>
          <Text style={[type.button, styles.ink, styles.underlined]}>{action.label}</Text>
        </Tappable>
      )}
    </View>
  );
}

/** "success" is the library's default kind, and the only one used. */
const config: ToastConfig = { success: Note };

export function ToastHost() {
  const { failure } = useFailure();
  useEffect(() => {
    if (!failure) return;
    notifyFailure(failure.what)(failure.error);
    useFailure.setState({ failure: null });
  }, [failure]);
  return <Toast config={config} position="bottom" bottomOffset={useTabBarSpace().overPlus} />;
}

const styles = StyleSheet.create({
  toast: {
    width: '90%',
    maxWidth: 420,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.lg,
    borderRadius: corner.lg,
    backgroundColor: color.night,
  },
  untouchable: { pointerEvents: 'none' },
  words: { flex: 1, gap: 2, paddingVertical: space.md },
  ink: { color: color.onDark },
  underlined: { textDecorationLine: 'underline' },
  action: { minHeight: size.touch, justifyContent: 'center', paddingLeft: space.lg },
});
