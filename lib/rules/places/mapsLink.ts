/** A link that hands coordinates to the system's maps app. None of them is a website. */
export function mapsLink(platform: string, lat: number, lon: number, label: string): string {
  // toFixed never gives a decimal comma or an exponent.
  const at = [lat, lon].map((degrees) => degrees.toFixed(6).replace(/\.?0+$/, '')).join(',');
  // encodeURIComponent leaves brackets alone, and geo: links close the label with one.
  const name = encodeURIComponent(label).replaceAll('(', '%28').replaceAll(')', '%29');
  return platform === 'ios' ? `maps://?ll=${at}&q=${name}` : `geo:${at}?q=${at}(${name})`;
}
