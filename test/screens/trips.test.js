import { screen } from '@testing-library/react-native';
import { appState, button, deleteOpenTrip, fill, launch, listed, openTrip, stored, tap, wait } from '@/test/app';
import { newDatabase } from '@/test/fakes/sqlite';
import { phone } from '@/test/phone';
import { takePhoto } from '@/test/platform';
import { aPlace, aTrip, linksTo, someTrips } from '@/test/trips';

describe('status', () => {
  const trips = [aTrip({ title: 'June', startDate: '2027-06-10', endDate: '2027-06-12' })];

  test('turns at local midnight', async () => {
    await launch({ trips, now: '2027-06-12T23:59:00-07:00' });
    expect(screen.getByTestId('trip-row')).toHaveTextContent(/ongoingLast day/);
    await wait(60_000);
    expect(listed()[0]).toBe('Memories');
  });

  test('is right on return to the foreground, though no timer ran', async () => {
    await launch({ trips, now: '2027-06-01T12:00:00Z' });
    jest.setSystemTime(new Date('2027-06-11T12:00:00Z'));
    await appState('active');
    expect(screen.getByTestId('trip-row')).toHaveTextContent(/ongoingDay 2 of 3/);
  });

  test('follows a change of zone while the app runs', async () => {
    await launch({ trips, now: '2027-06-09T20:00:00Z' });
    await openTrip('June');
    expect(screen.getByTestId('status-badge')).toHaveTextContent('upcoming');
    phone.zone = 'Asia/Tokyo';
    await wait(60_000);
    expect(screen.getByTestId('status-badge')).toHaveTextContent('ongoing');
  });
});

test('search lists titles and addresses by section, then mentions with their words, or no matches', async () => {
  await launch({
    trips: [
      aTrip({ title: 'São Paulo', startDate: '2027-02-01' }),
      aTrip({ title: 'Beach', place: aPlace('São Sebastião') }),
      aTrip({ title: 'Lisbon', startDate: '2019-04-01', notes: 'Climb to São Jorge at dusk', companions: ['Inês'] }),
      aTrip({ title: 'Oslo' }),
    ],
  });
  await fill({ 'Search trips': 'SAO' });
  expect(listed()).toEqual([
    'Upcoming',
    'São Paulo',
    'Memories',
    '2020 · 1 trip · 2 nights',
    'Beach',
    'Also mentioned in',
    'Lisbon',
  ]);
  expect(screen.getByText('Notes: Climb to São Jorge at dusk')).toBeVisible();
  await fill({ 'Search trips': '2019 ines' });
  expect(button(/Lisbon/)).toHaveTextContent(/With: InêsYear: 2019$/);
  await fill({ 'Search trips': 'atlantis' });
  expect([screen.getByText('No matches'), screen.queryByText('No trips yet')]).toEqual([expect.anything(), null]);
  await tap('Clear search');
  expect(screen.getAllByTestId('trip-row')).toHaveLength(4);
});

test('a long list mounts, and looks up photos for, only the rows in view', async () => {
  phone.photoAccess = 'all';
  await launch({ trips: someTrips(2000).map((trip) => ({ ...trip, photos: linksTo([takePhoto(trip.id)]) })) });
  expect(screen.getByTestId('year-label')).toHaveTextContent('2020 · 2,000 trips · 2 nights');
  expect(screen.getAllByTestId('trip-row').length).toBeLessThan(25);
  expect(new Set(phone.photoLookUps).size).toBe(screen.getAllByTestId('trip-row').length);
});

test('notes show as typed, and a tick saves and shows in the row', async () => {
  const text = `<b>"bold"</b> & 'مرحبا' 👩‍👩‍👧`;
  await launch({
    trips: [aTrip({ title: 'Plan', startDate: '2027-02-01', notes: `# Pack\r\n- [ ] ${text}\r\n- [x] Hat\n${text} ` })],
  });
  expect(screen.getByLabelText('1 of 2 done')).toHaveTextContent('1/2 ✓');
  await openTrip('Plan');
  expect(button('Pack', 'heading')).toBeVisible();
  expect(screen.getAllByText(text).map((node) => node.props.selectable)).toEqual([true, true]);
  await tap(text, 'checkbox');
  expect(button(text, 'checkbox')).toBeChecked();
  expect(stored('SELECT notes FROM trips')).toEqual([{ notes: `# Pack\r\n- [x] ${text}\r\n- [x] Hat\n${text} ` }]);
  await tap('Back');
  expect(screen.getByTestId('trip-row')).toHaveTextContent(/2\/2 ✓/);
});

test('a memory is rated on its page, and an unrated one has no stars', async () => {
  await launch({ trips: [aTrip({ title: 'Rome' })] });
  expect(screen.getByTestId('trip-row')).not.toHaveTextContent(/★/);
  await openTrip('Rome');
  expect(screen.queryByLabelText('3 stars')).toBeNull();
  await tap('Rate');
  await tap('3 stars', 'radio');
  await tap('Back');
  expect(screen.getByTestId('trip-row')).toHaveTextContent(/Rome★★★[^★]/);
});

test('Undo brings a deleted trip back whole, and once it has passed the trip is gone', async () => {
  const everything = () =>
    ['SELECT * FROM trips', 'SELECT * FROM places', 'SELECT asset_id, sort_index FROM photo_links'].map(stored);
  await launch({ trips: [aTrip({ title: 'Rome', place: aPlace('Rome'), photos: linksTo(['A', 'B']) })] });
  const before = everything();
  const remove = async () => {
    await openTrip('Rome');
    await deleteOpenTrip();
  };
  await remove();
  expect(everything()).toEqual([[], [], []]);
  await tap('Undo');
  expect(everything()).toEqual(before);
  await remove();
  await wait(8000);
  expect([screen.queryByText('Undo'), everything()]).toEqual([null, [[], [], []]]);
});

test('a database from a newer app gets a clear screen', async () => {
  phone.database = await newDatabase();
  phone.database.run('PRAGMA user_version = 2000');
  await launch();
  expect(screen.getByText('Update the app to open this journal')).toBeVisible();
});

test('a database that will not open says why, is not wiped, and can be tried again', async () => {
  await launch({ trips: [aTrip({ title: 'Rome' })] });
  phone.onSql = () => Promise.reject(new Error('disk I/O error'));
  await launch();
  expect(screen.getByText(/^Nothing has been changed or removed. The storage did not answer/)).toBeVisible();
  phone.onSql = null;
  await tap('Try again');
  expect(listed()).toContain('Rome');
});
