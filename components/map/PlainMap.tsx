import { useMemo, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Tappable } from '@/components/Tappable';
import { color, corner, size, statusTones } from '@/constants/theme';
import { type } from '@/constants/typeScale';
import { usePalette } from '@/hooks/usePalette';
import { type Pin, placeSpots } from '@/lib/rules/map/layout';
import { counted } from '@/lib/rules/text/plain';

/** A map without `onPick` is the small one on Detail, which is only looked at. */
export type MapProps = { pins: Pin[]; onPick?: (tripIds: string[]) => void };

const LABELLED = 12;
/** Closer than this, one pin would hide another. */
const REACH = 32;

function placeName(pins: Pin[]): string {
  const places = new Set(pins.map((pin) => pin.trip.where));
  return places.size > 1 ? `${places.size} places` : pins[0].trip.where.split(',')[0];
}

/** Pins on a plain background. It needs no network and tells nobody anything. */
export function PlainMap({ pins, onPick }: MapProps) {
  const palette = usePalette();
  const tones = statusTones(palette);
  const [{ width, height }, setFrame] = useState({ width: 0, height: 0 });
  const spots = useMemo(() => placeSpots(pins, width, height, REACH), [pins, width, height]);
  return (
    <View
      testID="plain-map"
      onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setFrame(nativeEvent.layout)}
      style={[styles.ground, { backgroundColor: palette.tint }]}
    >
      {width > 0 &&
        spots.map(({ x, y, lead, pins: here }) => {
          const { fill, ink } = tones[lead.status];
          const place = [styles.target, { left: x - size.touch / 2, top: y - size.touch / 2 }];
          const face = (
            <>
              <View style={[styles.pin, { backgroundColor: fill }]}>
                <Text allowFontScaling={false} style={[type.tag, { color: ink }]}>
                  {here.length > 99 ? '99+' : here.length > 1 ? here.length : '●'}
                </Text>
              </View>
              {spots.length <= LABELLED && (
                <Text allowFontScaling={false} numberOfLines={1} style={[type.hint, styles.name]}>
                  {placeName(here)}
                </Text>
              )}
            </>
          );
          if (!onPick)
            return (
              <View key={lead.trip.id} testID="detail-pin" style={place}>
                {face}
              </View>
            );
          const name =
            here.length > 1
              ? `${counted(here.length, 'trip')} near ${lead.trip.where}`
              : `${lead.trip.title}, ${lead.status}`;
          return (
            <Tappable
              key={lead.trip.id}
              testID="map-pin"
              aria-label={name}
              onPress={() => onPick(here.map((pin) => pin.trip.id))}
              style={place}
            >
              {face}
            </Tappable>
          );
        })}
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1 },
  target: {
    position: 'absolute',
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pin: {
    minWidth: 28,
    height: 28,
    paddingHorizontal: 3,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.pill,
    borderWidth: 1.5,
    borderColor: color.text,
  },
  name: {
    position: 'absolute',
    top: 36,
    left: -20,
    width: 84,
    maxWidth: 84,
    textAlign: 'center',
    pointerEvents: 'none',
  },
});
