import isEqual from 'fast-deep-equal';
import type { PhotoLink } from '@/lib/rules/photos/links';
import { keepBoth } from '@/lib/rules/text/keepBoth';
import { BLANK_FIELDS } from '@/lib/rules/trips/blank';
import { formOf, type TripForm } from '@/lib/rules/trips/form';
import { successorOf } from '@/lib/rules/trips/relink';
import type { TripFields, WholeTrip } from '@/lib/rules/trips/schema';

export type FieldName = keyof TripFields;

/** The fields as an edit found them, and as it leaves them. */
export type Edit = { base: TripFields; fields: TripFields };

export const FIELD_NAMES = Object.keys(BLANK_FIELDS) as FieldName[];

export const FIELD_LABELS: Record<FieldName, string> = {
  title: 'Title',
  startDate: 'Start date',
  endDate: 'End date',
  description: 'Description',
  notes: 'Notes',
  rating: 'Rating',
  companions: 'Companions',
  budget: 'Budget',
  spent: 'Spent',
  currency: 'Currency',
  place: 'Address',
  photos: 'Photos',
  idea: 'Idea',
  rough: 'Rough dates',
};

/** A photo's details come from the library and not from the user, so they make no difference. */
export function agreeOn(name: FieldName, a: TripFields, b: TripFields): boolean {
  const valueIn = (trip: TripFields): unknown =>
    name === 'photos' ? trip.photos.map((link) => link.assetId) : trip[name];
  return isEqual(valueIn(a), valueIn(b));
}

export function pick<T>(from: T, names: (keyof T)[]): Partial<T> {
  return Object.fromEntries(names.map((name) => [name, from[name]])) as Partial<T>;
}

/** Whether two trips hold the same, whatever their times of change. */
export function holdTheSame(a: WholeTrip, b: WholeTrip): boolean {
  return FIELD_NAMES.every((name) => agreeOn(name, a, b)) && isEqual(a.days, b.days);
}

/** Both sides' additions, less what either removed, in the edit's order. */
function joinLists(base: string[], saved: string[], mine: string[]): string[] {
  const kept = mine.filter((item) => saved.includes(item) || !base.includes(item));
  return [...new Set([...kept, ...saved.filter((item) => !base.includes(item))])];
}

/** A link that was found again under another identifier is still the link that the edit saw. */
function joinPhotos(base: PhotoLink[], saved: PhotoLink[], mine: PhotoLink[]): PhotoLink[] {
  const idNow = (assetId: string): string => successorOf(assetId, base, saved) ?? assetId;
  const ids = (links: PhotoLink[]): string[] => links.map((link) => idNow(link.assetId));
  const known = new Map([...mine, ...saved].map((link) => [link.assetId, link]));
  return joinLists(ids(base), ids(saved), ids(mine)).map((assetId, sortIndex) => ({
    ...known.get(assetId),
    assetId,
    sortIndex,
  }));
}

/** The fields that can hold two sides' changes at once. */
function joined({ base, fields }: Edit, saved: TripFields): Partial<TripFields> {
  return {
    description: keepBoth(base.description, saved.description, fields.description),
    notes: keepBoth(base.notes, saved.notes, fields.notes),
    companions: joinLists(base.companions, saved.companions, fields.companions),
    photos: joinPhotos(base.photos, saved.photos, fields.photos),
  };
}

/** Fields whose values only make sense together. */
export const DATE_FIELDS: FieldName[] = ['startDate', 'endDate'];
export const MONEY_FIELDS: FieldName[] = ['budget', 'spent', 'currency'];

/**
 * Puts the fields that an edit changed onto the trip as it is saved now. `clash` is the first field of one value that
 * both changed, or the fields that no longer fit together, and is empty when nothing has to be asked.
 */
export function mergeEdit(edit: Edit, saved: TripFields): { merged: TripFields; clash: FieldName[] } {
  const { base, fields } = edit;
  const both = joined(edit, saved);
  const changed = FIELD_NAMES.filter((name) => !agreeOn(name, fields, base) && !agreeOn(name, fields, saved));
  const merged = { ...saved, ...pick({ ...fields, ...both }, changed) };
  const contested = changed.find((name) => !(name in both) && !agreeOn(name, saved, base));
  if (contested) return { merged, clash: [contested] };
  if (merged.endDate < merged.startDate) return { merged, clash: DATE_FIELDS };
  const amounts = (['budget', 'spent'] as const).filter((name) => merged[name] !== null);
  return { merged, clash: amounts.length > 0 && merged.currency === null ? [...amounts, 'currency'] : [] };
}

/** The edit as if it had found the saved values of some fields, and changed them to the chosen ones. */
export function settle({ base, fields }: Edit, saved: TripFields, chosen: Partial<TripFields>): Edit {
  return { base: { ...base, ...pick(saved, Object.keys(chosen) as FieldName[]) }, fields: { ...fields, ...chosen } };
}

/**
 * Brings the Editor's form up to date with the saved trip. The fields that it left alone show what is saved, and texts
 * and lists take in both sides. A single value that both changed is left for Save to ask about.
 */
export function catchUp(
  base: TripFields,
  form: TripForm,
  saved: TripFields,
  locale: string,
): { base: TripFields; form: TripForm } {
  const { description, notes, companions } = form;
  const photos = form.photos.map((assetId, sortIndex) => ({ assetId, sortIndex }));
  const both = joined({ base, fields: { ...base, description, notes, companions, photos } }, saved);
  const found = formOf(base, locale);
  const names = FIELD_NAMES.filter((name) => name in both || isEqual(form[name], found[name]));
  return {
    base: { ...base, ...pick(saved, names) },
    form: { ...form, ...pick(formOf({ ...saved, ...both }, locale), names) },
  };
}
