/** The browser build has no Mapbox, and always draws the plain map. */
export function tilesOffered(): boolean {
  return false;
}

export function loadMapbox(): Promise<never> {
  return Promise.reject(new Error('The browser version has no map tiles'));
}
