import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import land from '@/constants/land.json';
import { color } from '@/constants/theme';
import type { Projection } from '@/lib/rules/map/view';

/** The outlines are in tenths of a degree. */
const TURN = 3600;

/** The countries in view. A view across the date line takes some of them from the next turn of the globe. */
export const Land = memo(function Land({
  width,
  height,
  left,
  top,
  perLon,
  perLat,
}: Projection & { width: number; height: number }) {
  const [x, y] = [perLon / 10, perLat / 10];
  return (
    <Svg testID="land" aria-hidden width={width} height={height} style={StyleSheet.absoluteFill}>
      {[-TURN, 0, TURN].map((turn) => {
        const from = left + turn * x;
        const inView = land.filter(
          ({ box }) =>
            from + box[0] * x < width && from + box[2] * x > 0 && top + box[1] * y < height && top + box[3] * y > 0,
        );
        return (
          <G key={turn} transform={`matrix(${x} 0 0 ${y} ${from} ${top})`}>
            <Path
              d={inView.map(({ path }) => path).join('')}
              fill={color.land}
              stroke={color.outline}
              strokeWidth={0.6 / y}
              strokeLinejoin="round"
            />
          </G>
        );
      })}
    </Svg>
  );
});
