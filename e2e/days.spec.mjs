import { readFileSync } from 'node:fs';
import { expect, test } from './fixtures.mjs';

const on = (offset) => new Date(Date.UTC(2027, 0, 6 + offset)).toISOString().slice(0, 10);
const long = (opening) =>
  `${opening}\n${'Día 🏖️ <b> 2*3*4, and **so** on.\n'.repeat(100)}`.slice(0, 2999).toWellFormed() + '.';

test('two weeks are planned, lived offline, moved, shortened, backed up and restored with every character', async ({
  app,
}) => {
  test.setTimeout(240_000);
  const { page } = app;
  const days = Array.from({ length: 14 }, (_, index) => ({
    plan: long(`Stop ${index}\n- [ ] Leave`),
    diary: long(`Night ${index}`),
  }));
  await app.addTrip({ Title: 'Long way', 'Start date': on(0), 'End date': on(13) });
  await app.openTrip('Long way');
  await app.openTab('Days');
  await app.tap('Paste a plan');
  await app.fill({ Text: days.map(({ plan }, index) => `## Day ${index + 1}: ${plan}`).join('\n\n') });
  await app.tap('Preview');
  await app.tap('Add to trip');
  await app.text('Added to 14 days').waitFor();

  for (const [index, day] of days.entries()) {
    await page.clock.setSystemTime(`${on(index)}T20:00:00Z`);
    await page.goto(app.url);
    await expect(app.id('trip-row')).toContainText(`Stop ${index}`);
    await page.context().setOffline(true);
    await app.openTrip('Long way');
    await expect(app.button('Leave', 'checkbox')).toBeInViewport({ ratio: 1 });
    await expect(app.button('Write diary')).toBeInViewport({ ratio: 1 });
    await app.tap('Leave', 'checkbox');
    day.plan = day.plan.replace('[ ]', '[x]');
    await app.tap('Write diary');
    await expect(app.field('Text')).toBeFocused();
    await page.keyboard.insertText(day.diary);
    await app.save();
    await page.context().setOffline(false);
  }

  await app.tap('Edit');
  await app.fill({ 'Start date': on(3), 'End date': on(9) });
  await app.tap('Save');
  await app.tap('Move days');
  await app.tap('Back');
  await app.openTab('Settings');
  await app.tap('Backup', 'switch');
  await app.tap('Back up now');
  await app.text('Backed up 1 trip').waitFor();
  const [backup] = Object.values(await app.readFolder('backups'));
  await app.load([]);
  await app.text('Restored 0 trips').waitFor({ state: 'hidden' });
  await app.restore(backup);
  const [trip] = JSON.parse(readFileSync(await app.exportFile(), 'utf8')).trips;
  expect(trip.days).toEqual(days.map((day, index) => ({ date: on(index + 3), ...day })));
});

test('Days opens at today on a trip of years, mounts few cards, and jumps by its strip', async ({ app }) => {
  const days = Array.from({ length: 900 }, (_, index) => ({
    date: on(index - 600),
    diary: 'Words and words.\n'.repeat(index % 17),
  }));
  await app.load([{ title: 'Around', startDate: on(-700), endDate: on(700), days }]);
  await app.openTrip('Around');
  await app.openTab('Days');
  const top = (offset) => async () => Math.abs((await app.id(`trip-day-${on(offset)}`).boundingBox()).y - 190) < 60;
  await expect.poll(top(0)).toBe(true);
  await app.page.waitForTimeout(500);
  expect([await top(0)(), (await app.page.getByTestId(/^trip-day-/).count()) < 25]).toEqual([true, true]);
  await app.tap('Go to Sun, Jan 10, 2027');
  await expect.poll(top(4)).toBe(true);
});
