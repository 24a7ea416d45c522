import { z } from 'zod/v3';
import { LIMITS, TOO_MANY_PHOTOS } from '@/constants/limits';
import { isDay } from '@/lib/rules/dates/day';
import { BUDGET_TOO_LARGE, NEGATIVE_BUDGET, TOO_MANY_DECIMALS } from '@/lib/rules/money/amount';
import { countCharacters, counted, fitsIn, storableText } from '@/lib/rules/text/plain';

/** The error for text over a limit, or undefined when it fits. */
export function overLimit(text: string, limit: number): string | undefined {
  if (fitsIn(text, limit)) return undefined;
  return `Use at most ${counted(limit, 'character')} (${countCharacters(text) - limit} too many)`;
}

function text(limit: number, whenBlank?: string) {
  return z.string().transform((typed, context) => {
    const kept = whenBlank ? storableText(typed).trim() : storableText(typed);
    const message = kept === '' ? whenBlank : overLimit(kept, limit);
    if (message) context.addIssue({ code: 'custom', message });
    return kept;
  });
}

const day = z.string().refine(isDay, (value) => ({ message: `"${value.slice(0, 30)}" is not a real YYYY-MM-DD date` }));

const addressPart = text(LIMITS.addressPart).nullable().default(null);

export const placeRules = z
  .object({
    label: text(LIMITS.addressPart, 'Enter an address'),
    street: addressPart,
    city: addressPart,
    region: addressPart,
    country: addressPart,
    countryCode: z
      .string()
      .regex(/^[A-Za-z]{2}$/, 'Use a two-letter country code')
      .nullable()
      .default(null),
    lat: z.number().min(-90).max(90).nullable().default(null),
    lon: z.number().min(-180).max(180).nullable().default(null),
    source: z.enum(['geocoded', 'manual']).default('manual'),
  })
  .refine(({ lat, lon }) => (lat === null) === (lon === null), 'Give both lat and lon, or neither');

/** The rules of each field that a traveler fills in. The Editor and Restore both check against these. */
export const fieldRules = {
  title: text(LIMITS.title, 'Enter a title'),
  description: text(LIMITS.description),
  notes: text(LIMITS.notes),
  startDate: day,
  endDate: day,
  rating: z.number().int().min(0).max(LIMITS.stars),
  companions: z
    .array(text(LIMITS.companionName, 'Enter a name'))
    .max(LIMITS.companions, `List at most ${LIMITS.companions} companions`),
  budget: z
    .number()
    .min(0, NEGATIVE_BUDGET)
    .max(LIMITS.budget, BUDGET_TOO_LARGE)
    .refine((amount) => Number(amount.toFixed(2)) === amount, TOO_MANY_DECIMALS)
    .nullable(),
  currency: z
    .string()
    .regex(/^[A-Z]{3}$/, 'Use a three-letter currency code in capitals')
    .nullable(),
  place: placeRules.nullable(),
  photos: z
    .array(z.object({ assetId: z.string().min(1), sortIndex: z.number().int().safe().optional() }))
    .max(LIMITS.photos, TOO_MANY_PHOTOS)
    .transform(orderedLinks),
};

export type PhotoLink = { assetId: string; sortIndex: number };

/** Links in order, each photo once. */
function orderedLinks(links: { assetId: string; sortIndex?: number }[]): PhotoLink[] {
  const seen = new Set<string>();
  return links
    .map(({ assetId, sortIndex }, index) => ({ assetId: storableText(assetId), sortIndex: sortIndex ?? index }))
    .sort((a, b) => a.sortIndex - b.sortIndex || (a.assetId < b.assetId ? -1 : 1))
    .filter(({ assetId }) => !seen.has(assetId) && seen.add(assetId));
}

export type Place = z.output<typeof placeRules>;
export type TripFields = z.output<z.ZodObject<typeof fieldRules>>;
export type Trip = TripFields & { id: string; createdAt: string; updatedAt: string };

/** The rules that join two fields. They are checked even when another field is wrong, so all errors show together. */
export function checkAcrossFields(trip: Partial<TripFields>, context: z.RefinementCtx): void {
  const { startDate = '', endDate = '', budget, currency } = trip;
  if (endDate < startDate && isDay(startDate) && isDay(endDate)) {
    context.addIssue({ code: 'custom', path: ['endDate'], message: 'End date must be on or after the start date' });
  }
  if (budget !== null && currency === null) {
    context.addIssue({ code: 'custom', path: ['currency'], message: 'Pick a currency' });
  }
}
