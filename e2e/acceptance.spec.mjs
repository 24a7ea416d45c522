import { expect, test } from './fixtures.mjs';

test('check 1: empty start', async ({ app }) => {
  await expect(app.button('Add your first trip')).toBeVisible();
  await app.openTab('Calendar');
  await expect(app.text('No trips yet. Tap a day to plan one.')).toBeVisible();
  await app.openTab('Map');
  await expect(app.text('Add an address to a trip to see it here.')).toBeVisible();
});

test('check 2: new trip status', async ({ app }) => {
  await app.tap('Add trip');
  await app.fill({ Title: 'Coast weekend', 'Start date': '2027-01-07', 'End date': '2027-01-09' });
  await app.save();
  await expect(app.id('status-badge')).toHaveText('upcoming');
  await expect(app.text('2 nights')).toBeVisible();
  await app.tap('Back');
  expect(await app.listed()).toEqual(['Upcoming', 'Coast weekend Jan 7 – Jan 9, 2027 · 2 nights upcoming Tomorrow']);
});

test('check 3: date validation', async ({ app }) => {
  await app.tap('Add trip');
  await app.fill({ Title: 'Backwards', 'Start date': '2027-03-10', 'End date': '2027-03-09' });
  await app.tap('Save');
  await expect(app.id('field-End date').getByRole('alert')).toHaveText('End date must be on or after the start date');
  await expect(app.id('trip-row')).toHaveCount(0);
});

test('check 4: ongoing section', async ({ app }) => {
  await app.addTrip({ Title: 'Still away', 'Start date': '2027-01-04', 'End date': '2027-01-24' });
  await app.addTrip({ Title: 'Just back', 'Start date': '2027-01-03', 'End date': '2027-01-05' });
  expect((await app.listed()).join('|')).toMatch(/^Ongoing\|Still away.*Day 3 of 21\|Memories\|2027.*\|Just back/);
});

test('check 5: calendar tap-to-plan', async ({ app }) => {
  await app.openTab('Calendar');
  await app.id('day-2027-01-14').click();
  await expect(app.field('Start date')).toHaveValue('2027-01-14');
  await expect(app.field('End date')).toHaveValue('2027-01-15');
});

test('check 6: geocoded place on map', async ({ app }) => {
  await app.tap('Add trip');
  await app.fill({ Title: 'City break' });
  await app.pickAddress('lisbon');
  await app.save();
  await app.tap('Back');
  await app.openTab('Map');
  await app.id('map-pin').click();
  await app.id('map-card').click();
  await expect(app.button('City break', 'heading')).toBeVisible();
  await expect(app.button('Open in Maps')).toBeVisible();
});

test('check 7: manual address offline', async ({ app }) => {
  await app.page.context().setOffline(true);
  await app.tap('Add trip');
  await app.fill({ Title: 'Cabin' });
  await app.tap('Address');
  await app.fill({ 'Search address': 'Paris' });
  await expect(app.text('Search unavailable — enter address manually')).toBeVisible();
  await app.tap('Enter address manually');
  await app.tap('Use this address');
  await app.save();
  await app.tap('Back');
  await expect(app.id('trip-row')).toContainText('Paris');
  await app.openTab('Map');
  await expect(app.text('Add an address to a trip to see it here.')).toBeVisible();
  await expect(app.id('map-pin')).toHaveCount(0);
});

async function addSnaps(app) {
  await app.offerPhotos(3);
  await app.tap('Add trip');
  await app.fill({ Title: 'Snaps' });
  await app.tap('Add photos');
  await app.button('Remove photo 3').waitFor();
  await app.save();
  await expect(app.id('photo')).toHaveCount(3);
}

test('check 8: photo link survives deletion', async ({ app }) => {
  await addSnaps(app);
  const library = await app.readFolder('library');
  await app.deleteOpenTrip();
  await expect(app.text('No trips yet')).toBeVisible();
  expect([await app.readFolder('library'), Object.keys(library).length]).toEqual([library, 3]);
});

test('check 9: missing photo', async ({ app }) => {
  await addSnaps(app);
  await app.tap('Back');
  await app.page.evaluate(async () =>
    (await (await navigator.storage.getDirectory()).getDirectoryHandle('library')).removeEntry('1.png'),
  );
  await app.openTrip('Snaps');
  await expect(app.text('Photo unavailable')).toHaveCount(1);
  await expect(app.id('photo')).toHaveCount(2);
});

test('check 10: palette', async ({ app, openBrowser }) => {
  await app.openTab('Settings');
  await app.tap('Coral', 'radio');
  await app.page.context().close();
  const again = await openBrowser();
  await again.page.addInitScript(() => {
    window.tints = new Set();
    const note = () => window.tints.add(document.querySelector('[aria-label="Add trip"]')?.style.backgroundColor);
    new MutationObserver(note).observe(document, { subtree: true, childList: true, attributes: true });
  });
  await again.page.goto(again.url);
  for (const tab of ['Calendar', 'Map', 'Settings', 'Trips']) {
    await again.openTab(tab);
    await expect(again.button(tab, 'tab')).toHaveCSS('background-color', 'rgb(255, 233, 229)');
  }
  expect(await again.page.evaluate(() => [...window.tints].filter(Boolean))).toEqual(['rgb(255, 122, 102)']);
});

test('check 11: backup and restore', async ({ app, openBrowser }) => {
  for (const Title of ['One', 'Two', 'Three', 'Four']) await app.addTrip({ Title });
  await app.openTab('Settings');
  await app.tap('Backup', 'switch');
  await app.tap('Back up now');
  await app.text('Backed up 4 trips').waitFor();

  const fresh = await (await openBrowser('reinstalled')).start();
  await fresh.writeFolder('backups', await app.readFolder('backups'));
  await fresh.tap('Restore');
  await fresh.id('backup-row').first().click();
  await expect(fresh.text('Replace all trips on this device?')).toBeVisible();
  await fresh.tap('Replace');
  await expect(fresh.text('Restored 4 trips')).toBeVisible();
  await expect(fresh.id('trip-row').filter({ visible: true })).toHaveCount(4);
});

test('check 12: budget validation', async ({ app }) => {
  await app.tap('Add trip');
  await app.fill({ Title: 'Spree', Budget: '500' });
  await app.field('Title').focus();
  await app.tap('Save');
  await expect(app.text('Pick a currency')).toBeInViewport();
  await app.field('Currency').selectOption('EUR');
  await app.save();
  await expect(app.text('500 EUR')).toBeVisible();
});
