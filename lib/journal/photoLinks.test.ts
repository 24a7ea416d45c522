import { useFailure } from '@/lib/device/failures';
import { findPhotos, firstShownPhoto, recordPhotoCheck } from '@/lib/journal/photoLinks';
import { useJournal } from '@/lib/journal/store';
import { day, edit, openTrip, revision, stored, theTrip, tripId } from '@/test/journal';
import { phone } from '@/test/phone';
import { removePhoto, takePhoto, uriOf } from '@/test/platform';
import { linksTo } from '@/test/trips';

const SIZE = { width: 4000, height: 3000 };
const shot = (name, createdAt) => takePhoto(name, { createdAt, ...SIZE });
const linkTo = (assetId, takenAt, sortIndex = 0) => ({ assetId, sortIndex, takenAt, ...SIZE });

async function look() {
  findPhotos(tripId);
  await jest.advanceTimersByTimeAsync(10);
  return (await theTrip()).photos;
}

beforeEach(() => {
  jest.useFakeTimers();
  phone.photoAccess = 'all';
  useFailure.setState({ failure: null });
});
afterEach(() => jest.useRealTimers());

test('looking at photos stores their details and relinks them, with no new revision and so no backup', async () => {
  const given = { date: day(2), name: 'Mine.jpg' };
  shot('moved', 5999);
  await openTrip({
    photos: [
      { ...linkTo('old', 5000), ...given },
      { assetId: shot('here', 9000), sortIndex: 1 },
      linkTo('gone', 20_000, 2),
    ],
  });
  const before = [revision(), useJournal.getState().lastChange, (await theTrip()).updatedAt];
  expect(await look()).toEqual([
    { ...linkTo('moved', 5000), takenAt: 5999, ...given },
    linkTo('here', 9000, 1),
    linkTo('gone', 20_000, 2),
  ]);
  await recordPhotoCheck(tripId, 'gone', true);
  expect([revision(), useJournal.getState().lastChange, (await theTrip()).updatedAt]).toEqual(before);
  expect([useJournal.getState().trips[0].cover, stored('SELECT asset_id FROM photo_links WHERE missing')]).toEqual([
    'moved',
    [{ asset_id: 'gone' }],
  ]);
});

test('a photo that was seen here and then deleted is not taken for its twin', async () => {
  await openTrip({ photos: linksTo([shot('first', 5000)]) });
  await look();
  phone.photoLookUps.length = 0;
  removePhoto('first');
  shot('twin', 5000);
  expect([await look(), phone.photoLookUps]).toEqual([[linkTo('first', 5000)], []]);
});

test('a photo that is linked a second time gets its details again', async () => {
  const photos = linksTo([shot('first', 5000)]);
  await openTrip({ photos });
  await look();
  await edit({ photos: [] });
  await edit({ photos });
  expect(await look()).toEqual([linkTo('first', 5000)]);
});

test.each([
  ['under limited access', 'limited', 1],
  ['without access', 'denied', 1],
  ['among a thousand of the same second', 'all', 1000],
])('no photo is relinked %s', async (_, access, count) => {
  phone.photoAccess = access;
  for (let index = 0; index < count; index++)
    takePhoto(`shot ${index}`, { createdAt: 5000, shared: true, ...SIZE, width: 4000 + index });
  await openTrip({ photos: [linkTo('old', 5000)] });
  expect([await look(), useFailure.getState().failure]).toEqual([[linkTo('old', 5000)], null]);
});

test('a trip is looked through once at a time, and a failure is reported', async () => {
  await openTrip({ photos: linksTo([shot('first', 5000)]) });
  phone.onSql = jest.fn((source) => /seen_photos/.test(source) && Promise.reject(new Error('locked')));
  findPhotos(tripId);
  await look();
  expect([
    phone.onSql.mock.calls.filter(([source]) => /seen_photos/.test(source)).length,
    useFailure.getState().failure.what,
  ]).toEqual([1, 'Photos could not be looked for']);
});

test('the cover is the first photo that resolves, and a row that has gone looks for none', async () => {
  await openTrip({ photos: linksTo(['gone', shot('second', 1000), shot('third', 2000)]) });
  const [staying, leaving] = [new AbortController(), new AbortController()];
  const covers = Promise.all([
    firstShownPhoto(tripId, staying.signal),
    firstShownPhoto(tripId, leaving.signal),
    firstShownPhoto('none', staying.signal),
  ]);
  await jest.advanceTimersByTimeAsync(100);
  leaving.abort();
  await jest.advanceTimersByTimeAsync(100);
  expect(await covers).toEqual([uriOf('second'), null, null]);
});
