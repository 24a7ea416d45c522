import { useNetworkState } from 'expo-network';
import { useCallback, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { type MapProps, PlainMap } from '@/components/parts/map/PlainMap';
import { TileMap } from '@/components/parts/map/TileMap';
import { cardSurface, color, corner, space } from '@/constants/theme';
import { type } from '@/constants/typeScale';
import { tilesOffered } from '@/lib/device/mapbox';
import { usePreferences } from '@/lib/device/preferences';

function Surface({ offline, ...map }: MapProps & { offline: boolean }) {
  const agreed = usePreferences((preferences) => preferences.mapTiles);
  const [failed, setFailed] = useState(false);
  const fail = useCallback(() => setFailed(true), []);
  return (
    <View style={[styles.frame, map.onPick ? styles.full : styles.small, map.route && styles.route]}>
      {(offline || (agreed && failed)) && (
        <Text role="alert" style={[type.meta, styles.banner]}>
          {offline ? 'Map tiles unavailable offline' : 'Map tiles could not be loaded'}
        </Text>
      )}
      {agreed && tilesOffered() && !failed ? <TileMap {...map} onFail={fail} /> : <PlainMap {...map} />}
    </View>
  );
}

/** The map: plain, unless the user has turned tiles on and they load. They are tried again when the network changes. */
export function PinMap(map: MapProps) {
  const offline = useNetworkState().isConnected === false;
  return <Surface key={String(offline)} {...map} offline={offline} />;
}

const styles = StyleSheet.create({
  frame: { ...cardSurface, overflow: 'hidden' },
  full: { flex: 1, minHeight: 120 },
  small: { height: 150, borderRadius: corner.md },
  route: { height: 300 },
  banner: { padding: space.sm, textAlign: 'center', color: color.onDark, backgroundColor: color.night },
});
