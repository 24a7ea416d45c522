import { readFileSync } from 'node:fs';
import { expect, test } from './fixtures.mjs';

const on = (day) => `2027-02-${String(day).padStart(2, '0')}`;

test('offline, twelve days in three countries are planned, lived, lengthened, backed up and restored', async ({
  app,
}) => {
  const { page } = app;
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.context().setOffline(true);
  await app.tap('Add trip');
  await app.fill({ Title: 'Alps to the sea', 'Start date': on(1), 'End date': on(12) });
  await app.pickAddress('Salzburg');
  await app.save();
  await app.openTab('Days');
  await app.tap('Paste a plan');
  await app.fill({ Text: 'Day 1: Old town\nDays 3-7: Around the lake\nDay 8: To the coast' });
  await app.tap('Preview');
  await app.tap('Add to trip');

  const goTo = (day) => page.getByRole('button', { name: new RegExp(`^Go to .*Feb ${day},`) }).click();
  for (const [day, town] of [
    [3, 'Bled'],
    [8, 'Rovinj'],
  ]) {
    await goTo(day);
    await app.addStop(on(day), town, 'Add a bed');
  }

  const today = app.id('today-card');
  const wakeOn = async (day) => {
    await page.clock.setSystemTime(`${on(day)}T20:00:00Z`);
    await page.reload();
    await app.openTab('Overview');
    await expect(today).toContainText(`Day ${day} `);
  };
  await wakeOn(1);
  await expect(today.getByTestId('bed-row')).toContainText(/Salzburg.*Tonight/s);
  await wakeOn(5);
  await expect(today).toContainText(/Bled.*Tonight.*Around the lake/s);
  await today.getByLabel('Write diary').click();
  await app.fill({ Text: 'Too good to leave' });
  await app.tap('Save');
  await today.getByLabel('Day actions').click();
  await app.tap('Insert a day', 'menuitem');
  const route = [/^Salzburg · 2 nights/, /^Bled · 6 nights/, /^Rovinj · 4 nights/];
  await expect(app.id('route-stay')).toHaveText(route);
  await wakeOn(9);
  await expect(today).toContainText(/Rovinj.*Tonight.*To the coast/s);
  await wakeOn(13);
  await expect(today.getByTestId('bed-row')).toHaveCount(0);

  await app.tap('Back');
  await expect(app.id('trip-row')).toContainText('Austria, Slovenia, Croatia');
  const [before] = JSON.parse(readFileSync(await app.exportFile(), 'utf8')).trips;
  await app.tap('Backup', 'switch');
  await app.tap('Back up now');
  await app.text('Backed up 1 trip').waitFor();
  await app.openTab('Trips');
  await app.openTrip('Alps');
  await app.deleteOpenTrip();
  await app.openTab('Settings');
  await app.tap('Restore');
  await app.id('backup-row').filter({ hasText: '1 trip' }).first().click();
  await app.tap('Replace');
  await app.openTrip('Alps');
  await expect(app.id('route-stay')).toHaveText(route);
  await app.tap('Back');
  expect(JSON.parse(readFileSync(await app.exportFile(), 'utf8')).trips).toEqual([before]);
});
