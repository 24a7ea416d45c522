/** Rings of longitudes and latitudes in turn. Those after the first are holes. */
type Outline = number[][];

/** A country's outlines take in the sea around it, so `land` is needed beside them. */
export type Borders = { countries: [code: string, outline: Outline][]; land: Outline[] };

function encloses(outline: Outline, lat: number, lon: number): boolean {
  let inside = false;
  for (const ring of outline) {
    for (let at = 2; at < ring.length; at += 2) {
      if (ring[at - 1] > lat === ring[at + 1] > lat) continue;
      const along = (lat - ring[at - 1]) / (ring[at + 1] - ring[at - 1]);
      if (lon < ring[at - 2] + along * (ring[at] - ring[at - 2])) inside = !inside;
    }
  }
  return inside;
}

export const countryAt = ({ countries }: Borders, lat: number, lon: number): string | null =>
  countries.find(([, outline]) => encloses(outline, lat, lon))?.[0] ?? null;

export const isOnLand = ({ land }: Borders, lat: number, lon: number): boolean =>
  land.some((outline) => encloses(outline, lat, lon) || encloses(outline, lat, lon + 360));
