import { ask } from '@/components/kit/dialogs';
import { CalendarDays, CircleAlert } from '@/components/kit/icons';
import { askAboutClash } from '@/components/screens/editor/askAboutClash';
import { newId } from '@/lib/device/newId';
import { useRegion } from '@/lib/device/region';
import { TripGone } from '@/lib/journal/change';
import type { EditorSession } from '@/lib/journal/editorSession';
import { DaysUndecided, FieldClash, type Save, saveTrip } from '@/lib/journal/saveTrip';
import { formatSpan } from '@/lib/rules/dates/format';
import { counted } from '@/lib/rules/text/plain';
import { BLANK_FIELDS } from '@/lib/rules/trips/blank';
import type { Edit } from '@/lib/rules/trips/merge';
import { checkedFields, type TripFields } from '@/lib/rules/trips/schema';
import { nightsOf } from '@/lib/rules/trips/status';

/** `overfull` is an edit that holds both sides of a clash and is too long for it. With neither, editing goes on. */
export type SaveOutcome = { savedId?: string; overfull?: Edit };

async function attempt(save: Save): Promise<SaveOutcome> {
  try {
    await saveTrip(save);
    return { savedId: save.id };
  } catch (error) {
    if (error instanceof FieldClash) {
      const edit = await askAboutClash({ base: save.base ?? BLANK_FIELDS, fields: save.fields }, error);
      if (!edit) return {};
      return checkedFields.innerType().safeParse(edit.fields).success
        ? attempt({ ...save, ...edit })
        : { overfull: edit };
    }
    if (error instanceof DaysUndecided) {
      const answer = await ask({
        icon: CalendarDays,
        title: 'Move the days too?',
        message: `The trip now starts ${counted(Math.abs(error.shift), 'day')} ${error.shift > 0 ? 'later' : 'earlier'}. Its plans and diary can move with it, or stay on their dates.`,
        choices: [{ label: 'Move days', kind: 'primary' }, { label: 'Keep their dates' }, { label: 'Keep editing' }],
      });
      return answer === 'Keep editing' ? {} : attempt({ ...save, moveDays: answer === 'Move days' });
    }
    if (!(error instanceof TripGone)) throw error;
    const answer = await ask({
      icon: CircleAlert,
      title: error.message,
      message: 'That happened after you began this draft.',
      choices: [{ label: 'Save as new trip', kind: 'primary' }, { label: 'Keep editing' }],
    });
    return answer === 'Keep editing' ? {} : attempt({ ...save, id: newId(), base: null });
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

/** Saves, and asks about whatever stands in the way. */
export async function saveSession({ tripId, base, form }: EditorSession, fields: TripFields): Promise<SaveOutcome> {
  if (!(await confirmLength(fields, base))) return {};
  return attempt({ id: tripId, fields, base, plansFrom: form.plansFrom, draft: { kind: 'form', tripId } });
}
