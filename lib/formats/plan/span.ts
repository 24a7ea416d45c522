import { readDayLine } from '@/lib/formats/plan/dayLine';
import { type Day, daysBetween } from '@/lib/rules/dates/day';
import { nearestTo } from '@/lib/rules/dates/yearRules';
import type { TripDay } from '@/lib/rules/trips/schema';

/** The first line of each paragraph that has two numbers, which is where a pasted span such as "Days 4-6" stays. */
const OPENINGS = /(?<=^|\n\n)[^\n\d]{0,40}\d+[^\n\d]{1,24}\d.*/g;

/** How many days after its own a plan covers. */
function lastsFor({ date, plan }: TripDay, locale: string): number {
  const context = { locale, today: date, yearFor: nearestTo(date) };
  const lines = (plan.match(OPENINGS) ?? []).map((line) => readDayLine(line, context));
  return Math.max(0, ...lines.map((line) => (line?.weak ? 0 : (line?.lasts ?? 0))));
}

/** The nearest of some days, given in order, whose plan is for a span that a later date lies in. */
export function spanOver(date: Day, days: TripDay[], locale: string): TripDay | undefined {
  return days.findLast(
    (day) => day.date < date && day.plan !== '' && daysBetween(day.date, date) <= lastsFor(day, locale),
  );
}
