import { screen, within } from '@testing-library/react-native';
import { PALETTES } from '@/constants/palettes';
import {
  addPhotos,
  addTrip,
  appState,
  button,
  deleteOpenTrip,
  endApp,
  fill,
  launch,
  listed,
  openRestore,
  openTab,
  openTrip,
  press,
  sizeMap,
  stored,
  tap,
  valueOf,
  wait,
} from '@/test/app';
import { phone, uninstall } from '@/test/phone';
import { removePhoto, takePhoto } from '@/test/platform';
import { aPlace, aTrip, linksTo, someTrips } from '@/test/trips';

test('check 1: empty start', async () => {
  await launch({ firstLaunch: true });
  expect(screen.queryByText('No trips yet')).toBeNull();
  await tap('Start');
  expect(screen.getByText('No trips yet')).toBeVisible();
  expect(button('Add your first trip')).toBeVisible();
  await openTab('Calendar');
  expect(screen.getByText('No trips yet. Tap a day to plan one.')).toBeVisible();
  await openTab('Map');
  expect(screen.getByText('Add an address to a trip to see it here.')).toBeVisible();
  await launch({ firstLaunch: true });
  expect(screen.getByText('No trips yet')).toBeVisible();
});

test('check 2: new trip status', async () => {
  await launch();
  await addTrip({ Title: 'Coast weekend', 'Start date': '2027-01-07', 'End date': '2027-01-09' });
  expect(screen.getByTestId('status-badge')).toHaveTextContent('upcoming');
  expect(screen.getByText('2 nights')).toBeVisible();
  await tap('Back');
  expect(listed()).toEqual(['Upcoming', 'Coast weekend']);
  expect(screen.getByTestId('trip-row')).toHaveTextContent(/Jan 7 – Jan 9, 2027 · 2\snightsupcomingTomorrow$/);
});

test('check 3: date validation', async () => {
  await launch();
  await addTrip({ Title: 'Backwards', 'Start date': '2027-03-10', 'End date': '2027-03-09' });
  expect(within(screen.getByTestId('field-End date')).getByRole('alert')).toHaveTextContent(
    'End date must be on or after the start date',
  );
  expect(stored('SELECT * FROM trips')).toEqual([]);
});

test('check 4: ongoing section', async () => {
  await launch();
  for (const [Title, end] of [
    ['Still away', '2027-01-06'],
    ['Just back', '2027-01-05'],
  ]) {
    await addTrip({ Title, 'Start date': '2027-01-03', 'End date': end });
    await tap('Back');
  }
  expect(listed()).toEqual(['Ongoing', 'Still away', 'Memories', '2027 · 1 trip · 3 nights in 2027', 'Just back']);
});

test('check 5: calendar tap-to-plan', async () => {
  await launch();
  await openTab('Calendar');
  await press(screen.getByTestId('day-2027-01-14'));
  expect([valueOf('Start date'), valueOf('End date')]).toEqual(['2027-01-14', '2027-01-15']);
});

test('check 6: geocoded place on map', async () => {
  Object.assign(phone.geocoder, {
    hits: [{ latitude: 38.72, longitude: -9.14 }],
    address: { city: 'Lisbon', country: 'Portugal' },
  });
  await launch();
  await tap('Add trip');
  await fill({ Title: 'City break' });
  await tap('Address');
  await fill({ 'Search address': 'lisbon' });
  await wait(300);
  await press(screen.getByTestId('place-result'));
  await tap('Save');
  await tap('Back');
  await openTab('Map');
  sizeMap();
  await press(screen.getByTestId('map-pin'));
  await press(screen.getByTestId('map-card'));
  expect(button('City break', 'heading')).toBeVisible();
  expect(screen.getByText('Lisbon, Portugal')).toBeVisible();
  expect(phone.geocoder.sent).toEqual(['lisbon']);
});

test('check 7: manual address offline', async () => {
  phone.online = false;
  await launch({ trips: [aTrip({ place: aPlace('Oslo', { lat: 59.9, lon: 10.7 }) })] });
  await tap('Add trip');
  await fill({ Title: 'Cabin' });
  await tap('Address');
  await fill({ 'Search address': 'Pine Lake' });
  await wait(300);
  expect(screen.getByText('Search unavailable — enter address manually')).toBeVisible();
  await tap('Enter address manually');
  await tap('Use this address');
  await tap('Save');
  expect(stored("SELECT lat, source FROM places WHERE label = 'Pine Lake'")).toEqual([{ lat: null, source: 'manual' }]);
  expect(screen.queryByText('Open in Maps')).toBeNull();
  await tap('Back');
  await openTab('Map');
  sizeMap();
  expect(screen.getByTestId('map-pin')).toHaveTextContent(/Oslo/);
  expect(screen.getByText('Map tiles unavailable offline')).toBeVisible();
  expect(phone.geocoder.sent).toEqual([]);
});

test('check 8: photo link survives deletion', async () => {
  for (const name of 'ABC') takePhoto(name);
  await launch();
  await tap('Add trip');
  await fill({ Title: 'Snaps' });
  await addPhotos([0, 1, 2]);
  await tap('Save');
  expect(screen.getAllByTestId('photo')).toHaveLength(3);
  expect(phone.files.size).toBe(0);
  await deleteOpenTrip();
  expect([stored('SELECT * FROM trips'), stored('SELECT * FROM photo_links')]).toEqual([[], []]);
  expect([...phone.photos.values()].map((photo) => photo.name)).toEqual(['A', 'B', 'C']);
});

test('check 9: missing photo', async () => {
  phone.photoAccess = 'all';
  const ids = [takePhoto('A'), takePhoto('B')];
  await launch({ trips: [aTrip({ title: 'Snaps', photos: linksTo(ids) })] });
  await openTrip('Snaps');
  expect(screen.queryByText('Photo unavailable')).toBeNull();
  await tap('Back');
  const bringBack = removePhoto('B');
  await openTrip('Snaps');
  expect(screen.getByText('Photo unavailable')).toBeVisible();
  expect(stored('SELECT asset_id FROM photo_links WHERE missing')).toEqual([{ asset_id: ids[1] }]);
  bringBack();
  await appState('active');
  expect([screen.getAllByTestId('photo').length, stored('SELECT * FROM photo_links WHERE missing')]).toEqual([2, []]);
});

test('check 10: palette', async () => {
  const { accent, tint } = PALETTES.coral;
  await launch({ trips: [aTrip({ startDate: '2027-01-20', place: aPlace('Oslo', { lat: 59.9, lon: 10.7 }) })] });
  await openTab('Settings');
  await tap('Coral', 'radio');
  await launch();
  expect(button('Add trip')).toHaveStyle({ backgroundColor: accent });
  for (const tab of ['Calendar', 'Map', 'Settings', 'Trips']) {
    await openTab(tab);
    expect(button(tab, 'tab')).toHaveStyle({ backgroundColor: tint });
    if (tab === 'Calendar')
      expect(screen.getByTestId('trip-bar', { hidden: true })).toHaveStyle({ backgroundColor: accent });
    if (tab === 'Settings') expect(button('Coral', 'radio')).toBeChecked();
    if (tab !== 'Map') continue;
    sizeMap();
    expect(
      screen
        .getByTestId('map-pin')
        .findAll((node) => node.type === 'View')
        .at(-1),
    ).toHaveStyle({ backgroundColor: accent });
  }
});

test('check 11: backup and restore', async () => {
  await launch({ trips: someTrips(4) });
  const before = listed();
  await openTab('Settings');
  await tap('Backup', 'switch');
  await tap('Back up now');
  expect(screen.getByText('Backed up 4 trips')).toBeOnTheScreen();
  endApp();
  uninstall();
  await launch({ firstLaunch: true });
  await tap('Start');
  await openRestore();
  await press(screen.getByTestId('backup-row'));
  expect(screen.getByText('Replace all trips on this device?')).toBeVisible();
  await tap('Replace');
  expect(screen.getByText('Restored 4 trips')).toBeOnTheScreen();
  expect([listed(), before.length]).toEqual([before, 6]);
});

test('check 12: budget validation', async () => {
  await launch();
  await addTrip({ Title: 'Spree', Budget: '500' });
  expect(within(screen.getByTestId('field-Currency')).getByRole('alert')).toHaveTextContent('Pick a currency');
  expect(stored('SELECT * FROM trips')).toEqual([]);
});
