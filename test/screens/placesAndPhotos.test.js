import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { photoLibrary } from '@/lib/device/photos/library';
import { photoLibrary as androidLibrary } from '@/lib/device/photos/library.android';
import { geocoder } from '@/lib/device/places/geocoder';
import { button, fill, launch, openTab, openTrip, press, stored, tap, valueOf, wait } from '@/test/app';
import { phone } from '@/test/phone';
import { aPlace, aTrip, linksTo } from '@/test/trips';

const ids = (count) => Array.from({ length: count }, (_, index) => `P${index}`);
const links = () => stored('SELECT asset_id FROM photo_links ORDER BY sort_index').map((row) => row.asset_id);

async function edit(fields, others = []) {
  await launch({ trips: [aTrip({ title: 'Holiday', ...fields }), ...others] });
  await openTrip('Holiday');
  await tap('Edit');
}

async function search(query) {
  await tap('Address');
  await fill({ 'Search address': query });
  await wait(300);
}

function library(assetIds) {
  Object.assign(phone, { photoAccess: 'all', photos: new Map(assetIds.map((id) => [id, { createdAt: 5 }])) });
}

afterEach(() => jest.clearAllMocks());

test('an address with no match is typed by hand, found on the map later, and removed', async () => {
  await edit();
  await search('Pine Lake Park');
  expect([screen.getByText('No places found'), screen.queryByText(/unavailable/)]).toEqual([expect.anything(), null]);
  await tap('Enter address manually');
  expect(valueOf('Place or address')).toBe('Pine Lake Park');
  await fill({ Country: 'USA' });
  await tap('Use this address');
  Object.assign(phone.geocoder, { hits: [{ latitude: 47.5, longitude: -122 }], address: { name: '12', city: null } });
  await tap('Find on map');
  await wait(300);
  await press(screen.getByTestId('place-result'));
  await tap('Save');
  expect(stored('SELECT label, lat, source FROM places')).toEqual([
    { label: 'Pine Lake Park', lat: '47.5', source: 'geocoded' },
  ]);
  expect(screen.queryByText(/null|undefined/)).toBeNull();
  await tap('Edit');
  await tap('Remove place');
  await tap('Save');
  expect(stored('SELECT * FROM places')).toEqual([]);
});

test("places from the user's own trips are offered offline, with their pins", async () => {
  phone.online = false;
  await edit({}, [
    aTrip({ place: aPlace('Tromsø', { country: 'Norway', lat: 69.6, lon: 18.9 }) }),
    aTrip({ title: 'Tromsø talk', place: aPlace('Oslo') }),
  ]);
  await search('tromso');
  await press(screen.getByTestId('own-place'));
  await tap('Save');
  expect(stored("SELECT lat FROM places WHERE label = 'Tromsø'")).toEqual([{ lat: '69.6' }, { lat: '69.6' }]);
});

test('where search needs a permission, it is explained first, and a refusal leads to manual entry', async () => {
  geocoder.permission = { granted: async () => false, request: jest.fn(async () => false) };
  await edit();
  await search('Paris');
  expect(screen.getByText(/never reads your position/)).toBeVisible();
  expect(geocoder.permission.request).not.toHaveBeenCalled();
  await tap('Allow address search');
  expect(screen.getByText('Search unavailable — enter address manually')).toBeVisible();
  expect(phone.geocoder.sent).toEqual([]);
  geocoder.permission = undefined;
});

test('Open in Maps hands over dot decimals in a comma region', async () => {
  phone.locale = 'de-DE';
  await launch({ trips: [aTrip({ title: 'Holiday', place: aPlace('Springfield', { lat: 39.8, lon: -89.64 }) })] });
  await openTrip('Holiday');
  await tap('Open in Maps');
  expect(Linking.openURL.mock.calls).toEqual([['maps://?ll=39.8,-89.64&q=Springfield']]);
});

test('photos are added once each, reordered and removed, and the first is the thumbnail, cached in memory only', async () => {
  library(ids(3));
  phone.photoPicks = ['P1', 'P0', 'P2'];
  await edit({ photos: linksTo(['P0']) });
  await tap('Add photos');
  await tap('Make first: photo 3');
  await tap('Remove photo 2');
  await tap('Save');
  expect(links()).toEqual(['P2', 'P1']);
  await tap('Back');
  expect(screen.getByTestId('trip-thumbnail', { hidden: true }).props).toMatchObject({
    source: [{ uri: 'ph://P2' }],
    cachePolicy: 'memory',
  });
});

test('access is asked on first use, and a refusal is explained with a link to system settings', async () => {
  phone.photoAnswer = 'denied';
  await edit();
  expect(phone.photoAccess).toBe('undetermined');
  await tap('Add photos');
  expect(screen.getByText(/Photo access is off/)).toBeVisible();
  await tap('Open system settings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  await launch();
  await openTab('Settings');
  expect(button(/Photo access/)).toHaveTextContent(/Denied/);
});

test('a trip with 200 photos opens with a few of them, pages in the viewer, and takes no more', async () => {
  library(ids(201));
  phone.photoPicks = ['P200'];
  await launch({ trips: [aTrip({ title: 'Holiday', photos: linksTo(ids(200)) })] });
  await openTrip('Holiday');
  expect([screen.getAllByTestId('photo').length, new Set(phone.photoLookUps).size]).toEqual([9, 9]);
  await tap('Photo 9 of 200');
  await tap('Next photo');
  expect(screen.getByText('10 of 200')).toBeVisible();
  await tap('Close');
  await tap('Edit');
  await tap('Add photos');
  expect(screen.getByText('A trip holds at most 200 photos')).toBeVisible();
  expect(new Set(phone.photoLookUps).size).toBeLessThan(30);
});

test("Android's chooser is a grid of the library", async () => {
  const rows = [1, 2, 3].map((row) => `content://media/external/images/media/${row}`);
  const chooser = jest.replaceProperty(photoLibrary, 'chooser', androidLibrary.chooser);
  library(rows);
  await edit();
  await tap('Add photos');
  await tap('Library photo 3', 'checkbox');
  await tap('Library photo 1', 'checkbox');
  await tap('Add 2 photos');
  await tap('Save');
  expect(links()).toEqual([`${rows[2]}#5`, `${rows[0]}#5`]);
  chooser.restore();
});
