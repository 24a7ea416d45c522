// Records everything that touches Mapbox, from the loading of this module on.
import { useEffect, useImperativeHandle, useState } from 'react';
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

export const ShapeSource = (props) => <View testID="mapbox-source" {...props} />;
export const CircleLayer = () => null;
export const StyleURL = { Light: 'light' };
