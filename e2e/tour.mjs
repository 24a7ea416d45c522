const LONG_TITLE = 'Christmas markets with the whole extended family, from Vienna to Prague and back';

export const place = (city, country, lat, lon) => ({
  label: `${city}, ${country}`,
  city,
  country,
  lat,
  lon,
  source: 'geocoded',
});

/** Invented trips around 6 January 2027. */
const TRIPS = [
  {
    title: 'Winter in Kyoto',
    startDate: '2027-01-02',
    endDate: '2027-01-12',
    place: place('Kyoto', 'Japan', 35.01, 135.77),
    companions: ['Ana', 'Tom'],
    budget: 320000,
    currency: 'JPY',
    description: 'Temples in the cold, and a day in Nara.',
    notes:
      '# Bookings\n- [x] Rail passes\n- [x] Ryokan, two nights\n- [ ] Tea ceremony\n\n# Thursday\nFushimi Inari at dawn, then lunch at the market.',
    days: [
      { date: '2027-01-05', diary: 'Snow on the Golden Pavilion, and *nobody* else there.' },
      {
        date: '2027-01-06',
        plan: '**Nara** for the day\n- [x] Train at 08:40\n- [ ] Tickets: https://example.org/nara/temple/tickets/for-two-adults\n\n| Time | What |\n|---|---|\n| 10:00 | Deer park |\n| 13:00 | Noodles by the pond |\n\n> Ryokan: +81 75 555 0142',
      },
      { date: '2027-01-07', plan: 'Tea in Uji\n1. Byōdō-in\n   - the garden first' },
    ],
  },
  {
    title: 'Coast weekend',
    startDate: '2027-01-22',
    endDate: '2027-01-24',
    place: place('Porto', 'Portugal', 41.15, -8.61),
  },
  ...['Fair', 'Dinner', 'Concert', 'Party'].map((title) => ({ title, startDate: '2026-11-07' })),
  {
    title: LONG_TITLE,
    startDate: '2026-12-19',
    endDate: '2026-12-29',
    rating: 5,
    place: place('Vienna', 'Austria', 48.21, 16.37),
    companions: ['Maximiliana Wolfeschlegelsteinhausenberg'],
    budget: 999999999999.99,
    currency: 'EUR',
    days: [{ date: '2026-12-19', plan: 'Rathausplatz', diary: 'Too much punch.' }],
    photos: [{ assetId: 'on another phone' }],
  },
];

async function visitDays(app, stop, name) {
  await app.openTab('Days');
  await app.button('Write plan').first().waitFor();
  await stop(`days-${name}`);
  await app.page
    .getByTestId(/^trip-day-(2027-01-06|2027-01-22|2026-12-19)/)
    .getByLabel('Write plan')
    .click();
  await app.field('Text').waitFor();
  await stop(`writer-${name}`);
  if (name === 'ongoing') {
    await app.tap('Change day');
    await stop('change-day');
    await app.tap('Close');
  }
  await app.tap('Cancel');
}

async function visitVersions(app, stop) {
  const write = () => app.id('trip-day-2027-01-22').getByLabel('Write plan').click();
  for (const Text of [
    'Ribeira, then across the bridge to Gaia for the cellars.\n\nDinner by the river at eight.',
    'x',
  ]) {
    await write();
    await app.fill({ Text });
    await app.tap('Save');
  }
  await app.text('Plan changed').waitFor();
  await stop('typed-over');
  await write();
  await app.button('Earlier versions').waitFor();
  await stop('writer-versions');
  await app.tap('Earlier versions');
  await stop('versions');
  await app.id('version-row').last().click();
  await app.tap('Save');
  await app.button('Undo').waitFor();
  await app.page.clock.fastForward(8000);
}

/** Goes through every screen, sheet and dialog as a new user would, stopping at each. */
export async function tour(app, stop) {
  await app.page.goto(app.url);
  await app.button('Start').waitFor();
  await stop('onboarding');
  await app.tap('Start');
  await app.text('No trips yet').waitFor();
  await stop('empty');
  await app.load(TRIPS);
  await stop('restored');
  await app.tap('Dismiss');
  await app.text('Restored 7 trips').waitFor({ state: 'hidden' });
  await stop('trips');
  await app.tap('Filter');
  await app.tap('2026', 'radio');
  await stop('filter');
  await app.tap('Show trips');
  await stop('totals');
  await app.tap('Clear filters');
  await app.openTrip('Kyoto');
  await app.id('status-badge').waitFor();
  await stop('detail');
  await app.tap('Add note');
  await app.field('Text').waitFor();
  await stop('notes');
  await app.tap('Cancel');
  await visitDays(app, stop, 'ongoing');
  await app.tap('More actions');
  await stop('menu');
  await app.tap('Delete', 'menuitem');
  await app.text('Delete this trip?').waitFor();
  await stop('confirm');
  await app.page.getByRole('dialog').getByRole('button', { name: 'Cancel' }).click();
  await app.tap('Back');
  await app.openTrip('Coast');
  await app.id('status-badge').waitFor();
  await stop('upcoming');
  await visitDays(app, stop, 'empty');
  await app.tap('Paste a plan');
  await app.fill({
    Text: 'Take the early train.\n\nDay 1: Ribeira\n- [ ] Port cellar\n\nDay 2: Foz\n\nDay 4: One more day',
  });
  await stop('paste');
  await app.tap('Preview');
  await stop('preview');
  await app.tap('Add to trip');
  await app.button('Undo').waitFor();
  await stop('undo');
  await app.page.clock.fastForward(8000);
  await visitDays(app, stop, 'upcoming');
  await visitVersions(app, stop);
  await app.tap('Back');
  await app.fill({ 'Search trips': 'maxi' });
  await app.page.getByText('With:').waitFor();
  await stop('search');
  await app.openTrip('Christmas');
  await app.text('Photo unavailable').waitFor();
  await stop('memory');
  await visitDays(app, stop, 'past');
  await app.openTab('Overview');
  await app.offerPhotos(2);
  await app.tap('Edit');
  await app.field('Title').waitFor();
  await stop('editor');
  await app.tap('Add photos');
  await app.tap('Make first: photo 2');
  await stop('editor-photos');
  await app.tap('Address');
  await app.fill({ 'Search address': 'por' });
  await app.id('place-result').first().waitFor();
  await stop('address');
  await app.tap('Enter address manually');
  await stop('manual-address');
  await app.tap('Close');
  await app.tap('Discard');
  await app.save();
  await app.button('Photo 1 of 3').scrollIntoViewIfNeeded();
  await stop('photos');
  await app.tap('Photo 1 of 3');
  await stop('viewer');
  await app.tap('Close');
  await app.tap('Back');
  await app.tap('Add trip');
  await app.fill({ 'End date': '2001-02-30', Budget: '5' });
  await app.tap('Save');
  await app.text('Enter a title').waitFor();
  await stop('errors');
  await app.page.waitForTimeout(1000);
  await app.page.goto(app.url);
  await app.button('Continue draft').waitFor();
  await stop('draft');
  await app.openTab('Calendar');
  await stop('calendar');
  await app.tap('January 2027');
  await app.tap('Previous year');
  await stop('months');
  await app.tap('November');
  await app.id('day-2026-11-07').click();
  await stop('calendar-day');
  await app.openTab('Map');
  await app.id('map-pin').first().waitFor();
  await stop('map');
  // A group zooms until its pins part.
  while ((await app.id('map-card').count()) === 0) await app.id('map-pin').first().click();
  await stop('map-card');
  await app.openTab('Settings');
  await stop('settings');
  await app.tap('Gold', 'radio');
  await app.tap('Backup', 'switch');
  await app.tap('Back up now');
  await app.text('Backed up 7 trips').waitFor();
  await app.page.getByText(/^Version /).scrollIntoViewIfNeeded();
  await stop('settings-foot');
  await app.tap('Restore');
  await app.id('backup-row').first().waitFor();
  await stop('restore');
  await app.id('backup-row').first().click();
  await app.button('Replace').waitFor();
  await stop('replace');
  await app.tap('Cancel');
  await app.tap('Back');
  await app.openTab('Trips');
  await app.openTrip('Kyoto');
  await app.deleteOpenTrip();
  await app.openTab('Settings');
  await app.page.clock.fastForward(8000);
  await app.tap('Recently deleted');
  await app.button('Put back').waitFor();
  await stop('deleted');
  await app.tap('Back');
  await app.chooseFile('Import trips', 'Trip,From,To,Cost,Visa\nRome,03/04/2020,05/04/2020,$900,none\nOslo,soon,,,');
  await app.page.getByRole('radio', { name: 'Day first' }).click();
  await app.field('Currency').waitFor();
  await stop('import-questions');
  await app.field('Currency').selectOption('USD');
  await app.page.getByRole('checkbox').scrollIntoViewIfNeeded();
  await stop('import');
  await app.tap('Import');
  await app.tap('Undo');
  await app.openTrip('Coast');
  await app.tap('More actions');
  await app.tap('Export trip', 'menuitem');
  await stop('export');
}
