import { LIMITS } from '@/constants/limits';
import { type Day, isDay, noonOf, shiftDays, shiftMonths, yearOf } from '@/lib/rules/dates/day';
import { soonestFirst, tripsDuring, type TripSummary } from '@/lib/rules/trips/summary';

/** A trip drawn in one lane of a week, from one column to another. */
export type Bar = { trip: TripSummary; lane: number; from: number; to: number };
/** `trips` are all that cover the day, and `more` counts those without a bar on it. */
export type DayCell = { day: Day; trips: TripSummary[]; more: number };
export type Week = { cells: DayCell[]; bars: Bar[] };

/** A grid reaches into the months around it, which the first and the last year that can be written lack. */
export const SHOWN_YEARS = [1001, 9998];

export function isShownMonth(month: Day): boolean {
  return isDay(month) && yearOf(month) >= SHOWN_YEARS[0] && yearOf(month) <= SHOWN_YEARS[1];
}

export function firstOfMonth(day: Day): Day {
  return `${day.slice(0, 8)}01`;
}

/** A trip keeps its lane until it ends, and a lane that comes free goes to the trip that has waited longest. */
function layOutWeek(first: Day, trips: TripSummary[]): Week {
  const lanes: (Bar | undefined)[] = [];
  const week: Week = { cells: [], bars: [] };
  for (let column = 0; column < 7; column++) {
    const day = shiftDays(first, column);
    const here = trips.filter((trip) => trip.startDate <= day && day <= trip.endDate);
    const waiting = here.filter((trip) => !lanes.some((bar) => bar?.trip === trip));
    for (let lane = 0; lane < LIMITS.barsPerDay; lane++) {
      const bar = lanes[lane];
      if (bar && bar.trip.endDate >= day) {
        bar.to = column;
        continue;
      }
      const trip = waiting.shift();
      const next = trip && { trip, lane, from: column, to: column };
      lanes[lane] = next;
      if (next) week.bars.push(next);
    }
    week.cells.push({ day, trips: here, more: waiting.length });
  }
  return week;
}

/** The whole weeks that cover a month, from a journal held latest first. */
export function layOutMonth(journal: TripSummary[], month: Day, firstWeekday: number): Week[] {
  const startDate = shiftDays(month, -((noonOf(month).getUTCDay() - firstWeekday + 7) % 7));
  const nextMonth = shiftMonths(month, 1);
  const grid = { startDate, endDate: shiftDays(nextMonth, 6) };
  const trips = tripsDuring(journal, grid).sort(soonestFirst);
  const weeks: Week[] = [];
  for (let first = startDate; first < nextMonth; first = shiftDays(first, 7)) weeks.push(layOutWeek(first, trips));
  return weeks;
}
