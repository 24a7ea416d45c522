import { StyleSheet } from 'react-native';
import { Plus } from '@/components/kit/icons';
import { Tappable } from '@/components/kit/Tappable';
import { openEditor } from '@/components/shell/navigate';
import { corner, size, space } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';
import { useTabBarSpace } from '@/hooks/useTabBarSpace';

export function PlusButton() {
  const { accent, onAccent } = usePalette();
  const { overBar } = useTabBarSpace();
  return (
    <Tappable
      aria-label="Add trip"
      onPress={openEditor}
      style={[styles.plus, { bottom: overBar, backgroundColor: accent }]}
    >
      <Plus size={26} strokeWidth={2.5} color={onAccent} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  plus: {
    position: 'absolute',
    right: space.lg,
    // It comes before the list, so that keyboards and screen readers reach it without passing every trip.
    zIndex: 1,
    width: size.plus,
    height: size.plus,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.pill,
  },
});
