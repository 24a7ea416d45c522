import { readFileSync } from 'node:fs';
import { beginAddress, retype, typedPlace } from '@/lib/rules/places/addressWork';
import { countryAtEnd, countryCodeOf, countryNamesOf } from '@/lib/rules/places/countries';
import { kmBetween } from '@/lib/rules/places/distance';
import { matchAddress } from '@/lib/rules/places/matchAddress';
import { nameSpot } from '@/lib/rules/places/nameSpot';
import { readTownList } from '@/lib/rules/places/townList';
import { searchTowns } from '@/lib/rules/places/towns';
import { outsideData } from '@/test/outside';
import { aPlace } from '@/test/trips';

const list = readTownList(readFileSync('assets/places/towns.txt', 'utf8'));
const borders = JSON.parse(readFileSync('assets/places/borders.txt', 'utf8'));

test.each([
  ['Scotland', 'GB'],
  ['United Kingdom (Wales)', 'GB'],
  ['Korea, Republic of', 'KR'],
  ['Korea, Democratic People’s Republic of', 'KP'],
  ['China, People’s Republic of', 'CN'],
  ['Congo, Democratic Republic of the', 'CD'],
  ['Iran (Islamic Republic of)', 'IR'],
  ['Burma', 'MM'],
  ['U.S.A.', 'US'],
  ['St Lucia', 'LC'],
  ['Deutschland', 'DE'],
  ['Suisse', 'CH'],
  ['Hrvatska', 'HR'],
  ['日本', 'JP'],
  ['Oregon', 'US'],
  ['Narnia', null],
])('%s is %s, as a country and at the end of a label', (name, code) => {
  expect([aPlace('Inn', { country: name }), aPlace(`Inn, Town, ${name}`)].map(countryCodeOf)).toEqual([code, code]);
});

test.each([
  ['Savannah, Georgia', 'United States'],
  ['1 Main St, Athens, Georgia', 'United States'],
  ['Batumi, Georgia', 'Georgia'],
  ['Georgia', 'Georgia'],
  ['Old Town, Granada', undefined],
])('"%s" is in %s, typed or imported', (label, name) => {
  for (const country of [null, countryAtEnd(label)]) expect(countryNamesOf(aPlace(label, { country }))[0]).toBe(name);
});

test.each([
  ['Portland, Oregon', 'Portland, Oregon, United States'],
  ['portland me', 'Portland, Maine, United States'],
  ['Paris, Texas', 'Paris, Texas, United States'],
  ['München', 'Munich, Germany'],
  ['Seville', 'Sevilla, Spain'],
  ['Ghent', 'Gent, Belgium'],
  ['Lucerne', 'Luzern, Switzerland'],
  ['Firenze', 'Florence, Italy'],
  ['Москва', 'Moscow, Russia'],
  ['Oregon', 'Oregon, United States'],
  ['Hallstatt', 'Hallstatt, Austria'],
  ['Piran', 'Piran, Slovenia'],
  ['bariloche', 'San Carlos de Bariloche, Argentina'],
  ['Berliner Straße 12, 10115 Berlin, Deutschland', 'Berliner Straße 12, Berlin, Germany'],
  ['Nowhereton, Oregon', 'Oregon, United States'],
  ['NYC', 'New York City, New York, United States'],
  ['Sapa, Vietnam', 'Sa Pa, Vietnam'],
  ['|@;', undefined],
])('the first hit for "%s" is %s', (query, label) => {
  expect(searchTowns(list, query)[0]?.label).toBe(label);
});

test.each([
  [45.5283, 13.5683, 'Piran', 'SI'],
  [48.8584, 2.2945, 'Paris', 'FR'],
  [48.573, 7.79, 'Strasbourg', 'FR'],
  [48.573, 7.815, 'Kehl', 'DE'],
  [-33.857, 151.215, 'Sydney', 'AU'],
  [24, 10, null, 'DZ'],
  [66, -175, null, 'RU'],
  [43, 15, null, null],
  [30, -40, null, null],
])('%s, %s is by %s in %s', (lat, lon, city, countryCode) => {
  expect(nameSpot(list, borders, aPlace('Spot', { lat, lon }))).toMatchObject({ city, countryCode, lat, lon });
});

test.each([
  ['Springfield, Illinois', 'Springfield, Illinois, United States', true],
  ['Austin, TX 78701', 'Austin, Texas, United States', true],
  ['Guadalajara, Mexico', 'Guadalajara, Jalisco, Mexico', true],
  ['Perth, Scotland', 'Perth, Scotland, United Kingdom', true],
  ['Nowhereton, Graz, Linz, Austria', 'Graz, Styria, Austria', true],
  ['Chamonix, France', expect.stringContaining('Chamonix-Mont-Blanc'), true],
  ['Cambridge', 'Cambridge, England, United Kingdom', false],
  ['Portland, Kansas', 'Portland, Oregon, United States', false],
  ['Nowhereton, Kansas', expect.stringContaining('Kansas City'), false],
  ['13001, France', 'France', false],
  ['Paris, Germany', undefined, undefined],
  ['Nowhereton, Oregon', undefined, undefined],
])('the address "%s" is matched with %s', (label, found, sure) => {
  const match = matchAddress(list, aPlace(label));
  expect([match?.found.label, match?.sure]).toEqual([found, sure]);
});

test.each([
  [['Lisbon, Portugal', 'Lisbon', 'Lisbon', 'Portugal'], { city: 'Porto' }, 'Porto, Portugal'],
  [['Paris, Texas, USA', 'Paris', 'Texas', 'United States'], { city: 'Austin' }, 'Austin, Texas, USA'],
  [['Paris, Texas, USA', 'Paris', 'Texas', 'United States'], { city: 'Lyon', country: 'France' }, 'Lyon, France'],
  [['Hotel Bleu Paris', 'Paris', null, 'France'], { city: 'Lyon' }, 'Hotel Bleu, Lyon'],
  [['Singapore', 'Singapore', null, 'Singapore'], { city: 'Ipoh', country: 'Malaysia' }, 'Ipoh'],
])('%j retyped with %j reads "%s"', ([label, city, region, country], typed, expected) => {
  const first = beginAddress(aPlace(label, { city, region, country, lat: 1, lon: 2 }));
  const work = Object.entries(typed).reduce((before, [part, text]) => retype(before, part, text), first);
  expect(typedPlace(work).label).toBe(expected);
});

const REAL = outsideData('real-trips.backup.json');

(REAL ? test : test.skip)('nine in ten real trips get a pin, and none in another country', () => {
  const places = JSON.parse(readFileSync(REAL, 'utf8'))
    .trips.map(({ place }) => place)
    .filter(({ city }) => city);
  const pins = places.flatMap((place) => {
    const match = matchAddress(list, place);
    return match?.sure ? [{ place, found: match.found }] : [];
  });
  expect(pins.length / places.length).toBeGreaterThanOrEqual(0.9);
  // The borders come from another source than the towns.
  const abroad = pins.filter(
    ({ place, found }) =>
      ![null, countryCodeOf(place)].includes(nameSpot(list, borders, { ...found, countryCode: null }).countryCode),
  );
  expect(abroad).toEqual([]);
  const pinOf = (start) => pins.find(({ place }) => place.city.startsWith(start)).found;
  expect(kmBetween(pinOf('Newport'), { lat: 51.58, lon: -3 })).toBeLessThan(5);
  expect(kmBetween(pinOf('New Delhi'), { lat: 28.61, lon: 77.21 })).toBeLessThan(5);
});
