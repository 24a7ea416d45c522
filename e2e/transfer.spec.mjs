import { readFileSync } from 'node:fs';
import { outsideData } from '../test/outside.js';
import { expect, test } from './fixtures.mjs';

const real = outsideData('real-trips.backup.json');

const journeysIn = (path) =>
  JSON.parse(readFileSync(path, 'utf8'))
    .trips.map(({ title, startDate, endDate, place }) =>
      JSON.stringify([startDate, endDate, title, { ...place, tripId: null }]),
    )
    .sort();

for (const form of ['Spreadsheet', 'Calendar file']) {
  test(`120 real journeys go out as "${form}" and come in equal elsewhere, in two taps`, async ({
    app,
    openBrowser,
  }) => {
    test.skip(!real, 'The data set is not beside this checkout');
    await app.restore({ path: real });
    await app.openTab('Settings');
    await app.tap('Export as');
    const path = await app.download(form);
    const far = await (await openBrowser('far', { locale: 'de-DE', timezoneId: 'Pacific/Auckland' })).start();
    await far.chooseFile('Import trips', { path });
    await far.tap('Import');
    await expect(far.text('Imported 120 trips')).toBeVisible();
    expect(journeysIn(await far.exportFile())).toEqual(journeysIn(real));
  });
}

test('the readable page shows text as text, and runs and requests nothing', async ({ app, page }) => {
  const hostile = `<script>document.title = 'ran'</script><img src="${app.url}/icon-192.png"> ![view](${app.url}/icon-512.png)`;
  const days = [{ date: '2020-05-01', plan: `# Go\n- [x] **Tram**\n\n|At|What|\n|-|-|\n|9:00|Forum|`, diary: hostile }];
  await app.load([
    { title: '<b>Rome', startDate: '2020-05-01', notes: hostile, days },
    { title: 'Oslo', startDate: '2021-01-01' },
  ]);
  await app.openTab('Settings');
  await app.tap('Export as');
  const requests = [];
  page.on('request', (request) => requests.push(request.url()));
  await page.setContent(readFileSync(await app.download('Readable page'), 'utf8'));
  await expect(page.getByRole('navigation').getByRole('link')).toHaveText(['<b>Rome', 'Oslo']);
  await expect(page.getByText('<script>')).toHaveCount(2);
  expect([await page.title(), requests, await page.locator('script, img').count()]).toEqual(['Trip journal', [], 0]);
  await page.screenshot({ path: 'test-results/screens/390x844/readable-page.png' });
});
