import { appendFileSync, cpSync } from 'node:fs';
import { makeServiceWorker } from '../scripts/makeServiceWorker.mjs';
import { serve } from '../scripts/serve.mjs';
import { expect, test } from './fixtures.mjs';
import { Journal } from './journal.mjs';

/** Zeroes the database's header, or the page that holds some text, from a page on which the app does not run. */
async function damage(app, text) {
  await app.page.goto(`${app.url}/metadata.json`);
  const zero = async (text) => {
    // expo-sqlite puts a header of its own before SQLite's.
    const START = 4096;
    for await (const handle of (
      await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite')
    ).values()) {
      const content = new TextDecoder('latin1').decode(await (await handle.getFile()).arrayBuffer());
      if (!content.startsWith('SQLite format', START)) continue;
      const size = content.charCodeAt(START + 16) << 8;
      const stream = await handle.createWritable({ keepExistingData: true });
      await stream.write({
        type: 'write',
        position: text ? START + ((content.indexOf(text) - START) & -size) : START,
        data: new Uint8Array(text ? size : 100),
      });
      await stream.close();
    }
  };
  await expect(() => app.page.evaluate(zero, text)).toPass();
  await app.page.goto(app.url);
}

/** The notes fill several pages. SQLite notices a break in that chain, though not a zeroed last page. */
const TRIPS = ['Lima', 'Oslo', 'Rome'].map((title) => ({
  title,
  startDate: '2020-05-01',
  notes: ['旅'.repeat(4500), `${title} NOTES`, '旅'.repeat(4500)].join(' '),
}));

for (const [what, text, recovered, answer] of [
  ['header', null, '0 trips', 'Replace'],
  ['page', 'Oslo NOTES', '2 trips', 'Add missing trips'],
]) {
  test(`a journal with a zeroed ${what} is recovered, and made whole from a backup`, async ({ app }) => {
    await app.load(TRIPS);
    await app.openTab('Settings');
    await app.tap('Backup', 'switch');
    await app.tap('Back up now');
    await app.text('Backed up 3 trips').waitFor();
    await damage(app, text);
    if (text) await app.openTrip('Oslo');
    await app.tap('Recover journal');
    await expect(app.page.getByText(`Recovered ${recovered}.`)).toBeVisible();
    await app.id('backup-row').last().click();
    await app.tap(answer);
    await expect(app.id('trip-row').filter({ visible: true })).toHaveCount(3);
    await app.page.waitForURL(app.url);
    await app.page.reload();
    await app.openTrip('Oslo');
    await expect(app.id('notes')).toContainText('Oslo NOTES');
  });
}

test('after one visit the app opens with no server, and a new build takes over at the next load', async ({
  page,
}, testInfo) => {
  const folder = testInfo.outputPath('site');
  cpSync('dist', folder, { recursive: true });
  const { server, url } = await serve(folder, 0);
  const app = await new Journal(page, url).start();
  await page.evaluate(() => navigator.serviceWorker.ready);
  await app.tap('Add trip');
  await app.fill({ Title: 'Mid-edit' });

  appendFileSync(`${folder}/index.html`, '<template id="next-build"></template>');
  await makeServiceWorker(folder);
  await page.evaluate(async () => {
    const changed = new Promise((resolve) => (navigator.serviceWorker.oncontrollerchange = resolve));
    await (await navigator.serviceWorker.ready).update();
    await changed;
  });
  await expect(page.locator('#next-build')).toHaveCount(0);
  await app.save();
  const detail = page.url();
  await page.reload();
  await expect(page.locator('#next-build')).toHaveCount(1);

  server.close();
  server.closeAllConnections();
  for (const [address, heading] of [
    [detail, 'Mid-edit'],
    [`${url}/calendar`, 'Calendar'],
    [url, 'Trips'],
    [`${url}/settings`, 'Settings'],
  ]) {
    await page.goto(address);
    await expect(app.button(heading, 'heading')).toBeVisible();
  }
  await expect(page.locator('#next-build')).toHaveCount(1);
  await expect(page.getByText('This browser has refused lasting storage')).toBeVisible();
});

test('the browser finds nothing against installing the app', async ({ app }) => {
  const session = await app.page.context().newCDPSession(app.page);
  const { errors, data } = await session.send('Page.getAppManifest');
  expect([errors, JSON.parse(data).display]).toEqual([[], 'standalone']);
  expect((await session.send('Page.getInstallabilityErrors')).installabilityErrors).toEqual([]);
});

test('a page whose build has gone says so when a photo is opened', async ({ page }) => {
  const { server, url } = await serve('dist', 0);
  await page.addInitScript(() => delete Navigator.prototype.serviceWorker);
  const app = await new Journal(page, url).start();
  await page.route(/gestureViews/, (route) => route.abort());
  await app.offerPhotos(1);
  await app.tap('Add trip');
  await app.fill({ Title: 'Snaps' });
  await app.tap('Add photos');
  await app.text('1 of 200').waitFor();
  await app.save();
  await page.goto(url);
  await app.openTrip('Snaps');
  await page.getByRole('button', { name: 'Photo 1 of 1' }).click();
  await expect(page.getByRole('alert').first()).toContainText('Reload the page');
  server.close();
});
