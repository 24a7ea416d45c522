// A pasted span such as "Days 4-6" stays in the plan of its first day, as the first line of a paragraph.
import { type DayLine, readDayLine } from '@/lib/formats/plan/dayLine';
import { type Day, daysBetween, shiftDays } from '@/lib/rules/dates/day';
import { nearestTo } from '@/lib/rules/dates/yearRules';
import type { TripDay } from '@/lib/rules/trips/schema';

const OPENINGS = /(?<=^|\n\n)([^\n\d]{0,40})(\d+)([^\n\d]{1,24})(\d+).*/g;

/** `opening` holds the line's first two numbers, and the words before each. */
type SpanLine = DayLine & { lasts: number; opening: RegExpExecArray };

function spansIn({ date, plan }: TripDay, locale: string): SpanLine[] {
  const context = { locale, today: date, yearFor: nearestTo(date) };
  return [...plan.matchAll(OPENINGS)].flatMap((opening) => {
    const line = readDayLine(opening[0], context);
    return line?.lasts && !line.weak ? { ...line, lasts: line.lasts, opening } : [];
  });
}

const isByNumber = ({ number, lasts, opening }: SpanLine): boolean =>
  Number(opening[2]) === number && Number(opening[4]) === number + lasts;

/**
 * The nearest of some days, given in order, with a span that a later date lies in. What comes before the span in its
 * plan is blanked, so that each box keeps its line. Day numbers count from `start`, and dates from their own day.
 */
export function spanOver(date: Day, days: TripDay[], start: Day, locale: string): TripDay | undefined {
  for (const day of days.filter((one) => one.date < date).reverse()) {
    const found = spansIn(day, locale).findLast((span) => {
      const into = daysBetween(isByNumber(span) ? shiftDays(start, Number(span.number) - 1) : day.date, date);
      return span.listed ? into === 0 || into === span.lasts : into >= 0 && into <= span.lasts;
    });
    if (!found) continue;
    const { index } = found.opening;
    return { ...day, plan: day.plan.slice(0, index).replace(/.+/g, '') + day.plan.slice(index) };
  }
}

/** A day with the numbers of its spans as they are once a day is inserted after day `at` (1), or that day is removed (-1). */
export function withSpansRenumbered(day: TripDay, at: number, by: 1 | -1, locale: string): TripDay {
  let { plan } = day;
  for (const { opening } of spansIn(day, locale).filter(isByNumber).reverse()) {
    const [, lead, first, between, last] = opening;
    const from = Number(first) + (Number(first) > at ? by : 0);
    const to = Number(last) + (Number(last) > at || (Number(last) === at && by < 0) ? by : 0);
    const written = (number: number, before: string): string => String(number).padStart(/^0/.test(before) ? 2 : 1, '0');
    const rest = plan.slice(opening.index + [lead, first, between, last].join('').length);
    plan = plan.slice(0, opening.index) + lead + written(from, first) + between + written(to, last) + rest;
  }
  return { ...day, plan };
}
