import { screen } from '@testing-library/react-native';
import { addTrip, fill, launch, listed, openTrip, tap, valueOf, wait } from '@/test/app';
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
  [['United Kingdom', '4 stars or more'], '1 trip · 0 nights · 1 country · 0.20 EUR'],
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
