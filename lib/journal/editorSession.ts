import { useClock } from '@/lib/device/clock';
import { newId } from '@/lib/device/newId';
import { loadTrip } from '@/lib/journal/actions';
import { dropDraft, findDraft, flushDrafts, keepDraft } from '@/lib/journal/drafts';
import { isDay } from '@/lib/rules/dates/day';
import { blankForm, formOf, repeatForm, type TripForm } from '@/lib/rules/trips/form';
import type { Trip } from '@/lib/rules/trips/schema';

/** What the Editor opens with: a trip or its draft, a trip to plan again, a first day, or a note that lost its trip. */
export type EditorRequest = { id?: string; again?: string; start?: string; note?: string };

/** One sitting in the Editor. A new trip has its id from the start, so its draft and its save cannot double. */
export type EditorSession = {
  tripId: string;
  base: Trip | null;
  form: TripForm;
  /** The form came from a draft, so it is unsaved even before a key is pressed. */
  resumed: boolean;
};

export function newTripSession(form: TripForm): EditorSession {
  return { tripId: newId(), base: null, form, resumed: false };
}

async function requireTrip(id: string): Promise<Trip> {
  const trip = await loadTrip(id);
  if (!trip) throw new Error('It may have been deleted.');
  return trip;
}

/** A note whose trip has gone becomes the draft of a new trip. */
function adoptNote(tripId: string): EditorSession {
  const note = findDraft('note', tripId);
  if (!note) throw new Error('This draft is no longer here.');
  const session = newTripSession({ ...blankForm(''), title: note.title, notes: note.text });
  keepDraft({ kind: 'form', tripId: session.tripId, base: null, form: session.form });
  flushDrafts();
  dropDraft(note);
  return { ...session, resumed: true };
}

export async function openSession({ id, again, start, note }: EditorRequest): Promise<EditorSession> {
  const { today, locale } = useClock.getState();
  if (note) return adoptNote(note);
  if (again) return newTripSession(repeatForm(await requireTrip(again), locale));
  if (!id) return newTripSession(blankForm(start && isDay(start) ? start : today));
  const draft = findDraft('form', id);
  if (draft) return { tripId: id, base: draft.base, form: draft.form, resumed: true };
  const base = await requireTrip(id);
  return { tripId: id, base, form: formOf(base, locale), resumed: false };
}
