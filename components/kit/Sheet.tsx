import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { WhiteGround } from '@/components/kit/ground';
import { X } from '@/components/kit/icons';
import { AboveKeyboard } from '@/components/kit/keyboard';
import { Notice } from '@/components/kit/Notice';
import { Overlay } from '@/components/kit/Overlay';
import { RoundButton } from '@/components/kit/RoundButton';
import { ruleAbove } from '@/components/kit/RuledRows';
import { centredColumn, color, corner, space } from '@/constants/theme';
import { type } from '@/constants/typeScale';

type Props = { title: string; closeLabel?: string; onClose: () => void; children: ReactNode };

/** A form sheet's surface and title, for a screen that is one. */
export function SheetFrame({ title, closeLabel = 'Close', onClose, children }: Props) {
  const insets = useSafeAreaInsets();
  return (
    <AboveKeyboard style={[styles.behind, { paddingTop: insets.top + space.sm }]}>
      <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
        <WhiteGround>
          <View style={styles.header}>
            <Text role="heading" maxFontSizeMultiplier={1.5} style={[type.sheet, styles.title]}>
              {title}
            </Text>
            <RoundButton label={closeLabel} icon={X} onPress={onClose} />
          </View>
          {children}
        </WhiteGround>
      </View>
    </AboveKeyboard>
  );
}

/** What stays at the foot of a sheet, above the keyboard. */
export function SheetFooter({ error, children }: { error?: string; children: ReactNode }) {
  return (
    <View style={styles.footer}>
      {error && <Notice error message={error} />}
      {children}
    </View>
  );
}

/** A sheet over the present screen, for `showOverlay`. */
export function Sheet(props: Props) {
  return (
    <Overlay label={props.title} onClose={props.onClose}>
      <SheetFrame {...props} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  behind: { flex: 1, backgroundColor: color.behindSheet },
  sheet: {
    ...centredColumn,
    flex: 1,
    borderTopLeftRadius: corner.sheet,
    borderTopRightRadius: corner.sheet,
    backgroundColor: color.card,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.md,
    paddingVertical: space.md,
  },
  title: { flex: 1 },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    ...ruleAbove,
  },
});
