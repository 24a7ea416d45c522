import { fireEvent, screen } from '@testing-library/react-native';
import {
  button,
  deleteOpenTrip,
  launch,
  openTab,
  openTrip,
  press,
  sizeMap,
  tap,
  textOf,
  touch,
  wait,
} from '@/test/app';
import { phone } from '@/test/phone';
import { aTown, BLED, daysAt, ROAD_TRIP, ROVINJ, SALZBURG, TRIESTE } from '@/test/roadTrip';
import { aTrip } from '@/test/trips';

const trips = [
  aTrip(ROAD_TRIP),
  aTrip({ title: 'Lake', startDate: '2025-05-01', place: BLED }),
  aTrip({ title: 'Andes', startDate: '2027-05-01', place: aTown('Lima', 'Peru', -12, -77) }),
];

const pinNames = () => screen.getAllByTestId('map-pin').map((pin) => pin.props.accessibilityLabel);
const cards = () => screen.queryAllByTestId('map-card');
const EUROPE = '2 trips near Salzburg, Austria';
const AT_BLED = '2 trips near Bled, Slovenia';
const WORLD = ['Andes, upcoming', EUROPE];
const ALPS = ['To the sea, Salzburg, memory', AT_BLED, 'To the sea, Trieste, memory', 'To the sea, Rovinj, memory'];

async function openMap() {
  await launch({ trips });
  await openTab('Map');
  sizeMap();
}

function allowTiles() {
  process.env.EXPO_PUBLIC_MAPBOX_TOKEN = 'pk.test';
  phone.preferences.set('mapTiles', 'true');
}

afterEach(() => delete process.env.EXPO_PUBLIC_MAPBOX_TOKEN);

test("a group counts each trip once and zooms, and a stop's card opens its day", async () => {
  await openMap();
  expect(pinNames()).toEqual(WORLD);
  await tap(EUROPE);
  expect([pinNames(), cards()]).toEqual([ALPS, []]);
  await tap(AT_BLED);
  expect(screen.getByText('2 trips here')).toBeVisible();
  expect(textOf(cards()[0])).toMatch(/Bled · Day 2 · Thu, Jul 2 · 2 more stops here$/);
  expect(textOf(cards()[1])).toMatch(/Bled, Slovenia$/);
  await press(cards()[0]);
  expect(button('Days', 'tab')).toBeSelected();
  await tap('Back');
  await tap('Zoom out');
  expect([pinNames(), cards()]).toEqual([WORLD, []]);
});

test('the second tap of a double tap does not act on the pin that the zoom brings under the finger', async () => {
  await openMap();
  await touch(button(EUROPE), 200, 300);
  await touch(button(AT_BLED), 200, 300);
  expect([pinNames(), cards()]).toEqual([ALPS, []]);
  await wait(500);
});

test('a filter keeps the closer view, unless it leaves nothing there', async () => {
  await openMap();
  await tap(EUROPE);
  await tap('Memories', 'radio');
  expect(button('Zoom out')).toBeVisible();
  await tap('Upcoming', 'radio');
  expect([pinNames(), screen.queryByText('Zoom out')]).toEqual([['Andes, upcoming'], null]);
});

test("a stop's card stays with its place when its trip is deleted", async () => {
  await openMap();
  await tap(EUROPE);
  await tap(AT_BLED);
  await press(cards()[0]);
  await deleteOpenTrip();
  expect(cards().map(textOf)).toEqual([expect.stringContaining('Lake')]);
  expect(pinNames()).toEqual(['Lake, memory']);
});

test("on tiles a stop's pin opens its own card, and not that of the trip's other places", async () => {
  allowTiles();
  await launch({ trips });
  await openTab('Map');
  const source = screen.getByTestId('mapbox-source');
  const features = source.props.shape.features.filter(({ geometry }) => geometry.coordinates[1] === TRIESTE.lat);
  fireEvent(source, 'press', { features });
  expect(cards().map(textOf)).toEqual([expect.stringMatching(/Trieste · Day 4 · Sat, Jul 4$/)]);
});

describe("Overview's small map", () => {
  const line = () => screen.queryByTestId('route-line', { hidden: true });

  test('joins every pin in order, returns included', async () => {
    await launch({ trips });
    await openTrip('To the sea');
    fireEvent(screen.getByTestId('plain-map'), 'layout', { nativeEvent: { layout: { width: 254, height: 264 } } });
    expect(screen.getAllByTestId('detail-pin').map(textOf)).toEqual(['●Salzburg', '●Bled', '●Trieste', '●Rovinj']);
    const heights = line()
      .props.d.match(/[\d.]+/g)
      .filter((_, index) => index % 2)
      .map(Number);
    const [salzburg, bled, trieste, rovinj] = heights
      .toSorted((a, b) => a - b)
      .filter((y, index, all) => y !== all[index - 1]);
    expect(heights).toEqual([salzburg, bled, trieste, rovinj, bled]);
  });

  test('has no line for one pin', async () => {
    await launch({ trips });
    await openTrip('Lake');
    sizeMap();
    expect([screen.getAllByTestId('detail-pin').length, line()]).toEqual([1, null]);
  });

  test.each([
    ['in order', {}, [SALZBURG, BLED, TRIESTE, ROVINJ, BLED].map(({ lon, lat }) => [lon, lat])],
    [
      'across the date line',
      { place: aTown('Suva', 'Fiji', -18, 178), days: daysAt([aTown('Apia', 'Samoa', -14, -172)]) },
      [
        [178, -18],
        [188, -14],
      ],
    ],
  ])('on tiles has its line under the pins, %s', async (_, fields, coordinates) => {
    allowTiles();
    await launch({ trips: [aTrip({ ...ROAD_TRIP, ...fields })] });
    await openTrip('To the sea');
    const { sourceID, belowLayerID } = screen.getByTestId('mapbox-line').props;
    const source = screen.getAllByTestId('mapbox-source').find(({ props }) => props.id === sourceID);
    expect(source.props.shape).toEqual({ type: 'LineString', coordinates });
    expect(belowLayerID).toBe(screen.getByTestId('mapbox-circles').props.id);
  });
});
