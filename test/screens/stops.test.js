import { screen, within } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { button, fill, isOn, launch, openTab, openTrip, press, tap, textOf, wait } from '@/test/app';
import { phone } from '@/test/phone';
import { onIPhone } from '@/test/platform';
import { aRoadTrip, BLED, SALZBURG } from '@/test/roadTrip';
import { allTrips, aPlace, aTrip } from '@/test/trips';

const card = (date) => within(screen.getByTestId(`trip-day-2027-01-${date}`));
const rowsOf = (date) => card(date).queryAllByTestId('stop-row').map(textOf);
const isSleeping = () => isOn(button('Sleeping here', 'switch'));
const week = (fields) => aRoadTrip({ startDate: '2027-01-07', endDate: '2027-01-10', days: [], ...fields });

async function open(trip, view = 'Days', others = []) {
  await launch({ trips: [trip, ...others] });
  await openTrip('Alps');
  await openTab(view);
}

async function choose(date, action) {
  await press(card(date).getByRole('button', { name: 'Day actions' }));
  await tap(action, 'menuitem');
}

async function typeStop(label) {
  await tap('Enter address manually');
  await fill({ 'Place or address': label });
  await tap('Use this address');
}

test("a picked place is added at once, with Undo, and the user's own places come first", async () => {
  Object.assign(phone.geocoder, { hits: [{ latitude: 1, longitude: 2 }], address: { city: 'Bledlow' } });
  await open(week(), 'Days', [aTrip({ place: BLED })]);
  await choose('08', 'Add stop');
  await fill({ 'Search address': 'bled' });
  await wait(300);
  const offered = screen.getAllByTestId(/own-place|place-result/);
  expect(offered.map(textOf)).toEqual([expect.stringContaining('Slovenia'), expect.stringContaining('Bledlow')]);
  await press(offered[0]);
  expect([screen.queryByLabelText('Search address'), rowsOf('08')]).toEqual([null, ['Bled, Slovenia']]);
  await tap('Undo');
  expect(rowsOf('08')).toEqual([]);
});

test('"Sleeping here" is off at first, and then as it was last left in that trip', async () => {
  await open(week(), 'Days', [week({ title: 'Other' })]);
  await choose('07', 'Add stop');
  expect(isSleeping()).toBe(false);
  await tap('Sleeping here', 'switch');
  await typeStop('Hut');
  await choose('08', 'Add stop');
  expect(isSleeping()).toBe(true);
  await typeStop('Tent');
  expect([rowsOf('07'), rowsOf('08')]).toEqual([['HutSleeping here'], ['TentSleeping here']]);
  await tap('Back');
  await openTrip('Other');
  await openTab('Days');
  await choose('07', 'Add stop');
  expect(isSleeping()).toBe(false);
});

test('a stop that cannot be saved says so, and what was typed stays', async () => {
  await open(week());
  await choose('07', 'Add a bed');
  phone.onSql = (source) => {
    if (/revision = revision/.test(source)) throw new Error('disk I/O error');
  };
  await typeStop('Hut');
  expect(screen.getByText('The stop was not added')).toBeVisible();
  phone.onSql = undefined;
  await tap('OK');
  await tap('Use this address');
  expect(rowsOf('07')).toEqual(['HutSleeping here']);
});

test('a stop is made a bed, reordered, reworded, moved and removed from its sheet', async () => {
  const stops = ['Lake', 'Cave'].map((label) => ({ place: aPlace(label), overnight: false }));
  await open(week({ days: [{ date: '2027-01-07', stops }] }));
  const openStop = (date, index) => press(card(date).getAllByTestId('stop-row')[index]);
  await openStop('07', 1);
  await tap('Sleeping here', 'switch');
  await tap('Move up');
  await tap('Edit address');
  await fill({ 'Place or address': 'Cave camp' });
  await tap('Use this address');
  expect(rowsOf('07')).toEqual(['Cave campSleeping here', 'Lake']);
  await openStop('07', 1);
  await tap('Move to another day');
  await tap(/^Day 3/);
  await openStop('07', 0);
  await tap('Remove stop');
  expect([rowsOf('07'), rowsOf('09')]).toEqual([[], ['Lake']]);
});

test("Today shows tonight's bed, one tap from Maps, and the plan of the span that it lies in", async () => {
  await open(aRoadTrip(), 'Overview');
  const today = screen.getByTestId('today-card');
  expect(today).toHaveTextContent(/Bled, SloveniaTonightPlan · from Mon, Jan 4Days 3-5: Around the lake/);
  await press(within(today).getByTestId('bed-row'));
  expect(Linking.openURL.mock.calls).toEqual([[expect.stringContaining('46.37,14.11')]]);
  expect(screen.getAllByTestId('route-stay').map(textOf)).toEqual([
    'Salzburg · 2 nightsFrom Sat, Jan 2 · Stops: Hallstatt',
    'Bled · 5 nightsFrom Mon, Jan 4',
    'Rovinj · 4 nightsFrom Sat, Jan 9',
  ]);
});

test("a hotel whose pin is only its town's is looked up by its words, near that pin", async () => {
  const pin = { lat: 36.175, lon: -115.137 };
  const stops = ['Bellagio, Las Vegas', 'Las Vegas, USA'].map((label) => ({
    place: aPlace(label, pin),
    overnight: false,
  }));
  await open(week({ days: [{ date: '2027-01-07', stops }] }));
  Linking.openURL.mockClear();
  for (const { place } of stops) await tap(`Open in Maps: ${place.label}`);
  expect(Linking.openURL.mock.calls.flat()).toEqual(
    onIPhone
      ? ['maps://?q=Bellagio%2C%20Las%20Vegas&sll=36.175,-115.137', 'maps://?ll=36.175,-115.137&q=Las%20Vegas%2C%20USA']
      : [
          'geo:36.175,-115.137?q=Bellagio%2C%20Las%20Vegas',
          'geo:36.175,-115.137?q=36.175,-115.137(Las%20Vegas%2C%20USA)',
        ],
  );
});

test('removing a day says so when its bed gives way', async () => {
  const days = ['Inn', 'Cabin'].map((label, index) => ({
    date: `2027-01-0${7 + index}`,
    stops: [{ place: aPlace(label), overnight: true }],
  }));
  await open(week({ days }));
  await choose('08', 'Remove this day');
  expect(screen.getByText(/^Cabin is no longer a bed/)).toBeVisible();
});

test('Countries says how many nights were spent at a bed with no country', async () => {
  await launch({
    trips: [aRoadTrip({ days: [{ date: '2027-01-04', stops: [{ place: aPlace('Cabin'), overnight: true }] }] })],
  });
  await tap('Countries');
  expect(screen.getByText('The rows leave out 2 nights in no known country.')).toBeVisible();
});

test('a trip without stops shows no route and no bed', async () => {
  await open(aRoadTrip({ days: [], place: SALZBURG }), 'Overview');
  expect(screen.queryAllByTestId(/route-stay|bed-row|stop-row/)).toEqual([]);
  expect(button('Open in Maps')).toBeVisible();
});

test('a day is inserted and removed from its menu, which offers neither before a diary', async () => {
  const days = [
    { date: '2027-01-08', diary: 'Early' },
    { date: '2027-01-09', plan: 'Walk' },
  ];
  await open(week({ days }));
  await choose('08', 'Insert a day');
  expect(card('10').getByText('Walk')).toBeVisible();
  await choose('10', 'Remove this day');
  expect(card('09').getByText('Walk')).toBeVisible();
  await tap('Undo');
  expect((await allTrips())[0].endDate).toBe('2027-01-11');
  await press(card('07').getByRole('button', { name: 'Day actions' }));
  expect(screen.getAllByRole('menuitem').map(textOf)).toEqual(['Add stop', 'Add a bed']);
});
