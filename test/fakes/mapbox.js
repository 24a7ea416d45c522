// Records everything that touches Mapbox, from the loading of this module on.
import { Children, cloneElement, useEffect, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';
import { phone } from '../phone';

phone.mapbox.push('loaded');

export default {
  async setAccessToken(token) {
    await Promise.resolve();
    phone.mapbox.push(`token ${token}`);
  },
  setTelemetryEnabled: (enabled) => void phone.mapbox.push(`telemetry ${enabled}`),
};

export function MapView(props) {
  useEffect(() => void phone.mapbox.push('view'), []);
  return <View testID="mapbox" {...props} />;
}

export function Camera({ ref, ...props }) {
  const [center, moveTo] = useState();
  useImperativeHandle(ref, () => ({ moveTo: (position) => moveTo(position) }));
  return <View testID="mapbox-camera" center={center} {...props} />;
}

/** As the library does, a source gives its id to the layers inside it. */
export function ShapeSource({ children, ...props }) {
  return (
    <View testID="mapbox-source" {...props}>
      {Children.map(children, (layer) => layer && cloneElement(layer, { sourceID: props.id }))}
    </View>
  );
}

export const CircleLayer = ({ style, ...props }) => <View testID="mapbox-circles" paint={style} {...props} />;
export const LineLayer = ({ style, ...props }) => <View testID="mapbox-line" paint={style} {...props} />;
export const StyleURL = { Light: 'light' };
