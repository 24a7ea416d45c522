import { readFileSync, truncateSync, writeFileSync } from 'node:fs';
import { generateTrips } from '../bench/generate.mjs';
import { outsideData } from '../test/outside.js';
import { expect, test } from './fixtures.mjs';

const tripsIn = (path) => JSON.parse(readFileSync(path, 'utf8')).trips;

for (const [name, path] of [
  ['the version 1 fixture', 'test/fixtures/backup-v1.json'],
  ['the version 2 fixture', 'test/fixtures/backup-v2.json'],
  ['a file of 120 real journeys', outsideData('real-trips.backup.json')],
]) {
  test(`${name} restores, and exports again equal field for field`, async ({ app }) => {
    test.skip(!path, 'The data set is not beside this checkout');
    await app.restore({ path });
    await expect(app.text(`Restored ${tripsIn(path).length} trips`)).toBeVisible();
    expect(tripsIn(await app.exportFile())).toEqual(tripsIn(path));
  });
}

test('adding, editing, searching and backing up work with the network cut after load', async ({ app }) => {
  await app.page.context().setOffline(true);
  await app.addTrip({ Title: 'Łódź', Notes: 'Pierogi' });
  await app.fill({ 'Search trips': 'lodz' });
  await app.openTrip('Łódź');
  await app.tap('Edit');
  await app.fill({ Title: 'Tromsø' });
  await app.save();
  await app.tap('Back');
  await expect(app.text('No matches')).toBeVisible();
  await app.fill({ 'Search trips': 'pierogi' });
  await expect(app.text('Notes: Pierogi')).toBeVisible();
  await app.openTab('Settings');
  expect(await app.readFolder('backups')).toEqual({});
  await app.tap('Backup', 'switch');
  await expect(app.button('Back up now')).toBeEnabled();
  await app.page.clock.fastForward(10_000);
  await expect(app.page.getByText('Saved in this browser')).toBeVisible();
  expect(Object.values(await app.readFolder('backups')).map(JSON.parse)).toMatchObject([
    { trips: [{ title: 'Tromsø' }] },
  ]);
});

test('50 edits leave exactly 5 files', async ({ app }) => {
  await app.addTrip({ Title: 'Rome', Notes: '- [ ] Box' });
  await app.openTab('Settings');
  await app.tap('Backup', 'switch');
  await app.openTab('Trips');
  await app.openTrip('Rome');
  const numbers = async () =>
    Object.keys(await app.readFolder('backups').catch(() => ({})))
      .map((name) => Number(name.match(/-(\d+)\.json$/)?.[1]))
      .sort((a, b) => a - b);
  for (let edit = 1; edit <= 50; edit++) {
    await app.tap('Box', 'checkbox');
    await expect(app.button('Box', 'checkbox')).toBeChecked({ checked: edit % 2 === 1 });
    // A tick shows before it is saved, and the wait for its backup begins only then.
    await expect
      .poll(
        () =>
          app.page.clock
            .fastForward(10_000)
            .then(() => new Promise((resolve) => setTimeout(resolve, 100)))
            .then(numbers),
        { intervals: [500, 3000] },
      )
      .toContain(edit);
  }
  await expect.poll(numbers).toEqual([46, 47, 48, 49, 50]);
});

test('a wrong restore is undone from "Before restore"', async ({ app }) => {
  await app.addTrip({ Title: 'Mine' });
  await app.load([{ title: 'Theirs', startDate: '2020-01-01' }]);
  await app.openTab('Settings');
  await app.tap('Restore');
  await app.id('copy-row').click();
  await app.tap('Replace');
  await expect(app.id('trip-row')).toContainText('Mine');
  await expect(app.button('Trips', 'tab')).toHaveAttribute('aria-selected', 'true');
});

test('bad files are refused by cause, and the journal stays', async ({ app }, testInfo) => {
  const huge = testInfo.outputPath('huge.json');
  writeFileSync(huge, '');
  truncateSync(huge, 64 * 1024 * 1024 + 1);
  const text = readFileSync('test/fixtures/backup-v1.json', 'utf8');
  await app.addTrip({ Title: 'Mine' });
  for (const [file, cause] of [
    [text.slice(0, 500), 'damaged or cut short'],
    ['[]', 'not a journal backup'],
    ['{"schemaVersion":4}', 'Update the app to restore this backup'],
    [Buffer.from(text, 'latin1'), 'UTF-8'],
    [{ path: huge }, 'at most 64 MiB'],
  ]) {
    await app.chooseBackup(file);
    await expect(app.page.getByRole('dialog')).toContainText(cause);
    await app.tap('OK');
  }
  expect(tripsIn(await app.exportFile())).toMatchObject([{ title: 'Mine' }]);
});

test('a browser closed in the middle of a restore opens with the old journal whole', async ({ app, openBrowser }) => {
  test.setTimeout(240_000);
  await app.restore({ path: 'test/fixtures/backup-v1.json' });
  // Enough to overflow SQLite's cache, so that part of the transaction is on disk.
  await app.chooseBackup(JSON.stringify({ schemaVersion: 1, trips: generateTrips(10_000, 1) }));
  await app.button('Replace').click({ timeout: 60_000 });
  const isWellUnderWay = () => document.querySelector('[role=progressbar][aria-label=Restoring]')?.ariaValueNow >= 60;
  await app.page.waitForFunction(isWellUnderWay, null, { timeout: 120_000 });
  await app.page.context().close();

  const again = await openBrowser();
  await again.page.goto(again.url);
  expect(tripsIn(await again.exportFile())).toEqual(tripsIn('test/fixtures/backup-v1.json'));
});
