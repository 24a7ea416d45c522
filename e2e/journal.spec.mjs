import { readFileSync } from 'node:fs';
import { AxeBuilder } from '@axe-core/playwright';
import { outsideData } from '../test/outside.js';
import { expect, test } from './fixtures.mjs';
import { Journal } from './journal.mjs';

const real = outsideData('real-trips.backup.json');

const nightsOf = ({ startDate, endDate }) =>
  Array.from(
    { length: (Date.parse(endDate) - Date.parse(startDate)) / 864e5 },
    (_, night) => Date.parse(startDate) + night * 864e5,
  );

test('three taps tell where 2014 went, and for how many nights', async ({ app }) => {
  test.skip(!real, 'The data set is not beside this checkout');
  const { trips } = JSON.parse(readFileSync(real, 'utf8'));
  const nights = new Set(trips.flatMap(nightsOf).filter((night) => new Date(night).getUTCFullYear() === 2014)).size;
  const count = trips.filter(({ startDate, endDate }) => startDate < '2015' && endDate > '2014').length;
  await app.restore({ path: real });
  await app.tap('Filter');
  await app.tap('2014', 'radio');
  await app.tap('Show trips');
  await expect(app.id('totals')).toContainText(`${count} trips · ${nights} nights`);
});

test('the list of towns loads for a search and no sooner, with the best and largest first', async ({ app }) => {
  expect(
    await app.page.evaluate(() =>
      performance.getEntriesByType('resource').filter(({ name }) => /towns|borders/.test(name)),
    ),
  ).toEqual([]);
  await app.tap('Add trip');
  await app.tap('Address');
  for (const [query, first] of Object.entries({
    ljubljana: 'Ljubljana, Slovenia',
    paris: 'Paris, France',
    'paris tx': 'Paris, Texas, United States',
    porto: 'Porto, Portugal',
    'new york': 'New York City, New York, United States',
    'sao pau': 'São Paulo, Brazil',
    uk: 'United Kingdom',
    slovenia: 'Slovenia',
  })) {
    await app.fill({ 'Search address': query });
    await expect(app.id('place-result').first()).toHaveText(first);
  }
});

async function closeAndReopen(app) {
  const page = await app.page.context().newPage();
  await app.page.close();
  await page.goto(app.url);
  return new Journal(page, app.url);
}

test('120 real journeys typed into the Editor are all there, in order, after a browser restart', async ({
  app,
  openBrowser,
}) => {
  test.skip(!real, 'The data set is not beside this checkout');
  test.setTimeout(400_000);
  const { trips } = JSON.parse(readFileSync(real, 'utf8'));
  await app.tap('Add trip');
  for (const { title, startDate, endDate } of trips) {
    await app.fill({ Title: title, 'Start date': startDate, 'End date': endDate });
    await app.tap('Save and add another');
    await expect(app.field('Title')).toHaveValue('');
  }
  await app.page.context().close();

  const again = await openBrowser();
  await again.page.goto(again.url);
  await expect(again.id('year-label').first()).toContainText('nights');
  const [section, ...lines] = await again.listed();
  const rows = lines.filter((line) => !/^\d{4} ·/.test(line));
  const nightsIn = (some) => some.reduce((sum, line) => sum + Number(line.match(/(\d+) night/i)?.[1] ?? 0), 0);
  expect([section, rows.length, nightsIn(rows), nightsIn(lines.filter((line) => !rows.includes(line)))]).toEqual([
    'Memories',
    120,
    150,
    new Set(trips.flatMap(nightsOf)).size,
  ]);
  const ends = rows.map((row) => Date.parse(`${row.match(/(\w{3} \d+, \d{4}) ·/)[1]} UTC`));
  expect(ends).toEqual(trips.map((trip) => Date.parse(trip.endDate)).sort((a, b) => b - a));
  expect(rows.map((row) => row.replace(/ \w{3} \d+[ ,].*/, '')).sort()).toEqual(trips.map((trip) => trip.title).sort());
});

test('drafts of a trip, a new trip and a note survive the page closing mid-edit', async ({ app }) => {
  const notes = 'Día uno 🏖️ <b>\n'.repeat(200);
  await app.addTrip({ Title: 'Rome' });
  await app.openTrip('Rome');
  await app.tap('Add note');
  await app.fill({ Text: 'Half a thought' });
  await app.tap('Cancel');
  await app.tap('Keep as draft');
  await app.tap('Edit');
  await app.fill({ Notes: notes });
  await app.page.waitForTimeout(1000);
  app = await closeAndReopen(app);
  await app.tap('Add trip');
  await app.fill({ Title: 'Someday' });
  await app.page.waitForTimeout(1000);
  app = await closeAndReopen(app);

  await expect(app.button('Continue draft')).toHaveCount(3);
  await app.button('Discard draft').last().click();
  await app.button('Continue draft').first().click();
  await expect(app.id('notes')).toHaveCount(0);
  await expect(app.field('Text')).toHaveValue('Half a thought');
  await app.tap('Save');
  await expect(app.id('notes')).toContainText('Half a thought');
  await app.tap('Back');
  await app.tap('Continue draft');
  await expect(app.field('Notes')).toHaveValue(`Half a thought\n${notes}`);
  await app.tap('Save');
  await expect(app.id('notes')).toContainText('Día uno 🏖️ <b>');
  app = await closeAndReopen(app);
  await expect(app.id('trip-row')).toHaveCount(1);
  await expect(app.button('Continue draft')).toHaveCount(0);
});

test("the browser's Back asks before discarding changes", async ({ app }) => {
  await app.tap('Add trip');
  await app.fill({ Title: 'Unsaved' });
  await app.page.evaluate(() => history.back());
  await app.tap('Keep editing');
  await expect(app.field('Title')).toHaveValue('Unsaved');
  await app.page.evaluate(() => history.back());
  await app.tap('Discard');
  await expect(app.text('No trips yet')).toBeVisible();
  await expect(app.page).toHaveURL(`${app.url}/`);
});

test('a double click on Save makes one trip, and a reload keeps Detail', async ({ app }) => {
  await app.tap('Add trip');
  await app.fill({ Title: 'Once' });
  await app.button('Save').dblclick();
  await app.id('status-badge').waitFor();
  await app.page.reload();
  await app.tap('Back');
  await expect(app.id('trip-row')).toHaveCount(1);
});

test('a second tab gets a clear message, and works once the first is closed', async ({ app }) => {
  await app.addTrip({ Title: 'Rome' });
  const second = new Journal(await app.page.context().newPage(), app.url);
  await second.page.goto(app.url);
  await expect(second.text('The journal is open in another tab')).toBeVisible();
  await app.page.close();
  await second.tap('Try again');
  await expect(second.id('trip-row')).toContainText('Rome');
});

test('status turns at midnight while the page is open', async ({ app }) => {
  await app.addTrip({ Title: 'Rome', 'Start date': '2027-01-05', 'End date': '2027-01-06' });
  await expect(app.id('trip-row')).toContainText('Last day');
  await app.page.clock.fastForward('12:00:00');
  await expect(app.text('Memories')).toBeVisible();
});

test('the buttons and Enter leave the caret where typing goes on', async ({ app }) => {
  await app.tap('Add trip');
  await app.tap('Heading');
  await app.page.keyboard.type('Pack\n');
  await app.tap('Checkbox');
  await app.page.keyboard.type('Hat\nMap\n\nDone');
  await app.page.keyboard.press('ArrowUp');
  await app.page.keyboard.press('End');
  await app.page.keyboard.type('\nPen');
  await expect(app.field('Notes')).toHaveValue('# Pack\n- [ ] Hat\n- [ ] Map\n- [ ] Pen\nDone');
});

test('the list keeps its place across Detail, and scrolls to the end of a long journal', async ({ app }) => {
  await app.load(
    Array.from({ length: 3000 }, (_, index) => ({
      title: `Trip ${index}.`,
      startDate: new Date(index * 864e5).toISOString().slice(0, 10),
    })),
  );
  await app.page.mouse.move(200, 500);
  await expect(async () => {
    await app.page.mouse.wheel(0, 200_000);
    await expect(app.text('Trip 0.')).toBeInViewport({ timeout: 500 });
  }).toPass();
  expect(await app.id('trip-row').count()).toBeLessThan(40);
  await app.openTrip('Trip 1.');
  await app.tap('Back');
  await expect(app.text('Trip 1.')).toBeInViewport();
  await app.field('Search trips').pressSequentially('trip 77', { delay: 50 });
  await expect(app.field('Search trips')).toHaveValue('trip 77');
});

test('photos link once, survive a restart, and swipe and zoom in the viewer', async ({ app, openBrowser }) => {
  await app.offerPhotos(2);
  await app.tap('Add trip');
  await app.fill({ Title: 'Snaps' });
  await app.tap('Add photos');
  await app.button('Remove photo 2').waitFor();
  await app.tap('Add photos');
  await app.save();
  await app.page.context().close();

  app = await openBrowser();
  await app.page.goto(app.url);
  await expect(app.id('trip-thumbnail').locator('img')).toBeVisible();
  await app.openTrip('Snaps');
  await app.tap('Photo 1 of 2');
  await app.id('zoomed-photo').waitFor();
  await app.page.waitForTimeout(500);
  const { mouse } = app.page;
  await mouse.move(320, 400);
  await mouse.down();
  await mouse.move(60, 400, { steps: 8 });
  await mouse.up();
  await expect(app.text('2 of 2')).toBeVisible();
  await mouse.dblclick(200, 400, { delay: 40 });
  await expect(app.id('zoomed-photo')).toHaveCSS('transform', /^matrix\(2\.5,/);
  await mouse.move(20, 400);
  await mouse.down();
  await mouse.move(385, 700, { steps: 8 });
  await mouse.up();
  await expect(app.id('zoomed-photo')).toHaveCSS('transform', 'matrix(2.5, 0, 0, 2.5, 292.5, 0)');
});

test("on a small phone a tapped day's trips come into view", async ({ app }) => {
  await app.page.setViewportSize({ width: 320, height: 568 });
  await app.load([{ title: 'Fair', startDate: '2027-01-02' }]);
  await app.openTab('Calendar');
  await app.id('day-2027-01-02').click();
  const bar = await app.button('Calendar', 'tab').boundingBox();
  await expect.poll(async () => (await app.id('calendar-trip').boundingBox()).y + 40).toBeLessThan(bar.y);
});

test('a browser that cannot link files says so', async ({ app }) => {
  await app.page.evaluate(() => (window.showOpenFilePicker = undefined));
  await app.tap('Add trip');
  await app.tap('Add photos');
  await expect(app.page.getByText('This browser cannot link to a file without copying it.')).toBeVisible();
});

test('onboarding swipes or steps, with Start on every card', async ({ openBrowser }) => {
  const app = await openBrowser();
  await app.page.goto(app.url);
  await app.button('Start').waitFor();
  const { mouse } = app.page;
  for (const title of ['Three ways to look', 'Yours alone']) {
    await app.page.waitForTimeout(500);
    await mouse.move(340, 120);
    await mouse.down();
    await mouse.move(40, 120, { steps: 10 });
    await mouse.up();
    await expect(app.button(title, 'heading')).toBeInViewport({ ratio: 1 });
    await expect(app.button('Start')).toBeVisible();
  }
  await app.page.reload();
  await app.button('Next').dblclick({ delay: 50 });
  await expect(app.page.getByText('backup is off until you turn it on')).toBeInViewport({ ratio: 1 });
});

test('Countries counts a road trip, passes axe, and leads to the trip and back', async ({ app }) => {
  const bed = (date, label) => ({ date, plan: '', diary: '', stops: [{ place: { label }, overnight: true }] });
  const days = [bed('2026-06-07', 'Bled, Slovenia'), bed('2026-06-12', 'Rovinj, Croatia')];
  const place = { label: 'Salzburg, Austria' };
  const trip = { id: 'road', title: 'Alps to the sea', startDate: '2026-06-05', endDate: '2026-06-16', place, days };
  await app.restore(JSON.stringify({ schemaVersion: 3, trips: [trip] }));
  await app.tap('Countries');
  await expect(app.id('country-row')).toHaveText([
    /^Slovenia6 days · 5 nights/,
    /^Croatia5 days · 4 nights/,
    /^Austria3 days · 2 nights/,
  ]);
  const { violations } = await new AxeBuilder({ page: app.page }).setLegacyMode().analyze();
  expect(violations.filter(({ impact }) => impact === 'serious' || impact === 'critical')).toEqual([]);
  await app.id('country-row').nth(1).click();
  await expect(app.button('Croatia', 'heading')).toBeVisible();
  await app.text('Alps to the sea').click();
  await app.id('status-badge').waitFor();
  await app.tap('Back');
  await app.tap('Back');
  await expect(app.id('country-row').first()).toBeVisible();
});
