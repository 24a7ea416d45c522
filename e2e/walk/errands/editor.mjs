// Errands in the Editor.
import { daysFrom, later, textOf, tripOf } from '../model.mjs';
import { anyTrip, tripWithoutDraft } from './choices.mjs';

const LABELS = {
  title: 'Title',
  startDate: 'Start date',
  endDate: 'End date',
  description: 'Description',
  notes: 'Notes',
};

export async function typeFields({ page }, fields) {
  for (const [name, label] of Object.entries(LABELS))
    if (name in fields) await page.getByRole('textbox', { name: label, exact: true }).fill(fields[name]);
}

export const newFields = (dice) => ({
  title: dice.title(),
  ...dice.span(),
  ...Object.fromEntries(dice.some(Object.entries({ description: dice.line(), notes: dice.words() }))),
});

/** Changes the companions and the rating from those that the form has. Returns the new ones. */
async function tapFields({ app, dice }, { companions = [], rating = 0 }) {
  const [wanted, stars] = [dice.companions(), dice.between(1, 5)];
  const kept = companions.filter((name) => wanted.includes(name));
  const added = wanted.filter((name) => !kept.includes(name));
  for (const name of companions) if (!kept.includes(name)) await app.button(`Remove ${name}`).press('Enter');
  if (added.length > 0) await app.fill({ Companions: `${added},` });
  await app.tap(stars === 1 ? '1 star' : `${stars} stars`, 'radio');
  return { companions: [...kept, ...added], rating: stars === rating ? 0 : stars };
}

export async function addTrip(walker) {
  const fields = newFields(walker.dice);
  await walker.app.openTab('Trips');
  await walker.press('Add trip');
  // A reload opens a blank form, and leaves a draft or none by chance.
  await walker.typeUnsteadily(() => typeFields(walker, fields), { reloads: false });
  const tapped = await tapFields(walker, {});
  await walker.press('Save');
  await walker.formClosed();
  walker.model.add(tripOf({ ...fields, ...tapped }));
}

export async function editTrip(walker) {
  const { dice, model } = walker;
  const trip = await tripWithoutDraft(walker);
  const others = { title: dice.title(), endDate: dice.span(trip.fields.startDate).endDate, notes: dice.words() };
  const fields = { description: dice.line(), ...Object.fromEntries(dice.some(Object.entries(others))) };
  await walker.openTrip(trip);
  await walker.press('Edit');
  await walker.typeUnsteadily(() => typeFields(walker, fields));
  const tapped = await tapFields(walker, trip.fields);
  await walker.press('Save');
  await walker.formClosed();
  return walker.offered('Trip saved', () => model.edit(trip, { ...fields, ...tapped }));
}

/** A day's draft is part of its text in the model, and so has to move along. */
async function moveStart(walker, answer) {
  const { dice, model } = walker;
  const trip = await anyTrip(walker, ({ draft, texts }) => !draft?.fields && texts.some((t) => t.date && t.words));
  const shift = dice.one([-3, -1, 1, 2]);
  const span = dice.span(later(trip.fields.startDate, shift));
  await walker.openTrip(trip);
  await walker.press('Edit');
  await walker.typeUnsteadily(() => typeFields(walker, span));
  walker.note(`by ${shift}`);
  await walker.press('Save');
  await walker.press(answer);
  await walker.formClosed();
  return walker.offered('Trip saved', () => {
    model.edit(trip, span);
    if (answer === 'Move days') for (const text of trip.texts) text.date &&= later(text.date, shift);
  });
}

export const moveDays = (walker) => moveStart(walker, 'Move days');
export const keepTheirDates = (walker) => moveStart(walker, 'Keep their dates');

/** Plans from before a trip's start have no day numbers, so the source is one without any outside its dates. */
export async function planAgain(walker) {
  const { app, dice, model } = walker;
  const plansOf = ({ texts }) => texts.filter(({ part, words }) => part === 'plan' && words);
  const source = await tripWithoutDraft(walker, (trip) =>
    plansOf(trip).every(({ date }) => date >= trip.fields.startDate && date <= trip.fields.endDate),
  );
  const fields = { title: dice.title(), ...dice.span() };
  await walker.openTrip(source);
  await walker.press('More actions');
  await app.tap('Plan again', 'menuitem');
  await walker.typeUnsteadily(() => typeFields(walker, fields), { reloads: false });
  await walker.press('Save');
  await walker.formClosed();
  // The new trip's page lies over its source's.
  await app.tap('Back');
  await walker.page.getByRole('heading', { name: source.fields.title }).first().waitFor();

  const unticked = ({ words }) => words.replaceAll('[x]', '[ ]');
  const shift = daysFrom(source.fields.startDate, fields.startDate);
  const days = plansOf(source).map((plan) => ({ date: later(plan.date, shift), plan: unticked(plan) }));
  model.add(tripOf({ ...source.fields, ...fields, rating: 0, notes: unticked(textOf(source, 'notes')), days }));
}
