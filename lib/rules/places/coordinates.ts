import type { PlaceResult } from '@/lib/rules/places/describe';
import { plainDigits } from '@/lib/rules/text/digits';
import type { Reading } from '@/types/reading';

const NUMBER = String.raw`([-+]?\d{1,3}(?:\.\d+)?)`;

/** Where maps apps put coordinates in a link. A place's own come before those of the view. */
const IN_LINKS = [
  `!3d${NUMBER}!4d${NUMBER}`,
  `mlat=${NUMBER}&mlon=${NUMBER}`,
  `[?&](?:ll|q|query|coordinate|destination|daddr)=(?:loc:)?${NUMBER},[ +]?${NUMBER}`,
  `(?:/(?:place|search)/|@|^geo:(?!0,0\\?))${NUMBER},[ +]?${NUMBER}`,
  `#map=\\d+/${NUMBER}/${NUMBER}`,
].map((pattern) => new RegExp(pattern, 'i'));

const LINK = /[a-z]:\/\/|^geo:|^[\w.-]+\.[a-z]{2,}\/\S/i;
const ANGLE = String.raw`(\d{1,3}(?:\.\d+)?) ?[°º]? ?(?:(\d\d?(?:\.\d+)?) ?['′’] ?)?(?:(\d\d?(?:\.\d+)?) ?(?:["″”]|'') ?)?`;
const DEGREES = new RegExp(`^([-+NS]?) ?${ANGLE}([NS]?)(?:[,;] ?| |(?<=[NS ]))([-+EW]?) ?${ANGLE}([EW]?)$`, 'i');
const BEGUN = /^[-+NS]? ?\d{1,3}(?:[.,]\d{2,}|\.\d| ?[°º])[-+\d .,;°º'′’"″”NSEW]*$/i;

function degreesIn(text: string): number[] | undefined {
  const parts = DEGREES.exec(text)?.slice(1);
  return (
    parts &&
    [parts.slice(0, 5), parts.slice(5)].map(([before, degrees, minutes = '0', seconds = '0', after]) => {
      const size =
        Number(minutes) < 60 && Number(seconds) < 60
          ? Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600
          : Infinity;
      return /[-SW]/i.test(before + after) ? -size : size;
    })
  );
}

/** Reads typed coordinates, or a maps link that holds some. Null for anything else, which is an address to search for. */
export function readCoordinates(typed: string): Reading<PlaceResult> | null {
  const text = plainDigits(typed)
    .replaceAll('−', '-')
    .replace(/%2C/gi, ',')
    .replace(/%2B/gi, '+')
    .replaceAll('%20', ' ')
    .replace(/^\((.*)\)$/, '$1');
  const isLink = LINK.test(text);
  if (!isLink && !BEGUN.test(text)) return null;
  const found = isLink
    ? IN_LINKS.map((pattern) => pattern.exec(text))
        .find(Boolean)
        ?.slice(1)
        .map(Number)
    : degreesIn(text.includes('.') ? text : text.replace(/(\d),(\d)/g, '$1.$2'));
  if (!found) {
    return {
      error: isLink
        ? 'This link holds no coordinates. Open it, and copy the full link or the coordinates'
        : 'Type both coordinates, like 47.5622, 13.6493',
    };
  }
  const [lat, lon] = found.map((degrees) => Number(degrees.toFixed(6)));
  if (Math.abs(lat) > 90 || Math.abs(lon) > 180)
    return { error: 'Latitude comes first and goes up to 90, and longitude up to 180' };
  return {
    value: {
      label: `${lat}, ${lon}`,
      street: null,
      city: null,
      region: null,
      country: null,
      countryCode: null,
      lat,
      lon,
    },
  };
}
