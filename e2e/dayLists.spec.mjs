import { expect, test } from './fixtures.mjs';

const dayFromToday = (days) => new Date(Date.UTC(2027, 0, 6 + days)).toISOString().slice(0, 10);

/** How many points at the start of an item's list, as it is scrolled now, no item covers. */
const blankAtStart = (item) =>
  item.evaluate((node) => {
    let list = node;
    const scrolls = ({ overflowX, overflowY }) => overflowX === 'auto' || overflowY === 'auto';
    while (!scrolls(getComputedStyle(list))) list = list.parentElement;
    const edge = getComputedStyle(list).overflowX === 'auto' ? 'left' : 'top';
    const starts = [...list.querySelectorAll('button')].map((one) => one.getBoundingClientRect()[edge]);
    return Math.max(0, Math.round(Math.min(...starts) - list.getBoundingClientRect()[edge]));
  });

for (const [width, height] of [
  [320, 568],
  [390, 844],
  [1024, 1366],
]) {
  test(`at ${width}x${height} the date strip and "Change day" show the day in hand and leave no blank`, async ({
    app,
  }) => {
    await app.page.setViewportSize({ width, height });
    const cases = [
      [6, 7],
      [10, 10],
      [14, 14],
      [32, 32],
      [33, 33],
      [200, 400],
      [400, 400],
    ];
    await app.load(
      cases.map(([day, length]) => ({
        title: `On ${day} of ${length}`,
        startDate: dayFromToday(1 - day),
        endDate: dayFromToday(length - day),
        days: [
          { date: dayFromToday(-1), plan: '**Ferry** at nine\nThen lunch', diary: 'Rain' },
          { date: dayFromToday(0), plan: 'Museum' },
        ],
      })),
    );
    for (const [day, length] of cases) {
      await app.fill({ 'Search trips': `On ${day} of ${length}` });
      await app.openTrip(`On ${day} of ${length}`);
      await app.openTab('Days');
      const inStrip = app.button('Go to Wed, Jan 6, 2027');
      await expect(inStrip).toBeInViewport();
      await expect.poll(() => blankAtStart(inStrip)).toBe(0);

      await app.id('trip-day-2027-01-06').getByLabel('Write plan').click();
      await app.tap('Change day');
      const rows = app.page.getByRole('dialog').getByRole('button', { name: /^Day \d/ });
      const inChooser = rows.filter({ hasText: /Museum$/ });
      await expect(inChooser).toBeInViewport();
      await expect(rows.filter({ hasText: /Ferry at nine$/ })).toBeInViewport();
      await expect.poll(() => blankAtStart(inChooser)).toBe(0);
      if (length <= 14) await expect(rows).toHaveCount(length);
      await app.tap('Close');
      await app.tap('Cancel');
      await app.tap('Back');
    }
  });
}
