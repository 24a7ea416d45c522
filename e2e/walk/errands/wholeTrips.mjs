// Errands that rate, delete and put back a trip.
import { anyTrip } from './choices.mjs';

/** A trip is rated on its page once it is over. */
export async function rate(walker) {
  const { app, dice } = walker;
  const trip = await anyTrip(walker, ({ fields, draft }) => fields.endDate < dice.today && !draft?.fields);
  const stars = dice.between(1, 5);
  const rating = stars === trip.fields.rating ? 0 : stars;
  await walker.openTrip(trip);
  if (trip.fields.rating === 0) await walker.press('Rate');
  await walker.press(app.button(stars === 1 ? '1 star' : `${stars} stars`, 'radio'));
  return walker.offered(rating ? `Rated ${rating} star` : 'Rating cleared', () => (trip.fields.rating = rating));
}

export async function deleteATrip(walker) {
  const { app, model } = walker;
  const trip = await anyTrip(walker);
  await walker.openTrip(trip);
  await walker.press('More actions');
  await app.tap('Delete', 'menuitem');
  await walker.press('Delete');
  return walker.offered('Trip deleted', () => {
    model.trips.delete(trip.fields.title);
    model.deleted.push(trip);
  });
}

export async function putBack(walker) {
  const { app, model } = walker;
  // A restore can bring back a trip that also waits here, and the walker tells trips apart by their titles.
  const hasNoTwin = (trip) =>
    [...model.list(), ...model.deleted].every((other) => other === trip || other.fields.title !== trip.fields.title);
  const trip = await walker.choose(() => model.deleted.slice(-5).filter(hasNoTwin), deleteATrip);
  walker.note(trip.fields.title);
  await app.openTab('Settings');
  await walker.press('Recently deleted');
  await walker.press(app.text(trip.fields.title).locator('../..').getByRole('button', { name: 'Put back' }));
  return walker.offered('Back in Trips', () => {
    model.deleted = model.deleted.filter((other) => other !== trip);
    model.add(trip);
  });
}
