import { fireEvent, screen } from '@testing-library/react-native';
import { addTrip, fill, launch, openTrip, pickDay, stored, tap, valueOf, wait } from '@/test/app';
import { aTrip } from '@/test/trips';

async function leave(label) {
  fireEvent(screen.getByLabelText(label), 'blur');
  await wait();
}

test('postponing a saved trip keeps its nights, and says so', async () => {
  await launch({ trips: [aTrip({ title: 'Long', startDate: '2027-01-06', endDate: '2027-01-27' })] });
  await openTrip('Long');
  await tap('Edit');
  await fill({ 'Start date': '2027-01-20' });
  expect(screen.getByText('The end moved with the start.')).toBeVisible();
  await tap('Save');
  expect(stored('SELECT end_date FROM trips')).toEqual([{ end_date: '2027-02-10' }]);
});

test('a range fills both fields, and a field that is left shows its day or its error', async () => {
  await launch();
  await tap('Add trip');
  expect(screen.queryByText('ongoing')).toBeNull();
  await fill({ 'Start date': 'Aug 2014' });
  await leave('Start date');
  expect(screen.getByRole('alert')).toHaveTextContent('Add the day');
  await tap('Pick the first day');
  expect([await pickDay('2014-08-05'), screen.queryByRole('alert')]).toEqual(['2014-08-01', null]);
  await fill({ 'Start date': 'Dec 24-28' });
  await leave('Start date');
  expect(['Start date', 'End date'].map(valueOf)).toEqual(['Dec 24, 2026', 'Dec 28, 2026']);
});

test('Save asks first about a trip of 90 years', async () => {
  await launch();
  await addTrip({ Title: 'Slip', 'Start date': '2014-08-05', 'End date': '8/12/2104' });
  expect([screen.getByText('Save a trip of 90 years?'), stored('SELECT * FROM trips')]).toEqual([
    expect.anything(),
    [],
  ]);
  await tap('Save anyway');
  expect(stored('SELECT * FROM trips')).toHaveLength(1);
});
