export const WHAT_MAPBOX_GETS =
  'Mapbox then receives the areas that you view, your IP address and an identifier for this device.';

export const NO_TILES = 'This version has no map tiles, and draws pins on plain land and sea.';
