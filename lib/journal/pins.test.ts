import { addPins } from '@/lib/journal/addPins';
import { findPins } from '@/lib/journal/findPins';
import { deleteTrip } from '@/lib/journal/recentlyDeleted';
import { day, edit, openTrip, theTrip, tripId } from '@/test/journal';
import { allTrips, aPlace, aTrip } from '@/test/trips';

const GRAZ = aPlace('Graz, Austria');
const stopsAt = (...places) => ({ stops: places.map((place) => ({ place, overnight: false })) });
const find = () => findPins(() => {});

test('each address without a pin is offered once, with the trips that have it', async () => {
  const other = aTrip({ title: 'Other', place: GRAZ });
  await openTrip({ place: GRAZ, days: { 2: stopsAt(GRAZ, aPlace('Our cabin'), aPlace('Linz', { lat: 1, lon: 2 })) } }, [
    other,
  ]);
  const progress = [];
  const { offers, missed } = await findPins((part) => progress.push(part));
  expect([offers, missed]).toMatchObject([
    [{ place: GRAZ, sure: true, trips: [{ id: tripId, title: 'Rome' }, { id: other.id }] }],
    [{ label: 'Our cabin' }],
  ]);
  expect(progress).toEqual(progress.filter((part) => part >= 0 && part <= 1).sort());
});

test.each([
  [null, [{ found: { lat: 45.5283, countryCode: 'SI' }, sure: true }]],
  ['Slovenia', [{ found: { lat: 45.5283 } }]],
  ['Peru', []],
])('coordinates are their own pin, unless they lie outside the country: %s', async (country, offers) => {
  await openTrip({ place: aPlace('45.5283, 13.5683', { country }) });
  expect((await find()).offers).toMatchObject(offers);
});

test('stops get their pins and keep their words, and the rest of the trip stays as it is', async () => {
  await openTrip({ days: { 1: { plan: 'Land' }, 2: stopsAt(aPlace('Our cabin'), GRAZ, aPlace('Linz, Austria')) } });
  const before = await theTrip();
  const { added, undo } = await addPins((await find()).offers.slice(0, 1));
  const { place, days } = await theTrip();
  expect([added, place, days[0], days[1].stops.map((stop) => stop.place)]).toEqual([
    1,
    null,
    before.days[0],
    [
      aPlace('Our cabin'),
      aPlace(GRAZ.label, { countryCode: 'AT', lat: expect.closeTo(47.07, 1), lon: expect.closeTo(15.45, 1) }),
      aPlace('Linz, Austria'),
    ],
  ]);
  expect([await undo(), await theTrip()]).toEqual([[], before]);
});

test('a trip that was changed or deleted since the match is left alone', async () => {
  const other = aTrip({ place: GRAZ });
  await openTrip({ place: GRAZ, days: { 1: { plan: 'Land' } } }, [other]);
  const { offers } = await find();
  await edit({ place: aPlace('Oslo') });
  await deleteTrip(other.id);
  const before = await allTrips();
  expect([(await addPins(offers)).added, await allTrips()]).toEqual([0, before]);
});

test('Undo takes back the pins of the trips that are still as it left them, and names one that is not', async () => {
  const [deleted, untouched] = [aTrip({ place: GRAZ, startDate: day(9) }), aTrip({ place: GRAZ })];
  await openTrip({ place: GRAZ }, [deleted, untouched]);
  const { undo } = await addPins((await find()).offers);
  expect((await allTrips()).map(({ place }) => place.countryCode)).toEqual(['AT', 'AT', 'AT']);
  await edit({ place: aPlace('Oslo') });
  await deleteTrip(deleted.id);
  expect([await undo(), (await allTrips()).map(({ place }) => place)]).toEqual([['Rome'], [aPlace('Oslo'), GRAZ]]);
});
