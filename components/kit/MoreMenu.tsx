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

/** The overflow menu, which keeps a trip's actions in reach above notes of any length. */
export function MoreMenu({ actions, onClose }: { actions: MenuAction[]; onClose: () => void }) {
  const { top } = useSafeAreaInsets();
  const choose = (action: MenuAction): void => {
    onClose();
    action.run();
  };
  return (
    <Overlay label="More actions" onClose={onClose}>
      <Pressable
        role="button"
        aria-label="Close menu"
        onPress={(event) => {
          shieldSpot(event);
          onClose();
        }}
        style={[StyleSheet.absoluteFill, styles.veil]}
      />
      <View style={styles.column}>
        <View role="menu" style={[styles.menu, { marginTop: top + size.touch + space.md }]}>
          <RuledRows>
            {actions.map((action) => {
              const ink = action.danger ? color.danger : color.text;
              return (
                <Tappable key={action.label} role="menuitem" onPress={() => choose(action)} style={styles.item}>
                  <action.icon size={18} color={ink} />
                  <Text style={[type.strong, { color: ink }]}>{action.label}</Text>
                </Tappable>
              );
            })}
          </RuledRows>
        </View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  veil: { backgroundColor: color.veil },
  column: { ...centredColumn, alignItems: 'flex-end', pointerEvents: 'box-none' },
  menu: { ...cardSurface, minWidth: 190, marginRight: space.lg },
  item: {
    minHeight: size.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
  },
});
