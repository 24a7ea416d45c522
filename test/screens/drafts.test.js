import { screen } from '@testing-library/react-native';
import {
  appState,
  button,
  fill,
  launch,
  listed,
  openTrip,
  press,
  restoreFile,
  stored,
  tap,
  valueOf,
  wait,
} from '@/test/app';
import { phone } from '@/test/phone';
import { aTrip, storeTrips } from '@/test/trips';

const NOTES = 'Día uno 🏖️\n'.repeat(250);

/** Leaves a draft of the only trip, and restarts. */
async function leaveDraft() {
  await launch({ trips: [aTrip({ title: 'Rome', notes: '- [ ] Book' })] });
  await openTrip('Rome');
  await tap('Edit');
  await fill({ Title: 'Roma', Notes: NOTES });
  await wait(1000);
  await launch();
}

test('a draft is offered whole after the app is ended, and the trip is unchanged until Save', async () => {
  await leaveDraft();
  expect(stored('SELECT title, notes FROM trips')).toEqual([{ title: 'Rome', notes: '- [ ] Book' }]);
  await tap('Continue draft');
  expect(valueOf('Notes')).toBe(NOTES);
  await tap('Save');
  expect([stored('SELECT title, notes FROM trips'), stored('SELECT * FROM drafts')]).toEqual([
    [{ title: 'Roma', notes: NOTES }],
    [],
  ]);
});

test('a draft is written at once on leaving the foreground, and during steady typing', async () => {
  await launch();
  await tap('Add trip');
  await fill({ Title: 'Hurried' });
  await appState('background');
  expect(stored('SELECT body FROM drafts')[0].body).toContain('Hurried');
  for (let keys = 1; keys <= 9; keys++) {
    await fill({ Notes: 'k'.repeat(keys) });
    await wait(80);
  }
  expect(stored('SELECT body FROM drafts')[0].body).toContain('kkkkk');
});

test('each new trip has its own draft, a trip has one, and all are offered', async () => {
  await leaveDraft();
  for (const Title of ['One', 'Two']) {
    await tap('Add trip');
    await fill({ Title });
    await wait(1000);
    await launch();
  }
  await press(screen.getByTestId('trip-row'));
  await tap('Edit');
  expect(valueOf('Title')).toBe('Roma');
  await fill({ Title: 'Roma again' });
  await wait(1000);
  await launch();
  expect(screen.getAllByText('Continue draft')).toHaveLength(3);
  await press(screen.getAllByText('Discard draft')[0]);
  expect(stored("SELECT body ->> '$.form.title' AS title FROM drafts")).toEqual([
    { title: 'Two' },
    { title: 'Roma again' },
  ]);
  await tap('Undo');
  expect(stored('SELECT * FROM drafts')).toHaveLength(3);
});

test('a draft whose trip a restore has removed is saved as a new one', async () => {
  await leaveDraft();
  await restoreFile([]);
  await tap('Continue draft');
  await tap('Save');
  expect(screen.getByText('This trip has been deleted')).toBeVisible();
  await tap('Save as new trip');
  expect([stored('SELECT title FROM trips'), stored('SELECT * FROM drafts')]).toEqual([[{ title: 'Roma' }], []]);
});

/** Leaves a draft with these fields, and stays on the trip's page. */
async function keepAsDraft(fields, trip = {}) {
  await launch({ trips: [aTrip({ title: 'Rome', notes: '- [ ] Book\nHotel', ...trip })] });
  await openTrip('Rome');
  await tap('Edit');
  await fill(fields);
  await tap('Cancel');
  await tap('Keep as draft');
}

test('a draft, a tick and a note are all kept with no question, and Detail offers the draft', async () => {
  await keepAsDraft({ Description: 'Spring' });
  await tap('Book', 'checkbox');
  await tap('Add note');
  await fill({ Text: `${valueOf('Text')}Gelato` });
  await tap('Save');
  await tap('Continue draft');
  expect(valueOf('Notes')).toContain('Gelato');
  await tap('Save');
  expect(stored('SELECT description, notes FROM trips')).toEqual([
    { description: 'Spring', notes: expect.stringMatching(/^- \[x\] Book\nHotel\n.*Gelato$/s) },
  ]);
  expect(screen.queryByText('Continue draft')).toBeNull();
});

test('notes that changed on both sides are joined before the draft is shown', async () => {
  await keepAsDraft({ Notes: '- [ ] Book\nHotel\nTrain' });
  await tap('Book', 'checkbox');
  await tap('Continue draft');
  expect(valueOf('Notes')).toBe('- [x] Book\nHotel\nTrain');
  await tap('Save');
  expect(stored('SELECT notes FROM trips')).toEqual([{ notes: '- [x] Book\nHotel\nTrain' }]);
});

test('two texts that are too long together stay in the Editor', async () => {
  const [mine, theirs] = ['m', 't'].map((letter) => letter.repeat(6000));
  await keepAsDraft({ Notes: mine }, { notes: '' });
  await tap('Add note');
  await fill({ Text: theirs });
  await tap('Save');
  await tap('Continue draft');
  await tap('Save');
  expect(valueOf('Notes')).toContain(`${theirs}\n${mine}`);
  await fill({ Notes: 'Short' });
  await tap('Save');
  expect([stored('SELECT notes FROM trips'), stored('SELECT * FROM drafts')]).toEqual([[{ notes: 'Short' }], []]);
});

test.each([
  ['Use this draft', 2],
  ['Keep what is saved', 5],
])('a field that holds one value shows both, and "%s" leaves %i', async (answer, rating) => {
  await keepAsDraft({ Title: 'Roma' }, { rating: 1 });
  await tap('Continue draft');
  await tap('2 stars', 'radio');
  await tap('Cancel');
  await tap('Keep as draft');
  await tap('5 stars', 'radio');
  await tap('Continue draft');
  await tap('Save');
  expect(screen.getByText('Saved: 5 This draft: 2')).toBeVisible();
  await tap(answer);
  expect(stored('SELECT title, rating FROM trips')).toEqual([{ title: 'Roma', rating }]);
});

test('dates and amounts keep their meaning in another region', async () => {
  await keepAsDraft({ 'Start date': '3/5/2014', 'End date': '3/7/2014', Budget: '1,234' }, { currency: 'EUR' });
  phone.locale = 'de-DE';
  await launch();
  await tap('Continue draft');
  await tap('Save');
  expect(stored('SELECT start_date, end_date, budget FROM trips')).toEqual([
    { start_date: '2014-03-05', end_date: '2014-03-07', budget: '1234' },
  ]);
});

test('an address that is being searched or typed comes back after a restart', async () => {
  const restart = async () => {
    await wait(1000);
    await launch();
    await tap('Continue draft');
  };
  await launch();
  await tap('Add trip');
  await tap('Address');
  await fill({ 'Search address': 'Casa Az' });
  await restart();
  expect(valueOf('Search address')).toBe('Casa Az');
  await tap('Enter address manually');
  await fill({ City: 'Évora' });
  await restart();
  expect(['Place or address', 'City'].map(valueOf)).toEqual(['Casa Az', 'Évora']);
});

test.each([
  ['cut short', '{"kind":"form","form":{"title":"Lost","notes":"Dear diary'],
  ['of another shape', '{"kind":"form","tripId":"t","form":{"title":7,"notes":"Dear diary"}}'],
  ['from a later version', '{"version":4,"kind":"note","tripId":"t","title":"Lost","text":"Dear diary"}'],
])('a draft that is %s stops nothing, and its text is offered', async (_, body) => {
  await storeTrips([aTrip({ title: 'Rome' })]);
  phone.database.run("INSERT INTO drafts VALUES ('form', 't', '', ?)", [body]);
  await launch();
  await launch();
  expect(listed()).toContain('Rome');
  await tap('Continue draft');
  expect(valueOf('Notes')).toContain('Dear diary');
});

async function leaveNote() {
  await launch({ trips: [aTrip({ title: 'Rome' })] });
  await openTrip('Rome');
  await tap('Add note');
  await fill({ Text: 'Half a thought' });
  await wait(1000);
  await launch();
}

test('an unsaved note comes back in its box', async () => {
  await leaveNote();
  await tap('Continue draft');
  await tap('Save');
  expect(stored('SELECT notes FROM trips')).toEqual([{ notes: 'Half a thought' }]);
  expect([stored('SELECT * FROM drafts'), button('Add note')]).toEqual([[], expect.anything()]);
});

test('an unsaved note outlives its trip, as the draft of a new one', async () => {
  await leaveNote();
  await restoreFile([]);
  await tap('Continue draft');
  expect([valueOf('Title'), valueOf('Notes')]).toEqual(['Rome', 'Half a thought']);
  await fill({ 'Start date': '2027-03-01' });
  await tap('Save');
  await tap('Back');
  expect([listed(), stored('SELECT * FROM drafts')]).toEqual([['Upcoming', 'Rome'], []]);
});
