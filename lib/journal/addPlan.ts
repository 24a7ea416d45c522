import { readDaysOn } from '@/lib/db/dayRows';
import type { SplitPlan } from '@/lib/formats/plan/split';
import { commit, type Undo } from '@/lib/journal/commit';
import { editTrip } from '@/lib/journal/editTrip';
import { requireTrip } from '@/lib/journal/requireTrip';
import { addedAfter, type DayPart } from '@/lib/rules/days/days';
import { keepBoth } from '@/lib/rules/text/keepBoth';
import type { Span } from '@/lib/rules/trips/status';

export type PlanChoices = {
  part: DayPart;
  /** The text takes the place of what those days hold. */
  replace: boolean;
  /** The trip's new dates, if it is stretched. */
  stretchTo?: Span;
  /** The notes that the plan was split from, if it was. What is left of the plan then takes their place. */
  fromNotes?: string;
};

/** Puts a split plan into a trip. */
export function addPlan(
  tripId: string,
  plan: SplitPlan,
  { part, replace, stretchTo, fromNotes }: PlanChoices,
): Promise<Undo> {
  return commit(async (change) => {
    const trip = await requireTrip(change.sql, tripId);
    const dates = plan.days.map((day) => day.date);
    const days = (await readDaysOn(change.sql, tripId, dates)).map((day, index) => ({
      ...day,
      [part]: addedAfter(replace ? '' : day[part], plan.days[index].text),
    }));
    const sorting = fromNotes !== undefined;
    const notes = sorting ? keepBoth(fromNotes, trip.notes, plan.notes) : addedAfter(trip.notes, plan.notes);
    if (!sorting) change.drafts.removed.push({ kind: 'paste', tripId });
    return editTrip(change, trip, { fields: { ...stretchTo, notes }, days, indivisible: sorting });
  });
}
