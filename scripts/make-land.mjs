// Writes constants/land.json, the plain map's countries, from Natural Earth's public-domain data in world-atlas.
// Each is its bounds and an SVG path, in tenths of a degree east and south.
import { readFileSync, writeFileSync } from 'node:fs';
import { geoEquirectangular, geoPath } from 'd3-geo';
import { feature } from 'topojson-client';

const world = JSON.parse(readFileSync(new URL(import.meta.resolve('world-atlas/countries-110m.json'))));
const projection = geoEquirectangular()
  .scale(1800 / Math.PI)
  .translate([0, 0])
  .precision(0);

/** Steps from point to point are half as long to write as the points. */
function pathOf(country) {
  let [path, at] = ['', [0, 0]];
  const step = (...point) => {
    const from = at;
    at = point.map(Math.round);
    return at.map((value, axis) => value - from[axis]).join(' ');
  };
  geoPath(projection, {
    moveTo(...point) {
      step(...point);
      path += `M${at.join(' ')}l`;
    },
    lineTo: (...point) => (path += `${step(...point)} `),
    closePath: () => (path += 'z'),
  })(country);
  return path.replace(/ (?=[-z])/g, '');
}

const { features } = feature(world, world.objects.countries);
const land = features.map((country) => ({
  box: geoPath(projection).bounds(country).flat().map(Math.round),
  path: pathOf(country),
}));
writeFileSync('constants/land.json', `${JSON.stringify(land).replaceAll('},', '},\n')}\n`);
