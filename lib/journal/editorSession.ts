import isEqual from 'fast-deep-equal';
import { useClock } from '@/lib/device/clock';
import { newId } from '@/lib/device/newId';
import { useRegion } from '@/lib/device/region';
import type { FormDraft } from '@/lib/formats/draft';
import { loadTrip } from '@/lib/journal/actions';
import { dropDraft, findDraft, flushDrafts, keepDraft, nameOfDraft } from '@/lib/journal/drafts';
import { useJournal } from '@/lib/journal/store';
import { isDay } from '@/lib/rules/dates/day';
import { asUnderstood, blankForm, formOf, repeatForm, type TripForm, understand } from '@/lib/rules/trips/form';
import { type Edit, FIELD_NAMES, pick } from '@/lib/rules/trips/merge';
import type { Trip, TripFields } from '@/lib/rules/trips/schema';

/** What the Editor opens with: a trip or its draft, a trip to plan again, a first day, or a text that lost its trip. */
export type EditorRequest = { id?: string; again?: string; start?: string; orphan?: string };

/** One sitting in the Editor. A new trip has its id from the start, so its draft and its save cannot double. */
export type EditorSession = {
  tripId: string;
  /** The trip as the edit found it, or null for a new one. */
  base: TripFields | null;
  form: TripForm;
  /** The form came from a draft, so it is unsaved even before a key is pressed. */
  resumed: boolean;
  /** Those of the trip that was saved just before, to offer again. */
  lastCompanions?: string[];
};

export function newTripSession(form: TripForm): EditorSession {
  return { tripId: newId(), base: null, form, resumed: false };
}

export function keepSession({ tripId, base, form }: EditorSession): void {
  const { today } = useClock.getState();
  const { locale } = useRegion.getState();
  keepDraft({ kind: 'form', tripId, base, form, understood: understand(form, locale, today) });
}

/** Goes on from an edit that took in the saved trip's changes, and could not be saved with them. */
export function mergedSession(tripId: string, { base, fields }: Edit): EditorSession {
  const session = { tripId, base, form: formOf(fields, useRegion.getState().locale), resumed: true };
  keepSession(session);
  return session;
}

/** The fields that a draft left alone show what the trip holds now. */
async function resume({ tripId, base, form: typed, understood }: FormDraft): Promise<EditorSession> {
  const { today } = useClock.getState();
  const { locale } = useRegion.getState();
  const form = asUnderstood(typed, understood, locale, today);
  const saved = base && (await loadTrip(tripId));
  if (!base || !saved) return { tripId, base, form, resumed: true };
  const found = formOf(base, locale);
  const untouched = FIELD_NAMES.filter((name) => isEqual(form[name], found[name]));
  return {
    tripId,
    base: { ...base, ...pick(saved, untouched) },
    form: { ...form, ...pick(formOf(saved, locale), untouched) },
    resumed: true,
  };
}

async function requireTrip(id: string): Promise<Trip> {
  const trip = await loadTrip(id);
  if (!trip) throw new Error('It may have been deleted.');
  return trip;
}

/** Text whose trip has gone becomes the notes of a new trip's draft. */
function adoptText(name: string): EditorSession {
  const note = useJournal.getState().drafts.find((draft) => nameOfDraft(draft) === name);
  if (!note || note.kind === 'form') throw new Error('This draft is no longer here.');
  const session = newTripSession({ ...blankForm(''), title: note.title, notes: note.text });
  keepSession(session);
  flushDrafts();
  dropDraft(note);
  return { ...session, resumed: true };
}

export async function openSession({ id, again, start, orphan }: EditorRequest): Promise<EditorSession> {
  const { today } = useClock.getState();
  const { locale } = useRegion.getState();
  if (orphan) return adoptText(orphan);
  if (again) return newTripSession(repeatForm(await requireTrip(again), locale));
  if (!id) return newTripSession(blankForm(start && isDay(start) ? start : today));
  const draft = findDraft({ kind: 'form', tripId: id });
  if (draft) return resume(draft);
  const base = await requireTrip(id);
  return { tripId: id, base, form: formOf(base, locale), resumed: false };
}
