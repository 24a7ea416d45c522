import { StyleSheet } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';
import { usePalette } from '@/hooks/usePalette';
import type { Spot } from '@/lib/rules/map/layout';
import type { Pin } from '@/lib/rules/map/pins';

type Props = { route: Pin[]; spots: Spot[]; width: number; height: number };

export const ROUTE_WIDTH = 2;

/** Runs through the spots and not the pins' own points, so that it meets what is drawn. */
export function RouteLine({ route, spots, width, height }: Props) {
  const { strong } = usePalette();
  const points = route.flatMap((pin) => spots.find((spot) => spot.pins.includes(pin)) ?? []);
  return (
    <Svg aria-hidden width={width} height={height} style={StyleSheet.absoluteFill}>
      <Polyline
        testID="route-line"
        points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
        fill="none"
        stroke={strong}
        strokeWidth={ROUTE_WIDTH}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
