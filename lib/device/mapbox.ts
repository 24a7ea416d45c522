export type Mapbox = typeof import('@rnmapbox/maps');

/** Without a token Android crashes on creating a map, so then there are no tiles to offer. */
export function tilesOffered(): boolean {
  return Boolean(process.env.EXPO_PUBLIC_MAPBOX_TOKEN);
}

let loading: Promise<Mapbox> | undefined;

async function load(): Promise<Mapbox> {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- an import would run Mapbox before the user agrees
  const mapbox: Mapbox = require('@rnmapbox/maps');
  await mapbox.default.setAccessToken(process.env.EXPO_PUBLIC_MAPBOX_TOKEN ?? null);
  // On Android this makes a map view of its own, so it has to follow both the token and the user's consent.
  mapbox.default.setTelemetryEnabled(false);
  return mapbox;
}

/** The only door to Mapbox. Call it only after the user has turned map tiles on. */
export function loadMapbox(): Promise<Mapbox> {
  return (loading ??= load());
}
