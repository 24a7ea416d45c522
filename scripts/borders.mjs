// The outlines that lib/rules/places/borders.ts reads. Countries are from country-coder (ISC), whose borders are drawn
// closely where people live and run far out to sea. Land is from Natural Earth's public-domain data in world-atlas.
import { readFileSync } from 'node:fs';
import { borders as coded, feature as featureOf } from '@rapideditor/country-coder';
import { feature } from 'topojson-client';

const hasOwnCode = ({ iso1A2, isoStatus }) => iso1A2 && isoStatus !== 'excRes' && iso1A2 !== 'UN';

/** Alaska and the Canaries go by their country's code, and Puerto Rico by its own. */
function codeOf({ properties }) {
  const within = properties.groups.map((id) => featureOf(id).properties).filter(({ level }) => level === 'territory');
  return [properties, ...within].find(hasOwnCode)?.iso1A2 ?? properties.country;
}

function outlinesOf({ type, coordinates }, digits) {
  return (type === 'Polygon' ? [coordinates] : coordinates).map((rings) =>
    rings.map((ring) => ring.flat().map((degrees) => Number(degrees.toFixed(digits)))),
  );
}

const world = JSON.parse(readFileSync(new URL(import.meta.resolve('world-atlas/countries-110m.json'))));

/** A ring that crosses the date line goes on past 180, so that it stays in one piece. */
function unwrapped(ring) {
  const crosses = ring.some((lon, at) => at % 2 === 0 && at > 0 && Math.abs(lon - ring[at - 2]) > 180);
  return crosses ? ring.map((value, at) => (at % 2 === 0 && value < 0 ? value + 360 : value)) : ring;
}

export const borders = JSON.stringify({
  countries: coded.features
    .filter((part) => part.geometry && codeOf(part))
    .flatMap((part) => outlinesOf(part.geometry, 4).map((outline) => [codeOf(part), outline])),
  land: feature(world, world.objects.countries)
    .features.flatMap(({ geometry }) => outlinesOf(geometry, 2))
    .map((outline) => outline.map(unwrapped)),
});
