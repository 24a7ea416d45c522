import { screen, within } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { fill, launch, openTab, openTrip, press, stored, tap, textOf, valueOf, wait } from '@/test/app';
import { aTrip } from '@/test/trips';

const day = (date, plan, diary = '') => ({ date: `2027-01-${date}`, plan, diary });
const days = () => stored('SELECT date, plan, diary FROM trip_days ORDER BY date');
const card = (date) => within(screen.getByTestId(`trip-day-2027-01-${date}`));
const write = (date, part) => press(card(date).getByRole('button', { name: `Write ${part}` }));

/** Today, 6 January, is its third day. */
async function openKyoto(fields, now) {
  await launch({ trips: [aTrip({ title: 'Kyoto', startDate: '2027-01-04', endDate: '2027-01-08', ...fields })], now });
  await openTrip('Kyoto');
}

async function openDays(fields) {
  await openKyoto(fields);
  await openTab('Days');
}

test("an ongoing trip opens on today, with live boxes and links, and lists show the plan's first line and no diary", async () => {
  await openKyoto({
    days: [day('06', '## Nara\n- [ ] Deer\nCall +81 742 55 0142', 'Private'), day('07', '**Uji**\nTea')],
  });
  expect(screen.getByTestId('today-card')).toHaveTextContent(/Day 3 · Wed, Jan 6.*Nara.*Private.*Tomorrow: Uji$/);
  await tap('Deer', 'checkbox');
  await tap('+81 742 55 0142', 'link');
  expect([days()[0].plan, Linking.openURL.mock.lastCall]).toEqual([
    expect.stringContaining('[x] Deer'),
    ['tel:+81742550142'],
  ]);
  await tap('Back');
  expect(screen.getByTestId('trip-row')).toHaveTextContent(/Nara$/);
  await openTab('Calendar');
  await press(screen.getByTestId('day-2027-01-07'));
  expect(screen.getByTestId('calendar-trip')).toHaveTextContent(/Uji$/);
});

test.each([
  ['at 00:40, though it has a diary', '2027-01-07T00:40', '06'],
  ['while it has no diary', '2027-01-06T15:00', '05'],
  ['on the day after the trip', '2027-01-09T15:00', '08'],
  ['not from 04:00 once it has a diary', '2027-01-07T04:00', null],
  ['not on the first day', '2027-01-04T01:00', null],
])('yesterday can be written about %s', async (_, time, date) => {
  await openKyoto({ days: [day('06', '', 'Morning')] }, `${time}:00-08:00`);
  expect(screen.queryAllByText('Write about yesterday')).toHaveLength(date ? 1 : 0);
  if (!date) return;
  await tap('Write about yesterday');
  await fill({ Text: 'Evening' });
  await tap('Save');
  expect(days()).toContainEqual(day(date, '', 'Evening'));
});

test('a draft stays on its day a week later, follows it through a move, and opens over Days', async () => {
  await openKyoto();
  await tap('Write diary');
  await fill({ Text: 'Begun' });
  await wait(1000);
  await launch({ now: '2027-01-13T20:00:00Z' });
  await press(screen.getByTestId('trip-row'));
  await tap('Edit');
  await fill({ 'Start date': '2027-01-05' });
  await tap('Save');
  await tap('Move days');
  await launch();
  await tap('Continue draft');
  await fill({ Text: `${valueOf('Text')} and ended` });
  await tap('Save');
  expect([days(), stored('SELECT * FROM drafts')]).toEqual([[day('07', '', 'Begun and ended')], []]);
  expect(card('07').getByText('Begun and ended')).toBeOnTheScreen();
});

test.each([
  ['plan', [day('06', 'B', 'a'), day('07', 'A', 'b')]],
  ['diary', [day('06', 'A'), day('07', 'B', 'b\n\na')]],
])('"Change day" on a %s', async (part, after) => {
  await openKyoto({ days: [day('06', 'A', 'a'), day('07', 'B', 'b')] });
  await tap(`Write ${part}`);
  await tap('Change day');
  await tap('Day 4 · Thu, Jan 7');
  await tap('Save');
  expect(days()).toEqual(after);
});

test('text over the limit stays in the Writer, and Enter continues a list', async () => {
  await openDays();
  await write('07', 'plan');
  await fill({ Text: 'x'.repeat(10_002) });
  await tap('Save');
  expect([textOf(screen.getByRole('alert')), valueOf('Text').length, days()]).toEqual([
    'Use at most 10,000 characters (2 too many)',
    10_002,
    [],
  ]);
  await fill({ Text: '- [x] Hat' });
  await fill({ Text: '- [x] Hat\n' });
  expect(valueOf('Text')).toBe('- [x] Hat\n- [ ] ');
});

test('days that keep their dates are shown outside the trip', async () => {
  await openDays({ days: [day('04', 'Arrive')] });
  await tap('Edit');
  await fill({ 'Start date': '2027-01-06' });
  await tap('Save');
  await tap('Keep their dates');
  expect([screen.getByText("Outside the trip's dates"), card('04').getByText('Arrive')]).toEqual([
    expect.anything(),
    expect.anything(),
  ]);
});

test('search reaches days, also with its words spread over several, and a hit opens at its day', async () => {
  await openKyoto({
    endDate: '2027-03-01',
    days: [day('25', '', 'The **okonomiyaki** was good'), day('28', 'Arashiyama')],
  });
  await tap('Back');
  await fill({ 'Search trips': 'kyoto arashi okonomi' });
  expect(screen.getByText('Diary, Jan 25: The okonomiyaki was good')).toBeVisible();
  await openTrip('Kyoto');
  expect([card('25').getByText('okonomiyaki'), screen.queryByTestId('trip-day-2027-01-06')]).toEqual([
    expect.anything(),
    null,
  ]);
});

test('a pasted plan is previewed, can replace plans and stretch the trip, and is undone whole', async () => {
  const everything = () => [days(), stored('SELECT notes, end_date FROM trips')];
  await openDays({ notes: 'Visa', days: [day('04', 'Old', 'Kept')] });
  const before = everything();
  await tap('Paste a plan');
  await fill({ Text: 'Pack light\n## Day 1: Land\nBus\n## Day 6: Home' });
  await tap('Preview');
  await tap(/^Stretch/, 'checkbox');
  await tap(/^Replace/, 'checkbox');
  expect(screen.getAllByTestId('plan-part').map(textOf)).toEqual([
    'Day 1 · Mon, Jan 4Land',
    'Day 6 · Sat, Jan 9Home',
    'Left for NotesPack light',
  ]);
  await tap('Add to trip');
  expect(everything()).toEqual([
    [day('04', 'Land\nBus', 'Kept'), day('09', 'Home')],
    [{ notes: 'Visa\n\nPack light', end_date: '2027-01-09' }],
  ]);
  await tap('Undo');
  expect([everything(), stored('SELECT * FROM drafts')]).toEqual([before, []]);
});

test('a pasted day over its limit is named, nothing is saved, and the text stays', async () => {
  const Text = `Day 1: Land\nDay 2: ${'x'.repeat(10_001)}`;
  await openDays();
  await tap('Paste a plan');
  await fill({ Text });
  await tap('Preview');
  await tap('Add to trip');
  expect(screen.getByRole('alert')).toHaveTextContent(/The plan for Jan 5, 2027 would be too long/);
  await tap('Change the text');
  expect([valueOf('Text'), days()]).toEqual([Text, []]);
});

test("a memory's dated notes are sorted into its diary", async () => {
  await openDays({ startDate: '2027-01-01', endDate: '2027-01-03', notes: 'Visa\n\n# Sat, Jan 2, 2027\nSnow' });
  await tap('Sort notes into days');
  await tap('Add to trip');
  expect([days(), stored('SELECT notes FROM trips'), screen.queryByText('Sort notes into days')]).toEqual([
    [day('02', '', 'Snow')],
    [{ notes: 'Visa' }],
    null,
  ]);
});

test('"Plan again" copies plans by day number, unticked, and no diary', async () => {
  const lived = [day('05', '☑ Temple', 'Cold'), day('06', '', 'Warm')];
  await openKyoto({ days: lived });
  await tap('More actions');
  await tap('Plan again', 'menuitem');
  await fill({ 'Start date': '2027-01-20' });
  await tap('Save');
  expect(days()).toEqual([...lived, day('21', '☐ Temple')]);
});
