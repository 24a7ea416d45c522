// What errands choose to work on. When the journal has nothing that fits, a trip arrives from a file.
import { datesOf, PARTS, textOf } from '../model.mjs';
import { addMissingTrips } from './files.mjs';

export const anyTrip = (walker, fits = () => true) =>
  walker.choose(() => walker.model.list().filter(fits), addMissingTrips);

/** The model does not merge a draft with later changes, so errands that change words keep to trips that have none. */
export const tripWithoutDraft = (walker, fits = () => true) => anyTrip(walker, (trip) => !trip.draft && fits(trip));

/** The notes, and the plan and diary of each day within the trip's dates, written or not. */
export const textsOf = (trip) => [
  textOf(trip, 'notes'),
  ...datesOf(trip.fields).flatMap((date) => PARTS.map((part) => textOf(trip, part, date))),
];

export function anyText(walker, fits = () => true, provide = addMissingTrips) {
  const trips = () => walker.model.list().filter((trip) => !trip.draft);
  const texts = (trip) => textsOf(trip).map((text) => ({ trip, text }));
  return walker.choose(
    () =>
      trips()
        .flatMap(texts)
        .filter(({ text, trip }) => fits(text, trip)),
    provide,
  );
}
