import { LIMITS } from '@/constants/limits';
import { countryAtEnd } from '@/lib/rules/places/countries';
import { fold } from '@/lib/rules/text/fold';
import { counted } from '@/lib/rules/text/plain';
import { BLANK_FIELDS } from '@/lib/rules/trips/blank';
import { FIELD_LABELS, type FieldName } from '@/lib/rules/trips/merge';
import { checkedFields, type TripFields } from '@/lib/rules/trips/schema';
import type { Span } from '@/lib/rules/trips/status';

/** A trip found in a file. `leftOut` says why it is not imported unless the user asks. */
export type IncomingTrip = { fields: TripFields; identity: string; leftOut?: string };

/** Trips with the same title and dates are one trip to an import. */
export const identityOf = ({ title, startDate, endDate }: Span & { title: string }): string =>
  `${startDate} ${endDate} ${fold(title)}`;

/** A row or an event that cannot become a trip. */
export type Problem = { where: string; cause: string };

/** Puts what a file gives of a trip through the Editor's rules. Returns its fields, or the cause of its problem. */
export function checkIncoming(given: Partial<Record<FieldName, unknown>>): TripFields | string {
  const { data, error } = checkedFields.safeParse({ ...BLANK_FIELDS, ...given });
  return data ?? `${FIELD_LABELS[error.issues[0].path[0] as FieldName]}: ${error.issues[0].message}`;
}

/** The place for an address that is only one text. */
export const placeAt = (label: string): { label: string; country: string | null } => ({
  label,
  country: countryAtEnd(label),
});

export function refuseTooMany(count: number): void {
  if (count > LIMITS.importTrips)
    throw new Error(`An import can hold at most ${counted(LIMITS.importTrips, 'trip')}, and this file has more`);
}
