import { useSegments } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { Tappable } from '@/components/kit/Tappable';
import { notifyFailure } from '@/components/shell/notify';
import { useUndoOffers, withdrawUndoOffers } from '@/components/shell/undoOffers';
import { color, corner, size, space } from '@/constants/theme';
import { type } from '@/constants/typeScale';
import { useTabBarSpace } from '@/hooks/useTabBarSpace';
import { useFailure } from '@/lib/device/failures';
import { afterChange, afterReopening } from '@/lib/journal/store';

type NoteProps = { message?: string; detail?: string; raisedBy?: number; children?: ReactNode };

function Note({ message, detail, raisedBy, children }: NoteProps) {
  return (
    <View style={[styles.toast, { marginBottom: raisedBy }]}>
      <View role="alert" accessibilityLiveRegion="polite" style={styles.words}>
        <Text style={[type.strong, styles.ink]}>{message}</Text>
        {Boolean(detail) && <Text style={[type.caption, styles.ink]}>{detail}</Text>}
      </View>
      {children}
    </View>
  );
}

/** These routes have buttons at their foot, as the tabs do, which a toast must not cover. */
const FORMS = ['edit', 'write', 'paste'];

/** Offers to undo stand apart from the library's one toast, which the next replaces and whose swipe steals taps. */
export function ToastStack() {
  const [route] = useSegments();
  const inForm = FORMS.includes(route);
  const { overPlus, underBar } = useTabBarSpace();
  const bottom = inForm || route === '(tabs)' ? overPlus : underBar;
  const offers = useUndoOffers().offers.filter((offer) => !(inForm && offer.passing));
  const { failure } = useFailure();
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (!failure) return;
    notifyFailure(failure.what)(failure.error);
    useFailure.setState({ failure: null });
  }, [failure]);
  // What an offer would undo happened to another journal.
  useEffect(() => afterChange((kind) => kind === 'restore' && withdrawUndoOffers()), []);
  useEffect(() => afterReopening(withdrawUndoOffers), []);

  // "success" is the library's default kind. It only slides a toast away, where screen readers would still find it.
  const config: ToastConfig = {
    success: ({ isVisible, text1, text2 }) =>
      isVisible && <Note message={text1} detail={text2} raisedBy={bottom + height} />,
  };
  return (
    <>
      <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)} style={[styles.offers, { bottom }]}>
        {offers.map(({ id, what, subject, take }) => (
          <Note key={id} message={what} detail={subject}>
            <Tappable accessibilityHint={`${what}: ${subject}`} onPress={take} style={styles.action}>
              <Text style={[type.button, styles.ink, styles.underlined]}>Undo</Text>
            </Tappable>
          </Note>
        ))}
      </View>
      <Toast config={config} position="bottom" bottomOffset={0} />
    </>
  );
}

const styles = StyleSheet.create({
  offers: { position: 'absolute', left: 0, right: 0, alignItems: 'center', pointerEvents: 'box-none' },
  toast: {
    width: '90%',
    maxWidth: 420,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.lg,
    borderRadius: corner.lg,
    marginTop: space.xs,
    backgroundColor: color.night,
    pointerEvents: 'box-none',
  },
  words: { flex: 1, gap: 2, paddingVertical: space.md, pointerEvents: 'none' },
  ink: { color: color.onDark },
  underlined: { textDecorationLine: 'underline' },
  action: { minHeight: size.touch, justifyContent: 'center', paddingLeft: space.lg },
});
