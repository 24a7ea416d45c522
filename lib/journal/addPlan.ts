import { LIMITS } from '@/constants/limits';
import type { Sql } from '@/lib/db/sql';
import type { SplitPlan } from '@/lib/formats/plan/split';
import { changeTrip, requireTrip, storeTrip } from '@/lib/journal/change';
import { daysOn, storeDays, withinLimit } from '@/lib/journal/storeDays';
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

/** Puts a split plan into a trip in one transaction. Returns how to take it out again. */
export async function addPlan(
  tripId: string,
  plan: SplitPlan,
  { part, replace, stretchTo, fromNotes }: PlanChoices,
): Promise<() => Promise<unknown>> {
  const dates = plan.days.map((day) => day.date);
  const add = async (sql: Sql) => {
    const [before, daysBefore] = [await requireTrip(sql, tripId), await daysOn(sql, tripId, dates)];
    const notes =
      fromNotes === undefined ? addedAfter(before.notes, plan.notes) : keepBoth(fromNotes, before.notes, plan.notes);
    const days = daysBefore.map((day, index) => ({
      ...day,
      [part]: addedAfter(replace ? '' : day[part], plan.days[index].text),
    }));
    await storeDays(sql, tripId, days);
    const changed = await storeTrip(sql, {
      ...before,
      ...stretchTo,
      notes: withinLimit('The notes', notes, LIMITS.notes),
    });
    const written = plan.days.reduce((sum, day) => sum + day.text.length, notes.length - before.notes.length);
    return { ...changed, written, days, notes, before, daysBefore };
  };
  const added = await changeTrip(tripId, add, fromNotes === undefined ? { kind: 'paste', tripId } : undefined);

  // Whatever was written since stays.
  return () =>
    changeTrip(tripId, async (sql) => {
      const { notes, startDate, endDate } = added.before;
      const trip = await requireTrip(sql, tripId);
      const days = (await daysOn(sql, tripId, dates)).map((day, index) => ({
        ...day,
        [part]: keepBoth(added.days[index][part], day[part], added.daysBefore[index][part]),
      }));
      const restored = withinLimit('The notes', keepBoth(added.notes, trip.notes, notes), LIMITS.notes);
      return {
        ...(await storeTrip(sql, { ...trip, ...(stretchTo && { startDate, endDate }), notes: restored })),
        days: await storeDays(sql, tripId, days),
      };
    });
}
