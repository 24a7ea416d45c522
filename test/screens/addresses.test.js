import { act, screen } from '@testing-library/react-native';
import { fill, launch, openTrip, press, stored, tap, valueOf, wait } from '@/test/app';
import { setOnline } from '@/test/fakes/system';
import { phone } from '@/test/phone';
import { onIPhone } from '@/test/platform';
import { aPlace, aTrip } from '@/test/trips';

const FOUND = aPlace('1 Rua Augusta, Lisbon, Portugal', {
  street: '1 Rua Augusta',
  city: 'Lisbon',
  country: 'Portugal',
  countryCode: 'PT',
  lat: 38.7,
  lon: -9.1,
});

async function enterManually(place = null) {
  await launch({ trips: [aTrip({ title: 'Holiday', place })] });
  await openTrip('Holiday');
  await tap('Edit');
  await tap('Address');
  await tap('Enter address manually');
}

async function savedPlace() {
  await tap('Save');
  return stored('SELECT * FROM places')[0];
}

test.each([
  [{ 'Place or address': 'Berliner Straße 12', City: 'Berlin' }],
  [{ 'Place or address': '45 Sausalito Blvd', Country: 'USA' }],
  [{ City: 'Ljubljana' }],
])('every part of %j is shown', async (parts) => {
  await enterManually();
  await fill(parts);
  await tap('Use this address');
  await tap('Save');
  for (const part of Object.values(parts)) expect(screen.getByText(part)).toBeVisible();
});

test('a typed street gets a pin from its city, and nothing is dropped on the way there and back', async () => {
  Object.assign(phone.geocoder, {
    hits: [{ latitude: 52.5, longitude: 13.4 }],
    address: { city: 'Berlin', country: 'Germany', isoCountryCode: 'DE' },
  });
  await enterManually();
  await fill({ 'Place or address': 'Berliner Straße 12', Country: 'Deutschland' });
  await tap('Find on map');
  expect(valueOf('Search address')).toBe('Berliner Straße 12, Deutschland');
  await fill({ 'Search address': 'berlin' });
  await tap('Enter address manually');
  expect(['Place or address', 'Country'].map(valueOf)).toEqual(['Berliner Straße 12', 'Deutschland']);
  await tap('Find on map');
  expect(valueOf('Search address')).toBe('berlin');
  await wait(300);
  await press(screen.getByTestId('place-result'));
  expect(await savedPlace()).toMatchObject({
    label: 'Berliner Straße 12',
    city: 'Berlin',
    country: 'Deutschland',
    lat: '52.5',
  });
});

test('rewording the label or street keeps the pin, which can be removed', async () => {
  await enterManually(FOUND);
  await fill({ 'Place or address': 'Our flat', Street: 'Rua Augusta 1' });
  expect(screen.getByText('The pin stays at 38.7000, -9.1000.')).toBeVisible();
  await tap('Use this address');
  expect(await savedPlace()).toMatchObject({
    label: 'Our flat',
    street: 'Rua Augusta 1',
    lat: '38.7',
    country_code: 'PT',
  });
  await tap('Edit');
  await tap('Remove pin');
  expect(await savedPlace()).toMatchObject({ label: 'Our flat', lat: null, source: 'manual' });
});

test('another city drops the pin and the country code, and says so', async () => {
  await enterManually(FOUND);
  await fill({ City: 'Porto' });
  expect(screen.getByText(/The pin is removed/)).toBeVisible();
  await tap('Use this address');
  expect(await savedPlace()).toMatchObject({ city: 'Porto', lat: null, country_code: null, source: 'manual' });
});

test('search tries again when the network returns, and an own place shows all that it fills in', async () => {
  Object.assign(phone, { online: false }).geocoder.hits = [{ latitude: 1, longitude: 2 }];
  await launch({ trips: [aTrip({ title: 'Before', place: { ...FOUND, label: 'Our flat' } })] });
  await tap('Add trip');
  await tap('Address');
  await fill({ 'Search address': 'lisbon' });
  await wait(300);
  expect(screen.getByText(/Search unavailable/)).toBeVisible();
  expect(screen.getByTestId('own-place')).toHaveTextContent(
    'Our flat, 1 Rua Augusta, Lisbon, PortugalWith its pin · Before',
  );
  act(() => setOnline(true));
  await wait(300);
  expect(screen.queryByText(/Search unavailable/)).toBeNull();
  expect(screen.getByTestId('place-result')).toBeVisible();
});

async function search(query, place = null) {
  await launch({ trips: [aTrip({ title: 'Holiday', place })] });
  await openTrip('Holiday');
  await tap('Edit');
  await tap('Address');
  await fill({ 'Search address': query });
  await wait(300);
}

const pickFirst = () => press(screen.getAllByTestId('place-result')[0]);

test.each([
  ['the phone is offline', () => (phone.online = false)],
  ['the geocoder fails', () => (phone.geocoder.error = 'Rate limit exceeded')],
])('when %s, the message stands and towns are offered below it', async (_, arrange) => {
  arrange();
  await search('Hallstatt');
  expect(screen.getByText('Search unavailable — enter address manually')).toBeVisible();
  await pickFirst();
  const place = await savedPlace();
  expect(place).toMatchObject({ label: 'Hallstatt, Austria', country_code: 'AT' });
  expect(Number(place.lat)).toBeCloseTo(47.56, 1);
});

(onIPhone ? test.skip : test)('towns are offered before and after location access is refused', async () => {
  phone.geocoder.permitted = false;
  await search('Rovinj');
  expect(screen.getAllByTestId('place-result')[0]).toHaveTextContent('Rovinj, Croatia');
  await tap('Allow address search');
  expect(screen.getByText(/Search unavailable/)).toBeVisible();
  expect(screen.getAllByTestId('place-result')[0]).toHaveTextContent('Rovinj, Croatia');
});

test.each([
  [null, '45.5283, 13.5683'],
  [aPlace('Apartma Ana'), 'Apartma Ana'],
  [FOUND, '45.5283, 13.5683'],
])('coordinates pasted over %j get a town and a country', async (before, label) => {
  await search('45.5283, 13.5683', before);
  await pickFirst();
  expect(await savedPlace()).toMatchObject({
    label,
    city: 'Piran',
    country: 'Slovenia',
    country_code: 'SI',
    lat: '45.5283',
  });
  expect(phone.geocoder.sent).toEqual([]);
});

test('a changed city and country leave the label', async () => {
  await enterManually(FOUND);
  await fill({ City: 'Madrid', Country: 'Spain' });
  expect(valueOf('Place or address')).toBe('1 Rua Augusta, Madrid, Spain');
  await tap('Use this address');
  expect(await savedPlace()).toMatchObject({ label: '1 Rua Augusta, Madrid, Spain', country: 'Spain', lat: null });
});

test('a pin in another country is asked about, and the country shown is the country counted', async () => {
  Object.assign(phone.geocoder, {
    hits: [{ latitude: 13.7, longitude: 123.5 }],
    address: { city: 'Goa', country: 'Philippines', isoCountryCode: 'PH' },
  });
  await enterManually(aPlace('Goa, India', { country: 'India' }));
  await tap('Find on map');
  await wait(300);
  await pickFirst();
  expect(screen.getByText(/The address says India.*Philippines/)).toBeVisible();
  await tap('Keep looking');
  await pickFirst();
  await tap('Use this pin');
  expect(await savedPlace()).toMatchObject({ label: 'Goa, Philippines', country: 'Philippines', country_code: 'PH' });
});
