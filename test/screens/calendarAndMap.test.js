import { fireEvent, screen, within } from '@testing-library/react-native';
import { PALETTES } from '@/constants/palettes';
import { color } from '@/constants/theme';
import {
  button,
  deleteOpenTrip,
  fill,
  launch,
  openTab,
  openTrip,
  press,
  sizeMap,
  tap,
  textOf,
  touch,
  valueOf,
  wait,
} from '@/test/app';
import { phone } from '@/test/phone';
import { aPlace, aTrip } from '@/test/trips';

const OSLO = aPlace('Oslo', { lat: 59.9, lon: 10.7 });
const trips = [
  aTrip({ title: 'Past', startDate: '2027-01-04', place: OSLO }),
  aTrip({ title: 'Now', startDate: '2027-01-06', place: aPlace('Rome', { lat: 41.9, lon: 12.5 }) }),
  aTrip({ title: 'Next', startDate: '2027-01-08', place: OSLO }),
];

const onCard = () => screen.queryAllByTestId('map-card').map((row) => textOf(within(row).getByTestId('row-title')));

afterEach(() => delete process.env.EXPO_PUBLIC_MAPBOX_TOKEN);

test("the calendar colours bars by status, stacks three, lists a day, and starts on the region's first day", async () => {
  phone.firstWeekday = 2;
  await launch({ trips: [...trips, ...[1, 2, 3, 4, 5].map(() => aTrip({ startDate: '2027-01-20' }))] });
  await openTab('Calendar');
  expect(screen.getAllByTestId('weekday', { hidden: true }).map(textOf).join('')).toBe('MTWTFSS');
  const bars = screen.getAllByTestId('trip-bar', { hidden: true });
  expect(bars).toHaveLength(6);
  [color.memory, PALETTES.blue.strong, PALETTES.blue.accent].forEach((backgroundColor, index) =>
    expect(bars[index]).toHaveStyle({ backgroundColor }),
  );
  expect(screen.getByTestId('day-2027-01-20')).toHaveTextContent('20+2');
  await press(screen.getByTestId('day-2027-01-20'));
  expect(screen.getAllByTestId('calendar-trip')).toHaveLength(5);
  for (const [name, month] of [
    ['Previous month', 'December 2026'],
    ['Today', 'January 2027'],
    ['Next month', 'February 2027'],
  ]) {
    await tap(name);
    expect(button(month, 'heading')).toBeVisible();
  }
});

test("the month's title jumps to any month, a second tap closes a day's list, and a day with trips starts another", async () => {
  await launch({ trips: [aTrip({ startDate: '2014-08-05' })] });
  await openTab('Calendar');
  await tap('January 2027');
  await fill({ Year: '2014' });
  await tap('August');
  for (const listedTrips of [1, 0, 1]) {
    await press(screen.getByTestId('day-2014-08-05'));
    expect(screen.queryAllByTestId('calendar-trip')).toHaveLength(listedTrips);
  }
  await tap('Plan a trip from this day');
  expect(valueOf('Start date')).toBe('2014-08-05');
});

test.each([60, 440])(
  'a second tap on a day after %i ms leaves its list open, wherever the page has moved',
  async (gap) => {
    await launch({ trips });
    await openTab('Calendar');
    await touch(screen.getByTestId('day-2027-01-04'), 80, 300);
    await wait(gap - 40);
    for (const day of ['04', '11']) {
      await touch(screen.getByTestId(`day-2027-01-${day}`), 80, 300);
      expect(screen.getAllByTestId('calendar-trip')).toHaveLength(1);
    }
    await wait(500);
  },
);

describe("a pin's card lists the trips that are there now", () => {
  const LIMA = aPlace('Lima', { lat: -12, lon: -77 });
  const move = async (title, place) => {
    await tap('Edit');
    await tap('Address');
    await fill({ 'Search address': place });
    await press(screen.getAllByTestId('own-place')[0]);
    await tap('Save');
    expect(button(title, 'heading')).toBeVisible();
    await tap('Back');
  };
  const openCard = async () => {
    await launch({ trips: [...trips, aTrip({ title: 'Far', startDate: '2026-05-01', place: LIMA })] });
    await openTab('Map');
    sizeMap();
    await tap(/trips near Oslo/);
    if (screen.queryByText('Zoom out')) await tap(/trips near Oslo/);
  };
  const openRow = (index) => press(screen.getAllByTestId('map-card')[index]);

  test('after one moves away', async () => {
    await openCard();
    await openRow(0);
    await move('Next', 'Lima');
    expect(onCard()).toEqual(['Past']);
  });

  test('after one moves there', async () => {
    await openCard();
    await openTab('Trips');
    await openTrip('Far');
    await move('Far', 'Oslo');
    await openTab('Map');
    expect(onCard()).toEqual(['Next', 'Past', 'Far']);
  });

  test('after the map widens, and joins pins that were apart', async () => {
    const near = aTrip({ title: 'Near', startDate: '2026-06-01', place: aPlace('Bergen', { lat: 60.4, lon: 5.3 }) });
    await launch({ trips: [...trips, near, aTrip({ title: 'Far', startDate: '2026-05-01', place: LIMA })] });
    await openTrip('Far');
    await deleteOpenTrip();
    await openTab('Map');
    sizeMap();
    await tap('2 trips near Oslo');
    expect(onCard()).toEqual(['Next', 'Past']);
    await tap('Undo');
    expect(onCard()).toEqual(['Next', 'Past', 'Near']);
  });

  test('and closes for good with the last of them', async () => {
    await openCard();
    for (const left of [['Past'], []]) {
      await openRow(0);
      await deleteOpenTrip();
      expect(onCard()).toEqual(left);
    }
    await press(screen.getAllByRole('button', { name: 'Undo' }).at(-1));
    expect(screen.queryByLabelText('Close card')).toBeNull();
  });
});

test('the map reaches every trip at one spot, and filters by status', async () => {
  await launch({ trips });
  await openTab('Map');
  sizeMap();
  expect(screen.queryByText('Show map tiles')).toBeNull();
  await tap('2 trips near Oslo');
  expect(screen.getAllByTestId('map-card')).toHaveLength(2);
  expect(button('2 trips near Oslo')).toBeExpanded();
  await tap('Memories', 'radio');
  expect(screen.getByTestId('map-pin')).toHaveAccessibleName('Past, memory');
  expect(screen.queryByTestId('map-card')).toBeNull();
});

test('Mapbox is untouched until the user agrees, then gets its token and loses telemetry before any view', async () => {
  process.env.EXPO_PUBLIC_MAPBOX_TOKEN = 'pk.test';
  await launch({ trips });
  await openTrip('Now');
  await tap('Back');
  await openTab('Settings');
  await openTab('Map');
  expect(screen.getByText(/Mapbox then receives/)).toBeVisible();
  expect(phone.mapbox).toEqual([]);

  await tap('Show map tiles');
  expect(phone.mapbox).toEqual(['loaded', 'token pk.test', 'telemetry false', 'view']);
  expect(screen.getByTestId('mapbox').props).not.toMatchObject({ attributionEnabled: false });
  const { shape } = screen.getByTestId('mapbox-source').props;
  expect(JSON.stringify(shape)).not.toMatch(/Oslo|Past/);
  fireEvent(screen.getByTestId('mapbox-source'), 'press', { features: shape.features.slice(0, 1) });
  expect(onCard()).toEqual(['Next', 'Past']);
  expect(screen.getByTestId('mapbox-camera').props.center).toEqual(shape.features[0].geometry.coordinates);

  await launch();
  expect(phone.mapbox).toHaveLength(4);
  await openTab('Settings');
  await tap('Map tiles', 'switch');
  await openTab('Map');
  expect([screen.queryByTestId('mapbox'), phone.mapbox.length]).toEqual([null, 4]);
});

test.each([
  ['cached tiles stay', true, 'mapbox'],
  ['without cached tiles the pins go on a plain background', false, 'plain-map'],
])('offline, %s', async (_, cached, shown) => {
  process.env.EXPO_PUBLIC_MAPBOX_TOKEN = 'pk.test';
  phone.online = false;
  await launch({ trips });
  await openTab('Map');
  await tap('Show map tiles');
  if (cached) fireEvent(screen.getByTestId('mapbox'), 'didFinishLoadingStyle');
  await wait(6000);
  expect(screen.getByTestId(shown)).toBeVisible();
  expect(screen.getByText('Map tiles unavailable offline')).toBeVisible();
});

test('Settings shows the version', async () => {
  await launch();
  await openTab('Settings');
  expect(screen.getByText(/^Version \d+\.\d+\.\d+$/)).toBeVisible();
});
