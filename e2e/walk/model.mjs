// What the journal should hold, from what the walker did alone. It shares no code with the app and reads nothing from it.

const DAY = 86_400_000;
export const PARTS = ['plan', 'diary'];

export const later = (date, days) => new Date(Date.parse(date) + days * DAY).toISOString().slice(0, 10);
export const daysFrom = (first, last) => (Date.parse(last) - Date.parse(first)) / DAY;
export const datesOf = ({ startDate, endDate }) =>
  Array.from({ length: daysFrom(startDate, endDate) + 1 }, (_, index) => later(startDate, index));

/**
 * A trip is its `fields` and its `texts`, and may have one `draft`. A text is `{ part, date, words }`, with the `earlier`
 * words that it last replaced. The notes are the text with no date.
 */
export function tripOf({ notes = '', days = [], ...fields }) {
  const texts = days.flatMap((day) => PARTS.map((part) => ({ part, date: day.date, words: day[part] ?? '' })));
  return {
    fields: { description: '', rating: 0, companions: [], ...fields },
    texts: [{ part: 'notes', words: notes }, ...texts],
  };
}

export function textOf(trip, part, date) {
  const found = trip.texts.find((text) => text.part === part && text.date === date);
  if (!found) trip.texts.push({ part, date, words: '' });
  return found ?? trip.texts.at(-1);
}

export function changeFields(trip, { notes, ...fields }) {
  Object.assign(trip.fields, fields);
  if (notes !== undefined) textOf(trip, 'notes').words = notes;
}

export function addAfter(text, words) {
  text.words = [text.words, words].filter(Boolean).join('\n\n');
}

/** A trip in the words of the backup format. */
export function inFile({ fields, texts }) {
  const words = (part, date) => texts.find((text) => text.part === part && text.date === date)?.words ?? '';
  const dates = new Set(texts.filter((text) => text.date && text.words).map((text) => text.date));
  const days = [...dates].sort().map((date) => ({ date, plan: words('plan', date), diary: words('diary', date) }));
  return { ...fields, notes: words('notes'), days };
}

export class Model {
  /** By title, since no id shows on screen. The walker never gives a title twice. */
  trips = new Map();
  deleted = [];
  /** The fields of a trip that is so far only a draft. */
  unborn = undefined;

  add(trip) {
    this.trips.set(trip.fields.title, trip);
  }

  edit(trip, fields) {
    this.trips.delete(trip.fields.title);
    changeFields(trip, fields);
    this.add(trip);
  }

  list = () => [...this.trips.values()];
  countDrafts = () => this.list().filter((trip) => trip.draft).length + (this.unborn ? 1 : 0);
  copy = () => structuredClone({ trips: this.trips, deleted: this.deleted, unborn: this.unborn });
  returnTo = (copy) => Object.assign(this, copy);
}
