import { z } from 'zod/v3';
import { repairDates } from '@/lib/formats/version1';
import { type Day, isDay } from '@/lib/rules/dates/day';
import type { TextTarget } from '@/lib/rules/days/days';
import type { TripForm, Understood } from '@/lib/rules/trips/form';
import type { TripFields } from '@/lib/rules/trips/schema';

/** Unsaved work in the Editor. `base` is the trip as the work found it, or null for a new trip. */
export type FormDraft = {
  kind: 'form';
  tripId: string;
  date?: undefined;
  base: TripFields | null;
  form: TripForm;
  understood: Understood;
};

/** Unsaved text. `base` is the saved text that it began from, and a plan or a diary has the `date` of its day. */
export type TextDraft = {
  kind: 'note' | 'plan' | 'diary' | 'paste';
  tripId: string;
  date?: Day;
  /** The day that "Change day" chose for it. */
  to?: Day;
  title: string;
  base: string;
  text: string;
};

export type Draft = FormDraft | TextDraft;
export type DraftKey = Pick<Draft, 'kind' | 'tripId' | 'date'>;

/** The long text of its trip that a draft would change. A pasted plan has none of its own. */
export function targetOf({ kind, tripId, date }: DraftKey): TextTarget | undefined {
  if (kind === 'form' || kind === 'note') return { tripId, kind: 'note' };
  return kind !== 'paste' && date ? { tripId, kind, date } : undefined;
}

/** Some dates in order, together with those that have only a draft. */
export const withDraftedDates = (dates: Day[], drafts: Draft[]): Day[] =>
  [...new Set([...dates, ...drafts.flatMap((draft) => draft.date ?? [])])].sort();

const VERSION = 3;

// These check the shape alone, since unfinished work need not meet a trip's rules. A default reads older versions.
const text = z.string();
const textOrNone = text.nullable();
const numberOrNone = z.number().nullable();

const place = z
  .object({
    label: text,
    street: textOrNone,
    city: textOrNone,
    region: textOrNone,
    country: textOrNone,
    countryCode: textOrNone,
    lat: numberOrNone,
    lon: numberOrNone,
    source: z.enum(['geocoded', 'manual']),
  })
  .nullable();

const common = z.object({
  title: text,
  startDate: text,
  endDate: text,
  description: text,
  notes: text,
  rating: z.number(),
  companions: text.array(),
  place,
  idea: z.boolean().default(false),
  rough: z.boolean().default(false),
});

const addressWork = z.object({
  step: z.enum(['search', 'manual', 'pin']),
  query: text,
  typed: z.object({ label: text, street: text, city: text, region: text, country: text }),
  from: place,
});

const photoLink = z
  .object({ takenAt: z.number(), width: z.number(), height: z.number() })
  .partial()
  .extend({ assetId: text, sortIndex: z.number() });

const formDraft = z.object({
  kind: z.literal('form'),
  tripId: text,
  base: common
    .extend({
      startDate: text.refine(isDay),
      endDate: text.refine(isDay),
      budget: numberOrNone,
      spent: numberOrNone.default(null),
      currency: textOrNone,
      photos: photoLink.array(),
    })
    .nullable(),
  form: common.extend({
    yearsFrom: textOrNone.default(null),
    followNights: numberOrNone,
    typedCompanion: text,
    budget: text,
    spent: text.default(''),
    currency: text,
    addressWork: addressWork.nullable().default(null),
    photos: text.array(),
    plansFrom: textOrNone.default(null),
  }),
  understood: z
    .object({ startDate: text, endDate: text, budget: numberOrNone, spent: numberOrNone })
    .partial()
    .default({}),
});

const textDraft = z.object({ tripId: text, title: text, base: text.default(''), text });

const versioned = z.object({ version: z.number().int().min(2).max(VERSION).optional() });

const draftShape: z.ZodType<Draft, z.ZodTypeDef, unknown> = z.discriminatedUnion('kind', [
  formDraft,
  textDraft.extend({ kind: z.enum(['note', 'paste']) }),
  textDraft.extend({ kind: z.enum(['plan', 'diary']), date: text.refine(isDay), to: text.refine(isDay).optional() }),
]);

export function draftBody(draft: Draft): string {
  return JSON.stringify({ version: VERSION, ...draft });
}

function parsed(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    return body.replaceAll('\\n', '\n');
  }
}

const version1Form = z
  .object({ version: z.undefined(), base: z.record(z.unknown()).nullable(), form: z.record(z.unknown()) })
  .passthrough();

/** A stored draft of any version as today's, or null if it cannot be read. */
export function readDraft(body: string): Draft | null {
  const stored = parsed(body);
  if (!versioned.safeParse(stored).success) return null;
  const old = version1Form.safeParse(stored).data;
  const repaired = old && { ...old, base: old.base && repairDates(old.base), form: repairDates(old.form) };
  return draftShape.safeParse(repaired ?? stored).data ?? null;
}

const NOT_TYPED = new Set(['kind', 'tripId', 'base', 'understood', 'photos', 'source', 'step']);

function textsIn(value: unknown): string[] {
  if (typeof value === 'string') return value.trim() ? [value] : [];
  return Object.entries(value ?? {}).flatMap(([key, inner]) => (NOT_TYPED.has(key) ? [] : textsIn(inner)));
}

/** Whatever was typed into a draft that cannot be read. */
export function textOfDraft(body: string): string {
  return textsIn(parsed(body)).join('\n');
}
