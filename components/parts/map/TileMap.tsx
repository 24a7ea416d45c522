import type { Camera as CameraRef } from '@rnmapbox/maps';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { type MapProps, PlainMap } from '@/components/parts/map/PlainMap';
import { ROUTE_WIDTH } from '@/components/parts/map/RouteLine';
import { WAITS } from '@/constants/limits';
import { PAGE_ENTER } from '@/constants/motion';
import { color, statusTones } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';
import { loadMapbox } from '@/lib/device/mapbox';
import { pointKey, PROMINENCE } from '@/lib/rules/map/pins';
import { boxAround, lonNear } from '@/lib/rules/map/view';

const MARGIN = { paddingTop: 48, paddingRight: 48, paddingBottom: 48, paddingLeft: 48 };
/** Half the least span shown, in degrees, so that one pin shows a city and not a doorstep. */
const LEAST = 0.03;

/**
 * Pins over Mapbox tiles, with its logo and attribution. The real style is tried first so that cached tiles show
 * offline. Android reports no loading errors, so a style that does not arrive in time counts as failed.
 */
export function TileMap({ pins, route, chosen, onPick, onFail }: MapProps & { onFail: () => void }) {
  const palette = usePalette();
  const tones = statusTones(palette);
  const { data: mapbox } = useQuery({ queryKey: ['mapbox'], queryFn: loadMapbox, structuralSharing: false });
  const [styled, setStyled] = useState(false);
  useEffect(() => {
    if (styled) return;
    const timer = setTimeout(onFail, WAITS.mapStyle);
    return () => clearTimeout(timer);
  }, [styled, onFail]);

  const { shape, line, bounds } = useMemo(() => {
    const box = boxAround(pins);
    const { west, east, south, north } = box;
    const features = pins.map((pin) => ({
      type: 'Feature' as const,
      geometry: { type: 'Point' as const, coordinates: [pin.lon, pin.lat] },
      properties: { point: pointKey(pin), status: pin.status, prominence: PROMINENCE[pin.status] },
    }));
    return {
      shape: { type: 'FeatureCollection' as const, features },
      // Mapbox draws a line across the date line only if its longitudes run on past 180.
      line: route && {
        type: 'LineString' as const,
        coordinates: route.map(({ lat, lon }) => [lonNear(box, lon), lat]),
      },
      bounds: { sw: [west - LEAST, Math.max(-85, south - LEAST)], ne: [east + LEAST, Math.min(85, north + LEAST)] },
    };
  }, [pins, route]);

  // The card takes room from the foot of the map, where the pin may have been.
  const camera = useRef<CameraRef>(null);
  useEffect(() => {
    if (chosen) camera.current?.moveTo([chosen.lon, chosen.lat], PAGE_ENTER.ms);
  }, [chosen]);
  const isChosen = ['==', ['get', 'point'], chosen ? pointKey(chosen) : ''] as const;

  if (!mapbox) return <PlainMap pins={pins} route={route} chosen={chosen} onPick={onPick} />;
  const { MapView, Camera, ShapeSource, CircleLayer, LineLayer, StyleURL } = mapbox;
  return (
    <MapView
      styleURL={StyleURL.Light}
      // At the top, since a trip's card covers the foot of the map.
      logoPosition={{ top: 8, left: 8 }}
      attributionPosition={{ top: 8, right: 8 }}
      scaleBarEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      scrollEnabled={Boolean(onPick)}
      zoomEnabled={Boolean(onPick)}
      requestDisallowInterceptTouchEvent={Boolean(onPick)}
      onDidFinishLoadingStyle={() => setStyled(true)}
      style={styles.map}
    >
      {pins.length > 0 && <Camera ref={camera} bounds={bounds} padding={MARGIN} animationDuration={0} />}
      <ShapeSource
        id="trips"
        shape={shape}
        onPress={({ features }) => onPick?.(features.map((feature) => feature.properties?.point))}
      >
        <CircleLayer
          id="trip-pins"
          style={{
            circleRadius: ['case', isChosen, 14, 10],
            circleColor: [
              'match',
              ['get', 'status'],
              'upcoming',
              tones.upcoming.fill,
              'ongoing',
              tones.ongoing.fill,
              tones.memory.fill,
            ],
            circleSortKey: ['get', 'prominence'],
            circleStrokeWidth: ['case', isChosen, 4, 1.5],
            circleStrokeColor: color.text,
          }}
        />
      </ShapeSource>
      {line && (
        <ShapeSource id="route" shape={line}>
          <LineLayer
            id="route-line"
            belowLayerID="trip-pins"
            style={{ lineColor: palette.strong, lineWidth: ROUTE_WIDTH, lineJoin: 'round' }}
          />
        </ShapeSource>
      )}
    </MapView>
  );
}

const styles = StyleSheet.create({ map: { flex: 1 } });
