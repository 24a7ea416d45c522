import { expect, test } from './fixtures.mjs';

test('the offline copy has the towns and borders before they were ever used', async ({ app }) => {
  const addresses = ['Salzburg, Austria', 'Vila Ana, Bled, Slovenia', 'Cambridge', 'Our cabin', '45.5283, 13.5683'];
  await app.load(
    addresses.map((label, index) => ({ title: `Trip ${index}`, startDate: '2020-05-01', place: { label } })),
  );
  await app.page.waitForFunction(() => navigator.serviceWorker.controller);
  const session = await app.page.context().newCDPSession(app.page);
  await session.send('Network.clearBrowserCache');
  await app.page.context().setOffline(true);
  await app.page.reload();

  await app.openTab('Map');
  await app.tap('Find pins');
  await expect(app.page.getByRole('checkbox', { checked: true })).toHaveCount(3);
  await app.tap('Add pins');
  await expect(app.text('Added 3 pins')).toBeVisible();
  await expect(app.id('map-pin').first()).toBeVisible();

  // A page that loads under emulation is not told that it is offline.
  for (const offline of [false, true]) await app.page.context().setOffline(offline);
  await app.openTab('Trips');
  await app.tap('Add trip');
  await app.tap('Address');
  await app.fill({ 'Search address': 'Hallstatt' });
  await expect(app.text('Search unavailable — enter address manually')).toBeVisible();
  await expect(app.id('place-result').first()).toHaveText('Hallstatt, Austria');
});
