// Without a token there are no tiles, so Mapbox's SDK is left out of both apps.
const unlinked = { '@rnmapbox/maps': { platforms: { ios: null, android: null } } };

module.exports = { dependencies: process.env.EXPO_PUBLIC_MAPBOX_TOKEN ? {} : unlinked };
