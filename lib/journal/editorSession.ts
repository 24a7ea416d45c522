import { readTrip } from '@/lib/db/tripRows';
import { useClock } from '@/lib/device/clock';
import { newId } from '@/lib/device/newId';
import { useRegion } from '@/lib/device/region';
import type { FormDraft, TextDraft } from '@/lib/formats/draft';
import { commit } from '@/lib/journal/commit';
import { findDraft, keepDraft } from '@/lib/journal/drafts';
import { requireTrip } from '@/lib/journal/requireTrip';
import { journalDatabase } from '@/lib/journal/store';
import { isDay } from '@/lib/rules/dates/day';
import { bothReworded } from '@/lib/rules/text/keepBoth';
import {
  asUnderstood,
  blankForm,
  formOf,
  nightsToFollow,
  repeatForm,
  type TripForm,
  understand,
} from '@/lib/rules/trips/form';
import { catchUp } from '@/lib/rules/trips/merge';
import type { Trip, TripFields } from '@/lib/rules/trips/schema';

/** What the Editor opens with: a trip or its draft, a trip to plan again, or a first day. */
export type EditorRequest = { id?: string; again?: string; start?: string };

/** One sitting in the Editor. A new trip has its id from the start, so its draft and its save cannot double. */
export type EditorSession = {
  tripId: string;
  /** The trip as the edit found it, or null for a new one. */
  base: TripFields | null;
  form: TripForm;
  /** The form came from a draft, so it is unsaved even before a key is pressed. */
  resumed: boolean;
  /** The texts in which the draft and the saved trip reworded the same line, and which now hold both. */
  doubled?: ('description' | 'notes')[];
  /** Those of the trip that was saved just before, to offer again. */
  lastCompanions?: string[];
};

export function newTripSession(form: TripForm): EditorSession {
  return { tripId: newId(), base: null, form, resumed: false };
}

function draftOf({ tripId, base, form }: EditorSession): FormDraft {
  const [{ today }, { locale }] = [useClock.getState(), useRegion.getState()];
  return {
    kind: 'form',
    tripId,
    base,
    form: { ...form, followNights: nightsToFollow(form, locale, today) },
    understood: understand(form, locale, today),
  };
}

export const keepSession = (session: EditorSession): void => keepDraft(draftOf(session));

async function resume({ tripId, base, form: typed, understood }: FormDraft): Promise<EditorSession> {
  const [{ today }, { locale }] = [useClock.getState(), useRegion.getState()];
  const form = asUnderstood(typed, understood, locale, today);
  const saved = await journalDatabase().read((sql) => readTrip(sql, tripId));
  if (!base || !saved) return { tripId, base, form, resumed: true };
  const doubled = (['description', 'notes'] as const).filter((name) =>
    bothReworded(base[name], saved[name], form[name]),
  );
  return { tripId, ...catchUp(base, form, saved, locale), doubled, resumed: true };
}

const loadTrip = (id: string): Promise<Trip> => journalDatabase().read((sql) => requireTrip(sql, id));

export async function openSession({ id, again, start }: EditorRequest): Promise<EditorSession> {
  const [{ today }, { locale }] = [useClock.getState(), useRegion.getState()];
  if (again) return newTripSession(repeatForm(await loadTrip(again), locale));
  if (!id) return newTripSession(blankForm(start && isDay(start) ? start : today));
  const draft = findDraft({ kind: 'form', tripId: id });
  if (draft) return resume(draft);
  const base = await loadTrip(id);
  return { tripId: id, base, form: formOf(base, locale), resumed: false };
}

/** Makes a text whose trip has gone the notes of a new trip's draft. Returns that trip's id. */
export async function adoptText(text: TextDraft): Promise<string> {
  const session = newTripSession({ ...blankForm(''), title: text.title, notes: text.text });
  await commit(async ({ drafts }) => {
    drafts.removed.push(text);
    drafts.added.push(draftOf(session));
  });
  return session.tripId;
}
