import { StyleSheet, Text, View } from 'react-native';
import { Tappable } from '@/components/kit/Tappable';
import { color, corner, size, statusTones } from '@/constants/theme';
import { type } from '@/constants/typeScale';
import { usePalette } from '@/hooks/usePalette';
import { LABEL, type Pin, PIN_SIDE, type Spot } from '@/lib/rules/map/layout';
import { counted } from '@/lib/rules/text/plain';

type Props = { spot: Spot; labelled: boolean; marked: boolean; onPick?: (tripIds: string[]) => void };

function placeName(pins: Pin[]): string {
  const places = new Set(pins.map((pin) => pin.trip.where));
  return places.size > 1 ? `${places.size} places` : pins[0].trip.where.split(',')[0];
}

export function SpotPin({ spot: { x, y, lead, pins }, labelled, marked, onPick }: Props) {
  const { fill, ink } = statusTones(usePalette())[lead.status];
  const place = [styles.target, marked && styles.marked, { left: x - size.touch / 2, top: y - size.touch / 2 }];
  const face = (
    <>
      {marked && <View style={styles.ring} />}
      <View style={[styles.pin, { backgroundColor: fill }]}>
        <Text allowFontScaling={false} style={[type.tag, { color: ink }]}>
          {pins.length > 99 ? '99+' : pins.length > 1 ? pins.length : '●'}
        </Text>
      </View>
      {labelled && !marked && (
        <Text allowFontScaling={false} numberOfLines={1} style={[type.hint, styles.name]}>
          {placeName(pins)}
        </Text>
      )}
    </>
  );
  if (!onPick) {
    return (
      <View testID="detail-pin" style={place}>
        {face}
      </View>
    );
  }
  const name =
    pins.length > 1 ? `${counted(pins.length, 'trip')} near ${lead.trip.where}` : `${lead.trip.title}, ${lead.status}`;
  return (
    <Tappable
      testID="map-pin"
      aria-label={name}
      aria-expanded={marked}
      onPress={() => onPick(pins.map((pin) => pin.trip.id))}
      style={place}
    >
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
    top: (size.touch - LABEL.height) / 2 + LABEL.drop,
    left: (size.touch - LABEL.width) / 2,
    width: LABEL.width,
    maxWidth: LABEL.width,
    color: color.text,
    textAlign: 'center',
    pointerEvents: 'none',
  },
});
