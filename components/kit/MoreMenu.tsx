import { Pressable, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { LucideIcon } from '@/components/kit/icons';
import { Overlay } from '@/components/kit/Overlay';
import { RuledRows } from '@/components/kit/RuledRows';
import { Tappable } from '@/components/kit/Tappable';
import { shieldSpot } from '@/components/shell/TapShield';
import { cardSurface, centredColumn, color, size, space } from '@/constants/theme';
import { type } from '@/constants/typeScale';

export type MenuAction = { label: string; icon: LucideIcon; danger?: boolean; run: () => void };

type Props = {
  actions: MenuAction[];
  /** What the actions are for, if that is a part of the page. The menu then rises at the foot, under this heading. */
  about?: string;
  onClose: () => void;
};

/** An overflow menu. That of a whole page hangs under its button, at the top right. */
export function MoreMenu({ actions, about, onClose }: Props) {
  const { top, bottom } = useSafeAreaInsets();
  const place = about ? [styles.wide, { marginBottom: bottom + space.lg }] : { marginTop: top + size.touch + space.md };
  const choose = (action: MenuAction): void => {
    onClose();
    action.run();
  };
  return (
    <Overlay label={about ?? 'More actions'} onClose={onClose}>
      <Pressable
        role="button"
        aria-label="Close menu"
        onPress={(event) => {
          shieldSpot(event);
          onClose();
        }}
        style={[StyleSheet.absoluteFill, styles.veil]}
      />
      <View style={[styles.column, Boolean(about) && styles.atFoot]}>
        <View style={[styles.menu, place]}>
          {about && (
            <Text role="heading" style={[type.label, styles.about]}>
              {about}
            </Text>
          )}
          <View role="menu">
            <RuledRows>
              {actions.map((action) => {
                const ink = action.danger ? color.danger : color.text;
                return (
                  <Tappable key={action.label} role="menuitem" onPress={() => choose(action)} style={styles.item}>
                    <action.icon size={18} color={ink} />
                    <Text style={[type.strong, styles.label, { color: ink }]}>{action.label}</Text>
                  </Tappable>
                );
              })}
            </RuledRows>
          </View>
        </View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  veil: { backgroundColor: color.veil },
  column: { ...centredColumn, alignItems: 'flex-end', pointerEvents: 'box-none' },
  menu: { ...cardSurface, minWidth: 190, marginRight: space.lg },
  atFoot: { flex: 1, justifyContent: 'flex-end' },
  wide: { alignSelf: 'stretch', marginLeft: space.lg },
  about: { padding: space.lg, paddingBottom: space.xs },
  label: { flexShrink: 1 },
  item: {
    minHeight: size.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
  },
});
