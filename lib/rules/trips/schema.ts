import { z } from 'zod/v3';
import { LIMITS, TOO_MANY_DAYS, TOO_MANY_STOPS } from '@/constants/limits';
import { isDay } from '@/lib/rules/dates/day';
import { isWritten } from '@/lib/rules/days/days';
import { BUDGET_TOO_LARGE, NEGATIVE_BUDGET, TOO_MANY_DECIMALS } from '@/lib/rules/money/amount';
import { photoLinkRules } from '@/lib/rules/photos/links';
import { overLimit, storableText } from '@/lib/rules/text/plain';
import { spansWholeMonths } from '@/lib/rules/trips/status';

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

const amount = z
  .number()
  .min(0, NEGATIVE_BUDGET)
  .max(LIMITS.budget, BUDGET_TOO_LARGE)
  .refine((value) => Number(value.toFixed(2)) === value, TOO_MANY_DECIMALS)
  .nullable();

const flag = z.boolean({ message: 'Use true or false' });

/** The rules of each field that a traveler fills in. The Editor and Restore both check against these. */
const fieldRules = {
  title: text(LIMITS.title, 'Enter a title'),
  description: text(LIMITS.description),
  notes: text(LIMITS.notes),
  startDate: day,
  endDate: day,
  rating: z.number().int().min(0).max(LIMITS.stars),
  companions: z
    .array(text(LIMITS.companionName, 'Enter a name'))
    .max(LIMITS.companions, `List at most ${LIMITS.companions} companions`),
  budget: amount,
  spent: amount,
  currency: z
    .string()
    .regex(/^[A-Z]{3}$/, 'Use a three-letter currency code in capitals')
    .nullable(),
  place: placeRules.nullable(),
  photos: photoLinkRules,
  /** The trip is not fixed, or was called off. */
  idea: flag,
  /** Only the months or the year are known, and the dates are that period's first and last day. */
  rough: flag,
};

const dayText = z.preprocess((value) => value ?? '', text(LIMITS.dayText));
const stopRules = z.object({ place: placeRules, overnight: flag.nullish().transform(Boolean) });
const dayStops = z
  .array(stopRules)
  .max(LIMITS.stops, TOO_MANY_STOPS)
  .refine((stops) => stops.filter((stop) => stop.overnight).length <= 1, 'Only one stop of a day can be overnight')
  .nullish()
  .transform((stops) => stops ?? []);
const dayRules = z.object({ date: day, plan: dayText, diary: dayText, stops: dayStops });

/** The days that hold something, in order. */
function writtenDays(days: TripDay[], context: z.RefinementCtx): TripDay[] {
  const written = days.filter(isWritten).sort((a, b) => (a.date < b.date ? -1 : 1));
  const twice = written.find(({ date }, index) => date === written[index + 1]?.date);
  if (twice) context.addIssue({ code: 'custom', message: `${twice.date} is listed twice` });
  return written;
}

export type Place = z.output<typeof placeRules>;
export type Stop = z.output<typeof stopRules>;
export type TripDay = z.output<typeof dayRules>;
export type TripFields = z.output<z.ZodObject<typeof fieldRules>>;
/** A trip without its days, which are read and written one at a time. */
export type Trip = TripFields & { id: string; createdAt: string; updatedAt: string };
export type WholeTrip = Trip & { days: TripDay[] };

/** The rules that join two fields. They are checked even when another field is wrong, so all errors show together. */
function checkAcrossFields(trip: Partial<TripFields>, context: z.RefinementCtx): void {
  const { startDate = '', endDate = '', budget, spent, currency } = trip;
  if (endDate < startDate && isDay(startDate) && isDay(endDate)) {
    context.addIssue({ code: 'custom', path: ['endDate'], message: 'End date must be on or after the start date' });
  }
  if ((budget !== null || spent !== null) && currency === null) {
    context.addIssue({ code: 'custom', path: ['currency'], message: 'Pick a currency' });
  }
}

export const checkedFields = z.object(fieldRules).superRefine(checkAcrossFields);

/** Digits past the nanosecond say nothing, and would leave the text's length unbounded. */
export const momentRules = z
  .string()
  .transform((typed) => typed.replace(' ', 'T').replace(/(\.\d{9})\d+/, '$1'))
  .pipe(z.string().datetime({ offset: true, local: true, message: 'Use an ISO date and time' }));

/** What every trip in the journal meets, and so what a backup can hold. */
export const wholeTripRules: z.ZodType<WholeTrip, z.ZodTypeDef, unknown> = z
  .object({
    ...fieldRules,
    id: z.string().regex(/^[\w-]{1,64}$/, 'Use a UUID'),
    createdAt: momentRules,
    updatedAt: momentRules,
    days: z.array(dayRules).max(LIMITS.days, TOO_MANY_DAYS).transform(writtenDays),
  })
  .superRefine(checkAcrossFields)
  .refine((trip) => !trip.rough || spansWholeMonths(trip), {
    path: ['rough'],
    message: 'A rough trip runs from the first day of a month to the last day of one',
  });
