import { backups, copies } from '@/lib/backup/folders';
import { ICloudFolder } from '@/modules/icloud-folder';
import { onAFakeClock } from '@/test/backups';
import { phone } from '@/test/phone';

onAFakeClock();

const halfMegabyte = 'x'.repeat(500_000);

test('a backup reads back as it was written, until it is pruned', async () => {
  await backups.write('a.json', ['[1,', '2]']);
  expect([await backups.list(), await backups.read('a.json')]).toEqual([[{ name: 'a.json', upload: 'done' }], '[1,2]']);
  await backups.prune(['a.json']);
  expect(await backups.list()).toEqual([]);
});

test('copies from before a restore stay on the device, in the folder that earlier versions used', async () => {
  await copies.write('a.json', ['[]']);
  expect([...phone.files.keys(), ...phone.iCloud.files.keys()]).toEqual([
    'file:///app/Documents/before-restore/a.json',
  ]);
});

test.each([
  ['list', 30, () => backups.list()],
  ['prune', 30, () => backups.prune(['a.json'])],
  ['write', 35, () => backups.write('a.json', [halfMegabyte, halfMegabyte])],
])('a folder that hangs when asked to %s is given up after %i seconds', async (call, seconds, work) => {
  jest.spyOn(ICloudFolder, call).mockReturnValue(new Promise(() => {}));
  let reason;
  work().catch((error) => (reason = error.message));
  await jest.advanceTimersByTimeAsync(seconds * 1000 - 1);
  expect(reason).toBeUndefined();
  await jest.advanceTimersByTimeAsync(1);
  expect(reason).toBe('The backup folder did not answer in time');
});
