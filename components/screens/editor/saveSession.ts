import isEqual from 'fast-deep-equal';
import { ask } from '@/components/kit/dialogs';
import { CalendarDays, CircleAlert } from '@/components/kit/icons';
import { askAboutClash } from '@/components/screens/editor/askAboutClash';
import { newId } from '@/lib/device/newId';
import { useRegion } from '@/lib/device/region';
import { undoAll } from '@/lib/journal/commit';
import type { EditorSession } from '@/lib/journal/editorSession';
import { TripGone } from '@/lib/journal/requireTrip';
import { DaysUndecided, FieldClash, type Save, type Saved, saveTrip } from '@/lib/journal/saveTrip';
import { formatSpan } from '@/lib/rules/dates/format';
import { counted } from '@/lib/rules/text/plain';
import { BLANK_FIELDS } from '@/lib/rules/trips/blank';
import type { TripFields } from '@/lib/rules/trips/schema';
import { nightsOf } from '@/lib/rules/trips/status';

/** A trip that was saved, and the `fields` that the form gave it. Its `id` is new if it had been deleted. */
export type SavedTrip = Saved & { id: string; fields: TripFields };

/** Null means that the user chose to keep editing. */
async function attempt(save: Save): Promise<(Saved & { id: string }) | null> {
  try {
    return { ...(await saveTrip(save)), id: save.id };
  } catch (error) {
    if (error instanceof FieldClash) {
      const edit = await askAboutClash({ base: save.base ?? BLANK_FIELDS, fields: save.fields }, error);
      return edit && attempt({ ...save, ...edit });
    }
    if (error instanceof DaysUndecided) {
      const answer = await ask({
        icon: CalendarDays,
        title: 'Move the days too?',
        message: `The trip now starts ${counted(Math.abs(error.shift), 'day')} ${error.shift > 0 ? 'later' : 'earlier'}. Its plans and diary can move with it, or stay on their dates.`,
        choices: [{ label: 'Move days', kind: 'primary' }, { label: 'Keep their dates' }, { label: 'Keep editing' }],
      });
      return answer === 'Keep editing' ? null : attempt({ ...save, moveDays: answer === 'Move days' });
    }
    if (!(error instanceof TripGone)) throw error;
    const answer = await ask({
      icon: CircleAlert,
      title: error.message,
      message: 'That happened after you began this draft.',
      choices: [{ label: 'Save as new trip', kind: 'primary' }, { label: 'Keep editing' }],
    });
    return answer === 'Keep editing' ? null : attempt({ ...save, id: newId(), base: null });
  }
}

const TWO_YEARS = 731;

/** A trip of years is more often a slip in a year's digits. */
async function confirmLength({ startDate, endDate }: TripFields, base: TripFields | null): Promise<boolean> {
  const nights = nightsOf({ startDate, endDate });
  if (nights <= TWO_YEARS || (base && nightsOf(base) === nights)) return true;
  const answer = await ask({
    icon: CalendarDays,
    title: `Save a trip of ${counted(Math.round(nights / 365.25), 'year')}?`,
    message: formatSpan(startDate, endDate, useRegion.getState().locale),
    choices: [{ label: 'Save anyway' }, { label: 'Keep editing', kind: 'primary' }],
  });
  return answer === 'Save anyway';
}

/**
 * Saves, and asks about whatever stands in the way. `readAgain` gives the form's fields once more, so that a key or a
 * correction that arrived during the save is saved too.
 */
export async function saveSession(
  session: EditorSession,
  fields: TripFields,
  readAgain: () => TripFields | undefined,
): Promise<SavedTrip | null> {
  const { tripId, base, form } = session;
  if (!(await confirmLength(fields, base))) return null;
  const saved = await attempt({ id: tripId, fields, base, plansFrom: form.plansFrom, draft: { kind: 'form', tripId } });
  const latest = readAgain() ?? fields;
  if (!saved || isEqual(latest, fields)) return saved && { ...saved, fields };
  const again = await saveSession({ ...session, tripId: saved.id, base: fields }, latest, readAgain);
  return again && { ...again, undo: undoAll([saved.undo, again.undo]) };
}
