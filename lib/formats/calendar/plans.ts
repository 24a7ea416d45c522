import type { PlanEvent } from '@/lib/formats/calendar/read';
import type { IncomingTrip } from '@/lib/formats/incoming';
import { blankDay } from '@/lib/rules/days/days';
import { storableText } from '@/lib/rules/text/plain';
import type { TripDay } from '@/lib/rules/trips/schema';

/** Makes each event that lies within a chosen trip a line of that day's plan. Both are given in order of their starts. */
export function plansFrom(events: PlanEvent[], chosen: IncomingTrip[]): Map<IncomingTrip, TripDay[]> {
  const plans = new Map(chosen.map((trip): [IncomingTrip, TripDay[]] => [trip, []]));
  const begun: IncomingTrip[] = [];
  let next = 0;
  for (const { startDate: date, endDate, line, trip } of events) {
    while (next < chosen.length && chosen[next].fields.startDate <= date) begun.push(chosen[next++]);
    while (begun.length > 0 && begun[begun.length - 1].fields.endDate < date) begun.pop();
    const around = begun.findLast(({ fields }) => endDate <= fields.endDate);
    const days = around && !(trip && plans.has(trip)) && plans.get(around);
    if (!days) continue;
    if (days.at(-1)?.date === date) days[days.length - 1].plan += `\n${storableText(line)}`;
    else days.push({ ...blankDay(date), plan: storableText(line) });
  }
  return plans;
}
