import { screen } from '@testing-library/react-native';
import { endApp, launch, openTab, openTrip, restoreFile, stored, tap } from '@/test/app';
import { phone, uninstall } from '@/test/phone';
import { removePhoto, takePhoto } from '@/test/platform';
import { aTrip, linksTo } from '@/test/trips';

const links = () => stored('SELECT asset_id FROM photo_links ORDER BY sort_index').map((row) => row.asset_id);

/** Links that have no details yet are shown once, and the journal is exported. */
async function exportAfterShowing(assetIds) {
  phone.photoAccess = 'all';
  await launch({ trips: [aTrip({ title: 'Rome', photos: linksTo(assetIds) })] });
  await openTrip('Rome');
  await tap('Back');
  await openTab('Settings');
  await tap('Export journal');
  return JSON.parse(phone.shared[0].text).trips;
}

test.each([
  ['each photo that is there once', 'all', [5000, 9000], [9000, 5000], [1, 0]],
  ['a burst that kept its milliseconds', 'all', [5100, 5200], [5100, 5200], [0, 1]],
  ['a photo that lost its milliseconds', 'all', [5100], [5000], [0]],
  ['no burst within one second', 'all', [5000], [5000, 5000], [null]],
  ['no lone photo that fits two links', 'all', [5100, 5200], [5000], [null, null]],
  ['no neighbour in a burst', 'all', [5100], [5200], [null]],
  ['no photo without a time', 'all', [null], [null], [null]],
  ['nothing under limited access', 'limited', [5000], [5000], [null]],
  ['nothing before access is given', 'undetermined', [5000], [5000], [null]],
])('a new phone relinks %s', async (_, photoAccess, oldTimes, newTimes, found) => {
  const take = (prefix) => (createdAt, index) => takePhoto(`${prefix}${index}`, { createdAt, shared: true });
  const before = oldTimes.map(take('old'));
  const trips = await exportAfterShowing(before);
  endApp();
  uninstall();
  Object.assign(phone, { photoAccess, photos: new Map() });
  const after = newTimes.map(take('new'));
  takePhoto('smaller', { createdAt: 5000, width: 640 });
  await launch();
  await restoreFile(trips);
  expect(screen.queryAllByTestId('trip-thumbnail', { hidden: true })).toHaveLength(found[0] === null ? 0 : 1);
  await openTrip('Rome');
  expect(links()).toEqual(found.map((position, index) => after[position] ?? before[index]));
  expect(screen.queryAllByText('Photo unavailable')).toHaveLength(found.filter((position) => position === null).length);
  expect([phone.photoAccess, phone.files.size]).toEqual([photoAccess, 0]);
});

test('a photo that was deleted here is not replaced by its twin, also after a restore', async () => {
  const original = takePhoto('original', { createdAt: 5000 });
  const trips = await exportAfterShowing([original]);
  removePhoto('original');
  takePhoto('twin', { createdAt: 5000 });
  await restoreFile(trips);
  await openTrip('Rome');
  expect([links(), screen.getByText('Photo unavailable')]).toEqual([[original], expect.anything()]);
});
