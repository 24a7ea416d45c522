// encodeURIComponent leaves brackets alone, and geo: links close the label with one.
const encoded = (text: string): string => encodeURIComponent(text).replaceAll('(', '%28').replaceAll(')', '%29');

// toFixed never gives a decimal comma or an exponent.
const pointOf = (degrees: number[]): string => degrees.map((one) => one.toFixed(6).replace(/\.?0+$/, '')).join(',');

/** For an address that the maps app looks up itself, `near` a latitude and longitude if that much is known. */
export function mapsSearchLink(platform: string, address: string, near?: [number, number]): string {
  const query = `?q=${encoded(address)}`;
  if (platform === 'ios') return `maps://${query}${near ? `&sll=${pointOf(near)}` : ''}`;
  return `geo:${pointOf(near ?? [0, 0])}${query}`;
}

/** A link that hands coordinates to the system's maps app. None of them is a website. */
export function mapsLink(platform: string, lat: number, lon: number, label: string): string {
  const at = pointOf([lat, lon]);
  const name = encoded(label);
  return platform === 'ios' ? `maps://?ll=${at}&q=${name}` : `geo:${at}?q=${at}(${name})`;
}
