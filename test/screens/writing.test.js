import { act, fireEvent, screen, within } from '@testing-library/react-native';
import {
  button,
  deleteOpenTrip,
  fill,
  launch,
  openTab,
  openTrip,
  press,
  restoreFile,
  stored,
  tap,
  textOf,
  valueOf,
  wait,
} from '@/test/app';
import { phone } from '@/test/phone';
import { aPlace, aTrip } from '@/test/trips';

const day = (date, plan, diary = '') => ({ date: `2027-01-${date}`, plan, diary });
const days = () => stored('SELECT date, plan, diary FROM trip_days ORDER BY date');
const card = (date) => within(screen.getByTestId(`trip-day-2027-01-${date}`));
const write = (date, part) => press(card(date).getByRole('button', { name: `Write ${part}` }));
const versions = () => screen.getAllByTestId('version-row').map(textOf);

/** Today, 6 January, is its third day. */
const kyoto = (fields) => aTrip({ title: 'Kyoto', startDate: '2027-01-04', endDate: '2027-01-08', ...fields });

async function open(fields, view = 'Days', now) {
  await launch({ trips: [kyoto(fields)], now });
  await openTrip('Kyoto');
  await openTab(view);
}

async function keepAsDraft(fields) {
  await fill(fields);
  await tap('Cancel');
  await tap('Keep as draft');
}

async function rewrite(date, part, Text) {
  await write(date, part);
  await fill({ Text });
  await tap('Save');
}

/** Holds the next commit of a trip back, until what this returns is called. */
function slowDown() {
  let release;
  const held = new Promise((resolve) => (release = resolve));
  phone.onSql = (source) => /revision = revision/.test(source) && held;
  return async () => {
    await act(async () => release());
    for (let round = 0; round < 4; round++) await wait();
  };
}

test('a diary that was typed over is brought back from its earlier versions, after a restart', async () => {
  await open({ days: [day('06', '', 'Deer, then rain')] });
  await write('06', 'diary');
  expect(screen.queryByText('Earlier versions')).toBeNull();
  await fill({ Text: 'x' });
  await tap('Save');
  await rewrite('06', 'diary', 'y');
  await launch();
  await press(screen.getByTestId('trip-row'));
  await tap('Write diary');
  await tap('Earlier versions');
  expect(versions()).toEqual([expect.stringMatching(/Jan 6.*x$/), expect.stringMatching(/Deer, then rain$/)]);
  await press(screen.getAllByTestId('version-row')[1]);
  expect([valueOf('Text'), days()]).toEqual(['Deer, then rain', [day('06', '', 'y')]]);
  await tap('Save');
  expect(days()).toEqual([day('06', '', 'Deer, then rain')]);
});

test('typing that gives way to a version becomes one, and all of them can be erased', async () => {
  await open({ days: [day('06', 'Nara')] });
  await rewrite('06', 'plan', 'Uji');
  await write('06', 'plan');
  await fill({ Text: 'Osaka' });
  await tap('Earlier versions');
  await press(screen.getByTestId('version-row'));
  await tap('Earlier versions');
  expect(versions()).toEqual([expect.stringMatching(/Osaka$/), expect.stringMatching(/Nara$/)]);
  await tap('Erase them');
  await tap('Erase');
  expect([screen.queryByText('Earlier versions'), stored('SELECT * FROM text_versions'), valueOf('Text')]).toEqual([
    null,
    [],
    'Nara',
  ]);
});

test('a save that takes words away offers Undo, one that only adds does not, and a later offer takes its place', async () => {
  await open({ days: [day('06', 'Nara')] });
  await rewrite('06', 'plan', 'Nara by train');
  expect(screen.queryByText('Undo')).toBeNull();
  await rewrite('06', 'plan', 'Uji');
  await write('07', 'plan');
  expect(screen.queryByText('Undo')).toBeNull();
  await tap('Cancel');
  await tap('Undo');
  expect(card('06').getByText('Nara by train')).toBeOnTheScreen();
  await rewrite('06', 'plan', 'Uji');
  await deleteOpenTrip();
  expect(screen.getAllByText('Undo')).toHaveLength(1);
});

test("a draft of day 2's plan is on day 3 after a swap, and the day's card says so", async () => {
  await open({ days: [day('05', 'B'), day('06', 'C')], startDate: '2027-01-04' }, 'Days', '2027-01-01T20:00:00Z');
  await write('05', 'plan');
  await keepAsDraft({ Text: 'B, early' });
  expect(card('05').getByText('Unsaved draft of the plan')).toBeOnTheScreen();
  await write('06', 'plan');
  await tap('Change day');
  await tap(/^Day 2/);
  expect(screen.getByText('From Day 3 · Wed, Jan 6 to Day 2 · Tue, Jan 5')).toBeVisible();
  await tap('Save');
  expect(card('05').queryByText(/Unsaved/)).toBeNull();
  await write('06', 'plan');
  expect(valueOf('Text')).toBe('B, early');
});

test.each([
  ['Writer', 'Add note', 'Text'],
  ['Editor', 'Edit', 'Notes'],
])('discarding a kept draft in the %s says that all of it goes, and can be undone', async (_, opener, field) => {
  await open({}, 'Overview');
  await tap(opener);
  await keepAsDraft({ [field]: 'A long evening' });
  await tap('Continue draft');
  await tap('Cancel');
  expect(screen.getByText(/^The whole draft goes/)).toBeVisible();
  await tap('Discard');
  expect([stored('SELECT * FROM drafts'), stored('SELECT text FROM text_versions')]).toEqual([
    [],
    [{ text: 'A long evening' }],
  ]);
  await tap('Undo');
  await tap('Continue draft');
  expect(valueOf(field)).toBe('A long evening');
});

test('a slow Save in the Writer shows that it is busy, and a key that was on its way is saved too', async () => {
  await open({ days: [day('06', 'A'), day('07', 'B')] });
  await write('06', 'plan');
  await fill({ Text: 'Nar' });
  await tap('Change day');
  await tap(/^Day 4/);
  const finish = slowDown();
  await tap('Save');
  const field = screen.getByLabelText('Text');
  expect([button('Saving…'), field.props.readOnly]).toEqual([expect.anything(), true]);
  await act(async () => field.props.onChangeText('Nara'));
  await wait(1000);
  await finish();
  expect([days(), stored('SELECT * FROM drafts')]).toEqual([[day('06', 'B'), day('07', 'Nara')], []]);
  await tap('Undo');
  expect(days()).toEqual([day('06', 'A'), day('07', 'B')]);
});

test.each(['Save', 'Save and add another'])('so does a slow "%s" in the Editor', async (name) => {
  await launch();
  await tap('Add trip');
  await fill({ Title: 'Kyot' });
  const finish = slowDown();
  await tap(name);
  const field = screen.getByLabelText('Title');
  expect([button('Saving…'), field.props.readOnly]).toEqual([expect.anything(), true]);
  await act(async () => field.props.onChangeText('Kyoto'));
  await wait(1000);
  await finish();
  await wait(1000);
  expect([stored('SELECT title FROM trips'), stored('SELECT * FROM drafts'), screen.queryByText('Saving…')]).toEqual([
    [{ title: 'Kyoto' }],
    [],
    null,
  ]);
});

test('leaving during a slow Save goes back once, and the text is saved', async () => {
  await open();
  await write('06', 'diary');
  await fill({ Text: 'Rain' });
  const finish = slowDown();
  await tap('Save');
  await tap('Cancel');
  await tap('Keep as draft');
  await finish();
  expect([card('06').getByText('Rain'), stored('SELECT * FROM drafts')]).toEqual([expect.anything(), []]);
});

test("a paste's Undo leaves the days that were changed since, and says so", async () => {
  await open({ days: [day('06', 'A'), day('07', 'B'), day('08', 'C')] });
  await tap('Paste a plan');
  await fill({ Text: 'Day 3: One\nDay 4: Two' });
  await tap('Preview');
  await tap(/^Replace/, 'checkbox');
  await tap('Add to trip');
  await write('06', 'plan');
  await tap('Change day');
  await tap(/^Day 5/);
  await tap('Save');
  await press(screen.getByAccessibilityHint('Added to 2 days: Kyoto'));
  expect(days()).toEqual([day('06', 'C'), day('07', 'B'), day('08', 'One')]);
  expect([screen.getByText('Undo left alone what was edited since'), screen.getByText('Plan for Jan 6')]).toHaveLength(
    2,
  );
});

test("a memory's days are still there after Plan again, Save and Back", async () => {
  await open({ endDate: '2027-01-05', days: [day('04', 'Land', 'Snow')] });
  await tap('More actions');
  await tap('Plan again', 'menuitem');
  await fill({ 'Start date': '2027-02-01' });
  await tap('Save');
  await tap('Back');
  expect(card('04').getByText('Snow')).toBeOnTheScreen();
});

test('a trip shows the days of a restore, and trips that were only added can be taken back', async () => {
  const trip = kyoto({ days: [day('06', 'Nara')] });
  await launch({ trips: [trip] });
  await restoreFile([{ ...trip, days: [day('06', 'Uji')] }]);
  expect(screen.getByTestId('trip-row')).toHaveTextContent(/Uji$/);
  await restoreFile([aTrip()], 'Add missing trips');
  await tap('Undo');
  expect(stored('SELECT title FROM trips')).toEqual([{ title: 'Kyoto' }]);
});

test.each([
  ['Use this draft', 'Mine'],
  ['Keep what is saved', 'Theirs'],
])('of a title that changed in a draft and in the trip, "%s" leaves %s', async (answer, title) => {
  await open({}, 'Overview');
  await tap('Edit');
  await keepAsDraft({ Title: 'Mine' });
  phone.database.run("UPDATE trips SET title = 'Theirs'");
  await tap('Continue draft');
  await tap('Save');
  await tap(answer);
  expect(stored('SELECT title FROM trips')).toEqual([{ title }]);
});

test('notes that an Undo makes too long while the Editor is open are shown there together', async () => {
  const [mine, theirs] = ['m', 't'].map((letter) => letter.repeat(6000));
  await open({}, 'Overview');
  await tap('Edit');
  await fill({ Notes: mine });
  phone.database.run('UPDATE trips SET notes = ?', [theirs]);
  await tap('Save');
  expect([valueOf('Notes'), stored('SELECT notes FROM trips')]).toEqual([`${theirs}\n${mine}`, [{ notes: theirs }]]);
});

test('a star that was touched by mistake is undone', async () => {
  await open({ endDate: '2027-01-05', rating: 5 }, 'Overview');
  await tap('2 stars', 'radio');
  await tap('Undo');
  expect([button('5 stars', 'radio').props.accessibilityState.checked, stored('SELECT rating FROM trips')]).toEqual([
    true,
    [{ rating: 5 }],
  ]);
});

test('a range keeps its nights though the app was ended before the field was left', async () => {
  await launch();
  await tap('Add trip');
  await fill({ 'Start date': 'Mar 3-9' });
  await wait(1000);
  await launch();
  await tap('Continue draft');
  await fill({ 'Start date': '2027-04-01' });
  fireEvent(screen.getByLabelText('Start date'), 'blur');
  await wait();
  expect(valueOf('End date')).toBe('2027-04-07');
});

test('a save that leaves written days outside the trip says so, with no extra step, and can be undone', async () => {
  await open({ days: [day('07', 'Uji'), day('08', '', 'Home')] });
  await tap('Edit');
  await fill({ 'End date': '2027-01-06' });
  await tap('Save');
  expect(screen.getByText('2 written days are outside its dates, and kept at the end of Days')).toBeVisible();
  await tap('Undo');
  expect(stored('SELECT end_date FROM trips')).toEqual([{ end_date: '2027-01-08' }]);
});

test('so does one that leaves only a draft outside, whose day is still listed', async () => {
  await open();
  await write('08', 'diary');
  await keepAsDraft({ Text: 'Begun' });
  await tap('Edit');
  await fill({ 'End date': '2027-01-07' });
  await tap('Save');
  expect(screen.getByText(/^1 written day is outside/)).toBeVisible();
  expect(card('08').getByText('Unsaved draft of the diary')).toBeOnTheScreen();
});

test.each([
  ['00:40', /^Today · Day 4.*Jan 7Write about yesterdayWrite plan.*Deer InnLast night.*Bed: Room 12.*Uji$/],
  ['04:00', /^Today · Day 4.*Jan 7Write planWrite diaryWrite about yesterdayDeer InnTonightPlanUji$/],
])("at %s Today shows last night's bed only while it is still that night", async (time, shown) => {
  const stops = [{ place: aPlace('Deer Inn'), overnight: true }];
  await open(
    { days: [{ ...day('05', ''), stops }, day('06', 'Nara\nBed: Room 12'), day('07', 'Uji')] },
    'Overview',
    `2027-01-07T${time}:00-08:00`,
  );
  expect(screen.getByTestId('today-card')).toHaveTextContent(shown);
});

test.each([
  ['Add note', 'Text'],
  ['Edit', 'Notes'],
])('after "%s", a draft that reworded the same line as a later save shows both, and says so', async (opener, field) => {
  await open({ notes: 'Code 4471' }, 'Overview');
  await tap(opener);
  await keepAsDraft({ [field]: 'Code 9902' });
  phone.database.run("UPDATE trips SET notes = 'Code 5555'");
  await tap('Continue draft');
  expect(valueOf(field)).toBe('Code 5555\nCode 9902');
  expect(screen.getByText(/Both wordings are here/)).toBeVisible();
});
