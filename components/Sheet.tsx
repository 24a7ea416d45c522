import type { ReactNode } from 'react';
import { Modal, Platform, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { X } from '@/components/icons';
import { RoundButton } from '@/components/RoundButton';
import { centredColumn, color, corner, space } from '@/constants/theme';
import { type } from '@/constants/typeScale';

type Props = { title: string; closeLabel?: string; onClose: () => void; covered?: boolean; children: ReactNode };

const SYSTEM_SHEET = Platform.OS === 'ios';

/** A form sheet's surface and title. iOS draws the sheet itself; elsewhere it is drawn here. */
export function SheetFrame({ title, closeLabel = 'Close', onClose, covered, children }: Props) {
  const insets = useSafeAreaInsets();
  return (
    <View aria-hidden={covered} style={[styles.behind, !SYSTEM_SHEET && { paddingTop: insets.top + space.sm }]}>
      <View style={[styles.sheet, !SYSTEM_SHEET && styles.rounded, { paddingBottom: insets.bottom }]}>
        <View style={styles.header}>
          <Text role="heading" maxFontSizeMultiplier={1.5} style={[type.sheet, styles.title]}>
            {title}
          </Text>
          <RoundButton label={closeLabel} icon={X} onPress={onClose} />
        </View>
        {children}
      </View>
    </View>
  );
}

/** A sheet over the present screen. */
export function Sheet(props: Props) {
  return (
    <Modal
      aria-label={props.title}
      presentationStyle={SYSTEM_SHEET ? 'pageSheet' : undefined}
      animationType={SYSTEM_SHEET ? 'slide' : 'none'}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={props.onClose}
    >
      <SheetFrame {...props} />
    </Modal>
  );
}

const styles = StyleSheet.create({
  behind: { flex: 1, backgroundColor: color.outline },
  sheet: { ...centredColumn, flex: 1, backgroundColor: color.card },
  rounded: { borderTopLeftRadius: corner.sheet, borderTopRightRadius: corner.sheet },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.md,
    paddingVertical: space.md,
  },
  title: { flex: 1 },
});
