// Errands that insert and remove a day.
import { addAfter, datesOf, later, textOf } from '../model.mjs';
import { tripWithoutDraft } from './choices.mjs';

/** Picks a day with no diary on or after it, and one before it, and takes an action from its menu. */
async function actOnADay(walker, action) {
  const isFree = ({ texts }, day) => !texts.some(({ part, words, date }) => part === 'diary' && words && date >= day);
  const freeDays = (trip) => datesOf(trip.fields).filter((date, index) => index > 0 && isFree(trip, date));
  const trip = await tripWithoutDraft(walker, (some) => freeDays(some).length > 0);
  const date = walker.dice.one(freeDays(trip));
  const card = await walker.showText(trip, { part: 'day', date });
  await walker.press(card.getByRole('button', { name: 'Day actions' }));
  await walker.app.tap(action, 'menuitem');
  return { trip, date };
}

function shiftAfter(trip, date, by) {
  for (const text of trip.texts) if (text.date > date) text.date = later(text.date, by);
  trip.fields.endDate = later(trip.fields.endDate, by);
}

export async function insertADay(walker) {
  const { trip, date } = await actOnADay(walker, 'Insert a day');
  return walker.offered('Day inserted', () => shiftAfter(trip, date, 1));
}

export async function removeADay(walker) {
  const { trip, date } = await actOnADay(walker, 'Remove this day');
  return walker.offered('Day removed', () => {
    addAfter(textOf(trip, 'plan', later(date, -1)), textOf(trip, 'plan', date).words);
    trip.texts = trip.texts.filter((text) => text.date !== date);
    shiftAfter(trip, date, -1);
  });
}
