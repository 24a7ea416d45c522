import { act, screen } from '@testing-library/react-native';
import { commit } from '@/lib/journal/commit';
import { editTrip } from '@/lib/journal/editTrip';
import { requireTrip } from '@/lib/journal/requireTrip';
import { button, launch, openTab, stored, tap, wait } from '@/test/app';
import { phone } from '@/test/phone';
import { aPlace, aTrip } from '@/test/trips';

const places = () => stored('SELECT label, country_code, lat IS NOT NULL AS pinned FROM places ORDER BY label');
const stopsStored = () => JSON.parse(stored('SELECT stops FROM trip_days')[0].stops);

async function findPins(trips) {
  await launch({ trips });
  await openTab('Map');
  await tap('Find pins');
  await wait(100);
}

test('nothing is offered while every address has its pin', async () => {
  await launch({ trips: [aTrip(), aTrip({ place: aPlace('Hut', { lat: 1, lon: 2 }) })] });
  await openTab('Map');
  expect(screen.queryByText('Find pins')).toBeNull();
});

test('ticked addresses and stops get pins, keep their words, and Undo takes all of them back', async () => {
  const days = [{ date: '2020-05-02', stops: [{ place: aPlace('Vila Ana, Bled, Slovenia'), overnight: true }] }];
  await findPins([
    aTrip({ place: aPlace('Salzburg, Österreich'), days }),
    ...['Cambridge', 'Paris, Texas', 'Our cabin', '45.5283, 13.5683'].map((label) => aTrip({ place: aPlace(label) })),
  ]);
  const before = [places(), stopsStored()];
  expect(button(/^Cambridge, England/, 'checkbox')).not.toBeChecked();
  expect(screen.getByText(/Not in the list of towns: “Our cabin”/)).toBeVisible();
  await tap(/^Paris, Texas, United States/, 'checkbox');
  await tap('Add pins');

  expect(screen.getByText('Added 3 pins')).toBeVisible();
  expect(places().filter(({ pinned }) => pinned)).toMatchObject([
    { label: '45.5283, 13.5683', country_code: 'SI' },
    { label: 'Salzburg, Österreich', country_code: 'AT' },
  ]);
  expect(stopsStored()).toMatchObject([
    { place: { label: 'Vila Ana, Bled, Slovenia', countryCode: 'SI', lat: expect.closeTo(46.37, 1) }, overnight: true },
  ]);
  expect(phone.geocoder.sent).toEqual([]);
  await tap(/^Undo/);
  expect([places(), stopsStored()]).toEqual(before);
});

test('an address that changed meanwhile is left alone, and it says so', async () => {
  const trips = ['Graz, Austria', 'Linz, Austria'].map((label) => aTrip({ place: aPlace(label) }));
  await findPins(trips);
  const fields = { place: aPlace('Oslo') };
  await act(
    async () => void commit(async (change) => editTrip(change, await requireTrip(change.sql, trips[0].id), { fields })),
  );
  await wait();
  await tap('Add pins');
  expect(screen.getByText(/1 changed meanwhile/)).toBeVisible();
  expect(places()).toMatchObject([
    { label: 'Linz, Austria', pinned: 1 },
    { label: 'Oslo', pinned: 0 },
  ]);
});
