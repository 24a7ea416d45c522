import { place } from './tour.mjs';

const bed = (at) => ({ place: at, overnight: true });

/** Invented trips around 6 January 2027. */
const TRIPS = [
  {
    title: 'Alps to the sea',
    startDate: '2027-01-02',
    endDate: '2027-01-13',
    place: place('Salzburg', 'Austria', 47.8, 13.04),
    days: [
      { date: '2027-01-03', stops: [{ place: place('Hallstatt', 'Austria', 47.56, 13.65), overnight: false }] },
      {
        date: '2027-01-04',
        plan: 'Days 3-7: Around the lake\n- [ ] Row to the island',
        stops: [bed({ ...place('Bled', 'Slovenia', 46.37, 14.11), label: 'Guesthouse above the old rowing club' })],
      },
      { date: '2027-01-06', stops: [{ place: place('Bohinj', 'Slovenia', 46.28, 13.89), overnight: false }] },
      { date: '2027-01-09', plan: 'To the coast', stops: [bed(place('Rovinj', 'Croatia', 45.08, 13.64))] },
    ],
  },
  { title: 'Weekend', startDate: '2026-10-16', endDate: '2026-10-18', place: place('Porto', 'Portugal', 41.15, -8.61) },
  { title: 'Fair', startDate: '2026-05-02', place: { label: 'Leipzig, Germany', source: 'manual' } },
  { title: 'Somewhere', startDate: '2025-05-02' },
];

/** Goes through all that stops add to the app, stopping at each screen and sheet. */
export async function roadTour(app, stop) {
  await app.start();
  await app.load(TRIPS, 3);
  await app.tap('Dismiss');
  await app.text('Restored 4 trips').waitFor({ state: 'hidden' });
  await stop('road-trips');
  await app.openTrip('Alps');
  await app.id('bed-row').waitFor();
  await stop('road-today');
  await app
    .id('route-stay')
    .last()
    .evaluate((row) => row.scrollIntoView({ block: 'center' }));
  await stop('road-route');
  await app.openTab('Days');
  const today = app.id('trip-day-2027-01-06');
  await today.getByTestId('stop-row').waitFor();
  await stop('road-days');
  await today.getByLabel('Day actions').click();
  await app.button('Add stop', 'menuitem').waitFor();
  await stop('road-day-menu');
  await app.tap('Add stop', 'menuitem');
  await app.id('own-place').first().waitFor();
  await stop('road-add-stop');
  await app.id('own-place').first().click();
  await app.button('Undo').waitFor();
  await app.page.clock.fastForward(8000);
  await today.getByTestId('stop-row').first().click();
  await app.button('Remove stop').waitFor();
  await stop('road-stop');
  await app.tap('Close');
  await app.tap('Back');
  await app.openTrip('Weekend');
  await app.id('status-badge').waitFor();
  await stop('road-weekend');
  await app.tap('Back');
  await app.tap('Countries');
  await app.id('country-row').first().waitFor();
  await stop('road-countries');
  await app.id('country-row').first().click();
  await stop('road-country');
  await app.page.goto(app.url);
  await app.openTab('Map');
  await app.id('map-pin').first().waitFor();
  await stop('road-map');
  await app.tap('Find pins');
  await app.button('Add pins').waitFor();
  await stop('road-find-pins');
  await app.tap('Add pins');
  await app.button('Undo').waitFor();
  await app.page.clock.fastForward(8000);
  await app.id('map-pin').first().click();
  await stop('road-map-zoomed');
}
