import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from './fixtures.mjs';
import { place } from './tour.mjs';

const BLED = place('Bled', 'Slovenia', 46.37, 14.11);
const STOPS = [BLED, BLED, place('Trieste', 'Italy', 45.65, 13.78), place('Rovinj', 'Croatia', 45.08, 13.64)];

const ROAD_TRIP = {
  title: 'To the sea',
  startDate: '2026-07-01',
  endDate: '2026-07-12',
  place: place('Salzburg', 'Austria', 47.8, 13.04),
  days: STOPS.map((place, index) => ({ date: `2026-07-0${index + 2}`, stops: [{ place, overnight: true }] })),
};

const TOWNS = [
  BLED,
  place('Radovljica', 'Slovenia', 46.34, 14.27),
  place('Lisbon', 'Portugal', 38.72, -9.14),
  place('Paris', 'France', 48.86, 2.35),
  place('Rome', 'Italy', 41.9, 12.5),
  place('Oslo', 'Norway', 59.91, 10.75),
  place('Tokyo', 'Japan', 35.68, 139.69),
  place('Sydney', 'Australia', -33.87, 151.21),
  place('Lima', 'Peru', -12.05, -77.04),
  place('Seattle', 'United States', 47.61, -122.33),
];

const trips = [
  ROAD_TRIP,
  ...TOWNS.map((place) => ({ title: `${place.city} days`, startDate: '2025-05-01', endDate: '2025-05-04', place })),
].map((trip, index) => ({ id: `trip-${index}`, ...trip }));

for (const viewport of [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
]) {
  test(`offline at ${viewport.width}, a route shows whole and the Map zooms to a stop's day`, async ({
    openBrowser,
  }, testInfo) => {
    const app = await (await openBrowser('profile', { viewport })).start();
    const { page } = app;
    const check = async (name) => {
      await page.waitForTimeout(600);
      await page.screenshot({ path: testInfo.outputPath(`${name}.png`) });
      expect
        .soft((await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa', 'wcag21aa']).analyze()).violations, name)
        .toEqual([]);
    };
    await app.restore(JSON.stringify({ schemaVersion: 3, trips }));
    await page.context().setOffline(true);

    await app.openTrip('To the sea');
    await expect(app.id('detail-pin')).toHaveText([/Salzburg/, /Bled/, /Trieste/, /Rovinj/]);
    await app.id('plain-map').scrollIntoViewIfNeeded();
    await check('overview');
    await app.tap('Back');

    await app.openTab('Map');
    await expect(app.id('map-pin').first()).toBeVisible();
    const everything = await app.id('map-pin').allInnerTexts();
    const [first, last] = await Promise.all(['All', 'Memories'].map((name) => app.button(name, 'radio').boundingBox()));
    expect(last.y).toBe(first.y);
    await check('world');

    await app.id('map-pin').first().dblclick();
    await expect(app.button('Zoom out')).toBeVisible();
    await expect(app.id('map-card')).toHaveCount(0);
    await check('zoomed');

    const nearBled = page.getByRole('button', { name: /trips near Bled/ });
    for (let taps = 1; taps < 7 && (await app.id('map-card').count()) === 0; taps++) {
      await ((await nearBled.count()) > 0 ? nearBled : app.id('map-pin').first()).click();
      await check(`tap-${taps}`);
    }
    await expect(app.id('map-card')).toHaveText([/To the sea.*Bled · Day 2/, /Bled days/]);
    await app.id('map-card').first().click();
    await expect(app.id('trip-day-2026-07-02')).toBeInViewport();
    await app.tap('Back');
    await app.tap('Zoom out');
    await expect(app.id('map-pin')).toHaveText(everything, { useInnerText: true });
  });
}
