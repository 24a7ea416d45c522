import { photoLibrary as android } from '@/lib/device/photos/library.android';
import { photoLibrary as iPhone } from '@/lib/device/photos/library.ios';
import { linkPhotos } from '@/lib/rules/trips/photos';
import { phone } from '@/test/phone';

const ROW = 'content://media/external/images/media/12';

test('on iPhone a bare identifier is stored and resolves, a null one is counted, and no copy remains', async () => {
  Object.assign(phone, { photoAccess: 'all', photos: new Map([['AB/L0/001', {}]]), photoPicks: ['AB/L0/001', null] });
  expect(await iPhone.pick(10)).toEqual({ assetIds: ['AB/L0/001'], skipped: 1 });
  expect(await iPhone.resolve('AB/L0/001')).toBe('ph://AB/L0/001');
  expect(phone.files.size).toBe(0);
});

test('a pick that fails halfway leaves no copy either', async () => {
  phone.photoPicks = ['A', new Error('Cannot load an offloaded photo')];
  await expect(iPhone.pick(10)).rejects.toThrow('offloaded');
  expect(phone.files.size).toBe(0);
});

test('with limited access only shared photos resolve', async () => {
  Object.assign(phone, {
    photoAccess: 'limited',
    photos: new Map([
      ['A', { shared: true }],
      ['B', {}],
    ]),
  });
  expect(await Promise.all(['A', 'B', 'gone'].map(iPhone.resolve))).toEqual(['ph://A', null, null]);
});

test.each(['undetermined', 'denied'])(
  'with access %s the library is not touched, so it cannot prompt',
  async (photoAccess) => {
    Object.assign(phone, { photoAccess, photos: new Map([['A', {}]]) });
    expect([await iPhone.resolve('A'), phone.photoLookUps, phone.photoAccess]).toEqual([null, [], photoAccess]);
  },
);

test.each([
  [{ createdAt: 1700000000000 }, { createdAt: 1800000000000 }],
  [{ name: 'Screenshot #1.png' }, { name: 'Receipt.png' }],
])("on Android a link to %j never shows another phone's photo in the same row", async (mine, other) => {
  Object.assign(phone, { photoAccess: 'all', photos: new Map([[ROW, mine]]) });
  const assetId = (await android.list(0, 10))[0].assetId;
  expect(await android.resolve(assetId)).toBe(ROW);
  phone.photos.set(ROW, other);
  expect(await Promise.all([assetId, ROW, 'AB/L0/001'].map(android.resolve))).toEqual([null, null, null]);
});

test('a photo is linked once, and the 201st is left out', () => {
  const linked = [...Array(198).keys()].map(String);
  expect(linkPhotos(linked, ['5', 'a', 'a', 'b', 'c'])).toEqual({ photos: [...linked, 'a', 'b'], leftOut: 1 });
});
