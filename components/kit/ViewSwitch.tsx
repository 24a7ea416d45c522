import { StyleSheet, Text, View } from 'react-native';
import { Tappable } from '@/components/kit/Tappable';
import { color, corner, size, space } from '@/constants/theme';
import { type } from '@/constants/typeScale';

type Props<Name> = { views: readonly Name[]; shown: Name; onShow: (view: Name) => void };

/** Tabs between the views of one screen. */
export function ViewSwitch<Name extends string>({ views, shown, onShow }: Props<Name>) {
  return (
    <View role="tablist" style={styles.track}>
      {views.map((view) => (
        <Tappable key={view} role="tab" aria-selected={view === shown} onPress={() => onShow(view)} style={styles.tab}>
          {view === shown && <View style={styles.thumb} />}
          <Text maxFontSizeMultiplier={1.5} style={view === shown ? type.chip : [type.pill, styles.resting]}>
            {view}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    marginHorizontal: space.lg,
    marginBottom: space.sm,
    borderRadius: corner.lg,
    backgroundColor: color.wash,
  },
  tab: {
    flex: 1,
    minHeight: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
  thumb: { position: 'absolute', inset: 3, borderRadius: corner.lg - 3, backgroundColor: color.card },
  resting: { color: color.secondary },
});
