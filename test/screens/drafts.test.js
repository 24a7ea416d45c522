import { screen } from '@testing-library/react-native';
import { appState, button, fill, launch, listed, openTrip, press, stored, tap, valueOf, wait } from '@/test/app';
import { aTrip } from '@/test/trips';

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

test.each([
  ['changed', 'Replace', ['Roma']],
  ['changed', 'Save as new trip', ['Rome', 'Roma']],
  ['been deleted', 'Replace', ['Roma']],
  ['been deleted', 'Save as new trip', ['Roma']],
])('when the trip has %s since the draft began, Save asks, and "%s" leaves %j', async (what, answer, titles) => {
  await leaveDraft();
  await press(screen.getByTestId('trip-row'));
  if (what === 'changed') {
    await tap('Book', 'checkbox');
    await tap('Back');
  } else {
    await tap('Delete');
    await tap('Delete');
  }
  await tap('Continue draft');
  await tap('Save');
  expect(screen.getByText(`This trip has ${what}`)).toBeVisible();
  await tap(answer);
  expect([
    stored('SELECT title FROM trips ORDER BY rowid').map((row) => row.title),
    stored('SELECT * FROM drafts'),
  ]).toEqual([titles, []]);
});

async function leaveNote() {
  await launch({ trips: [aTrip({ title: 'Rome' })] });
  await openTrip('Rome');
  await tap('Add note');
  await fill({ Note: 'Half a thought' });
  await wait(1000);
  await launch();
}

test('an unsaved note comes back in its box', async () => {
  await leaveNote();
  await tap('Continue draft');
  await tap('Save note');
  expect(stored('SELECT notes FROM trips')).toEqual([{ notes: '# Wed, Jan 6, 2027\nHalf a thought' }]);
  expect([stored('SELECT * FROM drafts'), button('Add note')]).toEqual([[], expect.anything()]);
});

test('an unsaved note outlives its trip, as the draft of a new one', async () => {
  await leaveNote();
  await press(screen.getByTestId('trip-row'));
  await tap('Delete');
  await tap('Delete');
  await tap('Continue draft');
  expect([valueOf('Title'), valueOf('Notes')]).toEqual(['Rome', 'Half a thought']);
  await fill({ 'Start date': '2027-03-01' });
  await tap('Save');
  await tap('Back');
  expect([listed(), stored('SELECT * FROM drafts')]).toEqual([['Upcoming', 'Rome'], []]);
});
