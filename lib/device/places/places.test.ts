import { geocoder } from '@/lib/device/places/geocoder';
import { createPlaceSearch } from '@/lib/device/places/search';
import { mapsLink } from '@/lib/rules/places/mapsLink';
import { phone } from '@/test/phone';

const HOUSE = {
  name: '4 Rue de Rivoli',
  streetNumber: '4',
  street: 'Rue de Rivoli',
  city: 'Paris',
  region: 'Île-de-France',
  country: 'France',
  isoCountryCode: 'FR',
};

describe("the system's geocoder", () => {
  beforeEach(() => (phone.geocoder.hits = [{ latitude: 48.85, longitude: 2.35 }]));

  test.each([
    ['paris', HOUSE, { label: 'Paris, Île-de-France, France', street: null, city: 'Paris', countryCode: 'FR' }],
    [
      '4 rue de rivoli, paris',
      HOUSE,
      { label: '4 Rue de Rivoli, Paris, Île-de-France, France', street: '4 Rue de Rivoli' },
    ],
    ['Tuscany', { city: 'Gambassi Terme', region: 'Toscana', country: 'Italy' }, { label: 'Tuscany', city: null }],
    [
      'Tuscany Italy',
      { city: 'Gambassi Terme', region: 'Toscana', country: 'Italy' },
      { city: null, country: 'Italy' },
    ],
    ['California', { city: 'Sanger', region: 'CA', country: 'United States' }, { label: 'California', city: null }],
    ['amster', { street: 'Dam', city: 'Amsterdam', country: 'Netherlands' }, { label: 'Amsterdam, Netherlands' }],
    ['4 r. rivoli', HOUSE, { label: '4 r. rivoli', city: 'Paris' }],
    ['France', HOUSE, { label: 'France', city: null }],
    ['Hotel Bleu Paris', HOUSE, { label: 'Hotel Bleu Paris', street: null, city: 'Paris' }],
    ['Pine Lake Park', { name: '12', city: null, country: 'United States' }, { label: 'Pine Lake Park', city: null }],
  ])('"%s" is described by what the user named', async (query, address, place) => {
    phone.geocoder.address = address;
    expect(await geocoder.search(query)).toMatchObject([{ ...place, lat: 48.85, lon: 2.35 }]);
  });

  test('a failed reverse look-up keeps the hit and the words', async () => {
    phone.geocoder.reverseError = 'Rate limit exceeded';
    expect(await geocoder.search('Pine Lake')).toMatchObject([{ label: 'Pine Lake', lat: 48.85, country: null }]);
  });

  test('it gives five results at most', async () => {
    phone.geocoder.hits = Array(8).fill(phone.geocoder.hits[0]);
    expect(await geocoder.search('Springfield')).toHaveLength(5);
  });
});

describe('pacing', () => {
  function start(source) {
    const states = [];
    return { states, ...createPlaceSearch(source, (state) => states.push(state.results ?? state.kind)) };
  }
  const wait = (ms) => jest.advanceTimersByTimeAsync(ms);
  beforeEach(() => jest.useFakeTimers());

  test('only the query that stood for 300 ms is sent, and only once', async () => {
    const { type } = start(geocoder);
    for (const [typed, pause] of [
      ['Pa', 299],
      ['Paris ', 300],
      ['Paris', 300],
      ['P', 900],
    ]) {
      type(typed);
      await wait(pause);
    }
    expect(phone.geocoder.sent).toEqual(['Paris']);
  });

  test.each([
    ['47.5622, 13.6493', 47.5622, 13.6493],
    ['-33,92 18,42', -33.92, 18.42],
    [`47°33'44"N 13°38'57"E`, 47.562222, 13.649167],
    ['S 13.53°, W 71.97°', -13.53, -71.97],
    ['geo:47.56,13.65', 47.56, 13.65],
    ['https://maps.example.org/place/Hut/@47.56,13.65,15z', 47.56, 13.65],
    ['https://maps.example.org/@1.5,2.5,15z/data=!3d47.56!4d13.65', 47.56, 13.65],
    ['https://maps.example.org/?ll=47.56%2C13.65&q=Hut', 47.56, 13.65],
    ['https://www.google.com/maps/search/40.6892,+-74.0445', 40.6892, -74.0445],
    ['https://maps.example.org/?q=47.56%2C+13.65', 47.56, 13.65],
    ['https://short.example.org/Ab12'],
    ['47.56,'],
    ['147.56, 13.65'],
  ])('"%s" is read offline, with no request', async (typed, lat = null, lon = null) => {
    phone.online = lat === null;
    const { type, states } = start(geocoder);
    type(typed);
    await wait(1000);
    expect([states.at(-1), phone.geocoder.sent]).toMatchObject([lat === null ? 'refused' : [{ lat, lon }], []]);
  });

  test('one request runs at a time, and a late answer is never shown', async () => {
    const pending = [];
    const { type, states } = start({
      search: (query) => new Promise((resolve) => pending.push(() => resolve([query]))),
    });
    for (const typed of ['first', 'second', 'third']) {
      type(typed);
      await wait(400);
    }
    expect(pending).toHaveLength(1);
    pending[0]();
    await wait(0);
    pending[1]();
    await wait(0);
    expect([pending.length, states.filter(Array.isArray)]).toEqual([2, [['third']]]);
  });

  test.each([
    ['offline', () => (phone.online = false), geocoder],
    ['throttled', () => (phone.geocoder.error = 'Rate limit exceeded'), geocoder],
    ['silent', () => {}, { search: () => new Promise(() => {}) }],
  ])('search is unavailable when %s', async (_, arrange, source) => {
    arrange();
    const { type, states } = start(source);
    type('Paris');
    await wait(9000);
    expect(states.at(-1)).toBe('unavailable');
  });
});

test('a maps link carries dot decimals and an escaped label, and is never a website', () => {
  expect(mapsLink('ios', 39.8, -89.64, 'Springfield')).toBe('maps://?ll=39.8,-89.64&q=Springfield');
  expect(mapsLink('android', 10, 1e-7, 'B&B (old) #2')).toBe('geo:10,0?q=10,0(B%26B%20%28old%29%20%232)');
  expect(mapsLink('web', 0, 100, 'a')).toBe('geo:0,100?q=0,100(a)');
});
