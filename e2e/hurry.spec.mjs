import { generateTrips } from '../bench/generate.mjs';
import { expect, test } from './fixtures.mjs';

/** Taps twice at a human pace, and returns how many of the taps reached the app. */
async function doubleTap(app, target, gap = 60) {
  await target.hover();
  const { mouse } = app.page;
  await app.page.evaluate(() => {
    window.reached = [];
    onpointerdown = (event) => window.reached.push(event.target.closest('#root, [aria-modal]') !== null);
  });
  for (const clickCount of [1, 2]) {
    await mouse.down({ clickCount });
    await mouse.up({ clickCount });
    await new Promise((resolve) => setTimeout(resolve, gap));
  }
  return app.page.evaluate(() => window.reached.filter(Boolean).length);
}

test('a long journal restores over a short one after Calendar and Map were visited', async ({ app }) => {
  await app.addTrip({ Title: 'Only' });
  await app.openTab('Calendar');
  await app.openTab('Map');
  for (const size of [31, 2, 400]) {
    await app.load(generateTrips(size, size));
    await expect(app.id('trip-row').first()).toBeVisible();
  }
});

test('the second tap of a double tap reaches nothing that the first brought up', async ({ openBrowser }) => {
  const app = await openBrowser();
  const once = async (target) => expect(await doubleTap(app, target)).toBe(1);
  await app.page.goto(app.url);
  await once(app.button('Start'));
  await expect(app.button('Trips', 'tab')).toHaveAttribute('aria-selected', 'true');
  await app.openTab('Calendar');
  await once(app.id('day-2027-01-04'));
  await app.offerPhotos(3);
  await app.fill({ Title: 'Snaps' });
  await app.tap('Add photos');
  await once(app.button('Remove photo 1'));
  await once(app.button('Save'));
  await app.tap('Photo 1 of 2');
  await once(app.button('Close'));
  await expect(app.page.getByRole('menu')).toHaveCount(0);
  await app.tap('Back');
  await app.openTab('Trips');
  await once(app.id('trip-row'));
  await app.tap('Back');
  for (const Title of ['One', 'Two']) {
    await app.tap('Add trip');
    await app.fill({ Title });
    await app.tap('Cancel');
    await app.tap('Keep as draft');
  }
  await once(app.button('Discard draft').first());
  await expect(app.button('Discard draft')).toHaveCount(1);
  await app.openTab('Settings');
  await app.tap('Backup', 'switch');
  await app.tap('Back up now');
  await app.text('Backed up 1 trip').waitFor();
  await app.tap('Restore');
  await once(app.id('backup-row').first());
  await once(app.button('Cancel'));
  await expect(app.page.getByRole('dialog')).toHaveCount(0);
});

test('quick taps on what stays in place all count, and so do keys', async ({ app }) => {
  await app.addTrip({ Title: 'List', Notes: '- [ ] a\n- [ ] b\n- [ ] c' });
  await app.openTrip('List');
  await app.button('a', 'checkbox').hover();
  for (const box of await app.page.getByRole('checkbox').all()) await box.click({ force: true });
  await expect(app.page.getByRole('checkbox', { checked: true })).toHaveCount(3);
  await app.tap('More actions');
  await app.button('Delete', 'menuitem').press('Enter');
  await app.button('Cancel').press('Enter');
  await app.tap('Back');
  await app.openTab('Calendar');
  expect(await doubleTap(app, app.button('Next month'))).toBe(2);
  await expect(app.text('March 2027')).toBeVisible();
});

for (const [width, height] of [
  [375, 667],
  [320, 568],
]) {
  test(`at ${width}x${height} a double tap on a day with a trip opens its list and nothing else`, async ({ app }) => {
    await app.page.setViewportSize({ width, height });
    const days = ['2027-01-05', '2027-01-13', '2027-01-21'];
    await app.load(days.map((startDate) => ({ title: `From ${startDate}`, startDate })));
    await app.text('Restored 3 trips').waitFor({ state: 'hidden' });
    await app.openTab('Calendar');
    for (const [index, gap] of [20, 150, 300].entries()) {
      expect(await doubleTap(app, app.id(`day-${days[index]}`), gap)).toBe(1);
      await expect(app.id('calendar-trip')).toContainText(`From ${days[index]}`);
      await expect(app.field('Title')).toHaveCount(0);
    }
  });
}

test('a double tap on a star or a filter chooses it, and does not clear it again', async ({ app }) => {
  await app.load([{ title: 'Rated', startDate: '2026-03-01', rating: 5 }]);
  await app.openTrip('Rated');
  const choose = async (name) => {
    expect(await doubleTap(app, app.button(name, 'radio'))).toBe(1);
    await expect(app.button(name, 'radio')).toBeChecked();
  };
  await choose('4 stars');
  await app.tap('Edit');
  await app.field('Title').waitFor();
  await choose('2 stars');
  await app.save();
  await app.tap('Back');
  await app.tap('Filter');
  await choose('2026');
});

test("the browser's Back closes a sheet and stays on its screen", async ({ app }) => {
  await app.tap('Add trip');
  await app.tap('Address');
  await app.page.evaluate(() => history.back());
  await expect(app.field('Search address')).toHaveCount(0);
  await expect(app.button('Save')).toBeVisible();
});
