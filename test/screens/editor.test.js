import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Profiler } from 'react';
import * as fieldParts from '@/components/kit/Field';
import {
  addTrip,
  button,
  fill,
  launch,
  listed,
  openTrip,
  pickCurrency,
  pickDay,
  stored,
  tap,
  textOf,
  valueOf,
  wait,
} from '@/test/app';
import { phone } from '@/test/phone';
import { aPlace, aTrip, linksTo } from '@/test/trips';

const errors = () => screen.queryAllByRole('alert').map(textOf);

test('every field is saved and shown in the regional form, a half-typed companion too', async () => {
  Object.assign(phone, { locale: 'de-DE', currency: 'EUR' });
  await launch();
  await tap('Add trip');
  await fill({
    Title: ' Harz ',
    'Start date': '3.5.2027',
    'End date': '9 Mai 2027',
    Description: 'Wandern',
    Budget: '1.234,5',
  });
  expect(screen.getByTestId('field-Start date')).toHaveTextContent(/Mo\., 3\. Mai 2027/);
  await fill({ Companions: 'Ana,' });
  await fill({ Companions: 'Tom' });
  await pickCurrency('EUR');
  await tap('4 stars', 'radio');
  await tap('Save');
  for (const text of [
    'Harz',
    '6 nights',
    '3. Mai – 9. Mai 2027',
    'Wandern',
    'Ana, Tom',
    '1.234,50 EUR',
    '★★★★ 4 of 5',
  ]) {
    expect(screen.getByText(text)).toBeVisible();
  }
  await tap('Edit');
  expect(valueOf('Budget')).toBe('1234,50');
  await fill({ Title: 'Brocken' });
  await tap('Save');
  await tap('Back');
  expect(listed()).toEqual(['Upcoming', 'Brocken']);
});

test('all errors show together, nothing is cut, and each clears when it is mended from any field', async () => {
  await launch();
  await addTrip({
    'Start date': '2027-03-10',
    'End date': '2027-03-09',
    Description: 'x'.repeat(2003),
    Budget: '1.005',
  });
  expect(errors()).toEqual([
    'Enter a title',
    'End date must be on or after the start date',
    'Use at most 2,000 characters (3 too many)',
    expect.stringContaining('could be thousands or decimals'),
    'Pick a currency',
  ]);
  expect(valueOf('Description')).toHaveLength(2003);
  await fill({ Title: 'Mended', 'Start date': '2027-03-01', Description: '', Budget: '' });
  expect(errors()).toEqual([]);
  await fill({ 'Start date': '2001-02-30' });
  expect(errors()).toEqual(['February 2001 has no day 30']);
});

test('the end follows the start until it is set, and its picker opens there', async () => {
  await launch();
  await tap('Add trip');
  await fill({ 'Start date': '2014-08-05' });
  expect(valueOf('End date')).toBe('2014-08-06');
  await tap('Pick the last day');
  expect(await pickDay('2014-08-07')).toBe('2014-08-06');
  await fill({ 'End date': '2014-08-20', 'Start date': '2014-08-10' });
  expect(valueOf('End date')).toBe('2014-08-20');
});

test.each(['Asia/Kolkata', 'Pacific/Kiritimati'])(
  'a day picked in %s is stored and shown as that day, also in another zone',
  async (zone) => {
    phone.zone = zone;
    await launch();
    await tap('Add trip');
    await tap('Pick the first day');
    expect(await pickDay('2027-10-30')).toBe('2027-01-07');
    await fill({ Title: 'Diwali' });
    await tap('Save');
    expect(stored('SELECT start_date FROM trips')).toEqual([{ start_date: '2027-10-30' }]);
    phone.zone = 'Pacific/Pago_Pago';
    await wait(60_000);
    expect(screen.getByText(/^Oct 30 – .*2027$/)).toBeVisible();
  },
);

test('a double tap on Save makes one trip', async () => {
  await launch();
  await tap('Add trip');
  await fill({ Title: 'Once' });
  fireEvent.press(button('Save'));
  await tap('Save');
  expect(stored('SELECT title FROM trips')).toEqual([{ title: 'Once' }]);
  expect(button('Once', 'heading')).toBeVisible();
});

test('a failed save keeps the form and says why, and works on the next try', async () => {
  await launch();
  phone.onSql = (source) => {
    if (source.includes('INTO trip_words')) throw new Error('database or disk is full');
  };
  await addTrip({ Title: 'Precious' });
  expect([errors(), valueOf('Title')]).toEqual([
    ['The trip was not saved. This device is out of storage space. Free some, then try again'],
    'Precious',
  ]);
  expect([stored('SELECT * FROM trips'), stored('SELECT * FROM drafts').length]).toEqual([[], 1]);
  phone.onSql = null;
  await tap('Save');
  expect([stored('SELECT title FROM trips'), stored('SELECT * FROM drafts')]).toEqual([[{ title: 'Precious' }], []]);
});

test('Cancel and back ask before discarding changes, and only when there are some', async () => {
  await launch({ trips: [aTrip({ title: 'Rome' })] });
  await openTrip('Rome');
  await tap('Edit');
  await fill({ Title: 'Roma' });
  await fill({ Title: 'Rome' });
  await tap('Cancel');
  await tap('Edit');
  await fill({ Title: 'Roma' });
  act(() => router.back());
  await wait();
  await tap('Keep editing');
  expect(valueOf('Title')).toBe('Roma');
  await wait(1000);
  await tap('Cancel');
  await tap('Discard');
  expect(button('Rome', 'heading')).toBeVisible();
  expect(stored('SELECT * FROM drafts')).toEqual([]);
});

test('"Save and add another" offers the people again, keeps the currency, starts near the last dates, and names overlaps', async () => {
  await launch({ trips: [aTrip({ title: 'Old', startDate: '2014-08-12', companions: ['Zoë'], currency: 'JPY' })] });
  await tap('Add trip');
  await fill({ Title: 'First', 'Start date': '2014-08-05', 'End date': '2014-08-09', Budget: '5', Notes: 'Mine' });
  await tap('Add Zoë');
  await tap('Use JPY');
  await tap('Save and add another');
  expect(['Title', 'Start date', 'End date', 'Budget', 'Notes'].map(valueOf)).toEqual([
    '',
    '2014-08-10',
    '2014-08-11',
    '',
    '',
  ]);
  await fill({ Title: 'Second', 'End date': '2014-08-13' });
  expect(screen.getByTestId('date-outcome')).toHaveTextContent(/^memory3 nights.*Overlaps Old$/);
  expect(screen.queryByLabelText('Remove Zoë')).toBeNull();
  await tap('Add Zoë');
  await tap('Save');
  expect(stored('SELECT DISTINCT companions, currency, count(*) AS trips FROM trips')).toEqual([
    { companions: '["Zoë"]', currency: 'JPY', trips: 3 },
  ]);
});

test('"Plan again" repeats a trip on new dates, unticked, unrated and without photos', async () => {
  const kept = { title: 'Ski', description: 'Alps', companions: ['Ana'], budget: 900, currency: 'CHF' };
  await launch({
    trips: [aTrip({ ...kept, notes: '- [x] Wax', rating: 5, place: aPlace('Davos'), photos: linksTo(['A']) })],
  });
  await openTrip('Ski');
  await tap('More actions');
  await tap('Plan again', 'menuitem');
  expect(valueOf('Start date')).toBe('');
  await fill({ 'Start date': '2027-02-10' });
  await tap('Save');
  const copy = `SELECT title, description, companions, budget, currency, end_date, notes, rating, label FROM trips JOIN places ON trip_id = id`;
  expect(stored(`${copy} WHERE start_date = '2027-02-10'`)).toEqual([
    {
      ...kept,
      companions: '["Ana"]',
      budget: '900',
      end_date: '2027-02-12',
      notes: '- [ ] Wax',
      rating: 0,
      label: 'Davos',
    },
  ]);
  expect([stored(copy).length, stored('SELECT * FROM photo_links').length]).toEqual([2, 1]);
});

test('the two notes buttons mark the line with the caret', async () => {
  await launch();
  await tap('Add trip');
  await fill({ Notes: 'Pack\nHat' });
  await tap('Checkbox');
  fireEvent(screen.getByLabelText('Notes'), 'selectionChange', { nativeEvent: { selection: { start: 2, end: 2 } } });
  await tap('Heading');
  expect(valueOf('Notes')).toBe('# Pack\n- [ ] Hat');
});

test('typing in a 10,000-character note renders no other field', async () => {
  const rendered = new Set();
  const { Field } = fieldParts;
  const spy = jest.spyOn(fieldParts, 'Field').mockImplementation((props) => (
    <Profiler id={props.label} onRender={(label) => rendered.add(label)}>
      <Field {...props} />
    </Profiler>
  ));
  await launch({ trips: [aTrip({ title: 'Long', notes: 'n'.repeat(9997) })] });
  await openTrip('Long');
  await tap('Edit');
  expect(rendered.size).toBe(11);
  rendered.clear();
  for (const length of [9998, 9999, 10000]) {
    await fill({ Notes: 'n'.repeat(length) });
    await wait(400);
  }
  expect([...rendered]).toEqual(['Notes']);
  spy.mockRestore();
});
