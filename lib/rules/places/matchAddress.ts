import { countryCodeOf } from '@/lib/rules/places/countries';
import { codeOfCountry, everyNameOfCountry } from '@/lib/rules/places/countryCodes';
import type { PlaceResult } from '@/lib/rules/places/describe';
import { spelling } from '@/lib/rules/places/spelling';
import { describeTown, type Hit, type TownList, townsCalled, weightOf } from '@/lib/rules/places/townList';
import type { Place } from '@/lib/rules/trips/schema';

/** `sure` is false where the address could as well mean another place. */
export type Match = { found: PlaceResult; sure: boolean };

const MOST_PARTS = 8;

/** Things that go by the name of their town. */
const FACILITY =
  /^lake | (?:(?:international )?airport|air (?:force )?base|(?:central |main |train )?station|(?:city )?cent(?:er|re)|old town|city)$/;

/** With no country to go by, a town has to be this large (4,000 people), and this far ahead of its namesakes (8 times). */
const [KNOWN_SIZE, CLEAR_LEAD] = [12, 3];

const partsOf = (text: string): string[] =>
  text
    .split(/[,;/()\n→]| [-–&] /)
    .map((part) => spelling(part.replace(/\S*\d\S*/g, '')))
    .filter(Boolean)
    .slice(0, MOST_PARTS);

const isInRegion = ({ region, regionCode }: Hit, name: string): boolean =>
  name === spelling(region) || name === regionCode.toLowerCase();

/** The towns that a name can mean, in the country if that is known. */
function townsFor(list: TownList, name: string, code: string | null): Hit[] {
  const inCountry = (hits: Hit[]): Hit[] => hits.filter((hit) => !code || hit.countryCode === code);
  const exact = inCountry(townsCalled(list, name));
  if (exact.length > 0) return exact;
  const town = name.replace(FACILITY, '');
  const plain = town === name ? [] : inCountry(townsCalled(list, town));
  if (plain.length > 0 || !code) return plain;
  // A double name, such as Chamonix-Mont-Blanc, is known by its first half.
  const joined = inCountry([...list(`\n|${town} `)]).filter((hit) => spelling(hit.name.split('-')[0]) === town);
  return joined.length === 1 ? joined : [];
}

/** Finds a typed address in the town list. Of a list of towns it takes the first that is known, and it never leaves the country. */
export function matchAddress(list: TownList, place: Place): Match | null {
  const code = countryCodeOf(place);
  if (!code && place.country) return null;
  const countryNames = code ? everyNameOfCountry(code).map(spelling) : [];
  const written = partsOf(place.city || place.label);
  const names = place.city ? written : written.filter((part) => !countryNames.includes(part) || !codeOfCountry(part));
  const regions = [...new Set(partsOf([place.region, place.country, place.label.split(',').slice(1)].join()))];

  let area: Hit | undefined;
  for (const name of names) {
    const hits = townsFor(list, name, code);
    const others = [...regions, ...written].filter((other) => other !== name && !countryNames.includes(other));
    const inRegion = hits.filter((hit) => others.some((other) => isInRegion(hit, other)));
    const [best, ...rivals] = inRegion.length > 0 ? inRegion : hits;
    if (!best) continue;
    // A region stands for the address only if nothing else was written.
    if (!best.name) {
      if (names.length === 1) area = best;
      continue;
    }
    const namesRegion = (other: string): boolean =>
      townsFor(list, other, best.countryCode).some((hit) => !hit.name && hit.region !== '');
    // "Portland, Kansas" is not the one in Oregon, and "Smallville, Kansas" is not Kansas City.
    const elsewhere = inRegion.length === 0 && (name === names[0] ? others : [...others, name]).some(namesRegion);
    const lead = rivals.every((rival) => !rival.name || weightOf(best) - weightOf(rival) >= (code ? 1 : CLEAR_LEAD));
    const placed = code !== null || inRegion.length > 0 || best.size >= KNOWN_SIZE;
    return { found: describeTown(best), sure: lead && placed && !elsewhere };
  }
  if (names.length === 0 && code) area = townsFor(list, countryNames[0], code)[0];
  // A postcode names one spot of the area, which the list does not know.
  return area ? { found: describeTown(area), sure: code !== null && !/\d/.test(place.label) } : null;
}
