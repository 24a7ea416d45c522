import isEqual from 'fast-deep-equal';
import { keepBoth } from '@/lib/rules/text/keepBoth';
import { BLANK_FIELDS } from '@/lib/rules/trips/blank';
import type { TripFields } from '@/lib/rules/trips/schema';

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
  currency: 'Currency',
  place: 'Address',
  photos: 'Photos',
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

/**
 * Puts the fields that an edit changed onto the trip as it is saved now. `clash` is the first field that both changed,
 * or a pair that no longer fits together, and is empty when the result can be saved.
 */
export function mergeEdit({ base, fields }: Edit, saved: TripFields): { merged: TripFields; clash: FieldName[] } {
  const changed = FIELD_NAMES.filter((name) => !agreeOn(name, fields, base) && !agreeOn(name, fields, saved));
  const merged = { ...saved, ...pick(fields, changed) };
  const contested = changed.find((name) => !agreeOn(name, saved, base));
  if (contested) return { merged, clash: [contested] };
  if (merged.endDate < merged.startDate) return { merged, clash: ['startDate', 'endDate'] };
  return { merged, clash: merged.budget !== null && merged.currency === null ? ['budget', 'currency'] : [] };
}

/** Both sides' values of a field in one, or undefined for a field that holds only one. */
export function bothValues(
  name: FieldName,
  { base, fields }: Edit,
  saved: TripFields,
): Partial<TripFields> | undefined {
  if (name === 'description' || name === 'notes') return { [name]: keepBoth(base[name], saved[name], fields[name]) };
  if (name === 'title') return { title: `${saved.title} / ${fields.title}` };
  if (name === 'companions') return { companions: [...new Set([...saved.companions, ...fields.companions])] };
  if (name !== 'photos') return undefined;
  const assetIds = new Set([...saved.photos, ...fields.photos].map((link) => link.assetId));
  return { photos: [...assetIds].map((assetId, sortIndex) => ({ assetId, sortIndex })) };
}

/** The edit as if it had found the saved values of some fields, and changed them to the chosen ones. */
export function settle({ base, fields }: Edit, saved: TripFields, chosen: Partial<TripFields>): Edit {
  return { base: { ...base, ...pick(saved, Object.keys(chosen) as FieldName[]) }, fields: { ...fields, ...chosen } };
}
