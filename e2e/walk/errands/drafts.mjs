// Errands that leave work unsaved, and that come back to it later.
import { expect } from '../../fixtures.mjs';
import { tripOf } from '../model.mjs';
import { anyText, tripWithoutDraft } from './choices.mjs';
import { newFields, typeFields } from './editor.mjs';
import { saveOver } from './writing.mjs';

export async function draftAText(walker) {
  const { trip, text } = await anyText(walker);
  const words = walker.dice.words();
  await walker.openWriter(trip, text);
  await walker.app.fill({ Text: words });
  await walker.leave('Keep as draft');
  trip.draft = { text, words };
}

export async function draftAForm(walker) {
  const { app, dice, model } = walker;
  const trip = model.unborn || dice.chance(0.5) ? await tripWithoutDraft(walker) : undefined;
  const fields = trip ? { title: dice.title(), notes: dice.words() } : newFields(dice);
  await (trip ? walker.openTrip(trip) : app.openTab('Trips'));
  await walker.press(trip ? 'Edit' : 'Add trip');
  await typeFields(walker, fields);
  await walker.leave('Keep as draft');
  if (trip) trip.draft = { fields };
  else model.unborn = fields;
}

/** Goes to a draft's offer. Returns its trip, unless that is a new one, how to find its buttons, and how to forget it. */
async function findDraft(walker) {
  const { app, model, page } = walker;
  const drafted = () => [...model.list().filter((trip) => trip.draft), ...(model.unborn ? [undefined] : [])];
  const trip = await walker.choose(drafted, draftAText);
  await (trip ? walker.openTrip(trip) : walker.search(''));
  if (trip) await app.id('status-badge').waitFor();
  const offer = trip ? page : app.text('Unsaved new trip').locator('../..');
  return {
    trip,
    draft: trip ? trip.draft : { fields: model.unborn },
    button: (name) => offer.getByRole('button', { name }),
    forget: () => (trip ? delete trip.draft : (model.unborn = undefined)),
  };
}

export async function continueADraft(walker) {
  const { app, model } = walker;
  const { trip, draft, button, forget } = await findDraft(walker);
  await walker.press(button('Continue draft'));
  await expect(app.field(draft.text ? 'Text' : 'Title')).toHaveValue(draft.words ?? draft.fields.title);
  // Undo takes back the save, and does not bring back the draft.
  forget();
  if (draft.text) return saveOver(walker, draft.text, draft.words);
  await walker.press('Save');
  await walker.formClosed();
  if (trip) return walker.offered('Trip saved', () => model.edit(trip, draft.fields));
  model.add(tripOf(draft.fields));
}

export async function discardADraft(walker) {
  const { button, forget } = await findDraft(walker);
  if (walker.dice.chance(0.5)) await walker.press(button('Discard draft'));
  else {
    await walker.press(button('Continue draft'));
    await walker.leave('Discard');
  }
  return walker.offered('Draft discarded', forget);
}
