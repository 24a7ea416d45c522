import { z } from 'zod/v3';
import { type Day, isDay, shiftDays } from '@/lib/rules/dates/day';
import { HALF_YEAR } from '@/lib/rules/dates/yearRules';
import { formatAmount, parseAmount } from '@/lib/rules/money/amount';
import { untickAll } from '@/lib/rules/notes/boxes';
import type { AddressWork } from '@/lib/rules/places/addressWork';
import { LOOK_BACK, readDates, type TypedDates } from '@/lib/rules/trips/formDates';
import { checkedFields, type Place, type Trip, type TripFields } from '@/lib/rules/trips/schema';
import { nightsOf } from '@/lib/rules/trips/status';
import type { Reading } from '@/types/reading';

/** The Editor's values, as typed. */
export type TripForm = TypedDates & {
  title: string;
  /** How far the end follows the start, or null once the user has set the end. */
  followNights: number | null;
  description: string;
  notes: string;
  rating: number;
  companions: string[];
  typedCompanion: string;
  budget: string;
  spent: string;
  currency: string;
  place: Place | null;
  /** An address that is still being typed or searched. */
  addressWork: AddressWork | null;
  photos: string[];
  idea: boolean;
  rough: boolean;
  /** The trip whose plans a save copies, for "Plan again". */
  plansFrom: string | null;
};

/** The day some nights after another, or nothing past the last day that can be written. */
export function endAfter(start: Day, nights: number): string {
  const end = shiftDays(start, nights);
  return isDay(end) ? end : '';
}

export function blankForm(start: string): TripForm {
  return {
    title: '',
    startDate: start,
    endDate: start && endAfter(start, 1),
    yearsFrom: start ? shiftDays(start, -LOOK_BACK) : null,
    followNights: 1,
    description: '',
    notes: '',
    rating: 0,
    companions: [],
    typedCompanion: '',
    budget: '',
    spent: '',
    currency: '',
    place: null,
    addressWork: null,
    photos: [],
    idea: false,
    rough: false,
    plansFrom: null,
  };
}

function typedAmount(amount: number | null, locale: string): string {
  return amount === null ? '' : formatAmount(amount, locale, true);
}

export function formOf(trip: TripFields, locale: string): TripForm {
  const { title, startDate, endDate, description, notes, rating, companions, place, idea, rough } = trip;
  return {
    ...blankForm(''),
    ...{ title, startDate, endDate, description, notes, rating, companions, place, idea, rough },
    yearsFrom: shiftDays(startDate, -HALF_YEAR),
    followNights: nightsOf(trip),
    budget: typedAmount(trip.budget, locale),
    spent: typedAmount(trip.spent, locale),
    currency: trip.currency ?? '',
    photos: trip.photos.map((photo) => photo.assetId),
  };
}

/** "Plan again": the same trip with its dates still to choose, and none of what happened on it. */
export function repeatForm(trip: Trip, locale: string): TripForm {
  const undated = { startDate: '', endDate: '', yearsFrom: null };
  return {
    ...formOf(trip, locale),
    ...undated,
    notes: untickAll(trip.notes),
    rating: 0,
    spent: '',
    photos: [],
    idea: false,
    rough: false,
    plansFrom: trip.id,
  };
}

/** "Save and add another": the same currency, from the day after. */
export function followUpForm({ endDate, currency }: TripFields): TripForm {
  return { ...blankForm(endAfter(endDate, 1)), currency: currency ?? '' };
}

/** Adds typed names, split at commas, leaving out those already there. */
export function withCompanions(chosen: string[], typed: string): string[] {
  const all = [...chosen];
  for (const name of typed.split(/[,，、،\n]/).map((part) => part.trim())) {
    if (name && !all.some((other) => other.toLowerCase() === name.toLowerCase())) all.push(name);
  }
  return all;
}

/** What the typed dates and amounts meant, where and when they were typed. */
export type Understood = { startDate?: Day; endDate?: Day; budget?: number | null; spent?: number | null };

export function understand(form: TripForm, locale: string, today: Day): Understood {
  const { start, end } = readDates(form, locale, today);
  const [budget, spent] = [form.budget, form.spent].map((typed) => parseAmount(typed, locale).value);
  return { startDate: start.value, endDate: end.value, budget, spent };
}

/** Types again whatever would no longer be read as it was meant, as after a change of region. */
export function asUnderstood(form: TripForm, meant: Understood, locale: string, today: Day): TripForm {
  const read = understand(form, locale, today);
  const dayIn = (field: 'startDate' | 'endDate'): string =>
    meant[field] === read[field] ? form[field] : (meant[field] ?? form[field]);
  const amountIn = (field: 'budget' | 'spent'): string =>
    meant[field] === undefined || meant[field] === read[field] ? form[field] : typedAmount(meant[field], locale);
  return {
    ...form,
    startDate: dayIn('startDate'),
    endDate: dayIn('endDate'),
    budget: amountIn('budget'),
    spent: amountIn('spent'),
  };
}

/** How far the end follows the start once typing stops. A range in the start's field gives its own length. */
export function nightsToFollow(form: TripForm, locale: string, today: Day): number | null {
  const { range } = readDates(form, locale, today);
  return range && range.endDate >= range.startDate ? nightsOf(range) : form.followNights;
}

/** Turns what was typed into a trip's fields, or into an error for every field that is wrong. */
export function formRules(locale: string, today: Day): z.ZodType<TripFields, z.ZodTypeDef, TripForm> {
  return z.custom<TripForm>().transform((form, context) => {
    function read<T>(field: keyof TripForm, { value, error }: Reading<T>, standIn: T): T {
      if (error === undefined) return value;
      context.addIssue({ code: 'custom', path: [field], message: error });
      return standIn;
    }
    const { start, end } = readDates(form, locale, today);

    const checked = checkedFields.safeParse({
      ...form,
      startDate: read('startDate', start, ''),
      endDate: read('endDate', end, ''),
      companions: withCompanions(form.companions, form.typedCompanion),
      budget: read('budget', parseAmount(form.budget, locale), 0),
      spent: read('spent', parseAmount(form.spent, locale), 0),
      currency: form.currency || null,
      photos: form.photos.map((assetId) => ({ assetId })),
    });
    // A field's first error is the one shown, so the reader's message wins over the stand-in's.
    for (const { path, message } of checked.error?.issues ?? []) {
      context.addIssue({ code: 'custom', path: path.slice(0, 1), message });
    }
    return checked.data ?? z.NEVER;
  });
}
