import { backups } from '@/lib/backup/folders';
import { parseBackup } from '@/lib/backup/parseBackup';
import {
  backUpIfDue,
  backUpNow,
  backUpSoon,
  inTurn,
  refreshUpload,
  stopBackups,
  turnBackupOff,
  turnBackupOn,
} from '@/lib/backup/service';
import { useBackupStatus } from '@/lib/backup/status';
import { destination } from '@/lib/device/backupFolder/destination';
import { useFailure } from '@/lib/device/failures';
import { usePreferences } from '@/lib/device/preferences';
import { showOpenFailure } from '@/lib/journal/store';
import { ICloudFolder } from '@/modules/icloud-folder';
import { addToNotes, installWith, onAFakeClock, spoil, takeFailure } from '@/test/backups';
import { phone } from '@/test/phone';
import { replaceWith, someTrips } from '@/test/trips';

const [rome, oslo, lima] = someTrips(3);
const ON = { backupEnabled: true };

const [status, settings] = [useBackupStatus.getState, usePreferences.getState];
const files = () => [...phone.iCloud.files.values()];
const journals = () => Promise.all(files().map(({ text }) => parseBackup(text)));
const wait = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);

/** Keeps backups waiting, as a long restore does. Returns how to let them go on. */
function holdTheTurn() {
  let release;
  const held = new Promise((resolve) => (release = resolve));
  void inTurn(() => held);
  return release;
}

onAFakeClock();
beforeEach(() => installWith([rome, oslo], ON));

describe('while backup is on', () => {
  test('"Back up now" writes the journal, and tells how many trips it held and when', async () => {
    expect(await backUpNow()).toBe(2);
    expect(await journals()).toEqual([[rome, oslo]]);
    expect(status()).toMatchObject({ progress: null, upload: 'done', problem: null });
    expect([settings().lastBackupAt, takeFailure()]).toEqual(['2027-01-06T20:15:00.000Z', null]);
  });

  test('an unchanged journal is written again only by hand', async () => {
    expect([await backUpIfDue(), await backUpIfDue(), files().length]).toEqual([2, undefined, 1]);
    expect([await backUpNow(), files().length]).toEqual([2, 2]);
  });

  test('a new install with no trips writes nothing, even by hand', async () => {
    await installWith([], ON);
    expect([await backUpNow(), files()]).toEqual(['blank', []]);
  });

  test('rapid changes make one file, 10 seconds after the last', async () => {
    backUpSoon();
    await wait(9);
    backUpSoon();
    await wait(9);
    expect(files()).toEqual([]);
    await wait(1);
    expect([files().length, jest.getTimerCount()]).toEqual([1, 0]);
  });

  test('the system is asked for time until the file is written', async () => {
    let tasks;
    phone.beforeWrite = () => void (tasks = phone.iCloud.backgroundTasks);
    await backUpIfDue();
    expect([tasks, phone.iCloud.backgroundTasks]).toEqual([1, 0]);
  });

  test('a backup is also written where the system gives no such time', async () => {
    const { inBackground } = destination;
    delete destination.inBackground;
    expect(await backUpNow().finally(() => Object.assign(destination, { inBackground }))).toBe(2);
  });

  test('progress is shown in twentieths, and cleared at the end', async () => {
    await installWith(someTrips(120), ON);
    const shown = new Set();
    const stop = useBackupStatus.subscribe(({ progress }) => shown.add(progress));
    await backUpNow().finally(stop);
    expect([...shown]).toEqual([0, 0.8, 1, null]);
  });

  test('a backup that is asked for during a restore waits, and holds the restored journal', async () => {
    const release = holdTheTurn();
    const restoring = replaceWith([lima]);
    await wait(1);
    const backingUp = backUpNow();
    await wait(1);
    expect(files()).toEqual([]);
    release();
    await Promise.all([restoring, backingUp]);
    expect(await journals()).toEqual([[lima]]);
  });

  test('the backup from before a restore outlasts five newer ones', async () => {
    await backUpNow();
    await replaceWith([lima]);
    for (const line of 'abcdef') await addToNotes(lima, line).then(backUpIfDue);
    expect([files().length, (await journals())[0]]).toEqual([6, [rome, oslo]]);
  });

  test('a backup that leaves out an unreadable trip says so', async () => {
    spoil(rome);
    expect([await backUpNow(), await journals()]).toEqual([undefined, [[oslo]]]);
    expect(useFailure.getState().failure).toEqual({
      what: 'The backup is incomplete',
      error: '1 trip could not be read',
    });
  });

  test('a journal that would not open is not backed up', async () => {
    showOpenFailure(new Error('file is not a database'));
    expect([await backUpNow(), files()]).toEqual([undefined, []]);
  });

  test('nothing is left pending, or holds up the next start, once the app stops', async () => {
    await backUpNow();
    holdTheTurn();
    backUpSoon();
    stopBackups();
    expect([jest.getTimerCount(), status().upload]).toEqual([0, null]);
    const next = jest.fn();
    void inTurn(next);
    await wait(0);
    expect(next).toHaveBeenCalled();
  });
});

describe('when a backup fails', () => {
  beforeEach(() => void (phone.writeError = 'Busy'));

  test('the user is told, and no time of backup is recorded', async () => {
    expect([await backUpIfDue(), takeFailure(), settings().lastBackupAt]).toEqual([undefined, 'Backup failed', null]);
    expect(status()).toMatchObject({ problem: 'Busy', progress: null });
  });

  test('it is tried again after 30 seconds, and then at doubling waits up to 32 minutes', async () => {
    const tries = [];
    phone.beforeWrite = () => void tries.push(Date.now() / 60_000);
    await backUpIfDue();
    await wait(96 * 60);
    expect(tries.slice(1).map((minute, index) => minute - tries[index])).toEqual([0.5, 1, 2, 4, 8, 16, 32, 32]);
  });

  test('a further failure shows a toast only if the user asked for the backup', async () => {
    await backUpIfDue().then(takeFailure);
    expect([await backUpIfDue().then(takeFailure), await backUpNow().then(takeFailure)]).toEqual([
      null,
      'Backup failed',
    ]);
  });

  test('the trouble is cleared by the try that works', async () => {
    await backUpIfDue();
    await wait(30);
    expect(settings().backupTrouble).toMatchObject({ reason: 'Busy' });
    phone.writeError = null;
    await wait(60);
    expect([await journals(), status().problem, settings().backupTrouble]).toEqual([[[rome, oslo]], null, null]);
  });

  test('trouble from an earlier launch is cleared if there is nothing to back up', async () => {
    await installWith([], { ...ON, backupTrouble: { reason: 'Busy', dismissed: false } });
    await backUpIfDue();
    expect(settings().backupTrouble).toBeNull();
  });

  test('only to prune, the new file counts but not as uploaded, and pruning is tried again', async () => {
    phone.writeError = null;
    await backUpNow();
    jest.spyOn(ICloudFolder, 'prune').mockRejectedValueOnce(new Error('Busy'));
    expect(await backUpNow().then(takeFailure)).toBe('Backed up, but old files could not be removed');
    expect([files().length, status().upload]).toEqual([2, null]);
    await wait(30);
    expect([ICloudFolder.prune.mock.calls.length, status().problem]).toEqual([2, null]);
  });

  test('because iCloud is signed out, backup turns itself off', async () => {
    phone.iCloud.signedIn = false;
    await backUpIfDue();
    expect(settings()).toMatchObject({
      backupEnabled: false,
      backupTrouble: { reason: expect.stringContaining('Sign in') },
    });
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('the upload state', () => {
  test('is that of the newest file, and reading it writes nothing', async () => {
    await backUpNow();
    phone.iCloud.uploads = false;
    await backUpNow();
    await backUpNow();
    expect(status().upload).toBe('waiting');
    await addToNotes(rome, 'Not backed up yet');
    files()[2].uploaded = true;
    await refreshUpload();
    expect([status().upload, files().length]).toEqual(['done', 3]);
  });

  test('is unknown if the newest file has gone, and a pending backup is left to write it', async () => {
    await backUpNow();
    await backUpNow();
    phone.iCloud.files.delete([...phone.iCloud.files.keys()][1]);
    backUpSoon();
    await refreshUpload();
    expect([status().upload, files().length]).toEqual([null, 1]);
  });

  test('starts a backup if the newest file has gone and none is pending', async () => {
    await backUpNow();
    phone.iCloud.files.clear();
    await refreshUpload();
    expect(await journals()).toEqual([[rome, oslo]]);
  });

  test('shows the problem if the folder cannot be listed', async () => {
    await backUpNow();
    phone.iCloud.signedIn = false;
    await refreshUpload();
    expect(status()).toMatchObject({ upload: null, problem: expect.stringContaining('Sign in') });
  });
});

describe('turning backup off', () => {
  test('leaves iCloud alone from then on', async () => {
    const calls = ['list', 'write', 'beginBackgroundTime'].map((name) => jest.spyOn(ICloudFolder, name));
    backUpSoon();
    turnBackupOff();
    expect([phone.preferences.get('backupEnabled'), jest.getTimerCount()]).toEqual(['false', 0]);
    backUpSoon();
    expect(jest.getTimerCount()).toBe(0);
    await Promise.all([backUpNow(), backUpIfDue(), refreshUpload()]);
    for (const call of calls) expect(call).not.toHaveBeenCalled();
  });

  test('clears what Settings says of it', async () => {
    await backUpNow();
    phone.writeError = 'Busy';
    await backUpNow();
    turnBackupOff();
    expect(status()).toMatchObject({ upload: null, problem: null });
  });

  test('stops a backup that waits for its turn', async () => {
    await backUpNow();
    const list = jest.spyOn(ICloudFolder, 'list');
    const release = holdTheTurn();
    const backingUp = backUpNow();
    turnBackupOff();
    release();
    expect([await backingUp, list.mock.calls]).toEqual([undefined, []]);
  });

  test('stops a backup that is reading the journal, which is no failure', async () => {
    phone.onSql = () => status().progress !== null && turnBackupOff();
    expect([await backUpNow(), files(), takeFailure(), status().problem]).toEqual([undefined, [], null, null]);
  });
});

describe('turning backup on', () => {
  const othersFound = async () => (await turnBackupOn()).othersFound;

  async function moveToNewPhone() {
    await turnBackupOn().then(backUpNow);
    await installWith([]);
  }

  beforeEach(() => installWith([rome], { backupTrouble: { reason: 'Sign in', dismissed: false } }));
  afterEach(() => delete destination.choose);

  test('clears old trouble, and writes a first backup shortly', async () => {
    expect(await turnBackupOn()).toEqual({ othersFound: false });
    expect(settings()).toMatchObject({ backupEnabled: true, backupTrouble: null });
    await wait(10);
    expect(await journals()).toEqual([[rome]]);
  });

  test('offers Restore first if the folder holds only the backups of other installs', async () => {
    await moveToNewPhone();
    expect(await othersFound()).toBe(true);
    await replaceWith([lima]).then(backUpNow);
    await turnBackupOn();
    expect([(await backups.list()).length, await othersFound()]).toEqual([2, false]);
  });

  test('does not offer Restore to someone who has just restored', async () => {
    await moveToNewPhone();
    await replaceWith([rome]);
    expect([await othersFound(), status().offered]).toEqual([false, false]);
  });

  test('says why not if iCloud is signed out', async () => {
    phone.iCloud.signedIn = false;
    expect([await othersFound(), settings().backupEnabled]).toEqual([false, false]);
    expect(status().problem).toBe('Sign in to iCloud in system settings');
  });

  test.each([
    ['works if the user picks a folder', true],
    ['leaves it off, with no old problem shown, if the user picks no folder', false],
  ])('%s', async (_, picks) => {
    useBackupStatus.setState({ problem: 'Pick the folder again' });
    destination.choose = async () => picks;
    expect([await othersFound(), settings().backupEnabled, status().problem]).toEqual([false, picks, null]);
  });
});
