// encodeURIComponent leaves brackets alone, and geo: links close the label with one.
const encoded = (text: string): string => encodeURIComponent(text).replaceAll('(', '%28').replaceAll(')', '%29');

/** For an address that has no pin, which the maps app then looks up itself. */
export function mapsSearchLink(platform: string, address: string): string {
  return `${platform === 'ios' ? 'maps://' : 'geo:0,0'}?q=${encoded(address)}`;
}

/** A link that hands coordinates to the system's maps app. None of them is a website. */
export function mapsLink(platform: string, lat: number, lon: number, label: string): string {
  // toFixed never gives a decimal comma or an exponent.
  const at = [lat, lon].map((degrees) => degrees.toFixed(6).replace(/\.?0+$/, '')).join(',');
  const name = encoded(label);
  return platform === 'ios' ? `maps://?ll=${at}&q=${name}` : `geo:${at}?q=${at}(${name})`;
}
