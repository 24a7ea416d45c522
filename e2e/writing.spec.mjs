import { readFileSync } from 'node:fs';
import { expect, test } from './fixtures.mjs';

const DIARY = 'Fog on the pass until noon.\n\nThen the whole lake at once 🏔️';

test('offline, a trip is planned, written in, typed over and brought back', async ({ app }) => {
  const { page } = app;
  await page.context().setOffline(true);
  await app.addTrip({ Title: 'Lakes', 'Start date': '2027-01-05', 'End date': '2027-01-08' });
  await app.openTrip('Lakes');
  await app.openTab('Days');
  await app.tap('Paste a plan');
  await app.fill({ Text: 'Day 1: Drive\nDay 2: The pass' });
  await app.tap('Preview');
  await app.tap('Add to trip');
  const today = app.id('trip-day-2027-01-06');
  const write = () => today.getByLabel('Write diary').click();
  for (const Text of [DIARY, 'oops']) {
    await write();
    await app.fill({ Text });
    await app.tap('Save');
    await expect(today).toContainText(Text.slice(0, 4));
  }
  await page.clock.fastForward(8000);
  await expect(app.button('Undo')).toHaveCount(0);

  await write();
  await app.tap('Earlier versions');
  await app.id('version-row').dblclick();
  await expect(app.field('Text')).toHaveValue(DIARY);
  await app.tap('Save');
  await app.tap('Back');
  const file = readFileSync(await app.exportFile(), 'utf8');
  expect(JSON.parse(file).trips[0].days[1]).toEqual({ date: '2027-01-06', plan: 'The pass', diary: DIARY });
  expect(file).not.toContain('oops');
});

test('a short trip that is opened on its last day draws all of its days, and marks that one', async ({ app }) => {
  await app.load([{ title: 'Week', startDate: '2026-12-31', endDate: '2027-01-06' }]);
  await app.openTrip('Week');
  await app.openTab('Days');
  await app.page.waitForTimeout(600);
  await expect(app.page.getByTestId(/^trip-day-/)).toHaveCount(7);
  await expect(app.button('Go to Wed, Jan 6, 2027')).toHaveAttribute('aria-current', 'true');
});
