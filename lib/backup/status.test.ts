import { clearProblem, recordProblem, useBackupStatus } from '@/lib/backup/status';
import { FolderUnavailable } from '@/lib/device/backupFolder/types';
import { loadPreferences, setPreference, usePreferences } from '@/lib/device/preferences';
import { phone } from '@/test/phone';

/** What the next launch would find. */
async function remembered() {
  await loadPreferences();
  const { backupEnabled, backupTrouble } = usePreferences.getState();
  return [backupEnabled, backupTrouble];
}

beforeEach(async () => {
  useBackupStatus.setState(useBackupStatus.getInitialState());
  phone.preferences.set('backupEnabled', 'true');
  await loadPreferences();
});

test('at launch backup has nothing to show and nothing to offer', () => {
  expect(useBackupStatus.getState()).toEqual({
    progress: null,
    upload: null,
    problem: null,
    failures: 0,
    offered: false,
  });
});

test('one failure is shown, but not remembered', async () => {
  recordProblem(new Error('Busy'));
  expect(useBackupStatus.getState()).toMatchObject({ problem: 'Busy', failures: 1 });
  expect(await remembered()).toEqual([true, null]);
});

test('a second failure in a row is remembered until a backup works', async () => {
  recordProblem(new Error('Busy'));
  recordProblem(new Error('Still busy'));
  expect(await remembered()).toEqual([true, { reason: 'Still busy', dismissed: false }]);
  clearProblem();
  expect(useBackupStatus.getState()).toMatchObject({ problem: null, failures: 0 });
  expect(await remembered()).toEqual([true, null]);
});

test('trouble that was dismissed comes back only if backup turns itself off', async () => {
  setPreference('backupTrouble', { reason: 'Busy', dismissed: true });
  recordProblem(new Error('Busy'));
  recordProblem(new Error('Busy'));
  expect(await remembered()).toEqual([true, { reason: 'Busy', dismissed: true }]);
  recordProblem(new FolderUnavailable('Sign in'));
  expect(await remembered()).toEqual([false, { reason: 'Sign in', dismissed: false }]);
});

test('a backup that works after no trouble stores no setting', () => {
  clearProblem();
  expect([...phone.preferences.keys()]).toEqual(['backupEnabled']);
});
