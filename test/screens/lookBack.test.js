import { screen } from '@testing-library/react-native';
import { addTrip, fill, launch, listed, openTrip, press, tap, textOf, valueOf, wait } from '@/test/app';
import { phone } from '@/test/phone';
import { takePhoto, uriOf } from '@/test/platform';
import { aPlace, aTrip, linksTo } from '@/test/trips';

const trips = [
  aTrip({
    title: 'Eve',
    startDate: '2025-12-30',
    endDate: '2026-01-02',
    budget: 100.1,
    currency: 'EUR',
    rating: 3,
    companions: ['Zoë'],
    place: aPlace('York, UK'),
  }),
  aTrip({
    title: 'Fair',
    startDate: '2025-05-01',
    budget: 0.2,
    currency: 'EUR',
    rating: 5,
    place: aPlace('Hay', { countryCode: 'GB' }),
  }),
  aTrip({
    title: 'Hike',
    startDate: '2024-05-01',
    endDate: '2024-05-11',
    budget: 9,
    currency: 'USD',
    companions: ['zoe'],
  }),
];

test.each([
  [['2025'], '2 trips · 2 nights · 1 country · 100.30 EUR'],
  [['2026'], '1 trip · 1 night · 1 country'],
  [['zoe'], '2 trips · 13 nights · 1 country · 100.10 EUR · 9 USD'],
  [['United Kingdom', '4 stars or more'], '1 trip · 0 nights in United Kingdom · 0.20 EUR'],
])('the filter %j totals %s', async (choices, totals) => {
  await launch({ trips });
  await tap('Filter');
  for (const choice of choices) await tap(choice, 'radio');
  await tap('Show trips');
  expect(screen.getByTestId('totals')).toHaveTextContent(totals);
  await tap('Clear filters');
  expect([screen.queryByTestId('totals'), listed().filter((line) => line.includes('·'))]).toEqual([
    null,
    ['2026 · 1 trip · 1 night in 2026', '2025 · 1 trip · 2 nights in 2025', '2024 · 1 trip · 10 nights'],
  ]);
});

const stop = (date, label, overnight = true) => ({ date, stops: [{ place: aPlace(label), overnight }] });
const roadTrip = aTrip({
  title: 'Alps to the sea',
  startDate: '2026-06-05',
  endDate: '2026-06-16',
  place: aPlace('Salzburg, Austria'),
  days: [
    stop('2026-06-07', 'Bled, Slovenia'),
    stop('2026-06-10', 'Trieste, Italy', false),
    stop('2026-06-12', 'Rovinj, Croatia'),
  ],
});
const ahead = aTrip({ title: 'Ahead', startDate: '2027-03-01', endDate: '2027-03-06', place: aPlace('Lima, Peru') });
const countryRows = () => screen.queryAllByTestId('country-row').map(textOf);

test('Countries is not offered until a trip with a place has begun', async () => {
  await launch({ trips: [trips[2], ahead, aTrip({ idea: true, place: aPlace('Oslo, Norway') })] });
  expect(screen.queryByRole('button', { name: 'Countries' })).toBeNull();
});

test('Countries counts a period, and leads to the trips of a country', async () => {
  await launch({ trips: [...trips, roadTrip, ahead] });
  await tap('Countries');
  expect(countryRows()).toEqual([
    'Slovenia6 days · 5 nights1 trip · Last visit June 2026',
    'United Kingdom5 days · 3 nights2 trips · Last visit January 2026',
    'Croatia5 days · 4 nights1 trip · Last visit June 2026',
    'Austria3 days · 2 nights1 trip · Last visit June 2026',
    'Italy1 day · 0 nights1 trip · Last visit June 2026',
  ]);
  expect(screen.getByTestId('countries-summary')).toHaveTextContent('Countries visited5Trips4Nights away24');
  expect(screen.getByText('1 trip has no country.')).toBeOnTheScreen();
  await tap('Last 12 months', 'radio');
  expect([countryRows().length, screen.queryByText(/no country/)]).toEqual([4, null]);
  await tap('2025', 'radio');
  expect(countryRows()).toEqual(['United Kingdom3 days · 2 nights2 trips · Last visit December 2025']);
  await press(screen.getByTestId('country-row'));
  expect(screen.getAllByTestId('row-title').map(textOf)).toEqual(['Eve', 'Fair']);
  await tap('Back');
  expect(countryRows()).toHaveLength(1);
});

test("a filter finds a trip by a stop, and counts that country's nights", async () => {
  await launch({ trips: [...trips, roadTrip] });
  await tap('Filter');
  await tap('Croatia', 'radio');
  await tap('Show trips');
  expect(screen.getByTestId('totals')).toHaveTextContent('1 trip · 4 nights in Croatia');
  expect(listed()).toEqual(['Memories', '2026 · 1 trip · 4 nights in Croatia', 'Alps to the sea']);
  expect(screen.getByTestId('trip-row')).toHaveTextContent(/Austria, Slovenia, Italy, Croatia$/);
});

test('planned nights are a figure of their own', async () => {
  await launch({ trips: [roadTrip, ahead] });
  await fill({ 'Search trips': 'a' });
  expect(screen.getByTestId('totals')).toHaveTextContent('2 trips · 11 nights · 5 planned nights · 4 countries');
});

test('adding a trip clears the search', async () => {
  await launch({ trips });
  await fill({ 'Search trips': 'fair' });
  expect(screen.getByTestId('trip-row')).toHaveTextContent(/Fair★{5}May 1, 2025 · Day tripHay$/);
  await addTrip({ Title: 'New' });
  await tap('Back');
  expect([valueOf('Search trips'), listed()[1]]).toEqual(['', 'New']);
});

test('the first photo that resolves is the thumbnail, and heads Detail', async () => {
  phone.photoAccess = 'all';
  await launch({ trips: [aTrip({ title: 'Rome', photos: linksTo(['gone', takePhoto('B')]) })] });
  const shows = async (testID) => {
    await wait(200);
    expect(screen.getByTestId(testID, { hidden: true }).props.source).toEqual([{ uri: uriOf('B') }]);
  };
  await shows('trip-thumbnail');
  await openTrip('Rome');
  await shows('trip-cover');
});
