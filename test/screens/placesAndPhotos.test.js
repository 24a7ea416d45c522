import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  addPhotos,
  button,
  fill,
  launch,
  openTab,
  openTrip,
  press,
  stored,
  tap,
  textOf,
  valueOf,
  wait,
} from '@/test/app';
import { libraryChanged } from '@/test/fakes/photos';
import { phone } from '@/test/phone';
import { androidTest, iPhoneTest, onIPhone, takePhoto, uriOf } from '@/test/platform';
import { aPlace, aTrip, linksTo } from '@/test/trips';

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

function library(count, fields = () => ({})) {
  phone.photoAccess = 'all';
  return Array.from({ length: count }, (_, index) => takePhoto(`P${index}`, fields(index)));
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

androidTest('where search needs a permission, it is explained first, and a refusal leads to manual entry', async () => {
  phone.geocoder.permitted = false;
  await edit();
  await search('Paris');
  expect(screen.getByText(/never reads your position/)).toBeVisible();
  expect(phone.geocoder.asked).toBeUndefined();
  await tap('Allow address search');
  expect(screen.getByText('Search unavailable — enter address manually')).toBeVisible();
  expect(phone.geocoder.sent).toEqual([]);
});

test('Open in Maps hands over dot decimals in a comma region', async () => {
  phone.locale = 'de-DE';
  await launch({ trips: [aTrip({ title: 'Holiday', place: aPlace('Springfield', { lat: 39.8, lon: -89.64 }) })] });
  await openTrip('Holiday');
  await tap('Open in Maps');
  expect(Linking.openURL.mock.calls).toEqual([
    [onIPhone ? 'maps://?ll=39.8,-89.64&q=Springfield' : 'geo:39.8,-89.64?q=39.8,-89.64(Springfield)'],
  ]);
});

test('photos are added once each, reordered and removed, and the first is the thumbnail, cached in memory only', async () => {
  const ids = library(3);
  await edit({ photos: linksTo([ids[0]]) });
  await addPhotos([1, 0, 2]);
  await tap('Make first: photo 3');
  await tap('Remove photo 2');
  await tap('Save');
  expect(links()).toEqual([ids[2], ids[1]]);
  await tap('Back');
  expect(screen.getByTestId('trip-thumbnail', { hidden: true }).props).toMatchObject({
    source: [{ uri: uriOf('P2') }],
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
  await launch({ trips: [aTrip({ title: 'Holiday', photos: linksTo(library(200)) })] });
  // The first visit takes down each photo's time and size.
  await openTrip('Holiday');
  await tap('Back');
  phone.photoLookUps = [];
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

test("the app's grid opens at the trip's dates, shows them, and keeps its selection when the library changes", async () => {
  const ids = library(3, (index) => ({
    shared: true,
    createdAt: Date.parse(`2020-0${[5, 5, 8][index]}-0${index + 1}T20:00Z`),
  }));
  phone.photoAccess = 'limited';
  await edit();
  await tap('Add photos');
  expect(screen.getAllByText(/, 2020$/).map(textOf)).toEqual(['Fri, May 1, 2020', 'Sat, May 2, 2020']);
  await tap('Library photo 2', 'checkbox');
  const cell = button('Library photo 2', 'checkbox');
  act(libraryChanged);
  await wait();
  expect(button('Library photo 2', 'checkbox') === cell).toBe(true);
  await tap('All photos', 'radio');
  await tap('Library photo 1', 'checkbox');
  await tap('Add 2 photos');
  await tap('Save');
  expect([links(), screen.getAllByTestId('photo').length]).toEqual([ids.slice(1), 2]);
});

iPhoneTest(
  "Save waits for the picker's slow answer, which brings back no photo that was removed meanwhile",
  async () => {
    phone.pickerDelay = 5000;
    await edit({ photos: linksTo(library(2).slice(0, 1)) });
    await addPhotos([1]);
    await tap('Remove photo 1');
    await tap('Save');
    await wait(5000);
    expect([links(), screen.queryByText('Edit trip')]).toEqual([['P1'], null]);
  },
);

test('a photo that never loads says so and is not missing, and the viewer decodes no more than it can draw', async () => {
  await launch({ trips: [aTrip({ title: 'Holiday', photos: linksTo(library(1)) })] });
  await openTrip('Holiday');
  await wait(3000);
  expect([screen.getByText('Not loaded'), stored('SELECT * FROM photo_links WHERE missing')]).toEqual([
    expect.anything(),
    [],
  ]);
  fireEvent(screen.getByTestId('photo'), 'load', { nativeEvent: { source: { width: 4, height: 3 } } });
  expect(screen.queryByText('Not loaded')).toBeNull();
  await tap('Photo 1 of 1');
  expect(screen.getByTestId('photo').props.allowDownscaling).not.toBe(false);
});
