import { type Day, daysBetween, shiftDays } from '@/lib/rules/dates/day';
import { addedAfter, blankDay, type DayPart, isWritten } from '@/lib/rules/days/days';
import { untickAll } from '@/lib/rules/notes/boxes';
import type { TripDay, WholeTrip } from '@/lib/rules/trips/schema';
import { covers, type Span } from '@/lib/rules/trips/status';

/** How texts change days: they shift, all or those `from` a date on, two plans swap, or one diary joins another. */
export type DayMove = { kind: 'shift'; by: number; from?: Day } | { kind: 'swap' | 'join'; from: Day; to: Day };

/** The day that a text is on after a move. */
export function dateAfter(move: DayMove | undefined, date: Day, part: DayPart): Day {
  if (move?.kind === 'shift') return date >= (move.from ?? '') ? shiftDays(date, move.by) : date;
  if (move?.kind === 'join' && part === 'diary' && date === move.from) return move.to;
  if (move?.kind !== 'swap' || part !== 'plan') return date;
  return date === move.from ? move.to : date === move.to ? move.from : date;
}

/** The move that takes one back. Where two days went to one, it leaves what is on that day. */
export function reversed(move: DayMove | undefined): DayMove | undefined {
  if (move?.kind === 'shift')
    return { ...move, by: -move.by, from: move.from && shiftDays(move.from, Math.max(0, move.by)) };
  return move?.kind === 'swap' ? move : undefined;
}

/** Days to write, and the move that they amount to. */
export type MovedDays = { days: TripDay[]; move: DayMove };

const later = (days: TripDay[], by: number): TripDay[] =>
  days.map((day) => ({ ...day, date: shiftDays(day.date, by) }));

/** Of days that share a date, the one that is listed last. */
export const latestOfEach = (days: TripDay[]): TripDay[] => [...new Map(days.map((day) => [day.date, day])).values()];

/** Puts days later or earlier, and blanks the dates that they leave. Given a date, it moves only the days `from` that on. */
export function shiftAll(days: TripDay[], by: number, from?: Day): MovedDays {
  const moving = days.filter(({ date }) => date >= (from ?? ''));
  return {
    days: latestOfEach([...moving.map(({ date }) => blankDay(date)), ...later(moving, by)]),
    move: { kind: 'shift', by, from },
  };
}

/** Sends a text to another day. A plan swaps with that day's, stops and all, and a diary follows that day's. */
export function sendTo(part: DayPart, from: TripDay, to: TripDay): MovedDays {
  const dates = { from: from.date, to: to.date };
  if (part === 'diary') {
    const days = [
      { ...from, diary: '' },
      { ...to, diary: addedAfter(to.diary, from.diary) },
    ];
    return { days, move: { kind: 'join', ...dates } };
  }
  const days = [
    { ...from, plan: to.plan, stops: to.stops },
    { ...to, plan: from.plan, stops: from.stops },
  ];
  return { days, move: { kind: 'swap', ...dates } };
}

/**
 * A trip's plans and stops for another go at it, unticked, by day number. Plans that kept their dates when their trip
 * moved have no numbers, so they start on the first day if more of them then fit.
 */
export function plansAgain(source: WholeTrip, dates: Span): TripDay[] {
  const plans = source.days.map((day) => ({ ...day, plan: untickAll(day.plan), diary: '' })).filter(isWritten);
  const countedFrom = (first: Day): TripDay[] => later(plans, daysBetween(first, dates.startDate));
  const byNumber = countedFrom(source.startDate);
  if (plans.length === 0 || covers(source, plans[0].date)) return byNumber;
  const fromFirst = countedFrom(plans[0].date);
  const fitting = (days: TripDay[]): number => days.filter(({ date }) => covers(dates, date)).length;
  return fitting(fromFirst) > fitting(byNumber) ? fromFirst : byNumber;
}
