import { useMemo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Tappable } from '@/components/kit/Tappable';
import { color, corner, size, statusTones } from '@/constants/theme';
import { type } from '@/constants/typeScale';
import { usePalette } from '@/hooks/usePalette';
import { LABEL, LABEL_SIDES, type LabelSide, PIN_SIDE } from '@/lib/rules/map/labels';
import type { Spot } from '@/lib/rules/map/layout';
import { spotWords } from '@/lib/rules/map/words';

/** `side` is where its label goes, if there is room for one. */
type Props = { spot: Spot; side?: LabelSide; marked: boolean; onPress?: () => void };

const ALIGNED = { below: 'center', right: 'left', left: 'right' } as const;

const labelOn = (side: LabelSide) => ({
  top: (size.touch - LABEL.height) / 2 + LABEL_SIDES[side].y,
  left: (size.touch - LABEL.width) / 2 + LABEL_SIDES[side].x,
  textAlign: ALIGNED[side],
});

export function SpotPin({ spot, side, marked, onPress }: Props) {
  const { x, y, lead } = spot;
  const words = useMemo(() => spotWords(spot), [spot]);
  const { fill, ink } = statusTones(usePalette())[lead.status];
  const place = [styles.target, marked && styles.marked, { left: x - size.touch / 2, top: y - size.touch / 2 }];
  const face = (
    <>
      {marked && <View style={styles.ring} />}
      <View style={[styles.pin, { backgroundColor: fill }]}>
        <Text allowFontScaling={false} style={[type.tag, { color: ink }]}>
          {words.face}
        </Text>
      </View>
      {side && !marked && (
        <Text allowFontScaling={false} numberOfLines={1} style={[type.hint, styles.name, labelOn(side)]}>
          {words.label}
        </Text>
      )}
    </>
  );
  if (!onPress) {
    return (
      <View testID="detail-pin" style={place}>
        {face}
      </View>
    );
  }
  return (
    <Tappable testID="map-pin" aria-label={words.name} aria-expanded={marked} onPress={onPress} style={place}>
      {face}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
  marked: { zIndex: 1 },
  ring: {
    position: 'absolute',
    inset: 1,
    borderRadius: corner.pill,
    borderWidth: 3,
    borderColor: color.text,
    backgroundColor: color.card,
  },
  pin: {
    minWidth: PIN_SIDE,
    height: PIN_SIDE,
    paddingHorizontal: 3,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.pill,
    borderWidth: 1.5,
    borderColor: color.text,
  },
  name: {
    position: 'absolute',
    width: LABEL.width,
    maxWidth: LABEL.width,
    color: color.text,
    pointerEvents: 'none',
  },
});
