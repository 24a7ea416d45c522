import { LIMITS } from '@/constants/limits';
import type { PlaceResult } from '@/lib/rules/places/describe';
import { spelling } from '@/lib/rules/places/spelling';
import { describeTown, liesIn, type Town, type TownList, townsCalled } from '@/lib/rules/places/townList';

/** Each reading of a query is a pass over the list, so a long one is read only this far. */
const [LONGEST_NAME, MOST_PARTS] = [5, 4];

/** Where an address is not whole without its state. */
const WITH_STATES = ['US', 'CA', 'AU'];

/** A whole name beats the start of one, which beats a name with its region or country, and then a later word. */
function* matches(list: TownList, typed: string): Generator<Town> {
  const words = typed.split(' ');
  yield* townsCalled(list, typed);
  yield* list(`\n|${typed}`);
  for (let count = Math.min(words.length - 1, LONGEST_NAME); count > 0; count--)
    yield* townsCalled(list, words.slice(0, count).join(' ')).filter((town) => liesIn(town, words.slice(count)));
  yield* list(`|${typed}`);
  for (const town of list(` ${typed}`)) if (!town.byOtherName) yield town;
}

function firstFew(towns: Iterable<Town>): Town[] {
  const few = new Map<string, Town>();
  for (const town of towns) {
    const key = `${town.name} ${town.region} ${town.countryCode}`;
    if (!few.has(key) && few.set(key, town).size === LIMITS.placeResults) break;
  }
  return [...few.values()];
}

/** A region is named only where it is usual, or tells a town from a likelier one of the same name. */
function described(town: Town, index: number, all: Town[]): PlaceResult {
  const first = all.findIndex(({ name, countryCode }) => name === town.name && countryCode === town.countryCode);
  const needsRegion = !town.name || first < index || WITH_STATES.includes(town.countryCode);
  return describeTown(needsRegion ? town : { ...town, region: '' });
}

/** Words before a town's name, such as a hotel's, stay in its label. */
function after(words: string, found: PlaceResult): PlaceResult {
  return words && found.city ? { ...found, label: `${words}, ${found.label}` } : found;
}

/** Searches towns, regions and countries. Leading parts that name none, such as a street, are not looked for. */
export function searchTowns(list: TownList, query: string): PlaceResult[] {
  const parts = query.split(',').slice(-MOST_PARTS);
  for (let first = 0; first < parts.length; first++) {
    const typed = spelling(
      parts
        .slice(first)
        .join(' ')
        .replace(/\b\d+\b/g, ''),
    );
    const found = typed ? firstFew(matches(list, typed)) : [];
    const leading = query
      .split(',')
      .slice(0, first - parts.length)
      .join(',')
      .trim();
    if (found.length > 0) return found.map(described).map((town) => after(leading, town));
  }
  return [];
}
