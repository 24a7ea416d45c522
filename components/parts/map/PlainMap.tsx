import { useEffect, useMemo, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { Land } from '@/components/parts/map/Land';
import { RouteLine } from '@/components/parts/map/RouteLine';
import { SpotPin } from '@/components/parts/map/SpotPin';
import { ZOOM_BAR_HEIGHT, ZoomBar } from '@/components/parts/map/ZoomBar';
import { color, size } from '@/constants/theme';
import { labelSides } from '@/lib/rules/map/labels';
import { type Spot, spotsIn } from '@/lib/rules/map/layout';
import { type Pin, pointKey } from '@/lib/rules/map/pins';
import { boxAround, type Canvas, fitView, type Framing } from '@/lib/rules/map/view';
import { closerOn, frameRoute, SCALE } from '@/lib/rules/map/zoom';

export type MapProps = {
  pins: Pin[];
  /** Two or more of the pins, to join in this order. */
  route?: Pin[];
  /** A pin whose card is open. */
  chosen?: Pin;
  /** Gets the `pointKey`s for the card, or none to close it. The small map on Detail has none, and is only looked at. */
  onPick?: (points: string[]) => void;
};

/** Closer than this, one pin would hide another. */
const REACH = 32;

const canvasOf = (width: number, height: number, zoomed: boolean): Canvas => ({
  width,
  height: Math.max(0, height - (zoomed ? ZOOM_BAR_HEIGHT : 0)),
  reach: REACH,
});

/** Pins on flat land and sea. It needs no network and tells nobody anything. */
export function PlainMap({ pins, route, chosen, onPick }: MapProps) {
  // A card takes room from the map. The pins then stay as they lie, and the map slides to keep the chosen one in view.
  const [{ width, height, visible }, setFrame] = useState({ width: 0, height: 0, visible: 0 });
  const measure = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    if (layout.width > 0)
      setFrame({ width: layout.width, height: Math.max(layout.height, chosen ? height : 0), visible: layout.height });
  };
  const [zoom, setZoom] = useState<Framing>();
  const { view, spots, labels } = useMemo(() => {
    const canvas = canvasOf(width, height, Boolean(zoom));
    const fitted = fitView(canvas, zoom ?? (route ? frameRoute(pins, canvas) : { box: boxAround(pins) }));
    const placed = spotsIn(fitted, pins);
    // A route's line often runs through the room below a pin.
    const sides = labelSides(placed, canvas, route ? ['right', 'left', 'below'] : ['below', 'right', 'left']);
    return { view: fitted, spots: placed, labels: sides };
  }, [pins, route, zoom, width, height]);
  // A filter or an edit can leave a closer view with nothing in it.
  if (zoom && spots.length === 0) setZoom(undefined);

  const marked = chosen && spots.find((spot) => spot.pins.includes(chosen));
  // Which pins share a spot changes with the trips, and the card lists what its pin stands for.
  useEffect(() => {
    if (marked) onPick?.(marked.pins.map(pointKey));
  }, [marked, onPick]);

  const show = (framing?: Framing): void => {
    setZoom(framing);
    onPick?.([]);
  };
  const open = (spot: Spot): void => {
    const closer = closerOn(spot.pins, canvasOf(width, height, true), view.perLat);
    if (closer) show(closer);
    else onPick?.(spot.pins.map(pointKey));
  };

  const coasts = view.perLat <= SCALE.coasts;
  const below = height - view.height;
  const top = below + (marked ? Math.min(0, visible - below - size.touch - marked.y) : 0);
  return (
    <View testID="plain-map" onLayout={measure} style={[styles.sea, !coasts && styles.land]}>
      {width > 0 && (
        <View style={[styles.sheet, { width, height: view.height, top }]}>
          {coasts && <Land {...view} />}
          {route && <RouteLine route={route} spots={spots} width={width} height={view.height} />}
          {spots.map((spot) => (
            <SpotPin
              key={`${spot.lead.trip.id} ${pointKey(spot.lead)}`}
              spot={spot}
              side={labels.get(spot)}
              marked={spot === marked}
              onPress={onPick && (() => open(spot))}
            />
          ))}
        </View>
      )}
      {zoom && <ZoomBar coasts={coasts} onLeave={() => show()} />}
    </View>
  );
}

const styles = StyleSheet.create({
  sea: { flex: 1, overflow: 'hidden', backgroundColor: color.sea },
  land: { backgroundColor: color.land },
  sheet: { position: 'absolute' },
});
