import countries from '@/constants/countries.json';
import clues from '@/constants/countryClues.json';
import { COUNTRY_PARTS, FURTHER_COUNTRY_NAMES, OTHER_COUNTRY_NAMES } from '@/constants/countryNames';
import { spelling } from '@/lib/rules/places/spelling';
import { remembered } from '@/lib/rules/remembered';

type NamesByCode = Record<string, string[] | undefined>;

const COUNTRIES: NamesByCode = countries;
const LOCAL_NAMES: NamesByCode = clues.localNames;

/** A country's English names, the usual one first. */
export const namesOfCountry = (code: string): string[] => [
  ...(COUNTRIES[code]?.slice(0, 1) ?? []),
  ...(OTHER_COUNTRY_NAMES[code] ?? []),
];

export const everyNameOfCountry = (code: string): string[] => [
  ...namesOfCountry(code),
  ...(FURTHER_COUNTRY_NAMES[code] ?? []),
  ...(LOCAL_NAMES[code] ?? []),
];

/** Finds a code by a name's spelling. The table is made on first use. */
function lookUpIn(namesOf: (code: string) => string[] | undefined): (spelled: string) => string | undefined {
  let codes: Map<string, string> | undefined;
  return (spelled) =>
    (codes ??= new Map(
      Object.keys(COUNTRIES).flatMap((code) => (namesOf(code) ?? []).map((name) => [spelling(name), code] as const)),
    )).get(spelled);
}

const byName = lookUpIn(everyNameOfCountry);
const byPart = lookUpIn((code) => COUNTRY_PARTS[code]);
const byState = lookUpIn((code) => (clues.states as NamesByCode)[code]);

const FORM_OF_STATE =
  /^(?:(?:peoples|democratic|federal|federative|federated|islamic|socialist|united|arab|bolivarian|plurinational|hashemite|grand) )*(?:republic|kingdom|states?|commonwealth|principality|duchy|sultanate) of (?:the )?/;

/** The country that a name is of, also written as "Korea, Republic of" or "United Kingdom (Wales)". */
export const codeOfCountry = remembered((name): string | null => {
  const inOrder = spelling(name.replace(/^([^,(]+)[,(](.* of(?: the)?)\)?\s*$/i, '$2 $1'));
  const readings = [inOrder, inOrder.replace(FORM_OF_STATE, ''), spelling(name.replace(/\(.*\)\s*$/, ''))];
  return readings.map((spelled) => byName(spelled) ?? byPart(spelled)).find(Boolean) ?? null;
});

/** The country of a state that an address may end in, such as Oregon. */
export const codeOfState = (name: string): string | null => byState(spelling(name.replace(/\d/g, ''))) ?? null;
