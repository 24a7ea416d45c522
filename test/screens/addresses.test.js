import { act, screen } from '@testing-library/react-native';
import { fill, launch, openTrip, press, stored, tap, valueOf, wait } from '@/test/app';
import { setOnline } from '@/test/fakes/system';
import { phone } from '@/test/phone';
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
  expect(screen.getByTestId('place-result')).toBeVisible();
});
