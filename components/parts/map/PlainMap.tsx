import { useEffect, useMemo, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { Land } from '@/components/parts/map/Land';
import { SpotPin } from '@/components/parts/map/SpotPin';
import { color, size } from '@/constants/theme';
import { fitView, labelledSpots, type Pin, placeSpots } from '@/lib/rules/map/layout';

/** A map without `onPick` is the small one on Detail, which is only looked at. `chosen` is a pin whose card is open. */
export type MapProps = { pins: Pin[]; chosen?: Pin; onPick?: (tripIds: string[]) => void };

/** Closer than this, one pin would hide another. */
const REACH = 32;

/** Pins on flat land and sea. It needs no network and tells nobody anything. */
export function PlainMap({ pins, chosen, onPick }: MapProps) {
  // A card takes room from the map. The pins then stay as they lie, and the map slides to keep the chosen one in view.
  const [{ width, height, visible }, setFrame] = useState({ width: 0, height: 0, visible: 0 });
  const measure = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    if (layout.width > 0)
      setFrame({ width: layout.width, height: Math.max(layout.height, chosen ? height : 0), visible: layout.height });
  };
  const { view, spots, labelled } = useMemo(() => {
    const placed = placeSpots(pins, width, height, REACH);
    return { view: fitView(pins, width, height, REACH), spots: placed, labelled: labelledSpots(placed) };
  }, [pins, width, height]);
  const marked = chosen && spots.find((spot) => spot.pins.includes(chosen));
  // Which pins share a spot changes with the trips, and the card lists what its pin stands for.
  useEffect(() => {
    if (marked && width > 0) onPick?.(marked.pins.map((pin) => pin.trip.id));
  }, [marked, width, onPick]);
  return (
    <View testID="plain-map" onLayout={measure} style={styles.sea}>
      {width > 0 && (
        <View style={[styles.sheet, { width, height, top: marked ? Math.min(0, visible - size.touch - marked.y) : 0 }]}>
          <Land {...view} width={width} height={height} />
          {spots.map((spot) => (
            <SpotPin
              key={spot.lead.trip.id}
              spot={spot}
              labelled={labelled.includes(spot)}
              marked={spot === marked}
              onPick={onPick}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sea: { flex: 1, overflow: 'hidden', backgroundColor: color.sea },
  sheet: { position: 'absolute' },
});
